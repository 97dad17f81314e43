import type { FileHandle } from 'node:fs/promises';
import { shareTime } from '../pacing.ts';

/** The header is looked for in this many rows that are not blank. */
export const HEAD_ROWS = 50;

/** Stands in a cell whose formula no spreadsheet has worked out yet. */
export const UNSAVED_FORMULA = '=…';

export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  /** A merged cell's value is in each cell that it covers. */
  cells: string[];
  /** The columns that only repeat a merged cell to their left. */
  repeats?: number[];
  hidden?: boolean;
}

export interface Sheet {
  /** Null for text. */
  name: string | null;
  hidden: boolean;
  /** Known once the first row has been read. */
  hiddenColumns?: Set<number>;
  /** Streams the file again on each call. */
  rows(onProgress?: (fraction: number) => void): AsyncIterable<Row>;
}

/** About a millisecond of parsing. */
const CHUNK_BYTES = 8192;

/** Unlike a read stream, it leaves the file open when its reader stops early. */
export async function* chunksOf(file: FileHandle, start = 0, end = Infinity): AsyncGenerator<Buffer> {
  for (let at = start; at < end; at += CHUNK_BYTES) {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(Math.min(CHUNK_BYTES, end - at)), { position: at });
    if (bytesRead === 0) return;
    yield buffer.subarray(0, bytesRead);
    await shareTime();
  }
}
