import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/apiFailure';
import { oneAtATime } from '../../utils/oneAtATime';
import { crashReporter } from '../../utils/services/crashReporter';
import { push } from '../../utils/services/push/push';
import { api } from '../api/api';
import { accountFoundWhole, selectAccount, signedIn } from '../session/slice';
import type { BackgroundTask } from '../types';
import { visitsApi } from '../visits/endpoints';
import { profileApi, UNTRACKED } from './endpoints';
import { profileReceived, selectHasUnsentSettings, selectUnsentSettings, settingsQueued, syncFailed } from './slice';

export const syncRequested = createAction('settings/syncRequested');

/** Keeps the device's settings and the account's profile the same, and the account's push token current. */
export const syncProfile: BackgroundTask = ({ dispatch, getState, listen }) => {
  const { readProfile, writeProfile } = profileApi.endpoints;
  let registeredToken: string | null = null;

  // Apart from the profile, because getting a token can take long. A failure is tried again after the next sync.
  const registerPushToken = oneAtATime(async () => {
    if (!selectAccount(getState())) return;
    const pushToken = await push.token();
    if (!pushToken || pushToken === registeredToken) return;
    const { data } = await dispatch(writeProfile.initiate({ pushToken }, UNTRACKED));
    if (data) registeredToken = data.pushToken;
  }, crashReporter.report);

  const sync = oneAtATime(
    async () => {
      if (!selectAccount(getState())) return;
      // Read first: any write would hide that the account is new and should take all of the device's settings.
      const profile = await dispatch(readProfile.initiate(undefined, UNTRACKED)).unwrap();
      dispatch(profileReceived({ profile }));
      // A deletion that never arrived must not be carried out later, unasked.
      dispatch(accountFoundWhole());
      registeredToken = profile.pushToken;
      registerPushToken();
      if (!selectHasUnsentSettings(getState())) return;
      const sent = selectUnsentSettings(getState());
      dispatch(profileReceived({ profile: await dispatch(writeProfile.initiate(sent, UNTRACKED)).unwrap(), sent }));
    },
    (error) => dispatch(syncFailed(toFailure(error))),
  );

  const { onFocus, onOnline } = api.internalActions;
  const scanned = visitsApi.endpoints.scanTicket.matchFulfilled;
  listen({ matcher: isAnyOf(signedIn, settingsQueued, syncRequested, scanned, onFocus, onOnline), effect: sync });
  return push.onTokenRefresh(registerPushToken);
};
