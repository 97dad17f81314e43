import type { AuditFilter, AuditLog, AuditPeople } from '#domain/api/audit';
import { api } from './api';

export const { useActivityInfiniteQuery, useActivityPeopleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    activity: build.infiniteQuery<AuditLog, AuditFilter, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
      query: ({ queryArg, pageParam }) => ({
        url: 'operator/audit',
        params: { ...queryArg, before: pageParam ?? undefined },
      }),
      keepUnusedDataFor: 0,
    }),
    activityPeople: build.query<AuditPeople, void>({ query: () => 'operator/audit/people', keepUnusedDataFor: 0 }),
  }),
});
