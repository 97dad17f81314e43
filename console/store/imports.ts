import type { RowProblem } from '#domain/api/errors';
import { failureOfReply, refusalOf, type Failure } from '#domain/api/failure';
import type { ImportProblem } from '#domain/api/importProblems';
import type {
  ImportEvent,
  ImportFailure,
  ImportOptions,
  ImportProgress,
  ImportResult,
  SampleRange,
  SampleSummary,
  WaitImport,
  WaitImportList,
} from '#domain/api/imports';
import type { ImportKind } from '#domain/importFields';
import type { Outcome } from '../utils/failure';
import { api, authorized, type Services } from './api';
import type { AppDispatch } from './createStore';

export type StoreDays = SampleRange & { storeId: string };

const importsApi = api.enhanceEndpoints({ addTagTypes: ['Samples'] }).injectEndpoints({
  endpoints: (build) => ({
    waitImports: build.query<WaitImport[], void>({
      query: () => 'operator/imports/waits',
      transformResponse: ({ imports }: WaitImportList) => imports,
      providesTags: ['Samples'],
    }),
    undoImport: build.mutation<WaitImport, number>({
      query: (id) => ({ url: `operator/imports/waits/${id}`, method: 'DELETE', version: null }),
      invalidatesTags: ['Samples'],
    }),
    samples: build.query<SampleSummary, StoreDays>({
      query: ({ storeId, ...params }) => ({ url: `operator/stores/${storeId}/samples`, params }),
      providesTags: ['Samples'],
    }),
    removeSamples: build.mutation<SampleSummary, StoreDays & { previewed: number }>({
      query: ({ storeId, ...params }) => ({
        url: `operator/stores/${storeId}/samples`,
        method: 'DELETE',
        params,
        version: null,
      }),
      invalidatesTags: ['Samples'],
    }),
  }),
});

export const { useWaitImportsQuery, useUndoImportMutation, useSamplesQuery, useRemoveSamplesMutation } = importsApi;

export interface Progress {
  phase: ImportProgress['phase'] | 'uploading';
  fraction: number;
}

export interface ImportRequest {
  kind: ImportKind;
  file: File;
  options: ImportOptions;
  dryRun: boolean;
  signal?: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Why an import did not go through, with what the server found in the file. */
export interface Rejection extends Omit<ImportFailure, 'error'> {
  failure: Failure;
  rows?: RowProblem[];
  /** With the file as a whole. */
  problem?: ImportProblem;
}

export type ImportVerdict =
  { result: ImportResult; rejection?: undefined } | { rejection: Rejection; result?: undefined };

function rejectionOf(status: number, body: ImportFailure): Rejection {
  const failure = failureOfReply(status, body);
  const refusal = refusalOf(failure);
  if (!refusal) return { failure };
  const { table, problemCount, badDefault } = body;
  const { problem } = refusal.values as { problem?: ImportProblem };
  return { failure, table, problemCount, badDefault, problem, rows: refusal.rows };
}

function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** The newest whole line of the reply so far. */
const lastEvent = (text: string): ImportEvent | undefined => parseJson(text.split('\n').at(-2)) as ImportEvent;

function readReply({ status, responseText }: XMLHttpRequest): Outcome<ImportVerdict> {
  if (status === 0) return { error: { kind: 'offline' } };
  if (status !== 200) return { error: failureOfReply(status, parseJson(responseText)) };
  const event = lastEvent(responseText);
  if (!event || 'progress' in event) return { error: { kind: 'offline' } };
  return { data: 'result' in event ? event : { rejection: rejectionOf(status, event.failure) } };
}

/** XMLHttpRequest, because `fetch` cannot report how much of an upload has gone. */
function post(request: ImportRequest, headers: Record<string, string>): Promise<Outcome<ImportVerdict>> {
  const { kind, file, options, dryRun, signal, onProgress } = request;
  const body = new FormData();
  body.set('options', JSON.stringify(options));
  body.set('file', file);

  return new Promise((resolve) => {
    if (signal?.aborted) return resolve({ error: { kind: 'offline' } });
    const xhr = new XMLHttpRequest();
    xhr.open('POST', `/operator/imports/${kind}?progress=true&dryRun=${dryRun}`);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => onProgress({ phase: 'uploading', fraction: loaded / total });
    xhr.onprogress = () => {
      const event = xhr.status === 200 && lastEvent(xhr.responseText);
      if (event && 'progress' in event) onProgress(event.progress);
    };
    xhr.onloadend = () => resolve(readReply(xhr));
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}

/** A thunk rather than an endpoint, since neither a file nor a callback belongs in the store. */
export const sendImport =
  (request: ImportRequest) =>
  async (dispatch: AppDispatch, _getState: unknown, extra: Services): Promise<ImportVerdict> => {
    const { data, error } = await authorized({ dispatch, extra }, (headers) => post(request, headers));
    if (!request.dryRun) dispatch(importsApi.util.invalidateTags([request.kind === 'waits' ? 'Samples' : 'Stores']));
    return error ? { rejection: { failure: error } } : data;
  };
