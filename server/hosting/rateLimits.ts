import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { IncomingMessage } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Api } from '../context.ts';
import { Refusal } from '../refusals.ts';

/** Station searches share one turn a second across the whole chain, so one address must not take them all. */
export const STATION_SEARCHES_PER_MINUTE = 30;
const CALLERS_REMEMBERED = 50_000;

/** Counts a request, and gives the seconds that its caller has to wait: 0 while they are within the limit. */
type Counter = (caller: string) => number;

/** Synchronous, unlike the rate-limit plugin's, so that cached replies can be counted without entering Fastify. */
function countPerMinute(max: number): Counter {
  const windows = new LRUCache<string, { endsAtMs: number; count: number }>({ max: CALLERS_REMEMBERED });
  return (caller) => {
    const now = performance.now();
    let window = windows.get(caller);
    if (!window || window.endsAtMs <= now) windows.set(caller, (window = { endsAtMs: now + MINUTE_MS, count: 0 }));
    window.count += 1;
    return window.count > max ? Math.ceil((window.endsAtMs - now) / SECOND_MS) : 0;
  };
}

function limitBy(callerOf: (request: FastifyRequest) => string, count: Counter): onRequestHookHandler {
  return (request, reply, done) => {
    const seconds = count(callerOf(request));
    if (seconds === 0) return done();
    reply.header('retry-after', seconds);
    done(new Refusal('rate_limited', { seconds }));
  };
}

/**
 * Signed-in requests count against their account, so customers on one shop's Wi-Fi never use up each other's share.
 * Public ones count against their address. Each process counts for itself. The result counts a public request that
 * bypasses the hooks, and tells whether it is within the limit.
 */
export function limitRates(app: Api, perMinute: { account: number; address: number }, proxies: string[]): void {
  const isProxy = proxyAddr.compile(proxies);
  const addressOf = (request: IncomingMessage): string => {
    const address = proxyAddr(request, isProxy) ?? '';
    // One subscriber has a whole IPv6 subnet.
    return address.includes(':') ? normalizeIP(address) : address;
  };
  const countAddress = countPerMinute(perMinute.address);
  const byAddress = limitBy(({ raw }) => addressOf(raw), countAddress);
  const stationSearches = limitBy(({ raw }) => addressOf(raw), countPerMinute(STATION_SEARCHES_PER_MINUTE));
  const byAccount = limitBy(({ user, operator }) => user?.authId ?? operator.email, countPerMinute(perMinute.account));

  app.addHook('onRoute', (route) => {
    // A load balancer must never take a refusal for ill health.
    if (route.url === '/healthz') return;
    const isPublic = (route.config?.access ?? 'public') === 'public';
    const limit = route.url === '/stations' ? stationSearches : isPublic ? byAddress : byAccount;
    // After the route's guard, which has found the account by then.
    route.onRequest = [route.onRequest ?? [], limit].flat();
  });
}
