import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Platform } from '#domain/appVersion';
import type { Localized } from '#domain/localized';
import { instant } from './columns.ts';

export const leastVersions = pgTable('least_versions', {
  platform: text().$type<Platform>().primaryKey(),
  least: text().notNull(),
  storeUrl: text().notNull(),
});

export const notice = pgTable(
  'notice',
  {
    onlyRow: boolean().primaryKey().default(true),
    text: jsonb().$type<Localized>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [check('notice_only_row', sql`${table.onlyRow}`)],
);
