import { posix } from 'node:path';
import { IMPORT_LIMITS } from '#domain/importFields';
import { TableError } from './errors.ts';
import type { Row, Sheet } from './sheet.ts';
import { damagedWorkbook, type Archive, type XmlHandlers } from './xlsxArchive.ts';
import { columnIndex, EPOCH_1900, EPOCH_1904, numberStyle, unescapeText, type NumberStyle } from './xlsxCells.ts';

/** Sheets are streamed, but the parts that they refer to stay in memory. */
const MAX_HELD_PART_BYTES = 64 * 1024 * 1024;
const MAX_SHEETS = 100;

interface Lookups {
  strings: string[];
  styles: NumberStyle[];
}

async function readPart(archive: Archive, part: string, handlers: XmlHandlers): Promise<void> {
  if ((archive.sizeOf(part) ?? 0) > MAX_HELD_PART_BYTES) {
    throw new TableError('file_too_large', 'The workbook holds more than 64 MB of text. Split it, or save it as CSV.');
  }
  const chunks = archive.stream(part, handlers);
  while (!(await chunks.next()).done);
}

async function readLinks(archive: Archive, owner: string): Promise<{ id: string; type: string; part: string }[]> {
  const folder = posix.dirname(owner);
  const links: { id: string; type: string; part: string }[] = [];
  await readPart(archive, posix.join(folder, '_rels', `${posix.basename(owner)}.rels`), {
    open(name, { Id = '', Type = '', Target = '' }) {
      if (name !== 'Relationship') return;
      links.push({ id: Id, type: posix.basename(Type), part: posix.resolve('/', folder, Target).slice(1) });
    },
  });
  return links;
}

/** Gathers a value from its runs, leaving out formulas and the readings that Japanese Excel stores with kanji. */
function valueCollector(): Required<XmlHandlers> & { take(): string } {
  let value = '';
  let inValue = false;
  let inReading = false;
  return {
    open(name) {
      if (name === 'rPh') inReading = true;
      inValue = !inReading && (name === 't' || name === 'v');
    },
    text(text) {
      if (inValue) value += text;
    },
    close(name) {
      if (name === 'rPh') inReading = false;
      inValue = false;
    },
    take() {
      const taken = value;
      value = '';
      return taken;
    },
  };
}

async function readStrings(archive: Archive, part: string): Promise<string[]> {
  const strings: string[] = [];
  const value = valueCollector();
  await readPart(archive, part, {
    ...value,
    close(name) {
      value.close(name);
      if (name === 'si') strings.push(unescapeText(value.take()));
    },
  });
  return strings;
}

async function readStyles(archive: Archive, part: string, epochMs: number): Promise<NumberStyle[]> {
  const formats = new Map<string | undefined, string | undefined>();
  const styles: NumberStyle[] = [];
  let inCellStyles = false;
  await readPart(archive, part, {
    open(name, { numFmtId, formatCode }) {
      if (name === 'numFmt') formats.set(numFmtId, formatCode);
      else if (name === 'cellXfs') inCellStyles = true;
      else if (name === 'xf' && inCellStyles)
        styles.push(numberStyle(Number(numFmtId), formats.get(numFmtId), epochMs));
    },
    close(name) {
      if (name === 'cellXfs') inCellStyles = false;
    },
  });
  return styles;
}

function cellText(stored: string, { t: type = 'n', s: style = '0' }: Record<string, string>, lookups: Lookups): string {
  if (stored === '') return '';
  if (type === 's') return lookups.strings[Number(stored)] ?? '';
  if (type === 'b') return String(stored === '1');
  if (type !== 'n') return unescapeText(stored);
  return Number.isFinite(Number(stored)) ? (lookups.styles[Number(style)] ?? String)(Number(stored)) : stored;
}

async function* readRows(
  archive: Archive,
  part: string,
  lookups: Lookups,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<Row> {
  const finished: Row[] = [];
  const value = valueCollector();
  let row: Row = { number: 0, cells: [] };
  let cell: Record<string, string> = {};
  let column = -1;

  const chunks = archive.stream(part, {
    text: value.text,
    open(name, attributes) {
      value.open(name, attributes);
      if (name === 'row') {
        row = { number: Math.trunc(Number(attributes.r)) || row.number + 1, cells: [] };
        column = -1;
      } else if (name === 'c') {
        cell = attributes;
        column = attributes.r ? columnIndex(attributes.r) : column + 1;
      }
    },
    close(name) {
      value.close(name);
      if (name === 'row') finished.push(row);
      if (name !== 'c') return;
      const text = cellText(value.take(), cell, lookups);
      if (text === '' || column < 0 || column >= IMPORT_LIMITS.columns) return;
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = text;
    },
  });
  for await (const fraction of chunks) {
    yield* finished.splice(0);
    onProgress?.(fraction);
  }
}

export async function xlsxSheets(archive: Archive): Promise<Sheet[]> {
  const workbook = (await readLinks(archive, '')).find(({ type }) => type === 'officeDocument')?.part;
  if (!workbook) throw damagedWorkbook();
  const links = await readLinks(archive, workbook);

  const sheets: Sheet[] = [];
  const lookups: Lookups = { strings: [], styles: [] };
  let epochMs = EPOCH_1900;
  await readPart(archive, workbook, {
    open(name, attributes) {
      if (name === 'workbookPr' && /^(1|true)$/.test(attributes.date1904 ?? '')) epochMs = EPOCH_1904;
      if (name !== 'sheet') return;
      const linkId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      const link = links.find(({ id, type }) => id === linkId && type === 'worksheet');
      if (!link) return;
      sheets.push({
        name: attributes.name ?? '',
        hidden: (attributes.state ?? 'visible') !== 'visible',
        rows: (onProgress) => readRows(archive, link.part, lookups, onProgress),
      });
    },
  });
  if (sheets.length === 0) throw damagedWorkbook();
  if (sheets.length > MAX_SHEETS) {
    throw new TableError('file_too_large', `The workbook has more than ${MAX_SHEETS} sheets`);
  }

  for (const { type, part } of links) {
    if (type === 'sharedStrings') lookups.strings = await readStrings(archive, part);
    if (type === 'styles') lookups.styles = await readStyles(archive, part, epochMs);
  }
  return sheets;
}
