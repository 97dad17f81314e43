import { z } from 'zod';
import { requiredLocalized } from '#domain/api/common';
import { Prize, type OperatorDraw } from '#domain/api/draws';
import { LIMITS } from '#domain/limits';
import { everyName, inEveryLanguage, namesOf } from '#domain/localized';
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

export const describePrizes = ({ prizes }: PrizeValues): string =>
  formatList(
    prizes.map(({ names, count }) => t('draw.prizes.line', { name: everyName({ name: '', names }), winners: count })),
  ) || t('draw.prizes.none');
