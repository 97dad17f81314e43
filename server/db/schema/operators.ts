import { sql } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Role } from '#domain/vocabulary';

export const operators = pgTable('operators', {
  /** In lower case. */
  email: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  storeIds: uuid()
    .array()
    .notNull()
    .default(sql`'{}'`),
});
