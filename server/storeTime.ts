import { SLOT_MINUTES } from '#domain/openHours';
import { addDays, DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { utcOffsetIn } from './zones.ts';

export const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MINUTES;

/** A time by a store's own calendar. */
export interface StoreTime {
  /** Days since 1970-01-01. */
  day: number;
  slot: number;
  /** Since the start of the half hour. */
  minute: number;
}

/** Minutes since 1970. */
export const minuteAt = (atMs: number): number => Math.floor(atMs / MINUTE_MS);

export function storeTimeAt({ timeZone }: { timeZone: string }, atMs: number): StoreTime {
  const minutes = minuteAt(atMs) + utcOffsetIn(timeZone, atMs);
  return {
    day: Math.floor(minutes / MINUTES_PER_DAY),
    slot: Math.floor(minutes / SLOT_MINUTES) % SLOTS_PER_DAY,
    minute: minutes % SLOT_MINUTES,
  };
}

/** Days since 1970-01-01, for a "YYYY-MM-DD" date. */
export const dayNumberOf = (date: string): number => Date.parse(date) / DAY_MS;

export const dateOfDay = (day: number): string => addDays('1970-01-01', day);

/** Midnight by the offset that holds at noon, so that opening hours are right on the day that clocks change. */
export function midnightOf({ timeZone }: { timeZone: string }, day: number): number {
  const utcMidnight = day * MINUTES_PER_DAY * MINUTE_MS;
  const noon = utcMidnight + (MINUTES_PER_DAY / 2 - utcOffsetIn(timeZone, utcMidnight)) * MINUTE_MS;
  return utcMidnight - utcOffsetIn(timeZone, noon) * MINUTE_MS;
}
