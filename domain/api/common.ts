import { z } from 'zod';

// PostgreSQL cannot store either of these.
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

/** Text that a person typed, trimmed. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !NUL_OR_LONE_SURROGATE.test(value), 'Contains a character that is not text');

export const requiredText = (maxLength: number): z.ZodString => text(maxLength).min(1, 'Required');

/** A query filter, where an empty or absent value means all. */
export const filterOf = <Value extends string>(values: readonly Value[]): z.ZodOptional<z.ZodLiteral<Value | ''>> =>
  z.literal<(Value | '')[]>([...values, '']).optional();

export const Id = z.uuid();
export const IdParams = z.object({ id: Id });
export const Instant = z.iso.datetime({ offset: true });
export const Month = z.string().regex(/^[2-9]\d{3}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM');
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Email = z.email().max(254).toLowerCase();

export const RowProblem = z.object({ row: z.int(), column: z.string().nullable(), message: z.string() });
export type RowProblem = z.infer<typeof RowProblem>;

export const ErrorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), rows: z.array(RowProblem).optional() }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
