import { Parser } from 'htmlparser2';
import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { fromRandomAccessReaderPromise, RandomAccessReader, type Entry } from 'yauzl';
import { problem } from '#domain/api/importProblems';
import { IMPORT_LIMITS, MB } from '#domain/importFields';
import { shareTime } from '../pacing.ts';
import { TableError } from './errors.ts';
import { chunksOf } from './sheet.ts';

const MAX_PARTS = 5000;
const MAX_DEPTH = 100;
/** Bounds what one cell or tag can make the parser hold. Excel's longest cell is 32,767 characters. */
const MAX_CHARACTERS_BETWEEN_TAGS = 1_000_000;

export interface XmlHandlers {
  open?(name: string, attributes: Record<string, string>): void;
  text?(text: string): void;
  close?(name: string): void;
}

export interface Archive {
  /** Unpacked bytes, or undefined when there is no such part. */
  sizeOf(part: string): number | undefined;
  /** A part's text, a chunk at a time, with the fraction done. */
  text(part: string): AsyncGenerator<[text: string, fraction: number]>;
}

export const damagedWorkbook = (): TableError => new TableError(problem('damaged_workbook'));

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Feeds a part to the handlers, and yields the fraction done after each chunk. */
export async function* parseXml(
  archive: Archive,
  part: string,
  { open, text, close }: XmlHandlers,
): AsyncGenerator<number> {
  let depth = 0;
  let sinceTag = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        sinceTag = 0;
        if (++depth > MAX_DEPTH) throw damagedWorkbook();
        open?.(withoutPrefix(name), attributes);
      },
      ontext: text,
      onclosetag(name) {
        depth -= 1;
        close?.(withoutPrefix(name));
      },
    },
    { xmlMode: true },
  );
  for await (const [chunk, fraction] of archive.text(part)) {
    sinceTag += chunk.length;
    if (sinceTag > MAX_CHARACTERS_BETWEEN_TAGS) throw damagedWorkbook();
    parser.write(chunk);
    yield fraction;
  }
  if (depth !== 0) throw damagedWorkbook();
}

/** The unpacked size is checked from the zip's index, and yauzl stops any part that outgrows what the index says. */
export async function openArchive(file: FileHandle): Promise<Archive> {
  const reader = new (class extends RandomAccessReader {
    override _readStreamForRange(start: number, end: number): Readable {
      return Readable.from(chunksOf(file, start, end), { objectMode: false });
    }
  })();
  const { size } = await file.stat();
  const zip = await fromRandomAccessReaderPromise(reader, size, { autoClose: false }).catch(() => undefined);
  if (!zip || zip.entryCount > MAX_PARTS) throw damagedWorkbook();
  const parts = new Map<string, Entry>();
  let unpacked = 0;
  try {
    for await (const entry of zip.eachEntry()) {
      parts.set(entry.fileName.toLowerCase(), entry);
      unpacked += entry.uncompressedSize;
    }
  } catch {
    throw damagedWorkbook();
  }
  if (unpacked > IMPORT_LIMITS.unpackedBytes) {
    const megabytes = IMPORT_LIMITS.unpackedBytes / MB;
    throw new TableError(problem('unpacks_too_large', { megabytes }), 'file_too_large');
  }

  return {
    sizeOf: (part) => parts.get(part.toLowerCase())?.uncompressedSize,
    async *text(part) {
      const entry = parts.get(part.toLowerCase());
      if (!entry) throw damagedWorkbook();
      const decoder = new TextDecoder('utf-8', { fatal: true });
      let done = 0;
      try {
        for await (const chunk of await zip.openReadStreamPromise(entry)) {
          done += chunk.length;
          yield [decoder.decode(chunk, { stream: true }), done / entry.uncompressedSize];
          await shareTime();
        }
      } catch {
        throw damagedWorkbook();
      }
    },
  };
}
