import type { Holiday } from '#domain/api/chain';
import type { Store, StoreList } from '#domain/api/stores';
import type { LiveList, Outlook } from '#domain/api/waits';
import type { StoreCount, StoreStop } from '../../utils/places/wait';
import { api } from '../api/api';

// Freezing the list itself stops Immer from freezing thousands of stores one object at a time, and the slice does the
// comparing that structural sharing would.
export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    stores: build.query<{ stores: readonly Store[]; holidays: readonly Holiday[] }, void>({
      query: () => ({ url: '/stores' }),
      transformResponse: ({ stores, holidays }: StoreList) => ({ stores: Object.freeze(stores), holidays }),
      structuralSharing: false,
      keepUnusedDataFor: 600,
    }),
    live: build.query<{ live: readonly StoreCount[]; stopped: readonly StoreStop[] }, void>({
      query: () => ({ url: '/live' }),
      transformResponse: ({ live, stopped }: LiveList) => ({ live: Object.freeze(live), stopped }),
      structuralSharing: false,
    }),
    outlook: build.query<Outlook, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/outlook` }),
      // Kept any longer, it would stand in for the newer count that the map has just shown.
      keepUnusedDataFor: 5,
    }),
  }),
});
