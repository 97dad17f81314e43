import compact from 'lodash/compact.js';
import type { DeskView, LiveCount, LiveInput, LiveList } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Versioned } from '../../cache/replies.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { mapSharingTime } from '../../pacing.ts';
import { wallClockIn } from '../../zones.ts';
import { activeStore, StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import * as queries from './live.queries.ts';
import type { Correction, Count, Sample, StandingCount } from './live.queries.ts';
import { LiveBoard } from './liveBoard.ts';
import { deskMinutes } from './rules/deskMinutes.ts';
import { midnightOf, storeTimeAt } from './rules/slots.ts';

export type { Correction, Count, Sample, StandingCount };

const NO_COUNT: LiveCount = { waiting: null, updatedAt: null, cutting: null, minutes: null };

export class LiveService {
  readonly board: LiveBoard;
  private readonly directory: StoreDirectory;
  private readonly writeDeskEntry: ReturnType<typeof queries.deskWriter>;
  private open?: { known: KnownStores; minute: number; byStore: Map<StoreRow, boolean> };

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.board = new LiveBoard(context.clock, queries.countReader(context.db));
    this.writeDeskEntry = queries.deskWriter(context.db);
  }

  async list(): Promise<Versioned<LiveList>> {
    const known = await this.directory.get();
    const counts = await this.board.counts();
    // Minutes go when a count turns stale or its store closes.
    const { atOnce, lagging } = this.board.listVersion(Math.ceil(this.context.clock.now() / SECOND_MS));
    const build = async (): Promise<LiveList> => {
      const rows = await mapSharingTime(known.active, (store) => {
        const count = counts.get(store.id);
        return count && { storeId: store.id, ...this.shown(known, store, count) };
      });
      return { live: compact(rows) };
    };
    return { key: '', version: [known.revision, atOnce], lagging, build };
  }

  async at(storeId: string): Promise<LiveCount> {
    const known = await this.directory.get();
    const store = activeStore(known, storeId);
    return this.view(known, store, (await this.board.counts()).get(store.id));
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
    if (written?.count) this.board.show([written.count]);
    return this.deskView(known, store, written ?? (await queries.deskState(this.context.db, store.id)));
  }

  /** The standing counts, held against desks until the transaction ends. */
  async lock(tx: Database, storeIds: string[]): Promise<Map<string, StandingCount>> {
    return new Map((await queries.lockCounts(tx, storeIds)).map((count) => [count.storeId, count]));
  }

  /** For counts that were not typed. Once they are committed, show them on the board. */
  async save(tx: Database, counts: Count[], samples: Sample[], corrections: Correction[] = []): Promise<void> {
    if (counts.length > 0) await queries.saveCounts(tx, counts);
    if (samples.length > 0) await queries.saveSamples(tx, samples);
    if (corrections.length > 0) await queries.correctSamples(tx, corrections);
  }

  view(known: KnownStores, store: StoreRow, count: Count | undefined): LiveCount {
    return count ? this.shown(known, store, count) : NO_COUNT;
  }

  /** Whether a count says anything of the wait now: it is fresh, and the store takes customers. */
  isCurrent(known: KnownStores, store: StoreRow, { atMs }: Count): boolean {
    return atMs >= this.currentFromMs(known, store);
  }

  currentFromMs(known: KnownStores, store: StoreRow): number {
    return this.isOpen(known, store) ? this.context.clock.now() - LIVE_WAIT_FRESH_MS : Infinity;
  }

  /** Working out opening hours for thousands of stores at each rebuild of the list would cost more than the rest. */
  private isOpen(known: KnownStores, store: StoreRow): boolean {
    const nowMs = this.context.clock.now();
    const minute = Math.floor(nowMs / MINUTE_MS);
    if (this.open?.known !== known || this.open.minute !== minute) this.open = { known, minute, byStore: new Map() };
    let isOpen = this.open.byStore.get(store);
    if (isOpen === undefined) {
      isOpen = isOpenAt(store.openHours, wallClockIn(store.timeZone, nowMs), known.holidays);
      this.open.byStore.set(store, isOpen);
    }
    return isOpen;
  }

  private shown(known: KnownStores, store: StoreRow, count: Count): Omit<LiveList['live'][number], 'storeId'> {
    const { waiting, cutting, atMs } = count;
    const isCurrent = this.isCurrent(known, store, count);
    const [expected = 0, low = 0, high = 0] = count.minutes ?? [];
    const minutes = count.minutes
      ? { expected, low, high }
      : deskMinutes(waiting, cutting ?? store.seats, known.chain.minutesPerCut);
    return { waiting, updatedAt: new Date(atMs).toISOString(), cutting, minutes: isCurrent ? minutes : null };
  }

  private deskView(known: KnownStores, store: StoreRow, { count, heardMs }: queries.DeskState): DeskView {
    const feed = heardMs
      ? { lastHeardAt: new Date(heardMs).toISOString(), isOverridden: count?.minutes === null }
      : null;
    return { ...this.view(known, store, count ?? undefined), feed };
  }

  private async anyStore(id: string): Promise<{ known: KnownStores; store: StoreRow }> {
    const known = await this.directory.get();
    // A store that another process has only just added is not in the directory yet.
    return { known, store: known.byId.get(id) ?? (await findStore(this.context.db, id)) };
  }
}
