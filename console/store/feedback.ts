import type { CommentHiding, CommentPage, Feedback } from '#domain/api/satisfaction';
import { api } from './api';

type StoreMonth = { storeId: string; month: string };

export const { useFeedbackQuery, useMoreCommentsInfiniteQuery, useHideCommentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    feedback: build.query<Feedback, string>({
      query: (storeId) => `operator/stores/${storeId}/feedback`,
      providesTags: ['Feedback'],
    }),
    /** The pages after the first, which comes with the feedback. */
    moreComments: build.infiniteQuery<CommentPage, StoreMonth, number>({
      query: ({ queryArg: { storeId, month }, pageParam }) =>
        `operator/stores/${storeId}/feedback/${month}/comments?page=${pageParam}`,
      infiniteQueryOptions: { initialPageParam: 2, getNextPageParam: ({ nextPage }) => nextPage },
      providesTags: ['Feedback'],
      keepUnusedDataFor: 0,
    }),
    hideComment: build.mutation<unknown, StoreMonth & CommentHiding>({
      query: ({ storeId, month, ...body }) => ({
        url: `operator/stores/${storeId}/feedback/${month}/hidden`,
        method: 'PUT',
        body,
        version: null,
      }),
      invalidatesTags: ['Feedback'],
    }),
  }),
});
