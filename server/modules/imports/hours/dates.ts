import { problem } from '#domain/api/importProblems';
import type { DateOrder } from '#domain/importFields';
import type { HoursRange } from '#domain/openHours';
import { plain, plainAndShort, saysNone } from '../../../tables/cells.ts';
import { datesIn, endsOf } from '../../../tables/dateSpans.ts';
import { attempt, CellError } from '../../../tables/errors.ts';
import { formatDayHours } from './times.ts';
import { parseDayHours } from './week.ts';

export type HoursByDate = Record<string, HoursRange[]>;

// A comma separates dates, except before the year of "Jan 31, 2027".
const DATE_SEPARATOR = /[;、|\n]|・(?![^(]*\))|,(?! ?\d{4}(?![-/.年\d]))|(?= )(?<=[-/.]\d+|日) +(?=\d+[-/.年])/;
/** Between dates with hours, a comma may also part two periods. */
const ENTRY_SEPARATOR = /[;|\n]|[,、] ?(?=\d{4}[-/.年]\d\d?[-/.月]|令和)/;
const BEFORE_HOURS = /:? +|(?<=[日)]):?/g;

function split(cell: string, separator: RegExp): string[] {
  const parts = plain(cell).split(separator);
  return parts.map((part) => part.trim()).filter((part) => part !== '' && !saysNone(part));
}

export const splitDates = (cell: string): string[] => split(cell, DATE_SEPARATOR);

/** The dates in cells of closed dates and of dates with hours, as far as they can show the file's date order. */
export const datesWrittenIn = (closed: string, withHours: string): string[] =>
  [...splitDates(closed), ...split(withHours, ENTRY_SEPARATOR)].flatMap(endsOf);

/** "2027-02-11; 2027-12-30 to 2028-01-03". */
export const parseDates = (cell: string, order?: DateOrder): string[] =>
  splitDates(cell).flatMap((span) => datesIn(span, order));

/** The hours are the longest end of the entry that reads as hours and leaves dates before it. */
function datesAndHours(entry: string, order?: DateOrder): [string[], HoursRange[]] {
  let fault = problem('not_date_and_hours', { cell: entry });
  for (const { index, 0: gap } of plainAndShort(entry).matchAll(BEFORE_HOURS)) {
    const hours = attempt(
      () => parseDayHours(entry.slice(index + gap.length)),
      () => {},
    );
    if (!hours || hours.lastEntry !== undefined) continue;
    const dates = attempt(
      () => datesIn(entry.slice(0, index), order),
      (found) => found.code === 'not_a_date' || (fault = found),
    );
    if (dates) return [dates, hours.ranges];
  }
  throw new CellError(fault);
}

/** "2027-12-31 10:00-15:00; 2028-01-01 closed". A date that is named again gains a period. */
export function parseHoursByDate(cell: string, order?: DateOrder): HoursByDate {
  const hours: HoursByDate = {};
  for (const entry of split(cell, ENTRY_SEPARATOR)) {
    const [dates, ranges] = datesAndHours(entry, order);
    for (const date of dates) {
      if (hours[date] && !(hours[date].length && ranges.length)) {
        throw new CellError(problem('closed_and_open', { date }));
      }
      hours[date] = [...(hours[date] ?? []), ...ranges];
    }
  }
  return hours;
}

export const formatHoursByDate = (hours: HoursByDate): string =>
  Object.keys(hours)
    .sort()
    .map((date) => `${date} ${formatDayHours(hours[date]!)}`)
    .join('; ');
