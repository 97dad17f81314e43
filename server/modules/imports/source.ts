import type { FileHandle } from 'node:fs/promises';
import type { RowProblem } from '#domain/api/errors';
import { inEnglish, note, problem, type ImportNote, type ImportProblem } from '#domain/api/importProblems';
import type { ImportFailure, ImportOptions, ImportProgress } from '#domain/api/imports';
import { IMPORT_LIMITS, type DateOrder } from '#domain/importFields';
import { invalidField, Refusal } from '../../refusals.ts';
import { orderShownBy } from '../../tables/dates.ts';
import { tooManyRows } from '../../tables/errors.ts';
import { UNSAVED_FORMULA, type Row } from '../../tables/sheet.ts';
import { findDateOrder, type Table } from '../../tables/table.ts';
import type { Actor } from '../../writes.ts';
import { counted } from '../../counted.ts';

/** So that one mistake repeated down a column leaves room in the list for the others. */
const LISTED_PER_MESSAGE = 200;
const NAMED_IN_A_NOTE = 20;
const MAX_CELL_LENGTH = 10_000;
const DATE_OR_DECIMAL = /^-?\d+[-/.,]\d+[-/.,:T\d ]*$/;
const ORDER_NOTES = { yearFirst: 'year_first', dayFirst: 'day_first', monthFirst: 'month_first' } as const;

export interface ImportJob {
  file: { handle: FileHandle; name: string };
  options: ImportOptions;
  dryRun: boolean;
  actor: Actor;
  /** Aborted when the caller has gone. */
  signal: AbortSignal;
  report(progress: ImportProgress): void;
}

export const someOf = (items: (string | number)[]): string =>
  [...items.slice(0, NAMED_IN_A_NOTE), ...(items.length > NAMED_IN_A_NOTE ? ['…'] : [])].join(', ');

const quoted = (names: string[]): string => someOf(names.map((name) => `"${name}"`));

/** Comes with the table as it was understood, so that the operator can match its columns and try again. */
function withFindings(refusal: Refusal, findings: Omit<ImportFailure, 'error'>): Refusal {
  return Object.defineProperty(refusal, 'body', { value: { ...refusal.body, ...findings } });
}

export function refuseUnknownFields(option: string, given: object | undefined, known: readonly string[]): void {
  const unknown = Object.keys(given ?? {}).find((field) => !known.includes(field));
  if (unknown !== undefined) {
    throw invalidField(`options.${option}`, `"${unknown}" is not one of ${known.join(', ')}`, {
      reason: 'not_allowed',
    });
  }
}

/** A file that is being imported, and what has been found in it so far. */
export class ImportSource<Field extends string> {
  readonly notes: ImportNote[] = [];
  /** The columns that no field reads. */
  readonly unread: number[];
  /** As chosen, or as the file shows once a row needs it. */
  dateOrder?: DateOrder;
  private readonly listed: RowProblem[] = [];
  private readonly timesListed = new Map<string, number>();
  private problemCount = 0;

  constructor(
    readonly table: Table<Field>,
    readonly job: ImportJob,
    private readonly rowLimit: number,
  ) {
    const { description, contested, rivalSheets, hiddenColumns } = table;
    const { columns = {}, sheet, dateOrder } = job.options;
    const named = (indexes: number[]): string => quoted(indexes.map((index) => description.headers[index] ?? ''));
    const read = [...new Set(Object.values(table.columns) as number[])];
    this.dateOrder = dateOrder;
    this.unread = [...description.headers.keys()].filter((index) => !read.includes(index));

    for (const [field, header] of Object.entries(columns) as [Field, string | null][]) {
      if (header && !this.has(field)) this.complain(field, problem('no_such_column', { header }));
    }
    for (const [field, rivals] of contested) this.complain(field, problem('rival_columns', { headers: named(rivals) }));
    const cell = Object.values(description.columns).find((header) => DATE_OR_DECIMAL.test(header));
    if (cell) this.complain(null, problem('no_header', { cell }));
    if (!sheet && rivalSheets.length > 0) {
      this.complain(null, problem('rival_sheets', { sheets: quoted([description.sheet ?? '', ...rivalSheets]) }));
    }
    const hidden = read.filter((index) => hiddenColumns.has(index));
    if (hidden.length > 0) this.notes.push(note('hidden_columns', { headers: named(hidden) }));
    if (this.unread.length > 0) this.notes.push(note('unread_columns', { headers: named(this.unread) }));
  }

