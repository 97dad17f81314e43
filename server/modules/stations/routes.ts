import { StationList, StationQuery } from '#domain/api/stations';
import type { Module } from '../../context.ts';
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
    async (request) => ({ stations: await search(request.query.q), attribution: context.geocoder.attribution }),
  );
};
