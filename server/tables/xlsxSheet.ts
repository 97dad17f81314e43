import once from 'lodash/once.js';
import { problem } from '#domain/api/importProblems';
import { IMPORT_LIMITS } from '#domain/importFields';
import { TableError } from './errors.ts';
import { UNSAVED_FORMULA, type Row, type Sheet } from './sheet.ts';
import { damagedWorkbook, parseXml, type Archive, type XmlHandlers } from './xlsxArchive.ts';
import { columnIndex, isTrue, unescapeText, type NumberStyle } from './xlsxCells.ts';

const MAX_MERGES = 200_000;
const MERGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)["']/g;
const LONGEST_MERGE_TAG = 100;

export interface Lookups {
  strings: string[];
  styles: NumberStyle[];
  /** Programs that write formulas without working them out ask for that on opening, and may save 0 for each. */
  isUncalculated: boolean;
}

/** The text of a cell's elements: its value, its inline text and its formula. */
type Contents = Partial<Record<'v' | 't' | 'f', string>>;

type Merge = { top: number; bottom: number; left: number; right: number };

/** Joins runs of text, leaving out the readings that Japanese Excel stores with kanji. */
export function valueCollector(): Required<XmlHandlers> & { take(): Contents } {
  let contents: Contents = {};
  let inside: keyof Contents | undefined;
  let inReading = false;
  return {
    open(name) {
      if (name === 'rPh') inReading = true;
      inside = !inReading && (name === 't' || name === 'v' || name === 'f') ? name : undefined;
      if (inside) contents[inside] ??= '';
    },
    text(text) {
      if (inside) contents[inside] += text;
    },
    close(name) {
      if (name === 'rPh') inReading = false;
      inside = undefined;
    },
    take() {
      const taken = contents;
      contents = {};
      return taken;
    },
  };
}

function cellText({ v, t, f }: Contents, { t: type = 'n', s }: Record<string, string>, lookups: Lookups): string {
  const stored = type === 'inlineStr' ? (t ?? v) : (v ?? t);
  const hasNoResult = type === 'str' ? stored === undefined : !stored || (stored === '0' && lookups.isUncalculated);
  if (f !== undefined && hasNoResult) return UNSAVED_FORMULA;
  if (!stored) return '';
  if (type === 'b') return String(isTrue(stored));
  if (type === 'n' && Number.isFinite(Number(stored)))
    return (lookups.styles[Number(s ?? 0)] ?? String)(Number(stored));
  const text = type === 's' ? lookups.strings[Number(stored)] : unescapeText(stored);
  if (text === undefined) throw damagedWorkbook();
  return text;
}

/** Top to bottom. They are listed after the rows, and searching the text for them is ten times faster than parsing it. */
async function readMerges(archive: Archive, part: string): Promise<Merge[]> {
  const merges: Merge[] = [];
  let unread = '';
  for await (const [text] of archive.text(part)) {
    unread += text;
    for (const [, left = '', top, right = '', bottom] of unread.matchAll(MERGE)) {
      merges.push({ top: Number(top), bottom: Number(bottom), left: columnIndex(left), right: columnIndex(right) });
    }
    if (merges.length > MAX_MERGES) {
      throw new TableError(problem('too_many_merges', { limit: MAX_MERGES }), 'file_too_large');
    }
    unread = unread.slice(-LONGEST_MERGE_TAG).replace(MERGE, '');
  }
  return merges.sort((a, b) => a.top - b.top);
}

function setCell({ cells }: Row, column: number, text: string): void {
  if (text === '' || column < 0 || column >= IMPORT_LIMITS.columns) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** Given each row in turn, writes a merged cell's value into the cells that it covers. */
function mergeFiller(merges: Merge[]): (row: Row) => Row {
  let next = 0;
  let covering: (Merge & { text: string })[] = [];
  return (row) => {
    for (let merge; (merge = merges[next]) && merge.top <= row.number; next += 1) {
      const text = merge.top === row.number && row.cells[merge.left];
      if (text && covering.length < IMPORT_LIMITS.columns) covering.push({ ...merge, text });
    }
    // A row with nothing of its own is only the lower part of a tall one.
    for (const { left, right, bottom, text } of row.cells.length > 0 ? covering : []) {
      for (let column = left; bottom >= row.number && column <= Math.min(right, IMPORT_LIMITS.columns); column += 1) {
        setCell(row, column, text);
        if (column > left) (row.repeats ??= []).push(column);
      }
    }
    covering = covering.filter(({ bottom }) => bottom > row.number);
    return row;
  };
}

export function worksheet(archive: Archive, part: string, lookups: Lookups): Pick<Sheet, 'rows' | 'hiddenColumns'> {
  const merges = once(() => readMerges(archive, part));
  const hiddenColumns = new Set<number>();

  async function* rows(onProgress?: (fraction: number) => void): AsyncGenerator<Row> {
    const fillMerged = mergeFiller(await merges());
    const finished: Row[] = [];
    const value = valueCollector();
    let row: Row = { number: 0, cells: [] };
    let cell: Record<string, string> = {};
    let column = -1;

    const chunks = parseXml(archive, part, {
      text: value.text,
      open(name, attributes) {
        value.open(name, attributes);
        const { r, hidden, min, max } = attributes;
        if (name === 'row') {
          row = { number: Math.trunc(Number(r)) || row.number + 1, cells: [], hidden: isTrue(hidden) };
          column = -1;
        } else if (name === 'c') {
          cell = attributes;
          column = r ? columnIndex(r) : column + 1;
        } else if (name === 'col' && isTrue(hidden)) {
          const last = Math.min(Number(max), IMPORT_LIMITS.columns);
          for (let at = Math.max(Number(min), 1); at <= last; at += 1) hiddenColumns.add(at - 1);
        }
      },
      close(name) {
        value.close(name);
        if (name === 'row') finished.push(fillMerged(row));
        else if (name === 'c') setCell(row, column, cellText(value.take(), cell, lookups));
      },
    });
    for await (const fraction of chunks) {
      yield* finished.splice(0);
      onProgress?.(fraction);
    }
  }
  return { rows, hiddenColumns };
}
