import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { Chain, Policies, type ChainSettings } from '#domain/api/chain';
import { LANGUAGES, type Language } from '#domain/languages';
import { contactLink } from '#domain/supportContact';
import { parseNumber } from '../../utils/format';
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
  const inEveryLanguage = (texts: Policies['terms']): Partial<Record<Language, string>> =>
    Object.fromEntries(LANGUAGES.map((language) => [language, texts[language] ?? '']));
  return {
    name,
    supportContact,
    stylistLanguage: stylistLanguage ?? '',
    minutesPerCut: String(minutesPerCut),
    policies: mapValues(policies, inEveryLanguage),
  };
}
