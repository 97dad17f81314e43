import { sql } from 'drizzle-orm';
import { expect, inject } from 'vitest';
import { queryRows, type Database } from '../db/database.ts';

/** For a program or a connection of its own beside the test's. */
export async function urlOf(db: Database): Promise<string> {
  const [database] = await queryRows<{ name: string }>(db, sql`select current_database() as name`);
  return new URL(database!.name, inject('postgresUrl')!).href;
}

/** Until exactly this many sessions wait for a lock. */
export function untilBlocked(db: Database, sessions = 1): Promise<void> {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return expect.poll(() => db.$count(sql`pg_stat_activity`, isBlocked), { timeout: 20_000 }).toBe(sessions);
}
