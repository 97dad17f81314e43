import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Gender, HairLength } from '#domain/vocabulary';
import { instant } from './columns.ts';

export const cutModels = pgTable('cut_models', {
  id: uuid().primaryKey(),
  /** Counts up with each upload. */
  number: integer().notNull().generatedAlwaysAsIdentity(),
  imageKey: text().notNull(),
  gender: text().$type<Gender>().notNull(),
  length: text().$type<HairLength>().notNull(),
  active: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});

export type CutModelRow = typeof cutModels.$inferSelect;
