import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '#domain/time';
import type { Database } from '../db/database.ts';
import { openPostgres } from '../db/postgres.ts';
import { satisfactionGrades } from '../db/schema/satisfaction.ts';
import { describeOnPostgres } from '../testing/describeApi.ts';
import { untilBlocked, urlOf } from '../testing/postgresSessions.ts';
import { startServer } from '../testing/serverProcess.ts';
import type { TestApi } from '../testing/testApi.ts';
import { answer, customers, newBarcode, outcomeOf, runDraw, scan, setPrizes, visit } from '../testing/visits.ts';

describeOnPostgres('while a process is stuck', (api) => {
  const faceAt = async (process: TestApi) => (await process.anonymous.get('/satisfaction')).body.stores[0].face;

  /** A process that stops, as under SIGSTOP, just before it sends the first statement to match. */
  async function stoppingBefore(statement: RegExp) {
    let resume!: () => void;
    let stopped!: () => void;
    const [resumed, hasStopped] = [
      new Promise<void>((done) => (resume = done)),
      new Promise<void>((done) => (stopped = done)),
    ];
    const dialect = new PgDialect();
    const stopping = (db: Database): Database =>
      Object.assign(Object.create(db), {
        async execute(query: SQL) {
          if (statement.test(dialect.sqlToQuery(query).sql)) await (stopped(), resumed);
          return db.execute(query);
        },
        transaction: (work: (tx: Database) => Promise<unknown>) =>
          db.transaction(async (tx) => {
            const result = await work(stopping(tx));
            if (statement.test('commit')) await (stopped(), resumed);
            return result;
          }),
      });
    onTestFinished(resume);
    return { process: await api.secondProcess({ dependencies: () => ({ db: stopping(api.db) }) }), hasStopped, resume };
  }

  it.each([
    ['a deletion', 'DELETE', '/me', 204],
    ['grading', 'GET', '/satisfaction', 200],
  ])(
    'under a real SIGSTOP in %s, others delete and get faces, and it carries on',
    async (_in, method, path, status) => {
      const people = customers(api, 5);
      await visit(api, await api.addStore(), people);
      const server = await startServer({ DATABASE_URL: await urlOf(api.db) }, api.keys);
      const token = await api.keys.tokenFor('customer0@example.com');
      const { stuck } = await api.db.transaction(async (tx) => {
        // Keeps it in the middle of its work until the signal has been sent.
        await tx.execute(sql`lock table answers in exclusive mode`);
        const stuck = server.request(method, path, { token });
        await untilBlocked(api.db);
        server.signal('SIGSTOP');
        return { stuck };
      });

      expect((await people[1]!.delete('/me')).status).toBe(204);
      expect(await faceAt(api)).toBe('neutral');
      server.signal('SIGCONT');
      expect((await stuck).status).toBe(status);
    },
  );

  it('in a deletion, others delete, answer and get faces', async () => {
    const store = await api.addStore();
    const people = customers(api, 5);
    await visit(api, store, people);
    const { process, hasStopped, resume } = await stoppingBefore(/^commit$/);
    const stuck = process.as('customer0@example.com').delete('/me');
    await hasStopped;

    expect((await people[1]!.delete('/me')).status).toBe(204);
    await visit(api, store, [people[2]!]);
    expect(await faceAt(api)).toBe('neutral');
    resume();
    expect((await stuck).status).toBe(204);
  });

  it('in grading, others grade and delete, and what it then stores overwrites nothing newer', async () => {
    const store = await api.addStore();
    const people = customers(api, 5);
    await visit(api, store, people.slice(1));
    const { process, hasStopped, resume } = await stoppingBefore(/update satisfaction_grades/);
    const stuck = faceAt(process);
    await hasStopped;

    expect((await people[1]!.delete('/me')).status).toBe(204);
    await visit(api, store, [people[0]!]);
    expect(await faceAt(api)).toBe('neutral');
    resume();
    expect(await stuck).toBe('neutral');
    api.clock.advance(MINUTE_MS);
    expect([await faceAt(process), await faceAt(api)]).toEqual(['neutral', 'neutral']);
  });

  it.each([
    ['before it asks about the draw', /advisory/, '2027-02', 0],
    ['just before it commits', /^commit$/, '2027-01', 1],
  ])("in the month's last answer, %s, its stamp still enters a draw", async (_when, statement, month, entrants) => {
    const store = await api.addStore();
    await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 1 }]);
    api.clock.set('2027-01-31T13:59:59Z');
    const { body: ticket } = await scan(api.as('kim@example.com'), newBarcode(api, store));
    api.clock.advance(HOUR_MS);
    const { process, hasStopped, resume } = await stoppingBefore(statement);
    const stuck = answer(process.as('kim@example.com'), ticket.id);
    await hasStopped;

    api.clock.advance(MINUTE_MS);
    let hasRun = false;
    const run = runDraw(api, '2027-01').finally(() => (hasRun = true));
    const waiting = sql`not granted and database = (select oid from pg_database where datname = current_database())`;
    await expect
      .poll(async () => hasRun || (await api.db.$count(sql`pg_locks`, waiting)) > 0, { timeout: 10_000 })
      .toBe(true);
    resume();
    expect([(await stuck).body.stamp.month, (await run).body.entrants]).toEqual([month, entrants]);
  });

  it('on a read-only database, a cold start still gives faces', async () => {
    await visit(api, await api.addStore(), customers(api, 5));
    const url = new URL(await urlOf(api.db));
    const { db, close } = await openPostgres(url.href, { poolSize: 1 });
    onTestFinished(close);
    const process = await api.secondProcess({ dependencies: () => ({ db }) });
    await api.db.execute(sql.raw(`alter database "${url.pathname.slice(1)}" set default_transaction_read_only = on`));
    await db.execute(sql`set default_transaction_read_only = on`);
    try {
      expect(await faceAt(process)).toBe('neutral');
      expect(outcomeOf(await process.as('new@example.com').get('/me'))).toBe('503 unavailable');
    } finally {
      await api.db.execute(sql.raw(`alter database "${url.pathname.slice(1)}" reset default_transaction_read_only`));
    }
    expect(await api.db.$count(satisfactionGrades)).toBe(0);
  });
});
