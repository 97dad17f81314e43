import { expect, inject, it, onTestFinished } from 'vitest';
import { ADMIN_EMAIL, storeInput } from '../../testing/fixtures.ts';
import { feedEvent } from '../../testing/feed.ts';
import { KeyServer } from '../../testing/keyServer.ts';
import { createDatabase } from '../../testing/postgresCluster.ts';
import { startServer } from '../../testing/serverProcess.ts';

const clusterUrl = inject('postgresUrl');

it.skipIf(!clusterUrl)('loses no acknowledged event when a process is killed, and logs no key', async () => {
  const keys = await KeyServer.start();
  onTestFinished(() => keys.close());
  const settings = { DATABASE_URL: await createDatabase(clusterUrl!), LOG_LEVEL: 'debug' };
  const [doomed, survivor] = await Promise.all([startServer(settings, keys), startServer(settings, keys)]);
  const token = await keys.tokenFor(ADMIN_EMAIL);
  const { body: store } = await doomed.request('POST', '/operator/stores', { token, body: storeInput() });
  const { key } = (
    await doomed.request('POST', '/operator/feed-keys', { token, body: { name: 'Till', storeId: store.id } })
  ).body;
  const report = (server: typeof doomed, events: object[]) =>
    server.request('POST', '/feed/events', { token: key, body: { events } });
  // A vendor's mistake, which must not put the key in the log either.
  await doomed.request('POST', `/feed/events?key=${key}`, { body: {} });

  const acknowledged: object[] = [];
  let number = 0;
  async function keepReporting(): Promise<void> {
    for (;;) {
      const event = feedEvent(store, ++number, 'issued', Date.now());
      const reply = await report(doomed, [event]).catch(() => undefined);
      if (!reply) return;
      expect(reply.body.accepted).toBe(1);
      if (acknowledged.push(event) === 100) void doomed.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 10 }, keepReporting));

  expect(acknowledged.length).toBeGreaterThanOrEqual(100);
  expect((await report(survivor, acknowledged)).body).toEqual({
    accepted: 0,
    repeated: acknowledged.length,
    rejected: [],
  });
  expect(doomed.output() + survivor.output()).not.toContain(key.slice(5));
});
