import { createSlice } from '@reduxjs/toolkit';
import type { Turn } from '#domain/api/tickets';
import { accountLeft } from '../session/slice';
import { visitsApi } from './endpoints';

export interface HeardTurn {
  turn: Turn;
  /** When it was asked for, by the phone's clock. A reply may have waited while the app was suspended. */
  at: number;
  /** The latest read gave this. Otherwise it failed, or the store could no longer say. */
  isLatest: boolean;
}

interface TurnsState {
  /** By ticket id. */
  heard: Partial<Record<string, HeardTurn>>;
  askedAt: number;
}

const initialState: TurnsState = { heard: {}, askedAt: 0 };

const { tickets } = visitsApi.endpoints;

function outdate({ heard }: TurnsState): void {
  for (const turn of Object.values(heard)) turn!.isLatest = false;
}

/** Each ticket's last known place in the line. It is never stored, since it would be wrong by the next launch. */
export const turnsSlice = createSlice({
  name: 'turns',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => initialState)
      .addMatcher(tickets.matchPending, (state, { meta }) => void (state.askedAt = meta.startedTimeStamp))
      .addMatcher(tickets.matchRejected, (state, { meta }) => (meta.condition ? undefined : outdate(state)))
      .addMatcher(tickets.matchFulfilled, (state, { payload }) => {
        outdate(state);
        for (const { id, turn } of payload) if (turn) state.heard[id] = { turn, at: state.askedAt, isLatest: true };
      }),
  selectors: { selectHeardTurns: (state) => state.heard },
});

export const { selectHeardTurns } = turnsSlice.selectors;
