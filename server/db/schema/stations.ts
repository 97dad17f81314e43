import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Station } from '#domain/api/stations';
import { instant } from './columns.ts';

export const stationSearches = pgTable(
  'station_searches',
  {
    /** A hash of the words, since a customer may type their own address. */
    key: text().primaryKey(),
    stations: jsonb().$type<Station[]>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('station_searches_by_expiry').on(table.expiresAt)],
);

/** When any process may next call an outside service. This is real time, so it is the database's clock. */
export const serviceTurns = pgTable('service_turns', {
  service: text().primaryKey(),
  nextAt: instant().notNull(),
});
