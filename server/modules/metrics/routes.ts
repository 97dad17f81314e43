import { hash, timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '#domain/time';
import type { Module } from '../../context.ts';
import { bearerOf } from '../../http/access.ts';
import { routeOf } from '../../http/logging.ts';
import { Refusal } from '../../refusals.ts';
import { MetricsService } from './service.ts';

const digestOf = (token: string): Buffer => hash('sha256', token, 'buffer');

/** Without a token nothing is counted, and there is no route. */
export const metricsRoutes =
  (token: string | undefined): Module =>
  (app, { use }) => {
    if (!token) return;
    const metrics = use(MetricsService);

    app.addHook('onResponse', (request, reply, done) => {
      metrics.countRequest(routeOf(request), reply.statusCode, reply.elapsedTime / SECOND_MS);
      done();
    });

    app.get(
      '/metrics',
      {
        config: { access: 'public', rateLimit: false },
        schema: { hide: true },
        async onRequest(request) {
          if (!timingSafeEqual(digestOf(bearerOf(request)), digestOf(token))) throw new Refusal('unauthenticated');
        },
      },
      async (_request, reply) => reply.type(metrics.contentType).send(await metrics.scrape()),
    );
  };
