import type { ForecastSlot } from '#domain/api/waits';
import { crowdOf } from '#domain/liveWait';
import { entrySpans, openSlotsOnDate, SLOT_MINUTES, type Holidays, type OpenHours } from '#domain/openHours';
import { addDays, toClockTime, toMinutes, type WallClock } from '#domain/time';

const DAYS_OFFERED = 14;
const QUIET_TIMES_SHOWN = 3;
const QUIET_TIMES_APART_MINUTES = 90;

/** Today and the 13 days after it. */
export function plannableDates(today: string): string[] {
  return Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(today, days));
}

/** What decides when a store can be visited. */
export interface StoreCalendar {
  hours: OpenHours;
  holidays: Holidays;
  now: WallClock;
}

/** A half hour in which a store takes customers. */
export interface VisitSlot {
  time: string;
  /** Later than `time` where the store opens part of the way through. */
  from: string;
  state: 'passed' | 'running' | 'ahead';
}

export function visitSlotsOn(date: string, { hours, holidays, now }: StoreCalendar): VisitSlot[] {
  const spans = entrySpans(hours, date, holidays);
  const elapsed = date === now.date ? now.minutes : -1;
  return openSlotsOnDate(hours, date, holidays).map((time) => {
    const [start, end] = [toMinutes(time), toMinutes(time) + SLOT_MINUTES];
    const usable = spans.find(([from, to]) => from < end && Math.max(start, elapsed) < Math.min(end, to));
    if (!usable) return { time, from: time, state: 'passed' };
    const from = Math.max(start, usable[0]);
    return { time, from: toClockTime(from), state: from <= elapsed ? 'running' : 'ahead' };
  });
}

export const isStillPossible = ({ state }: VisitSlot): boolean => state !== 'passed';

/** The first day from `from` on which a visit is still possible. */
export function nextOpenDate(calendar: StoreCalendar, from: string = calendar.now.date): string | undefined {
  return plannableDates(calendar.now.date).find(
    (date) => date >= from && visitSlotsOn(date, calendar).some(isStillPossible),
  );
}

export interface Wish {
  date?: string;
  time?: string;
}

export interface VisitPlan {
  date: string;
  slots: VisitSlot[];
  /** Undefined when the store is closed all day, or for the rest of it. */
  chosen: VisitSlot | undefined;
}

/** Fits a customer's wish to a store: what is left out means "as soon as possible", and a time moves to the nearest slot. */
export function planVisit(calendar: StoreCalendar, wish: Wish): VisitPlan {
  const { now } = calendar;
  const date = plannableDates(now.date).find((day) => day === wish.date) ?? nextOpenDate(calendar) ?? now.date;
  const slots = visitSlotsOn(date, calendar);
  const possible = slots.filter(isStillPossible);
  const wished = wish.time ? toMinutes(wish.time) : now.minutes - (now.minutes % SLOT_MINUTES);
  if (!wish.time && possible.every(({ time }) => toMinutes(time) < wished)) return { date, slots, chosen: possible[0] };
  const gap = ({ time }: VisitSlot): number => Math.abs(toMinutes(time) - wished);
  return { date, slots, chosen: possible.sort((a, b) => gap(a) - gap(b))[0] };
}

/**
 * Up to three times worth suggesting, in time order. Each is in the lowest third of the day's span and is not Busy, and
 * they are far enough apart to be real alternatives.
 */
export function quietestTimes<Slot extends ForecastSlot>(slots: readonly Slot[], seats: number): Slot[] {
  const counts = slots.map(({ waiting }) => waiting);
  const ceiling = (2 * Math.min(...counts) + Math.max(...counts)) / 3;
  const chosen: Slot[] = [];
  for (const slot of [...slots].sort((a, b) => a.waiting - b.waiting || a.high - b.high)) {
    const isApart = ({ time }: Slot): boolean =>
      Math.abs(toMinutes(time) - toMinutes(slot.time)) >= QUIET_TIMES_APART_MINUTES;
    if (slot.waiting <= ceiling && crowdOf(slot.waiting, seats) !== 'busy' && chosen.every(isApart)) chosen.push(slot);
  }
  return chosen.slice(0, QUIET_TIMES_SHOWN).sort((a, b) => toMinutes(a.time) - toMinutes(b.time));
}
