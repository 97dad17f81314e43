import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { storeTimeAt } from '../../storeTime.ts';
import { historyReader } from './history.queries.ts';
import type { Count } from './live.queries.ts';
import { HISTORY_DAYS, type WaitHistory } from './rules/forecast.ts';

export { WINDOW_DAYS } from './rules/forecast.ts';

/** All that figures from a store's days before `today` rest on. They are stale when any of it differs. */
export interface PastDays {
  store: StoreRow;
  today: number;
  /** The revisions that an import or a removal gives the chain's samples, and that late events give the store's. */
  edits: string | undefined;
  lateEvents: number;
  /** A count can be stored a moment after its day has ended, so that day is settled only by a later one. */
  unsettledMs: number | null;
  /** Live counts touch only today, unless the clock has been set back. */
  clockJumps: number;
}

/** The stores' past samples, and what tells that they have changed. */
export class HistoryService {
  private readonly read: ReturnType<typeof historyReader>;

  constructor(private readonly context: Context) {
    this.read = historyReader(context.db);
  }

  async pastDays(store: StoreRow, count: Count | undefined, nowMs: number): Promise<PastDays> {
    const { changes, clock } = this.context;
    const today = storeTimeAt(store, nowMs).day;
    return {
      store,
      today,
      edits: (await changes.revisions()).samples,
      lateEvents: count?.history ?? 0,
      unsettledMs: count && storeTimeAt(store, count.atMs).day !== today ? count.atMs : null,
      clockJumps: clock.jumps,
    };
  }

  samplesBefore({ store, today }: PastDays): Promise<WaitHistory> {
    return this.read(store.id, today - HISTORY_DAYS, today);
  }

  /** By half hour. */
  async samplesToday({ store, today }: PastDays): Promise<(number | undefined)[]> {
    return (await this.read(store.id, today, today + 1)).get(today) ?? [];
  }
}
