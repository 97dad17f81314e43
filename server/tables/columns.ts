import memoize from 'lodash/memoize.js';
import { columnLetters } from './xlsxCells.ts';

/** For each field, the headers that mean it, best first. Case, spacing and punctuation do not matter. */
export type FieldHeaders<Field extends string> = Record<Field, readonly string[]>;

/** Field to the header that the operator chose, or to nothing to leave the field unread. */
export type ChosenColumns = Record<string, string | null>;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

/** How the columns of one kind of file are recognised. */
export interface Layout<Field extends string> {
  headers: FieldHeaders<Field>;
  /** For headers that follow a pattern instead: the fields that each column holds, which may be several. */
  fieldsOf?(headers: string[]): Field[][];
  /** For a kind that needs no header: the columns of a row that is plainly data. */
  withoutHeader?(cells: string[]): ColumnIndexes<Field> | undefined;
}

export interface ColumnChoices {
  columns?: ChosenColumns;
  ignoreColumns?: string[];
}

const fold = (header: string): string =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/#\s*$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');

const foldAll = memoize((headers: readonly string[]) => headers.map(fold));

/** "Latitude (deg)" gives "latitude". "Waiting (min)" and "Hours (weekends)" stay whole: they hold something else. */
const NARROWS_HEADER = [
  /min|分/,
  /平日|週末|[土日](?!付|本)|[月火水木金]曜|祝|休日|week|holiday|mon\b|tue|wed|thu|fri|sat|sun/,
  /第\d|隔週|毎月|monthly|every other/,
  /[春夏秋冬]|年末|年始|お?盆|臨時|特別|summer|winter|new year/,
  /午[前後]|パーマ|カラー|morning|afternoon/,
].map(({ source }) => source);
const REMARK = new RegExp(String.raw`[([【](?!${NARROWS_HEADER.join('|')})[^()[\]【】]*[)\]】]|※.*`, 'gis');
const foldWithoutRemarks = (header: string): string => fold(header.normalize('NFKC').replace(REMARK, ''));

export const blankColumnName = (index: number): string => `Column ${columnLetters(index)}`;

/** Gives every column a name of its own, so that a blank or repeated header can still be chosen. */
export function nameColumns(cells: string[], width: number): string[] {
  const seen = new Set<string>();
  return Array.from({ length: width }, (_, index) => {
    const header = (cells[index] ?? '').replace(/\s+/g, ' ').trim().slice(0, 200);
    if (header === '') return blankColumnName(index);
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

/** Chosen columns come first, then those that follow a pattern. Each other field takes the free one that suits it best. */
export function matchColumns<Field extends string>(
  headers: string[],
  { headers: fields, fieldsOf }: Layout<Field>,
  { columns: chosen = {}, ignoreColumns = [] }: ColumnChoices,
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

  const patterned = fieldsOf?.(headers) ?? [];
  const isIgnored = (index: number): boolean => ignoreColumns.includes(headers[index]!);
  // A column that was chosen for one of its own fields still holds the others.
  const holds = (index: number, field: Field): boolean =>
    patterned[index]!.includes(field) &&
    !isIgnored(index) &&
    names.every((other) => match.columns[other] !== index || !chosen[other] || patterned[index]!.includes(other));
  for (const field of new Set(patterned.flat().filter((name) => chosen[name] === undefined))) {
    const fitting = [...patterned.keys()].filter((index) => holds(index, field));
    if (fitting.length > 0) match.columns[field] = fitting[0];
    if (fitting.length > 1) match.contested.set(field, fitting);
  }

  for (const field of names.filter((name) => chosen[name] === undefined && match.columns[name] === undefined)) {
    const taken = new Set(Object.values(match.columns));
    const isFree = (index: number): boolean => !taken.has(index) && !isIgnored(index) && !patterned[index]?.length;
    for (const wanted of foldAll(fields[field])) {
      const fitting = (columnsHeaded.get(wanted) ?? []).filter(isFree);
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

/** The columns that the operator chose to leave unread: by their header, or by unmatching their field. */
export function columnsSetAside(headers: string[], layout: Layout<string>, choices: ColumnChoices): number[] {
  const declined = Object.entries(matchColumns(headers, layout, {}).columns).filter(
    ([field]) => choices.columns?.[field] === null,
  );
  return [...headers.keys()].filter(
    (index) => choices.ignoreColumns?.includes(headers[index]!) || declined.some(([, column]) => column === index),
  );
}
