import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, pgView, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

export const waitImports = pgTable('wait_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  fileName: text().notNull(),
  by: text().notNull(),
  at: instant().notNull(),
  stores: integer().notNull(),
  added: integer().notNull(),
  replaced: integer().notNull(),
  firstDay: date().notNull(),
  lastDay: date().notNull(),
  undoneAt: instant(),
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers a table from these.
const sampleColumns = () => ({
  storeId: uuid('store_id').notNull(),
  day: date().notNull(),
  slot: smallint().notNull(),
  waiting: smallint().notNull(),
  at: instant().notNull(),
});

/**
 * An import lies over the other samples and overwrites none. So it shares no row with a desk or a feed, and deleting
 * its rows undoes it. There is no foreign key, whose locks would hold up store edits until the import ended.
 */
export const importedSamples = pgTable(
  'imported_samples',
  { ...sampleColumns(), importId: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.storeId, table.day, table.slot, table.importId] }),
    index('imported_samples_import').on(table.importId),
  ],
);

/** The latest reading of each half hour, and of equals the one imported last. Read it by store and days. */
export const standingSamples = pgView('standing_samples', sampleColumns()).as(sql`
  select distinct on (store_id, day, slot) store_id, day, slot, waiting, at
  from (
    select store_id, day, slot, waiting, at, 0 as import_id from wait_samples
    union all
    select store_id, day, slot, waiting, at, import_id from imported_samples
  ) as layers
  order by store_id, day, slot, at desc, import_id desc`);
