import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LANGUAGES, type Language } from '#domain/languages';
import { storedSlice } from '../persistence/storedSlice';

/** Null follows the device. */
export type LanguageChoice = Language | null;

/** Belongs to the device and not to an account, so it outlasts a sign-out. */
const languageSlice = createSlice({
  name: 'language',
  initialState: { choice: null as LanguageChoice },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<LanguageChoice>) {
      state.choice = payload;
    },
  },
  selectors: { selectLanguageChoice: (state) => state.choice },
});

export const { languageChosen } = languageSlice.actions;
export const { selectLanguageChoice } = languageSlice.selectors;

export const storedLanguage = storedSlice(languageSlice.reducer, {
  fields: ['choice'],
  migrations: [],
  isValid: ({ choice }) => [null, ...LANGUAGES].some((known) => known === choice),
  disposable: true,
});
