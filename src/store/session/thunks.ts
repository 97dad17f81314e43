import { auth, authProblemOf } from '../../utils/services/auth';
import { push } from '../../utils/services/push/push';
import { profileApi, UNTRACKED } from '../settings/endpoints';
import type { AppThunk } from '../types';
import { accountLeft, deletionStarted, linkSent, selectSession, signInFailed, verifyingStarted } from './slice';

const PUSH_CLEAR_WAIT_MS = 2000;

/** Resolves to whether the link was sent. */
export function sendSignInLink(email: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await auth.sendLink(email);
      dispatch(linkSent(email));
      return true;
    } catch (error) {
      dispatch(signInFailed(authProblemOf(error)));
      return false;
    }
  };
}

/** Uses the link that has arrived. Success comes back through Firebase's own listener. */
export function finishSignIn(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { link, verifying } = selectSession(getState());
    if (!link || verifying) return;
    dispatch(verifyingStarted());
    await auth.signIn(email, link).catch((error: unknown) => dispatch(signInFailed(authProblemOf(error))));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Signing out has to work with no signal. The token is revoked afterwards in any case.
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, PUSH_CLEAR_WAIT_MS);
      void dispatch(withdrawPushToken()).finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    await auth.signOut();
    dispatch(accountLeft('signedOut'));
  };
}

/** Leaves the token alone if it is that of another device on the same account. */
function withdrawPushToken(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { readProfile, writeProfile } = profileApi.endpoints;
    const [token, { data: profile }] = await Promise.all([
      push.token(),
      dispatch(readProfile.initiate(undefined, UNTRACKED)),
    ]);
    if (token && token === profile?.pushToken) await dispatch(writeProfile.initiate({ pushToken: null }, UNTRACKED));
  };
}

/** Rejects with an `ApiFailure` unless the server has deleted the account. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(deletionStarted());
    await dispatch(profileApi.endpoints.deleteAccount.initiate()).unwrap();
    dispatch(accountLeft('signedOut'));
    await auth.deleteUser();
  };
}
