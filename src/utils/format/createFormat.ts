import moment from 'moment';
import type { Language } from '#domain/languages';
import type { HoursRange } from '#domain/openHours';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  SECOND_MS,
  toClockTime,
  toMinutes,
  type WallClock,
} from '#domain/time';
import type { T } from '../strings/catalogues';

/** An instant is shown in the device's zone. A calendar date, "YYYY-MM-DD", is shown as it is. */
type When = string | number;

export interface Format {
  /** "Thu 4 Feb". */
  day(when: When): string;
  /** "4 Feb 2027". */
  date(when: When): string;
  /** "Thu 4". */
  dayOfMonth(when: When): string;
  /** "2027-01" gives "January 2027". */
  month(month: string): string;
  /** 0 gives "Sunday". */
  weekday(weekday: number): string;
  /** "14:05" on the store's today, and otherwise with its date. */
  storeTime(clock: WallClock, today: string): string;
  hoursRange(range: HoursRange): string;
  /** "just now", "12 min ago", "3 hours ago", "2 days ago". */
  age(ageMs: number): string;
  /** "6 days", "5 hours", "12 minutes". */
  timeLeft(leftMs: number): string;
  /** "59:07". It rounds up, so that "00:00" is never shown while there is time left. */
  countdown(leftMs: number): string;
  /** "350 m", "1.2 km", "48 km": no finer than a phone's fix. */
  distance(metres: number): string;
  number(value: number): string;
  list(items: readonly string[]): string;
}

/** Names and patterns come from the catalogue, since what `Intl` gives on Hermes differs from phone to phone. */
export function createFormat(language: Language, t: T): Format {
  const locale = `catalogue-${language}`;
  const names = (kind: 'months' | 'monthsShort' | 'weekdays' | 'weekdaysShort'): string[] =>
    t(`formats.names.${kind}`).split(' ');
  const globalLocale = moment.locale();
  moment.defineLocale(locale, {
    months: names('months'),
    monthsShort: names('monthsShort'),
    weekdays: names('weekdays'),
    weekdaysShort: names('weekdaysShort'),
  });
  // Defining a locale also makes it moment's default.
  moment.locale(globalLocale);

  const byPattern = (pattern: 'day' | 'date' | 'dayOfMonth' | 'month') => (when: When) =>
    moment(when)
      .locale(locale)
      .format(t(`formats.patterns.${pattern}`));
  const day = byPattern('day');
  const number = (value: number): string => String(value).replace('.', t('formats.decimalMark'));

  return {
    day,
    date: byPattern('date'),
    dayOfMonth: byPattern('dayOfMonth'),
    month: byPattern('month'),
    weekday: (weekday) => names('weekdays')[weekday] ?? '',
    storeTime({ date, minutes }, today) {
      const time = toClockTime(minutes);
      return date === today ? time : t('formats.dayAndTime', { day: day(date), time });
    },
    hoursRange([opens, closes]) {
      const overrun = toMinutes(closes) - MINUTES_PER_DAY;
      if (opens === '00:00' && overrun === 0) return t('formats.allDay');
      if (overrun > 0) return t('formats.hoursOvernight', { opens, closes: toClockTime(overrun) });
      return t('formats.hoursRange', { opens, closes });
    },
    age(ageMs) {
      if (ageMs < MINUTE_MS) return t('formats.justNow');
      if (ageMs < HOUR_MS) return t('formats.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('formats.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
      return t('formats.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
    timeLeft(leftMs) {
      if (leftMs >= DAY_MS) return t('formats.days', { count: Math.floor(leftMs / DAY_MS) });
      if (leftMs >= 2 * HOUR_MS) return t('formats.hours', { count: Math.floor(leftMs / HOUR_MS) });
      return t('formats.minutes', { count: Math.ceil(leftMs / MINUTE_MS) });
    },
    countdown: (leftMs) => toClockTime(Math.ceil(leftMs / SECOND_MS)),
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      if (rounded < 1000) return t('formats.metres', { length: rounded });
      return t('formats.kilometres', { length: number(Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))) });
    },
    number,
    list: (items) => items.join(t('formats.listSeparator')),
  };
}
