import { problem } from '#domain/api/importProblems';
import type { DateOrder } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { addDays, DAY_MS } from '#domain/time';
import { plain } from './cells.ts';
import { parseDate } from './dates.ts';
import { CellError } from './errors.ts';

/** A bare hyphen is one only where it cannot be part of a date. */
const SPAN_MARK = / ?(?:[~〜]|から|\.\.) ?| (?:-|to) |(?<=\d[/.]\d+[/.]\d+|[日)]|^\d{4}-\d\d-\d\d)-(?=[\d令R])/;
const YEAR_FIRST = /^(\d{4}[-/.年]|令和|R\d)/;
const WITHOUT_YEAR = /^(?:(\d\d?)[/.月-])?(\d\d?)日?( ?\(.*\))?$/;

export const endsOf = (span: string): string[] => plain(span).replace(/まで$/, '').split(SPAN_MARK);

/** After a date that starts with its year, the end may leave out what it shares, as in 2027/12/30～1/3. */
function lastDate(first: string, [start = '', end = '']: string[], order?: DateOrder): string {
  const [, month, day, weekday = ''] = (YEAR_FIRST.test(start) && WITHOUT_YEAR.exec(end)) || [];
  if (!day) return parseDate(end, order);
  const [firstYear = 0, firstMonth = 0] = first.split('-').map(Number);
  const isNextYear = Number(month) < firstMonth;
  return parseDate(`${firstYear + Number(isNextYear)}-${month ?? firstMonth}-${day}${weekday}`);
}

/** One date, or each date from one to another. */
export function datesIn(span: string, order?: DateOrder): string[] {
  const ends = endsOf(span);
  if (ends.length !== 2) return [parseDate(span, order)];
  const first = parseDate(ends[0]!, order);
  const length = (Date.parse(lastDate(first, ends, order)) - Date.parse(first)) / DAY_MS + 1;
  if (length < 1) throw new CellError(problem('backward_dates', { cell: span }));
  if (length > LIMITS.closedDates) throw new CellError(problem('too_many_items', { limit: LIMITS.closedDates }));
  return Array.from({ length }, (_, days) => addDays(first, days));
}
