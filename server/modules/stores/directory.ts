import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { Refusal } from '../../refusals.ts';

export interface KnownStores {
  /** Changes whenever a store does. */
  revision: string;
  /** Every store, in order of code. */
  all: StoreRow[];
  active: StoreRow[];
  byId: Map<string, StoreRow>;
  /** Keyed in upper case. */
  byCode: Map<string, StoreRow>;
}

async function loadStores(db: Database, revision: string): Promise<KnownStores> {
  const all = await db.select().from(stores).orderBy(stores.code);
  return {
    revision,
    all,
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
      const kept = (this.kept = { revision, stores: loadStores(this.context.db, revision) });
      kept.stores.catch(() => this.kept === kept && (this.kept = undefined));
    }
    return await this.kept.stores;
  }
}

/** Customers cannot tell a deactivated store from one that never existed. */
export function activeStore({ byId }: KnownStores, id: string): StoreRow {
  const store = byId.get(id.toLowerCase());
  if (!store?.active) throw new Refusal('not_found', { what: 'store' });
  return store;
}
