import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { ascending, quantile } from '../../../statistics.ts';
import type { Timeline } from './queue.ts';

const STEP_MINUTES = 20;
const STEPS = MINUTES_PER_DAY / STEP_MINUTES;
/** Starts at the plain pace that are added to each step, so that a few gaps move it little. */
const PRIOR_STARTS = 4;

export interface QueueDay extends Timeline {
  /** The store's own. */
  midnightMs: number;
}

/** For each step of the day, the store's usual pace as a share of its pace with nobody on a break. */
export type Rhythm = number[];

/** In minutes since midnight. */
export type Gap = [from: number, to: number];

export const minuteOf = ({ midnightMs }: QueueDay, atMs: number): number => (atMs - midnightMs) / MINUTE_MS;
const stepOf = (minute: number): number => Math.floor(minute / STEP_MINUTES);
const endOf = (step: number): number => (step + 1) * STEP_MINUTES;
const overlap = ([from, to]: Gap, step: number): number => Math.min(to, endOf(step)) - Math.max(from, endOf(step - 1));

/** The gaps between two starts through which someone was waiting. Only those show how fast the store can work. */
export function busyGaps(day: QueueDay, untilMs = Number.MAX_VALUE): Gap[] {
  const gaps: Gap[] = [];
  let lastMs = -Infinity;
  for (const { issued, started } of day.stays) {
    if (started > untilMs || started < lastMs) continue;
    if (issued <= lastMs) gaps.push([minuteOf(day, lastMs), minuteOf(day, started)]);
    lastMs = started;
  }
  return gaps;
}

/** The minutes at full pace that a gap is usually worth. */
export function workIn(rhythm: Rhythm, gap: Gap): number {
  let work = 0;
  for (let step = stepOf(gap[0]); step <= stepOf(gap[1]); step++) work += overlap(gap, step) * (rhythm[step] ?? 1);
  return work;
}

/** How long some minutes at full pace usually take, from a time of day. */
export function minutesFor(rhythm: Rhythm, from: number, work: number): number {
  let [minute, left] = [from, work];
  for (let step = stepOf(from); step < rhythm.length; step++) {
    const share = rhythm[step] ?? 1;
    if ((endOf(step) - minute) * share >= left) return minute - from + left / share;
    left -= (endOf(step) - minute) * share;
    minute = endOf(step);
  }
  return minute - from + left;
}

/** The rhythm that several days share, and each day's starts a minute at full pace, in ascending order. */
export function learnRhythm(days: Gap[][], usualRate: number): { rhythm: Rhythm; rates: Float64Array } {
  let rhythm: Rhythm = [];
  const rateOf = (gaps: Gap[]): number =>
    (gaps.length + 2) / gaps.reduce((work, gap) => work + workIn(rhythm, gap), 2 / usualRate);
  // A day's rate and the rhythm each depend on the other.
  for (let round = 0; round < 2; round++) {
    const steps = Array.from({ length: STEPS }, () => ({ starts: PRIOR_STARTS, due: PRIOR_STARTS }));
    for (const gaps of days) {
      const rate = rateOf(gaps);
      for (const gap of gaps) {
        for (let step = Math.max(0, stepOf(gap[0])); step <= Math.min(STEPS - 1, stepOf(gap[1])); step++) {
          steps[step]!.due += overlap(gap, step) * rate;
          if (step === stepOf(gap[1])) steps[step]!.starts += 1;
        }
      }
    }
    const shares = steps.map(({ starts, due }) => starts / due);
    const full = quantile(ascending(days.flat().map(([, to]) => shares[stepOf(to)] ?? 1)), 0.7);
    rhythm = shares.map((share) => Math.max(0.01, Number((share / full).toFixed(2))));
  }
  return { rhythm, rates: ascending(days.map(rateOf)) };
}
