import type { Operator } from '#domain/api/operators';
import { api } from './api';

export const { useMeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Operator, void>({ query: () => 'operator/me', providesTags: ['Me'] }),
  }),
});
