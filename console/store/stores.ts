import type { OperatorStore, OperatorStoreList, StoreInput, StoreUpdate } from '#domain/api/stores';
import { api } from './api';

export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    stores: build.query<OperatorStore[], void>({
      query: () => 'operator/stores',
      transformResponse: ({ stores }: OperatorStoreList) => stores,
      providesTags: ['Stores', 'Me'],
    }),
    store: build.query<OperatorStore, string>({
      query: (id) => `operator/stores/${encodeURIComponent(id)}`,
      // An editor always starts from the current version.
      keepUnusedDataFor: 0,
    }),
    createStore: build.mutation<OperatorStore, StoreInput>({
      query: (body) => ({ url: 'operator/stores', method: 'POST', body }),
      invalidatesTags: ['Stores'],
    }),
    updateStore: build.mutation<OperatorStore, StoreUpdate & { id: string }>({
      query: ({ id, ...body }) => ({ url: `operator/stores/${id}`, method: 'PUT', body }),
      invalidatesTags: ['Stores'],
    }),
  }),
});

export const { useStoresQuery, useStoreQuery, useCreateStoreMutation, useUpdateStoreMutation } = storesApi;
