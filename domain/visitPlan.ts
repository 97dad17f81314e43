import type { ForecastSlot } from './api/waits.ts';
import { openSlotsOnDate, SLOT_MINUTES, type OpenHours } from './openHours.ts';
import { addDays, toMinutes, type WallClock } from './time.ts';

const DAYS_OFFERED = 14;
const QUIET_TIMES_SHOWN = 3;
const QUIET_TIMES_APART_MINUTES = 90;

/** Today and the 13 days after it. */
export function plannableDates(today: string): string[] {
  return Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(today, days));
}

/** The slot that is running has not passed. */
export function hasPassed(date: string, time: string, now: WallClock): boolean {
  return date === now.date ? toMinutes(time) + SLOT_MINUTES <= now.minutes : date < now.date;
}

export interface VisitPlan {
  date: string;
  /** Every slot in which the store is open that day. */
  times: string[];
  /** Null when the store is closed all day. */
  time: string | null;
}

/** The first day from `from` on which a visit is still possible. */
export function nextOpenDate(hours: OpenHours, now: WallClock, from: string = now.date): string | undefined {
  return plannableDates(now.date).find(
    (date) => date >= from && openSlotsOnDate(hours, date).some((time) => !hasPassed(date, time, now)),
  );
}

/** Fits a customer's wish to a store: what is left out means "as soon as possible", and a time moves to the nearest slot. */
export function planVisit(hours: OpenHours, now: WallClock, wish: { date?: string; time?: string }): VisitPlan {
  const date = plannableDates(now.date).find((day) => day === wish.date) ?? nextOpenDate(hours, now) ?? now.date;
  const times = openSlotsOnDate(hours, date);
  const wished = wish.time ? toMinutes(wish.time) : now.minutes - (now.minutes % SLOT_MINUTES);
  const ahead = times.filter((time) => !hasPassed(date, time, now));
  if (!wish.time && date !== now.date && ahead.every((time) => toMinutes(time) < wished)) {
    return { date, times, time: times[0] ?? null };
  }
  const gap = (time: string): number => Math.abs(toMinutes(time) - wished);
  const candidates = wish.time || ahead.length === 0 ? times : ahead;
  return { date, times, time: [...candidates].sort((a, b) => gap(a) - gap(b))[0] ?? null };
}

/**
 * Up to three times worth suggesting, quietest first. Each is in the lowest third of the day's span, and they are far
 * enough apart to be real alternatives.
 */
export function quietestTimes(slots: readonly ForecastSlot[]): ForecastSlot[] {
  const counts = slots.map(({ waiting }) => waiting);
  const ceiling = (2 * Math.min(...counts) + Math.max(...counts)) / 3;
  const chosen: ForecastSlot[] = [];
  for (const slot of [...slots].sort((a, b) => a.waiting - b.waiting || a.high - b.high)) {
    const isApart = ({ time }: ForecastSlot): boolean =>
      Math.abs(toMinutes(time) - toMinutes(slot.time)) >= QUIET_TIMES_APART_MINUTES;
    if (slot.waiting <= ceiling && chosen.every(isApart)) chosen.push(slot);
  }
  return chosen.slice(0, QUIET_TIMES_SHOWN);
}
