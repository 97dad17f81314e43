import mean from 'lodash/mean.js';
import { shareTime } from '../../../pacing.ts';
import { dot, fitLeastAbsolute, fitReach, rangeOf, type Estimate, type Reach } from '../../../statistics.ts';
import {
  MIN_ERRORS,
  MIN_SAMPLES,
  roundedMedian,
  samplesBefore,
  SLOTS_PER_DAY,
  spreadAt,
  WINDOW_DAYS,
  type SlotForecast,
  type WaitHistory,
} from './forecast.ts';

/** In half hours. */
export const HORIZONS = [1, 2, 3, 4];
/** For the inputs of `inputsAhead`, until history says otherwise. */
const PRIOR = [0.4, 0, 0.1, 0, 0.5, 0.1, 0];
const PULL = 10;

type Counts = (number | undefined)[];

/** What was known of a day on its morning. */
interface Morning {
  /** By half hour, running on into the next day. */
  usual: ({ median: number; mean: number } | undefined)[];
  /** The mean departure from usual. */
  yesterday: number;
}

export interface OutlookModel extends Morning {
  fits: { horizon: number; weights: number[]; reach: Reach }[];
}

function usualOn(history: WaitHistory, day: number): Morning['usual'] {
  return Array.from({ length: SLOTS_PER_DAY + HORIZONS.length }, (_, slot) => {
    const samples = samplesBefore(history, day + Math.floor(slot / SLOTS_PER_DAY), slot % SLOTS_PER_DAY);
    return samples.length < MIN_SAMPLES ? undefined : { median: roundedMedian(samples), mean: mean(samples) };
  });
}

function departures(usual: Morning['usual'], counts: Counts): number[] {
  return counts.flatMap((count, slot) => (count === undefined || !usual[slot] ? [] : count - usual[slot].median));
}

/** The median at a horizon and what may correct it, from a day's counts that end with the present one. */
function inputsAhead(
  { usual, yesterday }: Morning,
  counts: Counts,
): (horizon: number) => { median: number; inputs: number[] } | undefined {
  const slot = counts.length - 1;
  const today = departures(usual, counts);
  const [now, soFar] = [today.at(-1) ?? 0, mean(today) || 0];
  return (horizon) => {
    const ahead = usual[slot + horizon];
    if (!ahead) return undefined;
    const { median } = ahead;
    const inputs = [now, today.at(-2) ?? now, soFar, yesterday, ahead.mean - median, counts[slot]! - median, 1];
    return { median, inputs };
  };
}

function corrected({ median, inputs }: { median: number; inputs: number[] }, weights: number[]): Estimate {
  const value = Math.max(0, median + dot(inputs, weights));
  return { value, spread: spreadAt(value) };
}

/** Learns from the 56 days before today how the day so far bears on each horizon. Other requests get their turn. */
export async function fitOutlook(history: WaitHistory, today: number): Promise<OutlookModel> {
  const examples = HORIZONS.map((): { median: number; inputs: number[]; outcome: number }[] => []);
  let yesterday = 0;
  for (let day = today - WINDOW_DAYS; day < today; day++) {
    await shareTime();
    const morning = { usual: usualOn(history, day), yesterday };
    const [counts = [], next = []] = [history.get(day), day + 1 < today ? history.get(day + 1) : undefined];
    counts.forEach((count, slot) => {
      if (count === undefined) return;
      const at = inputsAhead(morning, counts.slice(0, slot + 1));
      HORIZONS.forEach((horizon, index) => {
        const [ahead, actual] = [at(horizon), counts[slot + horizon] ?? next[slot + horizon - SLOTS_PER_DAY]];
        if (ahead && actual !== undefined) examples[index]!.push({ ...ahead, outcome: actual - ahead.median });
      });
    });
    yesterday = mean(departures(morning.usual, counts)) || 0;
  }

  const fits: OutlookModel['fits'] = [];
  for (const [index, past] of examples.entries()) {
    if (past.length < MIN_ERRORS) continue;
    const weights = await fitLeastAbsolute(past, PRIOR, PULL);
    const reach = await fitReach(
      past.map((one) => ({ ...corrected(one, weights), outcome: one.median + one.outcome })),
    );
    fits.push({ horizon: HORIZONS[index]!, weights, reach });
  }
  return { usual: usualOn(history, today), yesterday, fits };
}

/** The half hours after the last of today's counts. A slot of 48 or more is tomorrow's. */
export function outlookAfter(model: OutlookModel, counts: Counts): SlotForecast[] {
  const at = inputsAhead(model, counts);
  return model.fits.flatMap(({ horizon, weights, reach }) => {
    const ahead = at(horizon);
    if (!ahead) return [];
    const { expected, low, high } = rangeOf(corrected(ahead, weights), reach);
    return { slot: counts.length - 1 + horizon, waiting: expected, low, high };
  });
}
