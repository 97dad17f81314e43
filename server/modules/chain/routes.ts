import { z } from 'zod';
import { Chain, ChainSettings, ChainUpdate, HolidayList, HolidayParams } from '#domain/api/chain';
import type { Module } from '../../context.ts';
import { sharedUntilChanged } from '../../http/sharedReplies.ts';
import { ChainService } from './service.ts';

/** Room for both policies in every language, or a whole calendar. */
const bodyLimit = 1024 * 1024;
const config = { access: 'admin' } as const;

export const chainRoutes: Module = (app, context) => {
  const { actorOf } = context;
  const chain = context.use(ChainService);

  app.get(
    '/chain',
    {
      config: { access: 'public', servesOldApps: true },
      schema: { summary: "The chain's name, contact and habits", response: { 200: Chain } },
    },
    sharedUntilChanged(context, { topics: ['stores'], build: () => chain.publicSettings() }),
  );

  app.get(
    '/operator/chain',
    { config, schema: { summary: "The chain's settings", response: { 200: ChainSettings } } },
    () => chain.settings(),
  );

  app.put(
    '/operator/chain',
    {
      config,
      bodyLimit,
      schema: {
        summary: "Change the chain's settings",
        description: 'Refusals: 409 `chain_changed`.',
        body: ChainUpdate,
        response: { 200: ChainSettings },
      },
    },
    (request) => chain.update(actorOf(request), request.body),
  );

  app.get(
    '/operator/holidays',
    { config: { access: 'operator' }, schema: { summary: 'The holiday calendar', response: { 200: HolidayList } } },
    async () => ({ holidays: await chain.holidays() }),
  );

  app.post(
    '/operator/holidays',
    {
      config,
      bodyLimit,
      schema: { summary: 'Add or rename holidays', body: HolidayList, response: { 200: HolidayList } },
    },
    async (request) => ({ holidays: await chain.addHolidays(actorOf(request), request.body.holidays) }),
  );

  app.delete(
    '/operator/holidays/:date',
    { config, schema: { summary: 'Remove a holiday', params: HolidayParams, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await chain.removeHoliday(actorOf(request), request.params.date);
      return reply.code(204).send();
    },
  );
};
