import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Prize } from '#domain/api/draws';
import type { Localized } from '#domain/localized';
import type { DrawRule } from '#domain/vocabulary';
import { instant } from './columns.ts';
import { users } from './users.ts';

export const draws = pgTable('draws', {
  month: text().primaryKey(),
  prizes: jsonb().$type<Prize[]>().notNull(),
  /** Goes up with each change of the prizes. */
  version: integer().notNull().default(1),
  updatedBy: text(),
  /** Null until the draw has run. */
  runAt: instant(),
  runBy: text(),
  /** The totals are kept here because deleting an account removes its result. */
  entrants: integer().notNull().default(0),
  unverifiedEntrants: integer().notNull().default(0),
  winners: integer().notNull().default(0),
  redeemed: integer().notNull().default(0),
});

export type DrawRow = typeof draws.$inferSelect;

/** One row for each account that entered. When it is revealed follows from the account's stamps. */
export const drawResults = pgTable(
  'draw_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    month: text().notNull(),
    /** Null for a loss. */
    prize: text(),
    prizeNames: jsonb().$type<Localized>(),
    voucherCode: text(),
    redeemedAt: instant(),
    redeemedBy: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month] }),
    uniqueIndex('draw_results_by_voucher')
      .on(table.voucherCode)
      .where(sql`${table.voucherCode} is not null`),
  ],
);

export const drawRules = pgTable(
  'draw_rules',
  {
    onlyRow: boolean().primaryKey().default(true),
    sponsor: text().notNull(),
    selectionMethod: text().notNull(),
    entryDeadline: text().notNull(),
    awardDate: text().notNull(),
    /** The same four in each language, where they have been given so. */
    texts: jsonb().$type<Partial<Record<DrawRule, Localized>>>(),
    version: integer().notNull().default(1),
    updatedBy: text(),
  },
  (table) => [check('draw_rules_only_row', sql`${table.onlyRow}`)],
);
