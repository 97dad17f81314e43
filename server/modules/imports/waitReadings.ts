import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { note, problem, type ImportProblem } from '#domain/api/importProblems';
import type { Readings } from '#domain/api/imports';
import type { WaitField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { SLOT_MINUTES } from '#domain/openHours';
import { DAY_MS, MINUTE_MS, SECOND_MS, toClockTime } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { isMissing, parseCode, parseWholeNumber, plain } from '../../tables/cells.ts';
import { parseDateTime, toClockMs, type DateTime } from '../../tables/dates.ts';
import { attempt, CellError } from '../../tables/errors.ts';
import type { Row } from '../../tables/sheet.ts';
import type { Table } from '../../tables/table.ts';
import { utcOffsetIn, wallClockIn } from '../../zones.ts';
import { WINDOW_DAYS } from '../waits/history.service.ts';
import { notAStoreRow, withoutLeadingZeros } from './codes.ts';
import { refuseUnknownFields, someOf, type ImportSource } from './source.ts';

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const COUNTS = LIMITS.waiting + 1;
const READINGS_PREVIEWED = 3;
const HALF_YEAR_MS = 182 * DAY_MS;
/** Databases pad a date that has no time of day with midnight. */
const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;
const END_OF_SPAN = /(?<=^\d\d?:\d\d) ?[-~〜] ?(\d\d?:\d\d)?$/;
const HEADER_OFFSET = /(?:(?<![a-z])(?:utc|gmt)|(?:utc|gmt)(?![a-z]))(?: ?([+-]) ?(\d\d?)(?::?(\d\d))?)?/i;

/** A reading as one number. An array of these takes eight bytes a row, where objects would take a hundred. */
const pack = (atMs: number, waiting: number): number => Math.floor(atMs / SECOND_MS) * COUNTS + waiting;
const timeIn = (packed: number): number => Math.floor(packed / COUNTS) * SECOND_MS;

/** The store's own half hours since 1970. */
const halfHourOf = ({ timeZone }: StoreRow, atMs: number): number =>
  Math.floor((atMs + utcOffsetIn(timeZone, atMs) * MINUTE_MS) / SLOT_MS);

export interface Reading {
  halfHour: number;
  atMs: number;
  waiting: number;
}

export interface StoreReadings {
  store: StoreRow;
  /** The latest reading of each half hour, in order of time. */
  packed: Float64Array;
}

export function unpack(store: StoreRow, packed: Float64Array): Reading[] {
  return Array.from(packed, (one) => ({
    halfHour: halfHourOf(store, timeIn(one)),
    atMs: timeIn(one),
    waiting: one % COUNTS,
  }));
}

export function previewOf({ store, packed }: StoreReadings): Readings {
  const first = unpack(store, packed.subarray(0, READINGS_PREVIEWED)).map(({ atMs, waiting }) => {
    const { date, minutes } = wallClockIn(store.timeZone, atMs);
    return { date, time: toClockTime(minutes), waiting };
  });
  const counts = packed.map((one) => one % COUNTS);
  return { first, lowest: min(counts)!, highest: max(counts)! };
}

/** Of two readings at the same time, the later row stands. */
async function latestOf(store: StoreRow, inFileOrder: number[]): Promise<StoreReadings> {
  const latest = new Map<number, number>();
  for (const reading of inFileOrder) {
    const halfHour = halfHourOf(store, timeIn(reading));
    if (timeIn(reading) >= timeIn(latest.get(halfHour) ?? 0)) latest.set(halfHour, reading);
    await shareTime();
  }
  return { store, packed: Float64Array.from(latest.values()).sort() };
}

/** The instants that a time can mean: none when the clocks skipped it, and two when they repeated it. */
function instantsOf({ wallMs, utcOffsetMinutes }: DateTime, timeZone: string): number[] {
  if (utcOffsetMinutes !== null) return [wallMs - utcOffsetMinutes * MINUTE_MS];
  const [before, after] = [utcOffsetIn(timeZone, wallMs - DAY_MS), utcOffsetIn(timeZone, wallMs + DAY_MS)];
  if (before === after) return [wallMs - before * MINUTE_MS];
  return [before, after]
    .filter((offset) => utcOffsetIn(timeZone, wallMs - offset * MINUTE_MS) === offset)
    .map((offset) => wallMs - offset * MINUTE_MS);
}

/** The date and the time may share a column or have one each. */
export function timeOf(table: Pick<Table<WaitField>, 'cell'>, row: Row): string {
  const [date, time] = [table.cell(row, 'date'), table.cell(row, 'time')];
  if (!date || !time) return time || date;
  const hasOwnDate = /\d{4}|\d\/\d/.test(plain(time)) && Number.isNaN(toClockMs(plain(time)));
  return hasOwnDate ? time : `${date.replace(MIDNIGHT, '')} ${plain(time).replace(END_OF_SPAN, '')}`;
}

/** Minutes ahead of UTC, from a header such as "Time (UTC)" or "Time (GMT+9)". */
function offsetNamedBy(header: string): number | undefined {
  const named = HEADER_OFFSET.exec(plain(header));
  if (!named) return undefined;
  const [, sign, hours = 0, minutes = 0] = named;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** "GMT+1" over a Zurich store's times is a name for its zone, and stays the same in summer. UTC is always UTC. */
function withHeaderOffset(time: DateTime, offset: number | undefined, timeZone: string): DateTime {
  if (offset === undefined || time.utcOffsetMinutes !== null) return time;
  const isOwnZone =
    offset !== 0 &&
    [0, HALF_YEAR_MS / 2, HALF_YEAR_MS].some((ms) => utcOffsetIn(timeZone, time.wallMs - ms) === offset);
  return isOwnZone ? time : { ...time, utcOffsetMinutes: offset };
}

function storeFinder(byCode: Map<string, StoreRow>): (code: string) => StoreRow | ImportProblem {
  const byBareCode = new Map([...byCode.keys()].map((code) => [withoutLeadingZeros(code), code]));
  return (code) => {
    const found = byCode.get(code.toUpperCase()) ?? notAStoreRow(code);
    if (found) return found;
    const known = byBareCode.get(withoutLeadingZeros(code));
    return known ? problem('unknown_lookalike', { code, known }) : problem('unknown_store', { code });
  };
}

/** Reads every row, or refuses the file with all of its problems. */
export async function readWaits(
  source: ImportSource<WaitField>,
  byCode: Map<string, StoreRow>,
): Promise<StoreReadings[]> {
  const { table, notes, job } = source;
  const { defaults, skipUnknownStores } = job.options;
  refuseUnknownFields('defaults', defaults, ['code']);
  if (!source.has('code') && !defaults?.code) source.complain('code', problem('no_store_column'));
  if (!source.has('time') && !source.has('date')) source.complain('time', problem('no_time_column'));
  if (!source.has('waiting')) source.complain('waiting', problem('no_count_column'));
  source.stopIfProblems();

  const findStore = storeFinder(byCode);
  const timeField = source.has('time') ? 'time' : 'date';
  const headerOffset = offsetNamedBy(table.description.columns[timeField] ?? '');
  if (headerOffset !== undefined) notes.push(note('header_zone'));
  const readings = new Map<StoreRow, number[]>();
  const unknownCodes = new Set<string>();
  const tally = { blank_counts: 0, superseded: 0, repeated_hour: 0, future: 0, too_old: 0 };
  let [read, midnights, unknown] = [0, 0, 0];
  const nowMs = job.actor.at.getTime();

  for await (const row of source.rows((each) => [timeOf(table, each)])) {
    const complainOf = (field: WaitField) => (found: ImportProblem) => source.complain(field, found, row.number);
    const code = parseCode(source.has('code') ? table.cell(row, 'code') : String(defaults?.code));
    const store = findStore(code);
    if (!('id' in store)) {
      if (skipUnknownStores && store.code === 'unknown_store') {
        unknown += 1;
        if (unknownCodes.size < 100) unknownCodes.add(code);
      } else complainOf('code')(store);
      continue;
    }
    const { timeZone } = store;
    const cell = timeOf(table, row);
    const [atMs, again] =
      attempt(() => {
        if (cell === '') throw new CellError(problem('blank_time'));
        const time = parseDateTime(cell, source.dateOrder, timeZone);
        if (time.wallMs % DAY_MS === 0) midnights += 1;
        const instants = instantsOf(withHeaderOffset(time, headerOffset, timeZone), timeZone);
        if (instants.length === 0) throw new CellError(problem('skipped_time', { cell, timeZone }));
        return instants;
      }, complainOf(timeField)) ?? [];
    const count = table.cell(row, 'waiting');
    if (isMissing(count)) {
      tally.blank_counts += 1;
      continue;
    }
    const waiting = attempt(() => parseWholeNumber(count, { min: 0, max: LIMITS.waiting }), complainOf('waiting'));
    if (atMs === undefined || waiting === undefined) continue;

    read += 1;
    if (again !== undefined) tally.repeated_hour += 1;
    if (atMs > nowMs) tally.future += 1;
    if (atMs < nowMs - (WINDOW_DAYS + 1) * DAY_MS) tally.too_old += 1;
    if (!readings.has(store)) readings.set(store, []);
    readings.get(store)?.push(pack(atMs, waiting));
  }
  source.stopIfProblems();

  const stores: StoreReadings[] = [];
  for (const [store, inFileOrder] of readings) stores.push(await latestOf(store, inFileOrder));
  tally.superseded = stores.reduce((left, { packed }) => left - packed.length, read);
  if (tally.superseded > 0 && midnights === read + tally.blank_counts && !source.has('time')) {
    source.complain('time', problem('only_midnights'));
    source.stopIfProblems();
  }
  if (unknown > 0) notes.push(note('skipped_stores', { count: unknown, codes: someOf([...unknownCodes]) }));
  for (const [code, count] of Object.entries(tally) as [keyof typeof tally, number][]) {
    if (count > 0) notes.push(note(code, { count }));
  }
  return stores;
}
