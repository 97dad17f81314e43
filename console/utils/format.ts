import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { strings } from './strings';

const LOCALE = 'en-GB';

const numbers = new Intl.NumberFormat(LOCALE);
const moments = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
const ages = new Intl.RelativeTimeFormat(LOCALE);
// Calendar dates and months belong to no zone, and parse as UTC.
const dates = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
const months = new Intl.DateTimeFormat(LOCALE, { month: 'long', year: 'numeric', timeZone: 'UTC' });
const shortMonths = new Intl.DateTimeFormat(LOCALE, { month: 'short', year: 'numeric', timeZone: 'UTC' });

export const formatNumber = (value: number): string => numbers.format(value);
/** In the browser's time zone. */
export const formatMoment = (at: string | number): string => moments.format(new Date(at));
export const formatDate = (date: string): string => dates.format(new Date(date));
export const formatMonth = (month: string): string => months.format(new Date(month));
export const formatShortMonth = (month: string): string => shortMonths.format(new Date(month));

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return strings.common.justNow;
  if (ageMs < HOUR_MS) return ages.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
  if (ageMs < DAY_MS) return ages.format(-Math.floor(ageMs / HOUR_MS), 'hour');
  return ages.format(-Math.floor(ageMs / DAY_MS), 'day');
}

/** A typed number, full-width digits included. Blank or unreadable text gives NaN, never 0. */
export function parseNumber(typed: string | number): number {
  const plain = String(typed).normalize('NFKC').trim();
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
