import { open } from 'node:fs/promises';
import type { ImportOptions, ImportTable } from '#domain/api/imports';
import { matchColumns, nameColumns, type ColumnMatch, type FieldHeaders } from './columns.ts';
import { csvSheets } from './csv.ts';
import { quoted, TableError } from './errors.ts';
import type { Row, Sheet } from './sheet.ts';
import { xlsxSheets } from './xlsx.ts';
import { openArchive } from './xlsxArchive.ts';

const HEAD_ROWS = 50;
const SAMPLE_ROWS = 5;
const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
/** Open-data files annotate their columns in rows such as "#object_type,string,string". */
const ANNOTATION = /^#[a-z]/;

export type TableOptions = Pick<ImportOptions, 'columns' | 'headerRow' | 'sheet' | 'encoding'>;

export interface Table<Field extends string> extends ColumnMatch<Field> {
  description: ImportTable;
  /** Other sheets whose header fits as well as the one that was picked. */
  rivalSheets: string[];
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
  /** How many columns were recognised. One alone may be chance, and counts as none. */
  score: number;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';
const filledCells = (row: Row): number => row.cells.filter(isFilled).length;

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
  fields: FieldHeaders<Field>,
  { headerRow, columns = {} }: TableOptions,
): Reading<Field> | undefined {
  const width = Math.max(...head.map(({ cells }) => cells.findLastIndex(isFilled) + 1));
  const fullest = Math.max(...head.map(filledCells));
  const readings = (headerRow ? head.slice(0, 1) : head).map((header) => {
    const headers = nameColumns(header.cells, width);
    const match = matchColumns(headers, fields, columns);
    const named = new Set(Object.values(match.columns)).size;
    return { sheet, head, header, headers, match, score: named < 2 ? 0 : named };
  });
  const best = Math.max(...readings.map(({ score }) => score));
  if (best > 0 || headerRow) return readings.find(({ score }) => score === best);
  return readings.find(({ header }) => filledCells(header) > fullest * 0.6);
}

/** Best first. */
async function tryEach<Field extends string>(
  sheets: Sheet[],
  fields: FieldHeaders<Field>,
  options: TableOptions,
): Promise<Reading<Field>[]> {
  const readings: Reading<Field>[] = [];
  let failure: unknown;
  for (const sheet of sheets) {
    try {
      const reading = findHeader(sheet, await readHead(sheet, options.headerRow ?? 1), fields, options);
      if (reading) readings.push(reading);
    } catch (error) {
      // Text split at the wrong separator may not parse, which only matters if no separator does better.
      if (sheet.name !== null) throw error;
      failure ??= error;
    }
  }
  if (failure && readings.every(({ header }) => filledCells(header) < 2)) throw failure;
  // Split at the wrong separator, the header is one cell, and a row of data with commas in it is taken instead.
  const lineOf = ({ sheet, header }: Reading<Field>): number => (sheet.name === null ? header.number : 0);
  return readings.sort(
    (a, b) => b.score - a.score || filledCells(b.header) - filledCells(a.header) || lineOf(a) - lineOf(b),
  );
}

function toTable<Field extends string>(best: Reading<Field>, others: Reading<Field>[], names: string[]): Table<Field> {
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
    async *rows(onProgress) {
      for await (const row of sheet.rows(onProgress)) if (isData(row)) yield row;
    },
    cell(row, field) {
      const index = match.columns[field];
      return index === undefined ? '' : (row.cells[index]?.trim() ?? '');
    },
    overflows: ({ cells }) => sheet.name === null && cells.findLastIndex(isFilled) >= header.cells.length,
  };
}

async function signatureOf(path: string): Promise<string> {
  const file = await open(path);
  try {
    return (await file.read(Buffer.alloc(4), 0, 4, 0)).buffer.toString('hex');
  } finally {
    await file.close();
  }
}

/**
 * Opens a CSV file or an .xlsx workbook, finds its header and matches its columns to `fields`. Rows are streamed, and
 * can be read until `use` settles. Throws `TableError`.
 */
export async function withTable<Field extends string, Result>(
  path: string,
  fields: FieldHeaders<Field>,
  options: TableOptions,
  use: (table: Table<Field>) => Promise<Result>,
): Promise<Result> {
  const signature = await signatureOf(path);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw new TableError('unreadable_file', 'This is an old .xls workbook, or has a password. Save it as plain .xlsx.');
  }
  const archive = signature === ZIP_SIGNATURE ? await openArchive(path) : undefined;
  try {
    const sheets = await (archive ? xlsxSheets(archive) : csvSheets(path, options.encoding ?? 'utf-8'));
    const wanted = sheets.filter(({ name, hidden }) => (archive && options.sheet ? name === options.sheet : !hidden));
    if (wanted.length === 0) {
      throw new TableError('bad_options', `The workbook has no sheet named ${quoted(options.sheet ?? '')}`);
    }
    const [best, ...others] = await tryEach(wanted, fields, options);
    if (!best) {
      const where = options.headerRow ? ` from row ${options.headerRow} on` : '';
      throw new TableError('unreadable_file', `The ${options.sheet ? 'sheet' : 'file'} is empty${where}`);
    }
    const names = sheets.flatMap(({ name }) => name ?? []);
    return await use(toTable(best, others, names));
  } finally {
    archive?.close();
  }
}
