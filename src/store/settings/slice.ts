import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile, ProfileFields } from '#domain/api/me';
import { DEFAULT_PROFILE } from '#domain/profile';
import type { PlannedReminder } from '#domain/reminder';
import type { ApiFailure } from '../../utils/apiFailure';
import { storedSlice } from '../persistence/storedSlice';
import { accountLeft } from '../session/slice';
import { visitsApi } from '../visits/endpoints';

export type Settings = Omit<ProfileFields, 'pushToken'>;

const { pushToken, ...DEFAULT_SETTINGS } = DEFAULT_PROFILE;

interface SettingsState {
  profile: Settings;
  /** Changes made while signed in that the server has not yet taken. They win over what it sends. */
  unsent: Partial<Settings>;
  syncFailure: ApiFailure | null;
  reminder: PlannedReminder | null;
}

const initialState: SettingsState = { profile: DEFAULT_SETTINGS, unsent: {}, syncFailure: null, reminder: null };

const settingsSlice = createSlice({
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
      // A scan dates the last cut even on an account that never saved a profile.
      if (isNew) state.unsent = { ...state.profile, ...(saved.lastCutAt && { lastCutAt: saved.lastCutAt }) };
      Object.assign(state.profile, saved, state.unsent);
      state.syncFailure = null;
    },
    syncFailed(state, { payload }: PayloadAction<ApiFailure>) {
      state.syncFailure = payload;
    },
    reminderPlanned(state, { payload }: PayloadAction<PlannedReminder | null>) {
      state.reminder = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => initialState)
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
    selectHasUnsentSettings: (state) => Object.keys(state.unsent).length > 0,
    selectSyncFailure: (state) => state.syncFailure,
    selectPlannedReminder: (state) => state.reminder,
  },
});

export const { settingsChanged, settingsQueued, profileReceived, syncFailed, reminderPlanned } = settingsSlice.actions;
export const {
  selectSettings,
  selectChosenProfile,
  selectUnsentSettings,
  selectHasUnsentSettings,
  selectSyncFailure,
  selectPlannedReminder,
} = settingsSlice.selectors;

export const storedSettings = storedSlice(settingsSlice.reducer, {
  fields: ['profile', 'unsent', 'reminder'],
  migrations: [],
  isValid: ({ profile }) => Object.keys(DEFAULT_SETTINGS).every((field) => field in Object(profile)),
  disposable: false,
});
