import chunk from 'lodash/chunk.js';
import { hash } from 'node:crypto';
import type { LiveCount } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { entrySpans, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { weeksOfSamples, type WeekOfSamples } from './history.queries.ts';
import { lastHeard } from './live.queries.ts';
import { LiveService } from './live.service.ts';
import { dateOfDay, storeTimeAt } from './rules/slots.ts';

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
  private readonly weeks = new Map<string, { version: string; lastWeek: WaitSummary['lastWeek'] }>();

  constructor(private readonly context: Context) {}

  async of(stores: StoreRow[]): Promise<Map<string, WaitSummary>> {
    const { db, use, changes, clock } = this.context;
    const [known, { samples }] = [await use(StoreDirectory).get(), await changes.revisions()];
    const shared = hash('md5', [samples, clock.jumps, ...known.holidays].join());
    const live = use(LiveService);
    const [counts, heard] = await Promise.all([live.board.counts(), lastHeard(db)]);
    const wanted = stores.map((store) => {
      const from = storeTimeAt(store, clock.now()).day - DAYS;
      const history = counts.get(store.id)?.history ?? 0;
      return { store, from, version: `${from} ${store.updatedAt.getTime()} ${store.version} ${history} ${shared}` };
    });
    const outdated = wanted.filter(({ store, version }) => this.weeks.get(store.id)?.version !== version);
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
