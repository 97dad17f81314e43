import { Parser } from 'htmlparser2';
import { openPromise, type Entry } from 'yauzl';
import { IMPORT_LIMITS, inMegabytes } from '#domain/importFields';
import { TableError } from './errors.ts';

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
  /** Feeds a part to the handlers, and yields the fraction done after each chunk. */
  stream(part: string, handlers: XmlHandlers): AsyncGenerator<number>;
  close(): void;
}

export const damagedWorkbook = (): TableError =>
  new TableError('unreadable_file', 'The file is damaged or is not an .xlsx workbook. Save it again as .xlsx or CSV.');

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function xmlWriter({ open, text, close }: XmlHandlers): { write(chunk: string): void; isComplete(): boolean } {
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
  return {
    write(chunk) {
      sinceTag += chunk.length;
      if (sinceTag > MAX_CHARACTERS_BETWEEN_TAGS) throw damagedWorkbook();
      parser.write(chunk);
    },
    isComplete: () => depth === 0,
  };
}

/** The unpacked size is checked from the zip's index, and yauzl stops any part that outgrows what the index says. */
export async function openArchive(path: string): Promise<Archive> {
  const zip = await openPromise(path, { autoClose: false }).catch(() => Promise.reject(damagedWorkbook()));
  const parts = new Map<string, Entry>();
  try {
    if (zip.entryCount > MAX_PARTS) throw damagedWorkbook();
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      parts.set(entry.fileName.toLowerCase(), entry);
      unpacked += entry.uncompressedSize;
    }
    if (unpacked > IMPORT_LIMITS.unpackedBytes) {
      const limit = inMegabytes(IMPORT_LIMITS.unpackedBytes);
      throw new TableError(
        'file_too_large',
        `The workbook unpacks to more than ${limit}. Split it, or save it as CSV.`,
      );
    }
  } catch (error) {
    zip.close();
    throw error instanceof TableError ? error : damagedWorkbook();
  }

  return {
    sizeOf: (part) => parts.get(part.toLowerCase())?.uncompressedSize,
    async *stream(part, handlers) {
      const entry = parts.get(part.toLowerCase());
      if (!entry) throw damagedWorkbook();
      const xml = xmlWriter(handlers);
      const decoder = new TextDecoder('utf-8', { fatal: true });
      let done = 0;
      try {
        for await (const chunk of await zip.openReadStreamPromise(entry)) {
          xml.write(decoder.decode(chunk, { stream: true }));
          done += chunk.length;
          yield done / entry.uncompressedSize;
        }
      } catch (error) {
        throw error instanceof TableError ? error : damagedWorkbook();
      }
      if (!xml.isComplete()) throw damagedWorkbook();
    },
    close: () => zip.close(),
  };
}
