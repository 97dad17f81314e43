import mean from 'lodash/mean.js';
import type { Minutes } from '#domain/api/waits';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { shareTime } from '../../../pacing.ts';
import {
  ascending,
  dot,
  fitLeastAbsolute,
  fitReach,
  quantile,
  rangeOf,
  type Example,
  type Reach,
} from '../../../statistics.ts';
import { estimateOf } from '../../waits/rules/deskMinutes.ts';
import { busyGaps, learnRhythm, minuteOf, minutesFor, workIn, type QueueDay, type Rhythm } from './pace.ts';
import { waitingAt } from './queue.ts';

export const LEARNING_DAYS = 28;
const MIN_EXAMPLES = 20;
/** From one customer leaving a chair to the next sitting down. */
const CHANGEOVER_MINUTES = 1.5;
/** How far back today's work says who is on duty, and the half-life of what it says of their speed. */
const RECENT_MINUTES = 180;
/** What was known beforehand counts as this many of today's cuts. */
const PRIOR_CUTS = 6;
const PULL = 30;

/** What a store's past days have taught. It is stored as JSON. */
export interface Pace {
  cutMinutes: number;
  /** Starts a minute at full pace on a usual day. */
  rate: number;
  rhythm: Rhythm;
  weights: Record<Situation, number[]>;
  reach: Reach;
}

type Situation = 'freeChair' | 'noLine' | 'line';

export function firstPace(seats: number, cutMinutes: number): Pace {
  return {
    cutMinutes,
    rate: (0.8 * seats) / (cutMinutes + CHANGEOVER_MINUTES),
    rhythm: [],
    weights: { freeChair: [0, 0, 0, 0], noLine: [0.7, 0, 0.2, 0], line: [0.6, 0, 0.4, 0] },
    reach: [-1, 1.5],
  };
}

interface SeenCut {
  from: number;
  /** Undefined while no finish is known. */
  to?: number;
}

/** The most cuts at once. One with no known finish counts only for as long as nearly every cut lasts. */
function mostAtOnce(cuts: SeenCut[], cutMinutes: number): number {
  const ends = ascending(cuts.map(({ from, to = from + 0.7 * cutMinutes }) => to));
  let [most, over] = [0, 0];
  cuts.forEach(({ from }, before) => {
    while (over < before && ends[over]! <= from) over += 1;
    most = Math.max(most, before + 1 - over);
  });
  return most;
}

interface Chairs {
  /** Stylists on duty. */
  crew: number;
  /** The minutes until each stylist who is cutting is free. */
  busy: number[];
  /** The minutes that one customer takes. */
  cycle: number;
  seesFinishes: boolean;
  sinceStart: number;
}

function chairsAt(day: QueueDay, nowMs: number, pace: Pace, seats: number): Chairs {
  const now = minuteOf(day, nowMs);
  const cuts = day.cuts
    .filter(({ started }) => started <= nowMs && started > nowMs - RECENT_MINUTES * MINUTE_MS)
    .map(({ started, finished }): SeenCut => {
      return { from: minuteOf(day, started), to: finished <= nowMs ? minuteOf(day, finished) : undefined };
    });
  const lengths = cuts.filter(({ to }) => to !== undefined).map(({ from, to }) => to! - from);
  const seesFinishes = lengths.length > cuts.length / 3;
  const cutMinutes = mean([...lengths, ...Array<number>(PRIOR_CUTS).fill(pace.cutMinutes)]);
  const cycle = cutMinutes + CHANGEOVER_MINUTES;
  const crew = Math.min(seats, mostAtOnce(cuts, cutMinutes));
  // Where finishes are reported, a cut without one is more likely running long than over.
  const [longest, leastLeft] = seesFinishes ? [1.8 * cycle, cycle / 4] : [1.1 * cycle, cycle / 10];
  const busy = cuts
    .filter(({ from, to }) => (to === undefined ? now - from < longest : now - to < CHANGEOVER_MINUTES))
    .map(({ from, to }) => (to === undefined ? Math.max(from + cycle - now, leastLeft) : CHANGEOVER_MINUTES / 3))
    .slice(-crew);
  return { crew, busy, cycle, seesFinishes, sinceStart: now - (cuts.at(-1)?.from ?? -Infinity) };
}

interface Sighting {
  waiting: number;
  cutting: number | null;
  situation: Situation;
  inputs: number[];
}

