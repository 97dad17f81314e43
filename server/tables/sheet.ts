export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** One way to read a file as rows: a workbook's sheet, or text split at one separator. */
export interface Sheet {
  /** Null for text. */
  name: string | null;
  hidden: boolean;
  /** Streams the file again on each call. */
  rows(onProgress?: (fraction: number) => void): AsyncIterable<Row>;
}
