import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { forgetBadLine, lineIsBack, NEVER_ARRIVED, type Setback } from '../api/deliver';
import { accountFoundWhole, accountLeft, deletionStarted } from './slice';

/** What is known about a deletion that has not gone through. */
export const deletionSlice = createSlice({
  name: 'deletion',
  initialState: { setback: null as Setback | null },
  reducers: {
    deletionSetBack(state, { payload }: PayloadAction<{ setback: Setback }>) {
      state.setback = payload.setback;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountFoundWhole, (state) => {
        if (state.setback?.fate === 'unconfirmed') state.setback = NEVER_ARRIVED;
      })
      .addMatcher(isAnyOf(accountLeft, deletionStarted), () => ({ setback: null }))
      .addMatcher(lineIsBack, (state) => forgetBadLine(state.setback)),
  selectors: { selectDeletionSetback: (state) => state.setback },
});

export const { deletionSetBack } = deletionSlice.actions;
export const { selectDeletionSetback } = deletionSlice.selectors;
