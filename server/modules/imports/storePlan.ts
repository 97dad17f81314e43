import { z } from 'zod';
import { note, problem, type ImportProblem } from '#domain/api/importProblems';
import type { ImportValue } from '#domain/api/imports';
import { reasonOf } from '#domain/api/inputProblems';
import { StoreInput } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { STORE_FIELDS, TRANSLATED_FIELDS, type StoreField } from '#domain/importFields';
import { LANGUAGES } from '#domain/languages';
import { LIMITS } from '#domain/limits';
import { overlappingDays } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import type { StoreRow } from '../../db/schema/stores.ts';
import { isMissing, parseCode, plain } from '../../tables/cells.ts';
import type { Row } from '../../tables/sheet.ts';
import { notAStoreRow, withoutLeadingZeros } from './codes.ts';
import { checkPlace } from './coordinates.ts';
import { refuseUnknownFields, type ImportSource } from './source.ts';
import { cellOf, flatten, nest, STORE_COLUMNS, type FlatStore, type StoreValues } from './storeCells.ts';
import { splitDates, StoreRowReader, type Complain, type StoreCells, type StoreFacts } from './storeRow.ts';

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
  ['mon', 'needs_hours', ['hours', 'opens', 'closes', ...WEEKDAYS]],
] as const;

const OPTIONAL_VALUES: StoreFacts = {
  ...Object.fromEntries(TRANSLATED_FIELDS.map((field) => [field, ''])),
  ...{ address: '', closed: [], holiday: null, lastEntry: null, active: true },
};

/** "-" or "NULL" in these says that the value is unknown. Under a weekday, "-" says closed. */
const MAY_BE_UNKNOWN = ['lat', 'lon', 'coordinates', 'timeZone', 'seats', 'hours', 'opens', 'closes', 'daysOpen'];
/** A time of day, with no date before it. */
const LIKE_HOURS = /^\D*\d\d?(:\d\d|時| ?[ap]m\b| ?[-~〜] ?\d\d?$)/i;

const CompiledInput = z.compile(StoreInput);

class StorePlanner {
  keptHolidayHours = 0;
  private readonly defaults: StoreFacts;
  private readonly byCode: Map<string, StoreRow>;
  private readonly byBareCode: Map<string, StoreRow>;
  private readonly rowOfCode = new Map<string, number>();
  private readonly reported = new Set<string>();

  constructor(
    private readonly source: ImportSource<StoreField>,
    stores: StoreRow[],
  ) {
    const { defaults = {}, dateOrder } = source.job.options;
    refuseUnknownFields('defaults', defaults, STORE_FIELDS.slice(1));
    const cells = Object.fromEntries(Object.entries(defaults).map(([field, value]) => [field, String(value)]));
    const reader = new StoreRowReader(cells, {}, (field, found) => source.refuseDefault(field, found));
    this.defaults = { ...OPTIONAL_VALUES, ...reader.facts(dateOrder) };
    this.byCode = new Map(stores.map((store) => [store.code.toUpperCase(), store]));
    this.byBareCode = new Map(stores.map((store) => [withoutLeadingZeros(store.code), store]));
  }

