import { Satisfaction, SatisfactionQuery } from '#domain/api/satisfaction';
import type { Module } from '../../context.ts';
import { sharedReply } from '../../http/sharedReplies.ts';
import { filterIndex } from './grades.ts';
import { SatisfactionService } from './service.ts';

export const satisfactionRoutes: Module = (app, { use }) => {
  const satisfaction = use(SatisfactionService);

  app.get(
    '/satisfaction',
    {
      config: { access: 'public' },
      schema: {
        summary: "Each active store's face, from the last 180 days of matching answers",
        querystring: SatisfactionQuery,
        response: { 200: Satisfaction },
      },
      preValidation({ query }: { query: { ageBand?: string } }, _reply, done) {
        // A plus sign that was not percent-encoded arrives as a space.
        if (query.ageBand === '70 ') query.ageBand = '70+';
        done();
      },
    },
    sharedReply<SatisfactionQuery>({
      keyOf: (query) => String(filterIndex(query)),
      revisionOf: (query) => satisfaction.facesRevision(query),
      build: (query) => satisfaction.faces(query),
    }),
  );
};
