import { sql } from 'drizzle-orm';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Role } from '#domain/vocabulary';
import { instant } from './columns.ts';

export const operators = pgTable('operators', {
  /** In lower case. */
  email: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  storeIds: uuid()
    .array()
    .notNull()
    .default(sql`'{}'`),
});

/** The results of writes that came with an Idempotency-Key. */
export const operatorReplies = pgTable(
  'operator_replies',
  {
    by: text().notNull(),
    key: text().notNull(),
    at: instant().notNull(),
    /** A hash of what was asked. */
    fingerprint: text().notNull(),
    result: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.by, table.key] })],
);
