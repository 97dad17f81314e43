import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { StationList, StationQuery } from '#domain/api/stations';
import type { Module } from '../../context.ts';
import { withEtag } from '../../http/etags.ts';
import { invalidField } from '../../refusals.ts';
import { StationService } from './service.ts';

export const stationRoutes: Module = (app, { use }) => {
  const stations = use(StationService);

  app.get(
    '/stations',
    {
      config: { access: 'public', rateLimit: { max: app.rates.stationSearches } },
      // HEAD would have a count of its own.
      exposeHeadRoute: false,
      // Fastify passes on a value that it cannot decode as literal "%8F%61" text.
      preValidation: async ({ url }) => {
        if (isError(attempt(decodeURIComponent, url)))
          throw invalidField('q', 'Is not percent-encoded UTF-8', { reason: 'not_text' });
      },
      onSend: withEtag,
      schema: {
        summary: 'Find a station by name',
        description: 'Railway stations come first. Call it when a search is submitted, never as the user types.',
        querystring: StationQuery,
        response: { 200: StationList },
      },
    },
    ({ query }) => stations.search(query.q),
  );
};
