import chunk from 'lodash/chunk.js';
import { hash } from 'node:crypto';
import type { LiveCount } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { entrySpans, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { isSame, type Version } from '../../cache/versions.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { dateOfDay } from '../../storeTime.ts';
import { weeksOfSamples, type WeekOfSamples } from './history.queries.ts';
import { HistoryService } from './history.service.ts';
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

/** Each store's waits at a glance, for head office. */
export class WaitSummaries {
  private readonly weeks = new Map<string, { version: Version; lastWeek: WaitSummary['lastWeek'] }>();

  constructor(private readonly context: Context) {}

  async of(stores: StoreRow[]): Promise<Map<string, WaitSummary>> {
    const { db, use } = this.context;
    const [history, live] = [use(HistoryService), use(LiveService)];
    const [chain, heard] = await Promise.all([history.chainNow(), lastHeard(db)]);
    const { known, counts } = chain;
    const holidays = hash('md5', [...known.holidays].join());
    const wanted = stores.map((store) => {
      const { day, version } = history.storeNow(chain, store);
      return { store, from: day - DAYS, version: [...version, holidays] };
    });
    const outdated = wanted.filter(({ store, version }) => !isSame(this.weeks.get(store.id)?.version ?? [], version));
    for (const batch of chunk(outdated, STORES_PER_QUERY)) {
      const found = await weeksOfSamples(
        db,
        batch.map(({ store, from }) => ({ storeId: store.id, from })),
      );
      const byStore = new Map(found.map((week) => [week.storeId, week]));
      for (const { store, from, version } of batch) {
        await shareTime();
        const week = byStore.get(store.id)!;
        const lastWeek = { peak: week.peak, freshShare: freshShare(store, from, known.holidays, week) };
        this.weeks.set(store.id, { version, lastWeek });
      }
    }

    return new Map(
      stores.map((store) => {
        const lastHeardAt = heard.get(store.id)?.toISOString();
        const { lastWeek } = this.weeks.get(store.id)!;
        const feed = lastHeardAt ? { lastHeardAt } : null;
        return [store.id, { live: live.view(known, store, counts.get(store.id)), feed, lastWeek }];
      }),
    );
  }
}
