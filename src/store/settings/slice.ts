import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProfileFields } from '#domain/api/me';
import { DEFAULT_PROFILE } from '#domain/profile';
import { storedSlice } from '../persistence/storedSlice';

export type Settings = Omit<ProfileFields, 'pushToken'>;

const { pushToken, ...DEFAULT_SETTINGS } = DEFAULT_PROFILE;

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { profile: DEFAULT_SETTINGS as Settings },
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.profile, payload);
    },
  },
  selectors: { selectSettings: (state) => state.profile },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const storedSettings = storedSlice(settingsSlice.reducer, {
  fields: ['profile'],
  migrations: [],
  isValid: ({ profile }) => Object.keys(DEFAULT_SETTINGS).every((field) => field in Object(profile)),
  disposable: false,
});
