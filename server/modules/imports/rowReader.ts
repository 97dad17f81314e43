import { problem, type ImportProblem } from '#domain/api/importProblems';
import type { StoreField } from '#domain/importFields';
import { attempt } from '../../tables/errors.ts';

/** A row's cells. A field with no column is absent, which differs from a blank cell. */
export type StoreCells = Partial<Record<StoreField, string>>;
export type Complain = (field: StoreField, problem: ImportProblem) => void;

/** One row of stores, and the way to say what is wrong with it. */
export class RowReader {
  isFaulty = false;

  constructor(
    readonly cells: StoreCells,
    private readonly onProblem: Complain,
    /** The fields whose column holds other fields too, as 平日 holds five days. */
    readonly shared: readonly StoreField[] = [],
  ) {}

  complain(field: StoreField, found: ImportProblem): void {
    this.isFaulty = true;
    this.onProblem(field, found);
  }

  /** Undefined for a cell that is blank, absent or at fault. */
  read<Value>(field: StoreField, parse: (cell: string) => Value): Value | undefined {
    const cell = this.cells[field];
    if (!cell) return undefined;
    return attempt(
      () => parse(cell),
      (found) => this.complain(field, found),
    );
  }

  /** As `read`, but null for a blank cell, which removes the value. */
  readOrClear<Value>(field: StoreField, parse: (cell: string) => Value): Value | null | undefined {
    return this.cells[field] === '' ? null : this.read(field, parse);
  }

  /** Both of two fields, or neither. */
  hasBoth(first: StoreField, second: StoreField): boolean {
    const [given, lacking] = this.cells[first] ? [first, second] : [second, first];
    if (this.cells[lacking] || !this.cells[given]) return Boolean(this.cells[given]);
    if (lacking in this.cells) this.complain(lacking, problem('blank_half'));
    else this.complain(given, problem(first === 'lat' ? 'half_of_place' : 'half_of_hours'));
    return false;
  }
}
