import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import { AdjustableClock } from '../clock.ts';
import type { Connection } from '../db/database.ts';
import { openPglite } from '../db/pglite.ts';
import { openPostgres } from '../db/postgres.ts';
import { KeyServer } from './keyServer.ts';
import { createDatabase } from './postgresCluster.ts';
import { RELEASES_FOLDER } from './releaseFixture.ts';
import { TestApi } from './testApi.ts';

export const readRelease = (name: string): string => readFileSync(join(RELEASES_FOLDER, name), 'utf8');

export async function restoreToPglite(dump: string): Promise<Connection> {
  const folder = mkdtempSync(join(tmpdir(), 'salon-release-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const client = await PGlite.create(folder);
  await client.exec(dump).finally(() => client.close());
  return openPglite(folder);
}

export async function restoreToPostgres(dump: string): Promise<Connection> {
  const url = await createDatabase(inject('postgresUrl')!);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return openPostgres(url);
}

/** The app on a database as it stands, for the length of one test. */
export async function apiOn({ db, close }: Connection, now: string): Promise<TestApi> {
  const keys = await KeyServer.start();
  const host = Object.assign(new TestApi(), { db, keys, clock: new AdjustableClock(() => Date.parse(now)) });
  onTestFinished(async () => {
    await host.close();
    await Promise.all([close(), keys.close()]);
  });
  return host.secondProcess();
}
