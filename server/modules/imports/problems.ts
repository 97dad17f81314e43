import type { RowProblem } from '#domain/api/errors';
import { IMPORT_LIMITS } from '#domain/importFields';

/** So that one mistake repeated down a column leaves room in the list for the others. */
const LISTED_PER_MESSAGE = 200;

/** Everything that is wrong with a file, counted in full and listed in part. */
export class Problems {
  count = 0;
  readonly listed: RowProblem[] = [];
  private readonly timesListed = new Map<string, number>();

  /** `headers` gives the file's header for each field. */
  constructor(private readonly headers: Record<string, string>) {}

  add(row: number, field: string | null, message: string): void {
    this.count += 1;
    const times = this.timesListed.get(message) ?? 0;
    if (times === LISTED_PER_MESSAGE || this.listed.length === IMPORT_LIMITS.listedProblems) return;
    this.timesListed.set(message, times + 1);
    this.listed.push({ row, column: field && (this.headers[field] ?? field), message });
  }
}