function sight(day: QueueDay, nowMs: number, pace: Pace, seats: number): Sighting {
  const now = minuteOf(day, nowMs);
  const line = waitingAt(day, nowMs);
  const isHeldUp = line.length > 0 && nowMs - line[0]!.issued > MINUTE_MS;
  const { crew: crewSeen, busy, cycle, seesFinishes, sinceStart } = chairsAt(day, nowMs, pace, seats);
  // Before anyone has been served, a usual day's crew is the best guess.
  const crew = crewSeen || Math.min(seats, Math.max(1, Math.round(pace.rate * cycle)));

  // A stylist who is not cutting while people wait is away, and back in half a cut on average.
  const freeIn = [...busy, ...Array<number>(crew - busy.length).fill(isHeldUp ? cycle / 2 : 0)].sort((a, b) => a - b);
  const byChairs = freeIn[line.length % crew]! + Math.floor(line.length / crew) * cycle;

  const expectedRate = seesFinishes ? crew / cycle : (crew / cycle + pace.rate) / 2;
  let [starts, work] = [PRIOR_CUTS, PRIOR_CUTS / expectedRate];
  for (const gap of busyGaps(day, nowMs)) {
    const weight = 2 ** ((gap[1] - now) / RECENT_MINUTES);
    starts += weight;
    work += weight * workIn(pace.rhythm, gap);
  }
  const byRate = (line.length + 1) * (work / starts) - Math.min(work / starts, sinceStart) / 2;

  return {
    waiting: line.length,
    // With nobody waiting, an idle stylist cannot be told from one who is away.
    cutting: (isHeldUp ? busy.length : crewSeen) || null,
    situation: isHeldUp ? 'line' : line.length < crew - busy.length ? 'freeChair' : 'noLine',
    inputs: [
      minutesFor(pace.rhythm, now, byChairs),
      byChairs,
      minutesFor(pace.rhythm, now, byRate),
      CHANGEOVER_MINUTES,
    ],
  };
}

/** The count, the stylists at work and the wait for a ticket taken now, from nothing that happened later. */
export function readQueue(
  day: QueueDay,
  nowMs: number,
  pace: Pace,
  seats: number,
): { waiting: number; cutting: number | null; minutes: Minutes } {
  const { waiting, cutting, situation, inputs } = sight(day, nowMs, pace, seats);
  return { waiting, cutting, minutes: rangeOf(estimateOf(dot(inputs, pace.weights[situation])), pace.reach) };
}

/** Each wait of a day that ended in a cut, and the last moment before its ticket was taken. */
export function servedWaits({ stays }: QueueDay): { askedMs: number; minutes: number }[] {
  return stays
    .filter(({ issued, started }) => issued <= started && started < Infinity)
    .map(({ issued, started }) => ({ askedMs: issued - 1, minutes: (started - issued) / MINUTE_MS }));
}

/** Learns from whole days. Null while they hold too few cuts. Other requests get their turn as it works. */
export async function learnPace(days: QueueDay[], seats: number, minutesPerCut: number): Promise<Pace | null> {
  if (days.flatMap(servedWaits).length < MIN_EXAMPLES) return null;
  const pace = firstPace(seats, minutesPerCut);
  const gaps = days.map((day) => busyGaps(day));
  if (gaps.flat().length >= MIN_EXAMPLES) {
    const { rhythm, rates } = learnRhythm(gaps, pace.rate);
    // With no finishes to go by, take it that every seat was staffed on the fastest days.
    const cutMinutes = Math.max(1, seats / quantile(rates, 0.9) - CHANGEOVER_MINUTES);
    Object.assign(pace, { rhythm, rate: quantile(rates, 0.5), cutMinutes });
  }
  const lengths = days.flatMap(({ cuts }) => cuts.map(({ started, finished }) => (finished - started) / MINUTE_MS));
  // A finish that was forgotten until closing says nothing of how long a cut takes.
  const believable = lengths.filter((minutes) => minutes <= LIMITS.minutesPerCut.max);
  if (believable.length >= MIN_EXAMPLES) pace.cutMinutes = mean(believable);

  const examples: (Example & { situation: Situation })[] = [];
  for (const day of days) {
    for (const { askedMs, minutes } of servedWaits(day)) {
      await shareTime();
      const { situation, inputs } = sight(day, askedMs, pace, seats);
      examples.push({ situation, inputs, outcome: minutes });
    }
  }
  for (const situation of Object.keys(pace.weights) as Situation[]) {
    const alike = examples.filter((example) => example.situation === situation);
    pace.weights[situation] = await fitLeastAbsolute(alike, pace.weights[situation], PULL);
  }
  pace.reach = await fitReach(
    examples.map(({ inputs, situation, outcome }) => {
      const { value, spread } = estimateOf(dot(inputs, pace.weights[situation]));
      return { value, spread, outcome };
    }),
  );
  return pace;
}
