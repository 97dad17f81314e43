import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { LiveCount, LiveInput, LiveList } from '#domain/api/waits';
import { SECOND_MS } from '#domain/time';
import { failureMessage } from '../utils/failure';
import { api, type Services } from './api';
import type { RootState } from './createStore';
import { accountChanged } from './session';

/** Short, so that staff learn of a lost entry while they are still at the desk. */
const ENTRY_TIMEOUT_MS = 6 * SECOND_MS;

export const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    allCounts: build.query<LiveList, void>({ query: () => 'live' }),
    count: build.query<LiveCount, string>({
      query: (storeId) => `stores/${storeId}/live`,
      // A slow poll must not undo the entry that was accepted while it travelled.
      merge: (known, polled) => ((polled.updatedAt ?? '') < (known.updatedAt ?? '') ? known : polled),
      keepUnusedDataFor: 0,
    }),
    sendCount: build.mutation<LiveCount, LiveInput & { storeId: string }>({
      query: ({ storeId, ...body }) => ({
        url: `operator/stores/${storeId}/live`,
        method: 'PUT',
        body,
        timeout: ENTRY_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useAllCountsQuery, useCountQuery } = deskApi;

/** A count that the server has not accepted yet. */
export interface Entry {
  waiting: number;
  sequence: number;
  /** Why it did not arrive. Absent while it is on its way. */
  problem?: string;
}

interface Desk {
  id: string;
  lastSequence: number;
  entries: Partial<Record<string, Entry>>;
}

export const desk = createSlice({
  name: 'desk',
  initialState: (): Desk => ({ id: crypto.randomUUID(), lastSequence: 0, entries: {} }),
  reducers: {
    entered(state, { payload }: PayloadAction<{ storeId: string; waiting: number }>) {
      state.entries[payload.storeId] = { waiting: payload.waiting, sequence: ++state.lastSequence };
    },
    arrived(state, { payload: storeId }: PayloadAction<string>) {
      delete state.entries[storeId];
    },
    lost(state, { payload }: PayloadAction<{ storeId: string; problem: string }>) {
      const entry = state.entries[payload.storeId];
      if (entry) entry.problem = payload.problem;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, (state) => ({ ...state, entries: {} })),
});

/**
 * Sends one request at a time, and then only the latest of the taps made meanwhile. A request that timed out may
 * still reach the server late, so each carries its sequence, by which the server drops it.
 * Resolves to the entry that was lost, if one was.
 */
export function enterCount(
  storeId: string,
  waiting: number,
): ThunkAction<Promise<Entry | undefined>, RootState, Services, UnknownAction> {
  return async (dispatch, getState) => {
    const latest = (): Entry | undefined => getState().desk.entries[storeId];
    const before = latest();
    dispatch(desk.actions.entered({ storeId, waiting }));
    if (before && !before.problem) return undefined;

    for (let entry = latest(); entry && !entry.problem; entry = latest()) {
      const { data, error } = await dispatch(
        deskApi.endpoints.sendCount.initiate(
          { storeId, waiting: entry.waiting, entry: { desk: getState().desk.id, sequence: entry.sequence } },
          { track: false },
        ),
      );
      if (data) dispatch(deskApi.util.updateQueryData('count', storeId, () => data));
      if (latest()?.sequence !== entry.sequence) continue;
      dispatch(data ? desk.actions.arrived(storeId) : desk.actions.lost({ storeId, problem: failureMessage(error) }));
    }
    return latest();
  };
}
