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
import { REQUEST_TIMEOUT_MS, type Outcome } from '../utils/failure';
import type { Auth } from '../utils/services/auth';
import { deliver } from './deliver';
import { clockRead, sessionExpired } from './session';

export interface Services {
  auth: Auth;
}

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

type Args = Omit<FetchArgs, 'headers'>;

/** A POST that changes nothing says so with `readOnly`. */
type Read = Args & ({ method?: undefined } | { method: 'POST'; readOnly: true });

export interface Write extends Args {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Of the record as the operator saw it. Null only where the server's route is declared `unversioned`. */
  version: number | null;
  /** The Idempotency-Key of an upload, which cannot be told from others by its body. */
  key?: string;
}

/** What an endpoint takes for a write over a record. */
export type Versioned<Input = unknown> = Input & { version: number };

function send(args: Args, queryApi: BaseQueryApi, key?: string): Promise<Outcome<unknown>> {
  return authorized(queryApi, async (credentials) => {
    const headers = { ...credentials, 'idempotency-key': key };
    const { data, error, meta } = await request({ ...args, headers }, queryApi, {});
    const serverTime = meta?.response?.headers.get(SERVER_TIME_HEADER);
    if (serverTime) queryApi.dispatch(clockRead(Date.parse(serverTime) - Date.now()));
    return error ? { error: failureOfFetch(error) } : { data };
  });
}

function withVersion({ version, key: _, ...args }: Write): Args {
  if (version === null) return args;
  const part = args.method === 'DELETE' ? 'params' : 'body';
  return { ...args, [part]: { ...args[part], version } };
}

const baseQuery: BaseQueryFn<string | Read | Write, unknown, Failure> = (args, queryApi) => {
  if (typeof args === 'string') return send({ url: args }, queryApi);
  if (!('version' in args)) return send(args, queryApi);
  const write = withVersion(args);
  return deliver(JSON.stringify(write), (key) => send(write, queryApi, key), args.key);
};

/** The one API. Each feature adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'Stores', 'Models', 'Draws', 'Roles', 'FeedKeys', 'Desk', 'Feedback', 'AppStatus'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
