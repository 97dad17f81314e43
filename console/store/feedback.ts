import type { CommentPage, Feedback } from '#domain/api/satisfaction';
import { api } from './api';

export const { useFeedbackQuery, useMoreCommentsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    feedback: build.query<Feedback, string>({ query: (storeId) => `operator/stores/${storeId}/feedback` }),
    /** The pages after the first, which comes with the feedback. */
    moreComments: build.infiniteQuery<CommentPage, { storeId: string; month: string }, number>({
      query: ({ queryArg: { storeId, month }, pageParam }) =>
        `operator/stores/${storeId}/feedback/${month}/comments?page=${pageParam}`,
      infiniteQueryOptions: { initialPageParam: 2, getNextPageParam: ({ nextPage }) => nextPage },
      keepUnusedDataFor: 0,
    }),
  }),
});
