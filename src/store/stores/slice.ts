import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import type { Holiday } from '#domain/api/chain';
import type { Store } from '#domain/api/stores';
import type { Holidays } from '#domain/openHours';
import type { CountsByStore, Moment, StoreCount, StoreStop } from '../../utils/places/wait';
import { storesApi } from './endpoints';

/** A list as the server last sent it, and when, by the phone's clock. */
export interface Copy<Item> {
  data: readonly Item[];
  loadedAt: number;
}

interface StoresState {
  list: Copy<Store> | null;
  holidays: Copy<Holiday> | null;
  live: Copy<StoreCount> | null;
  stopped: Copy<StoreStop> | null;
}

/** An unchanged list keeps its identity, so it is not sorted, clustered or stored again. */
function refreshed<Item>(known: Copy<Item> | null, data: readonly Item[], loadedAt: number): Copy<Item> {
  return { data: known && isEqual(known.data, data) ? known.data : data, loadedAt };
}

export const storesSlice = createSlice({
  name: 'stores',
  initialState: { list: null, holidays: null, live: null, stopped: null } as StoresState,
  reducers: {
    // A reply that has already arrived is newer than anything on the device.
    copiesRestored: (state, { payload }: PayloadAction<StoresState>) => ({
      ...payload,
      ...pickBy(current(state)),
    }),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(storesApi.endpoints.stores.matchFulfilled, (state, { payload, meta }) => {
        const { list, holidays, ...others } = current(state);
        const at = meta.fulfilledTimeStamp;
        return {
          ...others,
          list: refreshed(list, payload.stores, at),
          holidays: refreshed(holidays, payload.holidays, at),
        };
      })
      .addMatcher(storesApi.endpoints.live.matchFulfilled, (state, { payload, meta }) => {
        const { live, stopped, ...others } = current(state);
        const at = meta.fulfilledTimeStamp;
        return { ...others, live: refreshed(live, payload.live, at), stopped: refreshed(stopped, payload.stopped, at) };
      }),
  selectors: {
    selectStoreCopy: (state) => state.list,
    selectHolidayCopy: (state) => state.holidays,
    selectHolidays: createSelector(
      (state: StoresState) => state.holidays?.data,
      (holidays): Holidays => new Set(holidays?.map(({ date }) => date)),
    ),
    selectLiveCopy: (state) => state.live,
    selectStoppedCopy: (state) => state.stopped,
    selectStopsByStore: createSelector(
      (state: StoresState) => state.stopped?.data,
      (stops): Moment['stops'] => keyBy(stops, 'storeId'),
    ),
    selectCountsByStore: createSelector(
      (state: StoresState) => state.live?.data,
      (counts): CountsByStore | undefined => counts && keyBy(counts, 'storeId'),
    ),
  },
});

export const { copiesRestored } = storesSlice.actions;
export const {
  selectStoreCopy,
  selectHolidayCopy,
  selectHolidays,
  selectLiveCopy,
  selectCountsByStore,
  selectStoppedCopy,
  selectStopsByStore,
} = storesSlice.selectors;
