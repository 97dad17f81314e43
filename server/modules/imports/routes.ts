import type { FastifyError, FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';
import { z } from 'zod';
import {
  ExportQuery,
  ImportFailure,
  ImportOptions,
  ImportQuery,
  ImportResult,
  type ImportEvent,
  type ImportProgress,
} from '#domain/api/imports';
import { IMPORT_KINDS, IMPORT_LIMITS } from '#domain/importFields';
import type { Module } from '../../context.ts';
import { stores } from '../../db/schema/stores.ts';
import { refusalFor } from '../../http/errors.ts';
import { acceptUploads, receiveUpload, UploadedFile } from '../../http/uploads.ts';
import { Refusal } from '../../refusals.ts';
import { EXPORT_TYPES, exportStores } from './storeExport.ts';
import { importStores } from './storeImport.ts';
import { importWaits } from './waitImport.ts';

const IMPORTS = {
  stores: { run: importStores, summary: 'Add and update stores from a CSV file or a workbook' },
  waits: { run: importWaits, summary: 'Add wait history from a CSV file or a workbook' },
};
const PROGRESS_INTERVAL_MS = 200;

function parseJson(field: unknown, check: z.RefinementCtx): unknown {
  if (typeof field !== 'string') return field;
  try {
    return JSON.parse(field.trim() || '{}');
  } catch {
    check.addIssue('Is not JSON');
    return {};
  }
}

const ImportBody = z.object({ file: UploadedFile, options: z.preprocess(parseJson, ImportOptions).default({}) });

/** Runs tasks one after another, so that several large files are never in memory together. */
function oneAtATime(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

type Run = (report: (progress: ImportProgress) => void) => Promise<ImportResult>;

/** Progress travels in the reply itself, so it needs no table and works behind any number of processes. */
function sendWithProgress(reply: FastifyReply, run: Run, explain: (error: FastifyError) => Refusal): FastifyReply {
  const lines = new PassThrough();
  const send = (event: ImportEvent): unknown => lines.write(`${JSON.stringify(event)}\n`);
  let sentAt = -Infinity;
  const report = (progress: ImportProgress): void => {
    if (performance.now() - sentAt < PROGRESS_INTERVAL_MS) return;
    sentAt = performance.now();
    send({ progress });
  };
  report({ phase: 'reading', fraction: 0 });
  void run(report)
    .then(
      (result) => send({ result }),
      (error) => send({ failure: explain(error).body as ImportFailure }),
    )
    .then(() => lines.end());
  return reply.headers({ 'content-type': 'application/x-ndjson', 'x-accel-buffering': 'no' }).send(lines);
}

export const importRoutes: Module = async (app, context) => {
  await acceptUploads(app);

  for (const kind of IMPORT_KINDS) {
    const inTurn = oneAtATime();
    app.post(
      `/operator/imports/${kind}`,
      {
        config: { access: 'admin' },
        preValidation: receiveUpload(IMPORT_LIMITS[kind].fileBytes),
        schema: {
          summary: IMPORTS[kind].summary,
          description: 'All or nothing. `options` is a field that holds JSON.',
          consumes: ['multipart/form-data'],
          querystring: ImportQuery,
          body: ImportBody,
          response: { 200: ImportResult, 422: ImportFailure },
        },
      },
      async (request, reply) => {
        const caller = new AbortController();
        const { signal } = caller;
        reply.raw.once('close', () => caller.abort(new Refusal('abandoned')));
        const { file: path, options } = request.body;
        const job = { path, options, signal, dryRun: request.query.dryRun === 'true', actor: context.actorOf(request) };
        const run: Run = (report) =>
          // The file goes when the caller does, so what fails after that is no fault of ours.
          inTurn(() => IMPORTS[kind].run(context, { ...job, report })).catch((error) =>
            Promise.reject(signal.aborted ? signal.reason : error),
          );

        if (request.query.progress !== 'true') return run(() => {});
        return sendWithProgress(reply, run, (error) => refusalFor(error, request, context.reportCrash)) as never;
      },
    );
  }

  app.get(
    '/operator/exports/stores',
    {
      config: { access: 'admin' },
      schema: { summary: 'Every store, as a file that imports back unchanged', querystring: ExportQuery },
    },
    async ({ query: { format } }, reply) => {
      const file = await exportStores(await context.db.select().from(stores).orderBy(stores.code), format);
      return reply
        .type(EXPORT_TYPES[format])
        .header('content-disposition', `attachment; filename="stores.${format}"`)
        .send(file);
    },
  );
};
