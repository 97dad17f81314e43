import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EntryState, StopReason } from '#domain/entry';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

/** Each change of a store's entry. Past ones stay, so that late events write no samples for a stop either. */
export const entryStops = pgTable(
  'entry_stops',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    state: text().$type<EntryState>().notNull(),
    reason: text().$type<StopReason>(),
    startsAt: instant().notNull(),
    /** Brought forward by the next change. A reopening ends as it starts. */
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.storeId, table.endsAt), index().on(table.endsAt)],
);
