import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { problem } from '#domain/api/importProblems';
import type { Point } from '#domain/geo';
import { TRANSLATED_FIELDS, type DateOrder } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { zoneCalled } from '#domain/zoneNames';
import { parseText, parseWholeNumber, parseYesNo, plain } from '../../tables/cells.ts';
import { CellError } from '../../tables/errors.ts';
import { canonicalZoneName } from '../../zones.ts';
import { parseDegrees, parsePair } from './coordinates.ts';
import { parseDates, parseHoursByDate, splitDates } from './hours/dates.ts';
import type { RowReader } from './rowReader.ts';
import type { StoreFacts } from './storeCells.ts';
import { readWeek } from './storeWeek.ts';

const WEEKS_OF_MONTH = /第[\d ,、・./第]+|\d(st|nd|rd|th)|\[[-\d, ]+\]/gi;

function parseZone(cell: string): string {
  const zone = canonicalZoneName(plain(cell).replaceAll(' ', '_')) ?? zoneCalled(plain(cell));
  if (!zone) throw new CellError(problem('not_a_zone', { cell }));
  return zone;
}

function readPlace(row: RowReader): Point | undefined {
  if (!row.cells.lat && !row.cells.lon) return row.read('coordinates', parsePair);
  if (!row.hasBoth('lat', 'lon')) return undefined;
  const [lat, lon] = (['lat', 'lon'] as const).map((axis) => row.read(axis, (cell) => parseDegrees(cell, axis)));
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Headers such as "Closed" and 休業日 stand over weekdays as often as over dates. */
const namesNoDates = (cell = ''): boolean =>
  splitDates(cell).length > 0 && !/\d/.test(plain(cell).replace(WEEKS_OF_MONTH, ''));

function readDates(row: RowReader, before: StoreFacts, hasClosedDates: boolean, order?: DateOrder): StoreFacts {
  const listed = hasClosedDates ? row.readOrClear('closed', (cell) => parseDates(cell, order)) : undefined;
  const byDate = row.readOrClear('dates', (cell) => parseHoursByDate(cell, order));
  const alsoClosed = Object.keys(pickBy(byDate, isEmpty));
  const open = pickBy(byDate, (ranges) => ranges.length > 0);
  const closed = listed === undefined && alsoClosed.length > 0 ? before.closed : listed;
  return {
    closed: closed === undefined ? undefined : [...new Set([...(closed ?? []), ...alsoClosed])].sort(),
    dates: byDate && (isEmpty(open) ? null : open),
  };
}

/** What a row says, and nothing else. `before` is the store as it is, or the defaults, which the row's days amend. */
export function readStoreRow(row: RowReader, before: StoreFacts, dateOrder?: DateOrder): StoreFacts {
  const closedHasDaysOff = !row.cells.daysOff && namesNoDates(row.cells.closed);
  const facts: StoreFacts = {
    ...readWeek(row, before, closedHasDaysOff ? 'closed' : 'daysOff'),
    ...readDates(row, before, !closedHasDaysOff, dateOrder),
    timeZone: row.read('timeZone', parseZone),
    seats: row.read('seats', (cell) => parseWholeNumber(cell, LIMITS.seats)),
    active: row.read('active', parseYesNo),
    ...readPlace(row),
  };
  for (const field of ['name', 'address', ...TRANSLATED_FIELDS] as const) facts[field] = row.read(field, parseText);
  return pickBy(facts, (value) => value !== undefined);
}
