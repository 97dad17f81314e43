import { z } from 'zod';
import { IdParams } from '#domain/api/common';
import { ChainEntryInput, EntryInput, EntryList } from '#domain/api/entry';
import { DeskView, LiveInput } from '#domain/api/waits';
import type { Module } from '../../context.ts';
import { unversioned } from '../../versions.ts';
import { DeskService } from './desk.service.ts';
import { EntryService } from './entry.service.ts';

export const deskRoutes: Module = (app, { use, actorOf }) => {
  const [desk, entry] = [use(DeskService), use(EntryService)];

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
    ({ params }) => desk.view(params.id),
  );

  app.put(
    '/operator/stores/:id/live',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: 'Enter the count, the stylists at work, or both',
        description: "`cutting` alone leaves the count and its age. A ticket machine's own count is only confirmed.",
        ...unversioned('A count says what is so now, whatever was there before'),
        params: IdParams,
        body: LiveInput,
        response: { 200: DeskView },
      },
    },
    ({ params, body }) => desk.enter(params.id, body),
  );

  app.put(
    '/operator/stores/:id/entry',
    {
      config: { access: 'storeStaff' },
      schema: {
        summary: "Pause, end or reopen a store's entry for today",
        description: 'Refusals: 409 `record_changed`.',
        params: IdParams,
        body: EntryInput,
        response: { 200: DeskView },
      },
    },
    (request) => desk.setEntry(actorOf(request), request.params.id, request.body),
  );

  app.get(
    '/operator/entry',
    { config: { access: 'admin' }, schema: { summary: "The stores' entry today", response: { 200: EntryList } } },
    () => entry.list(),
  );

  app.put(
    '/operator/entry',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Pause, end or reopen the entry of many stores',
        description: 'All change, or none. Refusals: 404 `not_found`; 409 `record_changed`.',
        body: ChainEntryInput,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await entry.set(actorOf(request), request.body);
      return reply.code(204).send();
    },
  );
};
