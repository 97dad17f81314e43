import { sharedInStep } from '../../cache/sharedInStep.ts';
import { isSame, keepingLatest, type Version } from '../../cache/versions.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { minuteAt, storeTimeAt } from '../../storeTime.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { historyReader } from './history.queries.ts';
import type { Count } from './live.queries.ts';
import { LiveService } from './live.service.ts';
import { HISTORY_DAYS, type WaitHistory } from './rules/forecast.ts';

/** The chain as it stands now. `version` changes each minute, and with any store or any half hour that is over. */
export interface ChainNow {
  known: KnownStores;
  counts: ReadonlyMap<string, Count>;
  samples?: string;
  nowMs: number;
  version: Version;
}

/** A store as it stands now. `version` changes with anything that its past days' figures depend on. */
export interface StoreNow {
  store: StoreRow;
  day: number;
  slot: number;
  version: Version;
  /** The same for today's half hours that are over. */
  todayVersion: Version;
}

/** The stores' past samples, and when what was worked out from them is out of date. */
export class HistoryService {
  readonly chainNow = sharedInStep(() => this.readChain());
  private readonly read: ReturnType<typeof historyReader>;
  /** The same list for as long as it holds, which is the quickest to compare. */
  private version: Version = [];

  constructor(private readonly context: Context) {
    this.read = historyReader(context.db);
  }

  storeNow({ counts, samples, nowMs }: ChainNow, store: StoreRow): StoreNow {
    const { day, slot } = storeTimeAt(store, nowMs);
    const { history = 0, today = 0, atMs = 0 } = counts.get(store.id) ?? {};
    // A count can be stored a moment after its half hour or day has ended, so those are settled only by a later one.
    const counted = storeTimeAt(store, atMs);
    const edits = [store.version, store.updatedAt.getTime(), samples, history, this.context.clock.jumps];
    const version = [day, counted.day !== day && atMs, ...edits];
    return { store, day, slot, version, todayVersion: [slot, counted.slot !== slot && atMs, today] };
  }

  /** Today's samples, by half hour. */
  async today({ store, day }: StoreNow): Promise<(number | undefined)[]> {
    return (await this.read(store.id, day, day + 1)).get(day) ?? [];
  }

  /** Works something out from a store's days before today, and keeps it for up to `max` stores. */
  fromPastDays<Result>(
    max: number,
    derive: (history: WaitHistory, now: StoreNow) => Result | Promise<Result>,
  ): (now: StoreNow) => Promise<Result> {
    const latest = keepingLatest<Result>(max);
    return (now) =>
      latest(now.store.id, now.version, async () =>
        derive(await this.read(now.store.id, now.day - HISTORY_DAYS, now.day), now),
      );
  }

  private async readChain(): Promise<ChainNow> {
    const { use, changes, clock } = this.context;
    const known = await use(StoreDirectory).get();
    const { samples } = await changes.revisions();
    const { board } = use(LiveService);
    const [counts, nowMs] = [await board.counts(), clock.now()];
    // Live counts only touch today, which is not history, unless the clock has been set back.
    const version = [minuteAt(nowMs), known.revision, samples, board.pastChanges, clock.jumps];
    if (!isSame(version, this.version)) this.version = version;
    return { known, counts, samples, nowMs, version: this.version };
  }
}
