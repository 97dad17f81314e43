import { z } from 'zod';
import type { Module } from '../../context.ts';

export const healthRoutes: Module = (app, { changes }) => {
  app.get(
    '/healthz',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server can serve', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async (_request, reply) => {
      // Proves that the database answered within the last second, at no cost for each phone that asks.
      await changes.revisions();
      reply.header('cache-control', 'no-store');
      return { status: 'ok' as const };
    },
  );
};
