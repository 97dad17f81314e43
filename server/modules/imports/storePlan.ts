import { setImmediate as letOthersRun } from 'node:timers/promises';
import { StoreInput } from '#domain/api/stores';
import { STORE_FIELDS, type DateOrder, type StoreField } from '#domain/importFields';
import type { StoreRow } from '../../db/schema/stores.ts';
import { invalidField } from '../../refusals.ts';
import { escapeFormula, parseCode, tidyText } from '../../tables/cells.ts';
import { findDateOrder } from '../../tables/dateOrder.ts';
import { quoted } from '../../tables/errors.ts';
import type { Row } from '../../tables/sheet.ts';
import { notAStoreRow, withoutLeadingZeros } from './codes.ts';
import { placeProblem } from './coordinates.ts';
import { refuseUnknownFields, type ImportJob, type ImportSource } from './job.ts';
import { differences, type StoreValues } from './storeCells.ts';
import {
  readStoreFacts,
  withUnknownsBlank,
  splitDates,
  type Complain,
  type StoreCells,
  type StoreFacts,
} from './storeRow.ts';

const ROWS_BETWEEN_PAUSES = 200;

export interface PlannedStore {
  values: StoreValues;
  /** Absent for a new store. */
  existing?: StoreRow;
  differences: string[];
}

