import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** A number for each kind of cached data. A write replaces it, and so the other processes learn of the change. */
export const revisions = pgTable('revisions', {
  topic: text().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull(),
});
