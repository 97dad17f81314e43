import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { CsvError, parse, type Parser } from 'csv-parse';
import { IMPORT_LIMITS, type TextEncoding } from '#domain/importFields';
import { TableError, tooManyRows } from './errors.ts';
import type { Row, Sheet } from './sheet.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const LINE_FEED = 10;
const MAX_ROWS = IMPORT_LIMITS.waits.rows;
const LINES_ABOVE_ROWS = 100;
const MAX_ROW_CHARACTERS = 100_000;
const ENCODING_NAMES: Record<TextEncoding, string> = {
  'utf-8': 'UTF-8',
  shift_jis: 'Shift_JIS',
  'utf-16le': 'UTF-16',
};

async function* decode(
  path: string,
  encoding: TextEncoding,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<string> {
  const { size } = await stat(path);
  const decoder = new TextDecoder(encoding, { fatal: true });
  const file = createReadStream(path);
  for await (const chunk of file) {
    yield decoder.decode(chunk, { stream: true });
    onProgress?.(file.bytesRead / size);
  }
  yield decoder.decode();
}

function explain(error: unknown, encoding: TextEncoding): unknown {
  if (error instanceof CsvError) {
    const row = Number(error.records) + 1;
    return new TableError(
      'unreadable_file',
      `Row ${row} opens a quotation mark that is never closed, or is far too long for a row`,
      row,
    );
  }
  if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') return error;
  return new TableError(
    'unreadable_file',
    `The file is not ${ENCODING_NAMES[encoding]} text. Save it as "CSV UTF-8" or as an .xlsx workbook, ` +
      'or choose its encoding (Shift_JIS for Japanese Excel\'s plain "CSV").',
  );
}

/**
 * csv-parse 7 builds an Error, and drops it, for each row whose width is not that of the first. Under a title that is
 * every row, and takes longer than the parsing. This can go once it stops doing so.
 */
function expectRowsLike(parser: Parser, cells: string[]): void {
  (parser as unknown as { state: { expectedRecordLength: number } }).state.expectedRecordLength = cells.length;
}

/** Counting line ends takes a moment, where parsing up to the row limit would take many seconds. */
async function refuseTooManyLines(path: string): Promise<void> {
  let lines = 0;
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    for (let at = chunk.indexOf(LINE_FEED); at >= 0; at = chunk.indexOf(LINE_FEED, at + 1)) lines += 1;
    if (lines > MAX_ROWS + LINES_ABOVE_ROWS) throw tooManyRows(MAX_ROWS);
  }
}

/** The file split at each usual separator. The header decides which reading is right. */
export async function csvSheets(path: string, encoding: TextEncoding): Promise<Sheet[]> {
  await refuseTooManyLines(path);
  return SEPARATORS.map((delimiter) => ({
    name: null,
    hidden: false,
    async *rows(onProgress): AsyncGenerator<Row> {
      const records = parse({
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        ltrim: true,
        relax_quotes: true,
        relax_column_count: true,
        max_record_size: MAX_ROW_CHARACTERS,
      });
      // A failure destroys the parser, and so surfaces in the loop below.
      pipeline(decode(path, encoding, onProgress), records, () => {});
      let number = 0;
      try {
        for await (const cells of records as AsyncIterable<string[]>) {
          if (++number > MAX_ROWS + LINES_ABOVE_ROWS) throw tooManyRows(MAX_ROWS);
          expectRowsLike(records, cells);
          yield { number, cells: cells.length > IMPORT_LIMITS.columns ? cells.slice(0, IMPORT_LIMITS.columns) : cells };
        }
      } catch (error) {
        throw explain(error, encoding);
      }
    },
  }));
}
