import { Satisfaction, SatisfactionQuery } from '#domain/api/satisfaction';
import { MINUTE_MS } from '#domain/time';
import { repeatWhileOpen } from '../../background.ts';
import { cached } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { SatisfactionService } from './service.ts';

/** Grading otherwise waits for a request, and the first one after a quiet night would wait for the whole backlog. */
const CATCH_UP_MS = 10 * MINUTE_MS;

export const satisfactionRoutes: Module = (app, { use }) => {
  const satisfaction = use(SatisfactionService);
  repeatWhileOpen(app, CATCH_UP_MS, () => satisfaction.faces({}));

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
    // A change to a store outdates hundreds of lists, and each takes megabytes while it is built.
    cached<unknown, SatisfactionQuery>(({ query }) => satisfaction.faces(query), oneAtATime()),
  );
};
