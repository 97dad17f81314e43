import { problem } from '#domain/api/importProblems';
import { LIMITS } from '#domain/limits';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY, toClockTime, toMinutes } from '#domain/time';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { plainAndShort } from '../../tables/cells.ts';
import { toClockMs, weekdayNamed } from '../../tables/dates.ts';
import { CellError } from '../../tables/errors.ts';

export type Day = Weekday | 'holiday';
export type WeekHours = Record<Weekday, HoursRange[]> & { holiday?: HoursRange[]; lastEntry?: number | null };

const LATEST_SMALL_HOUR = 6 * 60;
const EARLIEST_USUAL_OPENING = 7 * 60;
const EARLIEST_USUAL_CLOSING = 16 * 60;
const NOON = 12 * 60;
const AFTERNOON = 13 * 60;

const TIME = String.raw`(?:翌日? ?)?(?:(?:午前|午後|[ap]\.?m\.?) ?)?\d+(?:[:.]\d+)*(?:h\d*|時(?:\d+分?|半)?)?(?: ?[ap]\.?m(?!\d)\.?)?`;
const MINUTES_BEFORE = String.raw`(?:閉店の?)?\d+ ?(?:min(?:ute)?s?(?: before clos(?:e|ing))?|分前?)`;
const DAY = String.raw`(?:(?:mo|tu|we|th|fr|sa|su)(?:n|e|es|d|dnes|u|ur|urs|i|t|tur)?(?:days?)?(?![a-z])\.?|[日月火水木金土](?:曜日?)?)`;
const DAY_GROUP = String.raw`daily|every day|week(?:day|end)s?|(?:public |bank )?holidays?|ph\b|毎日|平日|週末|祝祭?日?`;

/** Everything that a cell of hours or days may be made of. The first that fits is taken. */
const FORMS = Object.entries({
  lastEntry: String.raw`(?:last (?:entry|admission|order)|最終受付|受付終了|受付は?)[: ]*(${MINUTES_BEFORE}|${TIME})(?:まで)?`,
  allDay: String.raw`(?:open )?(?:24 ?h(?:ours|rs)?|24/7|24時間(?:営業)?)(?![-\d])`,
  period: String.raw`(${TIME})-(${TIME})(?:まで)?`,
  days: String.raw`(?:毎週 ?)?(?:(${DAY_GROUP})|(${DAY})(?:-(${DAY}))?)(?:-(?=\d|closed)|は)?`,
  closed: String.raw`closed(?: on)?|off\b|定休日?|休業日?|休み|休(?!日)|[x×✕](?![a-z])|-(?=$|[,;、|])`,
  gap: String.raw`[\s,;、。・/&|:()[\]【】※]|and\b`,
}).map(([kind, pattern]) => ({ kind, pattern: new RegExp(pattern, 'y') }));

interface Token {
  kind: string;
  groups: (string | undefined)[];
  text: string;
  /** The spaces and punctuation before it. */
  after: string;
}

type Misfit = (part: string) => CellError;

/** The whole cell as known forms, or a refusal that names the first part that is none. */
function tokensOf(cell: string, misfit: Misfit): Token[] {
  const text = plainAndShort(cell)
    .toLowerCase()
    .replace(/\s*(?:[-~〜ー]|から|\bto\b)\s*/g, '-')
    .replace(/\b(12 )?noon\b/g, '12pm')
    .replace(/\b(12 )?midnight\b/g, '12am');
  const tokens: Token[] = [];
  for (let at = 0, after = ''; at < text.length;) {
    const matches = FORMS.map(({ pattern }) => Object.assign(pattern, { lastIndex: at }).exec(text));
    const found = matches.findIndex(Boolean);
    const [match, kind] = [matches[found], FORMS[found]?.kind];
    if (!match || !kind) throw misfit(text.slice(at).replace(/(?<=.)[,;、)\n].*/s, ''));
    if (kind !== 'gap') tokens.push({ kind, groups: match.slice(1), text: match[0], after });
    after = kind === 'gap' ? after + match[0] : '';
    at += match[0].length;
  }
  if (tokens.length === 0) throw misfit(text);
  return tokens;
}

