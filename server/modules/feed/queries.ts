import { and, eq, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '#domain/time';
import { queryRows, type Database } from '../../db/database.ts';
import { asJson } from '../../db/json.ts';
import { feedDays, feedStores } from '../../db/schema/feed.ts';
import { dayNumberOf } from '../waits/rules/forecast.ts';
import { dateOfDay } from '../waits/rules/slots.ts';
import type { Pace } from './rules/minutes.ts';
import type { Tickets } from './rules/queue.ts';

type Packed = (typeof feedDays.$inferSelect)['tickets'];

function unpack(day: number, packed: Packed): Tickets {
  const at = (time?: number | null): number | undefined => (time == null ? undefined : day * DAY_MS + time);
  const tickets: Tickets = new Map();
  for (const row of packed) {
    const number = row[0];
    tickets.set(number, {
      number,
      issued: at(row[1]),
      started: at(row[2]),
      finished: at(row[3]),
      cancelled: at(row[4]),
    });
  }
  return tickets;
}

function pack(day: number, tickets: Tickets): Packed {
  const at = (time?: number): number | null => (time === undefined ? null : time - day * DAY_MS);
  return [...tickets.values()].map((t) => [t.number, at(t.issued), at(t.started), at(t.finished), at(t.cancelled)]);
}

export interface FeedState {
  storeId: string;
  isConnected: boolean;
  heardMs: number | null;
  pace: Pace | null;
}

/** Holds the stores until the transaction ends. They are taken in order, so two processes cannot deadlock. */
export function lockStores(tx: Database, storeIds: string[]): Promise<FeedState[]> {
  return queryRows(
    tx,
    sql`insert into feed_stores as kept (store_id) select unnest(${sql.param(storeIds.toSorted())}::uuid[])
      on conflict (store_id) do update set is_connected = kept.is_connected
      returning store_id as "storeId", is_connected as "isConnected", pace,
        (extract(epoch from heard_at) * 1000)::float8 as "heardMs"`,
  );
}

export type NewState = Omit<FeedState, 'pace'> & { upkeepMs: number };

/** Upkeep is only ever brought forward. */
export async function saveStates(tx: Database, states: NewState[]): Promise<void> {
  await tx.execute(sql`
    update feed_stores set is_connected = "isConnected", heard_at = to_timestamp("heardMs" / 1000.0),
      upkeep_at = least(upkeep_at, to_timestamp("upkeepMs" / 1000.0))
    from json_to_recordset(${asJson(states)}) as given ("storeId" uuid, "isConnected" boolean, "heardMs" int8, "upkeepMs" int8)
    where store_id = "storeId" and store_id = any(${sql.param(states.map(({ storeId }) => storeId))}::uuid[])`);
}

export interface StoredDay {
  storeId: string;
  day: number;
  tickets: Tickets;
}

/** A day with no ticket comes back empty. Each is unpacked when it is asked for, so that the work can be spread. */
export async function readDays(
  db: Database,
  days: Omit<StoredDay, 'tickets'>[],
): Promise<(storeId: string, day: number) => Tickets> {
  const rows = await queryRows<{ key: string; tickets: string | null }>(
    db,
    sql`select "storeId" || ' ' || given.day as key,
        (select tickets::text from feed_days where store_id = "storeId" and day = date '1970-01-01' + given.day) as tickets
      from json_to_recordset(${asJson(days)}) as given ("storeId" uuid, day int)`,
  );
  const found = new Map(rows.map(({ key, tickets }) => [key, tickets]));
  return (storeId, day) => unpack(day, JSON.parse(found.get(`${storeId} ${day}`) ?? '[]'));
}

/** A day as `saveDays` takes it. Text is far cheaper to hold on to than hundreds of objects. */
export const packDay = ({ storeId, day, tickets }: StoredDay): string =>
  JSON.stringify({ storeId, day, tickets: pack(day, tickets) });

export async function saveDays(tx: Database, packedDays: string[]): Promise<void> {
  await tx.execute(sql`
    insert into feed_days (store_id, day, tickets)
    select "storeId", date '1970-01-01' + day, tickets
    from json_to_recordset(${`[${packedDays.join()}]`}::text::json) as given ("storeId" uuid, day int, tickets json)
    on conflict (store_id, day) do update set tickets = excluded.tickets`);
}

/** Undefined unless the store is connected. */
export async function connectedTickets(db: Database, storeId: string, date: string): Promise<Tickets | undefined> {
  const [found] = await db
    .select({ tickets: feedDays.tickets })
    .from(feedStores)
    .leftJoin(feedDays, and(eq(feedDays.storeId, feedStores.storeId), eq(feedDays.day, date)))
    .where(and(eq(feedStores.storeId, storeId), feedStores.isConnected));
  return found && unpack(dayNumberOf(date), found.tickets ?? []);
}

/** Whether it was connected. */
export async function disconnect(tx: Database, storeId: string): Promise<boolean> {
  const isIt = and(eq(feedStores.storeId, storeId), feedStores.isConnected);
  return (await tx.update(feedStores).set({ isConnected: false }).where(isIt).returning()).length > 0;
}

/** Takes a store whose upkeep is due, and keeps other processes from it until `retryAt`. */
export async function claimUpkeep(db: Database, now: Date, retryAt: Date): Promise<string | undefined> {
  // A time that is days ahead was set before the clock was moved back.
  const isDue = sql`upkeep_at not between ${now.toISOString()}::timestamptz + interval '1 ms'
    and ${now.toISOString()}::timestamptz + interval '2 days'`;
  const [claimed] = await db
    .update(feedStores)
    .set({ upkeepAt: retryAt })
    .where(sql`store_id = (select store_id from feed_stores where ${isDue} limit 1 for no key update skip locked)`)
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
