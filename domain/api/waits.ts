import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { Id, Instant } from './common.ts';

export const Waiting = z.int().min(0).max(LIMITS.waiting);

/** `GET /stores/{id}/live` */
export const LiveCount = z.object({ waiting: Waiting.nullable(), updatedAt: Instant.nullable() });
export type LiveCount = z.infer<typeof LiveCount>;

/** `GET /live` */
export const LiveList = z.object({ live: z.array(z.object({ storeId: Id, waiting: Waiting, updatedAt: Instant })) });
export type LiveList = z.infer<typeof LiveList>;

/** Body of `PUT /operator/stores/{id}/live`. */
export const LiveInput = z.object({
  waiting: Waiting,
  /** Lets the server ignore an entry that a later one from the same desk has overtaken. */
  entry: z.object({ desk: Id, sequence: z.int32().min(0) }).optional(),
});
export type LiveInput = z.infer<typeof LiveInput>;

export const ForecastQuery = z.object({
  weekday: z.string().regex(/^[0-6]$/, 'Give a weekday from 0 (Sunday) to 6'),
});

export const ForecastSlot = z.object({ time: z.string(), waiting: z.int(), low: z.int(), high: z.int() });
export type ForecastSlot = z.infer<typeof ForecastSlot>;

/** `GET /stores/{id}/forecast`. Slots belong to the calendar day, so 00:30 on Saturday night is Sunday's. */
export const Forecast = z.object({ slots: z.array(ForecastSlot) });
export type Forecast = z.infer<typeof Forecast>;
