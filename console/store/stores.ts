import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExportFormat } from '#domain/api/imports';
import type { OperatorStore, OperatorStoreList, StoreChange, StoreUpdate } from '#domain/api/stores';
import type { Language } from '#domain/languages';
import { api, type Versioned } from './api';

export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    stores: build.query<OperatorStore[], void>({
      query: () => 'operator/stores',
      transformResponse: ({ stores }: OperatorStoreList) => stores,
      providesTags: ['Stores', 'Me'],
    }),
    store: build.query<OperatorStore, string>({
      query: (id) => `operator/stores/${encodeURIComponent(id)}`,
      providesTags: ['Stores'],
      // An editor always starts from the current version.
      keepUnusedDataFor: 0,
    }),
    createStore: build.mutation<OperatorStore, StoreChange>({
      query: (body) => ({ url: 'operator/stores', method: 'POST', body, version: null }),
      invalidatesTags: ['Stores'],
    }),
    updateStore: build.mutation<OperatorStore, Versioned<StoreUpdate & { id: string }>>({
      query: ({ id, version, ...body }) => ({ url: `operator/stores/${id}`, method: 'PUT', body, version }),
      invalidatesTags: ['Stores'],
    }),
    /** Gives an object URL, since a file cannot be kept in the store. */
    exportTable: build.mutation<string, { name: string; format: ExportFormat; lang?: Language }>({
      query: ({ name, ...params }) => ({
        url: `operator/exports/${name}`,
        params,
        responseHandler: async (reply) => (reply.ok ? URL.createObjectURL(await reply.blob()) : reply.json()),
      }),
    }),
  }),
});

export const { useStoresQuery, useStoreQuery, useCreateStoreMutation, useUpdateStoreMutation, useExportTableMutation } =
  storesApi;

export interface StoreListView {
  query: string;
  status: 'all' | 'active' | 'inactive';
  page: number;
  sort?: string;
  descending?: boolean;
}

/** Where the operator was in the list, kept while they edit a store. */
export const storeList = createSlice({
  name: 'storeList',
  initialState: { query: '', status: 'all', page: 0 } as StoreListView,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<StoreListView>>) => ({ ...state, page: 0, ...payload }),
  },
});
