import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Features add their endpoints with `injectEndpoints`, and their tags with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
