import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { StationList, StationQuery } from '#domain/api/stations';
import { HOUR_MS } from '#domain/time';
import { cached } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { invalidField } from '../../refusals.ts';
import { searchKey, stationSearch } from './service.ts';

export const stationRoutes: Module = (app, context) => {
  const { clock, geocoder } = context;
  const search = stationSearch(context);

  app.get(
    '/stations',
    {
      config: { access: 'public' },
      // Fastify passes on a value that it cannot decode as literal "%8F%61" text.
      preValidation: async ({ url }) => {
        if (isError(attempt(decodeURIComponent, url))) throw invalidField('q', 'Is not percent-encoded UTF-8');
      },
      schema: {
        summary: 'Find a station by name',
        description: 'Railway stations come first. Call it when a search is submitted, never as the user types.',
        querystring: StationQuery,
        response: { 200: StationList },
      },
    },
    cached<unknown, { q: string }>(async ({ query: { q } }) => ({
      key: searchKey(q),
      version: Math.floor(clock.now() / HOUR_MS),
      build: async (): Promise<StationList> => ({ stations: await search(q), attribution: geocoder.attribution }),
    })),
  );
};