function daysOf({ groups: [group, from = '', to = from] }: Token): Day[] {
  if (group && /weekday|平日/.test(group)) return WEEKDAYS.slice(1, 6);
  if (group && /weekend|週末/.test(group)) return ['sat', 'sun'];
  if (group) return /daily|every|毎日/.test(group) ? [...WEEKDAYS] : ['holiday'];
  const first = weekdayNamed(from);
  return [...WEEKDAYS, ...WEEKDAYS].slice(first, first + ((weekdayNamed(to) - first + 7) % 7) + 1);
}

/** "Mon-Fri, Sun" or 月火水. Days off may also say that they are, as in 火曜定休. */
export function parseDays(cell: string, meaning: 'open' | 'off'): Day[] {
  if (/^(年中)?無休$/.test(cell)) return meaning === 'open' ? [...WEEKDAYS] : [];
  if (meaning === 'off' && /^(none|なし|無し?|-)$/i.test(plainAndShort(cell))) return [];
  const misfit: Misfit = (part) => new CellError(problem('not_weekdays', { cell, part }));
  const tokens = tokensOf(cell, misfit);
  const days = tokens.filter(({ kind }) => kind === 'days');
  const stray = tokens.find(({ kind }) => kind !== 'days' && !(kind === 'closed' && meaning === 'off' && days[0]));
  if (stray) throw misfit(stray.text);
  return days.flatMap(daysOf);
}

function minutesOf(time: string): number {
  return (
    Math.floor(toClockMs(time.replace(/^翌日? ?/, '')) / MINUTE_MS) + (time.startsWith('翌') ? MINUTES_PER_DAY : 0)
  );
}

/** With no leading zero, "am" or "pm" to say which half of the day it is in. */
const isBareHour = (time: string): boolean => /^([1-9]|1[01])([:.]\d\d|時半?)?$/.test(time);

function toRange({ groups: [opensText = '', closesText = ''], text }: Token, cell: string): HoursRange {
  const opens = minutesOf(opensText);
  let closes = minutesOf(closesText);
  if (!(opens < MINUTES_PER_DAY && closes < 2 * MINUTES_PER_DAY)) {
    throw new CellError(problem('not_hours', { cell, part: text }));
  }
  // In Japan, 午前12時 and AM12:00 are as often noon as midnight.
  if (opens < NOON && /^(午前|am) ?12/.test(closesText)) throw new CellError(problem('noon_or_midnight', { cell }));
  // "9:00-5:00" and "09:00-05:00" may mean five in the afternoon, while "18:00-2:00" and "10:00-01:00" run past midnight.
  const onlyNight =
    opens >= AFTERNOON ||
    /a\.?m|午前/.test(closesText) ||
    (closesText.startsWith('0') && closes + NOON < EARLIEST_USUAL_CLOSING);
  if ((closes < opens || closes === 0) && closes <= LATEST_SMALL_HOUR && onlyNight) closes += MINUTES_PER_DAY;
  if (closes <= opens) throw new CellError(problem('closes_too_soon', { cell }));
  const fitsAfternoon = /p\.?m|午後/.test(closesText) ? opens + NOON < closes : closes < NOON && isBareHour(closesText);
  if (isBareHour(opensText) && opens < EARLIEST_USUAL_OPENING && fitsAfternoon) {
    throw new CellError(problem('morning_or_afternoon', { cell }));
  }
  return [toClockTime(opens), toClockTime(closes)];
}

/** Some days, which the first entry may leave out to mean all, and their hours. */
interface Entry {
  days: Day[];
  ranges?: HoursRange[];
  lastEntry?: string;
}

function entriesOf(cell: string, allowed: RegExp): Entry[] {
  const misfit: Misfit = (part) => new CellError(problem('not_hours', { cell, part }));
  const daysAfterHours = (): CellError => new CellError(problem('days_after_hours', { cell }));
  let entry: Entry = { days: [] };
  const entries = [entry];
  // In "10-20 Mon-Fri, Sun closed", the first days belong to the hours before them.
  let mayLookBack = false;
  for (const token of tokensOf(cell, misfit)) {
    const { kind, after, text } = token;
    if (!allowed.test(kind)) throw misfit(text);
    if (mayLookBack && /[,;、)\n]/.test(after)) throw daysAfterHours();
    if (kind === 'days') {
      if (entry.ranges && entry.days.length === 0) {
        if (entry.ranges.length === 0) throw daysAfterHours();
        mayLookBack = !/[,;、/|\n]/.test(after);
      }
      if (entry.ranges) entries.push((entry = { days: [] }));
      entry.days.push(...daysOf(token));
      continue;
    }
    mayLookBack = false;
    const isOpen = Boolean(entry.ranges?.length);
    if (kind === 'lastEntry' && isOpen && !entry.lastEntry) entry.lastEntry = token.groups[0];
    else if (kind === 'period' && (isOpen || !entry.ranges)) (entry.ranges ??= []).push(toRange(token, cell));
    else if (kind !== 'lastEntry' && !entry.ranges) entry.ranges = kind === 'closed' ? [] : [['00:00', '24:00']];
    else throw kind === 'closed' ? daysAfterHours() : misfit(text);
  }
  if (!entry.ranges) throw entries.length > 1 ? daysAfterHours() : misfit(cell);
  return entries;
}

