import { afterAll, beforeAll, beforeEach, describe, inject } from 'vitest';
import type { Connection } from '../db/database.ts';
import { openPglite } from '../db/pglite.ts';
import { openPostgres } from '../db/postgres.ts';
import { KeyServer } from './keyServer.ts';
import { createDatabase } from './postgresCluster.ts';
import { TestApi, type TestSetup } from './testApi.ts';

type Suite = (api: TestApi) => void;

function defineSuite(open: () => Promise<Connection>, suite: Suite, setup?: TestSetup): void {
  const api = new TestApi(setup);
  let connection: Connection;
  beforeAll(async () => {
    [connection, api.keys] = await Promise.all([open(), KeyServer.start()]);
    api.db = connection.db;
  });
  beforeEach(() => api.reset());
  afterAll(async () => {
    await api.close();
    await Promise.all([connection?.close(), api.keys?.close()]);
  });
  suite(api);
}

/** For races, which PGlite's single connection hides. Skipped where PostgreSQL is not installed. */
export function describeOnPostgres(name: string, suite: Suite, setup?: TestSetup): void {
  const url = inject('postgresUrl');
  describe.skipIf(!url)(`${name} (PostgreSQL)`, () =>
    defineSuite(async () => openPostgres(await createDatabase(url!)), suite, setup),
  );
}

/** Runs a suite on both databases, or on the best one that there is for `test:quick`. Each test starts with empty tables and a new app. */
export function describeApi(name: string, suite: Suite, setup?: TestSetup): void {
  if (!process.env.ONE_DATABASE || !inject('postgresUrl'))
    describe(`${name} (PGlite)`, () => defineSuite(() => openPglite(), suite, setup));
  describeOnPostgres(name, suite, setup);
}
