import type { AuditLog } from '#domain/api/audit';
import { api } from './api';

export const { useActivityInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    activity: build.infiniteQuery<AuditLog, void, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
      query: ({ pageParam }) => ({ url: 'operator/audit', params: { before: pageParam ?? undefined } }),
      keepUnusedDataFor: 0,
    }),
  }),
});
