import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { Chain, Policies, type ChainSettings } from '#domain/api/chain';
import { LANGUAGES } from '#domain/languages';
import { inEveryLanguage } from '#domain/localized';
import { contactLink } from '#domain/supportContact';
import { formatLanguage, parseNumber } from '../../utils/format';
import { t, type PlainKey } from '../../utils/strings';
import { saying } from '../../utils/validation';

export const ChainForm = z.object({
  name: Chain.shape.name,
  supportContact: z
    .string()
    .transform((typed) => typed.normalize('NFKC').trim())
    .refine((contact) => contact === '' || contactLink(contact) !== null, saying('chain.badContact'))
    .pipe(Chain.shape.supportContact),
  stylistLanguage: z.enum([...LANGUAGES, '']).transform((language) => language || null),
  minutesPerCut: z.string().transform(parseNumber).pipe(Chain.shape.minutesPerCut),
  policies: Policies,
});
export type ChainValues = z.input<typeof ChainForm>;

export function toChainValues({
  name,
  supportContact,
  stylistLanguage,
  minutesPerCut,
  policies,
}: ChainSettings): ChainValues {
  return {
    name,
    supportContact,
    stylistLanguage: stylistLanguage ?? '',
    minutesPerCut: String(minutesPerCut),
    policies: mapValues(policies, inEveryLanguage),
  };
}

export function chainLabel(field: string): string {
  const [, policy, language] = field.split('.');
  if (!language) return t(`chain.${field}` as PlainKey);
  return t(`chain.own.${policy as keyof Policies}`, { language: formatLanguage(language) });
}
