import mean from 'lodash/mean.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { shareTime } from '../../../pacing.ts';
import { ascending, dot, estimateOf, fitLeastAbsolute, fitReach, quantile, type Example } from '../../../statistics.ts';
import { staffingUntil, turnsUntil, type Cutting, type QueueDay, type Staffing } from './chairs.ts';
import { queueDayOf, type FedStore } from './counts.ts';
import { firstPace, sight, type Pace } from './minutes.ts';
import type { Stay } from './queue.ts';
import { learnRhythm } from './rhythm.ts';
import { unpack, type StoredDay } from './storedDay.ts';

export const LEARNING_DAYS = 28;
const MIN_EXAMPLES = 20;
const MIN_SPANS = 5;
const PULL = 300;
const SMALLEST_ERROR = 0.5;

const served = ({ stays }: QueueDay): Stay[] =>
  stays.filter(({ issued, started }) => issued <= started && started < Infinity);

/** Each wait of a day that ended in a cut, and the last moment before its ticket was taken. */
export const servedWaits = (day: QueueDay): { askedMs: number; minutes: number }[] =>
  served(day).map(({ issued, started }) => ({ askedMs: issued - 1, minutes: (started - issued) / MINUTE_MS }));

/** The minutes from a finish to the start of someone who was already waiting. */
function changeovers(day: QueueDay): number[] {
  const finishes = ascending(day.cuts.map(({ finished }) => finished));
  return served(day).flatMap(({ issued, started }) => {
    const finished = finishes[sortedLastIndex(finishes, started) - 1] ?? 0;
    return finished > issued ? (started - finished) / MINUTE_MS : [];
  });
}

/** The minutes that each seat took for a customer, over each two rounds through which people waited. */
function rounds(day: QueueDay, seats: number): number[] {
  let run = 0;
  return served(day).flatMap(({ issued, started }, index, all) => {
    run = issued < (all[index - 1]?.started ?? 0) ? run + 1 : 0;
    return run >= 2 * seats ? (started - all[index - 2 * seats]!.started) / MINUTE_MS / 2 : [];
  });
}

function learnCutting(days: QueueDay[], seats: number, first: Cutting): Partial<Cutting> {
  const all = days.flatMap(({ cuts }) => cuts.map(({ started, finished }) => (finished - started) / MINUTE_MS));
  // A finish that was forgotten until closing, or scanned with the start, says nothing of how long a cut takes.
  const lengths = ascending(all.filter((minutes) => minutes >= 1 && minutes <= LIMITS.minutesPerCut.max));
  const lost = 1 - lengths.length / all.length;
  if (lengths.length < MIN_EXAMPLES) {
    // With no finishes to go by, take it that every seat was staffed in the fastest rounds.
    const spans = ascending(days.flatMap((day) => rounds(day, seats)));
    if (spans.length < MIN_SPANS) return { lost };
    return { lost, cutMinutes: Math.max(1, quantile(spans, 0.05) - first.changeover) };
  }
  const gaps = ascending(days.flatMap(changeovers));
  return {
    lost,
    cutMinutes: mean(lengths),
    shape: Math.log(9) / Math.max(0.1, Math.log(quantile(lengths, 0.75) / quantile(lengths, 0.25))),
    changeover: gaps.length < MIN_SPANS ? first.changeover : quantile(gaps, 0.55),
  };
}

/** Learns from whole days. Null while they hold too few cuts. */
export async function learnPace(allDays: QueueDay[], seats: number, minutesPerCut: number): Promise<Pace | null> {
  const days = allDays.filter(({ cuts }) => cuts.length > 0);
  if (days.flatMap(served).length < MIN_EXAMPLES) return null;
  const pace = firstPace(seats, minutesPerCut);
  Object.assign(pace, learnCutting(days, seats, pace));

  const staffings: Staffing[] = [];
  for (const day of days) {
    await shareTime();
    // Whoever is still in line after the last start has gone.
    const endMs = day.cuts.at(-1)!.started;
    staffings.push(staffingUntil(day, endMs, turnsUntil(day, endMs, { ...pace, lost: Math.max(0.005, pace.lost) })));
  }
  pace.rhythm = learnRhythm(staffings, pace.rhythm.crew);

  const examples: Example[] = [];
  for (const day of days) {
    for (const { askedMs, minutes } of servedWaits(day)) {
      await shareTime();
      examples.push({ inputs: sight(day, askedMs, pace, seats).inputs, outcome: minutes });
    }
  }
  pace.weights = await fitLeastAbsolute(examples, pace.weights, PULL, SMALLEST_ERROR);
  const past = examples.map(({ inputs, outcome }) => ({ ...estimateOf(dot(inputs, pace.weights)), outcome }));
  return { ...pace, reach: await fitReach(past, days.length) };
}

interface StoredPast {
  store: FedStore;
  days: StoredDay[];
  minutesPerCut: number;
}

export async function learnFromStored({ store, days, minutesPerCut }: StoredPast): Promise<Pace | null> {
  const unpacked: QueueDay[] = [];
  for (const stored of days) {
    await shareTime();
    unpacked.push(queueDayOf(store, stored.day, unpack(stored)));
  }
  return learnPace(unpacked, store.seats, minutesPerCut);
}
