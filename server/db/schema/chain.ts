import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Policies } from '#domain/api/chain';
import type { Language } from '#domain/languages';
import type { Localized } from '#domain/localized';

export const chain = pgTable(
  'chain',
  {
    onlyRow: boolean().primaryKey().default(true),
    name: text().notNull(),
    supportContact: text().notNull(),
    stylistLanguage: text().$type<Language>(),
    minutesPerCut: integer().notNull(),
    policies: jsonb().$type<Policies>().notNull(),
    version: integer().notNull(),
    updatedBy: text(),
  },
  (table) => [check('chain_only_row', sql`${table.onlyRow}`)],
);

export const holidays = pgTable('holidays', {
  /** YYYY-MM-DD, in each store's own zone. */
  date: text().primaryKey(),
  name: text().notNull(),
  /** Null while it has only a plain name. */
  names: jsonb().$type<Localized>(),
});
