import { z } from 'zod';
import { DATE_ORDERS, IMPORT_LIMITS, TEXT_ENCODINGS } from '../importFields.ts';
import { ErrorReply, text } from './common.ts';

const FieldName = z.string().max(40);
const Flag = z.enum(['true', 'false']).optional();

/** Query of `POST /operator/imports/stores` and `POST /operator/imports/waits`. */
export const ImportQuery = z.object({
  /** Reports what would change and writes nothing. */
  dryRun: Flag,
  /** Answers 200 at once, with one `ImportEvent` a line. */
  progress: Flag,
});

/** The JSON in the `options` field beside `file`. */
export const ImportOptions = z.strictObject({
  /** Field to header. Null leaves a field unread even though a header looks like it. */
  columns: z.record(FieldName, text(300).nullable()).optional(),
  /** Field to value, for the blank and absent cells of new stores. */
  defaults: z.record(FieldName, z.union([text(5000), z.number(), z.boolean()])).optional(),
  skipRows: z.array(z.int().min(1)).max(IMPORT_LIMITS.skippedRows).optional(),
  headerRow: z.int().min(1).optional(),
  sheet: text(100).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  encoding: z.enum(TEXT_ENCODINGS).optional(),
});
export type ImportOptions = z.infer<typeof ImportOptions>;

/** How the file was understood. */
export const ImportTable = z.object({
  /** A workbook's sheets and the one that was read. Empty and null for CSV. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headerRow: z.int(),
  headers: z.array(z.string()),
  /** Field to header, for the fields that were matched. */
  columns: z.record(z.string(), z.string()),
  /** The first rows under the header. */
  sample: z.array(z.object({ row: z.int(), cells: z.array(z.string()) })),
});
export type ImportTable = z.infer<typeof ImportTable>;

export const ImportChange = z.object({
  action: z.enum(['create', 'update']),
  code: z.string(),
  name: z.string(),
  details: z.array(z.string()),
});
export type ImportChange = z.infer<typeof ImportChange>;

/** Counts are of stores, or of 30-minute samples. */
export const ImportResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Only after a dry run: one entry a store, for the first few hundred of those that would change. */
  preview: z.object({ changedStores: z.int(), changes: z.array(ImportChange) }).optional(),
  /** What the import decided on the operator's behalf. */
  notes: z.array(z.string()),
  table: ImportTable,
});
export type ImportResult = z.infer<typeof ImportResult>;

/** A 422. `table` is absent when the file could not be read at all. */
export const ImportFailure = ErrorReply.extend({
  table: ImportTable.optional(),
  /** May exceed the number listed in `error.rows`. */
  problemCount: z.int().optional(),
});
export type ImportFailure = z.infer<typeof ImportFailure>;

export interface ImportProgress {
  phase: 'reading' | 'saving';
  /** From 0 to 1 within the phase. */
  fraction: number;
}

/** Any number of progress lines, then one of the other two. */
export type ImportEvent = { progress: ImportProgress } | { result: ImportResult } | { failure: ImportFailure };

/** Query of `GET /operator/exports/stores`. */
export const ExportQuery = z.object({ format: z.enum(['csv', 'xlsx']).default('csv') });
export type ExportFormat = z.infer<typeof ExportQuery>['format'];
