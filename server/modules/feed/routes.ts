import { z } from 'zod';
import { IdParams } from '#domain/api/common';
import { FeedBatch, FeedKeyInput, FeedKeyList, FeedReceipt, NewFeedKey } from '#domain/api/feed';
import type { Module } from '../../context.ts';
import { unversioned } from '../../versions.ts';
import { FeedKeyService } from './keys.service.ts';
import { FeedQueue } from './queue.service.ts';
import { FeedReceiver } from './receive.service.ts';
import { FeedService } from './service.ts';

/** Room for the most events, and the codes of a whole chain. */
const BATCH_LIMIT_BYTES = 512 * 1024;

export const feedRoutes: Module = (app, { use, actorOf }) => {
  const [feed, keys, queue, receiver] = [use(FeedService), use(FeedKeyService), use(FeedQueue), use(FeedReceiver)];

  app.post(
    '/feed/events',
    {
      // One key may speak for every store of the chain, from one address. The queue has limits of its own.
      config: { access: 'feed', rateLimit: false },
      bodyLimit: BATCH_LIMIT_BYTES,
      onRequest: ({ feedKey }) => queue.awaitRoom(feedKey),
      schema: {
        summary: "Report tickets, and that a store's machine is working",
        description: 'Refusals: 503 `feed_busy`. After any 5xx, send the batch again.',
        body: FeedBatch,
        response: { 200: FeedReceipt },
      },
    },
    ({ feedKey, body }) => receiver.receive(feedKey, body),
  );

  app.get(
    '/operator/feed-keys',
    { config: { access: 'admin' }, schema: { summary: 'The feed keys in force', response: { 200: FeedKeyList } } },
    () => keys.list(),
  );

  app.post(
    '/operator/feed-keys',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Make a feed key, which is shown only here',
        ...unversioned('It replaces nothing'),
        body: FeedKeyInput,
        response: { 201: NewFeedKey },
      },
    },
    async (request, reply) => {
      const made = await keys.create(actorOf(request), request.body);
      return reply.code(201).header('cache-control', 'no-store').send(made);
    },
  );

  app.delete(
    '/operator/feed-keys/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revoke a feed key',
        ...unversioned('A key never changes, and cannot come back'),
        params: IdParams,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await keys.revoke(actorOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/operator/stores/:id/feed',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Disconnect a store until it next reports a ticket',
        ...unversioned('It sets no value, and the next ticket ends it'),
        params: IdParams,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await feed.disconnect(actorOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
};
