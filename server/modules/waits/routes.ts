import { IdParams } from '#domain/api/common';
import { Forecast, ForecastQuery, LiveCount, LiveInput, LiveList } from '#domain/api/waits';
import { cached } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { activeStore, StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { forecaster, todayAt } from './forecasts.ts';
import { recordLiveCount } from './live.ts';
import { LiveBoard } from './liveBoard.ts';

export const waitRoutes: Module = (app, { db, clock, changes, use }) => {
  const directory = use(StoreDirectory);
  const board = new LiveBoard(db, clock);
  const forecastFor = forecaster(db);

  app.get(
    '/live',
    {
      config: { access: 'public' },
      schema: { summary: 'The latest count of every active store that has one', response: { 200: LiveList } },
    },
    cached(async () => {
      const { revision, active } = await directory.get();
      const { serial, byStore } = await board.get();
      const build = (): LiveList => ({ live: active.flatMap(({ id }) => byStore.get(id) ?? []) });
      return { key: '', version: `${revision} ${serial}`, build };
    }),
  );

  app.get(
    '/stores/:id/live',
    {
      config: { access: 'public' },
      schema: { summary: "A store's latest count", params: IdParams, response: { 200: LiveCount } },
    },
    cached<{ id: string }, unknown>(async ({ params }) => {
      const { id } = activeStore(await directory.get(), params.id);
      const count = (await board.get()).byStore.get(id);
      return {
        key: id,
        version: count,
        build: (): LiveCount => ({
          waiting: count?.waiting ?? null,
          updatedAt: count?.updatedAt ?? null,
          cutting: null,
          minutes: null,
        }),
      };
    }),
  );

  app.get(
    '/stores/:id/forecast',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Expected people waiting in each open half hour of a weekday',
        params: IdParams,
        querystring: ForecastQuery,
        response: { 200: Forecast },
      },
    },
    cached<{ id: string }, { weekday: string }>(async ({ params, query: { weekday } }) => {
      const store = activeStore(await directory.get(), params.id);
      const { samples } = await changes.revisions();
      const today = todayAt(store, clock.now());
      // Live counts only touch today, which no forecast uses, unless the clock has been set back.
      const version = `${today} ${store.version} ${store.updatedAt.getTime()} ${samples} ${clock.jumps}`;
      return { key: store.id + weekday, version, build: () => forecastFor(store, today, Number(weekday), version) };
    }),
  );

  app.put(
    '/operator/stores/:id/live',
    {
      config: { access: 'storeStaff' },
      schema: { summary: 'Enter the count', params: IdParams, body: LiveInput, response: { 200: LiveCount } },
    },
    async ({ params, body }) => {
      // A store that another process has only just added is not in the directory yet.
      const store = (await directory.get()).byId.get(params.id) ?? (await findStore(db, params.id));
      const count = await recordLiveCount(db, store, body, clock.now());
      board.noteWrite();
      return count;
    },
  );
};
