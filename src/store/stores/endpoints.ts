import type { Store, StoreList } from '#domain/api/stores';
import type { LiveList } from '#domain/api/waits';
import { api } from '../api/api';

export type StoreCount = LiveList['live'][number];

// Freezing the list itself stops Immer from freezing thousands of stores one object at a time, and the slice does the
// comparing that structural sharing would.
export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    stores: build.query<readonly Store[], void>({
      query: () => ({ url: '/stores' }),
      transformResponse: ({ stores }: StoreList) => Object.freeze(stores),
      structuralSharing: false,
      keepUnusedDataFor: 600,
    }),
    live: build.query<readonly StoreCount[], void>({
      query: () => ({ url: '/live' }),
      transformResponse: ({ live }: LiveList) => Object.freeze(live),
      structuralSharing: false,
    }),
  }),
});
