import { IdParams } from '#domain/api/common';
import { DeskView, Forecast, ForecastQuery, LiveCount, LiveInput, LiveList, Outlook } from '#domain/api/waits';
import type { Module } from '../../context.ts';
import { withEtag } from '../../http/etags.ts';
import { sharedReply } from '../../http/sharedReplies.ts';
import { unversioned } from '../../versions.ts';
import { ForecastService } from './forecast.service.ts';
import { LiveService } from './live.service.ts';
import { OutlookService } from './outlook.service.ts';

export const waitRoutes: Module = (app, { use }) => {
  const [live, forecasts, outlooks] = [use(LiveService), use(ForecastService), use(OutlookService)];

  app.get(
    '/live',
    {
      config: { access: 'public' },
      schema: { summary: 'The latest count of every active store that has one', response: { 200: LiveList } },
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

  app.get(
    '/operator/stores/:id/live',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: 'What customers see, and the state of the feed',
        params: IdParams,
        response: { 200: DeskView },
      },
    },
    ({ params }) => live.desk(params.id),
  );

  app.put(
    '/operator/stores/:id/live',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: 'Enter the count',
        ...unversioned('A count says what is so now, whatever was there before'),
        params: IdParams,
        body: LiveInput,
        response: { 200: DeskView },
      },
    },
    ({ params, body }) => live.enter(params.id, body),
  );
};
