import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { Id, Instant } from './common.ts';
import { Stopped } from './entry.ts';
import { FeedProblem } from './feed.ts';

export const Waiting = z.int().min(0).max(LIMITS.waiting);
const Cutting = z.int().min(0).max(LIMITS.seats.max);

/** From taking a ticket to the start of the cut. The range is meant to hold 80% of waits. */
export const Minutes = z.object({ expected: z.int(), low: z.int(), high: z.int() });
export type Minutes = z.infer<typeof Minutes>;

/**
 * `GET /stores/{id}/live`. `cutting` is the stylists at work today. `minutes` is null when the store is closed, its
 * entry is stopped or the count is stale.
 */
export const LiveCount = z.object({
  waiting: Waiting.nullable(),
  updatedAt: Instant.nullable(),
  cutting: Cutting.nullable(),
  minutes: Minutes.nullable(),
  stopped: Stopped.nullable(),
});
export type LiveCount = z.infer<typeof LiveCount>;

/** `GET /live` */
export const LiveList = z.object({
  live: z.array(LiveCount.extend({ storeId: Id, waiting: Waiting, updatedAt: Instant })),
  /** Also the stores that have no count. */
  stopped: z.array(Stopped.extend({ storeId: Id })),
});
export type LiveList = z.infer<typeof LiveList>;

/** `GET` and `PUT /operator/stores/{id}/live`: what customers see, and the store's feed while it is connected. */
export const DeskView = LiveCount.extend({
  feed: z
    .object({
      lastHeardAt: Instant,
      /** The count was typed, and stands until the next event. */
      isOverridden: z.boolean(),
      /** While there is one, the feed renews no count, and what is typed stands. */
      problem: FeedProblem.nullable(),
    })
    .nullable(),
  /** Of today's entry. */
  version: z.int(),
});
export type DeskView = z.infer<typeof DeskView>;

/** Body of `PUT /operator/stores/{id}/live`. */
export const LiveInput = z
  .object({
    /** Left out, the count and its age stay as they are. */
    waiting: Waiting.optional(),
    /** Left out, it stays as it was earlier that day. */
    cutting: Cutting.nullable().optional(),
    /** Lets the server ignore an entry that a later one from the same desk has overtaken. */
    entry: z.object({ desk: Id, sequence: z.int32().min(0) }).optional(),
  })
  .refine(({ waiting, cutting }) => waiting !== undefined || cutting !== undefined, {
    path: ['waiting'],
    message: 'Send waiting, cutting or both',
    params: { reason: 'required' },
  });
export type LiveInput = z.infer<typeof LiveInput>;

export const ForecastQuery = z.object({
  weekday: z.string().regex(/^[0-6]$/, 'Give a weekday from 0 (Sunday) to 6'),
});

export const ForecastSlot = z.object({ time: z.string(), waiting: z.int(), low: z.int(), high: z.int() });
export type ForecastSlot = z.infer<typeof ForecastSlot>;

/** `GET /stores/{id}/forecast`. Slots belong to the calendar day, so 00:30 on Saturday night is Sunday's. */
export const Forecast = z.object({
  slots: z.array(ForecastSlot),
  /** How many of the last eight such weekdays gave a sample to these slots. */
  weeks: z.int(),
});
export type Forecast = z.infer<typeof Forecast>;

/** `GET /stores/{id}/outlook`: those of the four half hours after this one in which the store is open. */
export const Outlook = z.object({ live: LiveCount, slots: z.array(ForecastSlot) });
export type Outlook = z.infer<typeof Outlook>;
