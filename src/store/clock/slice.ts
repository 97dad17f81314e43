import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storedSlice } from '../persistence/storedSlice';

const DRIFT_WORTH_NOTING_MS = 2000;

const clockSlice = createSlice({
  name: 'clock',
  /** The server's clock less the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    /** A reply was stamped at some point of its round trip, so it only bounds the offset. A slow one moves nothing. */
    serverClockHeard(state, { payload: { leastMs, mostMs } }: PayloadAction<{ leastMs: number; mostMs: number }>) {
      const driftMs = Math.max(leastMs - state.offsetMs, state.offsetMs - mostMs);
      if (driftMs > DRIFT_WORTH_NOTING_MS) state.offsetMs = leastMs;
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
