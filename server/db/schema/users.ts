import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEFAULT_PROFILE } from '#domain/profile';
import type { AgeBand, Gender, Style } from '#domain/vocabulary';
import { instant } from './columns.ts';

/** A row appears with an account's first request. Deletion empties it and keeps it, so that no token can recreate it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: text().notNull().unique(),
    /** Accounts that share it are one person. A digest, since nothing needs the address itself. */
    mailbox: text('entrant_key'),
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
  },
  (table) => [index('users_by_mailbox').on(table.mailbox)],
);

export type UserRow = typeof users.$inferSelect;
