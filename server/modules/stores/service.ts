import { eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import type { StoreInput, StoreUpdate } from '#domain/api/stores';
import { withoutBlanks } from '#domain/storeNames';
import { recordAudit, type Actor } from '../../audit.ts';
import type { Database } from '../../db/database.ts';
import { violates } from '../../db/errors.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { tickets } from '../../db/schema/tickets.ts';
import { ApiError, notFound } from '../../http/errors.ts';
import { canonicalZoneName } from '../../zones.ts';

const FIELD_NAMES: Record<keyof StoreInput, string> = {
  code: 'code',
  name: 'name',
  address: 'address',
  translations: 'names in other languages',
  lat: 'latitude',
  lon: 'longitude',
  timeZone: 'time zone',
  seats: 'seats',
  openHours: 'opening hours',
  active: 'status',
};

function normalised(input: StoreInput): StoreInput {
  const timeZone = canonicalZoneName(input.timeZone);
  if (!timeZone) throw new ApiError(422, 'unknown_time_zone', 'timeZone: Use an IANA name, such as Asia/Tokyo');
  const openHours = { ...input.openHours, closed: [...new Set(input.openHours.closed)].sort() };
  return { ...input, timeZone, openHours, translations: withoutBlanks(input.translations ?? {}) };
}

async function savedUnlessCodeTaken(code: string, write: Promise<StoreRow[]>): Promise<StoreRow> {
  const [store] = await write.catch((error) => {
    if (!violates(error, 'stores_code_unique')) throw error;
    throw new ApiError(409, 'code_taken', `Another store already has the code ${code}`);
  });
  return store!;
}

export async function findStore(db: Database, id: string): Promise<StoreRow> {
  const [store] = await db.select().from(stores).where(eq(stores.id, id));
  if (!store) throw notFound('Store');
  return store;
}

export async function createStore(tx: Database, input: StoreInput, actor: Actor): Promise<StoreRow> {
  const row = { ...normalised(input), updatedAt: actor.at, updatedBy: actor.by };
  const store = await savedUnlessCodeTaken(row.code, tx.insert(stores).values(row).returning());
  await recordAudit(tx, actor, 'store', `Created store ${store.code} ${store.name}`);
  return store;
}

async function hasTickets(tx: Database, storeId: string): Promise<boolean> {
  return (await tx.select({ id: tickets.id }).from(tickets).where(eq(tickets.storeId, storeId)).limit(1)).length > 0;
}

export async function updateStore(tx: Database, id: string, update: StoreUpdate, actor: Actor): Promise<StoreRow> {
  const { version, ...input } = update;
  // The lock also waits for tickets that are being stored, and holds off new ones.
  const [current] = await tx.select().from(stores).where(eq(stores.id, id)).for('update');
  if (!current) throw notFound('Store');
  if (version !== undefined && version !== current.version) {
    throw new ApiError(
      409,
      'store_changed',
      `${current.updatedBy ?? 'Someone'} changed this store after you opened it`,
    );
  }

  const next = {
    ...normalised({ translations: current.translations, ...input }),
    active: input.active ?? current.active,
  };
  const changed = (Object.keys(FIELD_NAMES) as (keyof StoreInput)[]).filter((key) => !isEqual(next[key], current[key]));
  if (changed.length === 0) return current;
  if (next.code.toUpperCase() !== current.code.toUpperCase() && (await hasTickets(tx, id))) {
    throw new ApiError(
      409,
      'code_fixed',
      `The code must stay ${current.code}, because tickets have been scanned with it`,
    );
  }

  const row = { ...next, version: current.version + 1, updatedAt: actor.at, updatedBy: actor.by };
  const store = await savedUnlessCodeTaken(row.code, tx.update(stores).set(row).where(eq(stores.id, id)).returning());
  const verb = store.active === current.active ? 'Edited' : store.active ? 'Reactivated' : 'Deactivated';
  const fields = changed.map((key) => FIELD_NAMES[key]).join(', ');
  await recordAudit(tx, actor, 'store', `${verb} store ${store.code} ${store.name} (${fields})`);
  return store;
}
