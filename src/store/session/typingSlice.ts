import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setBy, type SetBy } from './setBy';
import { accountEntered, accountErased, accountLeft, signedIn } from './slice';

interface Typing {
  email: string | null;
  barcode: string;
  /** The edited fields of the Me form. */
  settings: Record<string, unknown>;
}

interface TypingState extends Typing {
  setBy: SetBy<Pick<Typing, 'settings'>>;
}

const initialState: TypingState = { email: null, barcode: '', settings: {}, setBy: {} };

/** What has been entered and not yet sent. It is kept here because every screen mounts anew after an error. */
export const typingSlice = createSlice({
  name: 'typing',
  initialState,
  reducers: {
    typed: (state, { payload }: PayloadAction<Partial<Typing>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => ({ ...state, email: null }))
      .addCase(accountEntered, (state, { payload: uid }) => {
        state.settings = { ...state.setBy[uid]?.settings, ...state.settings };
        delete state.setBy[uid];
      })
      .addCase(accountErased, (state, { payload: uid }) => void delete state.setBy[uid])
      .addCase(accountLeft, (state, { payload }) => ({
        ...initialState,
        setBy: setBy(state.setBy, payload, { settings: state.settings }),
      })),
  selectors: {
    selectTypedEmail: (state) => state.email,
    selectTypedBarcode: (state) => state.barcode,
    selectTypedSettings: (state) => state.settings,
  },
});

export const { typed } = typingSlice.actions;
export const { selectTypedEmail, selectTypedBarcode, selectTypedSettings } = typingSlice.selectors;
