import type { DateOrder } from '#domain/importFields';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import { plain } from './cells.ts';
import { CellError, quoted } from './errors.ts';

const YEARS = { min: 2000, max: 2099 };
const MONTHS = 'january february march april may june july august september october november december'.split(' ');

// Each leaves the time of day, if there is one, in `rest`.
const YEAR_FIRST = /^(?<y>\d{4}) ?[-/.年] ?(?<m>\d\d?) ?[-/.月] ?(?<d>\d\d?)(?!\d)日?(?<rest>.*)$/;
const COMPACT = /^(?<y>20\d\d)(?<m>\d\d)(?<d>\d\d)(?<rest>.*)$/;
const DAY_THEN_NAME = /^(?<d>\d\d?)(?:st|nd|rd|th)?[-. ]*(?<m>[a-z]{3,9})[-., ]*(?<y>\d{4}|(?<=-)\d\d)(?<rest>.*)$/i;
const NAME_THEN_DAY = /^(?<m>[a-z]{3,9})[. ]+(?<d>\d\d?)(?:st|nd|rd|th)?[, ]+(?<y>\d{4})(?<rest>.*)$/i;
const YEAR_LAST = /^(?<a>\d\d?)[-/.](?<b>\d\d?)[-/.](?<y>\d{4}|\d\d)(?!\d)(?<rest>.*)$/;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+|\((?:[月火水木金土日]|[a-z]{3})\)/i;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const CLOCK =
  /^(?<before>午前|午後)? ?(?<h>\d\d?)(?:[:.時h]?(?<m>\d\d)分?|時(?<m1>\d)分|時(?<half>半)?)?(?:[:.]?(?<s>\d\d)(?:[.,]\d+)?秒?)? ?(?:(?<after>[ap])\.?m\.?)?$/i;
const OFFSET = / ?(?:(?:Z|UTC|GMT)|(?<jst>JST)|(?:UTC|GMT)?(?<sign>[+-])(?<h>\d\d?)(?::?(?<m>\d\d))?)$/i;

export interface DateTime {
  /** The date and time as written, counted as if they were UTC. */
  wallMs: number;
  /** Null when the cell names no offset. */
  utcOffsetMinutes: number | null;
}

