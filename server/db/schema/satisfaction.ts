import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

/** Derived from the answers. A missing row is worked out again. */
export const satisfactionGrades = pgTable('satisfaction_grades', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  /** One digit for each combination of filters. */
  grades: text().notNull(),
  validFrom: instant().notNull(),
  /** When an answer next enters or leaves the window. Null when none will. */
  validUntil: instant(),
});
