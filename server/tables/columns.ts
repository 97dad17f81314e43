import memoize from 'lodash/memoize.js';
import { columnLetters } from './xlsxCells.ts';

/** For each field, the headers that mean it, best first. Case, spacing and punctuation do not matter. */
export type FieldHeaders<Field extends string> = Record<Field, readonly string[]>;

/** Field to the header that the operator chose, or to nothing to leave the field unread. */
export type ChosenColumns = Record<string, string | null>;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

const fold = (header: string): string =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/#\s*$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');

const foldAll = memoize((headers: readonly string[]) => headers.map(fold));

/** "Latitude (deg)" gives "latitude". "Waiting (min)" and "Hours (weekends)" stay whole: they hold something else. */
const REMARK = /[([【](?!min|分|平日|[土日](?!付|本)|祝|休日|week|holiday|mon\b|sat|sun)[^()[\]【】]*[)\]】]|※.*/gis;
const foldWithoutRemarks = (header: string): string => fold(header.normalize('NFKC').replace(REMARK, ''));

/** Gives every column a name of its own, so that a blank or repeated header can still be chosen. */
export function nameColumns(cells: string[], width: number): string[] {
  const seen = new Set<string>();
  return Array.from({ length: width }, (_, index) => {
    const header = (cells[index] ?? '').replace(/\s+/g, ' ').trim().slice(0, 200);
    if (header === '') return `Column ${columnLetters(index)}`;
    const name = seen.has(header) ? `${header} (column ${columnLetters(index)})` : header;
    seen.add(header);
    return name;
  });
}

export interface ColumnMatch<Field extends string> {
  columns: ColumnIndexes<Field>;
  /** Fields that more than one column fits equally well. */
  contested: Map<Field, number[]>;
}

/** Chosen columns come first. Each other field takes the free column whose header suits it best. */
export function matchColumns<Field extends string>(
  headers: string[],
  fields: FieldHeaders<Field>,
  chosen: ChosenColumns,
): ColumnMatch<Field> {
  const match: ColumnMatch<Field> = { columns: {}, contested: new Map() };
  const folded = headers.map(fold);
  const columnsHeaded = new Map<string, number[]>();
  headers.forEach((header, index) => {
    for (const form of new Set([fold(header), foldWithoutRemarks(header)])) {
      columnsHeaded.set(form, [...(columnsHeaded.get(form) ?? []), index]);
    }
  });
  const names = Object.keys(fields) as Field[];

  for (const field of names) {
    const header = chosen[field];
    if (!header) continue;
    const index = headers.includes(header) || !fold(header) ? headers.indexOf(header) : folded.indexOf(fold(header));
    if (index >= 0) match.columns[field] = index;
  }

  for (const field of names.filter((name) => chosen[name] === undefined)) {
    const taken = new Set(Object.values(match.columns));
    for (const wanted of foldAll(fields[field])) {
      const fitting = (columnsHeaded.get(wanted) ?? []).filter((index) => !taken.has(index));
      if (fitting.length === 0) continue;
      const exact = fitting.find((index) => folded[index] === wanted);
      const repeated = fitting.some((index) => / \(column [A-Z]+\)$/.test(headers[index] ?? ''));
      match.columns[field] = exact ?? fitting[0];
      if (fitting.length > 1 && (repeated || exact === undefined)) match.contested.set(field, fitting);
      break;
    }
  }
  return match;
}
