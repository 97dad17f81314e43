import { auth, authProblemOf } from '../../utils/services/auth';
import { push } from '../../utils/services/push/push';
import { currentWords } from '../../utils/strings';
import { noteGivenReminder } from '../alerts/setReminder';
import { UNTRACKED } from '../api/baseQuery';
import { deliver, NO_REPLY, type Setback } from '../api/deliver';
import { storeNow } from '../persistence/thunks';
import { profileApi } from '../settings/endpoints';
import type { AppThunk } from '../types';
import {
  accountLeft,
  deletionStarted,
  linkSent,
  linkUsed,
  problemOutdated,
  selectOwnerUid,
  selectSession,
  signInFailed,
  signingOutChanged,
  verifyingStarted,
  type Departure,
} from './slice';

const PUSH_CLEAR_WAIT_MS = 2000;

/** Resolves to whether the link was sent. */
export function sendSignInLink(email: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(problemOutdated());
    try {
      await auth.sendLink(email, currentWords().language);
      dispatch(linkSent(email));
      // The next step is to leave for the mail app. Without the address, the link only has to ask for it.
      await dispatch(storeNow('session')).catch(() => undefined);
      return true;
    } catch (error) {
      dispatch(signInFailed(authProblemOf(error)));
      return false;
    }
  };
}

/** Uses the link that has arrived. Whoever is signed in stays so unless it works, which Firebase's listener reports. */
export function finishSignIn(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { link, verifying } = selectSession(getState());
    if (!link || verifying) return;
    dispatch(verifyingStarted());
    await auth.signIn(email, link).then(
      () => dispatch(linkUsed(link)),
      (error: unknown) => dispatch(signInFailed(authProblemOf(error))),
    );
  };
}

/** Takes the account's data off the device, unless the device has already passed on. */
export function clearAccount(departure: Departure): AppThunk {
  return (dispatch, getState) => {
    if (selectOwnerUid(getState()) !== departure.uid) return;
    dispatch(noteGivenReminder());
    dispatch(accountLeft(departure));
  };
}

export function signOut(uid: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Signing out has to work with no signal. The token is revoked afterwards in any case.
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, PUSH_CLEAR_WAIT_MS);
      void dispatch(withdrawPushToken()).finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    dispatch(signingOutChanged(true));
    try {
      await auth.signOut(uid);
      dispatch(clearAccount({ uid, reason: 'signedOut' }));
    } finally {
      dispatch(signingOutChanged(false));
    }
  };
}

/** Leaves the token alone if it is that of another device on the same account. */
function withdrawPushToken(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { readProfile, writeProfile } = profileApi.endpoints;
    const token = await push.token();
    const { data: profile } = await dispatch(readProfile.initiate(undefined, UNTRACKED));
    if (token && token === profile?.pushToken) await dispatch(writeProfile.initiate({ pushToken: null }, UNTRACKED));
  };
}

/** Resolves to null once the server has deleted the account. It never deletes any but this one. */
export function deleteAccount(uid: string): AppThunk<Promise<Setback | null>> {
  return async (dispatch, getState) => {
    const { account, deleting } = selectSession(getState());
    if (account?.uid !== uid) return { fate: 'notSent', failure: { kind: 'broken' } };
    const send = (): Promise<unknown> => {
      dispatch(deletionStarted());
      return dispatch(profileApi.endpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
    };
    const setback = await dispatch(deliver(send, deleting ? NO_REPLY : undefined));
    if (setback) return setback;
    dispatch(clearAccount({ uid, reason: 'deleted' }));
    await auth.deleteUser(uid);
    return null;
  };
}
