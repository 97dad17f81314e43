/** The file as a whole cannot be read. The message says why, and what to do. */
export class TableError extends Error {
  constructor(
    readonly code: 'unreadable_file' | 'file_too_large' | 'bad_options',
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}

/** One cell cannot be read. The message quotes it and says what to write. */
export class CellError extends Error {}

const QUOTED_LENGTH = 60;

export function quoted(cell: string): string {
  return `"${cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell}"`;
}

/** The value that `parse` gives, or undefined once its complaint about the cell has been passed on. */
export function attempt<Value>(parse: () => Value, complain: (message: string) => void): Value | undefined {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    complain(error.message);
    return undefined;
  }
}

export const tooManyRows = (limit: number): TableError =>
  new TableError('file_too_large', `The file has more than ${limit.toLocaleString('en')} rows. Split it into several.`);
