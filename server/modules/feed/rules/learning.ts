import mean from 'lodash/mean.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import sumBy from 'lodash/sumBy.js';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { shareTime } from '../../../pacing.ts';
import {
  ascending,
  dot,
  estimateOf,
  fitLeastAbsolute,
  fitReach,
  quantile,
  reachBetween,
  type Example,
  type Judged,
} from '../../../statistics.ts';
import { sittingsUntil, staffingUntil, type Cutting, type Staffing } from './chairs.ts';
import type { Stay } from './line.ts';
import { firstPace, sight, type Pace } from './minutes.ts';
import type { Tickets } from './queue.ts';
import { queueDayOf, type QueueDay, type StoreHours } from './queueDay.ts';
import { learnRhythm } from './rhythm.ts';
import { unpack, type StoredDay } from './storedDay.ts';

export const LEARNING_DAYS = 28;
const MIN_EXAMPLES = 20;
const MIN_TURNS = 100;
const MIN_SPANS = 5;
const PULL = 300;
const SMALLEST_ERROR = 0.5;
/** Each example reads its whole day. Beyond this many tickets read, examples are skipped evenly. */
const TICKETS_READ = 1_500_000;
/** The shares of past turns that came before each end of their range. Few may be called before its low end. */
const TURN_RANGE = [0.05, 0.88] as const;

/** Those of the evening before are that day's. */
export const served = ({ stays, midnightMs }: QueueDay): Stay[] =>
  stays.filter(({ issued, started }) => issued >= midnightMs && started < Infinity);

/** How long each ticket waited, and how long one of those who were then in line still had to. */
async function examplesOf(days: QueueDay[], pace: Pace, seats: number): Promise<Record<'waits' | 'turns', Example[]>> {
  const [waits, turns]: [Example[], Example[]] = [[], []];
  const stride = Math.ceil(sumBy(days, (day) => served(day).length * day.stays.length) / TICKETS_READ);
  for (const day of days) {
    for (const { issued, started } of served(day).filter((_, index) => index % stride === 0)) {
      await shareTime();
      const { waiting, inputsBehind } = sight(day, issued - 1, pace, seats);
      waits.push({ inputs: inputsBehind(waiting.length), outcome: (started - issued) / MINUTE_MS });
      const ahead = waits.length % waiting.length;
      const outcome = ((waiting[ahead]?.started ?? Infinity) - issued) / MINUTE_MS;
      if (outcome < Infinity) turns.push({ inputs: inputsBehind(ahead), outcome });
    }
  }
  return { waits, turns };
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

  const { waits, turns } = await examplesOf(days, pace, seats);
  pace.weights = await fitLeastAbsolute(waits, pace.weights, PULL, SMALLEST_ERROR);
  const judged = ({ inputs, outcome }: Example): Judged => ({
    ...estimateOf(dot(inputs, pace.weights)),
    outcome,
  });
  pace.reach = await fitReach(waits.map(judged), days.length);
  if (turns.length >= MIN_TURNS) pace.turnReach = reachBetween(turns.map(judged), ...TURN_RANGE);
  return pace;
}

interface StoredPast {
  store: StoreHours & { seats: number };
  days: StoredDay[];
  minutesPerCut: number;
}

export async function learnFromStored({ store, days, minutesPerCut }: StoredPast): Promise<Pace | null> {
  const [tickets, queueDays] = [new Map<number, Tickets>(), [] as QueueDay[]];
  for (const stored of days) {
    await shareTime();
    tickets.set(stored.day, unpack(stored));
  }
  for (const { day } of days) {
    await shareTime();
    queueDays.push(queueDayOf(store, day, (each) => tickets.get(each)));
  }
  return learnPace(queueDays, store.seats, minutesPerCut);
}
