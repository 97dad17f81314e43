import uniqBy from 'lodash/uniqBy.js';
import { problem, type ImportProblem } from '#domain/api/importProblems';
import type { Point } from '#domain/geo';
import { TRANSLATED_FIELDS, type DateOrder, type StoreField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import { parseText, parseWholeNumber, parseYesNo, plain } from '../../tables/cells.ts';
import { parseDate } from '../../tables/dates.ts';
import { attempt, CellError } from '../../tables/errors.ts';
import { canonicalZoneName } from '../../zones.ts';
import { parseDegrees, parsePair } from './coordinates.ts';
import { parseDayHours, parseDays, parseLastEntry, parseWeekHours, type WeekHours } from './hours.ts';
import type { FlatStore } from './storeCells.ts';

/** A row's cells. A field with no column is absent, which differs from a blank cell. */
export type StoreCells = Partial<Record<StoreField, string>>;
/** What is known about a store, or what a row says about it. */
export type StoreFacts = Partial<FlatStore>;
export type Complain = (field: StoreField, problem: ImportProblem) => void;

// A comma separates dates, except before the year of "Jan 31, 2027".
const DATE_SEPARATOR = /[;、|\n]|,(?! ?\d{4}(?![-/.年\d]))|(?= )(?<=[-/.]\d+|日) +(?=\d+[-/.年])/;
/** A time cell can hold a date that its format hides, and databases export times on 1899-12-30. */
const DATE_OF_TIME_CELL = /^\d{4}[-/]\d\d?[-/]\d\d?[T ]/;
const NO_DATES = /^(none|なし|-)$/i;

export function splitDates(cell: string): string[] {
  const dates = plain(cell).split(DATE_SEPARATOR);
  return dates.map((date) => date.trim()).filter((date) => date !== '' && !NO_DATES.test(date));
}

function parseZone(cell: string): string {
  const zone = canonicalZoneName(plain(cell).replaceAll(' ', '_'));
  if (!zone) throw new CellError(problem('not_a_zone', { cell }));
  return zone;
}

/** The hours that all of a week's open days share, if they do. */
function sharedHours(week: HoursRange[][]): HoursRange[] | undefined {
  const open = uniqBy(week, String).filter((ranges) => ranges.length > 0);
  return open.length === 1 ? open[0] : undefined;
}

/** Reads one row. `before` is the store as it is, or the defaults, which the row's days amend. */
export class StoreRowReader {
  constructor(
    private readonly cells: StoreCells,
    private readonly before: StoreFacts,
    private readonly complain: Complain,
  ) {}

  /** Whatever the row does not say is left out. */
  facts(dateOrder?: DateOrder): StoreFacts {
    const { cells } = this;
    // Headers such as "Closed" and 休業日 stand over weekdays as often as over dates.
    const listsDaysOff =
      !cells.daysOff && splitDates(cells.closed ?? '').length > 0 && !/\p{Nd}/u.test(cells.closed ?? '');
    const parseDates = (cell: string): string[] => splitDates(cell).map((date) => parseDate(date, dateOrder));
    const closed = listsDaysOff ? undefined : cells.closed === '' ? [] : this.read('closed', parseDates);
    const facts: StoreFacts = {
      timeZone: this.read('timeZone', parseZone),
      seats: this.read('seats', (cell) => parseWholeNumber(cell, LIMITS.seats)),
      closed: closed && [...new Set(closed)].sort(),
      active: this.read('active', parseYesNo),
    };
    Object.assign(facts, this.place(), this.week(listsDaysOff ? 'closed' : 'daysOff'));
    for (const field of ['name', 'address', ...TRANSLATED_FIELDS] as const) facts[field] = this.read(field, parseText);
    return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
  }

  private read<Value>(field: StoreField, parse: (cell: string) => Value): Value | undefined {
    const cell = this.cells[field];
    return cell
      ? attempt(
          () => parse(cell),
          (found) => this.complain(field, found),
        )
      : undefined;
  }

  /** Both of two fields, or neither. */
  private hasBoth(first: StoreField, second: StoreField): boolean {
    const [given, lacking] = this.cells[first] ? [first, second] : [second, first];
    if (this.cells[lacking] || !this.cells[given]) return Boolean(this.cells[given]);
    if (lacking in this.cells) this.complain(lacking, problem('blank_half'));
    else this.complain(given, problem(first === 'lat' ? 'half_of_place' : 'half_of_hours'));
    return false;
  }

  private place(): Point | undefined {
    if (!this.cells.lat && !this.cells.lon) return this.read('coordinates', parsePair);
    if (!this.hasBoth('lat', 'lon')) return undefined;
    const [lat, lon] = (['lat', 'lon'] as const).map((axis) => this.read(axis, (cell) => parseDegrees(cell, axis)));
    return lat === undefined || lon === undefined ? undefined : { lat, lon };
  }

  private usualHours(): WeekHours | undefined {
    if (this.cells.hours) return this.read('hours', parseWeekHours);
    if (!this.hasBoth('opens', 'closes')) return undefined;
    const range = [this.cells.opens, this.cells.closes].map((time) => time?.replace(DATE_OF_TIME_CELL, '')).join('-');
    return this.read('opens', () => sameHoursEveryDay(parseDayHours(range)));
  }

  /** The usual hours, less the days off, with each day's own column having the last word. */
  private week(daysOffField: StoreField): StoreFacts {
    const { cells, before } = this;
    const usual = this.usualHours();
    const daysOpen = this.read('daysOpen', (cell) => parseDays(cell, 'open'));
    const daysOff = this.read(daysOffField, (cell) => parseDays(cell, 'off'));
    const givesOnlyDays = !cells.hours && !cells.opens && WEEKDAYS.some((day) => cells[day]);
    const week: StoreFacts = { ...usual };

    for (const day of WEEKDAYS) {
      const isLeftBlank = givesOnlyDays && (cells[day] === '' || !before[day]);
      if (cells[day]) week[day] = this.read(day, parseDayHours);
      else if (isLeftBlank || daysOff?.includes(day) || daysOpen?.includes(day) === false) week[day] = [];
      else if (!cells.hours && !cells.opens && (daysOff || daysOpen) && before[day]?.length === 0) {
        // A list of days is complete, so a day off that it no longer names opens like the others.
        week[day] = sharedHours(WEEKDAYS.map((other) => before[other] ?? []));
        if (!week[day]) this.complain(day, problem('day_needs_hours'));
      }
    }

    const now = WEEKDAYS.map((day) => week[day] ?? before[day] ?? []);
    if (cells.holiday) week.holiday = this.read('holiday', parseDayHours);
    else if (daysOff?.includes('holiday')) week.holiday = [];
    else if (!usual?.holiday && daysOpen?.includes('holiday') && !before.holiday?.length) {
      week.holiday = (now.some((ranges) => ranges.length === 0) && sharedHours(now)) || null;
    } else if (!usual?.holiday && (cells.holiday === '' || (daysOff && before.holiday?.length === 0))) {
      week.holiday = null;
    }

    const days = [...now, (week.holiday === undefined ? before.holiday : week.holiday) ?? []];
    if (cells.lastEntry) week.lastEntry = this.read('lastEntry', (cell) => parseLastEntry(cell, days));
    else if (cells.lastEntry === '') week.lastEntry ??= null;
    return week;
  }
}
