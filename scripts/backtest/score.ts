import { WEEKDAYS } from '#domain/vocabulary';
import { forecastWeek, weekdayOfDay, type WaitHistory } from '../../server/modules/waits/rules/forecast.ts';
import { SLOTS_PER_DAY } from '../../server/storeTime.ts';

/** Totals over the counts that were forecast. */
export interface Score {
  forecast: number;
  inRange: number;
  /** Those that also have a count a week earlier. Both errors are summed over these alone. */
  compared: number;
  error: number;
  lastWeekError: number;
}

const ALWAYS_OPEN = WEEKDAYS.map(() => Array.from({ length: SLOTS_PER_DAY }, (_, slot) => slot));

/** Forecasts each day as the product would have on its morning, and holds that against the day's counts. */
export function scoreByRollingOrigin(history: WaitHistory): Score {
  const score = { forecast: 0, inRange: 0, compared: 0, error: 0, lastWeekError: 0 };
  for (const [day, counts] of history) {
    for (const { slot, waiting, low, high } of forecastWeek(history, day, ALWAYS_OPEN)[weekdayOfDay(day)]!.bars) {
      const [actual, lastWeek] = [counts[slot], history.get(day - 7)?.[slot]];
      if (actual === undefined) continue;
      score.forecast += 1;
      if (low <= actual && actual <= high) score.inRange += 1;
      if (lastWeek === undefined) continue;
      score.compared += 1;
      score.error += Math.abs(actual - waiting);
      score.lastWeekError += Math.abs(actual - lastWeek);
    }
  }
  return score;
}

export const errorReduction = ({ error, lastWeekError }: Score): number => 1 - error / lastWeekError;
export const coverage = ({ inRange, forecast }: Score): number => inRange / forecast;
