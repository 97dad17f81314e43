import { and, between, eq, lt, sql } from 'drizzle-orm';
import { batchedRows } from '../../db/batchedRows.ts';
import { prepareRows, queryRows, type Database } from '../../db/database.ts';
import { asJson } from '../../db/json.ts';
import { feedDays, feedStores, type PackedTickets } from '../../db/schema/feed.ts';
import { dateOfDay, dayNumberOf } from '../../storeTime.ts';
import type { Pace } from './rules/minutes.ts';
import type { Tickets } from './rules/queue.ts';
import { unpack, type StoredDay } from './rules/storedDay.ts';
import type { Watch } from './rules/watch.ts';

export interface FeedState {
  storeId: string;
  isConnected: boolean;
  heardMs: number | null;
  /** As JSON. */
  pace: string | null;
  watch: Watch | null;
}

/** Holds the stores until the transaction ends. They are taken in order, so two processes cannot deadlock. */
export function lockStores(tx: Database, storeIds: string[]): Promise<FeedState[]> {
  return queryRows(
    tx,
    sql`insert into feed_stores as kept (store_id) select unnest(${sql.param(storeIds.toSorted())}::uuid[])
      on conflict (store_id) do update set is_connected = kept.is_connected
      returning store_id as "storeId", is_connected as "isConnected", pace::text, watch,
        (extract(epoch from heard_at) * 1000)::float8 as "heardMs"`,
  );
}

/** Holds those of the stores that nobody else does, and gives them. One with no row yet is free, for `lockStores` to add. */
export async function lockFreeStores(tx: Database, storeIds: string[]): Promise<string[]> {
  const ids = sql`${sql.param(storeIds)}::uuid[]`;
  const free = await queryRows<{ id: string }>(
    tx,
    sql`with locked as (select store_id from feed_stores where store_id = any(${ids}) for no key update skip locked)
      select store_id as id from locked
      union all (select unnest(${ids}) except select store_id from feed_stores where store_id = any(${ids}))`,
  );
  return free.map(({ id }) => id);
}

export type NewState = Omit<FeedState, 'pace'> & { upkeepMs: number };

/** Upkeep is only ever brought forward. */
export async function saveStates(tx: Database, states: NewState[]): Promise<void> {
  await tx.execute(sql`
    update feed_stores set is_connected = "isConnected", heard_at = to_timestamp("heardMs" / 1000.0), watch = given.watch,
      upkeep_at = least(upkeep_at, to_timestamp("upkeepMs" / 1000.0))
    from json_to_recordset(${asJson(states)}) as given ("storeId" uuid, "isConnected" boolean, "heardMs" int8, "upkeepMs" int8, watch json)
    where store_id = "storeId" and store_id = any(${sql.param(states.map(({ storeId }) => storeId))}::uuid[])`);
}

/** The wanted days of each store, in the order given. */
export async function readDays(db: Database, wanted: { storeId: string; days: number[] }[]): Promise<StoredDay[][]> {
  const each = wanted.flatMap(({ storeId, days }, place) => days.map((day) => ({ storeId, day, place })));
  const rows = await queryRows<StoredDay & { place: number }>(
    db,
    sql`select place, given.day,
        (select tickets::text from feed_days where store_id = "storeId" and day = date '1970-01-01' + given.day) as json
      from json_to_recordset(${asJson(each)}) as given ("storeId" uuid, day int, place int)`,
  );
  const found = wanted.map((): StoredDay[] => []);
  for (const { place, day, json } of rows) found[place]!.push({ day, json });
  return found;
}

export interface ChangedDay {
  storeId: string;
  day: number;
  tickets: PackedTickets;
}

export async function saveDays(tx: Database, days: ChangedDay[]): Promise<void> {
  await tx.execute(sql`
    insert into feed_days (store_id, day, tickets)
    select "storeId", date '1970-01-01' + day, tickets
    from json_to_recordset(${asJson(days)}) as given ("storeId" uuid, day int, tickets json)
    on conflict (store_id, day) do update set tickets = excluded.tickets`);
}

