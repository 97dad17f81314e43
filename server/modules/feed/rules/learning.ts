import mean from 'lodash/mean.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import sumBy from 'lodash/sumBy.js';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { shareTime } from '../../../pacing.ts';
import { ascending, dot, estimateOf, fitLeastAbsolute, fitReach, quantile, type Example } from '../../../statistics.ts';
import { sittingsUntil, staffingUntil, type Cutting, type Staffing } from './chairs.ts';
import { Ledger } from './ledger.ts';
import type { Stay } from './line.ts';
import { firstPace, sight, type Pace } from './minutes.ts';
import type { QueueDay, StoreHours } from './queueDay.ts';
import { learnRhythm } from './rhythm.ts';
import type { StoredDay } from './storedDay.ts';

export const LEARNING_DAYS = 28;
const MIN_EXAMPLES = 20;
const MIN_SPANS = 5;
const PULL = 300;
const SMALLEST_ERROR = 0.5;
/** Each example reads its whole day. Beyond this many tickets read, examples are skipped evenly. */
const TICKETS_READ = 1_500_000;

/** Those of the evening before are that day's. */
export const served = ({ stays, midnightMs }: QueueDay): Stay[] =>
  stays.filter(({ issued, started }) => issued >= midnightMs && started < Infinity);

/** Each wait, with what was known just before its ticket was taken. */
async function examplesOf(days: QueueDay[], pace: Pace, seats: number): Promise<Example[]> {
  const examples: Example[] = [];
  const stride = Math.ceil(sumBy(days, (day) => served(day).length * day.tickets.length) / TICKETS_READ);
  for (const day of days) {
    for (const { issued, started } of served(day).filter((_, index) => index % stride === 0)) {
      await shareTime();
      const { waiting, inputsBehind } = sight(day, issued - 1, pace, seats);
      examples.push({ inputs: inputsBehind(waiting.length), outcome: (started - issued) / MINUTE_MS });
    }
  }
  return examples;
}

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
    staffings.push(staffingUntil(day, endMs, sittingsUntil(day, endMs, { ...pace, lost: Math.max(0.005, pace.lost) })));
  }
  pace.rhythm = learnRhythm(staffings, pace.rhythm.crew);

  const examples = await examplesOf(days, pace, seats);
  pace.weights = await fitLeastAbsolute(examples, pace.weights, PULL, SMALLEST_ERROR);
  const past = examples.map(({ inputs, outcome }) => ({ ...estimateOf(dot(inputs, pace.weights)), outcome }));
  return { ...pace, reach: await fitReach(past, days.length) };
}

interface StoredPast {
  store: StoreHours & { seats: number };
  days: StoredDay[];
  minutesPerCut: number;
}

export async function learnFromStored({ store, days, minutesPerCut }: StoredPast): Promise<Pace | null> {
  const [ledger, queueDays] = [new Ledger(store, days), [] as QueueDay[]];
  for (const { day } of days) {
    await shareTime();
    queueDays.push(ledger.queueOn(day));
  }
  return learnPace(queueDays, store.seats, minutesPerCut);
}
