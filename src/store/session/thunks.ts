import { auth } from '../../utils/services/auth';
import { push } from '../../utils/services/push/push';
import { noteGivenReminder } from '../alerts/setReminder';
import { UNTRACKED } from '../api/baseQuery';
import { deliver, NO_REPLY, type Setback } from '../api/deliver';
import { profileApi } from '../settings/endpoints';
import { chosenIn } from '../settings/profile';
import { selectSettings, settingsChanged } from '../settings/slice';
import type { AppThunk } from '../types';
import { deletionSetBack } from './deletionSlice';
import {
  accountLeft,
  deletionStarted,
  selectOwnerUid,
  selectSession,
  signingOutChanged,
  type Departure,
} from './slice';

const PUSH_CLEAR_WAIT_MS = 2000;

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
    if (setback) {
      if (selectOwnerUid(getState()) === uid) dispatch(deletionSetBack({ setback }));
      return setback;
    }
    dispatch(clearAccount({ uid, reason: 'deleted' }));
    await auth.deleteUser(uid);
    return null;
  };
}

/** For an account that was made only to prove an address. Its settings were the device's own, and they stay. */
export function deleteNeedlessAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const chosen = chosenIn(selectSettings(getState()));
    await dispatch(deleteAccount(uid));
    if (!selectOwnerUid(getState())) dispatch(settingsChanged(chosen));
  };
}
