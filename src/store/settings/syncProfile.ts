import { createAction, isAnyOf } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import { toFailure } from '#domain/api/failure';
import { SECOND_MS } from '#domain/time';
import { oneAtATime } from '../../utils/oneAtATime';
import { crashReporter } from '../../utils/services/crashReporter';
import { push } from '../../utils/services/push/push';
import { api } from '../api/api';
import { UNTRACKED } from '../api/baseQuery';
import { accountFoundWhole, selectAccount, signedIn } from '../session/slice';
import type { BackgroundTask } from '../types';
import { visitsApi } from '../visits/endpoints';
import { profileApi } from './endpoints';
import { profileReceived, selectHasUnsentSettings, selectUnsentSettings, settingsQueued, syncFailed } from './slice';

const RETRY_AFTER_MS = 30 * SECOND_MS;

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
      // Read first: any write would hide that the account is new and should take the device's settings.
      const profile = await dispatch(readProfile.initiate(undefined, UNTRACKED)).unwrap();
      dispatch(profileReceived({ profile }));
      // A deletion that never arrived must not be carried out later, unasked.
      dispatch(accountFoundWhole());
      registeredToken = profile.pushToken;
      registerPushToken();
      const sent = selectUnsentSettings(getState());
      if (isEmpty(sent)) return;
      dispatch(profileReceived({ profile: await dispatch(writeProfile.initiate(sent, UNTRACKED)).unwrap(), sent }));
    },
    (error) => dispatch(syncFailed(toFailure(error))),
  );

  const { onFocus, onOnline } = api.internalActions;
  const scanned = visitsApi.endpoints.scanTicket.matchFulfilled;
  listen({ matcher: isAnyOf(signedIn, settingsQueued, syncRequested, scanned, onFocus, onOnline), effect: sync });
  // A request can be lost on a line that never goes down, and then nothing above would try again.
  listen({
    actionCreator: syncFailed,
    effect: async ({ payload: failure }, { cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(RETRY_AFTER_MS);
      if (failure.kind !== 'refused' && selectHasUnsentSettings(getState())) sync();
    },
  });
  return push.onTokenRefresh(registerPushToken);
};
