import { eq, sql, type SQL } from 'drizzle-orm';
import { prepareRows, queryRows, type Database } from '../../db/database.ts';
import { fingerprintOf } from '../../db/fingerprint.ts';
import { asJson } from '../../db/json.ts';
import { feedStores } from '../../db/schema/feed.ts';
import { liveWaits } from '../../db/schema/waits.ts';

/** A store's latest count. `minutes` is expected, low and high from the feed, and null for a typed count. */
export interface Count {
  storeId: string;
  waiting: number;
  atMs: number;
  cutting: number | null;
  minutes: number[] | null;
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
}

const COUNT = sql`json_build_object('storeId', store_id, 'waiting', waiting, 'cutting', cutting, 'minutes', minutes,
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

/** When each connected store was last heard. */
export async function lastHeard(db: Database): Promise<Map<string, Date | null>> {
  const { storeId, heardAt, isConnected } = feedStores;
  const rows = await db.select({ storeId, heardAt }).from(feedStores).where(eq(isConnected, true));
  return new Map(rows.map((row) => [row.storeId, row.heardAt]));
}

export interface DeskState {
  count: Count | null;
  /** Null unless the store is connected. */
  heardMs: number | null;
}

const heardMsOf = (storeId: unknown): SQL =>
  sql`(select (extract(epoch from heard_at) * 1000)::float8 from feed_stores where store_id = ${storeId} and is_connected) as "heardMs"`;

export async function deskState(db: Database, storeId: string): Promise<DeskState> {
  const query = sql`select (select ${COUNT} from live_waits where store_id = ${storeId}) as count, ${heardMsOf(storeId)}`;
  return (await queryRows<DeskState>(db, query))[0]!;
}

export interface DeskEntry extends Omit<Sample, 'isFed'> {
  cutting: number | null;
  /** The stylists at work are kept from a count no older than this. Null replaces them. */
  keepCuttingFrom: Date | null;
  desk: string | null;
  sequence: number | null;
}

/** One statement, since every desk in the chain calls it all day. An overtaken or repeated entry gives no row. */
export function deskWriter(db: Database): (entry: DeskEntry) => Promise<DeskState | undefined> {
  const value = (name: keyof DeskEntry, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const [storeId, desk] = [value('storeId', 'uuid'), value('desk', 'uuid')];
  const at = sql`to_timestamp(${value('atMs', 'int8')} / 1000.0)`;
  const write = prepareRows<DeskState>(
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
        insert into live_waits as kept (store_id, waiting, updated_at, typed_at, cutting)
        select ${storeId}, ${value('waiting', 'int')}, ${at}, ${at}, ${value('cutting', 'int')}
        where ${desk} is null or exists (select from entry)
        on conflict (store_id) do update set waiting = excluded.waiting, updated_at = excluded.updated_at,
          typed_at = excluded.typed_at, minutes = null,
          cutting = case when kept.updated_at >= ${value('keepCuttingFrom', 'timestamptz')}
            then kept.cutting else excluded.cutting end
        returning *
      ), sample as (
        insert into wait_samples as kept (store_id, day, slot, waiting, at, renewals)
        select store_id, date '1970-01-01' + ${value('day', 'int')}, ${value('slot', 'int')}, waiting, updated_at,
          ${value('renewals', 'int')}
        from live
        on conflict (store_id, day, slot) do update
        set waiting = excluded.waiting, at = excluded.at, is_fed = false, renewals = kept.renewals | excluded.renewals
      )
      select ${COUNT} as count, ${heardMsOf(storeId)} from live`,
  );
  return async (entry) => (await write({ ...entry }))[0];
}

export async function saveCounts(tx: Database, counts: Count[]): Promise<void> {
  await tx.execute(sql`
    insert into live_waits (store_id, waiting, updated_at, cutting, minutes, history_revision, today_revision)
    select "storeId", waiting, ${AT}, cutting, minutes, history, today from json_to_recordset(${asJson(counts)})
      as given ("storeId" uuid, waiting int, "atMs" int8, cutting int, minutes int[], history int, today int)
    on conflict (store_id) do update set waiting = excluded.waiting, updated_at = excluded.updated_at,
      cutting = excluded.cutting, minutes = excluded.minutes, history_revision = excluded.history_revision,
      today_revision = excluded.today_revision`);
}

const givenSamples = (samples: object[]): SQL => sql`json_to_recordset(${asJson(samples)})
  as given ("storeId" uuid, day int, slot int, waiting int, "atMs" int8, "isFed" boolean, renewals int)`;

/** A later typed count stands. At most one sample may be given for a half hour. */
export async function saveSamples(tx: Database, samples: Sample[]): Promise<void> {
  await tx.execute(sql`
    insert into wait_samples as kept (store_id, day, slot, waiting, at, is_fed, renewals)
    select "storeId", date '1970-01-01' + day, slot, waiting, ${AT}, "isFed", renewals from ${givenSamples(samples)}
    on conflict (store_id, day, slot) do update
    set waiting = excluded.waiting, at = greatest(kept.at, excluded.at), is_fed = excluded.is_fed,
      renewals = kept.renewals | excluded.renewals
    where kept.is_fed or excluded.at >= kept.at`);
}

export type Correction = Pick<Sample, 'storeId' | 'day' | 'slot' | 'waiting'>;

/** Changes fed samples that exist, and adds none. */
export async function correctSamples(tx: Database, corrections: Correction[]): Promise<void> {
  await tx.execute(sql`
    update wait_samples kept set waiting = given.waiting from ${givenSamples(corrections)}
    where (kept.store_id, kept.day, kept.slot) = ("storeId", date '1970-01-01' + given.day, given.slot) and kept.is_fed`);
}
