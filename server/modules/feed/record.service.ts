import sumBy from 'lodash/sumBy.js';
import type { FeedProblem } from '#domain/api/feed';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { lockCounts, saveCounts } from '../waits/counts.service.ts';
import * as queries from './queries.ts';
import { applyReports, daysNeeded, type Outcome, type Report } from './rules/update.ts';

/** A problem that has begun, changed or ended. */
interface ProblemNews {
  store: string;
  problem: FeedProblem | null;
  was: FeedProblem | null;
}

export interface Recorded {
  /** For each report's events. */
  outcomes: Outcome[][];
  /** For each report, the size of the stored days that it needed. */
  bytesRead: number[];
  news: ProblemNews[];
}

/** Call this once the transaction has committed. */
export function logProblems(log: Context['log'], news: ProblemNews[]): void {
  for (const item of news) {
    if (item.problem) log.warn(item, 'A ticket machine has a problem');
    else log.info(item, "A ticket machine's problem has ended");
  }
}

/** Stores what has come, with the counts and samples that follow from it. */
export async function recordReports(
  tx: Database,
  { arrived, minutesPerCut, nowMs }: { arrived: Report[]; minutesPerCut: number; nowMs: number },
): Promise<Recorded> {
  if (arrived.length === 0) return { outcomes: [], bytesRead: [], news: [] };
  const storeIds = arrived.map(({ store }) => store.id);
  const states = new Map((await queries.lockStores(tx, storeIds)).map((state) => [state.storeId, state]));
  const standing = await lockCounts(tx, storeIds);
  const reports = arrived.map((report) => {
    const { id } = report.store;
    return { ...report, state: states.get(id)!, standing: standing.get(id) };
  });
  const wanted = reports.map((report) => ({ storeId: report.store.id, days: daysNeeded(report, nowMs) }));
  const days = await queries.readDays(tx, wanted);
  const effects = await applyReports({ reports, days, minutesPerCut, nowMs });

  for (const [index, { store, state }] of reports.entries()) {
    if (effects.states[index]!.isConnected && !state.isConnected)
      await recordAudit(
        tx,
        { by: 'feed', at: new Date(nowMs) },
        'feed_connected',
        { store: store.code },
        { storeIds: [store.id] },
      );
  }
  await queries.saveStates(tx, effects.states);
  if (effects.days.length > 0) await queries.saveDays(tx, effects.days);
  await saveCounts(tx, effects);
  const problems = new Map(effects.counts.map(({ storeId, problem }) => [storeId, problem]));
  const news = reports.flatMap(({ store, standing }) => {
    const [problem, was] = [problems.get(store.id) ?? null, standing?.problem ?? null];
    return problem === was ? [] : { store: store.code, problem, was };
  });
  const bytesRead = days.map((stored) => sumBy(stored, ({ json }) => json?.length ?? 0));
  return { outcomes: effects.outcomes, bytesRead, news };
}
