import { failureOfReply, type Failure } from '#domain/api/failure';
import {
  ImportFailure,
  type ImportEvent,
  type ImportOptions,
  type ImportProgress,
  type ImportResult,
} from '#domain/api/imports';
import type { ImportKind } from '#domain/importFields';
import { api, authorized, type Outcome, type Services } from './api';
import type { AppDispatch } from './createStore';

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

/** The server's verdict on the file, or why there was none. */
export type ImportVerdict =
  | { result: ImportResult; failure?: undefined; error?: undefined }
  | { failure: ImportFailure; result?: undefined; error?: undefined }
  | { error: Failure; result?: undefined; failure?: undefined };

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
  if (status === 200) {
    const event = lastEvent(responseText);
    return event && !('progress' in event) ? { data: event } : { error: { kind: 'offline' } };
  }
  const body = parseJson(responseText);
  const failure = ImportFailure.safeParse(body).data;
  return failure && (status === 413 || status === 422)
    ? { data: { failure } }
    : { error: failureOfReply(status, body) };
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
    if (!request.dryRun) dispatch(api.util.invalidateTags(['Stores']));
    return error ? { error } : data;
  };
