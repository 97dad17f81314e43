import { problem } from '#domain/api/importProblems';
import { LIMITS } from '#domain/limits';
import type { HoursRange } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY, toClockTime, toMinutes } from '#domain/time';
import { plainAndShort, saysNone } from '../../../tables/cells.ts';
import { toClockMs } from '../../../tables/dates.ts';
import { CellError } from '../../../tables/errors.ts';
import { MINUTES_BEFORE, partsOf, TIME, type Token } from './forms.ts';

const LATEST_SMALL_HOUR = 6 * 60;
const EARLIEST_USUAL_OPENING = 7 * 60;
const EARLIEST_USUAL_CLOSING = 16 * 60;
const NOON = 12 * 60;
const AFTERNOON = 13 * 60;

const AM = /a\.?m|午前/;
const PM = /p\.?m|午後/;
const NEXT_DAY = /^翌[日朝]? ?/;
/** As in PM19:00, which says the same twice. */
const NEEDLESS_PM = /^(午後|p\.?m\.?) ?(?=(1[3-9]|2[0-3])(?!\d))/;

function minutesOf(time: string): number {
  const clockMs = toClockMs(time.replace(NEXT_DAY, '').replace(NEEDLESS_PM, ''));
  return Math.floor(clockMs / MINUTE_MS) + (NEXT_DAY.test(time) ? MINUTES_PER_DAY : 0);
}

/** With no leading zero, "am" or "pm" to say which half of the day it is in. */
const isBareHour = (time: string): boolean => /^([1-9]|1[01])([:.]\d\d|時半?)?$/.test(time);

export function toRange(token: Token, cell: string): HoursRange {
  const [opensText = '', closesText = ''] = partsOf(token);
  const opens = minutesOf(opensText);
  let closes = minutesOf(closesText);
  if (!(opens < MINUTES_PER_DAY && closes < 2 * MINUTES_PER_DAY)) {
    throw new CellError(problem('not_hours', { cell, part: token.text }));
  }
  if (opens === 0 && closes === 0) throw new CellError(problem('closed_or_all_day', { cell }));
  // In Japan, 午前12時 and AM12:00 are as often noon as midnight.
  if (opens < NOON && /^(午前|am) ?12/.test(closesText)) throw new CellError(problem('noon_or_midnight', { cell }));
  // In 午後1時～5時, the one word does for both.
  if (PM.test(opensText) && isBareHour(closesText) && closes + NOON > opens) closes += NOON;
  if (closes === opens && [opensText, closesText].every((time) => AM.test(time) || PM.test(time))) {
    closes += MINUTES_PER_DAY;
  }
  // "9:00-5:00" and "09:00-05:00" may mean five in the afternoon, while "18:00-2:00" and "10:00-01:00" run past midnight.
  const onlyNight =
    opens >= AFTERNOON || AM.test(closesText) || (closesText.startsWith('0') && closes + NOON < EARLIEST_USUAL_CLOSING);
  if (closes < opens && closes <= LATEST_SMALL_HOUR && onlyNight) closes += MINUTES_PER_DAY;
  if (closes <= opens) throw new CellError(problem('closes_too_soon', { cell }));
  const fitsAfternoon = PM.test(closesText) ? opens + NOON < closes : closes < NOON && isBareHour(closesText);
  if (isBareHour(opensText) && opens < EARLIEST_USUAL_OPENING && fitsAfternoon) {
    throw new CellError(problem('morning_or_afternoon', { cell }));
  }
  return [toClockTime(opens), toClockTime(closes)];
}

export function formatDayHours(ranges: HoursRange[]): string {
  return ranges.map((range) => range.join('-')).join(', ') || 'closed';
}

/** Each day's periods, less a break. One that interrupts none of them must have meant something else. */
export function withBreak(days: HoursRange[][], [from, to]: HoursRange, cell: string): HoursRange[][] {
  const all = days.flat();
  const lies = all.some(([opens]) => opens < from) && all.some(([, closes]) => to < closes);
  if (!lies) throw new CellError(problem('break_outside_hours', { cell }));
  return days.map((ranges) =>
    ranges.flatMap(([opens, closes]) => {
      const parts: HoursRange[] = [
        [opens, closes < from ? closes : from],
        [opens > to ? opens : to, closes],
      ];
      return parts.filter(([start, end]) => start < end);
    }),
  );
}

export function minutesBefore(closing: HoursRange[], written: string, cell: string): number {
  const [, given] = /^(?:(?:閉店|営業)\D*)?(\d{1,3}) ?(?:min|分|$)/.exec(written) ?? [];
  const closes = Math.max(...closing.map(([, time]) => toMinutes(time)));
  const minutes = given ? Number(given) : (closes - minutesOf(written)) % MINUTES_PER_DAY;
  if (minutes >= 0 && minutes <= LIMITS.lastEntryMinutes) return minutes;
  throw new CellError(problem('not_last_entry', { cell, limit: LIMITS.lastEntryMinutes }));
}

/** A store has one last entry, in minutes before closing. Null when it takes customers until it closes. */
export function oneLastEntry(minutes: number[], cell: string): number | null {
  if (new Set(minutes).size > 1) throw new CellError(problem('uneven_last_entry', { cell }));
  return minutes[0] || null;
}

const LAST_ENTRY_CELL = new RegExp(`^(${MINUTES_BEFORE}|${TIME})(?:まで)?$`);

/** "30", "30 min", 閉店30分前, or a time such as "19:30" for a store whose days all close together. */
export function parseLastEntry(cell: string, days: HoursRange[][]): number | null {
  if (saysNone(cell)) return null;
  const text = plainAndShort(cell).toLowerCase();
  const [, written = ''] = LAST_ENTRY_CELL.exec(text) ?? [];
  const open = days.filter((ranges) => ranges.length > 0);
  return oneLastEntry(
    (open.length > 0 ? open : [[]]).map((ranges) => minutesBefore(ranges, written, cell)),
    cell,
  );
}
