import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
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
/** Both are in units of a usual departure from the median, so that they suit counts of any size. */
const PULL = 20;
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

export interface OutlookModel extends Morning {
  fits: { horizon: number; weights: number[]; reach: Reach }[];
}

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

/** What may correct the median of a later half hour, from a day's counts that end with the present one. */
export function inputsAhead({ usual, yesterday }: Morning, counts: Counts): (ahead: Usual) => number[] {
  const [count, here] = [counts.at(-1)!, usual[counts.length - 1]];
  const today = departures(usual, counts);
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
    const inputsFor = inputsAhead(morning, counts.slice(0, slot + 1));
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

  const fits: OutlookModel['fits'] = [];
  for (const [index, past] of examples.entries()) {
    if (past.length < MIN_ERRORS) continue;
    const unit = 0.5 + sumBy(past, ({ outcome }) => Math.abs(outcome)) / past.length;
    // An error of under half a person is rounded away.
    const weights = await fitLeastAbsolute(past, PRIOR, PULL * unit, Math.max(0.5, SMALLEST_ERROR * unit));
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

/** Every input is linear in the count now, so a later half hour is `base + slope × count`. */
export interface Line {
  /** 48 or more is tomorrow's. */
  slot: number;
  base: number;
  slope: number;
  reach: Reach;
}

/** The half hours after `now`, from today's counts before it. */
export function linesAfter(model: OutlookModel, today: Counts, now: number): Line[] {
  const inputsAt = (count: number): ReturnType<typeof inputsAhead> =>
    inputsAhead(model, Object.assign(today.slice(0, now), { [now]: count }));
  const [atNone, atOne] = [inputsAt(0), inputsAt(1)];
  return model.fits.flatMap(({ horizon, weights, reach }) => {
    const slot = now + horizon;
    const ahead = model.usual[slot];
    if (!ahead) return [];
    const correction = dot(atNone(ahead), weights);
    return { slot, base: ahead.median + correction, slope: dot(atOne(ahead), weights) - correction, reach };
  });
}

export function foresee({ slot, base, slope, reach }: Line, count: number): SlotForecast {
  const value = Math.max(0, base + slope * count);
  const { expected, low, high } = rangeOf({ value, spread: spreadAt(value) }, reach);
  return { slot, waiting: expected, low, high };
}
