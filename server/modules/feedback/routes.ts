import { IdParams } from '#domain/api/common';
import { Feedback } from '#domain/api/satisfaction';
import type { Module } from '../../context.ts';
import { Refusal } from '../../refusals.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { feedbackFor } from './feedback.ts';

export const feedbackRoutes: Module = (app, { db, clock, use }) => {
  const directory = use(StoreDirectory);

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
      if (!store) throw new Refusal('not_found', { what: 'store' });
      return feedbackFor(db, store, clock.now());
    },
  );
};
