import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type { AgeBand, Gender, Style } from '#domain/vocabulary';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

export const answers = pgTable(
  'answers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. */
    ticketId: uuid().unique(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** Random, and the same on all of one account's answers for one store. It is what counts people. */
    personKey: uuid().notNull(),
    scores: smallint().array().notNull(),
    comment: text(),
    gender: text().$type<Gender>().notNull(),
    ageBand: text().$type<AgeBand>(),
    style: text().$type<Style>().notNull(),
    createdAt: instant().notNull(),
    /** Whether the store's satisfaction grades include this row. Whoever changes the row sets it to false. */
    counted: boolean().notNull().default(false),
  },
  (table) => [
    index('answers_by_store').on(table.storeId, table.createdAt),
    index('answers_uncounted')
      .on(table.storeId)
      .where(sql`not ${table.counted}`),
  ],
);
