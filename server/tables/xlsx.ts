/**
 * Reads .xlsx workbooks. It is written by hand because the maintained libraries hold a whole sheet in memory, which a
 * million rows do not fit, and leave out what an import must know: number formats, hidden rows, unsaved formulas.
 */
import { posix } from 'node:path';
import { problem } from '#domain/api/importProblems';
import { MB } from '#domain/importFields';
import { TableError } from './errors.ts';
import type { Sheet } from './sheet.ts';
import { damagedWorkbook, parseXml, type Archive, type XmlHandlers } from './xlsxArchive.ts';
import { EPOCH_1900, EPOCH_1904, isTrue, numberStyle, unescapeText, type NumberStyle } from './xlsxCells.ts';
import { valueCollector, worksheet, type Lookups } from './xlsxSheet.ts';

/** Sheets are streamed, but the parts that they refer to stay in memory. */
const MAX_HELD_MEGABYTES = 64;
const MAX_SHEETS = 100;

async function readPart(archive: Archive, part: string, handlers: XmlHandlers): Promise<void> {
  if ((archive.sizeOf(part) ?? 0) > MAX_HELD_MEGABYTES * MB) {
    throw new TableError(problem('too_much_text', { megabytes: MAX_HELD_MEGABYTES }), 'file_too_large');
  }
  const chunks = parseXml(archive, part, handlers);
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

async function readStrings(archive: Archive, part: string): Promise<string[]> {
  const strings: string[] = [];
  const value = valueCollector();
  await readPart(archive, part, {
    ...value,
    close(name) {
      value.close(name);
      if (name === 'si') strings.push(unescapeText(value.take().t ?? ''));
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

export async function xlsxSheets(archive: Archive): Promise<Sheet[]> {
  const workbook = (await readLinks(archive, '')).find(({ type }) => type === 'officeDocument')?.part;
  if (!workbook) throw damagedWorkbook();
  const links = await readLinks(archive, workbook);

  const sheets: Sheet[] = [];
  const lookups: Lookups = { strings: [], styles: [], isUncalculated: false };
  let epochMs = EPOCH_1900;
  await readPart(archive, workbook, {
    open(name, attributes) {
      if (name === 'workbookPr' && isTrue(attributes.date1904)) epochMs = EPOCH_1904;
      if (name === 'calcPr') lookups.isUncalculated = isTrue(attributes.fullCalcOnLoad);
      if (name !== 'sheet') return;
      const linkId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      const link = links.find(({ id, type }) => id === linkId && type === 'worksheet');
      const hidden = (attributes.state ?? 'visible') !== 'visible';
      if (link) sheets.push({ name: attributes.name ?? '', hidden, ...worksheet(archive, link.part, lookups) });
    },
  });
  if (sheets.length === 0) throw damagedWorkbook();
  if (sheets.length > MAX_SHEETS) {
    throw new TableError(problem('too_many_sheets', { limit: MAX_SHEETS }), 'file_too_large');
  }

  for (const { type, part } of links) {
    if (type === 'sharedStrings') lookups.strings = await readStrings(archive, part);
    if (type === 'styles') lookups.styles = await readStyles(archive, part, epochMs);
  }
  return sheets;
}
