import type { ChainEntryInput, EntryInput, EntryList } from '#domain/api/entry';
import type { DeskView } from '#domain/api/waits';
import { api, type Versioned } from './api';
import { deskViewReplied } from './desk';

const entryApi = api.injectEndpoints({
  endpoints: (build) => ({
    setEntry: build.mutation<DeskView, Versioned<EntryInput> & { storeId: string }>({
      query: ({ storeId, version, ...body }) => ({
        url: `operator/stores/${storeId}/entry`,
        method: 'PUT',
        body,
        version,
      }),
      async onQueryStarted({ storeId }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) dispatch(deskViewReplied(storeId, reply.data));
      },
      invalidatesTags: ['Desk'],
    }),
    chainEntry: build.query<EntryList, void>({
      query: () => 'operator/entry',
      providesTags: ['Desk'],
      keepUnusedDataFor: 0,
    }),
    setChainEntry: build.mutation<void, Versioned<ChainEntryInput>>({
      query: ({ version, ...body }) => ({ url: 'operator/entry', method: 'PUT', body, version }),
      invalidatesTags: ['Desk'],
    }),
  }),
});

export const { useSetEntryMutation, useChainEntryQuery, useSetChainEntryMutation } = entryApi;
