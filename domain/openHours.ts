import { addDays, MINUTES_PER_DAY, toClockTime, toMinutes, weekdayOf, type WallClock } from './time.ts';
import { WEEKDAYS, type Weekday } from './vocabulary.ts';

export const SLOT_MINUTES = 30;

/** Opening and closing time. A closing time of "25:00" is 01:00 the next day. */
export type HoursRange = [opens: string, closes: string];

export interface OpenHours {
  weekly: Record<Weekday, HoursRange[]>;
  closed: string[];
}

type Span = [from: number, to: number];

function rangesOn(hours: OpenHours, weekday: number): HoursRange[] {
  return hours.weekly[WEEKDAYS[weekday % 7] as Weekday];
}

/** The open minutes of one calendar day: its own ranges, and what runs over from the night before. */
function spansOf(own: HoursRange[], nightBefore: HoursRange[]): Span[] {
  const shifted = (ranges: HoursRange[], by: number): Span[] =>
    ranges.map(([opens, closes]) => [toMinutes(opens) + by, toMinutes(closes) + by]);
  return [...shifted(nightBefore, -MINUTES_PER_DAY), ...shifted(own, 0)];
}

function spansOnDate(hours: OpenHours, date: string): Span[] {
  const trading = (day: string): HoursRange[] => (hours.closed.includes(day) ? [] : rangesOn(hours, weekdayOf(day)));
  return spansOf(trading(date), trading(addDays(date, -1)));
}

function slotsWithin(spans: Span[]): string[] {
  const slots: string[] = [];
  for (let start = 0; start < MINUTES_PER_DAY; start += SLOT_MINUTES) {
    if (spans.some(([from, to]) => from < start + SLOT_MINUTES && start < to)) slots.push(toClockTime(start));
  }
  return slots;
}

/** Start times of the slots in which the store is open on an ordinary such weekday. */
export function openSlotsOnWeekday(hours: OpenHours, weekday: number): string[] {
  return slotsWithin(spansOf(rangesOn(hours, weekday), rangesOn(hours, weekday + 6)));
}

/** As `openSlotsOnWeekday`, with closed dates taken into account. */
export function openSlotsOnDate(hours: OpenHours, date: string): string[] {
  return slotsWithin(spansOnDate(hours, date));
}

export function isOpenAt(hours: OpenHours, { date, minutes }: WallClock): boolean {
  return spansOnDate(hours, date).some(([from, to]) => from <= minutes && minutes < to);
}

export function sameHoursEveryDay(ranges: HoursRange[]): OpenHours['weekly'] {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, ranges])) as OpenHours['weekly'];
}

/** When an open store next closes, or a closed one next opens. Null if that is more than a week away. */
export function nextOpenChange(hours: OpenHours, now: WallClock): WallClock | null {
  const isOpen = isOpenAt(hours, now);
  for (let days = 0; days <= WEEKDAYS.length; days++) {
    const date = addDays(now.date, days);
    const minutes = [0, ...spansOnDate(hours, date).flat()]
      .filter((edge) => edge > (days === 0 ? now.minutes : -1) && edge < MINUTES_PER_DAY)
      .sort((a, b) => a - b)
      .find((edge) => isOpenAt(hours, { date, minutes: edge }) !== isOpen);
    if (minutes !== undefined) return { date, minutes };
  }
  return null;
}
