import type { Overview } from '#domain/api/overview';
import { api } from './api';

export const { useOverviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    overview: build.query<Overview, void>({ query: () => 'operator/overview', providesTags: ['Stores', 'Me', 'Desk'] }),
  }),
});
