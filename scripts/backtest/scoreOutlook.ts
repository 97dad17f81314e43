import { SLOT_MINUTES } from '#domain/openHours';
import type { WaitHistory } from '../../server/modules/waits/rules/forecast.ts';
import { fitOutlook, foresee, type Lessons } from '../../server/modules/waits/rules/outlook.ts';
import { SLOTS_PER_DAY } from '../../server/storeTime.ts';

/** Totals over the counts that were foreseen at one horizon. Errors are absolute. */
export interface OutlookScore {
  foreseen: number;
  inRange: number;
  error: number;
  medianError: number;
  /** Of taking the count to stay as it is. */
  liveError: number;
}

/** Fits each day's model on its morning, and asks it at each count of the day. The result is by half hours ahead. */
export async function scoreOutlook(history: WaitHistory): Promise<(horizon: number) => OutlookScore> {
  const scores: OutlookScore[] = [];
  const scoreAt = (horizon: number): OutlookScore =>
    (scores[horizon] ??= { foreseen: 0, inRange: 0, error: 0, medianError: 0, liveError: 0 });
  const lessons: Lessons = new Map();
  for (const [day, counts] of history) {
    const model = await fitOutlook({ history, today: day, lessons });
    counts.forEach((live, now) => {
      if (live === undefined) return;
      for (const { waiting, low, high, ...row } of foresee(model, counts, {
        minute: (now + 1) * SLOT_MINUTES,
        waiting: live,
      })) {
        // A half hour's count is that of its end.
        const slot = row.slot - 1;
        const actual = counts[slot] ?? history.get(day + 1)?.[slot - SLOTS_PER_DAY];
        if (actual === undefined) continue;
        const score = scoreAt(slot - now);
        score.foreseen += 1;
        score.inRange += Number(low <= actual && actual <= high);
        score.error += Math.abs(actual - waiting);
        score.medianError += Math.abs(actual - model.usual[slot]!.median);
        score.liveError += Math.abs(actual - live);
      }
    });
  }
  return scoreAt;
}
