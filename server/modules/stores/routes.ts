import { IdempotencyHeaders, IdParams } from '#domain/api/common';
import { OperatorStore, OperatorStoreList, StoreInput, StoreList, StoreUpdate } from '#domain/api/stores';
import type { Module } from '../../context.ts';
import { sharedUntilChanged } from '../../http/sharedReplies.ts';
import { unversioned } from '../../versions.ts';
import { StoreService } from './service.ts';

export const storeRoutes: Module = (app, context) => {
  const { actorOf } = context;
  const stores = context.use(StoreService);

  app.get(
    '/stores',
    { config: { access: 'public' }, schema: { summary: 'Every active store', response: { 200: StoreList } } },
    sharedUntilChanged(context, { topics: ['stores'], followsCalendar: true, build: () => stores.listActive() }),
  );

  app.get(
    '/operator/stores',
    {
      config: { access: 'operator' },
      schema: { summary: 'Every store for an admin, and their own for staff', response: { 200: OperatorStoreList } },
    },
    ({ operator }) => stores.listFor(operator),
  );

  app.get(
    '/operator/stores/:id',
    { config: { access: 'admin' }, schema: { summary: 'A store', params: IdParams, response: { 200: OperatorStore } } },
    ({ params }) => stores.get(params.id),
  );

  app.post(
    '/operator/stores',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a store',
        ...unversioned('A code that is taken is refused'),
        description: 'Refusals: 409 `code_taken`; 422 `unknown_time_zone`.',
        headers: IdempotencyHeaders,
        body: StoreInput,
        response: { 201: OperatorStore },
      },
    },
    async (request, reply) => reply.code(201).send(await stores.create(actorOf(request), request.body)),
  );

  app.put(
    '/operator/stores/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Change a store',
        description: 'Refusals: 409 `store_changed`, `code_taken`, `code_fixed`; 422 `unknown_time_zone`.',
        params: IdParams,
        body: StoreUpdate,
        response: { 200: OperatorStore },
      },
    },
    (request) => stores.update(actorOf(request), request.params.id, request.body),
  );
};
