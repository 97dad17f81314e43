import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, inject, it, vi } from 'vitest';
import { createDatabase, startPostgres, type PostgresCluster } from '../testing/postgresCluster.ts';
import { lockUntilCommit, queryRows, type Database } from './database.ts';
import { isDatabaseOutage } from './errors.ts';
import { openPostgres } from './postgres.ts';

describe.skipIf(!inject('postgresUrl'))('PostgreSQL', () => {
  let cluster: PostgresCluster;
  beforeAll(async () => void (cluster = await startPostgres({ fsync: 'off' })));
  afterAll(() => cluster?.destroy());

  it('migrates once when several processes start together', async () => {
    const url = await createDatabase(cluster.url);
    const connections = await Promise.all(Array.from({ length: 6 }, () => openPostgres(url)));
    const applied = await queryRows<{ hash: string }>(
      connections[0]!.db,
      sql`select hash from drizzle.__drizzle_migrations`,
    );
    expect(applied.length).toBeGreaterThan(0);
    expect(new Set(applied.map(({ hash }) => hash)).size).toBe(applied.length);
    await Promise.all(connections.map((connection) => connection.close()));
  });

  it('reports an outage as such, also inside a transaction, and recovers with its whole pool', async () => {
    const { db, close } = await openPostgres(await createDatabase(cluster.url), { poolSize: 1 });
    const outcomeOf = (work: Promise<unknown>) => work.then(() => 'done', isDatabaseOutage);
    const inTransaction = () => db.transaction((tx) => tx.execute(sql`select 1`));

    const interrupted = db.transaction(async (tx) => {
      await cluster.stop('immediate');
      await tx.execute(sql`select 1`);
    });
    expect(await outcomeOf(interrupted)).toBe(true);
    expect([await outcomeOf(db.execute(sql`select 1`)), await outcomeOf(inTransaction())]).toEqual([true, true]);

    await cluster.start();
    expect(await outcomeOf(inTransaction())).toBe('done');
    expect(await outcomeOf(db.execute(sql`select nonsense`))).toBe(false);
    await close();
  });

  it("frees a frozen process's locks by itself, and meanwhile keeps nobody waiting for long", async () => {
    const url = await createDatabase(cluster.url);
    const frozen = await openPostgres(url, { timeoutsMs: { idleTransaction: 1500 } });
    const other = await openPostgres(url, { timeoutsMs: { lock: 50, statement: 300 } });
    const takeLock = () => other.db.transaction((tx) => lockUntilCommit(tx, 'held')).then(() => 'taken');

    const outcome = frozen.db.transaction(async (tx) => {
      await lockUntilCommit(tx, 'held');
      await expect(takeLock()).rejects.toMatchObject({ cause: { code: '55P03' } });
      await vi.waitFor(takeLock, 10_000);
      await tx.execute(sql`select 1`);
    });
    expect(await outcome.catch(isDatabaseOutage)).toBe(true);
    expect(await other.db.execute(sql`select pg_sleep(30)`).catch(isDatabaseOutage)).toBe(true);
    await Promise.all([frozen.close(), other.close()]);
  });

  it('gives up on a connection that stops answering, and never uses it again', async () => {
    const { db, close } = await openPostgres(await createDatabase(cluster.url), {
      poolSize: 1,
      timeoutsMs: { reply: 2000 },
    });
    const backendOf = async (on: Database) =>
      (await queryRows<{ pid: number }>(on, sql`select pg_backend_pid() as pid`))[0]!.pid;

    const stuck = await backendOf(db);
    const outcome = await db.transaction((tx) => tx.execute(sql`select pg_sleep(30)`)).catch(isDatabaseOutage);
    expect(outcome).toBe(true);
    expect(await db.transaction(backendOf)).not.toBe(stuck);
    await close();
  });
});
