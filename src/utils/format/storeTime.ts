import moment from 'moment';
import type { HoursRange } from '#domain/openHours';
import { MINUTES_PER_DAY, toClockTime, toMinutes, type WallClock } from '#domain/time';
import { strings } from '../strings';

/** "Tue 5 Jan". A store's calendar date is never shifted into the phone's zone. */
export const formatStoreDate = (date: string): string => moment.utc(date).format('ddd D MMM');

/** 0 gives "Sunday". */
export const formatWeekday = (weekday: number): string => moment.weekdays(weekday);

/** "14:05" on the store's today, and otherwise with its date. */
export function formatStoreTime({ date, minutes }: WallClock, today: string): string {
  return date === today ? toClockTime(minutes) : `${formatStoreDate(date)} ${toClockTime(minutes)}`;
}

export function formatHoursRange([opens, closes]: HoursRange): string {
  const overrun = toMinutes(closes) - MINUTES_PER_DAY;
  if (opens === '00:00' && overrun === 0) return strings.map.hours.allDay;
  return `${opens} – ${overrun > 0 ? strings.map.hours.nextDay(toClockTime(overrun)) : closes}`;
}
