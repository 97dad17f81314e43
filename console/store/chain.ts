import { useMemo } from 'react';
import type { ChainSettings, ChainUpdate, HolidayList, HolidayUpdate, OperatorHoliday } from '#domain/api/chain';
import type { Holidays } from '#domain/openHours';
import { HOUR_MS } from '#domain/time';
import { api, type Versioned } from './api';

const chainApi = api.injectEndpoints({
  endpoints: (build) => ({
    chain: build.query<ChainSettings, void>({
      query: () => 'operator/chain',
      providesTags: ['Stores'],
      keepUnusedDataFor: 0,
    }),
    saveChain: build.mutation<ChainSettings, Versioned<ChainUpdate>>({
      query: ({ version, ...body }) => ({ url: 'operator/chain', method: 'PUT', body, version }),
      invalidatesTags: ['Stores'],
    }),
    holidays: build.query<OperatorHoliday[], void>({
      query: () => 'operator/holidays',
      transformResponse: ({ holidays }: HolidayList) => holidays,
      providesTags: ['Stores'],
    }),
    saveHoliday: build.mutation<OperatorHoliday, Versioned<HolidayUpdate & { date: string }>>({
      query: ({ date, version, ...body }) => ({ url: `operator/holidays/${date}`, method: 'PUT', body, version }),
      invalidatesTags: ['Stores'],
    }),
    removeHoliday: build.mutation<void, Versioned<{ date: string }>>({
      query: ({ date, version }) => ({ url: `operator/holidays/${date}`, method: 'DELETE', version }),
      invalidatesTags: ['Stores'],
    }),
  }),
});

export const {
  useChainQuery,
  useSaveChainMutation,
  useHolidaysQuery,
  useSaveHolidayMutation,
  useRemoveHolidayMutation,
} = chainApi;

export function useHolidays(): Holidays {
  // A desk stays open for weeks.
  const { data } = useHolidaysQuery(undefined, { pollingInterval: HOUR_MS });
  return useMemo(() => new Set(data?.map(({ date }) => date)), [data]);
}
