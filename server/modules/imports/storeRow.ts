import type { DateOrder, StoreField } from '#domain/importFields';
import type { Point } from '#domain/geo';
import { LIMITS } from '#domain/limits';
import { sameHoursEveryDay, type OpenHours } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import { isMissing, parseText, parseWholeNumber, parseYesNo, plain } from '../../tables/cells.ts';
import { parseDate } from '../../tables/dates.ts';
import { attempt, CellError, quoted } from '../../tables/errors.ts';
import { canonicalZoneName } from '../../zones.ts';
import { parseDegrees, parsePair } from './coordinates.ts';
import { parseDayHours, parseDaysOpen, parseWeekdays, parseWeekHours } from './hours.ts';

/** A row's cells. A field with no column is absent, which differs from a blank cell. */
export type StoreCells = Partial<Record<StoreField, string>>;

/** What a row says about a store. Whatever it does not say is undefined. */
export interface StoreFacts {
  name?: string;
  address?: string;
  place?: Point;
  timeZone?: string;
  seats?: number;
  weekly?: OpenHours['weekly'];
  closed?: string[];
  active?: boolean;
}

export type Complain = (field: StoreField, message: string) => void;
type Read = <Value>(field: StoreField, parse: (cell: string) => Value) => Value | undefined;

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
  if (!zone) throw new CellError(`${quoted(cell)} is not a time zone. Write its IANA name, such as Asia/Tokyo.`);
  return zone;
}

/** Both of two fields, or neither. */
function isWhole(cells: StoreCells, [a, b]: [StoreField, StoreField], complain: Complain): boolean {
  if (cells[a] && cells[b]) return true;
  const [given, lacking] = cells[a] ? [a, b] : [b, a];
  if (!cells[given]) return false;
  if (lacking in cells) complain(lacking, `Is blank, but ${given} is given. Give both.`);
  else complain(given, `Is read as ${given}, but nothing gives ${lacking}. Match both, or neither.`);
  return false;
}

function readPlace(cells: StoreCells, read: Read, complain: Complain): Point | undefined {
  if (!cells.lat && !cells.lon) return read('coordinates', parsePair);
  if (!isWhole(cells, ['lat', 'lon'], complain)) return undefined;
  const [lat, lon] = [read('lat', parseDegrees), read('lon', parseDegrees)];
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function readUsualHours(cells: StoreCells, read: Read, complain: Complain): OpenHours['weekly'] | undefined {
  if (cells.hours) return read('hours', parseWeekHours);
  if (!isWhole(cells, ['opens', 'closes'], complain)) return undefined;
  const range = [cells.opens, cells.closes].map((time) => time?.replace(DATE_OF_TIME_CELL, '')).join('-');
  return read('opens', () => sameHoursEveryDay(parseDayHours(range)));
}

/** The usual hours, less the days off, with each weekday's own column having the last word. */
function readWeekly(
  cells: StoreCells,
  fallback: OpenHours['weekly'] | undefined,
  read: Read,
  complain: Complain,
): OpenHours['weekly'] | undefined {
  const usual = readUsualHours(cells, read, complain);
  const daysOpen = read('daysOpen', parseDaysOpen);
  const daysOff = read('daysOff', parseWeekdays);
  const listsDays = WEEKDAYS.some((day) => cells[day]);
  const base = usual ?? fallback ?? (listsDays ? sameHoursEveryDay([]) : undefined);
  if (!base) return undefined;

  const weekly = { ...base };
  for (const day of WEEKDAYS) {
    const leftBlank = listsDays && !usual && cells[day] === '';
    if (leftBlank || daysOff?.includes(day) || daysOpen?.includes(day) === false) weekly[day] = [];
    weekly[day] = read(day, parseDayHours) ?? weekly[day];
  }
  return weekly;
}

/** "-" or "NULL" in these says that the value is unknown. Under a weekday, "-" says closed. */
const MAY_BE_UNKNOWN = ['lat', 'lon', 'coordinates', 'timeZone', 'seats', 'hours', 'opens', 'closes'] as const;

/** For a file's cells only. A default that an operator typed is never dropped without a word. */
export function withUnknownsBlank(written: StoreCells): StoreCells {
  const cells = { ...written };
  for (const field of MAY_BE_UNKNOWN) if (cells[field] && isMissing(cells[field])) cells[field] = '';
  return cells;
}

function asMeant(cells: StoreCells): StoreCells {
  // Headers such as "Closed" and 休業日 stand over weekdays as often as over dates.
  const { closed = '', daysOff } = cells;
  const namesWeekdays = splitDates(closed).length > 0 && !/\d/.test(plain(closed));
  return namesWeekdays && !daysOff ? { ...cells, closed: undefined, daysOff: closed } : cells;
}

/** `fallbackWeekly` is the week that the row's weekday columns amend when it gives no usual hours. */
export function readStoreFacts(
  written: StoreCells,
  { fallbackWeekly, dateOrder }: { fallbackWeekly?: OpenHours['weekly']; dateOrder?: DateOrder },
  complain: Complain,
): StoreFacts {
  const cells = asMeant(written);
  const read: Read = (field, parse) => {
    const cell = cells[field];
    return cell
      ? attempt(
          () => parse(cell),
          (message) => complain(field === 'daysOff' && !written.daysOff ? 'closed' : field, message),
        )
      : undefined;
  };
  const closed = read('closed', (cell) => [...new Set(splitDates(cell).map((date) => parseDate(date, dateOrder)))]);
  return {
    name: read('name', parseText),
    address: read('address', parseText),
    place: readPlace(cells, read, complain),
    timeZone: read('timeZone', parseZone),
    seats: read('seats', (cell) => parseWholeNumber(cell, LIMITS.seats)),
    weekly: readWeekly(cells, fallbackWeekly, read, complain),
    closed: closed?.sort(),
    active: read('active', parseYesNo),
  };
}