  /** Undefined when the row has a problem. */
  plan(row: Row): PlannedStore | undefined {
    const faulty = new Set<StoreField>();
    const complain: Complain = (field, found) => {
      faulty.add(field);
      this.source.complain(found.code === 'day_needs_hours' ? field : this.columnFor(field), found, row.number);
    };
    const cells = this.cellsOf(row);
    const code = parseCode(cells.code ?? '');
    const existing = this.byCode.get(code.toUpperCase());
    const stray = !existing && !(code && cells.name) && notAStoreRow(code);
    if (stray) return void complain('code', stray);
    this.checkCode(code, row, complain);

    const stored = existing && flatten(existing);
    const given = new StoreRowReader(cells, stored ?? this.defaults, complain).facts(this.source.dateOrder);
    if (!existing) {
      // A list may give these only by language.
      for (const field of ['name', 'address'] as const) {
        const text = LANGUAGES.map((language) => given[`${field}_${language}`]).find(Boolean);
        if (text && !(field in cells)) given[field] = text;
      }
    }
    const facts: StoreFacts = Object.assign({ code }, stored ?? this.defaults, given);
    if (!existing && !faulty.has('code')) this.checkNewStore(code, facts, faulty, complain);
    if (!existing && this.defaults.mon && !cells.hours && !cells.opens) this.checkUnreadHours(row, given);
    const { lat, lon, timeZone } = facts;
    const hasMoved = lat !== existing?.lat || lon !== existing?.lon || timeZone !== existing?.timeZone;
    const misplaced = hasMoved && lat !== undefined && lon !== undefined && checkPlace({ lat, lon }, timeZone);
    if (misplaced) complain(...misplaced);
    if (faulty.size > 0 || STORE_COLUMNS.some((column) => facts[column] === undefined)) return undefined;

    const values = this.validate(facts as FlatStore, complain);
    if (!values) return undefined;
    const shown = this.show(facts as FlatStore, stored, given);
    const changesHours = shown.some(({ field }) => (WEEKDAYS as readonly string[]).includes(field));
    if (changesHours || shown.some(({ field }) => field === 'holiday')) {
      const [day] = overlappingDays(changedHours(values.openHours));
      if (day) complain(day as StoreField, problem('overlapping_hours'));
    }
    if (changesHours && stored?.holiday?.length && given.holiday === undefined) this.keptHolidayHours += 1;
    return { values, existing, shown };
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
    return STORE_COLUMNS.slice(1).flatMap((field): ImportValue | [] => {
      const [before, after] = [stored && String(cellOf(stored, field)), String(cellOf(store, field))];
      if (after === (before ?? '')) return [];
      if (stored) return { field, before, after };
      return { field, after, isDefault: given[field] === undefined || defaultHours.includes(given[field]) };
    });
  }

  /** Blames the column that holds the value, such as `coordinates` for a latitude. */
  private columnFor(field: StoreField): StoreField {
    const group = NEEDS.find(([, , columns]) => columns.some((column) => column === field))?.[2] ?? [];
    return [field, ...group].find((column) => this.source.has(column)) ?? field;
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
    const lookalike = this.byBareCode.get(withoutLeadingZeros(code));
    if (lookalike && (facts.name === undefined || lookalike.name === facts.name)) {
      return complain('code', problem('lookalike_code', { code, known: lookalike.code }));
    }
    for (const [fact, lack, columns] of NEEDS) {
      if (facts[fact] !== undefined || columns.some((column) => faulty.has(column))) continue;
      const hasDefault = fact !== 'name' && fact !== 'lat';
      if (columns.some((column) => this.source.has(column))) complain(columns[0], problem(lack));
      else this.complainOnce(columns[0], problem(hasDefault ? 'column_or_default_needed' : 'column_needed', { code }));
    }
  }

  /** The default hours must not stand in for hours under a header that is not known. */
  private checkUnreadHours({ cells }: Row, given: StoreFacts): void {
    const { table, job, unread } = this.source;
    if (WEEKDAYS.every((day) => given[day]) || job.options.columns?.hours === null) return;
    for (const column of unread) {
      const [header = '', cell = ''] = [table.description.headers[column], cells[column]];
      if (!LIKE_HOURS.test(plain(cell)) || job.options.ignoreColumns?.includes(header)) continue;
      this.complainOnce(header, problem('unread_hours', { cell }));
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
  for await (const row of source.rows((each) => splitDates(source.table.cell(each, 'closed')))) {
    const store = planner.plan(row);
    if (store) planned.push(store);
  }
  source.stopIfProblems();
  if (planner.keptHolidayHours > 0) source.notes.push(note('holiday_hours_kept', { count: planner.keptHolidayHours }));
  return planned;
}
