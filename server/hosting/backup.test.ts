import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, it, onTestFinished } from 'vitest';
import { ADMIN_EMAIL, storeInput } from '../testing/fixtures.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase, findPostgres } from '../testing/postgresCluster.ts';
import { RELEASES_FOLDER } from '../testing/releaseFixture.ts';
import { startServer } from '../testing/serverProcess.ts';
import { PRODUCT } from './product.ts';

const clusterUrl = inject('postgresUrl');

const run = (program: string, ...args: string[]) =>
  execFileSync(join(findPostgres()!, program), args, { encoding: 'utf8' });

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
