import { z } from 'zod';
import type { Module } from '../../context.ts';
import { HealthService } from './service.ts';

export const healthRoutes: Module = (app, { use }) => {
  const health = use(HealthService);
  app.get(
    '/healthz',
    {
      // A load balancer must never take a refusal for ill health.
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether the server can serve', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await health.requireReady();
      return { status: 'ok' as const };
    },
  );
};
