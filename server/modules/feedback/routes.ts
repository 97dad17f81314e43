import { IdParams } from '#domain/api/common';
import { CommentPage, CommentsParams, CommentsQuery, Feedback } from '#domain/api/satisfaction';
import type { Module } from '../../context.ts';
import { FeedbackService } from './service.ts';

export const feedbackRoutes: Module = (app, { use }) => {
  const feedback = use(FeedbackService);

  app.get(
    '/operator/stores/:id/feedback',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: 'Mean scores and the first anonymous comments, for finished months with five people or more',
        params: IdParams,
        response: { 200: Feedback },
      },
    },
    ({ params }) => feedback.ofStore(params.id),
  );

  app.get(
    '/operator/stores/:id/feedback/:month/comments',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: "A page of a month's comments, shuffled",
        params: CommentsParams,
        querystring: CommentsQuery,
        response: { 200: CommentPage },
      },
    },
    ({ params, query }) => feedback.comments(params.id, params.month, query.page),
  );
};
