import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { stores } from './stores.ts';

/** A store's last finished month, as staff may see it. */
export interface MonthScore {
  month: string;
  /** The mean of all questions, to one decimal. Null when Feedback hides the month. */
  score: number | null;
  /** Since the month before: 0 when under a tenth of a point, and null when either month is hidden. */
  change: number | null;
}

/** Derived from the answers. A missing row is worked out again. */
export const satisfactionGrades = pgTable('satisfaction_grades', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  /** The layout and zone that the row was worked out for. While a process is at it, that process's claim. */
  basis: text().notNull().default(''),
  /** One digit for each combination of filters. */
  grades: text().notNull(),
  lastMonth: jsonb().$type<MonthScore>(),
  validFrom: instant().notNull(),
  /** When an answer next enters or leaves the window, or the month ends. */
  validUntil: instant(),
});
