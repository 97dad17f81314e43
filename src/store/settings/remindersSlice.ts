import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlannedReminder } from '../../utils/reminder';
import { accountErased, accountLeft } from '../session/slice';

/** Stands for a uid while nobody is signed in. */
export const NO_ACCOUNT = '';

export interface RemindersState {
  reminder: PlannedReminder | null;
  /** The last reminder that each uid was given. It outlasts a sign-out, or an overdue one would come again. */
  reminded: Partial<Record<string, PlannedReminder>>;
}

const initialState: RemindersState = { reminder: null, reminded: {} };

/** Which cut reminder is planned, and which have been given. */
export const remindersSlice = createSlice({
  name: 'reminders',
  reducerPath: 'settings',
  initialState,
  reducers: {
    reminderPlanned(state, { payload }: PayloadAction<PlannedReminder | null>) {
      state.reminder = payload;
    },
    reminderGiven(state, { payload }: PayloadAction<{ uid: string; reminder: PlannedReminder }>) {
      state.reminded[payload.uid] = payload.reminder;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, (state, { payload: { uid, reason } }) => {
        state.reminder = null;
        delete state.reminded[NO_ACCOUNT];
        if (reason === 'deleted') delete state.reminded[uid];
      })
      .addCase(accountErased, (state, { payload: uid }) => {
        delete state.reminded[uid];
      }),
  selectors: {
    selectPlannedReminder: (state) => state.reminder,
    selectGivenReminders: (state) => state.reminded,
  },
});

export const { reminderPlanned, reminderGiven } = remindersSlice.actions;
export const { selectPlannedReminder, selectGivenReminders } = remindersSlice.selectors;
