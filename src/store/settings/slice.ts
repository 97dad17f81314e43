import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import type { Failure } from '#domain/api/failure';
import type { Profile } from '#domain/api/me';
import { setBy, type SetBy } from '../session/setBy';
import { accountEntered, accountErased, accountLeft } from '../session/slice';
import { visitsApi } from '../visits/endpoints';
import { chosenIn, DEFAULT_SETTINGS, takenByNewAccount, type Settings } from './profile';

interface Outgoing {
  /** Changes made while signed in that the server has not yet taken. They win over what it sends. */
  unsent: Partial<Settings>;
  /** What had been chosen on the device before signing in. The account takes it if it turns out to be new. */
  offered: Partial<Settings>;
}

export interface SettingsState extends Outgoing {
  profile: Settings;
  setBy: SetBy<Outgoing>;
  syncFailure: Failure | null;
}

const initialState: SettingsState = {
  profile: DEFAULT_SETTINGS,
  unsent: {},
  offered: {},
  setBy: {},
  syncFailure: null,
};

/** The device's copy of the profile, and what the account has yet to be told of it. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.profile, payload);
    },
    settingsQueued(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.unsent, payload);
    },
    /** `sent` is what the request that brought this profile carried. */
    profileReceived(state, { payload }: PayloadAction<{ profile: Profile; sent?: Partial<Settings> }>) {
      const { id, isNew, pushToken, ...saved } = payload.profile;
      for (const [field, value] of Object.entries(payload.sent ?? {}) as [keyof Settings, unknown][]) {
        if (state.unsent[field] === value) delete state.unsent[field];
      }
      if (isNew) state.unsent = { ...takenByNewAccount(state.offered, saved), ...state.unsent };
      state.offered = {};
      Object.assign(state.profile, saved, state.unsent);
      state.syncFailure = null;
    },
    syncFailed(state, { payload }: PayloadAction<Failure>) {
      state.syncFailure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountEntered, (state, { payload: uid }) => {
        state.offered = { ...state.setBy[uid]?.offered, ...chosenIn(state.profile) };
        state.unsent = { ...state.setBy[uid]?.unsent };
        Object.assign(state.profile, state.offered, state.unsent);
        delete state.setBy[uid];
      })
      .addCase(accountLeft, (state, { payload }) => {
        const { unsent, offered } = state;
        Object.assign(state, initialState, { setBy: setBy(state.setBy, payload, { unsent, offered }) });
      })
      .addCase(accountErased, (state, { payload: uid }) => {
        delete state.setBy[uid];
      })
      .addMatcher(visitsApi.endpoints.scanTicket.matchFulfilled, (state, { payload: ticket }) => {
        if (ticket.forChild) return;
        state.profile.lastCutAt = ticket.scannedAt;
        delete state.unsent.lastCutAt;
      }),
  selectors: {
    selectSettings: (state) => state.profile,
    /** What the customer has said about themselves. A field that was left as it came is empty, and filters nothing. */
    selectChosenProfile: createSelector(
      (state: SettingsState) => state.profile.gender,
      (state: SettingsState) => state.profile.ageBand,
      (state: SettingsState) => state.profile.preferredStyle,
      (gender, ageBand, style) =>
        ({
          gender: gender === 'unstated' ? '' : gender,
          ageBand: ageBand ?? '',
          style: style === 'other' ? '' : style,
        }) as const,
    ),
    selectUnsentSettings: (state) => state.unsent,
    selectHasUnsentSettings: (state) => !isEmpty(state.unsent),
    selectSyncFailure: (state) => state.syncFailure,
  },
});

export const { settingsChanged, settingsQueued, profileReceived, syncFailed } = settingsSlice.actions;
export const { selectSettings, selectChosenProfile, selectUnsentSettings, selectHasUnsentSettings, selectSyncFailure } =
  settingsSlice.selectors;
