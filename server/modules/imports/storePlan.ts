import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import { z } from 'zod';
import { note, problem, type ImportProblem } from '#domain/api/importProblems';
import type { ImportValue } from '#domain/api/imports';
import { reasonOf } from '#domain/api/inputProblems';
import { StoreInput } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { DAY_TIME_FIELDS, HOURS_DAYS, STORE_FIELDS, TRANSLATED_FIELDS, type StoreField } from '#domain/importFields';
import { LIMITS } from '#domain/limits';
import { daysOffWithHolidayHours, isLastEntryTooEarly, overlappingDays, type OpenHours } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import type { StoreRow } from '../../db/schema/stores.ts';
import { isMissing, parseCode } from '../../tables/cells.ts';
import { blankColumnName } from '../../tables/columns.ts';
import type { Row } from '../../tables/sheet.ts';
import { notAStoreRow, withoutLeadingZeros } from './codes.ts';
import { checkPlace } from './coordinates.ts';
import { holdsHours } from './hours/columns.ts';
import { datesWrittenIn } from './hours/dates.ts';
import { RowReader, type Complain, type StoreCells } from './rowReader.ts';
import { refuseUnknownFields, someOf, type ImportSource } from './source.ts';
import {
  cellOf,
  flatten,
  nest,
  STORE_COLUMNS,
  type FlatStore,
  type StoreFacts,
  type StoreValues,
} from './storeCells.ts';
import { readStoreRow } from './storeRow.ts';
import { asCustomersSee, describes, settlePlainTexts, withTextsInPlace } from './storeTexts.ts';

export interface PlannedStore {
  values: StoreValues;
  /** Absent for a new store. */
  existing?: StoreRow;
  /** All of a new store's values, and those that change of another. */
  shown: ImportValue[];
}

/** What a new store cannot do without, and the columns that can supply it. */
const NEEDS = [
  ['name', 'needs_name', ['name']],
  ['lat', 'needs_place', ['lat', 'lon', 'coordinates']],
  ['timeZone', 'needs_timeZone', ['timeZone']],
  ['seats', 'needs_seats', ['seats']],
  ['mon', 'needs_hours', ['hours', 'moreHours', 'opens', 'closes', ...HOURS_DAYS, ...DAY_TIME_FIELDS]],
] as const;

const OPTIONAL_VALUES: StoreFacts = {
  ...Object.fromEntries(TRANSLATED_FIELDS.map((field) => [field, ''])),
  ...{ address: '', closed: [], holiday: null, lastEntry: null, active: true },
  ...{ keepDaysOff: null, monthlyDaysOff: null, dates: null },
};

/** "-" or "NULL" in these says that the value is unknown. Under a weekday, "-" says closed. */
const MAY_BE_UNKNOWN = [
  'lat',
  'lon',
  'coordinates',
  'timeZone',
  'seats',
  'hours',
  'moreHours',
  'opens',
  'closes',
  'daysOpen',
];

const CompiledInput = z.compile(StoreInput);

class StorePlanner {
  /** The codes of the stores that each note is about. */
  readonly noted = {
    holiday_hours_kept: [] as string[],
    holiday_opens_day_off: [] as string[],
    other_zeros: [] as string[],
  };
  private readonly defaults: StoreFacts;
  private readonly byCode: Map<string, StoreRow>;
  private readonly byBareCode: Map<string, StoreRow[]>;
  private readonly sharedFields: StoreField[];
  private readonly rowOfCode = new Map<string, number>();
  private readonly reported = new Set<string>();

  constructor(
    private readonly source: ImportSource<StoreField>,
    stores: StoreRow[],
  ) {
    const { defaults = {}, dateOrder } = source.job.options;
    refuseUnknownFields('defaults', defaults, STORE_FIELDS.slice(1));
    const cells = Object.fromEntries(Object.entries(defaults).map(([field, value]) => [field, String(value)]));
    const reader = new RowReader(cells, (field, found) => source.refuseDefault(field, found));
    this.defaults = { ...OPTIONAL_VALUES, ...readStoreRow(reader, {}, dateOrder) };
    this.byCode = new Map(stores.map((store) => [store.code.toUpperCase(), store]));
    this.byBareCode = new Map(Object.entries(groupBy(stores, ({ code }) => withoutLeadingZeros(code))));
    const { columns } = source.table;
    const byColumn = groupBy(Object.keys(columns) as StoreField[], (field) => columns[field]);
    this.sharedFields = Object.values(byColumn).flatMap((fields) => (fields.length > 1 ? fields : []));
  }

