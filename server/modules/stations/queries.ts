import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Station } from '#domain/api/stations';
import type { Database } from '../../db/database.ts';
import { serviceTurns, stationSearches } from '../../db/schema/stations.ts';

const SERVICE = 'nominatim';

export async function findSearch(db: Database, key: string, now: Date): Promise<Station[] | undefined> {
  const [row] = await db
    .select()
    .from(stationSearches)
    .where(and(eq(stationSearches.key, key), gt(stationSearches.expiresAt, now)));
  return row?.stations;
}

export async function saveSearch(db: Database, search: typeof stationSearches.$inferInsert, now: Date): Promise<void> {
  await db.delete(stationSearches).where(lte(stationSearches.expiresAt, now));
  await db.insert(stationSearches).values(search).onConflictDoUpdate({ target: stationSearches.key, set: search });
}

/** Null once the turn is taken, or else how many milliseconds until it may be. */
export async function claimTurn(db: Database, spacingMs: number): Promise<number | null> {
  const { service, nextAt } = serviceTurns;
  const next = { nextAt: sql`clock_timestamp() + ${spacingMs} * interval '1 millisecond'` };
  const claimed = await db
    .insert(serviceTurns)
    .values({ service: SERVICE, ...next })
    .onConflictDoUpdate({ target: service, set: next, setWhere: sql`${nextAt} <= clock_timestamp()` })
    .returning({ service });
  if (claimed.length > 0) return null;
  const ms = sql<number>`(extract(epoch from ${nextAt} - clock_timestamp()) * 1000)::float8`;
  const [turn] = await db.select({ ms }).from(serviceTurns).where(eq(service, SERVICE));
  return Math.max(turn?.ms ?? 0, 0);
}
