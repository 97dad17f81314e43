import { refusalOf } from '#domain/api/failure';
import type { FeedKey, FeedKeyInput, FeedKeyList, NewFeedKey } from '#domain/api/feed';
import type { Outcome } from '../utils/failure';
import { api, type Write } from './api';

const revocation = (id: string): Write => ({ url: `operator/feed-keys/${id}`, method: 'DELETE', version: null });

export const { useFeedKeysQuery, useCreateFeedKeyMutation, useRevokeFeedKeyMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    feedKeys: build.query<FeedKey[], void>({
      query: () => 'operator/feed-keys',
      transformResponse: ({ keys }: FeedKeyList) => keys,
      providesTags: ['FeedKeys'],
    }),
    createFeedKey: build.mutation<NewFeedKey, FeedKeyInput>({
      async queryFn(body, _api, _options, send) {
        const create = async (): Promise<Outcome<NewFeedKey>> =>
          (await send({ url: 'operator/feed-keys', method: 'POST', body, version: null })) as Outcome<NewFeedKey>;
        const first = await create();
        // The key went with a lost reply, and the server keeps no copy. Nobody holds it, so another takes its place.
        const lost = refusalOf(first.error, 'key_already_made');
        return lost && !(await send(revocation(lost.values.id))).error ? create() : first;
      },
      invalidatesTags: ['FeedKeys'],
    }),
    revokeFeedKey: build.mutation<void, string>({
      query: revocation,
      invalidatesTags: ['FeedKeys'],
    }),
  }),
});
