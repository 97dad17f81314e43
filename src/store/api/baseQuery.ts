import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import { refusalOf, type Failure } from '#domain/api/failure';
import { auth, authProblemOf } from '../../utils/services/auth';
import { selectAccount, tokenRefused, type SessionState } from '../session/slice';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';

// A public route needs no token, so it does not wait long for one.
const OPTIONAL_TOKEN_WAIT_MS = 500;

const SIGNED_OUT: ApiResult = { error: { kind: 'refused', status: 401, code: 'unauthenticated', values: {} } };

const latestRefreshes = new Map<string, Promise<string>>();

export const isUnauthorized = (failure: Failure | null | undefined): boolean => !!refusalOf(failure, 'unauthenticated');

function send(request: ApiRequest, context: BaseQueryApi, token: string | undefined): Promise<ApiResult> {
  const headers = token ? { ...request.headers, authorization: `Bearer ${token}` } : request.headers;
  return sendRequest({ ...request, headers }, context);
}

async function sendWithOneRefresh(request: ApiRequest, context: BaseQueryApi, uid: string): Promise<ApiResult> {
  const earlierRefresh = latestRefreshes.get(uid);
  await earlierRefresh?.catch(() => undefined);
  try {
    const result = await send(request, context, await auth.idToken(uid));
    if (!isUnauthorized(result.error)) return result;
    // Requests that set out with the same token share the refresh that the first of them starts.
    if (latestRefreshes.get(uid) === earlierRefresh) latestRefreshes.set(uid, auth.replaceRefusedToken(uid));
    return await send(request, context, await latestRefreshes.get(uid));
  } catch (error) {
    const problem = authProblemOf(error);
    if (problem === 'accountGone') return SIGNED_OUT;
    return { error: { kind: problem === 'offline' ? 'offline' : problem === 'slow' ? 'timeout' : 'broken' } };
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure, { needsAccount?: boolean }> = async (
  request,
  context,
  options,
) => {
  const currentUid = (): string | undefined => selectAccount(context.getState() as { session: SessionState })?.uid;
  const uid = currentUid();
  if (!options?.needsAccount) {
    return send(request, context, uid && (await auth.idToken(uid, OPTIONAL_TOKEN_WAIT_MS).catch(() => undefined)));
  }
  if (!uid) return SIGNED_OUT;
  const result = await sendWithOneRefresh(request, context, uid);
  // A reply that outlived its account must not put that account's data back on the device.
  if (currentUid() !== uid) return SIGNED_OUT;
  if (isUnauthorized(result.error)) context.dispatch(tokenRefused(uid));
  return result;
};

/** The `extraOptions` of an endpoint that only a signed-in customer may call. */
export const NEEDS_ACCOUNT = { needsAccount: true };

/** Keeps a reply out of RTK Query's cache, where it would outlast a sign-out. */
export const UNTRACKED = { track: false };
