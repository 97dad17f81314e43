import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  id: string;
  message: string;
  tone: 'good' | 'bad';
  /** What it is news of. */
  subject: string;
}

export const toasts = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (toast: Omit<Toast, 'id'>) => ({ payload: { id: nanoid(), ...toast } }),
      // Bad news stays until it is dismissed, or there is later news of its subject. Good news gives way to any.
      reducer: (state, { payload }: PayloadAction<Toast>) => [
        ...state.filter(({ tone, subject }) => tone === 'bad' && subject !== payload.subject),
        payload,
      ],
    },
    toastDismissed: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
    subjectSettled: (state, { payload }: PayloadAction<string>) => state.filter(({ subject }) => subject !== payload),
  },
});

export const { toastShown, toastDismissed, subjectSettled } = toasts.actions;
