import { LIMITS } from '#domain/limits';
import { sameHoursEveryDay, type HoursRange, type OpenHours } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY, toClockTime } from '#domain/time';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { plain } from '../../tables/cells.ts';
import { toClockMs } from '../../tables/dates.ts';
import { CellError, quoted } from '../../tables/errors.ts';

const MAX_CELL_LENGTH = 500;
const LATEST_SMALL_HOUR = 6 * 60;
const EARLIEST_USUAL_OPENING = 7 * 60;
const EARLIEST_USUAL_CLOSING = 16 * 60;
const NOON = 12 * 60;
const AFTERNOON = 13 * 60;
const JAPANESE_DAYS = '日月火水木金土';

const RANGE_MARK = /\s*(?:[-~〜ー]|から|\bto\b)\s*/g;
const CLOSED = /^(closed|off|休み?|休業日?|定休日?|[-×])$/;
const ALL_DAY = /^(open )?(24 ?h(ours|rs)?|24\/7|24時間(営業)?)$/;
const PUBLIC_HOLIDAYS = /祝祭?日?|\bph\b|(public |bank )?holidays?/g;
const NO_DAYS = /^(none|なし|無し?|無休|年中無休|-)$/;

const DAY = String.raw`(?:\b(?:mo|tu|we|th|fr|sa|su)(?:n|e|es|d|dnes|u|ur|urs|i|t|tur)?(?:days?)?\b\.?|[${JAPANESE_DAYS}](?:曜日?)?)`;
const DAY_GROUP = String.raw`(?:\b(?:daily|every day|weekdays?|weekends?)\b|毎日|平日|週末)`;
const DAYS = new RegExp(`(${DAY_GROUP})|(${DAY})(?:-(${DAY}))?`, 'g');
const DAY_LIST = new RegExp(`((?:(?:${DAY_GROUP}|${DAY})[-,、・/& ]*)+):?`);

function normalise(cell: string): string {
  if (cell.length > MAX_CELL_LENGTH)
    throw new CellError(`${quoted(cell)} is longer than ${MAX_CELL_LENGTH} characters`);
  const text = plain(cell)
    .toLowerCase()
    .replace(RANGE_MARK, '-')
    .replace(/\b(12 )?noon\b/g, '12pm')
    .replace(/\b(12 )?midnight\b/g, '12am');
  if (text.match(PUBLIC_HOLIDAYS)) {
    throw new CellError(`${quoted(cell)} names public holidays. Take them out, and list any closed ones as dates.`);
  }
  return text;
}

function dayNumber(name: string): number {
  const japanese = JAPANESE_DAYS.indexOf(name.charAt(0));
  return japanese >= 0 ? japanese : WEEKDAYS.findIndex((day) => day.startsWith(name.slice(0, 2)));
}

function daysIn(text: string): Weekday[] {
  return [...text.matchAll(DAYS)].flatMap(([, group, from = '', to = from]) => {
    if (group && /weekday|平日/.test(group)) return WEEKDAYS.slice(1, 6);
    if (group) return /weekend|週末/.test(group) ? (['sat', 'sun'] as const) : WEEKDAYS;
    const first = dayNumber(from);
    return [...WEEKDAYS, ...WEEKDAYS].slice(first, first + ((dayNumber(to) - first + 7) % 7) + 1);
  });
}

/** "Mon-Fri, Sun" or "月火水". */
export function parseWeekdays(cell: string): Weekday[] {
  const text = normalise(cell).replace('毎週', '');
  if (NO_DAYS.test(text)) return [];
  if (!/^([,、・/&;\s]|and)*$/.test(text.replace(DAYS, ''))) {
    throw new CellError(`${quoted(cell)} is not a list of weekdays, such as Mon-Fri`);
  }
  return daysIn(text);
}

/** Stores open on public holidays unless those are closed dates, so naming them here adds nothing. */
export function parseDaysOpen(cell: string): Weekday[] {
  return parseWeekdays(cell.toLowerCase().replace(PUBLIC_HOLIDAYS, '') || cell);
}

function minutesOf(time: string): number {
  const minutes = toClockMs(time.replace(/^翌日? ?|まで$/g, '').replace(/^(\d\d?)h$/, '$1')) / MINUTE_MS;
  return time.startsWith('翌') ? minutes + MINUTES_PER_DAY : minutes;
}

/** With no leading zero, "am" or "pm" to say which half of the day it is in. */
const isBareHour = (time: string): boolean => /^([1-9]|1[01])([:.]\d\d|時半?)?$/.test(time);

