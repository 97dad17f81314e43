import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { StopReason, StopState } from '#domain/entry';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

/** Each time that a store stopped its entry. Past ones stay, so that late events write no samples for them either. */
export const entryStops = pgTable(
  'entry_stops',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    state: text().$type<StopState>().notNull(),
    reason: text().$type<StopReason>(),
    startsAt: instant().notNull(),
    /** Brought forward when the stop is taken back or replaced. */
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.storeId, table.endsAt), index().on(table.endsAt)],
);
