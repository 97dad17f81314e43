import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storedSlice } from '../persistence/storedSlice';

const DRIFT_WORTH_NOTING_MS = 2000;

/** A reply was stamped at some point of its round trip, so it only bounds the offset. A slow one shows no drift. */
export const hasDrifted = (offsetMs: number, { leastMs, mostMs }: { leastMs: number; mostMs: number }): boolean =>
  Math.max(leastMs - offsetMs, offsetMs - mostMs) > DRIFT_WORTH_NOTING_MS;

const clockSlice = createSlice({
  name: 'clock',
  /** The server's clock less the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetFound: (_state, { payload: offsetMs }: PayloadAction<number>) => ({ offsetMs }),
  },
  selectors: { selectClockOffset: (state) => state.offsetMs },
});

export const { clockOffsetFound } = clockSlice.actions;
export const { selectClockOffset } = clockSlice.selectors;

export const storedClock = storedSlice(clockSlice.reducer, {
  fields: ['offsetMs'],
  migrations: [],
  isValid: (data) => Number.isFinite(data.offsetMs),
  disposable: true,
});
