import sortBy from 'lodash/sortBy.js';
import { problem } from '#domain/api/importProblems';
import { allMonthlyDaysOff } from '#domain/changedHours';
import type { HoursRange } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import { CellError } from '../../../tables/errors.ts';
import { clausesOf, type Clause } from './clauses.ts';
import { daysOffIn, type DaysOff } from './days.ts';
import { daysNamedIn, daysOf, type Day } from './forms.ts';
import { minutesBefore, oneLastEntry, withBreak } from './times.ts';

export type HoursByDay = Partial<Record<Day, HoursRange[]>>;

/** What a cell of hours says, and no more. */
export interface WeekHours {
  /** A day that it does not name is absent. */
  days: HoursByDay;
  /** Where it lists weekly or monthly days off, or says that there are none. */
  daysOff?: DaysOff;
  lastEntry?: number | null;
}

const isApart = (some: HoursRange[], others: HoursRange[]): boolean =>
  some.length > 0 &&
  others.length > 0 &&
  some.every(([opens, closes]) => others.every(([from, to]) => closes <= from || to <= opens));

/** Takes a break out of those of `days` that have hours. */
export function takeBreak(week: HoursByDay, days: Day[], range: HoursRange, cell: string): void {
  const open = days.filter((day) => week[day]?.length);
  const periods = open.map((day) => week[day]!);
  withBreak(periods, range, cell).forEach((ranges, at) => (week[open[at]!] = ranges));
}

function daysOffOf(clauses: Clause[], cell: string): DaysOff | undefined {
  const lists = clauses.filter(({ says }) => says === 'closed').map(({ days }) => daysOffIn(days, cell));
  const days = lists.flatMap((list) => list.days);
  const monthly = allMonthlyDaysOff(...lists.flatMap((list) => list.monthly ?? []));
  // "PH off" alone leaves the week's days off untold.
  const listsSome = monthly !== undefined || days.some((day) => day !== 'holiday');
  const hasNone = clauses.some(({ says }) => says === 'noDaysOff');
  if (listsSome && hasNone) throw new CellError(problem('days_contradicted', { cell }));
  if (!listsSome && !hasNone) return undefined;
  return { days, monthly, opensOnHolidays: lists.some((list) => list.opensOnHolidays) };
}

function hoursByDay(clauses: Clause[], cell: string): HoursByDay {
  const named = daysNamedIn(clauses.flatMap(({ days }) => days));
  const daysIn = ({ days, says }: Clause): Day[] => {
    const stray = says !== 'closed' && days.find(({ kind }) => kind !== 'days');
    if (stray) throw new CellError(problem('not_hours', { cell, part: stray.text }));
    return days.filter(({ kind }) => kind === 'days').flatMap((token) => daysOf(token, named));
  };
  const week: HoursByDay = {};
  const namedWith = new Map<Day, Day[]>();
  // Hours for every day come first and 定休 last, wherever they are written.
  const inOrder = sortBy(
    clauses.filter(({ says }) => says === 'open' || says === 'closed'),
    ({ days, word }) => (days.length === 0 ? 0 : word?.startsWith('定休') ? 2 : 1),
  );
  for (const clause of inOrder) {
    const ranges = clause.breaks.reduce((left, range) => withBreak([left], range, cell)[0]!, clause.ranges);
    const days = daysIn(clause);
    if (clause.days.length === 0) for (const day of WEEKDAYS) week[day] = ranges;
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
  for (const clause of clauses.filter(({ says }) => says === 'break')) {
    takeBreak(week, clause.days.length > 0 ? daysIn(clause) : [...WEEKDAYS, 'holiday'], clause.ranges[0]!, cell);
  }
  return week;
}

function weekOf(clauses: Clause[], cell: string): WeekHours {
  const open = clauses.filter(({ says }) => says === 'open');
  // A break that only the last hours have may be meant for all of them.
  if (open.length > 1 && open.findIndex(({ breaks }) => breaks.length > 0) === open.length - 1) {
    throw new CellError(problem('break_of_which_days', { cell }));
  }
  const week: WeekHours = { days: hoursByDay(clauses, cell), daysOff: daysOffOf(clauses, cell) };
  const stated = open.findLast(({ lastEntry }) => lastEntry)?.lastEntry;
  if (stated) {
    const minutes = open.map(({ ranges, lastEntry = stated }) => minutesBefore(ranges, lastEntry, cell));
    week.lastEntry = oneLastEntry(minutes, cell);
  }
  return week;
}

/** "10:00-20:00" for every day, "Mon-Fri 10:00-20:00; Sat 9:00-18:00", or 10:00～20:00（定休日：月曜・第3火曜）. */
export function parseWeekHours(cell: string): WeekHours {
  const clauses = clausesOf(cell);
  const isBareClosed = clauses[0]?.says === 'closed' && clauses[0].days.length === 0;
  if (!isBareClosed && !clauses.some(({ says }) => says === 'open')) throw new CellError(problem('no_times', { cell }));
  return weekOf(clauses, cell);
}

/** One day: "10:00-13:00, 14:00-20:00", 10:00～20:00（最終受付19:30） or "closed". */
export function parseDayHours(cell: string): { ranges: HoursRange[]; lastEntry?: number | null } {
  const { days, lastEntry } = weekOf(clausesOf(cell, /period|allDay|closed|break|lastEntry/), cell);
  return { ranges: days.mon ?? [], lastEntry };
}
