import { LRUCache } from 'lru-cache';
import moment from 'moment';
import { problem } from '#domain/api/importProblems';
import type { DateOrder } from '#domain/importFields';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { utcOffsetIn } from '../zones.ts';
import { plain } from './cells.ts';
import { attempt, CellError } from './errors.ts';

/** moment's strict formats, for a date whose three parts have a space between them. */
const FORMATS = {
  unambiguous: ['YYYY M D', 'D MMM YYYY', 'D MMMM YYYY', 'D MMM YY', 'MMM D YYYY', 'MMMM D YYYY'],
  dayFirst: ['D M YYYY', 'D M YY'],
  monthFirst: ['M D YYYY', 'M D YY'],
};
const OUT_OF_ORDER = { yearFirst: 'year_not_first', dayFirst: 'day_not_first', monthFirst: 'month_not_first' } as const;
const TIME_YEARS = { min: '2000', max: '2099' };

const PART = String.raw`(\d{1,4}(?!\d)|[a-z]{3,9}(?![a-z]))(?:st|nd|rd|th)?`;
const THREE_PARTS = new RegExp(String.raw`^${PART}[-/., ]*${PART}[-/., ]*(\d{1,4})(?!\d)(.*)$`, 'i');
const JAPANESE = /^(\d{4}) ?年 ?(\d\d?) ?月 ?(\d\d?)(?!\d)日?(.*)$/;
/** 令和9年2月11日 or R9.2.11. An era's first year is written 元. */
const ERA_YEAR = /^(?:(?<reiwa>令和|R)|平成|H) ?\.?(?<year>\d\d?|元)(?= ?[-/.年])/i;
const YEAR_BEFORE = { reiwa: 2018, heisei: 1988 };
const COMPACT = /^(\d{4})(\d\d)(\d\d)(.*)$/;
const WITHOUT_YEAR = /^\d\d?[/月]\d\d?日?$/;
const YEAR_LAST = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)(?!\d)/;
const WEEKDAY =
  /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*[., ]+| ?\(([日月火水木金土](?:曜日?)?(?:・?[祝休]日?)?|[a-z]{3})\)/i;
const CLOCK =
  /^(?:(?<before>午前|午後|[ap]\.?m\.?) ?)?(?<h>\d\d?)(?:(?<mark>[:.]?)(?<m>\d\d)(?:\k<mark>(?<s>\d\d)(?:[.,]\d+)?|分)?|h(?<hm>\d\d)?|時(?:(?<half>半)|(?<jm>\d\d?)分?(?:(?<js>\d\d?)秒)?)?)?(?: ?(?<after>[ap])\.?m\.?)?$/i;
const OFFSET = / ?(?:Z|UTC|GMT|(?<jst>JST)|(?:UTC|GMT)?(?<sign>[+-])(?<h>\d\d?)(?::?(?<m>[0-5]\d))?)$/i;
/** A space before the dash alone, as in "03:30 -05:00", marks an offset. */
const SPAN = /^(?<start>\d\d?:\d\d)(?! -\d) ?(?<mark>[-~〜]) ?(?<end>\d\d?:\d\d)?$/;

export interface DateTime {
  /** The date and time as written, counted as if they were UTC. */
  wallMs: number;
  /** Null when the cell names no offset. */
  utcOffsetMinutes: number | null;
}

/** 0 for "Sunday", "su" or 日. */
export function weekdayNamed(name: string): number {
  const japanese = '日月火水木金土'.indexOf(name.charAt(0));
  return japanese >= 0 ? japanese : WEEKDAYS.findIndex((day) => day.startsWith(name.slice(0, 2).toLowerCase()));
}

