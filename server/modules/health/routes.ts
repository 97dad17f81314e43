import { z } from 'zod';
import type { Module } from '../../context.ts';

export const healthRoutes: Module = (app, { changes }) => {
  app.get(
    '/healthz',
    {
      // A load balancer must never take a refusal for ill health.
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether the server can serve', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      // Proves that the database answered within the last second, at no cost for each phone that asks.
      await changes.revisions();
      return { status: 'ok' as const };
    },
  );
};
