import chunk from 'lodash/chunk.js';
import type { LiveCount } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { entrySpans, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { isSameBasis } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { dateOfDay } from '../../storeTime.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { weeksOfSamples, type WeekOfSamples } from './history.queries.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { lastHeard } from './live.queries.ts';
import { LiveService } from './live.service.ts';

const STORES_PER_QUERY = 200;
const DAYS = 7;

export interface WaitSummary {
  live: LiveCount;
  /** Null for an unconnected store. */
  feed: { lastHeardAt: string } | null;
  /** The seven whole days before today. The share is of the minutes in which the store took customers. */
  lastWeek: { peak: number | null; freshShare: number | null };
}

function freshShare(store: StoreRow, from: number, holidays: Holidays, week: WeekOfSamples): number | null {
  const isFresh = new Uint8Array(DAYS * MINUTES_PER_DAY);
  week.slots?.forEach((slot, index) => {
    for (let minute = 0, bits = week.renewals![index]!; bits > 0; minute++, bits >>= 1) {
      const at = slot * SLOT_MINUTES + minute;
      if (bits & 1) isFresh.fill(1, at, at + LIVE_WAIT_FRESH_MS / MINUTE_MS);
    }
  });
  let [open, fresh] = [0, 0];
  for (let day = 0; day < DAYS; day++) {
    for (const [opens, closes] of entrySpans(store.openHours, dateOfDay(from + day), holidays)) {
      for (let minute = Math.max(0, opens); minute < Math.min(MINUTES_PER_DAY, closes); minute++, open++) {
        fresh += isFresh[day * MINUTES_PER_DAY + minute]!;
      }
    }
  }
  return open === 0 ? null : fresh / open;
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
    const { db, clock } = this.context;
    const [known, counts, heard] = await Promise.all([this.directory.get(), this.live.counts(), lastHeard(db)]);
    const outdated: WeekBasis[] = [];
    for (const store of stores) {
      const past = await this.history.pastDays(store, counts.of(store.id), clock.now());
      const [basis, kept] = [{ ...past, holidays: known.holidays }, this.weeks.get(store.id)];
      if (!kept || !isSameBasis(basis, kept.basis)) outdated.push(basis);
    }
    for (const some of chunk(outdated, STORES_PER_QUERY)) await this.sumUp(some);

    return new Map(
      stores.map((store) => {
        const lastHeardAt = heard.get(store.id)?.toISOString();
        const { lastWeek } = this.weeks.get(store.id)!;
        const feed = lastHeardAt ? { lastHeardAt } : null;
        return [store.id, { live: this.live.view(known, store, counts.of(store.id)), feed, lastWeek }];
      }),
    );
  }

  private async sumUp(bases: WeekBasis[]): Promise<void> {
    const wanted = bases.map(({ store, today }) => ({ storeId: store.id, from: today - DAYS }));
    const byStore = new Map((await weeksOfSamples(this.context.db, wanted)).map((week) => [week.storeId, week]));
    for (const basis of bases) {
      await shareTime();
      const { store, today, holidays } = basis;
      const week = byStore.get(store.id)!;
      const lastWeek = { peak: week.peak, freshShare: freshShare(store, today - DAYS, holidays, week) };
      this.weeks.set(store.id, { basis, lastWeek });
    }
  }
}
