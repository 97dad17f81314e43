import { LANGUAGES } from './languages.ts';
import { LIMITS } from './limits.ts';
import { DAYS_FROM_MONDAY } from './vocabulary.ts';

export const MB = 1024 * 1024;

export const IMPORT_KINDS = ['stores', 'waits', 'holidays'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const TRANSLATED_FIELDS = LANGUAGES.flatMap((language) => [`name_${language}`, `address_${language}`] as const);
export type TranslatedField = (typeof TRANSLATED_FIELDS)[number];

export const HOURS_DAYS = [...DAYS_FROM_MONDAY, 'holiday'] as const;

/** For a list with a column for each day's opening, and another for its closing. */
export const DAY_TIME_FIELDS = HOURS_DAYS.flatMap((day) => [`${day}Opens`, `${day}Closes`] as const);
export type DayTimeField = (typeof DAY_TIME_FIELDS)[number];

export const STORE_FIELDS = [
  'code',
  'name',
  'address',
  ...TRANSLATED_FIELDS,
  'lat',
  'lon',
  'coordinates',
  'timeZone',
  'seats',
  'hours',
  'moreHours',
  'opens',
  'closes',
  'break',
  'breakStarts',
  'breakEnds',
  'daysOpen',
  'daysOff',
  'monthlyDaysOff',
  ...HOURS_DAYS,
  'keepDaysOff',
  'lastEntry',
  'closed',
  'dates',
  'active',
  ...DAY_TIME_FIELDS,
] as const;
export type StoreField = (typeof STORE_FIELDS)[number];

/** A monthly day off as an export and a preview write it: "2nd Tue", or "last Sun". */
export function formatMonthlyDay({ day, week }: { day: string; week: number }): string {
  return `${['1st', '2nd', '3rd', '4th', '5th'][week - 1] ?? 'last'} ${day.charAt(0).toUpperCase()}${day.slice(1)}`;
}

export const WAIT_FIELDS = ['code', 'time', 'date', 'waiting'] as const;
export type WaitField = (typeof WAIT_FIELDS)[number];

export const HOLIDAY_FIELDS = ['date', 'name'] as const;
export type HolidayField = (typeof HOLIDAY_FIELDS)[number];

export type ImportField = StoreField | WaitField | HolidayField;

export const DATE_ORDERS = ['yearFirst', 'dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const TEXT_ENCODING_NAMES = { 'utf-8': 'UTF-8', shift_jis: 'Shift_JIS', 'utf-16le': 'UTF-16' } as const;
export type TextEncoding = keyof typeof TEXT_ENCODING_NAMES;
export const TEXT_ENCODINGS = Object.keys(TEXT_ENCODING_NAMES) as TextEncoding[];

export const IMPORT_LIMITS = {
  stores: { fileBytes: 20 * MB, rows: 20_000 },
  waits: { fileBytes: 100 * MB, rows: 1_500_000 },
  holidays: { fileBytes: MB, rows: LIMITS.holidays },
  /** Of a workbook, which is a zip archive. */
  unpackedBytes: 400 * MB,
  columns: 500,
  skippedRows: 10_000,
  listedProblems: 1000,
  listedChanges: 1000,
} as const;

export const MODEL_PICTURE_LIMITS = { fileBytes: 20 * MB, pixels: 50_000_000, storedSide: 1200 } as const;

export const inMegabytes = (bytes: number): string => `${Math.round(bytes / MB)} MB`;
