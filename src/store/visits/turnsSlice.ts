import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Turn, TurnList } from '#domain/api/tickets';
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
  /** By endpoint, since both the list of tickets and the poll of turns bring them. */
  askedAt: Partial<Record<string, number>>;
  /** When the read that `heard` follows was asked for. */
  heardAt: number;
}

const initialState: TurnsState = { heard: {}, askedAt: {}, heardAt: 0 };

const { tickets, turns } = visitsApi.endpoints;

/** A read that a later one has overtaken says nothing. */
function hear(state: TurnsState, { endpointName }: { endpointName: string }, given: TurnList['turns']): void {
  const at = state.askedAt[endpointName] ?? 0;
  if (at < state.heardAt) return;
  state.heardAt = at;
  for (const turn of Object.values(state.heard)) turn!.isLatest = false;
  for (const { ticketId, turn } of given) state.heard[ticketId] = { turn, at, isLatest: true };
}

/** Each ticket's last known place in the line. It is never stored, since it would be wrong by the next launch. */
export const turnsSlice = createSlice({
  name: 'turns',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => initialState)
      .addMatcher(isAnyOf(tickets.matchPending, turns.matchPending), (state, { meta }) => {
        state.askedAt[meta.arg.endpointName] = meta.startedTimeStamp;
        // The phone's clock may have been set back.
        state.heardAt = Math.min(state.heardAt, meta.startedTimeStamp);
      })
      .addMatcher(isAnyOf(tickets.matchRejected, turns.matchRejected), (state, { meta }) => {
        if (!meta.condition) hear(state, meta.arg, []);
      })
      .addMatcher(turns.matchFulfilled, (state, { payload, meta }) => hear(state, meta.arg, payload.turns))
      .addMatcher(tickets.matchFulfilled, (state, { payload, meta }) => {
        const given = payload.flatMap(({ id, turn }) => (turn ? { ticketId: id, turn } : []));
        hear(state, meta.arg, given);
      }),
  selectors: { selectHeardTurns: (state) => state.heard },
});

export const { selectHeardTurns } = turnsSlice.selectors;
