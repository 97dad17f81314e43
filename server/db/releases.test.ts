import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import pg from 'pg';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { AdjustableClock } from '../clock.ts';
import { PRODUCT } from '../hosting/product.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase } from '../testing/postgresCluster.ts';
import { countRows, RELEASES_FOLDER, repliesTo, type ReleaseRecord } from '../testing/releaseFixture.ts';
import { TestApi } from '../testing/testApi.ts';
import { answer, outcomeOf, scan } from '../testing/visits.ts';
import type { Connection } from './database.ts';
import { openPglite } from './pglite.ts';
import { openPostgres } from './postgres.ts';

const postgresUrl = inject('postgresUrl');
const read = (name: string) => readFileSync(join(RELEASES_FOLDER, name), 'utf8');
const versions = readdirSync(RELEASES_FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => basename(name, '.sql'));

async function restoreToPglite(dump: string): Promise<Connection> {
  const folder = mkdtempSync(join(tmpdir(), 'salon-release-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const client = await PGlite.create(folder);
  await client.exec(dump).finally(() => client.close());
  return openPglite(folder);
}

async function restoreToPostgres(dump: string): Promise<Connection> {
  const url = await createDatabase(postgresUrl!);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return openPostgres(url);
}

it('has a dump of this release; `npm run fixture:database` makes it', () => {
  expect(versions).toContain(PRODUCT.version);
});

describe.each(versions)("release %s's database", (version) => {
  async function opensWhole(restore: (dump: string) => Promise<Connection>): Promise<void> {
    const { now, rowCounts, replies }: ReleaseRecord = JSON.parse(read(`${version}.json`));
    const { db, close } = await restore(read(`${version}.sql`));
    const keys = await KeyServer.start();
    const host = Object.assign(new TestApi(), { db, keys, clock: new AdjustableClock(() => Date.parse(now)) });
    onTestFinished(() =>
      host
        .close()
        .then(close)
        .then(() => keys.close()),
    );
    const api = await host.secondProcess();

    // Later releases may add tables and fields.
    expect(await countRows(db)).toMatchObject(rowCounts);
    expect(await repliesTo(api, replies)).toMatchObject(replies);

    const ann = api.as('ann@example.com');
    const open = (await ann.get('/tickets')).body.tickets.find(({ state }: any) => state === 'open');
    expect(outcomeOf(await scan(ann, open.barcode))).toBe('409 ticket_used');
    expect(outcomeOf(await answer(ann, open.id))).toBe('201');
    expect((await ann.get('/draws')).body.draws).toMatchObject([{ outcome: expect.stringMatching(/won|lost/) }]);
    expect(outcomeOf(await api.admin.put('/operator/roles/next@example.com', { role: 'admin' }))).toBe('200');
  }

  it('opens whole on PGlite, and carries on', () => opensWhole(restoreToPglite));
  it.skipIf(!postgresUrl)('opens whole on PostgreSQL, and carries on', () => opensWhole(restoreToPostgres));
});
