import type { DeskView, LiveCount, LiveInput, LiveList } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { SECOND_MS } from '#domain/time';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { mapSharingTime } from '../../pacing.ts';
import { midnightOf, storeTimeAt } from '../../storeTime.ts';
import { wallClockIn } from '../../zones.ts';
import { activeStore, StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import * as queries from './live.queries.ts';
import type { Count } from './live.queries.ts';
import { LiveBoard, type Counts } from './liveBoard.ts';
import { deskMinutes } from './rules/deskMinutes.ts';

const NO_COUNT: LiveCount = { waiting: null, updatedAt: null, cutting: null, minutes: null };

/** An active store and its count at one moment. All that one reply says of the wait comes from one reading. */
export interface Reading {
  known: KnownStores;
  store: StoreRow;
  count: Count | undefined;
  nowMs: number;
}

export class LiveService {
  private readonly directory: StoreDirectory;
  private readonly board: LiveBoard;
  private readonly writeDeskEntry: ReturnType<typeof queries.deskWriter>;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.board = new LiveBoard(context.clock, queries.countReader(context.db));
    this.writeDeskEntry = queries.deskWriter(context.db);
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
    const rows = await mapSharingTime(known.active, (store) => {
      const count = counts.of(store.id);
      return count ? { storeId: store.id, ...this.viewOfCount(known, store, count) } : [];
    });
    return { live: rows.flat() };
  }

  /** Differs whenever `list` may. The second is in it because minutes go when a count turns stale or a store closes. */
  async listRevision(): Promise<string> {
    const [known, counts] = [await this.directory.get(), await this.counts()];
    return `${known.revision} ${counts.revision} ${Math.ceil(this.context.clock.now() / SECOND_MS)}`;
  }

  async desk(storeId: string): Promise<DeskView> {
    const { known, store } = await this.anyStore(storeId);
    return this.deskView(known, store, await queries.deskState(this.context.db, store.id));
  }

  /** Stores a typed count, which also becomes the sample of its half hour. */
  async enter(storeId: string, { waiting, cutting, entry }: LiveInput): Promise<DeskView> {
    const { known, store } = await this.anyStore(storeId);
    const atMs = this.context.clock.now();
    const { day, slot, minute } = storeTimeAt(store, atMs);
    const written = await this.writeDeskEntry({
      ...{ storeId: store.id, waiting, atMs, day, slot, renewals: 1 << minute },
      cutting: cutting ?? null,
      keepCuttingFrom: cutting === undefined ? new Date(midnightOf(store, day)) : null,
      desk: entry?.desk ?? null,
      sequence: entry?.sequence ?? null,
    });
    if (written) await this.reread([store.id]);
    return this.deskView(known, store, written ?? (await queries.deskState(this.context.db, store.id)));
  }

  /** A count from before this says nothing of the wait now. None does while the store takes no customers. */
  currentFromMs(known: KnownStores, store: StoreRow): number {
    return this.isOpen(known, store) ? this.context.clock.now() - LIVE_WAIT_FRESH_MS : Infinity;
  }

  isOpen(known: KnownStores, store: StoreRow): boolean {
    return isOpenAt(store.openHours, wallClockIn(store.timeZone, this.context.clock.now()), known.holidays);
  }

  view(known: KnownStores, store: StoreRow, count: Count | undefined): LiveCount {
    return count ? this.viewOfCount(known, store, count) : NO_COUNT;
  }

  private viewOfCount(known: KnownStores, store: StoreRow, count: Count): Omit<LiveList['live'][number], 'storeId'> {
    const { waiting, cutting, atMs } = count;
    const isCurrent = atMs >= this.currentFromMs(known, store);
    const [expected = 0, low = 0, high = 0] = count.minutes ?? [];
    const minutes = count.minutes
      ? { expected, low, high }
      : deskMinutes(waiting, cutting ?? store.seats, known.chain.minutesPerCut);
    return { waiting, updatedAt: new Date(atMs).toISOString(), cutting, minutes: isCurrent ? minutes : null };
  }

  private deskView(known: KnownStores, store: StoreRow, { count, heardMs }: queries.DeskState): DeskView {
    const feed = heardMs
      ? { lastHeardAt: new Date(heardMs).toISOString(), isOverridden: count?.minutes === null, problem: null }
      : null;
    return { ...this.view(known, store, count ?? undefined), feed };
  }

  private async anyStore(id: string): Promise<{ known: KnownStores; store: StoreRow }> {
    const known = await this.directory.get();
    // A store that another process has only just added is not in the directory yet.
    return { known, store: known.byId.get(id) ?? (await findStore(this.context.db, id)) };
  }
}
