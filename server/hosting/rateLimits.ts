import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { MINUTE_MS } from '#domain/time';
import type { Api } from '../context.ts';
import { ApiError } from '../http/errors.ts';

/** Station searches share one turn a second across the whole chain, so one address must not take them all. */
export const STATION_SEARCHES_PER_MINUTE = 30;
const CALLERS_REMEMBERED = 50_000;

const accountOf = ({ user, operator }: FastifyRequest): string => user?.authId ?? operator.email;

/**
 * Signed-in requests count against their account, so customers on one shop's Wi-Fi never use up each other's share.
 * Public ones count against their address. Each process counts for itself.
 */
export async function limitRates(app: Api, perMinute: { account: number; address: number }): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
  const limiter = (options: RateLimitOptions): onRequestHookHandler =>
    app.rateLimit({ cache: CALLERS_REMEMBERED, ...options }) as onRequestHookHandler;
  const byAccount = limiter({ max: perMinute.account, keyGenerator: accountOf });
  const byAddress = limiter({ max: perMinute.address });
  const stationSearches = limiter({ max: STATION_SEARCHES_PER_MINUTE });

  app.addHook('onRoute', (route) => {
    // A load balancer must never take a refusal for ill health.
    if (route.url === '/healthz') return;
    const isPublic = (route.config?.access ?? 'public') === 'public';
    const limit = route.url === '/stations' ? stationSearches : isPublic ? byAddress : byAccount;
    // After the route's guard, which has found the account by then.
    route.onRequest = [route.onRequest ?? [], limit].flat();
  });
}
