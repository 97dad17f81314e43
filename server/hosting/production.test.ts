import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it, vi } from 'vitest';
import { send } from '../../test/demo/index.ts';
import type { Module } from '../context.ts';
import { DEFAULT_RATES } from '../http/server.ts';
import { describeApi } from '../testing/describeApi.ts';
import { productionEnvironment } from '../testing/production.ts';
import { startReportCollector } from '../testing/serverProcess.ts';
import type { TestApi } from '../testing/testApi.ts';
import { productionOptions } from './production.ts';
import { readSettings } from './settings.ts';
import { PAGE_ROUTE } from './webApps.ts';

const dist = mkdtempSync(join(tmpdir(), 'salon-dist-'));
mkdirSync(join(dist, 'app/assets'), { recursive: true });
writeFileSync(join(dist, 'app/index.html'), '<title>App</title>');
writeFileSync(join(dist, 'app/assets/main-1a2b.js'), 'start()');
writeFileSync(join(dist, 'app/assets/main-1a2b.js.gz'), gzipSync('start()'));
writeFileSync(join(dist, 'outside.txt'), 'not for the public');
afterAll(() => rmSync(dist, { recursive: true }));

const FEED_KEY = `feed_${'Ab3-_'.repeat(8)}xyz`;
const SECRETS = [
  FEED_KEY,
  'kim@example.com',
  'kim%40example.com',
  'SECRET-OOB',
  'eyJhbGciOi',
  'TK01-20270115-7',
  '203.0.113.9',
];

const failingRoute: Module = (app) =>
  void app.get('/fail/:email', PAGE_ROUTE, () => {
    throw new Error(
      `Broke on key ${FEED_KEY} for ` +
        'kim@example.com with eyJhbGciOi.eyJzdWIiOi.c2ln and TK01-20270115-7 ' +
        'at link=https%3A%2F%2Fsalon.example%2F%3FoobCode%3DSECRET-OOB%26email%3Dkim%40example.com',
    );
  });

async function inProduction(api: TestApi, settings: Record<string, string> = {}) {
  const options = productionOptions(readSettings(productionEnvironment(settings)), dist);
  const log: string[] = [];
  const logger = { ...(options.fastify!.logger as object), stream: { write: (line: string) => log.push(line) } };
  const server = await api.secondProcess({
    ...options,
    fastify: { ...options.fastify, logger },
    modules: [...options.modules!, failingRoute],
    dependencies: () => ({ geocoder: { scope: 'test', attribution: '', search: async () => [] } }),
  });
  return Object.assign(server, { log });
}

async function statuses(count: number, request: (index: number) => Promise<{ status: number }>) {
  const seen = [];
  for (let index = 0; index < count; index++) seen.push((await request(index)).status);
  return seen;
}

const from = (address: string) => ({ 'x-forwarded-for': address });

