import { boolean, date, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type { FeedProblem } from '#domain/api/feed';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

export const liveWaits = pgTable('live_waits', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  waiting: smallint().notNull(),
  updatedAt: instant().notNull(),
  /** When the Desk last entered a count. Signs of life move `updatedAt` on from it. */
  typedAt: instant(),
  cutting: smallint(),
  /** When the Desk last changed the stylists alone, which leaves `updatedAt` as it is. */
  cuttingAt: instant(),
  /** Expected, low and high, as the feed worked them out. Null for a typed count. */
  minutes: integer().array(),
  /** While the store's machine has one, its feed leaves the count alone. */
  problem: text().$type<FeedProblem>(),
  /** The machine's latest event or sign of life. Null at an unconnected store. */
  heardAt: instant(),
  /** Changes with the tickets behind the count, so that turns are worked out again. Null at an unconnected store. */
  lineRevision: integer(),
  /** Changes when late events alter the store's past days, so that only its own forecasts are worked out again. */
  historyRevision: integer().notNull().default(0),
  /** The same for today's half hours that are over, which only the outlook rests on. */
  todayRevision: integer().notNull().default(0),
});

/** The latest entry accepted from each open desk page, so that one that was overtaken can be ignored. */
export const deskEntries = pgTable(
  'desk_entries',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    desk: uuid().notNull(),
    sequence: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.desk] })],
);

/** One count for each half hour of a store's own calendar. The latest `at` in a slot stands. */
export const waitSamples = pgTable(
  'wait_samples',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    day: date().notNull(),
    /** Half hours since the store's midnight, 0 to 47. */
    slot: smallint().notNull(),
    waiting: smallint().notNull(),
    /** The half hour's highest count by the feed's events, which late ones may lower, and the highest that was typed. */
    peak: smallint(),
    typedPeak: smallint(),
    at: instant().notNull(),
    /** A fed sample is worked out again when a late event arrives. */
    isFed: boolean().notNull().default(false),
    /** Bit n is set if the live count was renewed in minute n of the half hour. */
    renewals: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.day, table.slot] })],
);
