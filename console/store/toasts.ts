import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  id: string;
  message: string;
  tone: 'good' | 'bad';
}

export const toasts = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (message: string, tone: Toast['tone'] = 'good') => ({ payload: { id: nanoid(), message, tone } }),
      // Bad news stays until it is dismissed; good news gives way to the next.
      reducer: (state, { payload }: PayloadAction<Toast>) => [
        ...state.filter(({ tone, message }) => tone === 'bad' && message !== payload.message),
        payload,
      ],
    },
    toastDismissed: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
});

export const { toastShown, toastDismissed } = toasts.actions;
