import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import type { Chain, Holiday } from '#domain/api/chain';
import type { Operator } from '#domain/api/operators';
import type { Holidays } from '#domain/openHours';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { mapSharingTime } from '../../pacing.ts';
import { Refusal } from '../../refusals.ts';
import { HolidayService } from '../chain/holidays.service.ts';
import { ChainService } from '../chain/service.ts';
import { readStores, storeById, type StoresAsRead } from './queries.ts';

export { publicStore } from './views.ts';

export interface KnownStores {
  /** Changes whenever any of this does. */
  revision: number;
  /** Every store, in order of code. */
  all: StoreRow[];
  active: StoreRow[];
  byId: Map<string, StoreRow>;
  /** Keyed in upper case. */
  byCode: Map<string, StoreRow>;
  chain: Chain;
  calendar: Holiday[];
  /** The same object until the calendar changes. */
  holidays: Holidays;
}

async function keyedSharingTime(
  stores: StoreRow[],
  keyOf: (store: StoreRow) => string,
): Promise<Map<string, StoreRow>> {
  const keyed = new Map<string, StoreRow>();
  await mapSharingTime(stores, (store) => keyed.set(keyOf(store), store));
  return keyed;
}

/** The stores, in memory, at most a second behind other processes. Read it before a transaction, never inside one. */
export class StoreDirectory {
  private readonly chain: ChainService;
  private readonly holidays: HolidayService;
  private kept?: { revision?: string; rows: StoresAsRead; known: KnownStores };

  constructor(private readonly context: Context) {
    this.chain = context.use(ChainService);
    this.holidays = context.use(HolidayService);
    const inTurn = oneAtATime();
    context.changes.follow(({ stores }) => inTurn(() => this.catchUp(stores)));
  }

  /** The same object until a store changes. */
  async get(): Promise<KnownStores> {
    await this.context.changes.revisions();
    return this.kept!.known;
  }

  /** From the database, where `get` may be a second behind. */
  async readAll(): Promise<StoreRow[]> {
    return [...(await readStores(this.context.db, this.kept?.rows)).values()];
  }

  /** Active or not. One that another process has only just added is read from the database. */
  async store(id: string): Promise<StoreRow> {
    const store = (await this.get()).byId.get(id.toLowerCase()) ?? (await storeById(this.context.db, id));
    if (!store) throw new Refusal('not_found', { what: 'store' });
    return store;
  }

  private async catchUp(revision: string | undefined): Promise<void> {
    if (this.kept && this.kept.revision === revision) return;
    const rows = await readStores(this.context.db, this.kept?.rows);
    const all = [...rows.values()];
    const calendar = await this.holidays.all();
    const last = this.kept?.known;
    const known: KnownStores = {
      revision: (last?.revision ?? 0) + 1,
      chain: await this.chain.publicSettings(),
      calendar,
      holidays: last && isEqual(last.calendar, calendar) ? last.holidays : new Set(calendar.map(({ date }) => date)),
      all,
      active: all.filter(({ active }) => active),
      byId: await keyedSharingTime(all, ({ id }) => id),
      byCode: await keyedSharingTime(all, ({ code }) => code.toUpperCase()),
    };
    this.kept = { revision, rows, known };
  }
}

/** All of them for an admin, and their own for staff, in order of code. */
export function storesOf({ role, storeIds }: Operator, { all, byId }: KnownStores): StoreRow[] {
  if (role === 'admin') return all;
  const own = [...new Set(storeIds)].flatMap((id) => byId.get(id) ?? []);
  return sortBy(own, (store) => all.indexOf(store));
}

/** Customers cannot tell a deactivated store from one that never existed. */
export function activeStore({ byId }: KnownStores, id: string): StoreRow {
  const store = byId.get(id.toLowerCase());
  if (!store?.active) throw new Refusal('not_found', { what: 'store' });
  return store;
}
