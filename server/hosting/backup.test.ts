import { sql } from 'drizzle-orm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, it, onTestFinished } from 'vitest';
import { SECOND_MS } from '#domain/time';
import { describeOnPostgres } from '../testing/describeApi.ts';
import { ADMIN_EMAIL, storeInput } from '../testing/fixtures.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase, runPostgresProgram as run } from '../testing/postgresCluster.ts';
import { urlOf } from '../testing/postgresSessions.ts';
import { RELEASES_FOLDER } from '../testing/releaseFixture.ts';
import { startServer } from '../testing/serverProcess.ts';
import { PRODUCT } from './product.ts';

const clusterUrl = inject('postgresUrl');

const everyRow = (url: string) =>
  run('pg_dump', '--data-only', '--inserts', url)
    .split('\n')
    .filter((line) => !/^(--|\\)/.test(line))
    .sort();

it.skipIf(!clusterUrl)("restores a running server's backup whole, by the manual's commands", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'salon-backup-'));
  const keys = await KeyServer.start();
  onTestFinished(() => keys.close().then(() => rmSync(folder, { recursive: true })));
  const [admin, ann] = [{ token: await keys.tokenFor(ADMIN_EMAIL) }, { token: await keys.tokenFor('ann@example.com') }];

  const original = await createDatabase(clusterUrl!);
  run('psql', '--set=ON_ERROR_STOP=1', `--file=${join(RELEASES_FOLDER, `${PRODUCT.version}.sql`)}`, original);
  const before = await startServer({ DATABASE_URL: original }, keys);
  await before.request('PUT', '/me', { ...ann, body: { nickname: 'Just before the backup' } });
  const { stamps } = (await before.request('GET', '/stamps', ann)).body;
  expect(stamps).not.toEqual([]);

  const backup = join(folder, 'salon.dump');
  run('pg_dump', '--format=custom', `--file=${backup}`, original);
  const restored = await createDatabase(clusterUrl!);
  run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${restored}`, backup);
  expect(everyRow(restored)).toEqual(everyRow(original));

  const after = await startServer({ DATABASE_URL: restored }, keys);
  expect((await after.request('GET', '/me', ann)).body.nickname).toBe('Just before the backup');
  expect((await after.request('GET', '/stamps', ann)).body.stamps).toEqual(stamps);
  const added = await after.request('POST', '/operator/stores', { ...admin, body: storeInput({ code: 'NEW' }) });
  expect(added.body).toMatchObject({ code: 'NEW' });
});

describeOnPostgres('a restore under running servers', (api) => {
  it('leaves none of them with what was undone, or with what it read midway', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'salon-backup-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const [url, backup] = [await urlOf(api.db), join(folder, 'salon.dump')];
    const other = await api.secondProcess();
    const { id } = await api.addStore({ name: 'Kept' });
    const rename = (name: string) => api.admin.put(`/operator/stores/${id}`, storeInput({ code: '001', name }));
    async function namesOnOther() {
      api.clock.advance(SECOND_MS);
      return (await other.anonymous.get('/stores')).body.stores.map(({ name }: { name: string }) => name);
    }

    const countsOnOther = async () => (await other.anonymous.get('/live')).body.live;

    run('pg_dump', '--format=custom', `--file=${backup}`, url);
    await api.admin.put(`/operator/stores/${id}/live`, { waiting: 4 });
    await rename('Undone');
    expect([await namesOnOther(), await countsOnOther()]).toMatchObject([['Undone'], [{ waiting: 4 }]]);
    run('pg_restore', '--clean', `--dbname=${url}`, backup);
    await rename('Later');
    expect([await namesOnOther(), await countsOnOther()]).toEqual([['Later'], []]);

    await api.db.execute(sql`drop schema public, drizzle, secrets cascade; create schema public`);
    api.clock.advance(SECOND_MS);
    expect((await other.anonymous.get('/stores')).status).toBe(503);
    run('pg_restore', '--section=pre-data', `--dbname=${url}`, backup);
    run('pg_restore', '--data-only', '--table=revisions', `--dbname=${url}`, backup);
    expect(await namesOnOther()).toEqual([]);
    run('pg_restore', '--data-only', '--table=stores', `--dbname=${url}`, backup);
    run('pg_restore', '--section=post-data', `--dbname=${url}`, backup);
    expect(await namesOnOther()).toEqual(['Kept']);
  });
});