/** One day: "10:00-13:00, 14:00-20:00" or "closed". */
export function parseDayHours(cell: string): HoursRange[] {
  return entriesOf(cell, /period|allDay|closed/)[0]?.ranges ?? [];
}

export function formatDayHours(ranges: HoursRange[]): string {
  return ranges.map((range) => range.join('-')).join(', ') || 'closed';
}

function minutesBefore(closing: HoursRange[], written: string, cell: string): number {
  const [, given] = /^(?:閉店の?)?(\d{1,3}) ?(?:min|分|$)/.exec(written) ?? [];
  const closes = Math.max(...closing.map(([, time]) => toMinutes(time)));
  const minutes = given ? Number(given) : (closes - minutesOf(written)) % MINUTES_PER_DAY;
  if (minutes >= 0 && minutes <= LIMITS.lastEntryMinutes) return minutes;
  throw new CellError(problem('not_last_entry', { cell, limit: LIMITS.lastEntryMinutes }));
}

/** A store has one last entry, in minutes before closing. Null when it takes customers until it closes. */
function oneLastEntry(minutes: number[], cell: string): number | null {
  if (new Set(minutes).size > 1) throw new CellError(problem('uneven_last_entry', { cell }));
  return minutes[0] || null;
}

/** "30", "30 min", 閉店30分前, or a time such as "19:30" for a store whose days all close together. */
export function parseLastEntry(cell: string, days: HoursRange[][]): number | null {
  const written = plainAndShort(cell).toLowerCase();
  if (/^(none|なし|-)$/.test(written)) return null;
  const isKnownForm = new RegExp(`^(${MINUTES_BEFORE}|${TIME})$`).test(written);
  const open = days.filter((ranges) => ranges.length > 0);
  const minutes = (open.length > 0 ? open : [[]]).map((ranges) =>
    minutesBefore(ranges, isKnownForm ? written : '', cell),
  );
  return oneLastEntry(minutes, cell);
}

const isApart = (some: HoursRange[], others: HoursRange[]): boolean =>
  some.length > 0 &&
  others.length > 0 &&
  some.every(([opens, closes]) => others.every(([from, to]) => closes <= from || to <= opens));

/** "10:00-20:00" for every day, or "Mon-Fri 10:00-20:00; Sat 9:00-18:00", where weekdays not named are closed. */
export function parseWeekHours(cell: string): WeekHours {
  const entries = entriesOf(cell, /./);
  const week: WeekHours = sameHoursEveryDay(entries.find(({ days }) => days.length === 0)?.ranges ?? []);
  const namedWith = new Map<Day, Day[]>();
  for (const { days, ranges = [] } of entries) {
    for (const day of new Set(days)) {
      // "Mon-Sat 9-12; Mon-Fri 14-18" adds afternoons, while "Mon-Sat 9-18; Wed 9-12" makes an exception.
      const [earlier, held = []] = [namedWith.get(day), week[day]];
      const adds = earlier && isApart(held, ranges);
      if (!adds && earlier?.every((other) => days.includes(other)) && String(held) !== String(ranges)) {
        throw new CellError(problem('days_contradicted', { cell }));
      }
      week[day] = adds ? [...held, ...ranges].sort() : ranges;
      namedWith.set(day, days);
    }
  }
  const stated = entries.findLast(({ lastEntry }) => lastEntry)?.lastEntry;
  if (stated) {
    const minutes = entries.flatMap(({ ranges = [], lastEntry = stated }) =>
      ranges.length > 0 ? minutesBefore(ranges, lastEntry, cell) : [],
    );
    week.lastEntry = oneLastEntry(minutes, cell);
  }
  return week;
}
