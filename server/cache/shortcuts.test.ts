import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { SECOND_MS } from '#domain/time';
import { productionOptions } from '../hosting/production.ts';
import { readSettings } from '../hosting/settings.ts';
import { describeApi } from '../testing/describeApi.ts';
import { storeInput } from '../testing/fixtures.ts';
import { productionEnvironment } from '../testing/production.ts';
import type { TestApi } from '../testing/testApi.ts';

/** Listens with the production options. `inject` would go straight to Fastify. */
async function listening(api: TestApi, settings: Record<string, string> = {}) {
  const options = productionOptions(readSettings(productionEnvironment({ LOG_LEVEL: 'error', ...settings })));
  let routed = 0;
  const { app } = await api.secondProcess({
    ...options,
    async beforeRoutes(scope, context) {
      scope.addHook('onRequest', async () => void (routed += 1));
      await options.beforeRoutes?.(scope, context);
    },
  });
  await app.listen({ host: '127.0.0.1', port: 0 });

  return async (path: string, headers: Record<string, string> = {}, method = 'GET') => {
    const before = routed;
    const { port } = app.server.address() as AddressInfo;
    const sent = request({ host: '127.0.0.1', port, path, method, headers, agent: false }).end();
    const [reply] = (await once(sent, 'response')) as [IncomingMessage];
    const { date, ...lasting } = reply.headers;
    return { status: reply.statusCode, headers: lasting, body: await buffer(reply), byShortcut: routed === before };
  };
}

describeApi('shortcuts', (api) => {
  /** The first read after a pause waits for the database, and so takes the ordinary way. */
  async function untilShortcut<Reply extends { byShortcut: boolean }>(read: () => Promise<Reply>) {
    for (let tries = 0; tries < 5; tries += 1) {
      const reply = await read();
      if (reply.byShortcut) return reply;
    }
    throw new Error('No read took the shortcut');
  }

  it('gives the status, headers and bytes that the route gives', async () => {
    const [{ id }] = [await api.addStore(), await api.addStore()];
    const [get, getByRoute] = [await listening(api), await listening(api)];
    const paths = ['/stores', '/live', `/stores/${id}/live`, `/stores/${id}/forecast?weekday=1`, '/draws/current'];
    for (const path of [...paths, '/satisfaction?style=buzz', '/models?gender=male']) {
      const etag = (await get(path)).headers.etag!;
      const variants: Record<string, string>[] = [{}, { 'accept-encoding': 'gzip' }, { 'if-none-match': etag }];
      for (const [index, headers] of variants.entries()) {
        const expected = await getByRoute(`${path}${path.includes('?') ? '&' : '?'}unseen=${index}`, headers);
        const actual = await untilShortcut(() => get(path, headers));
        expect(expected.byShortcut).toBe(false);
        expect({ path, ...actual }).toEqual({ path, ...expected, byShortcut: true });
      }
    }
  });

  it('follows changes, and stops serving a store that is deactivated', async () => {
    const { id } = await api.addStore();
    const get = await listening(api);
    const live = () => get(`/stores/${id}/live`);
    await untilShortcut(live);

    await api.admin.put(`/operator/stores/${id}/live`, { waiting: 7 });
    api.clock.advance(SECOND_MS);
    expect(JSON.parse(String((await live()).body)).waiting).toBe(7);
    expect(JSON.parse(String((await untilShortcut(live)).body)).waiting).toBe(7);

    await api.admin.put(`/operator/stores/${id}`, storeInput({ active: false }));
    api.clock.advance(SECOND_MS);
    await get('/stores');
    expect([(await live()).status, (await live()).status]).toEqual([404, 404]);
  });

  it('leaves other methods to the routes', async () => {
    const get = await listening(api);
    await untilShortcut(() => get('/stores'));
    expect(await get('/stores', {}, 'DELETE')).toMatchObject({ status: 404, byShortcut: false });
  });

  it("counts against the address's one rate limit", async () => {
    const get = await listening(api, { RATE_LIMIT_PER_ADDRESS: '4' });
    const from = (address: string) => get('/stores', { 'x-forwarded-for': address });
    const replies = [];
    for (let n = 0; n < 5; n += 1) replies.push(await from('203.0.113.9'));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 429]);
    expect(replies.some(({ byShortcut }) => byShortcut)).toBe(true);
    expect((await from('203.0.113.10')).status).toBe(200);
  });
});
