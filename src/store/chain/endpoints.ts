import type { Chain } from '#domain/api/chain';
import { api } from '../api/api';

export const chainApi = api.injectEndpoints({
  endpoints: (build) => ({ chain: build.query<Chain, void>({ query: () => ({ url: '/chain' }) }) }),
});
