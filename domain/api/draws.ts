import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { DRAW_OUTCOMES, DRAW_RULES } from '../vocabulary.ts';
import { EditedVersion, Instant, localized, Month, requiredLocalized, requiredText } from './common.ts';

export const MonthParams = z.object({ month: Month });

const PrizeNames = localized(LIMITS.prizeNameLength).optional();

export const Prize = z.object({
  name: requiredText(LIMITS.prizeNameLength),
  names: PrizeNames,
  count: z.int().min(1).max(LIMITS.prizeCount),
});
export type Prize = z.infer<typeof Prize>;

const PrizeInput = Prize.partial({ name: true })
  .extend({ names: requiredLocalized(LIMITS.prizeNameLength).optional() })
  .refine(({ name, names }) => name ?? names, { path: ['name'], message: 'Required', params: { reason: 'required' } });

/** Body of `PUT /operator/draws/{month}`: 409 `prizes_changed` when someone else saved first. */
export const PrizesInput = z.object({ prizes: z.array(PrizeInput).max(LIMITS.prizeKinds), version: EditedVersion });
export type PrizesInput = z.infer<typeof PrizesInput>;

export const DrawRules = z.object({
  sponsor: requiredText(LIMITS.ruleLength),
  selectionMethod: requiredText(LIMITS.ruleLength),
  entryDeadline: requiredText(LIMITS.ruleLength),
  awardDate: requiredText(LIMITS.ruleLength),
  texts: z
    .partialRecord(z.enum(DRAW_RULES), requiredLocalized(LIMITS.ruleLength))
    .optional()
    .describe('The same rules in each language'),
});
export type DrawRules = z.infer<typeof DrawRules>;

/** Body of `PUT /operator/draw-rules`. What is left out keeps its value. 409 `rules_changed` when someone else saved first. */
export const RulesInput = DrawRules.partial().extend({ version: EditedVersion });
export type RulesInput = z.infer<typeof RulesInput>;

export const OperatorRules = DrawRules.extend({ version: z.int() });
export type OperatorRules = z.infer<typeof OperatorRules>;

/** `GET /draws/current`. `rules` is null until an admin sets them. */
export const CurrentDraw = z.object({
  month: Month,
  prizes: z.array(Prize),
  winners: z.int(),
  rules: DrawRules.nullable(),
  /** That Apple and Google are not sponsors. */
  disclaimer: z.string(),
});
export type CurrentDraw = z.infer<typeof CurrentDraw>;

export const DrawResult = z.object({
  month: Month,
  outcome: z.enum(DRAW_OUTCOMES),
  prize: z.string().nullable(),
  prizeNames: PrizeNames,
  voucherCode: z.string().nullable(),
  revealedAt: Instant.nullable(),
  redeemedAt: Instant.nullable(),
});
export type DrawResult = z.infer<typeof DrawResult>;

/** `GET /draws`: each past month in which the customer earned a stamp, newest first. */
export const DrawResultList = z.object({ draws: z.array(DrawResult) });
export type DrawResultList = z.infer<typeof DrawResultList>;

export const OperatorDraw = z.object({
  month: Month,
  prizes: z.array(Prize),
  /** Of the prizes. */
  version: z.int(),
  entrants: z.int(),
  /** Entrants none of whose stamps of the month is for a ticket that a store's machine reported. */
  unverifiedEntrants: z.int(),
  /** Whether the month is over in every store's zone. */
  ended: z.boolean(),
  run: z.object({ at: Instant, by: z.string(), winners: z.int(), redeemed: z.int() }).nullable(),
});
export type OperatorDraw = z.infer<typeof OperatorDraw>;

/** `GET /operator/draws`: next month, this month, last month and any other with stamps or prizes, newest first. */
export const OperatorDrawList = z.object({ draws: z.array(OperatorDraw), rules: OperatorRules.nullable() });
export type OperatorDrawList = z.infer<typeof OperatorDrawList>;

/** Body of `POST /operator/draws/{month}/run`: 409 `prizes_changed` unless these are the prizes that were confirmed. */
export const RunInput = z.object({ version: EditedVersion }).nullish();

/** `POST /operator/draws/{month}/run` */
export const DrawRun = z.object({ entrants: z.int(), winners: z.int() });
export type DrawRun = z.infer<typeof DrawRun>;

/** Body of `POST /operator/vouchers/check` and `/redeem`: 404 when unknown, 409 on redeeming twice. */
export const VoucherInput = z.object({ code: requiredText(40) });
export type VoucherInput = z.infer<typeof VoucherInput>;

/** Body of `POST /operator/vouchers/undo`: 409 unless it is redeemed. */
export const UndoInput = VoucherInput.extend({ reason: requiredText(LIMITS.undoReasonLength), version: EditedVersion });
export type UndoInput = z.infer<typeof UndoInput>;

export const Voucher = z.object({
  code: z.string(),
  month: Month,
  prize: z.string(),
  prizeNames: PrizeNames,
  redeemed: z.object({ at: Instant, by: z.string() }).nullable(),
  /** Of the redemption. */
  version: z.int(),
});
export type Voucher = z.infer<typeof Voucher>;
