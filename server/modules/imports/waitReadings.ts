import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { DateOrder, WaitField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { SLOT_MINUTES } from '#domain/openHours';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { isMissing, parseCode, parseWholeNumber, plain } from '../../tables/cells.ts';
import { findDateOrder } from '../../tables/dateOrder.ts';
import { needsDateOrder, parseDateTime, toClockMs, type DateTime } from '../../tables/dates.ts';
import { attempt, CellError, quoted } from '../../tables/errors.ts';
import type { Row } from '../../tables/sheet.ts';
import type { Table } from '../../tables/table.ts';
import { utcOffsetIn } from '../../zones.ts';
import { sampleOf, type WaitSample } from '../waits/samples.ts';
import { notAStoreRow, withoutLeadingZeros } from './codes.ts';
import { counted, refuseUnknownFields, type ImportJob, type ImportSource } from './job.ts';

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const COUNTS = LIMITS.waiting + 1;
const HALF_YEAR_MS = 182 * DAY_MS;
/** Databases pad a date that has no time of day with midnight. */
const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;
const END_OF_SPAN = /(?<=^\d\d?:\d\d) ?[-~〜] ?(\d\d?:\d\d)?$/;
const HEADER_OFFSET = /(?:(?<![a-z])(?:utc|gmt)|(?:utc|gmt)(?![a-z]))(?: ?([+-]) ?(\d\d?)(?::?(\d\d))?)?/i;

/** A reading as one number. An array of these takes eight bytes a row, where objects would take a hundred. */
const pack = (atMs: number, waiting: number): number => Math.floor(atMs / SECOND_MS) * COUNTS + waiting;
const timeIn = (packed: number): number => Math.floor(packed / COUNTS) * SECOND_MS;

/** One store's latest reading in each of its half hours. Of two at the same time, the later row stands. */
export class StoreReadings {
  private readonly packed: Float64Array;

  constructor(
    readonly store: StoreRow,
    inFileOrder: number[],
  ) {
    const latest = new Map<number, number>();
    for (const reading of inFileOrder) {
      const atMs = timeIn(reading);
      const slot = Math.floor((atMs + utcOffsetIn(store.timeZone, atMs) * MINUTE_MS) / SLOT_MS);
      if (atMs >= timeIn(latest.get(slot) ?? 0)) latest.set(slot, reading);
    }
    this.packed = Float64Array.from(latest.values()).sort();
  }

  get size(): number {
    return this.packed.length;
  }

  *samples(): Generator<WaitSample> {
    for (const reading of this.packed) yield sampleOf(this.store, timeIn(reading), reading % COUNTS);
  }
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

function storeFinder(byCode: Map<string, StoreRow>): (code: string) => StoreRow | string {
  const byBareCode = new Map([...byCode.keys()].map((code) => [withoutLeadingZeros(code), code]));
  return (code) => {
    const store = byCode.get(code.toUpperCase());
    if (store) return store;
    const stray = notAStoreRow(code);
    if (stray) return stray;
    const lookalike = byBareCode.get(withoutLeadingZeros(code));
    return `No store has the code ${quoted(code)}. ${
      lookalike ? `If it is ${lookalike}, format the codes as text to keep leading zeros.` : 'Add the store first.'
    }`;
  };
}

function checkColumns(source: ImportSource<WaitField>, { defaults }: ImportJob['options']): void {
  refuseUnknownFields('defaults', defaults, ['code']);
  if (!source.has('code') && !defaults?.code) {
    source.complain('code', 'No column holds the store code. Match one, or choose the store for the whole file.');
  }
  if (!source.has('time') && !source.has('date')) source.complain('time', 'No column holds the time. Match one.');
  if (!source.has('waiting')) source.complain('waiting', 'No column holds the number waiting. Match one.');
  source.stopIfProblems();
}

/** Reads every row, or refuses the file with all of its problems. */
export async function readWaits(
  source: ImportSource<WaitField>,
  { options, actor }: ImportJob,
  byCode: Map<string, StoreRow>,
): Promise<StoreReadings[]> {
  checkColumns(source, options);
  const { table, problems, notes } = source;
  const findStore = storeFinder(byCode);
  const timeField = source.has('time') ? 'time' : 'date';
  const headerOffset = offsetNamedBy(table.description.columns[timeField] ?? '');
  if (headerOffset !== undefined) notes.push('Times with no offset are read in the zone that their header names.');
  const readings = new Map<StoreRow, number[]>();
  const tally = { read: 0, blank: 0, repeated: 0, future: 0, midnight: 0 };
  let dateOrder: DateOrder | undefined = options.dateOrder;
  let orderSettled = dateOrder !== undefined;

  for await (const row of source.rows()) {
    const timeText = timeOf(table, row);
    if (!orderSettled && needsDateOrder(timeText)) {
      const skipped = new Set(options.skipRows);
      dateOrder = await findDateOrder(table.rows(), (other) =>
        skipped.has(other.number) ? [] : [timeOf(table, other)],
      );
      orderSettled = true;
      if (dateOrder) notes.push(`Dates are read with the ${dateOrder.replace('First', '')} first, as some must be.`);
    }
    const complainOf = (field: WaitField) => (message: string) => problems.add(row.number, field, message);

    const store = findStore(parseCode(source.has('code') ? table.cell(row, 'code') : String(options.defaults?.code)));
    if (typeof store === 'string') complainOf('code')(store);
    const time = attempt(() => {
      if (timeText === '') throw new CellError('The time is blank');
      return parseDateTime(timeText, dateOrder);
    }, complainOf(timeField));
    const waitingText = table.cell(row, 'waiting');
    if (isMissing(waitingText)) {
      tally.blank += 1;
      continue;
    }
    const waiting = attempt(
      () => parseWholeNumber(waitingText, { min: 0, max: LIMITS.waiting }),
      complainOf('waiting'),
    );
    if (typeof store === 'string' || !time || waiting === undefined) continue;

    const [atMs, again] = instantsOf(withHeaderOffset(time, headerOffset, store.timeZone), store.timeZone);
    if (atMs === undefined) {
      complainOf(timeField)(
        `${quoted(timeText)} never happened in ${store.timeZone}: the clocks went forward for daylight saving. ` +
          'If these times are in another zone, add its offset.',
      );
      continue;
    }
    tally.read += 1;
    if (time.wallMs % DAY_MS === 0) tally.midnight += 1;
    if (again !== undefined) tally.repeated += 1;
    if (atMs > actor.at.getTime()) tally.future += 1;
    if (!readings.has(store)) readings.set(store, []);
    readings.get(store)?.push(pack(atMs, waiting));
  }
  source.stopIfProblems();

  const stores: StoreReadings[] = [];
  for (const [store, inFileOrder] of readings) {
    stores.push(new StoreReadings(store, inFileOrder));
    await letOthersRun();
  }
  const superseded = stores.reduce((left, { size }) => left - size, tally.read);
  if (superseded > 0 && tally.midnight === tally.read && !source.has('time')) {
    source.complain('time', 'Every date is at midnight, and some repeat. Match the column with the time of day.');
    source.stopIfProblems();
  }
  const remarks: [number, string][] = [
    [tally.blank, 'with a blank count left out, since a blank is a gap and not a zero'],
    [superseded, 'replaced by a later reading in the same half hour'],
    [tally.repeated, 'in the hour that daylight saving repeats, read as the first of the two'],
    [tally.future, 'dated in the future. Check the dates: forecasts will use them once their day has passed'],
  ];
  notes.push(...remarks.flatMap(([count, remark]) => (count > 0 ? `${counted(count, 'row')} ${remark}.` : [])));
  return stores;
}
