import { fetchBaseQuery, type BaseQueryApi, type FetchBaseQueryError } from '@reduxjs/toolkit/query';
import queryString from 'query-string';
import { failureOfReply, type Failure } from '#domain/api/failure';
import { APP_HEADERS } from '#domain/appVersion';
import { SERVER_TIME_HEADER } from '#domain/time';
import { appConfig } from '../../utils/services/config';
import { THIS_APP } from '../../utils/thisApp';
import { clockOffsetFound, hasDrifted, selectClockOffset } from '../clock/slice';

const TIMEOUT_MS = 12_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Empty and null values are left out. */
  params?: Record<string, string | number | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
}

export const CLOCK_CHECK: ApiRequest = { url: '/healthz' };

export type ApiResult = { data: unknown; error?: undefined } | { error: Failure; data?: undefined };

const fetchJson = fetchBaseQuery({
  timeout: TIMEOUT_MS,
  prepareHeaders(headers) {
    headers.set(APP_HEADERS.platform, THIS_APP.platform);
    headers.set(APP_HEADERS.version, THIS_APP.version);
  },
  paramsSerializer: (params) => queryString.stringify(params, { skipNull: true, skipEmptyString: true }),
});

function failureOf(error: FetchBaseQueryError, wasAborted: boolean): Failure {
  // React Native's AbortController drops the reason, so on a phone a timeout looks like any other failed fetch.
  if (error.status === 'FETCH_ERROR') return { kind: wasAborted ? 'timeout' : 'offline' };
  if (error.status === 'TIMEOUT_ERROR') return { kind: 'timeout' };
  return typeof error.status === 'number' ? failureOfReply(error.status, error.data) : { kind: 'broken' };
}

/** One round trip, which also sets the app's idea of the server's clock. */
export async function sendRequest(request: ApiRequest, context: BaseQueryApi): Promise<ApiResult> {
  const clockOffset = (): number => selectClockOffset(context.getState() as Parameters<typeof selectClockOffset>[0]);
  const [sentAt, offsetAtSending] = [Date.now(), clockOffset()];
  const { data, error, meta } = await fetchJson({ ...request, url: appConfig().apiUrl + request.url }, context, {});
  const headers = meta?.response?.headers;
  const serverTime = Date.parse(headers?.get(SERVER_TIME_HEADER) ?? '');
  const heard = { leastMs: serverTime - Date.now(), mostMs: serverTime - sentAt };
  // A reply tells a time that is past if it waited while the app was suspended, or if another has overtaken it.
  const isNews = Date.now() - sentAt <= TIMEOUT_MS && clockOffset() === offsetAtSending;
  if (serverTime && isNews && hasDrifted(offsetAtSending, heard)) {
    // For a 304, iOS hands over the reply that it kept, perhaps with its old time. So ask a route that is never kept.
    if (headers?.has('etag') && request !== CLOCK_CHECK) await sendRequest(CLOCK_CHECK, context);
    else context.dispatch(clockOffsetFound(heard.leastMs));
  }
  return error ? { error: failureOf(error, meta?.request.signal.aborted === true) } : { data };
}
