import capitalize from 'lodash/capitalize.js';
import uniqBy from 'lodash/uniqBy.js';
import { problem } from '#domain/api/importProblems';
import { allMonthlyDaysOff } from '#domain/changedHours';
import { HOURS_DAYS, type StoreField } from '#domain/importFields';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { DAYS_FROM_MONDAY, WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { isDash, parseYesNo, saysNone } from '../../tables/cells.ts';
import { CellError } from '../../tables/errors.ts';
import { clausesOf } from './hours/clauses.ts';
import { parseDays, parseDaysOff, parseMonthlyDaysOff, type DaysOff } from './hours/days.ts';
import type { Day } from './hours/forms.ts';
import { parseLastEntry } from './hours/times.ts';
import { parseDayHours, parseWeekHours, takeBreak, type HoursByDay, type WeekHours } from './hours/week.ts';
import type { RowReader } from './rowReader.ts';
import type { StoreFacts } from './storeCells.ts';

/** A time cell can hold a date that its format hides, and databases export times on 1899-12-30. */
const DATE_OF_TIME_CELL = /^\d{4}[-/]\d\d?[-/]\d\d?[T ]/;

/** The hours that all of a week's open days share, if they do. */
function sharedHours(week: (HoursRange[] | undefined)[]): HoursRange[] | undefined {
  const open = uniqBy(week, String).filter((ranges) => ranges?.length);
  return open.length === 1 ? open[0] : undefined;
}

/** Reads a column of starts and one of ends as one cell. Both may hold the same word, such as "closed". */
function readPair<Value>(
  row: RowReader,
  fields: [StoreField, StoreField],
  parse: (cell: string) => Value,
): Value | undefined {
  const [start = '', end = ''] = fields.map((field) => row.cells[field]?.replace(DATE_OF_TIME_CELL, ''));
  const isWord = start !== '' && (end === '' || end === start) && !/\p{Nd}/u.test(start) && fields[0] !== 'opens';
  if (isWord) return row.read(fields[0], parse);
  return row.hasBoth(...fields) ? row.read(fields[0], () => parse(`${start}-${end}`)) : undefined;
}

/** A row may give its hours twice, as a cell and as two times. The cell is taken, so the times must be among its own. */
function checkRepeat(row: RowReader, fields: [StoreField, StoreField], given: HoursRange[]): void {
  if (!fields.every((field) => /\p{Nd}/u.test(row.cells[field] ?? ''))) return;
  const [times] = readPair(row, fields, parseDayHours)?.ranges ?? [];
  if (times && !times.every((time, end) => given.some((range) => range[end] === time))) {
    row.complain(fields[0], problem('hours_disagree', { cell: times.join('-') }));
  }
}

/** A second column of hours carries on the first. After hours for some days, it must name its own. */
function withMoreHours(hours: string, more: string): string {
  const namesDays = (cell: string): boolean => clausesOf(cell).some(({ days }) => days.length > 0);
  if (namesDays(hours) && !namesDays(more)) throw new CellError(problem('hours_of_which_days', { cell: more }));
  return `${hours}; ${more}`;
}

function readUsualHours(row: RowReader): WeekHours | undefined {
  const { hours, moreHours } = row.cells;
  if (hours && moreHours) return row.read('hours', () => parseWeekHours(withMoreHours(hours, moreHours)));
  if (hours || moreHours) return row.read(hours ? 'hours' : 'moreHours', parseWeekHours);
  const daily = readPair(row, ['opens', 'closes'], parseDayHours);
  return daily && { days: sameHoursEveryDay(daily.ranges), lastEntry: daily.lastEntry };
}

/** Puts together what a row's columns say of the week: the usual hours, each day's own, the days off and a break. */
class WeekReader {
  private readonly usual?: WeekHours;
  private readonly own: HoursByDay = {};
  private readonly lastEntries: [StoreField, number | null][] = [];
  private readonly withoutHours: Weekday[] = [];
  private readonly daysOpen?: Day[];
  /** Each list of days off in the row. There is none in a blank cell. */
  private readonly listsOff: DaysOff[];

  constructor(
    private readonly row: RowReader,
    private readonly before: StoreFacts,
    daysOffField: StoreField,
  ) {
    this.usual = readUsualHours(row);
    if (this.usual) checkRepeat(row, ['opens', 'closes'], Object.values(this.usual.days).flat());
    if (this.usual?.lastEntry !== undefined) this.lastEntries.push(['hours', this.usual.lastEntry]);
    const parseDay = (cell: string): ReturnType<typeof parseDayHours> => {
      // Beside general hours, a dash is as often "nothing special" as "closed".
      if (this.usual && isDash(cell)) throw new CellError(problem('closed_or_as_usual', { cell }));
      return parseDayHours(cell);
    };
    for (const day of HOURS_DAYS) {
      const pair: [StoreField, StoreField] = [`${day}Opens`, `${day}Closes`];
      const read = row.cells[day] ? row.read(day, parseDay) : readPair(row, pair, parseDay);
      if (read) checkRepeat(row, pair, read.ranges);
      if (read) this.own[day] = read.ranges;
      if (read?.lastEntry !== undefined) this.lastEntries.push([day, read.lastEntry]);
    }
    this.daysOpen = row.read('daysOpen', parseDays);
    this.listsOff = [this.usual?.daysOff, row.read(daysOffField, parseDaysOff)].filter((list) => list !== undefined);
  }

  facts(): StoreFacts {
    // A cell that could not be read would make its days seem to lack hours as well.
    if (this.row.isFaulty) return {};
    const days: HoursByDay = Object.fromEntries(DAYS_FROM_MONDAY.map((day) => [day, this.hoursOn(day)]));
    const [lacking] = this.withoutHours;
    if (lacking)
      this.row.complain(lacking, problem('day_without_hours', { days: this.withoutHours.map(capitalize).join(', ') }));
    const week = WEEKDAYS.map((day) => days[day] ?? this.before[day] ?? []);
    const holiday = this.holidayHours(week);
    if (holiday) days.holiday = holiday;
    this.takeBreak(days);
    const holidayNow = (holiday === undefined ? this.before.holiday : holiday) ?? [];
    return {
      holiday,
      ...days,
      keepDaysOff: this.row.readOrClear('keepDaysOff', parseYesNo) ?? this.keepDaysOffUnlessTold(),
      monthlyDaysOff: this.monthlyDaysOff(),
      lastEntry: this.lastEntry([...week, holidayNow]),
    };
  }

  private get opensOnHolidays(): boolean {
    return this.listsOff.some((list) => list.opensOnHolidays);
  }

  private keepDaysOffUnlessTold(): false | null | undefined {
    if (this.opensOnHolidays) return false;
    return this.row.cells.keepDaysOff === '' ? null : undefined;
  }

  private hasColumn(day: Day): boolean {
    return day in this.row.cells || `${day}Opens` in this.row.cells;
  }

  private isOff(day: Day): boolean {
    return this.listsOff.some(({ days }) => days.includes(day));
  }

  /** A day's own column has the last word, while one that it shares, such as 平日, gives way to the days off. */
  private hasOwnColumn(day: Day): boolean {
    return !this.row.shared.some((field) => field === day || field === `${day}Opens`);
  }

  private hoursOn(day: Weekday): HoursRange[] | undefined {
    const { usual, own, before, daysOpen, row } = this;
    if (own[day] && this.hasOwnColumn(day)) return own[day];
    if (this.isOff(day) || daysOpen?.includes(day) === false) return [];
    const given = own[day] ?? usual?.days[day];
    if (given) return given;

    const isListedOpen = this.listsOff.length > 0 || daysOpen !== undefined;
    const givesDays = WEEKDAYS.some((other) => own[other]);
    if (usual || (givesDays && (this.hasColumn(day) || !before[day]))) {
      // A list that has a column of days off would have named this one there.
      if (isListedOpen || 'daysOff' in row.cells) this.withoutHours.push(day);
      else if (day === 'sat' && this.skipsSaturday()) row.complain(day, problem('saturday_not_named'));
      return [];
    }
    if (!isListedOpen || before[day]?.length !== 0) return undefined;
    // A list of days is complete, so a day off that it no longer names opens like the others.
    const shared = sharedHours(WEEKDAYS.map((other) => own[other] ?? before[other]));
    if (!shared) row.complain(day, problem('day_needs_hours'));
    return shared;
  }

  /** Shops often count Saturday among 平日, and then name only Sunday apart. */
  private skipsSaturday(): boolean {
    const { row, own, usual } = this;
    const hasWeekdays = /平日/.test(row.cells.hours ?? '') || (!this.hasOwnColumn('fri') && !this.hasColumn('sat'));
    return hasWeekdays && Boolean((own.sun ?? usual?.days.sun)?.length);
  }

  /** Null when the weekday's hours are to apply. */
  private holidayHours(week: HoursRange[][]): HoursRange[] | null | undefined {
    const { usual, own, before, daysOpen, row } = this;
    if (own.holiday && this.hasOwnColumn('holiday')) return own.holiday;
    if (this.isOff('holiday')) return [];
    const given = own.holiday ?? usual?.days.holiday;
    if (given) return given;

    const isCleared = this.hasColumn('holiday');
    if ((this.opensOnHolidays || daysOpen?.includes('holiday')) && (isCleared || !before.holiday?.length)) {
      if (week.every((ranges) => ranges.length > 0)) return null;
      const shared = sharedHours(week);
      if (!shared && this.opensOnHolidays) row.complain('holiday', problem('holiday_needs_hours'));
      return shared ?? null;
    }
    return isCleared || (this.listsOff.length > 0 && before.holiday?.length === 0) ? null : undefined;
  }

  private takeBreak(days: HoursByDay): void {
    const take = (cell: string): void => {
      if (saysNone(cell)) return;
      // The stored hours may have another break in them already.
      if (!this.usual && Object.keys(this.own).length === 0) throw new CellError(problem('break_needs_hours'));
      const breaks = parseWeekHours(cell).days;
      const isDaily = WEEKDAYS.every((day) => breaks[day] === breaks.mon);
      const spans = uniqBy(Object.values(breaks).flat(), String);
      for (const span of spans) {
        const itsDays = HOURS_DAYS.filter((day) => isDaily || breaks[day]?.some((own) => String(own) === String(span)));
        takeBreak(days, itsDays, span, cell);
      }
    };
    this.row.read('break', take);
    readPair(this.row, ['breakStarts', 'breakEnds'], take);
  }

  private monthlyDaysOff(): StoreFacts['monthlyDaysOff'] {
    const inColumn = this.row.readOrClear('monthlyDaysOff', parseMonthlyDaysOff);
    if (inColumn === undefined && this.listsOff.length === 0) return undefined;
    return allMonthlyDaysOff(inColumn ?? {}, ...this.listsOff.flatMap(({ monthly }) => monthly ?? [])) ?? null;
  }

  private lastEntry(days: HoursRange[][]): number | null | undefined {
    const { row, lastEntries } = this;
    if (row.cells.lastEntry) return row.read('lastEntry', (cell) => parseLastEntry(cell, days));
    const [, minutes] = lastEntries[0] ?? [];
    const [uneven] = lastEntries.find(([, other]) => other !== minutes) ?? [];
    if (uneven) row.complain(uneven, problem('uneven_last_entry', { cell: row.cells[uneven] ?? '' }));
    return minutes === undefined && row.cells.lastEntry === '' ? null : minutes;
  }
}

export const readWeek = (row: RowReader, before: StoreFacts, daysOffField: StoreField): StoreFacts =>
  new WeekReader(row, before, daysOffField).facts();
