import { z } from 'zod';
import { requiredLocalized } from '#domain/api/common';
import { Prize, type OperatorDraw } from '#domain/api/draws';
import { LIMITS } from '#domain/limits';
import { inEveryLanguage, namesOf, withoutBlankTexts } from '#domain/localized';
import { formatList, parseNumber } from '../../utils/format';
import { t } from '../../utils/strings';

export const TypedPrizes = z.object({
  prizes: z.array(
    z.object({
      names: requiredLocalized(LIMITS.prizeNameLength),
      count: z.string().transform(parseNumber).pipe(Prize.shape.count),
    }),
  ),
});
export type PrizeValues = z.input<typeof TypedPrizes>;

export const draftKeyOf = (month: string): string => `prizes.${month}`;

export const toPrizeValues = ({ prizes }: OperatorDraw): PrizeValues => ({
  prizes: prizes.map((prize) => ({ names: inEveryLanguage(namesOf(prize)), count: String(prize.count) })),
});

/** With every name, since two lists may differ in one language only. */
export const describePrizes = ({ prizes }: PrizeValues): string =>
  formatList(
    prizes.map(({ names, count }) =>
      t('draw.prizes.line', { name: Object.values(withoutBlankTexts(names)).join(' / '), winners: count }),
    ),
  ) || t('draw.prizes.none');
