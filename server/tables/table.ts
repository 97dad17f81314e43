import type { FileHandle } from 'node:fs/promises';
import { problem } from '#domain/api/importProblems';
import type { ImportOptions, ImportTable } from '#domain/api/imports';
import type { DateOrder } from '#domain/importFields';
import { shareTime } from '../pacing.ts';
import { columnsSetAside, matchColumns, nameColumns, type ColumnMatch, type Layout } from './columns.ts';
import { csvSheet } from './csv.ts';
import { orderShownBy, twoDigitYearsOf } from './dates.ts';
import { TableError } from './errors.ts';
import { HEAD_ROWS, type Row, type Sheet } from './sheet.ts';
import { xlsxSheets } from './xlsx.ts';
import { openArchive } from './xlsxArchive.ts';

const SAMPLE_ROWS = 5;
const ZIP_START = 'PK\x03\x04';
/** How other kinds of file start, read as Latin-1 and after any byte-order mark. */
const OTHER_KINDS = [
  [/^\xd0\xcf.\xe0/, 'old_workbook'],
  [/^BEGIN:VCALENDAR/i, 'calendar_file'],
  [/^(%PDF|<[?!]|<html|<table|\[?\s*\{\s*"|\x89PNG|\xff\xd8\xff)/i, 'not_a_table'],
] as const;
/** How far back a two-digit year is taken to reach, and how far ahead. */
const LIKELY_YEARS = { past: 10, coming: 2 };
/** Open-data files annotate their columns in rows such as "#object_type,string,string". */
const ANNOTATION = /^#[a-z][a-z_+ ]+$/;

export type TableOptions = Pick<ImportOptions, 'columns' | 'ignoreColumns' | 'headerRow' | 'sheet' | 'encoding'>;

export interface Table<Field extends string> extends ColumnMatch<Field> {
  description: ImportTable;
  /** Other sheets whose header fits as well as the one that was picked. */
  rivalSheets: string[];
  hiddenColumns: ReadonlySet<number>;
  /** The columns that the operator chose to leave unread. */
  setAside: number[];
  /** The rows under the header, without blank ones and repeats of the header. Can be read more than once. */
  rows(onProgress?: (fraction: number) => void): AsyncIterable<Row>;
  /** The trimmed cell, or '' when the field has no column. */
  cell(row: Row, field: Field): string;
  /** True when an unquoted separator has pushed the row's cells out of line. */
  overflows(row: Row): boolean;
}

interface Reading<Field extends string> {
  sheet: Sheet;
  head: Row[];
  header: Row;
  headers: string[];
  match: ColumnMatch<Field>;
  score: number;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';
const ownCells = ({ cells, repeats }: Row): string[] => cells.map((cell, at) => (repeats?.includes(at) ? '' : cell));
const filledCells = (row: Row): number => ownCells(row).filter(isFilled).length;

/** How many columns were recognised. One alone may be chance, and counts as none. */
function scoreOf({ columns }: ColumnMatch<string>): number {
  const named = new Set(Object.values(columns)).size;
  return named < 2 ? 0 : named;
}

async function readHead(sheet: Sheet, from: number): Promise<Row[]> {
  const head: Row[] = [];
  for await (const row of sheet.rows()) {
    if (row.number >= from && row.cells.some(isFilled) && head.push(row) === HEAD_ROWS) break;
  }
  return head;
}

/** The header is the row that names the most fields or, failing that, the first that is about as full as any. */
function findHeader<Field extends string>(
  sheet: Sheet,
  head: Row[],
  layout: Layout<Field>,
  options: TableOptions,
): Reading<Field> | undefined {
  const { headerRow } = options;
  const width = Math.max(...head.map(({ cells }) => cells.findLastIndex(isFilled) + 1));
  const fullest = Math.max(...head.map(filledCells));
  const readings = (headerRow ? head.slice(0, 1) : head).map((header) => {
    const headers = nameColumns(ownCells(header), width);
    const match = matchColumns(headers, layout, options);
    return { sheet, head, header, headers, match, score: scoreOf(match) };
  });
  const best = Math.max(...readings.map(({ score }) => score));
  if (best > 0 || headerRow) return readings.find(({ score }) => score === best);
  const first = readings.find(({ header }) => filledCells(header) > fullest * 0.6);
  const found = first && layout.withoutHeader?.(first.header.cells);
  if (!found) return first;

  const header = { number: first.header.number - 1, cells: Array<string>(width).fill('') };
  const headers = nameColumns([], width);
  const named = Object.entries<number | undefined>(found).map(([field, index]) => [field, headers[index ?? 0]]);
  const columns = { ...Object.fromEntries(named), ...options.columns };
  return { ...first, header, headers, match: matchColumns(headers, layout, { columns }) };
}

function toTable<Field extends string>(
  best: Reading<Field>,
  others: Reading<Field>[],
  names: string[],
): Omit<Table<Field>, 'setAside'> {
  const { sheet, head, header, headers, match } = best;
  const below = head.filter(({ number }) => number > header.number);
  const annotations = below.findIndex(({ cells }) => !ANNOTATION.test(cells[0] ?? ''));
  const firstRow = below[annotations]?.number ?? (below.at(-1) ?? header).number + 1;
  const isData = ({ number, cells }: Row): boolean =>
    number >= firstRow && cells.some(isFilled) && !header.cells.every((cell, index) => cell === cells[index]);

  return {
    ...match,
    description: {
      sheets: names,
      sheet: sheet.name,
      headerRow: header.number,
      headers,
      columns: Object.fromEntries(
        Object.entries<number | undefined>(match.columns).map(([field, index]) => [field, headers[index ?? 0] ?? '']),
      ),
      sample: below
        .filter(isData)
        .slice(0, SAMPLE_ROWS)
        .map(({ number, cells }) => ({ row: number, cells: headers.map((_, at) => cells[at]?.slice(0, 200) ?? '') })),
    },
    rivalSheets: others
      .filter((other) => other.score > 0 && other.score === best.score && other.head.at(-1) !== other.header)
      .flatMap((other) => other.sheet.name ?? []),
    hiddenColumns: sheet.hiddenColumns ?? new Set(),
    async *rows(onProgress) {
      for await (const row of sheet.rows(onProgress)) {
        if (isData(row)) yield row;
        await shareTime();
      }
    },
    cell(row, field) {
      const index = match.columns[field];
      return index === undefined ? '' : (row.cells[index]?.trim() ?? '');
    },
    overflows: ({ cells }) => sheet.name === null && cells.findLastIndex(isFilled) >= header.cells.length,
  };
}

/** Finds the header of a CSV file or an .xlsx workbook, and matches its columns to `fields`. Throws `TableError`. */
export async function readTable<Field extends string>(
  file: FileHandle,
  layout: Layout<Field>,
  options: TableOptions = {},
): Promise<Table<Field>> {
  const { encoding = 'utf-8', headerRow, sheet: chosen } = options;
  const start = (await file.read(Buffer.alloc(64), { position: 0 })).buffer.toString('latin1');
  const [, otherKind] = OTHER_KINDS.find(([form]) => form.test(start.replace(/^(\xef\xbb\xbf)?\s*/, ''))) ?? [];
  if (otherKind) throw new TableError(problem(otherKind));
  const sheets = start.startsWith(ZIP_START)
    ? await xlsxSheets(await openArchive(file))
    : [await csvSheet(file, encoding, (cells) => scoreOf(matchColumns(cells, layout, options)))];
  const wanted = sheets.filter(({ name, hidden }) => (name !== null && chosen ? name === chosen : !hidden));
  if (chosen && wanted.length === 0) throw new TableError(problem('no_such_sheet', { sheet: chosen }), 'bad_options');

  const readings: Reading<Field>[] = [];
  for (const sheet of wanted) {
    const reading = findHeader(sheet, await readHead(sheet, headerRow ?? 1), layout, options);
    if (reading) readings.push(reading);
  }
  const [best, ...others] = readings.sort((a, b) => b.score - a.score || filledCells(b.header) - filledCells(a.header));
  if (!best && headerRow) throw new TableError(problem('empty_below', { row: `${headerRow}` }));
  if (!best) throw new TableError(problem(chosen ? 'empty_sheet' : 'empty_file'));
  const names = sheets.flatMap(({ name }) => name ?? []);
  return { ...toTable(best, others, names), setAside: columnsSetAside(best.headers, layout, options) };
}

/**
 * The order shown by the first date that can only be read one way. Failing that, dates such as 26/12/01 start with
 * their year if that puts them all near `thisYear` and no other order does. Otherwise ambiguous dates are refused.
 */
export async function findDateOrder(
  rows: AsyncIterable<Row>,
  datesIn: (row: Row) => string[],
  thisYear = NaN,
): Promise<DateOrder | undefined> {
  const isLikely = (year: number): boolean =>
    year >= thisYear - LIKELY_YEARS.past && year <= thisYear + LIKELY_YEARS.coming;
  let [fitsFirst, fitsLast] = [true, true];
  for await (const row of rows) {
    for (const date of datesIn(row)) {
      const shown = orderShownBy(date);
      if (shown !== 'either' && shown) return shown;
      if (!shown) continue;
      const years = twoDigitYearsOf(date);
      fitsFirst &&= years !== undefined && isLikely(years.first);
      fitsLast &&= years === undefined || isLikely(years.last);
    }
  }
  return fitsFirst && !fitsLast ? 'yearFirst' : undefined;
}