/** What a new store cannot do without: the field to blame, its name, and the columns that can supply it. */
const NEEDS: [fact: keyof StoreFacts, name: string, columns: [StoreField, ...StoreField[]]][] = [
  ['name', 'a name', ['name']],
  ['place', 'a latitude and a longitude', ['lat', 'lon', 'coordinates']],
  ['timeZone', 'a time zone', ['timeZone']],
  ['seats', 'a number of seats', ['seats']],
  ['weekly', 'opening hours', ['hours', 'opens', 'closes', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']],
];

function readDefaults({ defaults = {}, dateOrder }: ImportJob['options']): StoreFacts {
  refuseUnknownFields('defaults', defaults, STORE_FIELDS.slice(1));
  const cells = Object.fromEntries(Object.entries(defaults).map(([field, value]) => [field, String(value)]));
  return readStoreFacts(cells, { dateOrder }, (field, message) => {
    throw invalidField(`options.defaults.${field}`, message);
  });
}

function cellsOf(source: ImportSource<StoreField>, row: Row): StoreCells {
  const { columns, cell } = source.table;
  const cells: StoreCells = {};
  for (const field of Object.keys(columns) as StoreField[]) cells[field] = cell(row, field);
  // Matching both latitude and longitude to one column says that it holds the pair.
  const isPair = source.has('lat') && columns.lat === columns.lon;
  return isPair ? { ...cells, lat: undefined, lon: undefined, coordinates: cells.lat } : cells;
}

function factsOf({ name, address, lat, lon, timeZone, seats, openHours, active }: StoreRow): StoreFacts {
  return { name, address, place: { lat, lon }, timeZone, seats, active, ...openHours };
}

/** Text that only the export's tidying would alter is left as it is stored. */
function withoutRestatedText(cells: StoreCells, existing: StoreRow): StoreCells {
  const fresh = (field: 'name' | 'address'): string | undefined =>
    tidyText(cells[field] ?? '') === tidyText(escapeFormula(existing[field])) ? undefined : cells[field];
  return { ...cells, name: fresh('name'), address: fresh('address') };
}

class StorePlanner {
  private readonly byCode: Map<string, StoreRow>;
  private readonly byBareCode: Map<string, StoreRow>;
  private readonly rowOfCode = new Map<string, number>();
  private readonly reportedAbsent = new Set<string>();

  constructor(
    private readonly source: ImportSource<StoreField>,
    stores: StoreRow[],
    private readonly defaults: StoreFacts,
    private readonly dateOrder: DateOrder | undefined,
  ) {
    this.byCode = new Map(stores.map((store) => [store.code.toUpperCase(), store]));
    this.byBareCode = new Map(stores.map((store) => [withoutLeadingZeros(store.code), store]));
  }

  /** Undefined when the row has a problem. */
  plan(row: Row): PlannedStore | undefined {
    const faulty = new Set<StoreField>();
    const complain: Complain = (field, message) => {
      faulty.add(field);
      this.source.problems.add(row.number, this.columnFor(field), message);
    };
    const cells = withUnknownsBlank(cellsOf(this.source, row));
    const code = parseCode(cells.code ?? '');
    const existing = this.byCode.get(code.toUpperCase());
    const stray = !existing && notAStoreRow(code);
    if (stray) return void complain('code', stray);
    this.checkCode(code, row, complain);

    const before = existing ? factsOf(existing) : this.defaults;
    const given = readStoreFacts(
      existing ? withoutRestatedText(cells, existing) : cells,
      { fallbackWeekly: before.weekly, dateOrder: this.dateOrder },
      complain,
    );
    if (existing && cells.closed === '') given.closed = [];
    const facts: StoreFacts = { ...before, ...Object.fromEntries(Object.entries(given).filter(([, v]) => v != null)) };

    if (!existing && !faulty.has('code')) this.checkNewStore(code, facts, faulty, complain);
    const { name, address = '', place, timeZone, seats, weekly, closed = [], active = true } = facts;
    if (place && (place.lat !== existing?.lat || place.lon !== existing.lon)) {
      const problem = placeProblem(place, timeZone);
      if (problem) complain(problem.field, problem.message);
    }
    if (faulty.size > 0 || NEEDS.some(([fact]) => facts[fact] === undefined)) return undefined;

    const input = { code: existing?.code ?? code, name, address, ...place, timeZone, seats, active };
    const { data, error } = StoreInput.safeParse({ ...input, openHours: { weekly, closed } });
    for (const { path, message } of error?.issues ?? []) {
      complain(
        (path[0] === 'openHours' ? (path[2] === undefined ? 'closed' : 'hours') : path[0]) as StoreField,
        message,
      );
    }
    const values = data && { ...data, active };
    return values && { values, existing, differences: existing ? differences(existing, values) : [] };
  }

  /** Blames the column that holds the value, such as `coordinates` for a latitude. */
  private columnFor(field: StoreField): StoreField {
    const group = NEEDS.find(([, , columns]) => columns.includes(field))?.[2] ?? [];
    return [field, ...group].find((column) => this.source.has(column)) ?? field;
  }

  private checkCode(code: string, row: Row, complain: Complain): void {
    const issue = StoreInput.shape.code.safeParse(code).error?.issues[0];
    const earlierRow = this.rowOfCode.get(code.toUpperCase());
    if (issue) complain('code', `${quoted(code)} is not a store code. ${issue.message}.`);
    else if (earlierRow) complain('code', `Duplicate code: ${code} is also on row ${earlierRow}`);
    else this.rowOfCode.set(code.toUpperCase(), row.number);
  }

  private checkNewStore(code: string, facts: StoreFacts, faulty: Set<StoreField>, complain: Complain): void {
    const lookalike = this.byBareCode.get(withoutLeadingZeros(code));
    if (lookalike && (facts.name === undefined || lookalike.name === facts.name)) {
      complain(
        'code',
        `${code} looks like store ${lookalike.code} with other leading zeros. Format the codes as text.`,
      );
      return;
    }
    for (const [fact, name, columns] of NEEDS) {
      if (facts[fact] !== undefined || columns.some((column) => faulty.has(column))) continue;
      if (columns.some((column) => this.source.has(column))) complain(columns[0], `A new store needs ${name}`);
      else if (!this.reportedAbsent.has(fact)) {
        this.reportedAbsent.add(fact);
        const remedy = fact === 'place' || fact === 'name' ? 'Match a column' : 'Match a column or give a default';
        this.source.complain(columns[0], `New stores, such as ${quoted(code)}, need ${name}. ${remedy}.`);
      }
    }
  }
}

/** Works out every store that the file describes, or refuses the file with all of its problems. */
export async function planStores(
  source: ImportSource<StoreField>,
  job: ImportJob,
  stores: StoreRow[],
): Promise<PlannedStore[]> {
  const defaults = readDefaults(job.options);
  if (!source.has('code')) source.complain('code', 'No column holds the store code. Match one.');
  if (source.has('lat') !== source.has('lon') && !source.has('coordinates')) {
    source.complain(
      source.has('lat') ? 'lon' : 'lat',
      'Match both latitude and longitude, or one column with the pair.',
    );
  }
  source.stopIfProblems();

  const rows: Row[] = [];
  for await (const row of source.rows()) rows.push(row);
  const dateOrder =
    job.options.dateOrder ?? (await findDateOrder(rows, (row) => splitDates(source.table.cell(row, 'closed'))));

  const planner = new StorePlanner(source, stores, defaults, dateOrder);
  const planned: PlannedStore[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
    const store = planner.plan(row);
    if (store) planned.push(store);
  }
  source.stopIfProblems();
  return planned;
}
