import range from 'lodash/range.js';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Context } from '../../context.ts';
import { midnightOf, storeTimeAt } from '../../storeTime.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { inWorker } from '../worker/pool.ts';
import * as queries from './queries.ts';
import { KEEP_DAYS } from './rules/events.ts';
import { LEARNING_DAYS } from './rules/learning.ts';

export const UPKEEP_EVERY_MS = 2 * SECOND_MS;
/** With the rest between runs, upkeep takes at most a fifth of the worker thread. */
const RUN_MS = 500;
const RETRY_MS = 10 * MINUTE_MS;

/** After each store's midnight, and after late events: learns its pace again, and drops events past their keeping. */
export class FeedUpkeep {
  constructor(private readonly context: Context) {}

  async run(): Promise<void> {
    const { db, clock } = this.context;
    for (const startMs = performance.now(); performance.now() - startMs < RUN_MS;) {
      const retryAt = new Date(clock.now() + RETRY_MS);
      const storeId = await queries.claimUpkeep(db, new Date(clock.now()), retryAt);
      if (!storeId) return;
      await this.keepUp(storeId, retryAt);
    }
  }

  private async keepUp(storeId: string, claimedUntil: Date): Promise<void> {
    const { db, clock, use } = this.context;
    const [store, { chain }] = [await findStore(db, storeId), await use(StoreDirectory).get()];
    const today = storeTimeAt(store, clock.now()).day;
    await queries.deleteDaysBefore(db, storeId, today - KEEP_DAYS);

    const [days = []] = await queries.readDays(db, [{ storeId, days: range(today - LEARNING_DAYS, today) }]);
    const pace = await inWorker('learnFromStored', { store, days, minutesPerCut: chain.minutesPerCut });
    await queries.finishUpkeep(db, storeId, pace, claimedUntil, new Date(midnightOf(store, today + 1)));
  }
}
