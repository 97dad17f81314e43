import chunk from 'lodash/chunk.js';
import type { FeedProblem } from '#domain/api/feed';
import type { LiveCount } from '#domain/api/waits';
import type { Holidays } from '#domain/openHours';
import { isSameBasis } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { weeksOfSamples } from './history.queries.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { freshShare, WEEK_DAYS } from './rules/freshShare.ts';

const STORES_PER_QUERY = 200;

export interface WaitSummary {
  live: LiveCount;
  /** Null for an unconnected store. */
  feed: { lastHeardAt: string; problem: FeedProblem | null } | null;
  /** The seven whole days before today. The share is of the minutes in which the store took customers. */
  lastWeek: { peak: number | null; freshShare: number | null };
}

/** All that a store's last week rests on. */
type WeekBasis = PastDays & { holidays: Holidays };

/** Each store's waits at a glance, for head office. */
export class WaitSummaries {
  private readonly directory: StoreDirectory;
  private readonly history: HistoryService;
  private readonly live: LiveService;
  /** As `Derived` keeps them, but worked out for many stores in one query. */
  private readonly weeks = new Map<string, { basis: WeekBasis; lastWeek: WaitSummary['lastWeek'] }>();

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.history = context.use(HistoryService);
    this.live = context.use(LiveService);
  }

  async of(stores: StoreRow[]): Promise<Map<string, WaitSummary>> {
    const { clock } = this.context;
    const [known, counts] = await Promise.all([this.directory.get(), this.live.counts()]);
    const outdated: WeekBasis[] = [];
    for (const store of stores) {
      const past = await this.history.pastDays(store, counts.of(store.id), clock.now());
      const [basis, kept] = [{ ...past, holidays: known.holidays }, this.weeks.get(store.id)];
      if (!kept || !isSameBasis(basis, kept.basis)) outdated.push(basis);
    }
    for (const some of chunk(outdated, STORES_PER_QUERY)) await this.sumUp(some);

    return new Map(
      stores.map((store) => {
        const { lastWeek } = this.weeks.get(store.id)!;
        const count = counts.of(store.id);
        const feed = count?.heardMs
          ? { lastHeardAt: new Date(count.heardMs).toISOString(), problem: count.problem }
          : null;
        return [store.id, { live: this.live.view(known, store, count), feed, lastWeek }];
      }),
    );
  }

  private async sumUp(bases: WeekBasis[]): Promise<void> {
    const wanted = bases.map(({ store, today }) => ({ storeId: store.id, from: today - WEEK_DAYS }));
    const byStore = new Map((await weeksOfSamples(this.context.db, wanted)).map((week) => [week.storeId, week]));
    for (const basis of bases) {
      await shareTime();
      const { store, today, holidays } = basis;
      const week = byStore.get(store.id)!;
      const lastWeek = { peak: week.peak, freshShare: freshShare(store, today - WEEK_DAYS, holidays, week) };
      this.weeks.set(store.id, { basis, lastWeek });
    }
  }
}
