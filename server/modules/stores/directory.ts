import type { Chain, Holiday } from '#domain/api/chain';
import type { Operator } from '#domain/api/operators';
import type { Holidays } from '#domain/openHours';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { Refusal } from '../../refusals.ts';
import { ChainService } from '../chain/service.ts';
import { allStores } from './queries.ts';

export interface KnownStores {
  /** Changes whenever any of this does. */
  revision: string;
  /** Every store, in order of code. */
  all: StoreRow[];
  active: StoreRow[];
  byId: Map<string, StoreRow>;
  /** Keyed in upper case. */
  byCode: Map<string, StoreRow>;
  chain: Chain;
  calendar: Holiday[];
  holidays: Holidays;
}

async function loadStores({ db, use }: Context, revision: string): Promise<KnownStores> {
  const all = await allStores(db);
  const chain = await use(ChainService).publicSettings();
  const calendar = await use(ChainService).holidays();
  return {
    revision,
    all,
    chain,
    calendar,
    holidays: new Set(calendar.map(({ date }) => date)),
    active: all.filter((store) => store.active),
    byId: new Map(all.map((store) => [store.id, store])),
    byCode: new Map(all.map((store) => [store.code.toUpperCase(), store])),
  };
}

/** The stores, in memory, at most a second behind other processes. Read it before a transaction, never inside one. */
export class StoreDirectory {
  private kept?: { revision: string; stores: Promise<KnownStores> };

  constructor(private readonly context: Context) {}

  /** The same object until a store changes. */
  async get(): Promise<KnownStores> {
    const { stores: revision = '' } = await this.context.changes.revisions();
    if (this.kept?.revision !== revision) {
      const kept = (this.kept = { revision, stores: loadStores(this.context, revision) });
      kept.stores.catch(() => this.kept === kept && (this.kept = undefined));
    }
    return await this.kept.stores;
  }

  /** Active or not. */
  async store(id: string): Promise<StoreRow> {
    const store = (await this.get()).byId.get(id.toLowerCase());
    if (!store) throw new Refusal('not_found', { what: 'store' });
    return store;
  }
}

/** All of them for an admin, and their own for staff. */
export function storesOf({ role, storeIds }: Operator, stores: StoreRow[]): StoreRow[] {
  const own = new Set(storeIds);
  return role === 'admin' ? stores : stores.filter(({ id }) => own.has(id));
}

/** Customers cannot tell a deactivated store from one that never existed. */
export function activeStore({ byId }: KnownStores, id: string): StoreRow {
  const store = byId.get(id.toLowerCase());
  if (!store?.active) throw new Refusal('not_found', { what: 'store' });
  return store;
}
