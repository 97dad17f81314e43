import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** A counter for each kind of cached data, through which processes learn of each other's changes. */
export const revisions = pgTable('revisions', {
  topic: text().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull(),
});
