import moment from 'moment';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toClockTime } from '#domain/time';
import { plural } from '../strings/plural';

/** "2027-01" gives "January 2027". */
export const formatMonth = (month: string): string => moment(month, 'YYYY-MM').format('MMMM YYYY');

/** "Thu 4 Feb", in the device's zone. */
export const formatDay = (at: string | number): string => moment(at).format('ddd D MMM');

/** "59:07". It rounds up, so that "00:00" is never shown while there is time left. */
export const formatCountdown = (leftMs: number): string => toClockTime(Math.ceil(leftMs / SECOND_MS));

/** "6 days", "5 hours", "12 minutes". */
export function formatTimeLeft(leftMs: number): string {
  if (leftMs >= DAY_MS) return plural(Math.floor(leftMs / DAY_MS), 'day');
  if (leftMs >= 2 * HOUR_MS) return plural(Math.floor(leftMs / HOUR_MS), 'hour');
  return plural(Math.ceil(leftMs / MINUTE_MS), 'minute');
}
