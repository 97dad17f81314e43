import { z } from 'zod';
import { LANGUAGES } from '../languages.ts';
import { withoutBlankTexts, type Localized } from '../localized.ts';
import { DAY_MS } from '../time.ts';

// PostgreSQL cannot store either of these.
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

/** Text that a person typed, trimmed. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !NUL_OR_LONE_SURROGATE.test(value), {
      message: 'Contains a character that is not text',
      params: { reason: 'not_text' },
    });

export const requiredText = (maxLength: number): z.ZodString => text(maxLength).min(1, 'Required');

/** Text in each language. A blank one is left out. */
export const localized = (maxLength: number): z.ZodType<Localized, Localized> =>
  z.partialRecord(z.enum(LANGUAGES), text(maxLength)).overwrite(withoutBlankTexts);

/** Text in at least one language. */
export const requiredLocalized = (maxLength: number): z.ZodType<Localized, Localized> =>
  localized(maxLength).refine((texts) => Object.keys(texts).length > 0, {
    message: 'Required in at least one language',
    params: { reason: 'required' },
  });

/** A query filter, where an empty or absent value means all. */
export const filterOf = <Value extends string>(values: readonly Value[]): z.ZodOptional<z.ZodLiteral<Value | ''>> =>
  z.literal<(Value | '')[]>([...values, '']).optional();

export const Id = z.uuid();
export const IdParams = z.object({ id: Id });
export const Instant = z.iso.datetime({ offset: true });
/** An instant that a caller gives. A day is added at each end, so that the years may be those of any zone. */
export const GivenInstant = Instant.refine(
  (time) => Date.parse(time) > -DAY_MS && Date.parse(time) < Date.UTC(3000, 0, 2),
  'Give a time in the years 1970 to 2999',
);
export const Month = z.string().regex(/^[2-9]\d{3}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM');
/** For input. A date field takes a typed 27 as the year 0027. */
export const LikelyDate = z.iso.date({ abort: true }).refine((date) => date >= '1900' && date < '2200', {
  message: 'The year must be from 1900 to 2199',
  params: { reason: 'unlikely_year' },
});
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Email = z.email().max(254).toLowerCase();

/** The version that a write was made from, 0 for a record that did not exist. Without it, the write always stands. */
export const EditedVersion = z.int32().optional();

/** Where a DELETE carries its version. */
export const VersionQuery = z.object({ version: z.coerce.number().pipe(z.int32()).optional() });

/** For a write that is safe to send again after a lost reply. */
export const IdempotencyHeaders = z.looseObject({ 'idempotency-key': text(255).optional() });

const Coded = z.object({ code: z.string(), message: z.string(), values: z.looseObject({}).optional() });
const RowProblem = Coded.partial({ code: true }).extend({ row: z.int(), column: z.string().nullable() });

/** The outline of an error. errors.ts has each code's values. */
export const ErrorReply = z.object({ error: Coded.extend({ rows: z.array(RowProblem).optional() }) });
export type ErrorReply = z.infer<typeof ErrorReply>;
