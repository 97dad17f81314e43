import { eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import { StoreInput, type StoreUpdate } from '#domain/api/stores';
import { withoutBlanks } from '#domain/storeNames';
import { recordAudit } from '../../audit.ts';
import type { Database } from '../../db/database.ts';
import { violates } from '../../db/errors.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { tickets } from '../../db/schema/tickets.ts';
import { Refusal } from '../../refusals.ts';
import { canonicalZoneName } from '../../zones.ts';
import type { Actor } from '../../writes.ts';

function normalised(input: StoreInput): StoreInput {
  const timeZone = canonicalZoneName(input.timeZone);
  if (!timeZone) throw new Refusal('unknown_time_zone');
  const openHours = { ...input.openHours, closed: [...new Set(input.openHours.closed)].sort() };
  return { ...input, timeZone, openHours, translations: withoutBlanks(input.translations ?? {}) };
}

async function savedUnlessCodeTaken(code: string, write: Promise<StoreRow[]>): Promise<StoreRow> {
  const [store] = await write.catch((error) => {
    if (!violates(error, 'stores_code_unique')) throw error;
    throw new Refusal('code_taken', { code });
  });
  return store!;
}

export async function findStore(db: Database, id: string): Promise<StoreRow> {
  const [store] = await db.select().from(stores).where(eq(stores.id, id));
  if (!store) throw new Refusal('not_found', { what: 'store' });
  return store;
}

export async function createStore(tx: Database, input: StoreInput, actor: Actor): Promise<StoreRow> {
  const row = { ...normalised(input), updatedAt: actor.at, updatedBy: actor.by };
  const store = await savedUnlessCodeTaken(row.code, tx.insert(stores).values(row).returning());
  await recordAudit(tx, actor, 'store_created', { code: store.code, name: store.name });
  return store;
}

async function hasTickets(tx: Database, storeId: string): Promise<boolean> {
  return (await tx.select({ id: tickets.id }).from(tickets).where(eq(tickets.storeId, storeId)).limit(1)).length > 0;
}

export async function updateStore(tx: Database, id: string, update: StoreUpdate, actor: Actor): Promise<StoreRow> {
  const { version, ...input } = update;
  // The lock also waits for tickets that are being stored, and holds off new ones.
  const [current] = await tx.select().from(stores).where(eq(stores.id, id)).for('update');
  if (!current) throw new Refusal('not_found', { what: 'store' });
  if (version !== undefined && version !== current.version) {
    throw new Refusal('store_changed', { by: current.updatedBy });
  }

  const next = {
    ...normalised({ translations: current.translations, ...input }),
    active: input.active ?? current.active,
  };
  const changed = (Object.keys(StoreInput.shape) as (keyof StoreInput)[]).filter(
    (key) => !isEqual(next[key], current[key]),
  );
  if (changed.length === 0) return current;
  if (next.code.toUpperCase() !== current.code.toUpperCase() && (await hasTickets(tx, id))) {
    throw new Refusal('code_fixed', { code: current.code });
  }

  const row = { ...next, version: current.version + 1, updatedAt: actor.at, updatedBy: actor.by };
  const store = await savedUnlessCodeTaken(row.code, tx.update(stores).set(row).where(eq(stores.id, id)).returning());
  const event =
    store.active === current.active ? 'store_edited' : store.active ? 'store_reactivated' : 'store_deactivated';
  await recordAudit(tx, actor, event, { code: store.code, name: store.name, fields: changed });
  return store;
}