function toRange(opensText: string, closesText: string, cell: string): HoursRange {
  const opens = minutesOf(opensText);
  let closes = minutesOf(closesText);
  if (!(opens < MINUTES_PER_DAY && closes < 2 * MINUTES_PER_DAY)) {
    throw new CellError(`${quoted(cell)} is not opening hours. Write them as 10:00-20:00.`);
  }
  // "9:00-5:00" and "09:00-05:00" may mean five in the afternoon, while "18:00-2:00" and "10:00-01:00" run past midnight.
  const onlyNight =
    opens >= AFTERNOON ||
    /a\.?m|午前/.test(closesText) ||
    (closesText.startsWith('0') && closes + NOON < EARLIEST_USUAL_CLOSING);
  if ((closes < opens || closes === 0) && closes <= LATEST_SMALL_HOUR && onlyNight) closes += MINUTES_PER_DAY;
  if (closes <= opens) {
    throw new CellError(
      `${quoted(cell)} does not close after it opens. Write 5 pm as 17:00, and 1 am next day as 25:00.`,
    );
  }
  const fitsAfternoon = /p\.?m/.test(closesText) ? opens + NOON < closes : closes < NOON && isBareHour(closesText);
  if (isBareHour(opensText) && opens < EARLIEST_USUAL_OPENING && fitsAfternoon) {
    throw new CellError(`${quoted(cell)} could open in the morning or the afternoon. Write 01:00 or 13:00.`);
  }
  return [toClockTime(Math.floor(opens)), toClockTime(Math.floor(closes))];
}

function rangesIn(text: string, cell: string): HoursRange[] {
  const trimmed = text.replace(/^[\s,;、/|]+|[\s,;、/|]+$/g, '');
  if (CLOSED.test(trimmed)) return [];
  if (ALL_DAY.test(trimmed)) return [['00:00', '24:00']];
  const ranges = trimmed.split(/\s*(?:[,;、/&|\n]|\band\b)\s*|(?<=[\d分時m])\s+(?=\d)/).map((range) => {
    const [opens = '', closes = '', extra] = range.split('-');
    return toRange(opens, extra === undefined ? closes : '', cell);
  });
  if (ranges.length > LIMITS.rangesPerDay) throw new CellError(`A day has at most ${LIMITS.rangesPerDay} ranges`);
  return ranges;
}

/** One day: "10:00-13:00, 14:00-20:00" or "closed". */
export function parseDayHours(cell: string): HoursRange[] {
  return rangesIn(normalise(cell), cell);
}

export function formatDayHours(ranges: HoursRange[]): string {
  return ranges.map((range) => range.join('-')).join(', ') || 'closed';
}

/** "10:00-20:00" for every day, or "Mon-Fri 10:00-20:00; Sat 9:00-18:00", where days not named are closed. */
export function parseWeekHours(cell: string): OpenHours['weekly'] {
  // 翌日 ("next day") and 定休日 ("closed") end in the character for Sunday.
  const text = normalise(cell).replace(/(?<=翌|定休|休業)日/g, '');
  const [everyDay = '', ...named] = text.split(DAY_LIST);
  // In "10-20 Mon-Fri, Sun closed" and "Closed Mon, Tue-Sat 10-20", the first days belong to what comes before them.
  if (/[^\s,;、/|] *$/.test(everyDay) && (/[,、]/.test(named[0] ?? '') || (named[0] && CLOSED.test(everyDay.trim())))) {
    throw new CellError(`${quoted(cell)} has days after their hours. Write Mon-Fri 10:00-20:00; Sun closed.`);
  }
  const weekly = sameHoursEveryDay(everyDay.trim() || named.length === 0 ? rangesIn(everyDay, cell) : []);
  const seen = new Set<Weekday>();
  for (let at = 0; at < named.length; at += 2) {
    const ranges = rangesIn(named[at + 1] ?? '', cell);
    for (const day of new Set(daysIn(named[at] ?? ''))) {
      // "Mon-Sat 9-12; Mon-Fri 14-18" adds afternoons, while "Mon-Sat 9-18; Wed 9-12" makes an exception.
      const [closes, reopens] = [weekly[day].at(-1)?.[1], ranges[0]?.[0]];
      const continues = seen.has(day) && closes !== undefined && reopens !== undefined && reopens >= closes;
      weekly[day] = continues ? [...weekly[day], ...ranges] : ranges;
      seen.add(day);
    }
  }
  return weekly;
}
