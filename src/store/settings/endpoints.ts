import type { Profile, ProfileUpdate } from '#domain/api/me';
import type { StationList } from '#domain/api/stations';
import { api } from '../api/api';
import { NEEDS_ACCOUNT } from '../api/baseQuery';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Not a cached query: the settings slice is the one copy, and `syncProfile` orders the reads and writes.
    readProfile: build.mutation<Profile, void>({ query: () => ({ url: '/me' }), extraOptions: NEEDS_ACCOUNT }),
    writeProfile: build.mutation<Profile, ProfileUpdate>({
      query: (body) => ({ url: '/me', method: 'PUT', body }),
      extraOptions: NEEDS_ACCOUNT,
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
      extraOptions: NEEDS_ACCOUNT,
    }),
    searchStations: build.query<StationList, string>({ query: (q) => ({ url: '/stations', params: { q } }) }),
  }),
});

export const { useLazySearchStationsQuery } = profileApi;
