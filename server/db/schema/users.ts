import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AgeBand, Gender, Style } from '#domain/vocabulary';
import { instant } from './columns.ts';

/** A row appears with an account's first request. Deletion empties it and keeps it, so that no token can recreate it. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authId: text().notNull().unique(),
  email: text(),
  deletedAt: instant(),
  isNew: boolean().notNull().default(true),
  nickname: text().notNull().default(''),
  gender: text().$type<Gender>().notNull().default('unstated'),
  ageBand: text().$type<AgeBand>(),
  preferredStyle: text().$type<Style>().notNull().default('other'),
  stationName: text(),
  stationLat: doublePrecision(),
  stationLon: doublePrecision(),
  cutIntervalDays: integer().notNull().default(30),
  reminderOn: boolean().notNull().default(false),
  lastCutAt: instant(),
  pushToken: text(),
});

export type UserRow = typeof users.$inferSelect;
