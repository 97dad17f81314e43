import type { Forecast, ForecastSlot } from '#domain/api/waits';
import { api } from '../api/api';

export const { useForecastQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // `today` is only part of the cache key: the eight weeks move on at the store's midnight.
    forecast: build.query<ForecastSlot[], { storeId: string; weekday: number; today: string }>({
      query: ({ storeId, weekday }) => ({ url: `/stores/${storeId}/forecast`, params: { weekday } }),
      transformResponse: ({ slots }: Forecast) => slots,
      keepUnusedDataFor: 600,
    }),
  }),
});
