import type { ErrorReply } from '#domain/api/errors';
import type { ImportFailure, ImportOptions, ImportProgress, ImportResult, ImportTable } from '#domain/api/imports';
import { IMPORT_LIMITS, type ImportKind } from '#domain/importFields';
import { invalidField, Refusal } from '../../refusals.ts';
import type { FieldHeaders } from '../../tables/columns.ts';
import { quoted, TableError, tooManyRows } from '../../tables/errors.ts';
import type { Row } from '../../tables/sheet.ts';
import { withTable, type Table } from '../../tables/table.ts';
import type { Actor } from '../../writes.ts';
import { Problems } from './problems.ts';

export const LISTED_CHANGES = 500;

const DATE_OR_DECIMAL = /^-?\d+[-/.,]\d+[-/.,:T\d ]*$/;

export interface ImportJob {
  path: string;
  options: ImportOptions;
  dryRun: boolean;
  actor: Actor;
  /** Aborted when the caller has gone. */
  signal: AbortSignal;
  report(progress: ImportProgress): void;
}

export type Outcome = Omit<ImportResult, 'table'>;

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Comes with the table as it was understood, so that the operator can match its columns and try again. */
class RowsRefused extends Refusal<'invalid_rows'> {
  constructor(
    private readonly problems: Problems,
    private readonly table: ImportTable,
  ) {
    const rows = problems.listed.toSorted((a, b) => a.row - b.row);
    const first = `Row ${rows[0]?.row}${rows[0]?.column ? `, ${rows[0].column}` : ''}: ${rows[0]?.message}`;
    const message = `Nothing was imported: the file has ${counted(problems.count, 'problem')}. ${first}`;
    super('invalid_rows', { count: problems.count }, { message, rows });
  }

  override get body(): ErrorReply & ImportFailure {
    return { ...super.body, table: this.table, problemCount: this.problems.count } as ErrorReply & ImportFailure;
  }
}

/** A file that is being imported, and what has been found wrong with it so far. */
export class ImportSource<Field extends string> {
  readonly problems: Problems;
  readonly notes: string[] = [];

  constructor(
    readonly table: Table<Field>,
    private readonly job: ImportJob,
    private readonly rowLimit: number,
  ) {
    this.problems = new Problems(table.description.columns);
  }

  has(field: Field): boolean {
    return this.table.columns[field] !== undefined;
  }

  /** Notes a problem with the columns as a whole, against the header's row. */
  complain(field: string | null, message: string): void {
    this.problems.add(this.table.description.headerRow, field, message);
  }

  stopIfProblems(): void {
    if (this.problems.count > 0) throw new RowsRefused(this.problems, this.table.description);
  }

  /** The rows to import: those that the operator did not skip, and whose cells line up with the header. */
  async *rows(): AsyncGenerator<Row> {
    const { signal, report, options } = this.job;
    const toSkip = new Set(options.skipRows);
    let [count, skipped] = [0, 0];
    const onProgress = (fraction: number): void => report({ phase: 'reading', fraction });

    for await (const row of this.table.rows(onProgress)) {
      signal.throwIfAborted();
      if (++count > this.rowLimit) throw tooManyRows(this.rowLimit);
      if (toSkip.has(row.number)) skipped += 1;
      else if (!this.table.overflows(row)) yield row;
      else {
        this.problems.add(row.number, null, 'Has more cells than the header. Put quotes around text with a separator.');
      }
    }
    if (count === 0) this.notes.push('The file has no rows under its header.');
    if (skipped > 0) this.notes.push(`${counted(skipped, 'row')} skipped, as you chose.`);
  }
}

function checkColumns<Field extends string>(source: ImportSource<Field>, { columns = {}, sheet }: ImportOptions): void {
  const { description, contested, rivalSheets } = source.table;
  for (const [field, header] of Object.entries(columns)) {
    if (header && !source.has(field as Field)) source.complain(field, `No column is headed ${quoted(header)}`);
  }
  for (const [field, indexes] of contested) {
    const headers = indexes.map((index) => quoted(description.headers[index] ?? '')).join(' and ');
    source.complain(field, `Columns ${headers} could each be the ${field}. Choose one.`);
  }
  const value = Object.values(description.columns).find((header) => DATE_OR_DECIMAL.test(header));
  if (value) source.complain(null, `${quoted(value)} is a value, not a header. Add a row of headers above the data.`);
  if (!sheet && rivalSheets.length > 0) {
    const sheets = [description.sheet ?? '', ...rivalSheets].map(quoted).join(', ');
    source.complain(null, `The sheets ${sheets} all have such a table. Choose one, and import the others after it.`);
  }
}

export function refuseUnknownFields(option: string, given: object | undefined, known: readonly string[]): void {
  const unknown = Object.keys(given ?? {}).find((field) => !known.includes(field));
  if (unknown !== undefined) {
    throw invalidField(`options.${option}`, `${quoted(unknown)} is not one of ${known.join(', ')}`);
  }
}

/** Opens the job's file for `use`, and turns whatever makes it unreadable into a refusal. */
export async function withSource<Field extends string>(
  kind: ImportKind,
  headers: FieldHeaders<Field>,
  job: ImportJob,
  use: (source: ImportSource<Field>) => Promise<Outcome>,
): Promise<ImportResult> {
  refuseUnknownFields('columns', job.options.columns, Object.keys(headers));
  try {
    return await withTable(job.path, headers, job.options, async (table) => {
      const source = new ImportSource(table, job, IMPORT_LIMITS[kind].rows);
      checkColumns(source, job.options);
      return { ...(await use(source)), table: table.description };
    });
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    const rows = error.row === undefined ? undefined : [{ row: error.row, column: null, message: error.message }];
    throw new Refusal(error.code, { problem: { code: error.code, values: {} } }, { message: error.message, rows });
  }
}
