import { z } from 'zod';
import {
  Chain,
  ChainSettings,
  ChainUpdate,
  HolidayList,
  HolidayParams,
  HolidaysInput,
  HolidayUpdate,
  NewHolidayParams,
  OperatorHoliday,
} from '#domain/api/chain';
import { VersionQuery } from '#domain/api/common';
import type { Module } from '../../context.ts';
import { sharedUntilChanged } from '../../http/sharedReplies.ts';
import { unversioned } from '../../versions.ts';
import { HolidayService } from './holidays.service.ts';
import { ChainService } from './service.ts';

/** Room for both policies in every language, or a whole calendar. */
const bodyLimit = 1024 * 1024;
const config = { access: 'admin' } as const;

export const chainRoutes: Module = (app, context) => {
  const { actorOf } = context;
  const chain = context.use(ChainService);
  const holidays = context.use(HolidayService);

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
    () => holidays.list(),
  );

  app.post(
    '/operator/holidays',
    {
      config,
      bodyLimit,
      schema: {
        summary: 'Add or rename holidays',
        ...unversioned('It is for programs that keep the whole calendar, and a blank `name` erases none'),
        body: HolidaysInput,
        response: { 200: HolidayList },
      },
    },
    (request) => holidays.addMany(actorOf(request), request.body.holidays),
  );

  app.put(
    '/operator/holidays/:date',
    {
      config,
      schema: {
        summary: 'Add or rename one holiday',
        params: NewHolidayParams,
        body: HolidayUpdate,
        response: { 200: OperatorHoliday },
      },
    },
    (request) => holidays.save(actorOf(request), request.params.date, request.body),
  );

  app.delete(
    '/operator/holidays/:date',
    {
      config,
      schema: {
        summary: 'Remove a holiday',
        params: HolidayParams,
        querystring: VersionQuery,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await holidays.remove(actorOf(request), request.params.date, request.query.version);
      return reply.code(204).send();
    },
  );
};
