import type { Operator } from '#domain/api/operators';
import type { Overview, OverviewRow } from '#domain/api/overview';
import { waitShownAt } from '#domain/liveWait';
import type { Context } from '../../context.ts';
import { shareTime } from '../../pacing.ts';
import type { Cell, OutputTable } from '../../tables/write.ts';
import { SatisfactionService } from '../satisfaction/service.ts';
import { publicStore, StoreDirectory, storesOf } from '../stores/directory.ts';
import { WaitSummaries } from '../waits/summary.service.ts';

const COLUMNS: Record<string, (row: OverviewRow, overview: Overview) => Cell | undefined> = {
  code: ({ code }) => code,
  name: ({ name }) => name,
  open: ({ isOpen }) => (isOpen ? 'yes' : 'no'),
  waiting: ({ live }) => live?.waiting,
  minutes: ({ live }) => live?.minutes?.expected,
  countedAt: ({ live }) => live?.updatedAt,
  feedHeardAt: ({ feedHeardAt }) => feedHeardAt,
  lastWeekPeak: ({ peak }) => peak,
  lastWeekFreshPercent: ({ freshShare }) => freshShare && Math.round(freshShare * 100),
  month: ({ month }) => month,
  score: ({ score }) => score,
  change: ({ change }) => change,
  chainMean: (_row, { chainMean }) => chainMean,
};

export class OverviewService {
  constructor(private readonly context: Context) {}

  async of(operator: Operator): Promise<Overview> {
    const { use, clock } = this.context;
    const { active, holidays } = await use(StoreDirectory).get();
    const own = storesOf(operator, active);
    const [waits, scores] = await Promise.all([use(WaitSummaries).of(own), use(SatisfactionService).lastMonthScores()]);
    const now = clock.now();

    const stores: OverviewRow[] = [];
    for (const row of own) {
      await shareTime();
      const store = publicStore(row, now);
      const { id, code, name, translations } = store;
      const { live, feed, lastWeek } = waits.get(id)!;
      const { month = null, score = null, change = null } = scores.byStore.get(id) ?? {};
      const wait = waitShownAt(store, live, now, holidays);
      const feedHeardAt = feed?.lastHeardAt ?? null;
      stores.push({ id, code, name, translations, ...wait, feedHeardAt, ...lastWeek, month, score, change });
    }
    return { stores, chainMean: scores.chainMean };
  }

  async table(operator: Operator): Promise<OutputTable> {
    const overview = await this.of(operator);
    const rows = overview.stores.map((row) => Object.values(COLUMNS).map((cell) => cell(row, overview) ?? null));
    return { sheet: 'Overview', header: Object.keys(COLUMNS), rows };
  }
}
