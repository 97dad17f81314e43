import { problem } from '#domain/api/importProblems';
import { CellError } from './errors.ts';

const DASHES = /[\u2010-\u2015\u2212]/g;
const FORMULA_START = /^[=+\-@＝＋－＠]/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!)$/;
const MAX_FORM_LENGTH = 500;
const MISSING = /^(|-|na|n\/a|nan|null|none)$/i;
const NONE = /^(none|なし|無し?|特になし)$/i;
const YES = /^(true|yes|y|1|on|active|open|有効|はい|営業中|[○〇◯✓])$/;
const NO = /^(false|no|n|0|off|inactive|closed|無効|いいえ|閉店|休業|[×✕])$/;

/** For cells that hold a value rather than prose: full-width forms and typographic dashes become plain ones. */
export function plain(cell: string): string {
  return /^[ -~]*$/.test(cell) ? cell : cell.normalize('NFKC').replace(DASHES, '-').trim();
}

/** As `plain`, for a form with several parts, whose patterns would be slow on a long text. */
export function plainAndShort(cell: string): string {
  if (cell.length > MAX_FORM_LENGTH) throw new CellError(problem('too_long', { limit: MAX_FORM_LENGTH }));
  return plain(cell);
}

/** Blank, or one of the ways in which databases, statistics tools and people write that there is no value. */
export function isMissing(cell: string): boolean {
  return MISSING.test(plain(cell));
}

/** The long vowel mark is what a Japanese keyboard types for a dash. */
export const isDash = (cell: string): boolean => /^[-ー]$/.test(plain(cell));

/** Says that there is none of what the column lists. */
export const saysNone = (cell: string): boolean => isDash(cell) || NONE.test(plain(cell));

/** True for text that a spreadsheet would run, or that `parseText` would tidy or refuse. */
function needsProtection(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA_START.test(bare) || SPREADSHEET_ERROR.test(bare) || bare.includes('\ufffd') || tidyText(bare) !== bare;
}

/** A leading apostrophe tells a spreadsheet, and `parseText`, to take the rest exactly as it is. */
export const protectText = (text: string): string => (needsProtection(text) ? `'${text}` : text);

/** One line of composed text. */
function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\u00a0\u202f\u2028\u2029]+/gu, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
}

export function parseText(cell: string): string {
  if (cell.startsWith("'") && needsProtection(cell)) return cell.slice(1);
  if (SPREADSHEET_ERROR.test(cell)) throw new CellError(problem('spreadsheet_error', { cell }));
  if (cell.includes('\ufffd')) throw new CellError(problem('lost_characters', { cell }));
  return tidyText(cell);
}

/** People write '007 or ="007" to keep the zeros, and #7 or No. 7 for a number. pandas saves 7 as 7.0. */
export function parseCode(cell: string): string {
  return plain(cell)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(#|No\. ?)(?=\d+$)|(?<=^\d+)[.,]00?$/gi, '');
}

/** NaN unless the text is one number, with a decimal point or comma and no grouping. */
export function toDecimal(text: string): number {
  return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseWholeNumber(cell: string, { min, max }: { min: number; max: number }): number {
  const text = plain(cell).replace(/[人名席]$/, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) throw new CellError(problem('thousands_or_decimal', { cell }));
  const value = toDecimal(text.replace(/(?<=\d)[ '](?=\d{3}$)/, ''));
  if (!Number.isInteger(value)) throw new CellError(problem('not_whole_number', { cell }));
  if (value < min || value > max) throw new CellError(problem('out_of_range', { cell, min: `${min}`, max: `${max}` }));
  return value === 0 ? 0 : value;
}

export function parseYesNo(cell: string): boolean {
  const text = plain(cell).toLowerCase();
  if (YES.test(text)) return true;
  if (NO.test(text)) return false;
  throw new CellError(problem('not_yes_or_no', { cell }));
}
