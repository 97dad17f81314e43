import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import type { Clock } from '../../clock.ts';
import { minuteAt } from '../../storeTime.ts';
import type { Count } from './live.queries.ts';
import type { LiveBoard } from './liveBoard.ts';

/**
 * What was worked out from each store's count, until that changes or turns stale. The board says when, so that a read
 * is one look-up: with thousands of stores, each further one is a trip to main memory.
 */
export class CountMemo<Result> {
  private readonly byStore = new Map<string, Result>();
  private version: unknown;

  constructor(
    private readonly clock: Clock,
    private readonly board: LiveBoard,
    giveTheSame?: (before: Count, after: Count) => boolean,
  ) {
    board.onReplaced((before, after) => {
      if (!after || !giveTheSame?.(before, after)) this.byStore.delete(before.storeId);
    });
  }

  /** `version` stands for all else that the results rest on, and must change at least each minute. */
  find(version: unknown, storeId: string): Result | undefined {
    if (version !== this.version) {
      this.version = version;
      this.byStore.clear();
    }
    return this.byStore.get(storeId);
  }

  /** Gives the result back. It is not kept if its version or count was overtaken while it was worked out. */
  keep(version: unknown, count: Count, result: Result): Result {
    const turnsStale = minuteAt(count.atMs + LIVE_WAIT_FRESH_MS) === minuteAt(this.clock.now());
    if (version === this.version && this.board.holds(count) && !turnsStale) this.byStore.set(count.storeId, result);
    return result;
  }
}
