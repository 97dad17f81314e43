import { z } from 'zod';
import { CONCERNS } from '../attention.ts';
import { LANGUAGES } from '../languages.ts';
import { Instant, Month } from './common.ts';
import { FeedProblem } from './feed.ts';
import { ExportQuery } from './imports.ts';
import { Store } from './stores.ts';
import { LiveCount } from './waits.ts';

export const OverviewRow = Store.pick({
  id: true,
  code: true,
  name: true,
  translations: true,
  timeZone: true,
  utcOffsetMinutes: true,
  nextOffset: true,
}).extend({
  isOpen: z.boolean(),
  /** Null while closed, and before the first count since opening. */
  live: LiveCount.nullable(),
  /** While it takes away some of the store's hours. */
  stopped: LiveCount.shape.stopped,
  /** Null for an unconnected store. */
  feedHeardAt: Instant.nullable(),
  feedProblem: FeedProblem.nullable(),
  /** Of the seven days before today: the highest count, and the share of open time with a fresh one. */
  peak: z.int().nullable(),
  freshShare: z.number().nullable(),
  /** The last finished month. Its score and change are null where Feedback hides them. */
  month: Month.nullable(),
  score: z.number().nullable(),
  change: z.number().nullable(),
  /** Why the store needs attention, if it does. */
  concerns: z.array(z.enum(CONCERNS)),
});
export type OverviewRow = z.infer<typeof OverviewRow>;

/** `GET /operator/overview`: the operator's active stores. The mean is of every store's shown score. */
export const Overview = z.object({ stores: z.array(OverviewRow), chainMean: z.number().nullable() });
export type Overview = z.infer<typeof Overview>;

/** Query of `GET /operator/exports/overview`. */
export const OverviewExportQuery = ExportQuery.extend({
  lang: z.enum(LANGUAGES).optional().describe("Gives words and each store's own time, in place of codes and UTC"),
});