  /** Undefined when the row has a problem. */
  plan(row: Row): PlannedStore | undefined {
    const faulty = new Set<StoreField>();
    const said = new Set<string>();
    const complain: Complain = (field, found) => {
      faulty.add(field);
      const column = found.code === 'day_needs_hours' ? field : this.columnFor(field);
      // A column such as 平日 is read once for each of its days.
      const complaint = JSON.stringify([this.source.table.columns[column] ?? column, found]);
      if (!said.has(complaint)) this.source.complain(column, found, row.number);
      said.add(complaint);
    };
    const cells = this.cellsOf(row);
    const code = parseCode(cells.code ?? '');
    const existing = this.byCode.get(code.toUpperCase());
    const stray = !existing && !(code && cells.name) && notAStoreRow(code);
    if (stray) return void complain('code', stray);
    this.checkCode(code, row, complain);
    this.checkUnreadHours(row);

    const stored = existing && flatten(existing);
    const reader = new RowReader(cells, complain, this.sharedFields);
    const given = readStoreRow(reader, stored ?? this.defaults, this.source.dateOrder);
    settlePlainTexts(given, (part) => part in cells, existing);
    const facts: StoreFacts = Object.assign({ code }, stored ?? this.defaults, given);
    if (!existing && !faulty.has('code')) this.checkNewStore(code, facts, faulty, complain);
    const { lat, lon, timeZone } = facts;
    const hasMoved = lat !== existing?.lat || lon !== existing?.lon || timeZone !== existing?.timeZone;
    const misplaced = hasMoved && lat !== undefined && lon !== undefined && checkPlace({ lat, lon }, timeZone);
    if (misplaced) complain(...misplaced);
    if (faulty.size > 0 || STORE_COLUMNS.some((column) => facts[column] === undefined)) return undefined;

    const store = existing ? withTextsInPlace(facts as FlatStore, existing) : (facts as FlatStore);
    this.settleDaysOff(store, given);
    const values = this.validate(store, complain);
    if (!values) return undefined;
    const shown = this.show(store, stored, given);
    const changes = (fields: readonly string[]): boolean => shown.some(({ field }) => fields.includes(field));
    this.checkHours(changedHours(values.openHours), changes, complain);
    if (changes(WEEKDAYS) && stored?.holiday?.length && given.holiday === undefined) {
      this.noted.holiday_hours_kept.push(code);
    }
    return { values, existing, shown };
  }

  /** Where the row's hours would open a day off on holidays and it says nothing of that, the operator decides. */
  private settleDaysOff(store: FlatStore, given: StoreFacts): void {
    if (store.keepDaysOff || given.keepDaysOff === false || !HOURS_DAYS.some((day) => given[day])) return;
    if (daysOffWithHolidayHours(changedHours(nest(store).openHours)).length === 0) return;
    if (this.source.job.options.keepDaysOff) store.keepDaysOff = true;
    else this.noted.holiday_opens_day_off.push(store.code);
  }

  /** What the store form refuses, but only where the file changes it. */
  private checkHours(hours: OpenHours, changes: (fields: readonly string[]) => boolean, complain: Complain): void {
    if (changes([...HOURS_DAYS, 'dates'])) {
      const [day] = overlappingDays(hours);
      if (day) complain(HOURS_DAYS.find((named) => named === day) ?? 'dates', problem('overlapping_hours'));
    }
    const date = changes(['dates']) && hours.closed.find((closed) => hours.dates?.[closed]);
    if (date) complain('dates', problem('closed_and_open', { date }));
    const changesAny = changes([...HOURS_DAYS, 'dates', 'lastEntry', 'closed', 'monthlyDaysOff', 'keepDaysOff']);
    if (changesAny && isLastEntryTooEarly(hours)) {
      complain(this.source.has('lastEntry') ? 'lastEntry' : 'hours', problem('last_entry_too_early'));
    }
  }

  private cellsOf(row: Row): StoreCells {
    const { columns, cell } = this.source.table;
    const cells: StoreCells = {};
    for (const field of Object.keys(columns) as StoreField[]) {
      cells[field] = MAY_BE_UNKNOWN.includes(field) && isMissing(cell(row, field)) ? '' : cell(row, field);
    }
    // Matching both latitude and longitude to one column says that it holds the pair.
    const isPair = this.source.has('lat') && columns.lat === columns.lon;
    return isPair ? { ...cells, lat: undefined, lon: undefined, coordinates: cells.lat } : cells;
  }

  private validate(store: FlatStore, complain: Complain): StoreValues | undefined {
    const values = nest(store);
    const { data, error } = CompiledInput.safeParse(values);
    for (const issue of error?.issues ?? []) {
      const [top, part, inner] = issue.path;
      const field =
        top === 'translations' ? `${String(inner)}_${String(part)}` : part === 'weekly' ? inner : (part ?? top);
      const why = reasonOf(issue);
      const isOverLimit = why.reason === 'too_long' || why.reason === 'too_many';
      complain(
        field as StoreField,
        isOverLimit
          ? problem(why.reason === 'too_long' ? 'too_long' : 'too_many_items', { limit: why.limit })
          : problem('not_accepted'),
      );
    }
    return data && { translations: values.translations, active: values.active, ...data };
  }

