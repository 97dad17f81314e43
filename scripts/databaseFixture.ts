// Fills every table through the API, and keeps the dump and the replies for later releases to be tested against.
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OpenHours } from '#domain/openHours';
import { addDays, HOUR_MS } from '#domain/time';
import { openPostgres } from '../server/db/postgres.ts';
import { PRODUCT } from '../server/hosting/product.ts';
import { feedEvent, machineFor } from '../server/testing/feed.ts';
import { ADMIN_EMAIL, storeInput } from '../server/testing/fixtures.ts';
import { KeyServer } from '../server/testing/keyServer.ts';
import { runPostgresProgram, startPostgres } from '../server/testing/postgresCluster.ts';
import {
  countRows,
  RELEASES_FOLDER,
  repliesTo,
  type Read,
  type ReleaseRecord,
} from '../server/testing/releaseFixture.ts';
import { ROUTES, send, type Scene } from '../server/testing/routeExamples.ts';
import { TestApi } from '../server/testing/testApi.ts';
import { upload } from '../server/testing/uploads.ts';
import { newBarcode, runDraw, scan, setPrizes, visit } from '../server/testing/visits.ts';

const CUSTOMERS = ['ann', 'bob', 'cy', 'dee', 'eve', 'leaver'].map((name) => `${name}@example.com`);
const STATION = { name: '渋谷, Tokyo, Japan', lat: 35.658, lon: 139.7016 };

async function sendExample(scene: Scene, route: string): Promise<void> {
  const [access, example] = ROUTES[route]!;
  const { status } = await send(access === 'customer' ? scene.customer : scene.api.admin, route, await example(scene));
  assert.ok(status < 300, `${route} got ${status}`);
}

async function fill(api: TestApi): Promise<Read[]> {
  const store = await api.addStore({ name: `渋谷 "O'Hair" 💈` });
  await api.addStore({ name: 'Closed for good', active: false });
  const customers = CUSTOMERS.map((email) => api.as(email));
  const scene = { api, store, customer: customers[0]! };
  for (const route of ['PUT /me', 'PUT /operator/draw-rules', 'PUT /operator/roles/{email}', 'POST /operator/models']) {
    await sendExample(scene, route);
  }
  const tuesdays = [0, 1, 2, 3].map((week) => `${store.code},${addDays('2027-01-12', -7 * week)} 10:30,${week}`);
  await api.admin.post('/operator/imports/waits', upload(['code,time,waiting', ...tuesdays].join('\n')));

  await visit(api, store, customers, { scores: [5, 5, 4, 4, 4], comment: 'Quick.\nありがとう \\o/' });
  await setPrizes(api, '2027-01', [{ name: '¥500 voucher', names: { en: '¥500 voucher', ja: '500円券' }, count: 4 }]);
  api.clock.set('2027-02-01T03:00:00Z');
  await runDraw(api, '2027-01');
  await setPrizes(api, '2027-02', [{ name: 'Free cut', count: 1 }]);

  // One customer's result stays pending, one leaves, and one of the winners collects.
  const returning = customers.slice(1);
  await visit(api, store, returning, { forChild: true, childAgeBand: 'child' });
  await returning.pop()!.delete('/me');
  const results = await Promise.all(returning.map(async (customer) => (await customer.get('/draws')).body.draws[0]));
  await api.admin.post('/operator/vouchers/redeem', { code: results.find(({ prize }) => prize).voucherCode });

  await scan(scene.customer, newBarcode(api, store));
  api.clock.advance(HOUR_MS);
  for (const route of ['POST /tickets', 'PUT /operator/stores/{id}/live', 'PUT /operator/stores/{id}/entry'])
    await sendExample(scene, route);
  await scan(scene.customer, 'not a ticket');

  const fed = await api.addStore({ name: 'Connected', translations: { ja: { name: '連携店' } } });
  const events = (['issued', 'started'] as const).map((type) => feedEvent(fed, 1123456, type, api.clock.now()));
  await (await machineFor(api, fed)).post('/feed/events', { events });
  for (const route of ['PUT /operator/chain', 'POST /operator/holidays', 'PUT /operator/holidays/{date}'])
    await sendExample(scene, route);
  for (const route of ['PUT /operator/notice', 'PUT /operator/app-versions/{platform}'])
    await sendExample(scene, route);
  await sendExample(scene, 'PUT /operator/stores/{id}/feedback/{month}/hidden');
  const openHours: OpenHours = {
    ...storeInput().openHours,
    keepDaysOff: true,
    monthlyDaysOff: { tue: [2, 3] },
    dates: { '2027-12-31': [['10:00', '15:00']] },
  };
  await api.admin.post('/operator/stores', storeInput({ code: 'ONCE', openHours }), { 'idempotency-key': 'once' });

  const paths = [
    ...[
      '/stores',
      '/live',
      '/satisfaction',
      '/models',
      '/stations?q=shibuya',
      '/draws/current',
      '/chain',
      '/app-status',
    ],
    ...['stores', 'roles', 'draws', 'audit', 'chain', 'feed-keys', 'overview', `stores/${store.id}/feedback`].map(
      (path) => `/operator/${path}`,
    ),
    `/operator/stores/${store.id}/feedback/2026-12/comments`,
    `/stores/${store.id}/forecast?weekday=2`,
  ];
  return [
    ...paths.map((path) => ({ as: ADMIN_EMAIL, path })),
    ...CUSTOMERS.flatMap((as) => ['/me', '/tickets', '/stamps', '/draws'].map((path) => ({ as, path }))),
  ];
}

/** Plain SQL with no psql commands, so that PGlite can read it too. */
function dump(url: string): string {
  const text = runPostgresProgram('pg_dump', '--inserts', '--no-owner', url);
  return text.replace(/^(\\(un)?restrict .*|--.*|)\n/gm, '');
}

const cluster = await startPostgres({ timezone: 'UTC' });
try {
  const [connection, keys] = await Promise.all([openPostgres(cluster.url), KeyServer.start()]);
  const geocoder = { scope: '', attribution: '© OpenStreetMap contributors', search: async () => [STATION] };
  const api = Object.assign(new TestApi({ dependencies: () => ({ geocoder }) }), { db: connection.db, keys });
  await api.reset();
  const replies = await repliesTo(api, await fill(api));
  const rowCounts = await countRows(api.db);
  assert.deepEqual(
    Object.keys(rowCounts).filter((table) => rowCounts[table] === 0),
    [],
    'Every table needs a row',
  );
  const record: ReleaseRecord = { now: new Date(api.clock.now()).toISOString(), rowCounts, replies };

  mkdirSync(RELEASES_FOLDER, { recursive: true });
  writeFileSync(join(RELEASES_FOLDER, `${PRODUCT.version}.sql`), dump(cluster.url));
  writeFileSync(join(RELEASES_FOLDER, `${PRODUCT.version}.json`), `${JSON.stringify(record, null, 2)}\n`);
  console.log(`Wrote ${PRODUCT.version}.sql and ${PRODUCT.version}.json in ${RELEASES_FOLDER}`);
  await api.close();
  await Promise.all([connection.close(), keys.close()]);
} finally {
  await cluster.destroy();
}
