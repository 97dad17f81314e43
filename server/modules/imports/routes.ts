import type { FastifyError, FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';
import { z } from 'zod';
import { IdParams } from '#domain/api/common';
import {
  ExportQuery,
  ImportFailure,
  ImportOptions,
  ImportQuery,
  ImportResult,
  SampleRange,
  SampleRemoval,
  SampleSummary,
  WaitImport,
  WaitImportList,
  WaitImportParams,
  type ImportEvent,
  type ImportProgress,
} from '#domain/api/imports';
import { IMPORT_KINDS, IMPORT_LIMITS } from '#domain/importFields';
import type { Module } from '../../context.ts';
import { refusalFor } from '../../http/errors.ts';
import { receiveUpload, UploadedFile, withUploads } from '../../http/uploads.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { Refusal } from '../../refusals.ts';
import { sendTable } from '../../tables/write.ts';
import { unversioned } from '../../versions.ts';
import { HolidayImportService } from './holidays.service.ts';
import { StoreImportService } from './stores.service.ts';
import { WaitImportService } from './waits.service.ts';

const SUMMARIES = {
  stores: 'Add and update stores from a CSV file or a workbook',
  waits: 'Add wait history from a CSV file or a workbook',
  holidays: "Add to the chain's holiday calendar from a CSV file or a workbook",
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

export const importRoutes: Module = withUploads((app, context) => {
  const services = {
    stores: context.use(StoreImportService),
    waits: context.use(WaitImportService),
    holidays: context.use(HolidayImportService),
  };
  const config = { access: 'admin' } as const;

  for (const kind of IMPORT_KINDS) {
    // Several large files are never in memory together.
    const inTurn = oneAtATime();
    app.post(
      `/operator/imports/${kind}`,
      {
        config,
        preValidation: receiveUpload(IMPORT_LIMITS[kind].fileBytes),
        schema: {
          summary: SUMMARIES[kind],
          ...unversioned('It is held to its preview instead, with 409 `preview_outdated`'),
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
        const { file, options } = request.body;
        const job = { file, options, signal, dryRun: request.query.dryRun === 'true', actor: context.actorOf(request) };
        const run: Run = (report) =>
          // The file goes when the caller does, so what fails after that is no fault of ours.
          inTurn(() => services[kind].import({ ...job, report })).catch((error) =>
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
      config,
      schema: { summary: 'Every store, as a file that imports back unchanged', querystring: ExportQuery },
    },
    async ({ query }, reply) => sendTable(reply, 'stores', query.format, await services.stores.export()),
  );

  app.get(
    '/operator/imports/waits',
    { config, schema: { summary: 'The latest imports of wait history', response: { 200: WaitImportList } } },
    () => services.waits.list(),
  );

  app.delete(
    '/operator/imports/waits/:id',
    {
      config,
      schema: {
        summary: 'Undo an import, restoring what it replaced',
        ...unversioned('It takes away only what that import added'),
        params: WaitImportParams,
        response: { 200: WaitImport },
      },
    },
    (request) => services.waits.undo(context.actorOf(request), request.params.id),
  );

  const samples = { params: IdParams, response: { 200: SampleSummary } };
  app.get(
    '/operator/stores/:id/samples',
    { config, schema: { ...samples, summary: "Count a store's samples between two days", querystring: SampleRange } },
    ({ params, query }) => services.waits.summarise(params.id, query),
  );

  app.delete(
    '/operator/stores/:id/samples',
    {
      config,
      schema: {
        ...samples,
        summary: 'Remove those samples for good',
        ...unversioned('It is held to `previewed` instead'),
        querystring: SampleRemoval,
      },
    },
    (request) => services.waits.remove(context.actorOf(request), request.params.id, request.query),
  );
});
