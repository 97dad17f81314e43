import { sql, type SQL } from 'drizzle-orm';
import type { FeedProblem } from '#domain/api/feed';
import { prepareRows, queryRows, type Database } from '../../db/database.ts';
import { fingerprintOf } from '../../db/fingerprint.ts';
import { asJson } from '../../db/json.ts';
import { liveWaits } from '../../db/schema/waits.ts';
import { isEntryOpen } from './entry.queries.ts';

/** The `atMs` of a store whose stylists were entered before its first count. */
export const NEVER_COUNTED_MS = 0;

/** A store's latest count. `minutes` is expected, low and high from the feed, and null for a typed count. */
export interface Count {
  storeId: string;
  waiting: number;
  atMs: number;
  cutting: number | null;
  /** When the Desk last set the stylists. */
  cuttingMs?: number | null;
  minutes: number[] | null;
  /** While the store's machine has one, its feed leaves the count alone. */
  problem: FeedProblem | null;
  /** When the machine was last heard. Null at an unconnected store. */
  heardMs: number | null;
  /** The revision of the tickets behind it. Null at an unconnected store. */
  line: number | null;
  /** Revisions of the samples of past days, and of today's past half hours. */
  history: number;
  today: number;
}

export interface Sample {
  storeId: string;
  day: number;
  slot: number;
  waiting: number;
  atMs: number;
  isFed: boolean;
  renewals: number;
  /** The highest count by the half hour's events. Left out, it stays as it is. */
  peak?: number;
}

export const COUNT = sql`json_build_object('storeId', store_id, 'waiting', waiting, 'cutting', cutting,
  'cuttingMs', (extract(epoch from cutting_at) * 1000)::int8, 'minutes', minutes,
  'problem', problem, 'heardMs', (extract(epoch from heard_at) * 1000)::int8, 'line', line_revision,
  'history', history_revision, 'today', today_revision, 'atMs', (extract(epoch from updated_at) * 1000)::int8)`;
const AT = sql`to_timestamp("atMs" / 1000.0)`;

export interface StoredCount {
  count: Count;
  fingerprint: string;
}

export interface CountReader {
  ofStores(storeIds: string[]): Promise<StoredCount[]>;
  /** The counts whose fingerprints are not among these, and those among these that no count has any more. */
  differingFrom(fingerprints: string[]): Promise<{ changed: StoredCount[]; gone: Set<string> }>;
}

export function countReader(db: Database): CountReader {
  const stored = sql`(select *, ${fingerprintOf(liveWaits)} as fingerprint from live_waits) as stored`;
  const ofStores = prepareRows<StoredCount>(
    db,
    'counts_of_stores',
    sql`select ${COUNT} as count, fingerprint from ${stored} where store_id = any(${sql.placeholder('storeIds')}::uuid[])`,
  );
  const differing = prepareRows<{ count: Count | null; fingerprint: string }>(
    db,
    'counts_differing',
    sql`select case when store_id is not null then ${COUNT} end as count, fingerprint
      from ${stored} full join string_to_table(${sql.placeholder('held')}, ',') as held (fingerprint) using (fingerprint)
      where store_id is null or held.fingerprint is null`,
  );
  return {
    ofStores: (storeIds) => ofStores({ storeIds }),
    async differingFrom(fingerprints) {
      const rows = await differing({ held: fingerprints.join() });
      return {
        changed: rows.filter((row): row is StoredCount => row.count !== null),
        gone: new Set(rows.flatMap(({ count, fingerprint }) => (count ? [] : fingerprint))),
      };
    },
  };
}

export type StandingCount = Count & { typedMs: number };

export async function lockCounts(tx: Database, storeIds: string[]): Promise<StandingCount[]> {
  const rows = await queryRows<{ count: Count; typedMs: number }>(
    tx,
    sql`select ${COUNT} as count, (extract(epoch from coalesce(typed_at, updated_at)) * 1000)::float8 as "typedMs"
      from live_waits where store_id = any(${sql.param(storeIds)}::uuid[]) for update`,
  );
  return rows.map(({ count, typedMs }) => Object.assign(count, { typedMs }));
}

/** It came from a machine that has since gone wrong. */
export const IS_DISBELIEVED = sql`kept.minutes is not null and kept.problem is not null`;

/** Leaves the machine's count as if it had been typed, without all that the feed worked out. A wrong one goes too. */
export async function dropFedEstimates(tx: Database, storeId: string): Promise<void> {
  await tx.execute(sql`
    update live_waits as kept set minutes = null, problem = null, heard_at = null, line_revision = null,
      cutting = case when minutes is null then cutting end,
      updated_at = case when ${IS_DISBELIEVED} then to_timestamp(${NEVER_COUNTED_MS}::int8) else updated_at end
    where store_id = ${storeId}`);
}

export async function saveCounts(tx: Database, counts: Count[]): Promise<void> {
  await tx.execute(sql`
    insert into live_waits (store_id, waiting, updated_at, cutting, minutes, problem, heard_at, line_revision,
      history_revision, today_revision)
    select "storeId", waiting, ${AT}, cutting, minutes, problem, to_timestamp("heardMs" / 1000.0), line, history, today
    from json_to_recordset(${asJson(counts)})
      as given ("storeId" uuid, waiting int, "atMs" int8, cutting int, minutes int[], problem text,
        "heardMs" int8, line int, history int, today int)
    on conflict (store_id) do update set waiting = excluded.waiting, updated_at = excluded.updated_at,
      cutting = excluded.cutting, minutes = excluded.minutes, history_revision = excluded.history_revision,
      today_revision = excluded.today_revision, problem = excluded.problem, heard_at = excluded.heard_at,
      line_revision = excluded.line_revision`);
}

const givenSamples = (samples: object[]): SQL => sql`json_to_recordset(${asJson(samples)})
  as given ("storeId" uuid, day int, slot int, waiting int, "atMs" int8, "isFed" boolean, renewals int, peak int)`;

/** A later typed count stands. At most one sample may be given for a half hour. */
export async function saveSamples(tx: Database, samples: Sample[]): Promise<void> {
  await tx.execute(sql`
    insert into wait_samples as kept (store_id, day, slot, waiting, at, is_fed, renewals, peak)
    select "storeId", date '1970-01-01' + day, slot, waiting, ${AT}, "isFed", renewals, peak
    from ${givenSamples(samples)}
    where ${isEntryOpen(sql`"storeId"`, AT)}
    on conflict (store_id, day, slot) do update
    set waiting = excluded.waiting, at = greatest(kept.at, excluded.at), is_fed = excluded.is_fed,
      renewals = kept.renewals | excluded.renewals, peak = coalesce(excluded.peak, kept.peak)
    where kept.is_fed or excluded.at >= kept.at`);
}

/** With no count, it takes the sample back. */
export type Correction = Pick<Sample, 'storeId' | 'day' | 'slot'> & { waiting: number | null };

/** Changes fed samples that exist, and adds none. A half hour in which staff typed a count keeps its sample. */
export async function correctSamples(tx: Database, corrections: Correction[]): Promise<void> {
  const isGiven = sql`kept.is_fed
    and (kept.store_id, kept.day, kept.slot) = ("storeId", date '1970-01-01' + given.day, given.slot)`;
  await tx.execute(sql`
    with given as (select * from ${givenSamples(corrections)}),
      taken_back as (
        delete from wait_samples kept using given where ${isGiven} and given.waiting is null and typed_peak is null)
    update wait_samples kept set waiting = given.waiting from given where ${isGiven} and given.waiting is not null`);
}
