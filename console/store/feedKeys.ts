import type { FeedKey, FeedKeyInput, FeedKeyList, NewFeedKey } from '#domain/api/feed';
import { api } from './api';

export const { useFeedKeysQuery, useCreateFeedKeyMutation, useRevokeFeedKeyMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    feedKeys: build.query<FeedKey[], void>({
      query: () => 'operator/feed-keys',
      transformResponse: ({ keys }: FeedKeyList) => keys,
      providesTags: ['FeedKeys'],
    }),
    createFeedKey: build.mutation<NewFeedKey, FeedKeyInput>({
      query: (body) => ({ url: 'operator/feed-keys', method: 'POST', body, version: null }),
      invalidatesTags: ['FeedKeys'],
    }),
    revokeFeedKey: build.mutation<void, string>({
      query: (id) => ({ url: `operator/feed-keys/${id}`, method: 'DELETE', version: null }),
      invalidatesTags: ['FeedKeys'],
    }),
  }),
});