  has(field: Field): boolean {
    return this.table.columns[field] !== undefined;
  }

  /** `column` is a field or a header. Without a row, the problem is with the columns as a whole. */
  complain(column: string | null, found: ImportProblem, row = this.table.description.headerRow): void {
    this.problemCount += 1;
    if (this.listed.length === IMPORT_LIMITS.listedProblems) return;
    const message = inEnglish(found);
    const times = this.timesListed.get(message) ?? 0;
    if (times === LISTED_PER_MESSAGE) return;
    this.timesListed.set(message, times + 1);
    const [, header = column] =
      Object.entries(this.table.description.columns).find(([field]) => field === column) ?? [];
    this.listed.push({ row, column: header, message, ...found });
  }

  stopIfProblems(): void {
    const rows = this.listed.toSorted((a, b) => a.row - b.row);
    const [first, count] = [rows[0], this.problemCount];
    if (!first) return;
    const message =
      `Nothing was imported: the file has ${counted(count, 'problem')}. ` +
      `Row ${first.row}${first.column ? `, ${first.column}` : ''}: ${first.message}`;
    const refusal = new Refusal('invalid_rows', { count }, { message, rows });
    throw withFindings(refusal, { table: this.table.description, problemCount: count });
  }

  refuseDefault(field: Field, found: ImportProblem): never {
    const refusal = invalidField(`options.defaults.${field}`, inEnglish(found));
    throw withFindings(refusal, { table: this.table.description, badDefault: { field, problem: found } });
  }

  /** The rows to import: those that the operator did not skip, and whose cells can be read at all. */
  async *rows(datesIn: (row: Row) => string[]): AsyncGenerator<Row> {
    const { signal, report, options, actor } = this.job;
    const toSkip = new Set(options.skipRows);
    const fields = Object.keys(this.table.columns) as Field[];
    const hidden: number[] = [];
    let [count, skipped, isOrderSought] = [0, 0, this.dateOrder !== undefined];

    for await (const row of this.table.rows((fraction) => report({ phase: 'reading', fraction }))) {
      signal.throwIfAborted();
      if (++count > this.rowLimit) throw tooManyRows(this.rowLimit);
      if (toSkip.has(row.number)) skipped += 1;
      if (toSkip.has(row.number) || !this.isReadable(row, fields)) continue;
      if (row.hidden) hidden.push(row.number);
      if (!isOrderSought && datesIn(row).some(orderShownBy)) {
        isOrderSought = true;
        this.dateOrder = await findDateOrder(
          this.table.rows(),
          (each) => (toSkip.has(each.number) ? [] : datesIn(each)),
          actor.at.getUTCFullYear(),
        );
        if (this.dateOrder) this.notes.push(note(ORDER_NOTES[this.dateOrder]));
      }
      yield row;
    }
    if (count === 0) this.notes.push(note('no_rows'));
    if (skipped > 0) this.notes.push(note('skipped_rows', { count: skipped }));
    if (hidden.length > 0) this.notes.push(note('hidden_rows', { count: hidden.length, rows: someOf(hidden) }));
  }

  private isReadable(row: Row, fields: Field[]): boolean {
    const before = this.problemCount;
    if (this.table.overflows(row)) this.complain(null, problem('extra_cells'), row.number);
    for (const field of fields) {
      const cell = this.table.cell(row, field);
      if (cell === UNSAVED_FORMULA) this.complain(field, problem('unsaved_formula'), row.number);
      if (cell.length > MAX_CELL_LENGTH)
        this.complain(field, problem('too_long', { limit: MAX_CELL_LENGTH }), row.number);
    }
    return this.problemCount === before;
  }
}
