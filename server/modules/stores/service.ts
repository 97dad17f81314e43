import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { randomUUID } from 'node:crypto';
import type { Operator } from '#domain/api/operators';
import {
  StoreInput,
  type OperatorStore,
  type OperatorStoreList,
  type StoreChange,
  type StoreList,
  type StoreUpdate,
} from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { changedTranslations } from '#domain/changedNames';
import { isLastEntryTooEarly } from '#domain/openHours';
import { recordAudit, type AuditDetails } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { violates } from '../../db/errors.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { mapSharingTime } from '../../pacing.ts';
import { invalidField, Refusal } from '../../refusals.ts';
import { requireVersion } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import { canonicalZoneName } from '../../zones.ts';
import { StoreDirectory, storesOf } from './directory.ts';
import * as queries from './queries.ts';
import { operatorStore, publicStore } from './views.ts';

const FIELDS = Object.keys(StoreInput.shape) as (keyof StoreInput)[];

/** A store as it would be stored. What the input leaves out keeps its value. */
function nextRow(input: StoreChange, existing: StoreRow | undefined, { by, at }: Actor): StoreRow {
  const timeZone = canonicalZoneName(input.timeZone);
  if (!timeZone) throw new Refusal('unknown_time_zone');
  const openHours = changedHours(input.openHours, existing?.openHours);
  // Earlier releases stored such hours, and those stores can still be renamed or deactivated.
  if (isLastEntryTooEarly(openHours) && !isEqual(openHours, existing?.openHours)) {
    throw invalidField('openHours.lastEntryMinutes', 'Must be shorter than every period', {
      reason: 'last_entry_too_early',
    });
  }
  return {
    ...input,
    timeZone,
    openHours,
    translations: changedTranslations(input, existing),
    active: input.active ?? existing?.active ?? true,
    id: existing?.id ?? randomUUID(),
    version: (existing?.version ?? 0) + 1,
    createdAt: existing ? existing.createdAt : at,
    updatedAt: at,
    updatedBy: by,
  };
}

const detailsOf = (before: StoreRow | undefined, after: StoreRow): AuditDetails => ({
  changes: changesBetween(before, after),
  storeIds: [after.id],
});

/** Whether all were written. One is not if its code is taken, or if it has changed since it was read. */
async function saveRows(tx: Database, rows: StoreRow[]): Promise<boolean> {
  try {
    return (await queries.saveStores(tx, rows)) === rows.length;
  } catch (error) {
    if (violates(error, 'stores_code_unique')) return false;
    throw error;
  }
}

export async function findStore(db: Database, id: string, lock?: 'update' | 'no key update'): Promise<StoreRow> {
  const store = await queries.storeById(db, id, lock);
  if (!store) throw new Refusal('not_found', { what: 'store' });
  return store;
}

export class StoreService {
  private readonly directory: StoreDirectory;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
  }

  async listActive(): Promise<StoreList> {
    const { active, calendar } = await this.directory.get();
    const now = this.context.clock.now();
    return { stores: await mapSharingTime(active, (store) => publicStore(store, now)), holidays: calendar };
  }

  async listFor(operator: Operator): Promise<OperatorStoreList> {
    const own = storesOf(operator, await this.directory.get());
    const now = this.context.clock.now();
    return { stores: await mapSharingTime(own, (store) => operatorStore(store, now)) };
  }

  async get(id: string): Promise<OperatorStore> {
    return operatorStore(await findStore(this.context.db, id), this.context.clock.now());
  }

  create(actor: Actor, input: StoreChange): Promise<OperatorStore> {
    return this.context.writes.once(actor, ['stores'], input, async (tx) => {
      const store = nextRow(input, undefined, actor);
      if (!(await saveRows(tx, [store]))) throw new Refusal('code_taken', { code: store.code });
      await recordAudit(
        tx,
        actor,
        'store_created',
        { code: store.code, name: store.name },
        detailsOf(undefined, store),
      );
      return operatorStore(store, this.context.clock.now());
    });
  }

  update(actor: Actor, id: string, { version, ...input }: StoreUpdate): Promise<OperatorStore> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      const current = await findStore(tx, id, 'no key update');
      requireVersion(version, current.version, new Refusal('store_changed', { by: current.updatedBy }));
      const store = nextRow({ ...pick(current, FIELDS), translations: undefined, ...input }, current, actor);
      const fields = FIELDS.filter((field) => !isEqual(store[field], current[field]));
      if (fields.length === 0) return operatorStore(current, actor.at.getTime());

      const { code, name, active } = store;
      if (code.toUpperCase() !== current.code.toUpperCase()) {
        await findStore(tx, id, 'update');
        if (await queries.hasTickets(tx, id)) throw new Refusal('code_fixed', { code: current.code });
      }
      if (!(await saveRows(tx, [store]))) throw new Refusal('code_taken', { code });
      const event = active === current.active ? 'store_edited' : active ? 'store_reactivated' : 'store_deactivated';
      await recordAudit(tx, actor, event, { code, name, fields }, detailsOf(current, store));
      return operatorStore(store, actor.at.getTime());
    });
  }

  /** Saves stores over the versions that they were planned against, inside a commit on the `stores` topic. */
  async saveMany(
    tx: Database,
    planned: { values: StoreChange; existing?: StoreRow }[],
    actor: Actor,
  ): Promise<StoreRow[]> {
    const rows = planned.map(({ values, existing }) => nextRow(values, existing, actor));
    if (!(await saveRows(tx, rows))) throw new Refusal('store_changed', { by: null });
    return rows;
  }
}
