import { IdParams } from '#domain/api/common';
import { Forecast, ForecastQuery, LiveCount, LiveList, Outlook } from '#domain/api/waits';
import type { Module } from '../../context.ts';
import { withEtag } from '../../http/etags.ts';
import { sharedReply } from '../../http/sharedReplies.ts';
import { ForecastService } from './forecast.service.ts';
import { LiveService } from './live.service.ts';
import { OutlookService } from './outlook.service.ts';

export const waitRoutes: Module = (app, { use }) => {
  const [live, forecasts, outlooks] = [use(LiveService), use(ForecastService), use(OutlookService)];

  app.get(
    '/live',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The latest count of every active store, and each stop of entry',
        response: { 200: LiveList },
      },
    },
    sharedReply({ revisionOf: () => live.listRevision(), build: () => live.list() }),
  );

  app.get(
    '/stores/:id/live',
    {
      config: { access: 'public' },
      schema: { summary: "A store's latest count", params: IdParams, response: { 200: LiveCount } },
    },
    ({ params }) => live.at(params.id),
  );

  app.get(
    '/stores/:id/forecast',
    {
      config: { access: 'public' },
      onSend: withEtag,
      schema: {
        summary: 'Expected people waiting in each open half hour of a weekday',
        params: IdParams,
        querystring: ForecastQuery,
        response: { 200: Forecast },
      },
    },
    ({ params, query }) => forecasts.forecast(params.id, Number(query.weekday)),
  );

  app.get(
    '/stores/:id/outlook',
    {
      config: { access: 'public' },
      onSend: withEtag,
      schema: {
        summary: 'Expected people waiting in the next two hours',
        params: IdParams,
        response: { 200: Outlook },
      },
    },
    ({ params }) => outlooks.at(params.id),
  );
};
