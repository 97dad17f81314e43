import type { Forecast } from '#domain/api/waits';
import { api } from '../api/api';

export interface ForecastDay {
  storeId: string;
  weekday: number;
  /** Only part of the cache key: the eight weeks move on at the store's midnight. */
  today: string;
}

export const { forecast } = api.injectEndpoints({
  endpoints: (build) => ({
    forecast: build.query<Forecast, ForecastDay>({
      query: ({ storeId, weekday }) => ({ url: `/stores/${storeId}/forecast`, params: { weekday } }),
      keepUnusedDataFor: 600,
    }),
  }),
}).endpoints;
