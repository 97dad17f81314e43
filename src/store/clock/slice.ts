import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storedSlice } from '../persistence/storedSlice';

// A smaller difference is only the time that a reply took to arrive.
const DRIFT_WORTH_NOTING_MS = 2000;

const clockSlice = createSlice({
  name: 'clock',
  /** The server's clock less the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    serverClockHeard(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) > DRIFT_WORTH_NOTING_MS) state.offsetMs = offsetMs;
    },
  },
  selectors: { selectClockOffset: (state) => state.offsetMs },
});

export const { serverClockHeard } = clockSlice.actions;
export const { selectClockOffset } = clockSlice.selectors;

export const storedClock = storedSlice(clockSlice.reducer, {
  fields: ['offsetMs'],
  migrations: [],
  isValid: (data) => Number.isFinite(data.offsetMs),
  disposable: true,
});
