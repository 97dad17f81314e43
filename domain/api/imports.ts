import { z } from 'zod';
import { DATE_ORDERS, IMPORT_LIMITS, TEXT_ENCODINGS } from '../importFields.ts';
import { ErrorReply, Instant, text } from './common.ts';
import type { ImportNote, ImportProblem } from './importProblems.ts';

const FieldName = z.string().max(40);
const Flag = z.enum(['true', 'false']).optional();

const Coded = z.object({ code: z.string(), values: z.looseObject({}) }) as z.ZodType;

/** Query of `POST /operator/imports/stores`, `/waits` and `/holidays`. */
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
  /** Leaves out the history of codes that no store has. */
  skipUnknownStores: z.boolean().optional(),
  /** A weekly day off stays closed on a holiday, where the file's holiday hours would open it and the row is silent. */
  keepDaysOff: z.boolean().optional(),
  /** Headers of columns to leave unread, whatever they hold. */
  ignoreColumns: z.array(text(300)).max(IMPORT_LIMITS.columns).optional(),
  /** A preview's `token`. If the import would now do anything else, it gets 409 `preview_outdated`. */
  previewed: text(100).optional(),
  /** How many changes a preview passes over before it lists any. */
  previewFrom: z.int().min(0).optional(),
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
  /** In a file with no header, the row before the first. */
  headerRow: z.int(),
  headers: z.array(z.string()),
  /** Field to header, for the fields that were matched. */
  columns: z.record(z.string(), z.string()),
  /** The first rows under the header. */
  sample: z.array(z.object({ row: z.int(), cells: z.array(z.string()) })),
});
export type ImportTable = z.infer<typeof ImportTable>;

/** One value that would be saved, written as the export writes it. `before` is absent for what is new. */
export const ImportValue = z.object({
  field: z.string(),
  before: z.string().optional(),
  after: z.string(),
  isDefault: z.boolean().optional(),
});
export type ImportValue = z.infer<typeof ImportValue>;

const SampleCounts = z.object({ added: z.int(), replaced: z.int(), firstDay: z.iso.date(), lastDay: z.iso.date() });
export type SampleCounts = z.infer<typeof SampleCounts>;

/** Enough of a store's history as it was read to show a wrong zone or column. Times are the store's own. */
const Readings = z.object({
  first: z.array(z.object({ date: z.iso.date(), time: z.string(), waiting: z.int() })),
  lowest: z.int(),
  highest: z.int(),
});
export type Readings = z.infer<typeof Readings>;

export const ImportChange = z.object({
  action: z.enum(['create', 'update']),
  /** A store's code, or a holiday's date. */
  code: z.string(),
  name: z.string(),
  /** `values` or `samples` in English. */
  details: z.array(z.string()),
  values: z.array(ImportValue).optional(),
  samples: SampleCounts.optional(),
  readings: Readings.optional(),
});
export type ImportChange = z.infer<typeof ImportChange>;

/** Counts are of stores, 30-minute samples or holidays. */
export const ImportResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Only after a dry run: one entry for each store or holiday that would change, a thousand at a time. */
  preview: z.object({ changedStores: z.int(), changes: z.array(ImportChange), token: z.string() }).optional(),
  /** Of wait history that was saved, by which it can be undone. */
  importId: z.int().optional(),
  /** What the import decided on the operator's behalf, in English and as codes. */
  notes: z.array(z.string()),
  codedNotes: z.array(Coded as z.ZodType<ImportNote>),
  table: ImportTable,
});
export type ImportResult = z.infer<typeof ImportResult>;

/** A 422. `table` is absent when the file could not be read at all. */
export const ImportFailure = ErrorReply.extend({
  table: ImportTable.optional(),
  /** May exceed the number listed in `error.rows`. */
  problemCount: z.int().optional(),
  /** One of `options.defaults` that cannot be read. */
  badDefault: z.object({ field: z.string(), problem: Coded as z.ZodType<ImportProblem> }).optional(),
});
export type ImportFailure = z.infer<typeof ImportFailure>;

export interface ImportProgress {
  phase: 'reading' | 'comparing' | 'saving';
  /** From 0 to 1 within the phase. */
  fraction: number;
}

/** Any number of progress lines, then one of the other two. */
export type ImportEvent = { progress: ImportProgress } | { result: ImportResult } | { failure: ImportFailure };

export const WaitImport = SampleCounts.extend({
  id: z.int(),
  fileName: z.string(),
  by: z.string(),
  at: Instant,
  stores: z.int(),
  undoneAt: Instant.nullable(),
});
export type WaitImport = z.infer<typeof WaitImport>;

/** `GET /operator/imports/waits`, newest first. */
export const WaitImportList = z.object({ imports: z.array(WaitImport) });
export type WaitImportList = z.infer<typeof WaitImportList>;

export const WaitImportParams = z.object({ id: z.coerce.number().pipe(z.int32()) });

// PostgreSQL has no year 0.
const Day = z.iso.date().regex(/^[1-9]/);

/** Query of `GET /operator/stores/{id}/samples`. Both days count, by the store's calendar. */
export const SampleRange = z.object({ from: Day, to: Day });
export type SampleRange = z.infer<typeof SampleRange>;

/** Query of `DELETE /operator/stores/{id}/samples`. `previewed` is the count that was shown. */
export const SampleRemoval = SampleRange.extend({ previewed: z.coerce.number().int().min(0).optional() });
export type SampleRemoval = z.infer<typeof SampleRemoval>;

/** The samples that a range holds, or held. The days are null when there are none. */
export const SampleSummary = z.object({
  samples: z.int(),
  firstDay: z.iso.date().nullable(),
  lastDay: z.iso.date().nullable(),
});
export type SampleSummary = z.infer<typeof SampleSummary>;

/** Query of `GET /operator/exports/stores`. */
export const ExportQuery = z.object({ format: z.enum(['csv', 'xlsx']).default('csv') });
export type ExportFormat = z.infer<typeof ExportQuery>['format'];