/** Undefined unless the store is connected. */
export async function connectedTickets(db: Database, storeId: string, date: string): Promise<Tickets | undefined> {
  const [found] = await db
    .select({ json: sql<string | null>`${feedDays.tickets}::text` })
    .from(feedStores)
    .leftJoin(feedDays, and(eq(feedDays.storeId, feedStores.storeId), eq(feedDays.day, date)))
    .where(and(eq(feedStores.storeId, storeId), feedStores.isConnected));
  return found && unpack({ day: dayNumberOf(date), ...found });
}

/** Whether it was connected. */
export async function disconnect(tx: Database, storeId: string): Promise<boolean> {
  const isIt = and(eq(feedStores.storeId, storeId), feedStores.isConnected);
  return (await tx.update(feedStores).set({ isConnected: false, watch: null }).where(isIt).returning()).length > 0;
}

/** Takes the store whose upkeep has been due longest, and keeps other processes from it until `retryAt`. */
export async function claimUpkeep(db: Database, now: Date, retryAt: Date): Promise<string | undefined> {
  // A time that is days ahead was set before the clock was moved back.
  const isDue = sql`upkeep_at not between ${now.toISOString()}::timestamptz + interval '1 ms'
    and ${now.toISOString()}::timestamptz + interval '2 days'`;
  const [claimed] = await db
    .update(feedStores)
    .set({ upkeepAt: retryAt })
    .where(
      sql`store_id = (select store_id from feed_stores where ${isDue}
      order by upkeep_at limit 1 for no key update skip locked)`,
    )
    .returning({ storeId: feedStores.storeId });
  return claimed?.storeId;
}

/** Late events that came meanwhile have brought the upkeep forward, and it stays so. */
export async function finishUpkeep(
  db: Database,
  storeId: string,
  pace: Pace | null,
  claimed: Date,
  next: Date,
): Promise<void> {
  const upkeepAt = sql`case when upkeep_at = ${claimed.toISOString()} then ${next.toISOString()} else upkeep_at end`;
  await db.update(feedStores).set({ pace, upkeepAt }).where(eq(feedStores.storeId, storeId));
}

export async function deleteDaysBefore(db: Database, storeId: string, day: number): Promise<void> {
  await db.delete(feedDays).where(and(eq(feedDays.storeId, storeId), lt(feedDays.day, dateOfDay(day))));
}

export async function deleteDays(tx: Database, storeId: string, from: string, to: string): Promise<number[]> {
  const isAmong = and(eq(feedDays.storeId, storeId), between(feedDays.day, from, to));
  const deleted = await tx.delete(feedDays).where(isAmong).returning({ day: feedDays.day });
  return deleted.map(({ day }) => dayNumberOf(day));
}

interface StoredLine {
  /** As JSON. */
  pace: string | null;
  days: StoredDay[];
}

/** A store's pace, and those of the wanted days that it has. Batched, since each event makes its store's line stale. */
export function lineReader(db: Database): (storeId: string, days: number[]) => Promise<StoredLine> {
  const read = prepareRows<StoredDay & Pick<StoredLine, 'pace'> & { key: string }>(
    db,
    'lines_of_stores',
    sql`select key, day - date '1970-01-01' as day, tickets::text as json,
        (select pace::text from feed_stores where store_id = feed_days.store_id) as pace
      from unnest(${sql.placeholder('keys')}::text[]) as key
      join feed_days on store_id = split_part(key, ' ', 1)::uuid and day = split_part(key, ' ', 2)::date`,
  );
  const byDay = batchedRows('key', { execute: read });
  return async (storeId, wanted) => {
    const days = (await Promise.all(wanted.map((day) => byDay(`${storeId} ${dateOfDay(day)}`)))).flat();
    return { pace: days[0]?.pace ?? null, days };
  };
}

export async function watchOf(db: Database, storeId: string): Promise<Watch | undefined> {
  const [found] = await db.select({ watch: feedStores.watch }).from(feedStores).where(eq(feedStores.storeId, storeId));
  return (found?.watch as Watch | null) ?? undefined;
}
