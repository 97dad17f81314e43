import range from 'lodash/range.js';
import { MINUTE_MS } from '#domain/time';
import type { Context } from '../../context.ts';
import { midnightOf, storeTimeAt } from '../../storeTime.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import * as queries from './queries.ts';
import { KEEP_DAYS } from './rules/events.ts';
import { learnFromStored, LEARNING_DAYS } from './rules/learning.ts';

/** With the rest between runs, upkeep takes at most a fifth of a process's time. */
const RUN_MS = 500;
const RETRY_MS = 10 * MINUTE_MS;

/** After each store's midnight, and after late events: learns its pace again, and drops events past their keeping. */
export class FeedUpkeep {
  private readonly directory: StoreDirectory;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
  }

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
    const { db, clock } = this.context;
    const [store, { chain, holidays }] = [await findStore(db, storeId), await this.directory.get()];
    const today = storeTimeAt(store, clock.now()).day;
    await queries.deleteDaysBefore(db, storeId, today - KEEP_DAYS);

    const [days = []] = await queries.readDays(db, [{ storeId, days: range(today - LEARNING_DAYS, today) }]);
    const pace = await learnFromStored({ store: { ...store, holidays }, days, minutesPerCut: chain.minutesPerCut });
    await queries.finishUpkeep(db, storeId, pace, claimedUntil, new Date(midnightOf(store, today + 1)));
  }
}
