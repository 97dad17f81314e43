import type { Operator } from '#domain/api/operators';
import type { Overview, OverviewRow } from '#domain/api/overview';
import type { Store } from '#domain/api/stores';
import { concernsOf } from '#domain/attention';
import { stopInForce } from '#domain/entry';
import type { Language } from '#domain/languages';
import { LIVE_WAIT_FRESH_MS, standingOf, waitShownAt } from '#domain/liveWait';
import type { Holidays } from '#domain/openHours';
import type { Context } from '../../context.ts';
import type { MonthScore } from '../../db/schema/satisfaction.ts';
import { mapSharingTime } from '../../pacing.ts';
import type { OutputTable } from '../../tables/write.ts';
import { SatisfactionService } from '../satisfaction/service.ts';
import { publicStore, StoreDirectory, storesOf } from '../stores/directory.ts';
import { WaitSummaries, type WaitSummary } from '../waits/summary.service.ts';
import { overviewSheet } from './sheet.ts';

function rowOf(
  store: Store,
  waits: WaitSummary,
  scored: MonthScore | undefined,
  now: number,
  holidays: Holidays,
): OverviewRow {
  const { id, code, name, translations, timeZone, utcOffsetMinutes, nextOffset } = store;
  const { month = null, score = null, change = null } = scored ?? {};
  const row = {
    ...{ id, code, name, translations, timeZone, utcOffsetMinutes, nextOffset, month, score, change },
    ...waitShownAt(store, waits.live, now, holidays),
    ...waits.lastWeek,
    stopped: stopInForce(store, waits.live.stopped, now, holidays),
    feedHeardAt: waits.feed?.lastHeardAt ?? null,
    feedProblem: waits.feed?.problem ?? null,
  };
  const hasJustOpened = standingOf(store, null, now - LIVE_WAIT_FRESH_MS, holidays) === 'closed';
  const state = { ...row, hasJustOpened, isStopped: row.stopped !== null, countedAt: row.live?.updatedAt ?? null };
  return { ...row, concerns: concernsOf(state, now) };
}

export class OverviewService {
  private readonly directory: StoreDirectory;
  private readonly waits: WaitSummaries;
  private readonly satisfaction: SatisfactionService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.waits = context.use(WaitSummaries);
    this.satisfaction = context.use(SatisfactionService);
  }

  async of(operator: Operator): Promise<Overview> {
    const known = await this.directory.get();
    const own = storesOf(operator, known).filter(({ active }) => active);
    const [waits, { byStore, chainMean }] = await Promise.all([
      this.waits.of(own),
      this.satisfaction.lastMonthScores(),
    ]);
    const now = this.context.clock.now();
    const stores = await mapSharingTime(own, (store) =>
      rowOf(publicStore(store, now), waits.get(store.id)!, byStore.get(store.id), now, known.holidays),
    );
    return { stores, chainMean };
  }

  async table(operator: Operator, language?: Language): Promise<OutputTable> {
    return overviewSheet(await this.of(operator), language);
  }
}
