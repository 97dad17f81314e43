const MB = 1024 * 1024;

export const IMPORT_KINDS = ['stores', 'waits'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const STORE_FIELDS = [
  'code',
  'name',
  'address',
  'lat',
  'lon',
  'coordinates',
  'timeZone',
  'seats',
  'hours',
  'opens',
  'closes',
  'daysOpen',
  'daysOff',
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
  'closed',
  'active',
] as const;
export type StoreField = (typeof STORE_FIELDS)[number];

export const WAIT_FIELDS = ['code', 'time', 'date', 'waiting'] as const;
export type WaitField = (typeof WAIT_FIELDS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const TEXT_ENCODINGS = ['utf-8', 'shift_jis', 'utf-16le'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const IMPORT_LIMITS = {
  stores: { fileBytes: 20 * MB, rows: 20_000 },
  waits: { fileBytes: 100 * MB, rows: 1_500_000 },
  /** Of a workbook, which is a zip archive. */
  unpackedBytes: 400 * MB,
  columns: 500,
  skippedRows: 10_000,
  listedProblems: 1000,
} as const;

export const MODEL_PICTURE_LIMITS = { fileBytes: 20 * MB, pixels: 50_000_000, storedSide: 1200 } as const;

export const inMegabytes = (bytes: number): string => `${Math.round(bytes / MB)} MB`;
