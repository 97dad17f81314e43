import { z } from 'zod';
import { Instant, Month } from './common.ts';
import { Store } from './stores.ts';
import { LiveCount } from './waits.ts';

export const OverviewRow = Store.pick({ id: true, code: true, name: true, translations: true }).extend({
  isOpen: z.boolean(),
  /** Null while closed, and before the first count since opening. */
  live: LiveCount.nullable(),
  /** Null for an unconnected store. */
  feedHeardAt: Instant.nullable(),
  /** Of the seven days before today: the highest count, and the share of open time with a fresh one. */
  peak: z.int().nullable(),
  freshShare: z.number().nullable(),
  /** The last finished month. Its score and change are null where Feedback hides them. */
  month: Month.nullable(),
  score: z.number().nullable(),
  change: z.number().nullable(),
});
export type OverviewRow = z.infer<typeof OverviewRow>;

/** `GET /operator/overview`: the operator's active stores. The mean is of every store's shown score. */
export const Overview = z.object({ stores: z.array(OverviewRow), chainMean: z.number().nullable() });
export type Overview = z.infer<typeof Overview>;
