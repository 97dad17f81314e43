import { createHash } from 'node:crypto';
import { inEnglish } from '#domain/api/importProblems';
import type { ImportChange, ImportResult, ImportValue } from '#domain/api/imports';
import { IMPORT_LIMITS, type ImportKind } from '#domain/importFields';
import { shareTime } from '../../pacing.ts';
import { Refusal } from '../../refusals.ts';
import type { Layout } from '../../tables/columns.ts';
import { TableError } from '../../tables/errors.ts';
import { readTable } from '../../tables/table.ts';
import { ImportSource, refuseUnknownFields, type ImportJob } from './source.ts';
import { counted } from '../../counted.ts';

/** What a file would change. A preview shows it and an import saves it, so the two cannot differ. */
export interface Plan extends Pick<ImportResult, 'created' | 'updated' | 'unchanged'> {
  changes: Omit<ImportChange, 'details'>[];
  /** What must be as it was in the preview, where that is not `changes`. */
  basis?: unknown[];
  /** Gives the id by which it can be undone, if it can. */
  save: () => Promise<number | void>;
}

function valueInEnglish({ field, before, after, isDefault }: ImportValue): string {
  const change = before === undefined ? after : `${before || 'none'} → ${after || 'none'}`;
  return `${field}: ${change}${isDefault ? ' (default)' : ''}`;
}

function detailsOf({ values = [], samples }: Plan['changes'][number]): string[] {
  if (!samples) return values.map(valueInEnglish);
  const unlessNone = (count: number, noun: string, verb = ''): string[] =>
    count === 0 ? [] : [counted(count, noun) + verb];
  const { added, replaced, firstDay, lastDay } = samples;
  return [
    ...unlessNone(added, 'new sample'),
    ...unlessNone(replaced, 'sample', ' replaced'),
    `${firstDay} to ${lastDay}`,
  ];
}

async function tokenOf({ changes, basis = changes }: Plan): Promise<string> {
  const hash = createHash('sha256');
  for (const part of basis) {
    hash.update(JSON.stringify(part));
    await shareTime();
  }
  return hash.digest('base64url');
}

/** Apart from saving, so that a long list of changes is let go of before the save needs the memory. */
async function review<Field extends string>(
  source: ImportSource<Field>,
  planFor: (source: ImportSource<Field>) => Promise<Plan>,
): Promise<{ result: ImportResult; save?: Plan['save'] }> {
  const { notes, table, job } = source;
  const { previewed, previewFrom = 0 } = job.options;
  const plan = await planFor(source);
  const { created, updated, unchanged, changes } = plan;
  const result = {
    created,
    updated,
    unchanged,
    notes: notes.map(inEnglish),
    codedNotes: notes,
    table: table.description,
  };
  if (job.dryRun) {
    const listed = changes
      .slice(previewFrom, previewFrom + IMPORT_LIMITS.listedChanges)
      .map((change) => ({ ...change, details: detailsOf(change) }));
    const preview = { changedStores: changes.length, changes: listed, token: await tokenOf(plan) };
    return { result: { ...result, preview } };
  }
  if (previewed !== undefined && previewed !== (await tokenOf(plan))) throw new Refusal('preview_outdated');
  return { result, save: changes.length > 0 ? plan.save : undefined };
}

/** Reads the job's file into a plan, and previews or saves it. */
export async function runImport<Field extends string>(
  kind: ImportKind,
  layout: Layout<Field>,
  job: ImportJob,
  planFor: (source: ImportSource<Field>) => Promise<Plan>,
): Promise<ImportResult> {
  refuseUnknownFields('columns', job.options.columns, Object.keys(layout.headers));
  try {
    const table = await readTable(job.file.handle, layout, job.options);
    const { result, save } = await review(new ImportSource(table, job, IMPORT_LIMITS[kind].rows), planFor);
    return { ...result, importId: (await save?.()) || undefined };
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    const { problem, code, message } = error;
    const rows =
      problem.code === 'open_quote'
        ? [{ row: Number(problem.values.row), column: null, message, ...problem }]
        : undefined;
    throw new Refusal(code, { problem }, { message, rows });
  }
}
