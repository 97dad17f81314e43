import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { toFailure, type Failure } from '#domain/api/failure';
import type { DeskView, LiveInput, LiveList } from '#domain/api/waits';
import { SECOND_MS } from '#domain/time';
import { api, type Services } from './api';
import type { RootState } from './createStore';
import { subjectSettled } from './toasts';

/** Short, so that staff learn of a lost entry while they are still at the desk. */
const ENTRY_TIMEOUT_MS = 6 * SECOND_MS;

/** `asOf` is by this page's own clock. */
type DatedView = DeskView & { asOf: number };

export const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    allCounts: build.query<LiveList, void>({ query: () => 'live' }),
    deskView: build.query<DatedView, string>({
      async queryFn(storeId, _api, _options, send) {
        const asOf = performance.now();
        const { data, error } = await send(`operator/stores/${storeId}/live`);
        return error ? { error } : { data: { ...(data as DeskView), asOf } };
      },
      // A slow poll must not undo the entry that was accepted while it travelled.
      merge: (known, polled) => (polled.asOf < known.asOf ? known : polled),
      providesTags: ['Desk'],
      keepUnusedDataFor: 0,
    }),
    disconnectStore: build.mutation<void, string>({
      query: (storeId) => ({ url: `operator/stores/${storeId}/feed`, method: 'DELETE', version: null }),
      invalidatesTags: ['Desk'],
    }),
    sendCount: build.mutation<DeskView, LiveInput & { storeId: string }>({
      query: ({ storeId, ...body }) => ({
        url: `operator/stores/${storeId}/live`,
        method: 'PUT',
        body,
        version: null,
        timeout: ENTRY_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useAllCountsQuery, useDeskViewQuery, useDisconnectStoreMutation } = deskApi;

export type Count = Pick<LiveInput, 'waiting' | 'cutting'>;

/** A count that the server has not accepted yet. */
export interface Entry extends Count {
  sequence: number;
  /** Why it did not arrive. Absent while it is on its way. */
  problem?: Failure;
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
    entered(state, { payload: { storeId, waiting, cutting } }: PayloadAction<Count & { storeId: string }>) {
      state.entries[storeId] = {
        waiting,
        cutting: cutting ?? state.entries[storeId]?.cutting,
        sequence: ++state.lastSequence,
      };
    },
    arrived(state, { payload: storeId }: PayloadAction<string>) {
      delete state.entries[storeId];
    },
    lost(state, { payload }: PayloadAction<{ storeId: string; problem: Failure }>) {
      const entry = state.entries[payload.storeId];
      if (entry) entry.problem = payload.problem;
    },
  },
});

export const deskSubject = (storeId: string): string => `desk ${storeId}`;

/**
 * Sends one request at a time, and then only the latest of the taps made meanwhile. A request that timed out may
 * still reach the server late, so each carries its sequence, by which the server drops it.
 * Resolves to the entry that was lost, if one was.
 */
export function enterCount(
  storeId: string,
  count: Count,
): ThunkAction<Promise<Entry | undefined>, RootState, Services, UnknownAction> {
  return async (dispatch, getState) => {
    const latest = (): Entry | undefined => getState().desk.entries[storeId];
    const before = latest();
    dispatch(desk.actions.entered({ storeId, ...count }));
    if (before && !before.problem) return undefined;

    for (let entry = latest(); entry && !entry.problem; entry = latest()) {
      const { data, error } = await dispatch(
        deskApi.endpoints.sendCount.initiate(
          {
            storeId,
            waiting: entry.waiting,
            cutting: entry.cutting,
            entry: { desk: getState().desk.id, sequence: entry.sequence },
          },
          { track: false },
        ),
      );
      if (data)
        dispatch(deskApi.util.updateQueryData('deskView', storeId, () => ({ ...data, asOf: performance.now() })));
      if (latest()?.sequence !== entry.sequence) continue;
      dispatch(data ? desk.actions.arrived(storeId) : desk.actions.lost({ storeId, problem: toFailure(error) }));
      if (data) dispatch(subjectSettled(deskSubject(storeId)));
    }
    return latest();
  };
}
