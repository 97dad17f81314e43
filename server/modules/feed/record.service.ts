import { recordAudit } from '../../audit.ts';
import type { Database } from '../../db/database.ts';
import { lockCounts, saveCounts } from '../waits/counts.service.ts';
import * as queries from './queries.ts';
import { applyReports, daysNeeded, type Outcome, type Report } from './rules/update.ts';

/** Stores what has come, with the counts and samples that follow from it. Gives the outcomes of each report's events. */
export async function recordReports(
  tx: Database,
  { arrived, minutesPerCut, nowMs }: { arrived: Report[]; minutesPerCut: number; nowMs: number },
): Promise<Outcome[][]> {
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
  return effects.outcomes;
}
