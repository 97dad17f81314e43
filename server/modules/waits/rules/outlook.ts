import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import type { Minutes } from '#domain/api/waits';
import { SLOT_MINUTES } from '#domain/openHours';
import { shareTime } from '../../../pacing.ts';
import { dot, fitLeastAbsolute, fitReach, rangeOf, type Example, type Reach } from '../../../statistics.ts';
import { SLOTS_PER_DAY } from '../../../storeTime.ts';
import {
  MIN_ERRORS,
  MIN_SAMPLES,
  roundedMedian,
  samplesBefore,
  spreadAt,
  weekdayOfDay,
  WINDOW_DAYS,
  type SlotForecast,
  type WaitHistory,
} from './forecast.ts';

/** In half hours. */
const HORIZONS = [1, 2, 3, 4];
const RECENT_DAYS = 28;
const HALF_LIFE_DAYS = 14;
/** For the inputs of `inputsAhead`, until history says otherwise. */
const PRIOR = [0.4, 0, 0.1, 0, 0.5, 0.1, 0, 0, 0, 0];
/** The weights that leave the count as it is. The nearest horizon starts mostly from them, and each later one half as much. */
const STAYING = [0, 0, 0, 0, 0, 1, 0, 0, 0, 0];
const STAYING_SHARE = 0.8;
/** These are in units of a usual departure from the median, so that they suit counts of any size. */
const PULL = 20;
/** Half an hour ahead the count now is hard to beat, so it takes more history to move from it. */
const FIRST_PULL = 100;
const SMALLEST_ERROR = 0.2;

type Counts = (number | undefined)[];

/** What earlier days say of a half hour. `recent` is its mean over the last weekdays, or weekend days. */
interface Usual {
  median: number;
  mean: number;
  recent: number;
}

/** What was known of a day on its morning. */
interface Morning {
  /** By half hour, running on into the next day. */
  usual: (Usual | undefined)[];
  /** The mean departure from usual. */
  yesterday: number;
}

interface Fit {
  horizon: number;
  weights: number[];
  reach: Reach;
}

export interface OutlookModel extends Morning {
  fits: Fit[];
}

const blend = (from: number, to: number, share: number): number => from + (to - from) * share;

const isWeekend = (day: number): boolean => weekdayOfDay(day) % 6 === 0;

function usualOn(history: WaitHistory, day: number): Morning['usual'] {
  const lately = Array.from({ length: RECENT_DAYS }, (_, back) => ({
    counts: history.get(day - 1 - back) ?? [],
    weight: 0.5 ** (back / HALF_LIFE_DAYS),
    atWeekend: isWeekend(day - 1 - back),
  }));
  return Array.from({ length: SLOTS_PER_DAY + HORIZONS.length }, (_, index) => {
    const [slot, itsDay] = [index % SLOTS_PER_DAY, day + Math.floor(index / SLOTS_PER_DAY)];
    const samples = samplesBefore(history, itsDay, slot);
    if (samples.length < MIN_SAMPLES) return undefined;
    const alike = lately.filter(
      ({ counts, atWeekend }) => counts[slot] !== undefined && atWeekend === isWeekend(itsDay),
    );
    const recent = sumBy(alike, ({ counts, weight }) => weight * counts[slot]!) / sumBy(alike, 'weight');
    return { median: roundedMedian(samples), mean: mean(samples), recent: alike.length > 0 ? recent : mean(samples) };
  });
}

function departures(usual: Morning['usual'], counts: Counts): number[] {
  const found: number[] = [];
  counts.forEach((count, slot) => count !== undefined && usual[slot] && found.push(count - usual[slot].median));
  return found;
}

function morningOf(history: WaitHistory, day: number, usualBefore = usualOn(history, day - 1)): Morning {
  return { usual: usualOn(history, day), yesterday: mean(departures(usualBefore, history.get(day - 1) ?? [])) || 0 };
}

/** What may correct the median of a later half hour, from the count now, what is usual now, and the counts before. */
function inputsAhead(
  { usual, yesterday }: Morning,
  before: Counts,
  count: number,
  here: Usual | undefined,
): (ahead: Usual) => number[] {
  const today = departures(usual, before);
  if (here) today.push(count - here.median);
  const [now, soFar] = [today.at(-1) ?? 0, mean(today) || 0];
  return ({ median, mean, recent }) => [
    now,
    today.at(-2) ?? now,
    soFar,
    yesterday,
    mean - median,
    count - median,
    recent - median,
    here ? count - here.mean : 0,
    here ? count - here.recent : 0,
    1,
  ];
}

/** A past count as it could have been foreseen. Its outcome is its departure from the median. */
interface Lesson extends Example {
  median: number;
  /** The day of the count, which may be the one after the day that it was foreseen on. */
  day: number;
}

/** Each day's morning, and its lessons by horizon. */
export type Lessons = Map<number, { morning: Morning; byHorizon: Lesson[][] }>;

