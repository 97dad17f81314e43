import { and, desc, lt, sql, type SQL } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { entryStops } from '../../db/schema/entry.ts';

const ROWS_PER_INSERT = 1000;

export type EntryRow = typeof entryStops.$inferSelect;

const ofStores = (storeIds: string[]): SQL => sql`${entryStops.storeId} = any(${sql.param(storeIds)}::uuid[])`;

/** One lock for the chain, since entry changes a few times a day at most, and a storm changes it everywhere at once. */
export const lockEntry = (tx: Database): Promise<void> => lockUntilCommit(tx, 'entry');

/** The latest change at each store that has had one. */
export async function latestEntries(db: Database, storeIds?: string[]): Promise<Map<string, EntryRow>> {
  const rows = await db
    .selectDistinctOn([entryStops.storeId])
    .from(entryStops)
    .where(storeIds && ofStores(storeIds))
    .orderBy(entryStops.storeId, desc(entryStops.id));
  return new Map(rows.map((row) => [row.storeId, row]));
}

/** Cuts short what these stores had, and drops what ended before `forgetBefore`. */
export async function replaceEntries(
  tx: Database,
  rows: Omit<EntryRow, 'id'>[],
  { at, forgetBefore }: { at: Date; forgetBefore: Date },
): Promise<void> {
  const theirs = ofStores(rows.map(({ storeId }) => storeId));
  await tx.delete(entryStops).where(and(theirs, lt(entryStops.endsAt, forgetBefore)));
  await tx
    .update(entryStops)
    .set({ endsAt: at })
    .where(and(theirs, sql`${entryStops.endsAt} > ${at.toISOString()}`));
  for (const some of chunk(rows, ROWS_PER_INSERT)) await tx.insert(entryStops).values(some);
}

/** For the queries that write samples, which a time with stopped entry does not get. */
export const isEntryOpen = (storeId: SQL, at: SQL): SQL =>
  sql`not exists (select from entry_stops stop
    where stop.store_id = ${storeId} and stop.starts_at <= ${at} and ${at} < stop.ends_at)`;