describeApi('production', (api) => {
  it("keeps one customer on a shop's Wi-Fi from using up the others' requests", async () => {
    const server = await inProduction(api, { RATE_LIMIT_PER_ACCOUNT: '3', RATE_LIMIT_PER_ADDRESS: '3' });
    const shop = from('203.0.113.9');
    const kim = server.as('kim@example.com');
    expect(await statuses(4, () => kim.get('/me', shop))).toEqual([200, 200, 200, 429]);
    expect(await statuses(8, (n) => server.as(`c${n}@example.com`).get('/me', shop))).toEqual(Array(8).fill(200));
    expect((await server.anonymous.get('/stores', shop)).status).toBe(200);

    const refusal = await kim.get('/stamps', from('198.51.100.1'));
    expect(refusal.body.error.code).toBe('rate_limited');
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts public requests by the address that the proxy saw, not one that the caller claims', async () => {
    const { anonymous } = await inProduction(api, { RATE_LIMIT_PER_ADDRESS: '2' });
    expect(await statuses(3, (n) => anonymous.get('/live', from(`192.0.2.${n}, 203.0.113.9`)))).toEqual([
      200, 200, 429,
    ]);
    expect((await anonymous.get('/live', from('203.0.113.10'))).status).toBe(200);
    expect((await anonymous.get('/healthz', from('203.0.113.9'))).status).toBe(200);
  });

  it('ignores X-Forwarded-For from a caller that is no trusted proxy', async () => {
    const { anonymous } = await inProduction(api, { RATE_LIMIT_PER_ADDRESS: '2', TRUST_PROXY: '10.1.0.0/16' });
    expect(await statuses(3, (n) => anonymous.get('/live', from(`203.0.113.${n}`)))).toEqual([200, 200, 429]);
  });

  it('limits station searches more tightly, also when one is repeated over a socket', async () => {
    const { app } = await inProduction(api);
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    const seen = await statuses(DEFAULT_RATES.stationSearches + 1, () => send(`${origin}/stations?q=Shibuya`, 'GET'));
    expect(seen.slice(-2)).toEqual([200, 429]);
  });

  it("keeps a customer's replies out of caches, and leaves public ones cacheable", async () => {
    const server = await inProduction(api);
    expect((await server.as('kim@example.com').get('/me')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    expect((await server.anonymous.get('/stores')).headers['cache-control']).toBe('no-cache');
  });

  it('lets pages reach only the services that are set', async () => {
    const { anonymous } = await inProduction(api, { MAP_TILES_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png' });
    const policy = String((await anonymous.get('/app/')).headers['content-security-policy']).split(';');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy.find((line) => line.startsWith('img-src'))).toContain('https://*.tiles.example.com');
    expect(policy.find((line) => line.startsWith('connect-src'))).toContain('https://identitytoolkit.googleapis.com');
    expect(policy.join()).not.toContain('bugsnag');
  });

  it('serves screens as the page, hashed files for good, and nothing from outside the build', async () => {
    const { anonymous } = await inProduction(api);
    expect((await anonymous.get('/app/stores/12')).body).toBe('<title>App</title>');
    expect((await anonymous.get('/app?mode=signIn')).headers.location).toBe('/app/?mode=signIn');
    expect((await anonymous.get('/app/assets/main-1a2b.js', { 'accept-encoding': 'gzip' })).headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
    for (const path of ['/app/assets/gone.js', '/app/..%2Foutside.txt', '/app/a%00.js', `/app/${'a'.repeat(300)}.js`]) {
      expect(await anonymous.get(path)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
    }
    expect((await anonymous.get('/console/')).body.error.code).toBe('not_built');
  });

  it('logs writes, refusals and failures as JSON without personal data', async () => {
    const server = await inProduction(api);
    await server.anonymous.get('/stores');
    await server.admin.put('/operator/roles/kim@example.com', { role: 'admin' }, from('203.0.113.9'));
    await server.as('kim@example.com').post('/tickets', { barcode: 'TK01-20270115-7', forChild: false });
    await server.anonymous.get('/nowhere/kim@example.com?oobCode=SECRET-OOB');
    await server.anonymous.get('/fail/kim@example.com?oobCode=SECRET-OOB');

    expect(server.log.map((line) => JSON.parse(line))).toMatchObject([
      { level: 'info', route: 'PUT /operator/roles/:email', status: 200 },
      { route: 'POST /tickets', status: 422 },
      { route: 'GET (no route)', status: 404 },
      { level: 'error', err: { message: expect.stringContaining('Broke on') } },
      { route: 'GET /fail/:email', status: 500 },
    ]);
    expect(SECRETS.filter((secret) => server.log.join().includes(secret))).toEqual([]);
  });

  it('reports a failed request to Bugsnag without personal data', async () => {
    const { reports, settings } = await startReportCollector();
    const server = await inProduction(api, settings);
    await server.anonymous.get('/nowhere');
    await server.as('kim@example.com').get('/fail/kim@example.com?oobCode=SECRET-OOB', from('203.0.113.9'));

    await vi.waitUntil(() => reports.length > 0, 15_000);
    expect(reports).toHaveLength(1);
    expect(JSON.parse(reports[0]!)).toMatchObject({
      notifier: { version: expect.stringMatching(/^8\./) },
      events: [{ context: 'GET /fail/:email', exceptions: [{ message: expect.stringContaining('Broke on') }] }],
    });
    expect(SECRETS.filter((secret) => reports[0]!.includes(secret))).toEqual([]);
  });
});
