export const WINDOW_DAYS = 56;
export const MIN_SAMPLES = 3;
/** The bars use the last 56 days. The range also needs the 56 before, from which those days were forecast. */
export const HISTORY_DAYS = 2 * WINDOW_DAYS;

const COVERAGE = 0.8;
export const MIN_ERRORS = 40;

/** One store's counts: by day number, then by half hour. A gap is undefined. */
export type WaitHistory = Map<number, (number | undefined)[]>;

export interface SlotForecast {
  slot: number;
  waiting: number;
  low: number;
  high: number;
}

export interface WeekdayForecast {
  bars: SlotForecast[];
  /** How many past such weekdays gave a sample to the bars. */
  weeks: number;
}

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOfDay = (day: number): number => (((day + 4) % 7) + 7) % 7;

/** In ascending order. */
export function samplesBefore(history: WaitHistory, day: number, slot: number): number[] {
  const samples: number[] = [];
  for (let earlier = day - 7; earlier >= day - WINDOW_DAYS; earlier -= 7) {
    const count = history.get(earlier)?.[slot];
    if (count !== undefined) samples.push(count);
  }
  return samples.sort((a, b) => a - b);
}

export function roundedMedian(sorted: number[]): number {
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2);
}

/** Queues vary about as much as the square root of their length. */
export const spreadAt = (waiting: number): number => Math.sqrt(waiting + 1);

/** How far off the bar was, in spreads, for each count of the last 56 days. In ascending order. */
function pastErrors(history: WaitHistory, today: number, openSlots: number[][]): Float64Array {
  const errors: number[] = [];
  for (let day = today - WINDOW_DAYS; day < today; day += 1) {
    const counts = history.get(day) ?? [];
    for (const slot of openSlots[weekdayOfDay(day)] ?? []) {
      const actual = counts[slot];
      if (actual === undefined) continue;
      const samples = samplesBefore(history, day, slot);
      if (samples.length < MIN_SAMPLES) continue;
      const bar = roundedMedian(samples);
      errors.push((actual - bar) / spreadAt(bar));
    }
  }
  return Float64Array.from(errors).sort();
}

/**
 * The errors between which closest to 80% of all errors lie. Short queues make many errors equal, and the plain
 * 10th and 90th percentiles would then hold far more, so whole runs of equal errors are dropped from the two ends.
 */
function errorBounds(errors: Float64Array): [below: number, above: number] {
  const wanted = COVERAGE * errors.length;
  let [start, end] = [0, errors.length];
  for (;;) {
    let [nextStart, nextEnd] = [start, end];
    while (errors[start]! < 0 && errors[nextStart] === errors[start]) nextStart += 1;
    while (errors[end - 1]! > 0 && errors[nextEnd - 1] === errors[end - 1]) nextEnd -= 1;

    const isCloser = (kept: number): boolean => Math.abs(kept - wanted) < Math.abs(end - start - wanted);
    const [mayRaise, mayLower] = [isCloser(end - nextStart), isCloser(nextEnd - start)];
    if (mayRaise && (!mayLower || nextStart <= errors.length - nextEnd)) start = nextStart;
    else if (mayLower) end = nextEnd;
    else return [Math.min(errors[start]!, 0), Math.max(errors[end - 1]!, 0)];
  }
}

const ROUNDING_SLACK = 1e-9;

/**
 * The forecast for each weekday, as it stands on the day numbered `today`.
 * `openSlots` lists, for each weekday, the half hours in which the store is open.
 */
export function forecastWeek(history: WaitHistory, today: number, openSlots: number[][]): WeekdayForecast[] {
  const errors = pastErrors(history, today, openSlots);
  const bounds = errors.length >= MIN_ERRORS ? errorBounds(errors) : undefined;

  return openSlots.map((slots, weekday) => {
    const day = today + ((weekday - weekdayOfDay(today) + 7) % 7);
    const bars = slots.flatMap((slot) => {
      const samples = samplesBefore(history, day, slot);
      if (samples.length < MIN_SAMPLES) return [];
      const waiting = roundedMedian(samples);
      if (!bounds) return { slot, waiting, low: samples[0]!, high: samples.at(-1)! };
      const low = Math.max(0, Math.ceil(waiting + bounds[0] * spreadAt(waiting) - ROUNDING_SLACK));
      return { slot, waiting, low, high: Math.floor(waiting + bounds[1] * spreadAt(waiting) + ROUNDING_SLACK) };
    });
    const earlier = Array.from({ length: WINDOW_DAYS / 7 }, (_, week) => history.get(day - 7 * (week + 1)));
    return { bars, weeks: earlier.filter((counts) => bars.some(({ slot }) => counts?.[slot] !== undefined)).length };
  });
}