  private show(store: FlatStore, stored: FlatStore | undefined, given: StoreFacts): ImportValue[] {
    // A day that the row only says is open has the very hours that the defaults hold.
    const defaultHours: unknown[] = WEEKDAYS.map((day) => this.defaults[day]);
    const [was, now] = [stored && asCustomersSee(stored, store), asCustomersSee(store, stored)];
    const isGiven = (field: keyof FlatStore): boolean => given[field] !== undefined || /^(name|address)_/.test(field);
    return STORE_COLUMNS.slice(1).flatMap((field): ImportValue | [] => {
      const [before, after] = [was && String(cellOf(was, field)), String(cellOf(now, field))];
      if (after === (before ?? '')) return [];
      if (stored) return { field, before, after };
      return {
        field,
        after,
        isDefault: (!isGiven(field) && field !== 'keepDaysOff') || defaultHours.includes(given[field]),
      };
    });
  }

  /** Blames the column that holds the value, such as `coordinates` for a latitude. */
  private columnFor(field: StoreField): StoreField {
    const group = NEEDS.find(([, , columns]) => columns.some((column) => column === field))?.[2] ?? [];
    return [field, `${field}Opens` as StoreField, ...group].find((column) => this.source.has(column)) ?? field;
  }

  /** For what is wrong with the columns, which only shows in the rows. */
  private complainOnce(column: string, found: ImportProblem): void {
    if (!this.reported.has(column)) this.source.complain(column, found);
    this.reported.add(column);
  }

  private checkCode(code: string, row: Row, complain: Complain): void {
    const earlierRow = this.rowOfCode.get(code.toUpperCase());
    if (!StoreInput.shape.code.safeParse(code).success) {
      complain('code', problem('not_a_code', { cell: code, limit: LIMITS.storeCodeLength }));
    } else if (earlierRow) complain('code', problem('duplicate_code', { code, row: `${earlierRow}` }));
    else this.rowOfCode.set(code.toUpperCase(), row.number);
  }

  private checkNewStore(code: string, facts: StoreFacts, faulty: Set<StoreField>, complain: Complain): void {
    const lookalikes = this.byBareCode.get(withoutLeadingZeros(code)) ?? [];
    const same = lookalikes.find((store) => describes(facts, store));
    if (same) return complain('code', problem('lookalike_code', { code, known: same.code }));
    if (lookalikes.length > 0) this.noted.other_zeros.push(code);
    for (const [fact, lack, columns] of NEEDS) {
      const sources: readonly StoreField[] = fact === 'mon' ? [...columns, 'daysOff', 'daysOpen', 'closed'] : columns;
      if (facts[fact] !== undefined || sources.some((column) => faulty.has(column))) continue;
      const hasDefault = fact !== 'name' && fact !== 'lat';
      if (columns.some((column) => this.source.has(column))) complain(columns[0], problem(lack));
      else this.complainOnce(columns[0], problem(hasDefault ? 'column_or_default_needed' : 'column_needed', { code }));
    }
  }

  /** Hours in a column that is not read would be lost without a word, whatever the other columns say. */
  private checkUnreadHours({ cells }: Row): void {
    const { table, unread, job } = this.source;
    const { headers } = table.description;
    // A workbook's column with no header may be first filled below the rows that gave the table its width.
    for (const column of [...unread, ...range(headers.length, cells.length, 1)]) {
      const [header = blankColumnName(column), cell = ''] = [headers[column], cells[column]];
      const isSetAside = table.setAside.includes(column) || job.options.ignoreColumns?.includes(header);
      if (isSetAside || this.reported.has(header)) continue;
      if (holdsHours(header, cell)) this.complainOnce(header, problem('unread_hours', { cell }));
    }
  }
}

/** Works out every store that the file describes, or refuses the file with all of its problems. */
export async function planStores(source: ImportSource<StoreField>, stores: StoreRow[]): Promise<PlannedStore[]> {
  const planner = new StorePlanner(source, stores);
  if (!source.has('code')) source.complain('code', problem('no_code_column'));
  if (source.has('lat') !== source.has('lon') && !source.has('coordinates')) {
    source.complain(source.has('lat') ? 'lon' : 'lat', problem('half_of_place'));
  }
  source.stopIfProblems();

  const planned: PlannedStore[] = [];
  const { cell } = source.table;
  for await (const row of source.rows((each) => datesWrittenIn(cell(each, 'closed'), cell(each, 'dates')))) {
    const store = planner.plan(row);
    if (store) planned.push(store);
  }
  source.stopIfProblems();
  const { holiday_hours_kept: kept, ...listed } = planner.noted;
  if (kept.length > 0) source.notes.push(note('holiday_hours_kept', { count: kept.length }));
  for (const [code, codes] of Object.entries(listed) as [keyof typeof listed, string[]][]) {
    if (codes.length > 0) source.notes.push(note(code, { count: codes.length, codes: someOf(codes) }));
  }
  return planned;
}
