import { boolean, date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ChildAgeBand } from '#domain/vocabulary';
import { instant } from './columns.ts';
import { stores } from './stores.ts';
import { users } from './users.ts';

/** A ticket has no state column: it is answered when it has a stamp, and otherwise follows the clock. */
export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row stays, so that the barcode stays used. */
    userId: uuid().references(() => users.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** In canonical form. */
    barcode: text().notNull().unique(),
    /** The date in the barcode. */
    day: date().notNull(),
    /** Whether the store's machine had reported it. */
    verified: boolean().notNull().default(false),
    scannedAt: instant().notNull(),
    /** Null for the customer's own cut. */
    childAgeBand: text().$type<ChildAgeBand>(),
    idempotencyKey: text(),
  },
  (table) => [
    unique('tickets_one_per_key').on(table.userId, table.idempotencyKey),
    index('tickets_by_store').on(table.storeId),
  ],
);

export const stamps = pgTable(
  'stamps',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    ticketId: uuid()
      .notNull()
      .unique('stamps_one_per_ticket')
      .references(() => tickets.id),
    /** "YYYY-MM" at the store when the answer was accepted. */
    month: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('stamps_by_user').on(table.userId), index('stamps_by_month').on(table.month)],
);
