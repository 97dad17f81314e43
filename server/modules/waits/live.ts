import { eq, sql } from 'drizzle-orm';
import type { LiveCount, LiveInput } from '#domain/api/waits';
import { prepareRows, type Database } from '../../db/database.ts';
import { liveWaits } from '../../db/schema/waits.ts';
import { sampleOf } from './samples.ts';

const { placeholder } = sql;
const [storeId, desk, at] = [
  sql`${placeholder('storeId')}::uuid`,
  sql`${placeholder('desk')}::uuid`,
  sql`${placeholder('at')}::timestamptz`,
];

// One statement, since every desk in the chain calls it all day. It returns no row for a repeated or overtaken entry.
const RECORD_COUNT = sql`
  with entry as (
    insert into desk_entries as kept (store_id, desk, sequence, at)
    select ${storeId}, ${desk}, ${placeholder('sequence')}, ${at} where ${desk} is not null
    on conflict (store_id, desk) do update set sequence = excluded.sequence, at = excluded.at
    where kept.sequence < excluded.sequence
    returning 1
  ), forgotten as (
    delete from desk_entries where (store_id, desk) in (
      select store_id, desk from desk_entries
      where store_id = ${storeId} and desk <> ${desk} and at < ${at} - interval '24 hours' for update skip locked)
  ), live as (
    insert into live_waits (store_id, waiting, updated_at)
    select ${storeId}, ${placeholder('waiting')}, ${at} where ${desk} is null or exists (select from entry)
    on conflict (store_id) do update set waiting = excluded.waiting, updated_at = excluded.updated_at
    returning store_id, waiting, updated_at
  ), sample as (
    insert into wait_samples (store_id, day, slot, waiting, at)
    select store_id, ${placeholder('day')}, ${placeholder('slot')}, waiting, updated_at from live
    on conflict (store_id, day, slot) do update set waiting = excluded.waiting, at = excluded.at
  )
  select from live`;

const statements = new WeakMap<Database, (values: Record<string, unknown>) => Promise<unknown[]>>();

/** Stores a count, which also becomes the sample of its half hour, and gives the count that now stands. */
export async function recordLiveCount(
  db: Database,
  store: { id: string; timeZone: string },
  { waiting, entry }: LiveInput,
  atMs: number,
): Promise<LiveCount> {
  const record = statements.get(db) ?? prepareRows(db, 'record_count', RECORD_COUNT);
  statements.set(db, record);
  const sample = sampleOf(store, atMs, waiting);
  const accepted = await record({ ...sample, desk: entry?.desk ?? null, sequence: entry?.sequence ?? null });
  if (accepted.length > 0) return { waiting, updatedAt: sample.at.toISOString(), cutting: null, minutes: null };

  const [standing] = await db.select().from(liveWaits).where(eq(liveWaits.storeId, store.id));
  return {
    waiting: standing?.waiting ?? null,
    updatedAt: standing?.updatedAt.toISOString() ?? null,
    cutting: null,
    minutes: null,
  };
}
