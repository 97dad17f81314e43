// The steps of "Upgrading" in docs/deploying.md, from this release to a made-up next one.
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { BUILT_SERVER, runCommand } from '../../test/demo/index.ts';
import { ADMIN_EMAIL, storeInput } from '../testing/fixtures.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase, runPostgresProgram } from '../testing/postgresCluster.ts';
import { productionEnvironment } from '../testing/production.ts';
import { SERVE_WITH_TEST_KEYS, startServer, type ServerProcess } from '../testing/serverProcess.ts';

const clusterUrl = inject('postgresUrl');
const REFUSAL = /A newer release has upgraded this database/;

/** This release with one more migration. It lies inside the project, to find the same packages. */
function nextRelease(): string {
  const folder = mkdtempSync('build/next-release-');
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const path of ['package.json', 'server/db/migrations', 'dist/server', SERVE_WITH_TEST_KEYS])
    cpSync(path, join(folder, path), { recursive: true });

  const migrations = join(folder, 'server/db/migrations');
  const journal = JSON.parse(readFileSync(join(migrations, 'meta/_journal.json'), 'utf8'));
  const last = journal.entries.at(-1);
  journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: 'next' });
  writeFileSync(join(migrations, 'meta/_journal.json'), JSON.stringify(journal));
  writeFileSync(join(migrations, 'next.sql'), 'alter table stores add column floor integer');
  return folder;
}

const codesAt = async ({ request }: ServerProcess) =>
  (await request('GET', '/stores')).body.stores.map(({ code }: { code: string }) => code);

it.skipIf(!clusterUrl)('upgrades several processes, and goes back', async () => {
  const [next, keys] = [nextRelease(), await KeyServer.start()];
  onTestFinished(() => keys.close());
  const token = await keys.tokenFor(ADMIN_EMAIL);
  const addStore = ({ request }: ServerProcess, code: string) =>
    request('POST', '/operator/stores', { token, body: storeInput({ code }) });
  const live = { DATABASE_URL: await createDatabase(clusterUrl!) };
  const old = await Promise.all([startServer(live, keys), startServer(live, keys)]);
  await addStore(old[0], 'BEFORE');

  const backup = join(next, 'salon.dump');
  runPostgresProgram('pg_dump', '--format=custom', `--file=${backup}`, live.DATABASE_URL);
  const upgraded = await Promise.all([startServer(live, keys, next), startServer(live, keys, next)]);
  for (const { request, stop } of old) {
    await vi.waitUntil(async () => (await request('GET', '/healthz')).status !== 200, { timeout: 30_000 });
    expect(await request('GET', '/healthz')).toMatchObject({
      status: 503,
      body: { error: { code: 'database_newer' } },
    });
    expect(await stop()).toBe(0);
  }
  for (const { request } of upgraded) expect((await request('GET', '/healthz')).status).toBe(200);
  await addStore(upgraded[0], 'LATER');
  expect(await codesAt(upgraded[0])).toEqual(['BEFORE', 'LATER']);

  await Promise.all(upgraded.map(({ stop }) => stop()));
  const refused = runCommand(['serve'], { env: productionEnvironment(live), script: BUILT_SERVER });
  expect(await refused.ended).toBe(1);
  expect(refused.output()).toMatch(REFUSAL);

  const restored = { DATABASE_URL: await createDatabase(clusterUrl!) };
  runPostgresProgram('pg_restore', '--no-owner', '--single-transaction', `--dbname=${restored.DATABASE_URL}`, backup);
  const back = await startServer(restored, keys);
  expect((await back.request('GET', '/healthz')).status).toBe(200);
  await addStore(back, 'BACK');
  expect(await codesAt(back)).toEqual(['BACK', 'BEFORE']);
});

it('the demo refuses the data folder of a newer release', async () => {
  const next = nextRelease();
  const args = ['demo', '--empty', '--port', '0', '--data', join(next, 'data')];
  const newer = runCommand(args, { script: join(next, BUILT_SERVER) });
  await newer.waitFor(/http:\/\/127\.0\.0\.1/).finally(() => newer.stop());

  const older = runCommand(args, { script: BUILT_SERVER });
  expect(await older.ended).toBe(1);
  expect(older.output()).toMatch(REFUSAL);
});
