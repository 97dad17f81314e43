import type { LiveCount, LiveList } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { tradingSpans } from '#domain/openHours';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { mapSharingTime } from '../../pacing.ts';
import { wallClockIn } from '../../zones.ts';
import { activeStore, StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { EntryService } from './entry.service.ts';
import * as queries from './live.queries.ts';
import type { Count } from './live.queries.ts';
import { LiveBoard, type Counts } from './liveBoard.ts';
import { deskMinutes } from './rules/deskMinutes.ts';
import { takesCustomers } from './takesCustomers.ts';

/** An active store and its count at one moment. All that one reply says of the wait comes from one reading. */
export interface Reading {
  known: KnownStores;
  store: StoreRow;
  count: Count | undefined;
  nowMs: number;
}

/** It came from a machine that has since gone wrong. */
const isDisbelieved = ({ minutes, problem }: Count): boolean => minutes !== null && problem !== null;

export class LiveService {
  private readonly directory: StoreDirectory;
  private readonly board: LiveBoard;
  private readonly entry: EntryService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.board = new LiveBoard(context.clock, queries.countReader(context.db));
    this.entry = context.use(EntryService);
  }

  counts(): Promise<Counts> {
    return this.board.counts();
  }

  /** Await this after a commit that changed these stores' counts. */
  reread(storeIds: string[]): Promise<void> {
    return this.board.reread(storeIds);
  }

  async reading(storeId: string): Promise<Reading> {
    const known = await this.directory.get();
    const store = activeStore(known, storeId);
    const count = (await this.counts()).of(store.id);
    return { known, store, count, nowMs: this.context.clock.now() };
  }

  async at(storeId: string): Promise<LiveCount> {
    const { known, store, count } = await this.reading(storeId);
    return this.view(known, store, count);
  }

  async list(): Promise<LiveList> {
    const [known, counts] = [await this.directory.get(), await this.counts()];
    const list: LiveList = { live: [], stopped: [] };
    await mapSharingTime(known.active, (store) => {
      const view = this.view(known, store, counts.of(store.id));
      const { waiting, updatedAt, stopped } = view;
      if (waiting !== null && updatedAt !== null) list.live.push({ storeId: store.id, ...view, waiting, updatedAt });
      if (stopped) list.stopped.push({ storeId: store.id, ...stopped });
    });
    return list;
  }

  /** Differs whenever `list` may. The second is in it because minutes go when a count turns stale or a store closes. */
  async listRevision(): Promise<string> {
    const [known, counts] = [await this.directory.get(), await this.counts()];
    return `${known.revision} ${counts.revision} ${this.entry.revision} ${Math.ceil(this.context.clock.now() / SECOND_MS)}`;
  }

  /** A count from before this says nothing of the wait now. None does while the store takes no customers. */
  currentFromMs(known: KnownStores, store: StoreRow): number {
    return this.isOpen(known, store) ? this.context.clock.now() - LIVE_WAIT_FRESH_MS : Infinity;
  }

  isOpen(known: KnownStores, store: StoreRow): boolean {
    return takesCustomers(store, known.holidays, this.context.clock.now());
  }

  /** Stylists from before this were another day's. Those of a fresh count hold even as the day turns. */
  stylistsFromMs(known: KnownStores, store: StoreRow): number {
    const nowMs = this.context.clock.now();
    const { date, minutes } = wallClockIn(store.timeZone, nowMs);
    const lastNight = tradingSpans(store.openHours, date, known.holidays).find(([from, to]) => from < 0 && 0 < to);
    const dayBegan = lastNight && lastNight[1] <= minutes ? lastNight[1] : 0;
    return nowMs - Math.max((minutes - dayBegan) * MINUTE_MS, LIVE_WAIT_FRESH_MS);
  }

  view(known: KnownStores, store: StoreRow, count: Count | undefined): LiveCount {
    const stopped = this.entry.stopAt(store.id);
    const uncounted = { waiting: null, updatedAt: null, cutting: null, minutes: null, stopped };
    if (!count) return uncounted;
    const { waiting, atMs } = count;
    const isCurrent = atMs >= this.currentFromMs(known, store);
    const cutting = this.stylistsOf(known, store, count, isCurrent);
    if (atMs === queries.NEVER_COUNTED_MS) return { ...uncounted, cutting };

    const [expected = 0, low = 0, high = 0] = count.minutes ?? [];
    const minutes = count.minutes
      ? { expected, low, high }
      : deskMinutes(waiting, cutting ?? store.seats, known.chain.minutesPerCut);
    const hasMinutes = isCurrent && !stopped && !isDisbelieved(count);
    return { waiting, updatedAt: new Date(atMs).toISOString(), cutting, minutes: hasMinutes ? minutes : null, stopped };
  }

  /** Null once they are another day's, or when they are only a wrong machine's word. */
  private stylistsOf(known: KnownStores, store: StoreRow, count: Count, isCurrent: boolean): number | null {
    const enteredMs = count.cuttingMs ?? 0;
    if (isDisbelieved(count) && enteredMs < count.atMs) return null;
    return isCurrent || Math.max(count.atMs, enteredMs) >= this.stylistsFromMs(known, store) ? count.cutting : null;
  }
}