/** Milliseconds since midnight, or NaN. Hours may pass 24, as Japanese timetables write the small hours. */
export function toClockMs(text: string): number {
  const parts = CLOCK.exec(text)?.groups;
  if (!parts) return NaN;
  const minutes = parts.half ? 30 : Number(parts.m ?? parts.m1 ?? 0);
  const seconds = Number(parts.s ?? 0);
  const halfOfDay = parts.before ?? parts.after?.toLowerCase();
  let hours = Number(parts.h);
  if (minutes > 59 || seconds > 59 || hours > (halfOfDay ? 12 : 47)) return NaN;
  if (halfOfDay) hours = (hours % 12) + (halfOfDay === 'p' || halfOfDay === '午後' ? 12 : 0);
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** True for a date whose day and month are both numbers before its year, so that their order matters. */
export function needsDateOrder(cell: string): boolean {
  return YEAR_LAST.test(plain(cell).replace(WEEKDAY, ''));
}

/** What a date such as 31/01/2026 proves about its file: an order, 'either', or null when it proves nothing. */
export function orderShownBy(cell: string): DateOrder | 'either' | null {
  const parts = YEAR_LAST.exec(plain(cell).replace(WEEKDAY, ''))?.groups;
  if (!parts) return null;
  // 31/12/26 may start with its year, but 12/31/26 has no other reading.
  if (parts.y?.length === 2) return Number(parts.a) <= 12 && Number(parts.b) > 12 ? 'monthFirst' : null;
  if (Number(parts.a) > 12) return 'dayFirst';
  return Number(parts.b) > 12 ? 'monthFirst' : 'either';
}

type DateParts = Partial<Record<'y' | 'm' | 'd' | 'rest', string>>;

function yearLastParts(cell: string, text: string, order: DateOrder | undefined): DateParts | undefined {
  const parts = YEAR_LAST.exec(text)?.groups;
  if (!parts) return undefined;
  const { a, b, y, rest } = parts;
  const shown = orderShownBy(text);
  if (!order && shown === null) {
    throw new CellError(`${quoted(cell)} is ambiguous with a two-digit year. Write YYYY-MM-DD, or set the date order.`);
  }
  if (!order && shown === 'either' && Number(a) !== Number(b)) {
    throw new CellError(
      `${quoted(cell)} is ambiguous: the day or the month could come first. Write YYYY-MM-DD, or set the date order.`,
    );
  }
  if (order && shown !== null && shown !== 'either' && shown !== order) {
    const first = order === 'dayFirst' ? 'day' : 'month';
    throw new CellError(
      `${quoted(cell)} does not put the ${first} first, as this file's dates should. Write YYYY-MM-DD.`,
    );
  }
  const [d, m] = (order ?? shown) === 'dayFirst' ? [a, b] : [b, a];
  return { y, m, d, rest };
}

function splitDate(cell: string, order: DateOrder | undefined): { dayMs: number; rest: string } {
  const text = plain(cell).replace(WEEKDAY, ' ').trim();
  const parts: DateParts | undefined =
    (YEAR_FIRST.exec(text) ?? COMPACT.exec(text) ?? DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups ??
    yearLastParts(cell, text, order);
  if (!parts) {
    throw new CellError(
      SPREADSHEET_SERIAL.test(text)
        ? `${quoted(cell)} is a spreadsheet's number for a date. Give the column a date format and save again.`
        : `${quoted(cell)} is not a date. Write it as YYYY-MM-DD.`,
    );
  }
  const { m = '', d, rest = '' } = parts;
  const y = parts.y?.padStart(4, '20');
  const month = Number.isNaN(Number(m)) ? MONTHS.findIndex((name) => name.startsWith(m.toLowerCase())) : Number(m) - 1;
  const day = new Date(Date.UTC(Number(y), month, Number(d)));
  if (day.getUTCMonth() !== month) throw new CellError(`${quoted(cell)} is not a day of the calendar`);
  if (Number(y) < YEARS.min || Number(y) > YEARS.max) {
    throw new CellError(`${quoted(cell)} is not between the years ${YEARS.min} and ${YEARS.max}`);
  }
  return { dayMs: day.getTime(), rest: rest.replace(/^[T,_ ]+(at )?/i, '') };
}

/** Gives "YYYY-MM-DD". */
export function parseDate(cell: string, order?: DateOrder): string {
  const { dayMs, rest } = splitDate(cell, order);
  if (rest !== '' && toClockMs(rest) !== 0)
    throw new CellError(`${quoted(cell)} is not a date. Write it as YYYY-MM-DD.`);
  return new Date(dayMs).toISOString().slice(0, 10);
}

export function parseDateTime(cell: string, order?: DateOrder): DateTime {
  if (UNIX_TIME.test(cell)) return { wallMs: Number(cell.padEnd(13, '0')), utcOffsetMinutes: 0 };
  const { dayMs, rest } = splitDate(cell, order);
  if (rest === '') throw new CellError(`${quoted(cell)} has no time of day`);

  const offset = OFFSET.exec(rest);
  const clockMs = toClockMs(offset ? rest.slice(0, offset.index) : rest);
  const { jst, sign, h = 0, m = 0 } = offset?.groups ?? {};
  const minutes = jst ? 9 * 60 : Number(h) * 60 + Number(m);
  if (Number.isNaN(clockMs) || minutes > 14 * 60) {
    throw new CellError(`${quoted(cell)} is not a time. Write it as YYYY-MM-DD HH:MM.`);
  }
  const span = minutes * MINUTE_MS - clockMs;
  if (span > 0 && span <= HOUR_MS && /^\d\d?:\d\d ?- ?\d\d?:\d\d$/.test(rest) && !/\dT\d/.test(cell)) {
    throw new CellError(
      `${quoted(cell)} could be a span of time or have an offset. Give only the time that it starts.`,
    );
  }
  return { wallMs: dayMs + clockMs, utcOffsetMinutes: offset ? (sign === '-' ? -minutes : minutes) : null };
}
