import type { Changes } from '../../cache/changes.ts';
import { whenReady, type Eventually } from '../../cache/eventually.ts';
import type { Database } from '../../db/database.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { notFound } from '../../http/errors.ts';

export interface KnownStores {
  /** Changes whenever a store does. */
  revision: number;
  /** Every store, in order of code. */
  all: StoreRow[];
  active: StoreRow[];
  byId: Map<string, StoreRow>;
  /** Keyed in upper case. */
  byCode: Map<string, StoreRow>;
}

async function loadStores(db: Database, revision: number): Promise<KnownStores> {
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
  private kept?: { revision: number; stores: Eventually<KnownStores> };

  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
  ) {}

  /** The same object until a store changes. */
  get(): Eventually<KnownStores> {
    return whenReady(this.changes.revisions(), ({ stores }) => this.at(stores));
  }

  private at(revision = 0): Eventually<KnownStores> {
    if (this.kept?.revision === revision) return this.kept.stores;
    const loading = loadStores(this.db, revision);
    const kept: typeof this.kept = (this.kept = { revision, stores: loading });
    loading.then(
      (loaded) => (kept.stores = loaded),
      () => this.kept === kept && (this.kept = undefined),
    );
    return loading;
  }
}

/** Customers cannot tell a deactivated store from one that never existed. */
export function activeStore({ byId }: KnownStores, id: string): StoreRow {
  const store = byId.get(id.toLowerCase());
  if (!store?.active) throw notFound('Store');
  return store;
}