/** Milliseconds since midnight, or NaN. moment cannot do this, since timetables write the small hours as 25:00. */
export function toClockMs(text: string): number {
  const parts = CLOCK.exec(text)?.groups;
  if (!parts || (parts.before && parts.after)) return NaN;
  const minutes = parts.half ? 30 : Number(parts.m ?? parts.hm ?? parts.jm ?? 0);
  const seconds = Number(parts.s ?? parts.js ?? 0);
  const halfOfDay = parts.before ?? parts.after;
  let hours = Number(parts.h);
  if (minutes > 59 || seconds > 59 || hours > (halfOfDay ? 12 : 47)) return NaN;
  if (halfOfDay) hours = (hours % 12) + (/^(p|午後)/i.test(halfOfDay) ? 12 : 0);
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** The order that a date such as 31/01/2026 proves, 'either' if it proves none, and undefined if it needs none. */
export function orderShownBy(cell: string): DateOrder | 'either' | undefined {
  const [, first, second, year] = YEAR_LAST.exec(plain(cell).replace(WEEKDAY, '')) ?? [];
  if (!year) return undefined;
  // 31/12/26 may start with its year, but 12/31/26 has no other reading.
  if (Number(first) > 12) return year.length === 4 ? 'dayFirst' : 'either';
  return Number(second) > 12 ? 'monthFirst' : 'either';
}

/** The years that a date such as 26/12/01 could be in. */
export function twoDigitYearsOf(cell: string): { first: number; last: number } | undefined {
  const [, first, , last] = YEAR_LAST.exec(plain(cell).replace(WEEKDAY, '')) ?? [];
  return last?.length === 2 ? { first: 2000 + Number(first), last: 2000 + Number(last) } : undefined;
}

function withWesternYear(text: string): string {
  const { reiwa, year } = ERA_YEAR.exec(text)?.groups ?? {};
  return year ? text.replace(ERA_YEAR, String(YEAR_BEFORE[reiwa ? 'reiwa' : 'heisei'] + (Number(year) || 1))) : text;
}

function formatsFor(cell: string, [first, second, year]: string[], order?: DateOrder): DateOrder | 'unambiguous' {
  const shown = orderShownBy(cell);
  if (!shown) return 'unambiguous';
  if (order === 'yearFirst' && year?.length === 4) throw new CellError(problem(OUT_OF_ORDER[order], { cell }));
  if (shown === 'either') {
    if (!order && year?.length !== 4) throw new CellError(problem('ambiguous_year', { cell }));
    if (!order && Number(first) !== Number(second)) throw new CellError(problem('ambiguous_date', { cell }));
    return order ?? 'dayFirst';
  }
  if (!order || order === shown) return shown;
  throw new CellError(problem(OUT_OF_ORDER[order], { cell }));
}

/** moment takes tens of microseconds, and a history names each day thousands of times. */
const days = new LRUCache<string, moment.Moment>({ max: 2000 });

function splitDate(cell: string, order?: DateOrder): { day: moment.Moment; rest: string } {
  const written = plain(cell);
  const weekday = WEEKDAY.exec(written);
  const text = withWesternYear(written.replace(WEEKDAY, ' ').trim());
  const [, first = '', second = '', third = '', rest = ''] =
    JAPANESE.exec(text) ?? COMPACT.exec(text) ?? THREE_PARTS.exec(text) ?? [];
  const shown = formatsFor(cell, [first, second, third], order);
  const [lead, formats] = shown === 'yearFirst' ? [`20${first}`, 'unambiguous' as const] : [first, shown];
  const date = `${lead} ${second} ${third}`.replace(/\b0(?=\d )|(?<=^\d{4} \d+ )0|(?<=sep)t\b/gi, '');
  const day = days.get(formats + date) ?? moment.utc(date, FORMATS[formats], 'en', true);
  days.set(formats + date, day);
  if (!day.isValid()) {
    if (/^\d{5}([.,]\d+)?$/.test(text)) throw new CellError(problem('date_as_number', { cell }));
    if (WITHOUT_YEAR.test(text)) throw new CellError(problem('no_year', { cell }));
    throw new CellError(problem(day.invalidAt() >= 0 ? 'not_in_calendar' : 'not_a_date', { cell }));
  }
  if (weekday && weekdayNamed(weekday[1] ?? weekday[2] ?? '') !== day.day()) {
    throw new CellError(problem('wrong_weekday', { cell }));
  }
  return { day, rest: rest.replace(/^[T,_ ]+(at )?/i, '') };
}

/** Gives "YYYY-MM-DD". */
export function parseDate(cell: string, order?: DateOrder): string {
  const { day, rest } = splitDate(cell, order);
  if (rest !== '' && toClockMs(rest) !== 0) throw new CellError(problem('not_a_date', { cell }));
  return day.format('YYYY-MM-DD');
}

/** Whether a cell is meant as a date, even if it is not a sound one. */
export function isDate(cell: string): boolean {
  let isMeant = true;
  attempt(
    () => parseDate(cell),
    ({ code }) => (isMeant = code !== 'not_a_date' && code !== 'date_as_number'),
  );
  return isMeant;
}

/**
 * A span counts from its start. "10:00-12:00" is also how ISO 8601 writes UTC−12, so it is refused unless ISO's "T"
 * comes before it, or `timeZone` has that offset and makes both readings the same.
 */
export function parseDateTime(cell: string, order?: DateOrder, timeZone?: string): DateTime {
  if (/^1\d{9}(\d{3})?$/.test(cell)) return { wallMs: Number(cell.padEnd(13, '0')), utcOffsetMinutes: 0 };
  const { day, rest } = splitDate(cell, order);
  if (day.year() < Number(TIME_YEARS.min) || day.year() > Number(TIME_YEARS.max)) {
    throw new CellError(problem('year_out_of_range', { cell, ...TIME_YEARS }));
  }
  if (rest === '') throw new CellError(problem('no_time_of_day', { cell }));

  const { start = '', mark, end = '' } = SPAN.exec(rest)?.groups ?? {};
  const endMs = toClockMs(end);
  const isSpan = mark !== undefined && (mark !== '-' || !(endMs <= 12 * HOUR_MS));
  const offset = isSpan ? null : OFFSET.exec(rest);
  const wallMs = day.valueOf() + toClockMs(isSpan ? start : rest.slice(0, offset?.index));
  const { jst, sign, h = 0, m = 0 } = offset?.groups ?? {};
  const minutes = jst ? 9 * 60 : (sign === '-' ? -1 : 1) * (Number(h) * 60 + Number(m));
  const mayBeSpan = !isSpan && (endMs === 0 || endMs > toClockMs(start)) && !/\dT\d/.test(cell);
  if (mayBeSpan && !(timeZone && offset && utcOffsetIn(timeZone, wallMs - minutes * MINUTE_MS) === minutes)) {
    throw new CellError(problem('span_or_offset', { cell }));
  }
  if (Number.isNaN(wallMs) || minutes > 14 * 60 || minutes < -12 * 60) {
    throw new CellError(problem('not_a_time', { cell, part: rest }));
  }
  return { wallMs, utcOffsetMinutes: offset ? minutes : null };
}
