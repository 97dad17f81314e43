import { IdParams } from '#domain/api/common';
import { OperatorStore, OperatorStoreList, StoreInput, StoreList, StoreUpdate } from '#domain/api/stores';
import { prebuilt } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { StoreDirectory } from './directory.ts';
import { createStore, findStore, updateStore } from './service.ts';
import { operatorStore, publicStore } from './views.ts';

export const storeRoutes: Module = (app, context) => {
  const { db, clock, writes, actorOf } = context;
  const directory = context.use(StoreDirectory);

  app.get(
    '/stores',
    { config: { access: 'public' }, schema: { summary: 'Every active store', response: { 200: StoreList } } },
    prebuilt(context, {
      topics: ['stores'],
      followsCalendar: true,
      build: async (): Promise<StoreList> => ({
        stores: (await directory.get()).active.map((store) => publicStore(store, clock.now())),
      }),
    }),
  );

  app.get(
    '/operator/stores',
    {
      config: { access: 'operator' },
      schema: { summary: 'Every store for an admin, and their own for staff', response: { 200: OperatorStoreList } },
      // Checking thousands of stores against the schema again would hold up every other request.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ operator }) => ({
      stores: (await directory.get()).all
        .filter((store) => operator.role === 'admin' || operator.storeIds.includes(store.id))
        .map((store) => operatorStore(store, clock.now())),
    }),
  );

  app.get(
    '/operator/stores/:id',
    { config: { access: 'admin' }, schema: { summary: 'A store', params: IdParams, response: { 200: OperatorStore } } },
    async ({ params }) => operatorStore(await findStore(db, params.id), clock.now()),
  );

  app.post(
    '/operator/stores',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a store',
        description: 'Refusals: 409 `code_taken`; 422 `unknown_time_zone`.',
        body: StoreInput,
        response: { 201: OperatorStore },
      },
    },
    async (request, reply) => {
      const actor = actorOf(request);
      const store = await writes.commit(actor, ['stores'], (tx) => createStore(tx, request.body, actor));
      reply.code(201);
      return operatorStore(store, clock.now());
    },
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
    async (request) => {
      const { params, body } = request;
      const actor = actorOf(request);
      const store = await writes.commit(actor, ['stores'], (tx) => updateStore(tx, params.id, body, actor));
      return operatorStore(store, clock.now());
    },
  );
};
