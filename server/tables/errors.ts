import { inEnglish, problem, type ImportProblem } from '#domain/api/importProblems';

/** One cell cannot be read. */
export class CellError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(inEnglish(problem));
  }
}

/** The file as a whole cannot be read. */
export class TableError extends Error {
  constructor(
    readonly problem: ImportProblem,
    readonly code: 'unreadable_file' | 'file_too_large' | 'bad_options' = 'unreadable_file',
  ) {
    super(inEnglish(problem));
  }
}

/** The value that `parse` gives, or undefined once its complaint about the cell has been passed on. */
export function attempt<Value>(parse: () => Value, complain: (problem: ImportProblem) => void): Value | undefined {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    complain(error.problem);
    return undefined;
  }
}

export const tooManyRows = (limit: number): TableError =>
  new TableError(problem('too_many_rows', { limit }), 'file_too_large');
