import { sql } from 'drizzle-orm';
import range from 'lodash/range.js';
import { inspect } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { openPostgres } from '../../db/postgres.ts';
import { feedStores } from '../../db/schema/feed.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { feedEvent, machineFor, newFeedKey } from '../../testing/feed.ts';
import { untilBlocked, urlOf } from '../../testing/postgresSessions.ts';
import { startServer } from '../../testing/serverProcess.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { outcomeOf } from '../../testing/visits.ts';

const TAKEN = { accepted: 1, repeated: 0, rejected: [] };

async function connectable(api: TestApi, through = api) {
  const store = await api.addStore();
  const machine = await machineFor(through, store);
  const issue = (number: number) =>
    machine.post('/feed/events', { events: [feedEvent(store, number, 'issued', api.clock.now())] });
  return { store, issue };
}

describeApi('a batch whose last statement fails', (api) => {
  it.each([
    ['a fault', 'add constraint no check (false)', 'wait_samples drop constraint no', '500 internal', ['23514']],
    ['an outage', 'rename to away', 'away rename to wait_samples', '503 unavailable', []],
  ])('in %s stores nothing, reports no values, and can be sent again', async (_in, harm, repair, outcome, codes) => {
    const crashes: Error[] = [];
    const process = await api.secondProcess({ reportCrash: (error) => crashes.push(error) });
    const { store, issue } = await connectable(api, process);
    await api.db.execute(sql.raw(`alter table wait_samples ${harm}`));
    const failed = await issue(1).finally(() => api.db.execute(sql.raw(`alter table ${repair}`)));

    expect(outcomeOf(failed)).toBe(outcome);
    expect(crashes.map(({ message }) => message)).toEqual(codes.map((code) => expect.stringContaining(code)));
    expect(inspect(crashes)).not.toContain(store.id);
    expect(await api.db.$count(feedStores)).toBe(0);
    expect((await process.anonymous.get(`/stores/${store.id}/live`)).body.waiting).toBeNull();
    expect((await issue(1)).body).toEqual(TAKEN);
  });
});

describeOnPostgres("the feed's connection", (api) => {
  const OTHERS = sql`datname = current_database() and pid <> pg_backend_pid()`;
  const cutOff = async (condition: string) => {
    const ended = sql`(select pg_terminate_backend(pid, 5000) from pg_stat_activity where ${OTHERS} and ${sql.raw(condition)}) as ended`;
    expect(await api.db.$count(ended, sql`pg_terminate_backend`)).toBeGreaterThan(0);
  };

  it('gives 503 when it is cut in a batch, and is then made again', async () => {
    const { issue } = await connectable(api);
    await api.db.transaction(async (tx) => {
      await tx.execute(sql`lock table feed_days`);
      const reply = issue(1);
      await untilBlocked(api.db);
      await cutOff(`wait_event_type = 'Lock'`);
      expect(outcomeOf(await reply)).toBe('503 unavailable');
    });
    expect((await issue(1)).body).toEqual(TAKEN);
  });

  it('costs no batch when it is cut while idle', async () => {
    const { db, close } = await openPostgres(`${await urlOf(api.db)}?application_name=cut`);
    onTestFinished(close);
    const { issue } = await connectable(api, await api.secondProcess({ dependencies: () => ({ db }) }));
    await issue(1);
    await cutOff(`application_name = 'cut'`);
    expect((await issue(2)).body).toEqual(TAKEN);
  });

  it('waits for a lock no longer than the others', async () => {
    const { db, close } = await openPostgres(await urlOf(api.db), { timeoutsMs: { lock: 50 } });
    onTestFinished(close);
    const { issue } = await connectable(api, await api.secondProcess({ dependencies: () => ({ db }) }));
    await api.db.transaction(async (tx) => {
      await tx.execute(sql`lock table feed_days`);
      expect(outcomeOf(await issue(1))).toBe('503 unavailable');
    });
  });

  it('is one of those that the setting allows', async () => {
    const [store, { key }] = [await api.addStore(), await newFeedKey(api)];
    const DATABASE_URL = `${await urlOf(api.db)}?application_name=counted`;
    const server = await startServer({ DATABASE_URL, DATABASE_POOL_SIZE: '3' });
    const replies = await Promise.all(
      range(100).flatMap((at) => [
        server.request('POST', '/feed/events', { token: key, body: { alive: [store.code] } }),
        server.request('GET', `/stores/${store.id}/forecast?weekday=${at % 7}`),
        server.request('GET', '/satisfaction'),
      ]),
    );
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
    expect(await api.db.$count(sql`pg_stat_activity`, sql`application_name = 'counted'`)).toBe(3);
  });
});
