import {
  isOpenAt,
  isWithin,
  nextOpenChange,
  rangesOnDate,
  tradingSpans,
  type Holidays,
  type OpenHours,
} from './openHours.ts';
import {
  addDays,
  MINUTES_PER_DAY,
  minutesSinceMidnightOf,
  storeWallClock,
  toMinutes,
  type WallClock,
  type ZoneOffsets,
} from './time.ts';

export const STOP_STATES = ['paused', 'ended'] as const;
export const ENTRY_STATES = [...STOP_STATES, 'open'] as const;
export const STOP_REASONS = ['queue', 'staff', 'weather', 'equipment'] as const;
export const PAUSE_MINUTES = { min: 15, max: 120 } as const;

export type StopState = (typeof STOP_STATES)[number];
export type EntryState = (typeof ENTRY_STATES)[number];
export type StopReason = (typeof STOP_REASONS)[number];

/** A store takes nobody new for a while, whatever its hours say. */
export interface Stopped {
  state: StopState;
  reason: StopReason | null;
  until: string;
}

/**
 * When the hours of the day that is running, or has yet to start, are over: in minutes since today's midnight. It is
 * midnight at a store that stays open round the clock, or has no hours left.
 */
export function endOfDaysHours(hours: OpenHours, now: WallClock, holidays: Holidays): number {
  const left = tradingSpans(hours, now.date, holidays).filter(
    ([from, to]) => from < MINUTES_PER_DAY && now.minutes < to,
  );
  const isRoundTheClock = ([from, to]: [number, number]): boolean =>
    to >= MINUTES_PER_DAY && to - from >= MINUTES_PER_DAY;
  if (left.length === 0 || left.some(isRoundTheClock)) return MINUTES_PER_DAY;
  const lastNight = rangesOnDate(hours, addDays(now.date, -1), holidays);
  const lastNightsEnd = Math.max(0, ...lastNight.map(([, closes]) => toMinutes(closes))) - MINUTES_PER_DAY;
  return now.minutes < lastNightsEnd ? lastNightsEnd : Math.max(...left.map(([, to]) => to));
}

/** The stop, while it takes away some of the store's hours. Otherwise those hours say all that there is to say. */
export function stopInForce(
  store: ZoneOffsets & { openHours: OpenHours },
  stopped: Stopped | null | undefined,
  nowMs: number,
  holidays: Holidays,
): Stopped | null {
  if (!stopped || Date.parse(stopped.until) <= nowMs) return null;
  const now = storeWallClock(store, nowMs);
  if (isOpenAt(store.openHours, now, holidays)) return stopped;
  const opening = nextOpenChange(store.openHours, now, holidays);
  const until = storeWallClock(store, Date.parse(stopped.until));
  return opening && opening.minutes < minutesSinceMidnightOf(opening.date, until) ? stopped : null;
}

/** Whether a cut that starts in so many minutes would start after the store has closed. */
export function startsAfterClosing(hours: OpenHours, now: WallClock, inMinutes: number, holidays: Holidays): boolean {
  const start = now.minutes + inMinutes;
  const days = Math.floor(start / MINUTES_PER_DAY);
  const minutes = start - days * MINUTES_PER_DAY;
  return !isWithin(tradingSpans(hours, addDays(now.date, days), holidays), minutes);
}
