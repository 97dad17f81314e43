import { boolean, date, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

export const feedKeys = pgTable('feed_keys', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** Null for a key of the whole chain. */
  storeId: uuid().references(() => stores.id),
  hash: text().notNull().unique(),
  createdAt: instant().notNull(),
  createdBy: text().notNull(),
  lastUsedAt: instant(),
  revokedAt: instant(),
});

/** Each store that the feed has named. Writers of a store's events take turns by locking its row. */
export const feedStores = pgTable('feed_stores', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  isConnected: boolean().notNull().default(false),
  /** The latest event or sign of life. */
  heardAt: instant(),
  /** What the estimator of minutes has learnt. */
  pace: json(),
  /** The latest signs that its machine is wrong. */
  watch: json(),
  /** When to learn the pace again, and drop old days. */
  upkeepAt: instant(),
});

/** Each is its number, then when it was issued, started, finished, cancelled and stamped: milliseconds from `day` in UTC. */
export type PackedTickets = [number: string, ...times: (number | null)[]][];

/** A store's tickets of one date. Every use needs the whole day, which one row gives far faster than hundreds. */
export const feedDays = pgTable(
  'feed_days',
  {
    storeId: uuid()
      .notNull()
      .references(() => feedStores.storeId),
    day: date().notNull(),
    tickets: json().$type<PackedTickets>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.day] })],
);
