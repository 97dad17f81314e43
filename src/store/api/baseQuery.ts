import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import type { ApiFailure } from '../../utils/apiFailure';
import { auth, authProblemOf } from '../../utils/services/auth';
import { strings } from '../../utils/strings';
import { selectAccount, tokenRefused, type SessionState } from '../session/slice';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';

// A public route needs no token, so it does not wait long for one.
const OPTIONAL_TOKEN_WAIT_MS = 500;

const SIGNED_OUT: ApiResult = {
  error: { kind: 'refused', status: 401, code: 'unauthenticated', message: strings.me.signIn.expired },
};

let latestRefresh: Promise<string | null> | undefined;

export const isUnauthorized = (failure: ApiFailure | undefined): boolean =>
  failure?.kind === 'refused' && failure.status === 401;

function send(request: ApiRequest, context: BaseQueryApi, token: string | null): Promise<ApiResult> {
  const headers = token ? { ...request.headers, authorization: `Bearer ${token}` } : request.headers;
  return sendRequest({ ...request, headers }, context);
}

async function sendWithOneRefresh(request: ApiRequest, context: BaseQueryApi): Promise<ApiResult> {
  const earlierRefresh = latestRefresh;
  await earlierRefresh?.catch(() => undefined);
  try {
    const result = await send(request, context, await auth.idToken());
    if (!isUnauthorized(result.error)) return result;
    // Requests that set out with the same token share the refresh that the first of them starts.
    if (latestRefresh === earlierRefresh) latestRefresh = auth.idToken({ forceRefresh: true });
    return await send(request, context, (await latestRefresh) ?? null);
  } catch (error) {
    const problem = authProblemOf(error);
    if (problem === 'accountGone') return SIGNED_OUT;
    return { error: { kind: problem === 'offline' ? 'offline' : problem === 'slow' ? 'timeout' : 'broken' } };
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure, { needsAccount?: boolean }> = async (
  request,
  context,
  options,
) => {
  if (!options?.needsAccount) {
    return send(request, context, await auth.idToken({ timeoutMs: OPTIONAL_TOKEN_WAIT_MS }).catch(() => null));
  }
  const currentUid = (): string | undefined => selectAccount(context.getState() as { session: SessionState })?.uid;
  const uid = currentUid();
  if (!uid) return SIGNED_OUT;
  const result = await sendWithOneRefresh(request, context);
  // A reply that outlived its account must not put that account's data back on the device.
  if (currentUid() !== uid) return SIGNED_OUT;
  if (isUnauthorized(result.error)) context.dispatch(tokenRefused());
  return result;
};

/** The `extraOptions` of an endpoint that only a signed-in customer may call. */
export const NEEDS_ACCOUNT = { needsAccount: true };
