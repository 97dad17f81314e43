import { eq, getTableColumns, sql } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';
import type { Database } from '../../db/database.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { tickets } from '../../db/schema/tickets.ts';

/** So that TK2 comes before TK10. */
const CODE_ORDER = sql`upper(substring(${stores.code} from '^[^0-9]*')),
  substring(${stores.code} from '[0-9]+')::numeric nulls first, ${stores.code}`;

export const allStores = (db: Database): Promise<StoreRow[]> => db.select().from(stores).orderBy(CODE_ORDER);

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

const { id: _, ...COLUMNS } = getTableColumns(stores);
const AS_GIVEN = mapValues(COLUMNS, (_column, name) => sql`excluded.${sql.identifier(snakeCase(name))}`);

/** Adds each store, or replaces the version before it. Gives the number written. */
export async function saveStores(tx: Database, rows: StoreRow[]): Promise<number> {
  const written = await tx
    .insert(stores)
    .values(rows)
    .onConflictDoUpdate({ target: stores.id, set: AS_GIVEN, setWhere: sql`${stores.version} = excluded.version - 1` })
    .returning({ id: stores.id });
  return written.length;
}
