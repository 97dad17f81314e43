import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEFAULT_PROFILE } from '#domain/profile';
import type { AgeBand, Gender, Style } from '#domain/vocabulary';
import { instant } from './columns.ts';

/** A row appears with an account's first request. Deletion empties it and keeps it, so that no token can recreate it. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authId: text().notNull().unique(),
  /** Accounts that share it share one chance in a draw. A digest, since nothing needs the address itself. */
  entrantKey: text(),
  /** The answers' person keys come from it, so nobody can trace them once it is erased. */
  personSecret: uuid().defaultRandom(),
  /** When recent scans were refused. */
  refusedScans: instant()
    .array()
    .notNull()
    .default(sql`'{}'`),
  deletedAt: instant(),
  isNew: boolean().notNull().default(true),
  nickname: text().notNull().default(DEFAULT_PROFILE.nickname),
  gender: text().$type<Gender>().notNull().default(DEFAULT_PROFILE.gender),
  ageBand: text().$type<AgeBand>(),
  preferredStyle: text().$type<Style>().notNull().default(DEFAULT_PROFILE.preferredStyle),
  stationName: text(),
  stationLat: doublePrecision(),
  stationLon: doublePrecision(),
  cutIntervalDays: integer().notNull().default(DEFAULT_PROFILE.cutIntervalDays),
  reminderOn: boolean().notNull().default(DEFAULT_PROFILE.reminderOn),
  lastCutAt: instant(),
  pushToken: text(),
});

export type UserRow = typeof users.$inferSelect;
