import { IdParams } from '#domain/api/common';
import { Feedback } from '#domain/api/satisfaction';
import type { Module } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { feedbackFor } from './feedback.ts';

export const feedbackRoutes: Module = (app, { db, clock, directory }) => {
  app.get(
    '/operator/stores/:id/feedback',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: 'Mean scores and anonymous comments, for finished months with five people or more',
        params: IdParams,
        response: { 200: Feedback },
      },
    },
    async ({ params }) => {
      const store = (await directory.get()).byId.get(params.id.toLowerCase());
      if (!store) throw notFound('Store');
      return feedbackFor(db, store, clock.now());
    },
  );
};
