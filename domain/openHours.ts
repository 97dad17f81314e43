import { addDays, MINUTES_PER_DAY, toClockTime, toMinutes, weekdayOf, type WallClock } from './time.ts';
import { DAYS_FROM_MONDAY, WEEKDAYS, type Weekday } from './vocabulary.ts';

export const SLOT_MINUTES = 30;

/** Opening and closing time. A closing time of "25:00" is 01:00 the next day. */
export type HoursRange = [opens: string, closes: string];

/** In a list of a weekday's places in the month, the last one, whether that is the fourth or the fifth. */
export const LAST_WEEK = -1;
export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5, LAST_WEEK] as const;

/** `{ tue: [2, 3] }` is each second and third Tuesday. */
export type MonthlyDaysOff = Partial<Record<Weekday, number[]>>;

export interface OpenHours {
  weekly: Record<Weekday, HoursRange[]>;
  closed: string[];
  /** On the chain's public holidays. Without it the weekday's hours apply, and an empty list means closed. */
  holiday?: HoursRange[];
  /** A weekly day off stays closed when it is a holiday, which `holiday` would otherwise open. */
  keepDaysOff?: boolean;
  /** Hours for single dates. */
  dates?: Record<string, HoursRange[]>;
  monthlyDaysOff?: MonthlyDaysOff;
  /** How long before each closing the last customer is taken. */
  lastEntryMinutes?: number;
}

/** One by one, from Monday to Sunday. */
export const monthlyDaysIn = (daysOff: MonthlyDaysOff): { day: Weekday; week: number }[] =>
  DAYS_FROM_MONDAY.flatMap((day) => (daysOff[day] ?? []).map((week) => ({ day, week })));

/** The dates in the chain's calendar. */
export type Holidays = ReadonlySet<string>;

type Span = [from: number, to: number];

const rangesOnWeekday = (hours: OpenHours, weekday: number): HoursRange[] =>
  hours.weekly[WEEKDAYS[weekday % 7] as Weekday];

export function isMonthlyDayOff({ monthlyDaysOff }: OpenHours, date: string): boolean {
  const weeks = monthlyDaysOff?.[WEEKDAYS[weekdayOf(date)] as Weekday];
  if (!weeks) return false;
  const isLast = addDays(date, WEEKDAYS.length).slice(0, 7) !== date.slice(0, 7);
  return weeks.includes(Math.ceil(Number(date.slice(8)) / WEEKDAYS.length)) || (isLast && weeks.includes(LAST_WEEK));
}

/** The periods that start on a date. The first of these rules that applies decides. */
export function rangesOnDate(hours: OpenHours, date: string, holidays: Holidays): HoursRange[] {
  if (hours.closed.includes(date)) return [];
  const own = hours.dates?.[date];
  if (own) return own;
  if (isMonthlyDayOff(hours, date)) return [];
  const usual = rangesOnWeekday(hours, weekdayOf(date));
  const staysClosed = hours.keepDaysOff && usual.length === 0;
  return hours.holiday && holidays.has(date) && !staysClosed ? hours.holiday : usual;
}

/** The weekly days off that the holiday hours open, unless `keepDaysOff` is set. */
export function daysOffWithHolidayHours({ weekly, holiday }: Pick<OpenHours, 'weekly' | 'holiday'>): Weekday[] {
  return holiday?.length ? DAYS_FROM_MONDAY.filter((day) => weekly[day].length === 0) : [];
}

function spansOf(ranges: HoursRange[], daysLater: number): Span[] {
  const shift = daysLater * MINUTES_PER_DAY;
  return ranges.map(([opens, closes]) => [toMinutes(opens) + shift, toMinutes(closes) + shift]);
}

const byStart = (a: Span, b: Span): number => a[0] - b[0];

/** Periods that touch are one, so a store that is open round the clock has no last entry at midnight. */
export function joined(spans: Span[]): Span[] {
  const whole: Span[] = [];
  for (const [from, to] of spans.sort(byStart)) {
    const last = whole[whole.length - 1];
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else whole.push([from, to]);
  }
  return whole;
}

/** From opening to closing, in minutes since a date's midnight, with what runs over from the night before. */
export function tradingSpans(hours: OpenHours, date: string, holidays: Holidays): Span[] {
  const days = hours.lastEntryMinutes ? [-1, 0, 1] : [-1, 0];
  return joined(days.flatMap((day) => spansOf(rangesOnDate(hours, day ? addDays(date, day) : date, holidays), day)));
}

