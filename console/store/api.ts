import {
  createApi,
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { failureOfReply, refusalOf, type Failure } from '#domain/api/failure';
import { SERVER_TIME_HEADER } from '#domain/time';
import { REQUEST_TIMEOUT_MS } from '../utils/failure';
import type { Auth } from '../utils/services/auth';
import { writeKeys } from '../utils/writeKeys';
import { clockRead, sessionExpired } from './session';

export interface Services {
  auth: Auth;
}

export type Outcome<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };

const refreshes = new WeakMap<Auth, Promise<string | null>>();

/** Requests that are refused together share one refresh. */
function refreshToken(auth: Auth): Promise<string | null> {
  const refresh = refreshes.get(auth) ?? auth.getToken(true).finally(() => refreshes.delete(auth));
  refreshes.set(auth, refresh);
  return refresh;
}

const isUnauthorized = ({ error }: Outcome<unknown>): boolean => refusalOf(error)?.status === 401;

/** Sends with the operator's token. A 401 gets one refresh, and a second one ends the session. */
export async function authorized<Data>(
  { dispatch, extra }: Pick<BaseQueryApi, 'dispatch' | 'extra'>,
  send: (headers: Record<string, string>) => Promise<Outcome<Data>>,
): Promise<Outcome<Data>> {
  const { auth } = extra as Services;
  const attempt = (token: Promise<string | null>): Promise<Outcome<Data>> =>
    token.then(
      (value) => send(value ? { authorization: `Bearer ${value}` } : {}),
      () => ({ error: { kind: 'offline' } }),
    );

  const first = await attempt(auth.getToken(false));
  if (!isUnauthorized(first)) return first;
  const second = await attempt(refreshToken(auth));
  if (isUnauthorized(second)) {
    dispatch(sessionExpired());
    await auth.signOut();
  }
  return second;
}

function failureOfFetch(error: FetchBaseQueryError): Failure {
  if (typeof error.status === 'number') return failureOfReply(error.status, error.data);
  if (error.status === 'FETCH_ERROR') return { kind: 'offline' };
  return { kind: error.status === 'TIMEOUT_ERROR' ? 'timeout' : 'broken' };
}

const request = fetchBaseQuery({ baseUrl: '/', timeout: REQUEST_TIMEOUT_MS, cache: 'no-cache' });

interface Request extends Omit<FetchArgs, 'headers'> {
  /**
   * For a write that must not happen twice. Until it succeeds, every try carries the same Idempotency-Key. Tries are
   * the same when their address and JSON body are, or else when they give the same name here.
   */
  once?: true | string;
}

const baseQuery: BaseQueryFn<string | Request, unknown, Failure> = (args, queryApi) =>
  authorized(queryApi, async (credentials) => {
    const { once, ...fetchArgs }: Request = typeof args === 'string' ? { url: args } : args;
    const write = once === true ? JSON.stringify([fetchArgs.url, fetchArgs.body]) : once;
    const headers = { ...credentials, 'idempotency-key': write && writeKeys.of(write) };
    const { data, error, meta } = await request({ ...fetchArgs, headers }, queryApi, {});
    if (write && !error) writeKeys.settle(write);
    const serverTime = meta?.response?.headers.get(SERVER_TIME_HEADER);
    if (serverTime) queryApi.dispatch(clockRead(Date.parse(serverTime) - Date.now()));
    return error ? { error: failureOfFetch(error) } : { data };
  });

/** The one API. Each feature adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'Stores', 'Models', 'Draws', 'Roles', 'FeedKeys', 'Desk'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
