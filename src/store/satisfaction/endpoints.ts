import keyBy from 'lodash/keyBy';
import type { Satisfaction, SatisfactionQuery } from '#domain/api/satisfaction';
import { api } from '../api/api';

export type VerdictsByStore = Partial<Record<string, Satisfaction['stores'][number]>>;

export const EVERYONE: Required<SatisfactionQuery> = { gender: '', ageBand: '', style: '' };

export const { satisfaction } = api.injectEndpoints({
  endpoints: (build) => ({
    satisfaction: build.query<VerdictsByStore, Required<SatisfactionQuery>>({
      query: (params) => ({ url: '/satisfaction', params }),
      transformResponse: ({ stores }: Satisfaction) => Object.freeze(keyBy(stores, 'storeId')),
      structuralSharing: false,
      keepUnusedDataFor: 600,
    }),
  }),
}).endpoints;
