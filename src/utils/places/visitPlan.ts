import type { ForecastSlot } from '#domain/api/waits';
import { crowdOf } from '#domain/liveWait';
import { entrySpans, openSlotsOnDate, SLOT_MINUTES, type Holidays, type OpenHours } from '#domain/openHours';
import { addDays, minutesSinceMidnightOf, toClockTime, toMinutes, type WallClock } from '#domain/time';

const DAYS_OFFERED = 14;
const QUIET_TIMES_SHOWN = 3;
const QUIET_TIMES_APART_MINUTES = 90;
const DAYTIME = { from: '07:00', to: '23:00' };

/** Today and the 13 days after it. */
export function plannableDates(today: string): string[] {
  return Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(today, days));
}

/** What decides when a store can be visited. */
export interface StoreCalendar {
  hours: OpenHours;
  holidays: Holidays;
  now: WallClock;
  /** Entry is stopped until then. */
  stoppedUntil?: WallClock;
}

/** A half hour in which a store takes customers. */
export interface VisitSlot {
  time: string;
  /** Later than `time` where the store opens part of the way through. */
  from: string;
  state: 'passed' | 'running' | 'ahead';
}

export function visitSlotsOn(date: string, { hours, holidays, now, stoppedUntil }: StoreCalendar): VisitSlot[] {
  const reopens = stoppedUntil ? minutesSinceMidnightOf(date, stoppedUntil) : -Infinity;
  const spans = entrySpans(hours, date, holidays).map(([from, to]) => [Math.max(from, reopens), to] as const);
  const elapsed = date === now.date ? now.minutes : -1;
  return openSlotsOnDate(hours, date, holidays).map((time) => {
    const [start, end] = [toMinutes(time), toMinutes(time) + SLOT_MINUTES];
    const usable = spans.find(([from, to]) => from < end && Math.max(start, from, elapsed) < Math.min(end, to));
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

/** The slots in the lowest third of their span that are not Busy, lowest first. */
function lullsOf<Slot extends ForecastSlot>(slots: readonly Slot[], seats: number): Slot[] {
  const counts = slots.map(({ waiting }) => waiting);
  const ceiling = (2 * Math.min(...counts) + Math.max(...counts)) / 3;
  return slots
    .filter(({ waiting }) => waiting <= ceiling && crowdOf(waiting, seats) !== 'busy')
    .sort((a, b) => a.waiting - b.waiting || a.high - b.high);
}

const isByDay = ({ time }: ForecastSlot): boolean => DAYTIME.from <= time && time < DAYTIME.to;

/**
 * Up to three times worth suggesting, in time order, far enough apart to be real alternatives. Few can come at night,
 * so the day's lulls are judged among themselves, and leave the night one place.
 */
export function quietestTimes<Slot extends ForecastSlot>(slots: readonly Slot[], seats: number): Slot[] {
  const [lulls, byDay] = [lullsOf(slots, seats), lullsOf(slots.filter(isByDay), seats)];
  const chosen: Slot[] = [];
  for (const slot of byDay.length > 0 ? [...lulls.slice(0, 1), ...byDay] : lulls) {
    const isApart = ({ time }: Slot): boolean =>
      Math.abs(toMinutes(time) - toMinutes(slot.time)) >= QUIET_TIMES_APART_MINUTES;
    if (chosen.every(isApart)) chosen.push(slot);
  }
  return chosen.slice(0, QUIET_TIMES_SHOWN).sort((a, b) => toMinutes(a.time) - toMinutes(b.time));
}
