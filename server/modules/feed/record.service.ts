import { recordAudit } from '../../audit.ts';
import type { Database } from '../../db/database.ts';
import { lockCounts, saveCounts, type Written } from '../waits/counts.service.ts';
import * as queries from './queries.ts';
import { applyReports, daysNeeded, type Outcome, type Report } from './rules/update.ts';

export interface Recorded {
  /** For each report's events. */
  outcomes: Outcome[][];
  written?: Written;
}

/** Stores what has come, with the counts and samples that follow from it. It runs on the worker thread. */
export async function recordReports(
  tx: Database,
  { arrived, minutesPerCut, nowMs }: { arrived: Report[]; minutesPerCut: number; nowMs: number },
): Promise<Recorded> {
  const storeIds = arrived.map(({ store }) => store.id);
  const states = new Map((await queries.lockStores(tx, storeIds)).map((state) => [state.storeId, state]));
  const standing = await lockCounts(tx, storeIds);
  const reports = arrived.map((report) => {
    const { id } = report.store;
    return { ...report, state: states.get(id)!, standing: standing.get(id) };
  });
  const wanted = reports.map((report) => ({ storeId: report.store.id, days: daysNeeded(report, nowMs) }));
  const effects = await applyReports({ reports, days: await queries.readDays(tx, wanted), minutesPerCut, nowMs });

  for (const [index, { store, state }] of reports.entries()) {
    if (effects.states[index]!.isConnected && !state.isConnected)
      await recordAudit(tx, { by: 'feed', at: new Date(nowMs) }, 'feed_connected', { store: store.code });
  }
  await queries.saveStates(tx, effects.states);
  if (effects.days.length > 0) await queries.saveDays(tx, effects.days);
  return { outcomes: effects.outcomes, written: await saveCounts(tx, effects) };
}
