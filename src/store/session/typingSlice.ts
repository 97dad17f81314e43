import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft, signedIn } from './slice';

interface TypingState {
  email: string | null;
  barcode: string;
  /** The edited fields of the Me form. */
  settings: Record<string, unknown>;
}

const initialState: TypingState = { email: null, barcode: '', settings: {} };

/** What has been entered and not yet sent. It is kept here because every screen mounts anew after an error. */
export const typingSlice = createSlice({
  name: 'typing',
  initialState,
  reducers: {
    typed: (state, { payload }: PayloadAction<Partial<TypingState>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => ({ ...state, email: null }))
      .addCase(accountLeft, (state, { payload: reason }) => (reason === 'signedOut' ? initialState : state)),
  selectors: {
    selectTypedEmail: (state) => state.email,
    selectTypedBarcode: (state) => state.barcode,
    selectTypedSettings: (state) => state.settings,
  },
});

export const { typed } = typingSlice.actions;
export const { selectTypedEmail, selectTypedBarcode, selectTypedSettings } = typingSlice.selectors;
