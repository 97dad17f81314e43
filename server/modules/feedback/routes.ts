import { z } from 'zod';
import { IdParams } from '#domain/api/common';
import { CommentHiding, CommentPage, CommentsParams, CommentsQuery, Feedback } from '#domain/api/satisfaction';
import type { Module } from '../../context.ts';
import { unversioned } from '../../versions.ts';
import { FeedbackService } from './service.ts';

export const feedbackRoutes: Module = (app, { use, actorOf }) => {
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
    ({ params, operator }) => feedback.ofStore(params.id, operator),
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

  app.put(
    '/operator/stores/:id/feedback/:month/hidden',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Hide a comment from the store's staff, or restore it. Its scores still count.",
        ...unversioned('A comment is hidden or not, and the request says which it is to be'),
        params: CommentsParams,
        body: CommentHiding,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await feedback.setHidden(actorOf(request), request.params.id, request.params.month, request.body);
      return reply.code(204).send();
    },
  );
};
