import { and, between, count, desc, eq, isNull, max, min, sql, type SQL } from 'drizzle-orm';
import type { SampleCounts, SampleRange, SampleSummary } from '#domain/api/imports';
import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTES_PER_DAY } from '#domain/time';
import { queryRows, type Database } from '../../db/database.ts';
import { importedSamples, standingSamples, waitImports } from '../../db/schema/imports.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import type { Reading } from './waitReadings.ts';

export type WaitImportRow = typeof waitImports.$inferSelect;

const SLOTS_PER_DAY = sql.raw(`${MINUTES_PER_DAY / SLOT_MINUTES}`);
const dayOf = (halfHour: SQL): SQL => sql`date '1970-01-01' + ${halfHour} / ${SLOTS_PER_DAY}`;

/** A store's rows on the days of these readings. */
function onDaysOf(storeId: string, readings: Reading[]): SQL {
  const halfHours = readings.map(({ halfHour }) => halfHour);
  const [first, last] = [Math.min(...halfHours), Math.max(...halfHours)].map((end) => dayOf(sql`${end}::int`));
  return sql`store_id = ${storeId} and day between ${first} and ${last}`;
}

/**
 * The readings as a table. Arrays of numbers are several times cheaper to send than rows of values. A reading counts
 * as no earlier than what other imports gave its half hour, so that a correction at 10:00 stands over their 10:20.
 */
function given(storeId: string, readings: Reading[]): SQL {
  const column = (name: keyof Reading): string => `{${readings.map((reading) => reading[name])}}`;
  return sql`(
    select day, slot, max(waiting) as waiting, max(at) as at
    from (
      select ${dayOf(sql`half_hour`)} as day, (half_hour % ${SLOTS_PER_DAY})::smallint as slot, waiting, to_timestamp(ms / 1000) as at
      from unnest(${column('halfHour')}::text::int[], ${column('waiting')}::text::smallint[], ${column('atMs')}::text::bigint[])
        as sent (half_hour, waiting, ms)
      union all
      select day, slot, null, at from ${importedSamples} where ${onDaysOf(storeId, readings)}
    ) as layers
    group by day, slot
    having count(waiting) > 0
  ) as given`;
}

export interface Comparison extends SampleCounts {
  /** Readings that differ from a later count by the store's desk or machine, which stands. */
  overtaken: number;
}

/** What these readings of one store would change. The days are of the changes, and mean nothing without any. */
export async function compareSamples(db: Database, storeId: string, readings: Reading[]): Promise<Comparison> {
  const replaces = sql`given.at > kept.at or (given.at = kept.at and given.waiting <> kept.waiting)`;
  const changes = sql`coalesce(${replaces}, kept.at is null)`;
  // A full join cannot become a nested loop, which stale statistics would otherwise choose after a large import.
  const [comparison] = await queryRows<Comparison>(
    db,
    sql`
      select (min(given.day) filter (where ${changes}))::text as "firstDay",
        (max(given.day) filter (where ${changes}))::text as "lastDay",
        count(given.at) filter (where kept.at is null)::int as added,
        count(*) filter (where ${replaces})::int as replaced,
        count(*) filter (where given.at < kept.at and given.waiting <> kept.waiting)::int as overtaken
      from ${given(storeId, readings)}
      full join (select * from ${standingSamples} where ${onDaysOf(storeId, readings)}) as kept
        on (kept.day, kept.slot) = (given.day, given.slot)`,
  );
  return comparison!;
}

export async function insertSamples(
  tx: Database,
  importId: number,
  storeId: string,
  readings: Reading[],
): Promise<void> {
  await tx.execute(sql`
    insert into ${importedSamples} (import_id, store_id, day, slot, waiting, at)
    select ${importId}, ${storeId}, day, slot, waiting, at from ${given(storeId, readings)}`);
}

export async function insertImport(tx: Database, row: typeof waitImports.$inferInsert): Promise<number> {
  const [inserted] = await tx.insert(waitImports).values(row).returning({ id: waitImports.id });
  return inserted!.id;
}

export function latestImports(db: Database, limit: number): Promise<WaitImportRow[]> {
  return db.select().from(waitImports).orderBy(desc(waitImports.id)).limit(limit);
}

export async function findImport(db: Database, id: number): Promise<WaitImportRow | undefined> {
  return (await db.select().from(waitImports).where(eq(waitImports.id, id)))[0];
}

export async function storesOfImport(db: Database, id: number): Promise<string[]> {
  const { storeId, importId } = importedSamples;
  const rows = await db.selectDistinct({ storeId }).from(importedSamples).where(eq(importId, id));
  return rows.map((row) => row.storeId);
}

/** Gives nothing if it had been undone before. */
export async function undoImport(tx: Database, id: number, undoneAt: Date): Promise<WaitImportRow | undefined> {
  const standing = and(eq(waitImports.id, id), isNull(waitImports.undoneAt));
  const [undone] = await tx.update(waitImports).set({ undoneAt }).where(standing).returning();
  await tx.delete(importedSamples).where(eq(importedSamples.importId, id));
  return undone;
}

export async function summariseSamples(
  db: Database,
  storeId: string,
  { from, to }: SampleRange,
): Promise<SampleSummary> {
  const { day } = standingSamples;
  const [summary] = await db
    .select({ samples: count(), firstDay: min(day), lastDay: max(day) })
    .from(standingSamples)
    .where(and(eq(standingSamples.storeId, storeId), between(day, from, to)));
  return summary!;
}

export async function deleteSamples(tx: Database, storeId: string, { from, to }: SampleRange): Promise<void> {
  for (const table of [importedSamples, waitSamples]) {
    await tx.delete(table).where(and(eq(table.storeId, storeId), between(table.day, from, to)));
  }
}
