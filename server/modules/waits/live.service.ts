import compact from 'lodash/compact.js';
import type { DeskView, LiveCount, LiveInput } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Versioned } from '../../cache/replies.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { mapSharingTime } from '../../pacing.ts';
import { midnightOf, minuteAt, storeTimeAt } from '../../storeTime.ts';
import { wallClockIn } from '../../zones.ts';
import { activeStore, StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { CountMemo } from './countMemo.ts';
import * as queries from './live.queries.ts';
import type { Count } from './live.queries.ts';
import { LiveBoard } from './liveBoard.ts';
import { deskMinutes } from './rules/deskMinutes.ts';

const NO_COUNT: LiveCount = { waiting: null, updatedAt: null, cutting: null, minutes: null };

/** What holds for a whole minute, and costs too much to work out for each of thousands of stores at each request. */
interface Minute {
  known: KnownStores;
  number: number;
  isOpen: Map<StoreRow, boolean>;
}

export class LiveService {
  readonly board: LiveBoard;
  private readonly directory: StoreDirectory;
  private readonly writeDeskEntry: ReturnType<typeof queries.deskWriter>;
  private readonly json: CountMemo<string>;
  private minute?: Minute;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.board = new LiveBoard(context.clock, queries.countReader(context.db));
    this.json = new CountMemo(context.clock, this.board);
    this.writeDeskEntry = queries.deskWriter(context.db);
  }

  /** A `LiveList`, as JSON. */
  async list(): Promise<Versioned<Buffer>> {
    const known = await this.directory.get();
    const counts = await this.board.counts();
    // Minutes go when a count turns stale or its store closes.
    const { atOnce, lagging } = this.board.listVersion(Math.ceil(this.context.clock.now() / SECOND_MS));
    const build = async (): Promise<Buffer> => {
      const rows = await mapSharingTime(
        known.active,
        ({ id }) => counts.has(id) && `{"storeId":"${id}",${this.jsonOf(known, counts, id).slice(1)}`,
      );
      return Buffer.from(`{"live":[${compact(rows).join()}]}`);
    };
    return { key: '', version: [known.revision, atOnce], lagging, build };
  }

  /** A `LiveCount`, as JSON. */
  async at(storeId: string): Promise<string> {
    return this.jsonOf(await this.directory.get(), await this.board.counts(), storeId);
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
    if (written) this.board.show([written.count], written.writer);
    return this.deskView(known, store, written ?? (await queries.deskState(this.context.db, store.id)));
  }

  /** A count from before this says nothing of the wait now. None does while the store takes no customers. */
  currentFromMs(known: KnownStores, store: StoreRow): number {
    return this.isOpen(known, store) ? this.context.clock.now() - LIVE_WAIT_FRESH_MS : Infinity;
  }

  isOpen(known: KnownStores, store: StoreRow): boolean {
    const minute = this.thisMinute(known);
    let isOpen = minute.isOpen.get(store);
    if (isOpen === undefined) {
      isOpen = isOpenAt(store.openHours, wallClockIn(store.timeZone, minute.number * MINUTE_MS), known.holidays);
      minute.isOpen.set(store, isOpen);
    }
    return isOpen;
  }

  view(known: KnownStores, store: StoreRow, count: Count | undefined): LiveCount {
    if (!count) return NO_COUNT;
    const { waiting, cutting, atMs } = count;
    const isCurrent = atMs >= this.currentFromMs(known, store);
    const [expected = 0, low = 0, high = 0] = count.minutes ?? [];
    const minutes = count.minutes
      ? { expected, low, high }
      : deskMinutes(waiting, cutting ?? store.seats, known.chain.minutesPerCut);
    return { waiting, updatedAt: new Date(atMs).toISOString(), cutting, minutes: isCurrent ? minutes : null };
  }

  private thisMinute(known: KnownStores): Minute {
    const number = minuteAt(this.context.clock.now());
    if (this.minute?.known !== known || this.minute.number !== number)
      this.minute = { known, number, isOpen: new Map() };
    return this.minute;
  }

  private jsonOf(known: KnownStores, counts: ReadonlyMap<string, Count>, storeId: string): string {
    const minute = this.thisMinute(known);
    const kept = this.json.find(minute, storeId);
    if (kept) return kept;
    const store = activeStore(known, storeId);
    const count = counts.get(store.id);
    const json = JSON.stringify(this.view(known, store, count));
    return count ? this.json.keep(minute, count, json) : json;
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
