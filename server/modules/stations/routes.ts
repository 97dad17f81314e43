import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { StationList, StationQuery } from '#domain/api/stations';
import type { Module } from '../../context.ts';
import { invalidField } from '../../http/errors.ts';
import { stationSearch } from './service.ts';

export const stationRoutes: Module = (app, context) => {
  const search = stationSearch(context);

  app.get(
    '/stations',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find a station by name',
        description: 'Railway stations come first. Call it when a search is submitted, never as the user types.',
        querystring: StationQuery,
        response: { 200: StationList },
      },
    },
    async ({ url, query }) => {
      // Fastify passes on a value that it cannot decode as literal "%8F%61" text.
      if (isError(attempt(decodeURIComponent, url))) throw invalidField('q', 'Is not percent-encoded UTF-8');
      return { stations: await search(query.q), attribution: context.geocoder.attribution };
    },
  );
};