function lessonsOn(history: WaitHistory, day: number, morning: Morning): Lesson[][] {
  const byHorizon = HORIZONS.map((): Lesson[] => []);
  const counts = history.get(day) ?? [];
  counts.forEach((count, slot) => {
    if (count === undefined) return;
    const inputsFor = inputsAhead(morning, counts.slice(0, slot), count, morning.usual[slot]);
    HORIZONS.forEach((horizon, index) => {
      const dayAhead = day + Math.floor((slot + horizon) / SLOTS_PER_DAY);
      const [ahead, actual] = [
        morning.usual[slot + horizon],
        history.get(dayAhead)?.[(slot + horizon) % SLOTS_PER_DAY],
      ];
      if (!ahead || actual === undefined) return;
      byHorizon[index]!.push({
        inputs: inputsFor(ahead),
        outcome: actual - ahead.median,
        median: ahead.median,
        day: dayAhead,
      });
    });
  });
  return byHorizon;
}

interface Past {
  history: WaitHistory;
  today: number;
  /** Fits to the same history may share them. */
  lessons?: Lessons;
}

/** Learns from the 56 days before today how the day so far bears on each horizon. */
export async function fitOutlook({ history, today, lessons = new Map() }: Past): Promise<OutlookModel> {
  const examples = HORIZONS.map((): Lesson[] => []);
  for (let day = today - WINDOW_DAYS; day < today; day++) {
    if (!lessons.has(day)) {
      await shareTime();
      const morning = morningOf(history, day, lessons.get(day - 1)?.morning.usual);
      lessons.set(day, { morning, byHorizon: lessonsOn(history, day, morning) });
    }
    lessons
      .get(day)!
      .byHorizon.forEach((taught, index) => examples[index]!.push(...taught.filter((one) => one.day < today)));
  }

  const fits: Fit[] = [];
  for (const [index, past] of examples.entries()) {
    if (past.length < MIN_ERRORS) continue;
    const unit = 0.5 + sumBy(past, ({ outcome }) => Math.abs(outcome)) / past.length;
    const prior = PRIOR.map((weight, input) => blend(weight, STAYING[input]!, STAYING_SHARE / 2 ** index));
    const pull = index === 0 ? FIRST_PULL : PULL;
    // An error of under half a person is rounded away.
    const weights = await fitLeastAbsolute(past, prior, pull * unit, Math.max(0.5, SMALLEST_ERROR * unit));
    const reach = await fitReach(
      past.map(({ median, inputs, outcome }) => {
        const value = Math.max(0, median + dot(inputs, weights));
        return { value, spread: spreadAt(value), outcome: median + outcome };
      }),
      new Set(past.map(({ day }) => day)).size,
    );
    fits.push({ horizon: HORIZONS[index]!, weights, reach });
  }
  return { ...morningOf(history, today, lessons.get(today - 1)?.morning.usual), fits };
}

/** A half hour's sample is its last count, so what is usual within one lies between its own and the one before. */
function usualWithin({ usual }: Morning, slot: number, past: number): Usual | undefined {
  const [from, to] = [usual[slot - 1] ?? usual[slot], usual[slot] ?? usual[slot - 1]];
  if (!from || !to) return undefined;
  const at = (field: keyof Usual): number => blend(from[field], to[field], past);
  return { median: at('median'), mean: at('mean'), recent: at('recent') };
}

export interface CountNow {
  /** Since midnight. */
  minute: number;
  waiting: number;
  /** The wait behind that line, which says how fast the stylists can take it. */
  minutes?: Pick<Minutes, 'expected'>;
}

/** The count at the start of each of the next four half hours. A `slot` of 48 or more is tomorrow's. */
export function foresee(model: OutlookModel, today: Counts, { minute, waiting, minutes }: CountNow): SlotForecast[] {
  const now = Math.floor(minute / SLOT_MINUTES);
  const past = minute / SLOT_MINUTES - now;
  const before = today.slice(0, Math.max(0, Math.round(now + past) - 1));
  const inputsFor = inputsAhead(model, before, waiting, usualWithin(model, now, past));
  const cutsPerMinute = minutes ? (waiting + 1) / minutes.expected : Infinity;
  let last = { minute, value: waiting };
  const fitAt = (wanted: number): Fit | undefined => model.fits.find((fit) => fit.horizon >= wanted);
  const known = HORIZONS.filter((horizon) => model.usual[now + horizon - 1] && fitAt(horizon));
  return known.map((horizon) => {
    const [slot, ahead] = [now + horizon, model.usual[now + horizon - 1]!];
    const inputs = inputsFor(ahead);
    // The row lies between two whole horizons, and the nearest of all is the count itself.
    const guessAt = (wanted: number): { value: number; reach: Reach } => {
      if (wanted === 0) return { value: waiting, reach: [0, 0] };
      const { weights, reach } = fitAt(wanted)!;
      return { value: ahead.median + dot(inputs, weights), reach };
    };
    const [far, near] = [guessAt(horizon), guessAt(horizon - 1)];
    const least = last.value - cutsPerMinute * (slot * SLOT_MINUTES - last.minute);
    const value = Math.max(0, least, blend(far.value, near.value, past));
    last = { minute: slot * SLOT_MINUTES, value };
    // It is the square of an error that grows in step with time.
    const side = (end: 0 | 1): number => Math.sqrt(blend(far.reach[end] ** 2, near.reach[end] ** 2, past));
    const { expected, low, high } = rangeOf({ value, spread: spreadAt(value) }, [-side(0), side(1)]);
    return { slot, waiting: expected, low, high };
  });
}
