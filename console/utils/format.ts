import memoize from 'lodash/memoize';
import type { Minutes } from '#domain/api/waits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { currentWords, t } from './strings';

const formatsOf = memoize((locale: string) => {
  // Calendar dates and months belong to no zone, and parse as UTC.
  const calendar = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return {
    number: new Intl.NumberFormat(locale),
    percent: new Intl.NumberFormat(locale, { style: 'percent' }),
    moment: new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short' }),
    list: new Intl.ListFormat(locale, { type: 'conjunction', style: 'narrow' }),
    language: new Intl.DisplayNames(locale, { type: 'language' }),
    collator: new Intl.Collator(locale, { numeric: true }),
    date: calendar({ dateStyle: 'medium' }),
    month: calendar({ month: 'long', year: 'numeric' }),
    shortMonth: calendar({ month: 'short', year: 'numeric' }),
  };
});
const formats = (): ReturnType<typeof formatsOf> => formatsOf(currentWords().locale);

export const formatNumber = (value: number): string => formats().number.format(value);
/** With exactly so many decimals. `signed` writes a change: +0.3. */
export const formatDecimal = (value: number, decimals = 1, signed = false): string =>
  value.toLocaleString(currentWords().locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    signDisplay: signed ? 'exceptZero' : 'auto',
  });
/** From a share between 0 and 1. */
export const formatPercent = (share: number): string => formats().percent.format(share);
/** In the browser's time zone. */
export const formatMoment = (at: string | number): string => formats().moment.format(new Date(at));
export const formatDate = (date: string): string => formats().date.format(new Date(date));
export const formatMonth = (month: string): string => formats().month.format(new Date(month));
export const formatShortMonth = (month: string): string => formats().shortMonth.format(new Date(month));
export const formatLanguage = (code: string): string => formats().language.of(code) ?? code;
export const formatList = (items: readonly string[]): string => formats().list.format(items);

/** Orders text as people do: 1, 2, 10. */
export const textOrder = (): ((a: string, b: string) => number) => formats().collator.compare;

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('common.justNow');
  if (ageMs < HOUR_MS) return t('common.ago.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.ago.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.ago.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** A wait, as the app words it. */
export function formatMinutes({ low, high }: Minutes): string {
  if (high === 0) return t('common.minutes.none');
  return low === high ? t('common.minutes.about', { minutes: high }) : t('common.minutes.range', { low, high });
}

/** A typed number, full-width digits included. Blank or unreadable text gives NaN, never 0. */
export function parseNumber(typed: string | number): number {
  const plain = String(typed).normalize('NFKC').trim();
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
