import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { OpenHours } from '#domain/openHours';
import type { Translations } from '#domain/storeNames';
import { instant } from './columns.ts';

export const stores = pgTable(
  'stores',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Kept as typed, and compared in upper case. */
    code: text().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    translations: jsonb().$type<Translations>().notNull().default({}),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    timeZone: text().notNull(),
    openHours: jsonb().$type<OpenHours>().notNull(),
    seats: integer().notNull(),
    active: boolean().notNull().default(true),
    /** Goes up with each change, so that an edit of an older state can be refused. */
    version: integer().notNull().default(1),
    /** Null for a store from before version 1.2.0, which is taken to have always existed. */
    createdAt: instant(),
    updatedAt: instant().notNull(),
    updatedBy: text(),
  },
  (table) => [uniqueIndex('stores_code_unique').on(sql`upper(${table.code})`)],
);

export type StoreRow = typeof stores.$inferSelect;