/** As `tradingSpans`, but each ends at its last entry. */
export function entrySpans(hours: OpenHours, date: string, holidays: Holidays): Span[] {
  return tradingSpans(hours, date, holidays)
    .map(([from, to]): Span => [from, to - (hours.lastEntryMinutes ?? 0)])
    .filter(([from, to]) => from < to);
}

export const isWithin = (spans: Span[], at: number): boolean => spans.some(([from, to]) => from <= at && at < to);

function slotsWithin(spans: Span[]): string[] {
  const slots: string[] = [];
  for (let start = 0; start < MINUTES_PER_DAY; start += SLOT_MINUTES) {
    if (spans.some(([from, to]) => from < start + SLOT_MINUTES && start < to)) slots.push(toClockTime(start));
  }
  return slots;
}

/** Start times of the slots in which the store is open, up to closing, on an ordinary such weekday. */
export function openSlotsOnWeekday(hours: OpenHours, weekday: number): string[] {
  return slotsWithin([
    ...spansOf(rangesOnWeekday(hours, weekday + 6), -1),
    ...spansOf(rangesOnWeekday(hours, weekday), 0),
  ]);
}

/** Start times of the slots of a date in which the store takes customers. */
export function openSlotsOnDate(hours: OpenHours, date: string, holidays: Holidays): string[] {
  return slotsWithin(entrySpans(hours, date, holidays));
}

/** Whether the store takes customers, which it does up to its last entry. */
export function isOpenAt(hours: OpenHours, { date, minutes }: WallClock, holidays: Holidays): boolean {
  return isWithin(entrySpans(hours, date, holidays), minutes);
}

/** Still cutting, but taking nobody new. */
export function isPastLastEntry(hours: OpenHours, now: WallClock, holidays: Holidays): boolean {
  return isWithin(tradingSpans(hours, now.date, holidays), now.minutes) && !isOpenAt(hours, now, holidays);
}

export function sameHoursEveryDay(ranges: HoursRange[]): OpenHours['weekly'] {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, ranges])) as OpenHours['weekly'];
}

/** When an open store next stops taking customers, or a closed one opens. Null if that is more than a week away. */
export function nextOpenChange(hours: OpenHours, now: WallClock, holidays: Holidays): WallClock | null {
  const isOpen = isOpenAt(hours, now, holidays);
  for (let days = 0; days <= WEEKDAYS.length; days++) {
    const date = addDays(now.date, days);
    const spans = entrySpans(hours, date, holidays);
    const minutes = [0, ...spans.flat()]
      .filter((edge) => edge > (days === 0 ? now.minutes : -1) && edge < MINUTES_PER_DAY)
      .find((edge) => isWithin(spans, edge) !== isOpen);
    if (minutes !== undefined) return { date, minutes };
  }
  return null;
}

/** A weekday, "holiday" or a date, with the periods that it is given and those of the days on either side. */
type DayInContext = [day: string, before: HoursRange[], own: HoursRange[], after: HoursRange[]];

function daysOf(hours: OpenHours): DayInContext[] {
  const on = (weekday: number): HoursRange[] => rangesOnWeekday(hours, weekday);
  const near = (date: string, days: number): HoursRange[] => rangesOnDate(hours, addDays(date, days), new Set());
  return [
    ...WEEKDAYS.map((day, weekday): DayInContext => [day, on(weekday + 6), on(weekday), on(weekday + 1)]),
    ['holiday', [], hours.holiday ?? [], []],
    ...Object.entries(hours.dates ?? {}).map(([date, own]): DayInContext => [date, near(date, -1), own, near(date, 1)]),
  ];
}

/** The weekdays, "holiday" and dates with a period that starts before another has ended, which may be the night before's. */
export function overlappingDays(hours: OpenHours): string[] {
  const overlap = ([, before, own]: DayInContext): boolean =>
    [...joined(spansOf(before, -1)), ...spansOf(own, 0).sort(byStart)].some(
      ([from], index, spans) => index > 0 && from < spans[index - 1]![1],
    );
  return daysOf(hours)
    .filter(overlap)
    .map(([day]) => day);
}

/** Whether some period's last entry comes no later than its opening, so that it would take nobody. */
export function isLastEntryTooEarly(hours: OpenHours): boolean {
  const { lastEntryMinutes } = hours;
  if (!lastEntryMinutes) return false;
  return daysOf(hours).some(([, before, own, after]) =>
    joined([...spansOf(before, -1), ...spansOf(own, 0), ...spansOf(after, 1)]).some(
      ([from, to]) => from >= 0 && from < MINUTES_PER_DAY && to - from <= lastEntryMinutes,
    ),
  );
}
