import { eq, getTableColumns, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';
import type { Database } from '../../db/database.ts';
import { fingerprintOf } from '../../db/fingerprint.ts';
import { asJson } from '../../db/json.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { tickets } from '../../db/schema/tickets.ts';
import { shareTime } from '../../pacing.ts';

/** So that TK2 comes before TK10. */
const CODE_ORDER = sql`upper(substring(${stores.code} from '^[^0-9]*')),
  substring(${stores.code} from '[0-9]+')::numeric nulls first, ${stores.code}`;

/** In order of code, each under its id and fingerprint. */
export type StoresAsRead = Map<string, StoreRow>;

const STAMP = sql<string>`concat(${stores.id}, ${fingerprintOf(stores)})`;
const ID_LENGTH = 36;
/** Taking in a statement's rows holds the process, so they are few. */
const STORES_PER_READ = 250;

/** Reads only the stores that have changed since `earlier`. The others stay the same objects. */
export async function readStores(db: Database, earlier?: StoresAsRead): Promise<StoresAsRead> {
  const listed = sql<string | null>`string_agg(${STAMP}, ',' order by ${CODE_ORDER})`;
  const stamps = (await db.select({ listed }).from(stores))[0]!.listed?.split(',') ?? [];
  const read: StoresAsRead = new Map();
  for (const some of chunk(stamps, STORES_PER_READ)) {
    const ids = some.filter((stamp) => !earlier?.has(stamp)).map((stamp) => stamp.slice(0, ID_LENGTH));
    const isWanted = sql`${stores.id} = any(${sql.param(ids)}::uuid[])`;
    const rows = keyBy(ids.length > 0 ? await db.select().from(stores).where(isWanted) : [], 'id');
    for (const stamp of some) {
      const store = earlier?.get(stamp) ?? rows[stamp.slice(0, ID_LENGTH)];
      if (store) read.set(stamp, store);
    }
    await shareTime();
  }
  return read;
}

/** A lock for `update` also waits for rows that refer to the store and are being stored, and holds off new ones. */
export async function storeById(
  db: Database,
  id: string,
  lock?: 'update' | 'no key update',
): Promise<StoreRow | undefined> {
  const query = db.select().from(stores).where(eq(stores.id, id));
  return (await (lock ? query.for(lock) : query))[0];
}

export async function hasTickets(db: Database, storeId: string): Promise<boolean> {
  return (await db.select({ id: tickets.id }).from(tickets).where(eq(tickets.storeId, storeId)).limit(1)).length > 0;
}

const COLUMNS = mapValues(getTableColumns(stores), (_column, field) => snakeCase(field));
const { id: _, ...AS_GIVEN } = mapValues(COLUMNS, (column) => sql`excluded.${sql.identifier(column)}`);

/** Adds each store, or replaces the version before it. Gives the number written. */
export async function saveStores(tx: Database, rows: StoreRow[]): Promise<number> {
  // As one parameter, since the builder takes longer over each value than PostgreSQL does.
  const given = asJson(rows.map((row) => mapKeys(row, (_value, field) => COLUMNS[field as keyof StoreRow])));
  const written = await tx
    .insert(stores)
    .select(sql`select ${sql.raw(Object.values(COLUMNS).join())} from json_populate_recordset(null::stores, ${given})`)
    .onConflictDoUpdate({ target: stores.id, set: AS_GIVEN, setWhere: sql`${stores.version} = excluded.version - 1` })
    .returning({ id: stores.id });
  return written.length;
}
