import { CsvError, parse } from 'csv-parse';
import maxBy from 'lodash/maxBy.js';
import type { FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { finished } from 'node:stream/promises';
import { problem } from '#domain/api/importProblems';
import { IMPORT_LIMITS, TEXT_ENCODING_NAMES, type TextEncoding } from '#domain/importFields';
import { TableError, tooManyRows } from './errors.ts';
import { chunksOf, HEAD_ROWS, type Row, type Sheet } from './sheet.ts';

const MAX_ROWS = IMPORT_LIMITS.waits.rows;
const MAX_LINES = MAX_ROWS + 2 * HEAD_ROWS;
const MAX_ROW_CHARACTERS = 100_000;
/** What `relax_quotes` makes of a quotation mark that only another row's closes. */
const SWALLOWED_ROWS = /^"[^"]*[\r\n]/;

async function* decode(
  file: FileHandle,
  encoding: TextEncoding,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<string> {
  const wrongEncoding = (): TableError =>
    new TableError(problem('wrong_encoding', { encoding: TEXT_ENCODING_NAMES[encoding] }));
  const { size } = await file.stat();
  const decoder = new TextDecoder(encoding, { fatal: true });
  let done = 0;
  try {
    for await (const chunk of chunksOf(file)) {
      done += chunk.length;
      const text = decoder.decode(chunk, { stream: done < size });
      if (text.includes('\0')) throw wrongEncoding();
      yield text;
      onProgress?.(done / size);
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? wrongEncoding() : error;
  }
}

/** Counting line ends takes a moment, where parsing up to the row limit would take many seconds. */
async function readStart(file: FileHandle, encoding: TextEncoding): Promise<string> {
  let [start, lines] = ['', 0];
  for await (const text of decode(file, encoding)) {
    if (start.length < MAX_ROW_CHARACTERS) start += text;
    lines += text.split('\n').length - 1;
    if (lines > MAX_LINES) throw tooManyRows(MAX_ROWS);
  }
  return start;
}

/**
 * csv-parse 7 finds the separator, but throws on a quotation mark or on anything outside ASCII, and is outvoted by
 * titles and decimal commas. So it is shown the header's separators alone, or the first lines' if none is a header.
 */
async function findSeparator(start: string, fieldsNamed: (cells: string[]) => number): Promise<string> {
  const lines = start
    .replace(/"[^"]*"/g, (quoted) => quoted.replace(/[,;|\s]/g, ' '))
    .split(/[\r\n]+/)
    .filter((line) => /[^,;|\s]/.test(line))
    .slice(0, HEAD_ROWS);
  const score = (line = ''): number => fieldsNamed(line.split(/[,;\t|]/, IMPORT_LIMITS.columns));
  const header = maxBy(lines, score);
  const separators = (score(header) > 0 ? [header] : lines).join('\n').replace(/[^,;\t|\n]/g, '');
  if (!/[^\n]/.test(separators)) return ',';
  const parser = parse({ delimiter_auto: true, relax_column_count: true });
  await finished(parser.end(separators).resume());
  return String(parser.options.delimiter[0]);
}

/** `fieldsNamed` tells how well a line would do as the header. */
export async function csvSheet(
  file: FileHandle,
  encoding: TextEncoding,
  fieldsNamed: (cells: string[]) => number,
): Promise<Sheet> {
  const delimiter = await findSeparator(await readStart(file, encoding), fieldsNamed);
  let usualWidth = 1;

  async function* rows(onProgress?: (fraction: number) => void): AsyncGenerator<Row> {
    const records = parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: MAX_ROW_CHARACTERS,
    });
    // csv-parse builds an Error for each row that is not as wide as the first, which under a title is every row and
    // takes longer than the parsing. A blank row 0, as wide as the last one seen, spares that.
    records.write(`${delimiter.repeat(usualWidth - 1)}\n`);
    // A failure destroys the parser, and so surfaces in the loop below.
    pipeline(decode(file, encoding, onProgress), records, () => {});
    const openQuote = (row: unknown): TableError => new TableError(problem('open_quote', { row: String(row) }));
    let number = -1;
    try {
      for await (const cells of records as AsyncIterable<string[]>) {
        if (++number > MAX_LINES) throw tooManyRows(MAX_ROWS);
        if (cells.some((cell) => SWALLOWED_ROWS.test(cell))) throw openQuote(number);
        if (cells.length > 1) usualWidth = cells.length;
        if (number > 0) yield { number, cells: cells.slice(0, IMPORT_LIMITS.columns) };
      }
    } catch (error) {
      throw error instanceof CsvError ? openQuote(error.records) : error;
    }
  }
  return { name: null, hidden: false, rows };
}
