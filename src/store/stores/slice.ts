import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { Store } from '#domain/api/stores';
import { storesApi, type StoreCount } from './endpoints';

/** A list as the server last sent it, and when, by the phone's clock. */
export interface Copy<Item> {
  data: readonly Item[];
  loadedAt: number;
}

interface StoresState {
  list: Copy<Store> | null;
  live: Copy<StoreCount> | null;
}

/** An unchanged list keeps its identity, so it is not sorted, clustered or stored again. */
function refreshed<Item>(known: Copy<Item> | null, data: readonly Item[], loadedAt: number): Copy<Item> {
  return { data: known && isEqual(known.data, data) ? known.data : data, loadedAt };
}

export const storesSlice = createSlice({
  name: 'stores',
  initialState: { list: null, live: null } as StoresState,
  reducers: {
    // A reply that has already arrived is newer than anything on the device.
    copiesRestored: (state, { payload }: PayloadAction<StoresState>) => {
      const { list, live } = current(state);
      return { list: list ?? payload.list, live: live ?? payload.live };
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(storesApi.endpoints.stores.matchFulfilled, (state, { payload, meta }) => {
        const { list, live } = current(state);
        return { list: refreshed(list, payload, meta.fulfilledTimeStamp), live };
      })
      .addMatcher(storesApi.endpoints.live.matchFulfilled, (state, { payload, meta }) => {
        const { list, live } = current(state);
        return { list, live: refreshed(live, payload, meta.fulfilledTimeStamp) };
      }),
  selectors: {
    selectStoreCopy: (state) => state.list,
    selectLiveCopy: (state) => state.live,
    selectCountsByStore: createSelector(
      (state: StoresState) => state.live?.data,
      (counts): Partial<Record<string, StoreCount>> | undefined => counts && keyBy(counts, 'storeId'),
    ),
  },
});

export const { copiesRestored } = storesSlice.actions;
export const { selectStoreCopy, selectLiveCopy, selectCountsByStore } = storesSlice.selectors;
