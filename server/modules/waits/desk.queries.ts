import { sql, type SQL } from 'drizzle-orm';
import { batchedRows } from '../../db/batchedRows.ts';
import { prepareRows, type Database } from '../../db/database.ts';
import { isEntryOpen } from './entry.queries.ts';
import { COUNT, IS_DISBELIEVED, NEVER_COUNTED_MS, type Count, type Sample } from './live.queries.ts';

/** Batched, since every Desk in the chain asks every ten seconds. */
export function deskReader(db: Database): (storeId: string) => Promise<Count | undefined> {
  const read = prepareRows<{ id: string; count: Count }>(
    db,
    'desk_counts',
    sql`select store_id as id, ${COUNT} as count from live_waits where store_id = any(${sql.placeholder('keys')}::uuid[])`,
  );
  const byStore = batchedRows('id', { execute: read });
  return async (storeId) => (await byStore(storeId))[0]?.count;
}

export interface DeskEntry extends Omit<Sample, 'isFed' | 'waiting' | 'peak'> {
  /** Null leaves the count and its age as they are. */
  waiting: number | null;
  cutting: number | null;
  setsCutting: boolean;
  /** Unless they are set, the stylists at work are kept if they are no older than this. */
  keepCuttingFrom: Date;
  /** Entering what a machine that was heard since then already says does not overrule it. */
  trustMachineFrom: Date;
  desk: string | null;
  sequence: number | null;
}

/** One statement, since every desk in the chain calls it all day. An overtaken or repeated entry gives no row. */
export function deskWriter(db: Database): (entry: DeskEntry) => Promise<Count | undefined> {
  const value = (name: keyof DeskEntry, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const [storeId, desk] = [value('storeId', 'uuid'), value('desk', 'uuid')];
  const [waiting, cutting] = [value('waiting', 'int'), value('cutting', 'int')];
  const setsCutting = value('setsCutting', 'boolean');
  const at = sql`to_timestamp(${value('atMs', 'int8')} / 1000.0)`;
  const countedAt = sql`case when ${waiting} is not null then ${at} end`;
  const agreesWithMachine = sql`kept.minutes is not null and kept.problem is null
    and coalesce(${waiting}, kept.waiting) = kept.waiting
    and (not ${setsCutting} or ${cutting} = kept.cutting)
    and kept.heard_at >= ${value('trustMachineFrom', 'timestamptz')}`;
  // Stylists alone do not make a wrong machine's count a typed one.
  const staysFed = sql`${agreesWithMachine} or ${waiting} is null and ${IS_DISBELIEVED}`;
  const stylistsAt = sql`case when not (${IS_DISBELIEVED}) or kept.cutting_at >= kept.updated_at
    then greatest(kept.updated_at, kept.cutting_at) end`;
  const write = prepareRows<{ count: Count }>(
    db,
    'record_count',
    sql`
      with entry as (
        insert into desk_entries as kept (store_id, desk, sequence, at)
        select ${storeId}, ${desk}, ${value('sequence', 'int')}, ${at} where ${desk} is not null
        on conflict (store_id, desk) do update set sequence = excluded.sequence, at = excluded.at
        where kept.sequence < excluded.sequence
        returning 1
      ), forgotten as (
        delete from desk_entries where (store_id, desk) in (
          select store_id, desk from desk_entries
          where store_id = ${storeId} and desk <> ${desk} and at < ${at} - interval '24 hours' for update skip locked)
      ), live as (
        insert into live_waits as kept (store_id, waiting, updated_at, typed_at, cutting, cutting_at)
        select ${storeId}, coalesce(${waiting}, 0), coalesce(${countedAt}, to_timestamp(${NEVER_COUNTED_MS}::int8)),
          ${countedAt}, ${cutting}, case when ${setsCutting} then ${at} end
        where ${desk} is null or exists (select from entry)
        on conflict (store_id) do update set
          waiting = coalesce(${waiting}, kept.waiting),
          updated_at = coalesce(${countedAt}, kept.updated_at),
          typed_at = coalesce(${countedAt}, case when kept.minutes is null then kept.typed_at else kept.updated_at end),
          minutes = case when ${staysFed} then kept.minutes end,
          cutting = case when ${setsCutting} then ${cutting}
            when ${stylistsAt} >= ${value('keepCuttingFrom', 'timestamptz')} then kept.cutting end,
          cutting_at = coalesce(excluded.cutting_at, kept.cutting_at)
        returning *
      ), sample as (
        insert into wait_samples as kept (store_id, day, slot, waiting, at, is_fed, renewals, typed_peak)
        select store_id, date '1970-01-01' + ${value('day', 'int')}, ${value('slot', 'int')}, waiting, updated_at,
          minutes is not null, ${value('renewals', 'int')}, case when minutes is null then waiting end
        from live where ${waiting} is not null and ${isEntryOpen(storeId, at)}
        on conflict (store_id, day, slot) do update set waiting = excluded.waiting, at = excluded.at,
          is_fed = excluded.is_fed, renewals = kept.renewals | excluded.renewals,
          typed_peak = greatest(kept.typed_peak, excluded.typed_peak)
      )
      select ${COUNT} as count from live`,
  );
  return async (entry) => (await write({ ...entry }))[0]?.count;
}
