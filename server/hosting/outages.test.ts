import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, inject, it, vi } from 'vitest';
import { formatBarcode } from '#domain/barcode';
import { addMonths } from '#domain/draw';
import { SECOND_MS } from '#domain/time';
import type { Reply, RequestOptions } from '../../test/demo/index.ts';
import { ADMIN_EMAIL, storeInput } from '../testing/fixtures.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase, startPostgres, type PostgresCluster } from '../testing/postgresCluster.ts';
import { startServer, type ServerProcess } from '../testing/serverProcess.ts';
import { wallClockIn } from '../zones.ts';

const KILLS = 20;
const CUSTOMERS_AT_ONCE = 4;
const ENTRANTS = 1500;
const WINNERS = 100;
const PATIENCE = { timeout: 60 * SECOND_MS, interval: 50 };

// It is about noon there, so the day cannot end while tickets are being scanned. Etc/GMT zones count westward.
const hoursWest = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

describe.skipIf(!inject('postgresUrl'))('two processes on one database', () => {
  let cluster: PostgresCluster;
  let keys: KeyServer;
  beforeAll(async () => void ([cluster, keys] = await Promise.all([startPostgres(), KeyServer.start()])));
  afterAll(() => Promise.all([cluster.destroy(), keys.close()]));

  async function startPair() {
    const DATABASE_URL = await createDatabase(cluster.url);
    const start = () => startServer({ DATABASE_URL, RATE_LIMIT_PER_ACCOUNT: '100000' }, keys);
    const servers = await Promise.all([start(), start()]);
    const admin = { token: await keys.tokenFor(ADMIN_EMAIL) };
    const store = (await servers[0].request('POST', '/operator/stores', { ...admin, body: storeInput({ timeZone }) }))
      .body;
    async function query(text: string, values?: unknown[]) {
      const client = new pg.Client(DATABASE_URL).on('error', () => {});
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    }
    return { servers, start, admin, store, query };
  }

  it("show each other's changes within a second, and a revoked role or deleted account at once", async () => {
    const { servers, admin, store } = await startPair();
    const [one, other] = servers;
    const staff = { token: await keys.tokenFor('staff@example.com') };
    const rolePath = '/operator/roles/staff@example.com';
    const livePath = `/operator/stores/${store.id}/live`;
    await one.request('PUT', rolePath, { ...admin, body: { role: 'staff', storeIds: [store.id] } });
    await vi.waitUntil(async () => (await other.request('GET', '/stores')).body.stores.length > 0, PATIENCE);
    expect((await other.request('PUT', livePath, { ...staff, body: { waiting: 1 } })).status).toBe(200);
    expect((await other.request('GET', '/stores')).body.stores).toMatchObject([{ name: 'Shibuya' }]);
    expect((await other.request('GET', '/live')).body.live).toMatchObject([{ waiting: 1 }]);

    await one.request('PUT', `/operator/stores/${store.id}`, {
      ...admin,
      body: storeInput({ timeZone, name: 'Ebisu' }),
    });
    await one.request('PUT', livePath, { ...staff, body: { waiting: 7 } });
    // The second that is promised, which holds however slow the machine is.
    await sleep(SECOND_MS);
    expect((await other.request('GET', '/stores')).body.stores).toMatchObject([{ name: 'Ebisu' }]);
    expect((await other.request('GET', '/live')).body.live).toMatchObject([{ waiting: 7 }]);

    expect((await other.request('GET', '/operator/me', staff)).status).toBe(200);
    await one.request('DELETE', rolePath, admin);
    expect((await other.request('GET', '/operator/me', staff)).status).toBe(403);
    expect((await other.request('GET', '/me', staff)).status).toBe(200);
    await one.request('DELETE', '/me', staff);
    expect((await other.request('GET', '/me', staff)).status).toBe(401);
  });

  it(
    `lose and repeat nothing through ${KILLS} kills and two restarts of PostgreSQL`,
    { timeout: 600_000 },
    async () => {
      const { servers, start, admin, store, query } = await startPair();
      const today = wallClockIn(timeZone, Date.now()).date;
      const months = Array.from({ length: KILLS }, (_, index) => addMonths(today.slice(0, 7), -1 - index));
      for (const month of months) {
        const body = { prizes: [{ name: 'Voucher', count: WINNERS }] };
        await servers[0].request('PUT', `/operator/draws/${month}`, { ...admin, body });
      }
      await query(
        `with entrants as (
         insert into users (auth_id, entrant_key) select n, n from generate_series(1, ${ENTRANTS}) as n returning id
       ), visits as (
         insert into tickets (user_id, store_id, barcode, day, scanned_at)
         select id, $1, 'past ' || month || id, (month || '-01')::date, (month || '-01')::date
         from entrants, unnest($2::text[]) as month returning *
       )
       insert into stamps (user_id, ticket_id, month, created_at)
       select user_id, id, to_char(day, 'YYYY-MM'), scanned_at from visits`,
        [store.id, months],
      );

      let turn = 0;
      let retries = 0;
      /** As a phone behind a load balancer does: again, until some process gives an answer. */
      const insist = (method: string, path: string, options: RequestOptions): Promise<Reply> =>
        vi.waitUntil(async () => {
          const reply = await servers[turn++ % 2]!.request(method, path, options).catch(() => undefined);
          if (reply && reply.status !== 503) return reply;
          retries += 1;
        }, PATIENCE);

      const visits: { ticketId: string; stampId?: string }[] = [];
      let serial = 0;
      async function visit(): Promise<void> {
        const number = ++serial;
        const token = await keys.tokenFor(`customer${number}@example.com`);
        const body = { barcode: formatBarcode({ storeCode: store.code, date: today, number }), forChild: false };
        const scan = await insist('POST', '/tickets', {
          token,
          body,
          headers: { 'idempotency-key': `scan ${number}` },
        });
        expect(scan).toMatchObject({ status: 201 });
        // Production's clock cannot be moved, so the ticket is aged instead.
        const age = `update tickets set scanned_at = now() - interval '2 hours' where id = $1`;
        await vi.waitFor(() => query(age, [scan.body.id]), PATIENCE);
        const answer = await insist('POST', `/tickets/${scan.body.id}/answers`, {
          token,
          body: { scores: [5, 4, 3, 2, 1] },
        });
        expect(answer.body.error?.code ?? answer.status).toBeOneOf([201, 'already_answered']);
        visits.push({ ticketId: scan.body.id, stampId: answer.body.stamp?.id });
      }
      let isLoading = true;
      const load = Promise.allSettled(
        Array.from({ length: CUSTOMERS_AT_ONCE }, async () => {
          while (isLoading) await visit().then(() => sleep(50));
        }),
      );

      const drawState = async (month: string) =>
        (
          await query(
            `select run_at is not null as run, count(user_id)::int as results, count(prize)::int as winners
           from draws left join draw_results using (month) where month = $1 group by run_at`,
            [month],
          )
        )[0];
      const WHOLE = { run: true, results: ENTRANTS, winners: WINNERS };
      const UNTOUCHED = { run: false, results: 0, winners: 0 };
      const runningDraws = `select from pg_stat_activity where state <> 'idle' and query ~ '^\\s*insert into draw_results'`;
      let drawsInterrupted = 0;

      async function killDuringDraw(victim: ServerProcess, month: string): Promise<void> {
        let isOver = false;
        const run = victim.request('POST', `/operator/draws/${month}/run`, admin).catch(() => undefined);
        void run.then(() => (isOver = true));
        while (!isOver && (await query(runningDraws)).length === 0);
        await victim.stop('SIGKILL');
        const state = await drawState(month);
        expect((await run) ? [WHOLE] : [WHOLE, UNTOUCHED]).toContainEqual(state);
        if (!state.run) drawsInterrupted += 1;
      }

      async function restartPostgres(mode: 'fast' | 'immediate'): Promise<void> {
        await cluster.stop(mode);
        for (const { request } of servers) {
          for (const path of ['/healthz', '/stores', '/me']) {
            await vi.waitUntil(async () => (await request('GET', path, admin)).status !== 200, PATIENCE);
            expect(await request('GET', path, admin)).toMatchObject({
              status: 503,
              body: { error: { code: 'unavailable' } },
            });
          }
        }
        await cluster.start();
        for (const { request } of servers) {
          await vi.waitUntil(async () => (await request('GET', '/me', admin)).status === 200, PATIENCE);
        }
      }

      try {
        for (const [round, month] of months.entries()) {
          await killDuringDraw(servers[round % 2]!, month);
          const replacement = start();
          expect((await insist('POST', `/operator/draws/${month}/run`, admin)).status).toBeOneOf([200, 409]);
          servers[round % 2] = await replacement;
          if (round === 6) await restartPostgres('immediate');
          if (round === 13) await restartPostgres('fast');
        }
      } finally {
        isLoading = false;
      }
      expect((await load).filter(({ status }) => status === 'rejected')).toEqual([]);

      const stored = await query(
        `select tickets.id as "ticketId", stamps.id as "stampId", answers.id as "answerId"
       from tickets left join stamps on stamps.ticket_id = tickets.id left join answers on answers.ticket_id = tickets.id
       where barcode not like 'past %' order by tickets.id`,
      );
      const anId = expect.any(String);
      visits.sort((a, b) => (a.ticketId < b.ticketId ? -1 : 1));
      expect(stored).toEqual(visits.map(({ ticketId, stampId = anId }) => ({ ticketId, stampId, answerId: anId })));
      expect(await query('select from answers')).toHaveLength(visits.length);
      for (const month of months) expect(await drawState(month)).toEqual(WHOLE);

      // Without these, the checks above could pass on a run in which nothing was ever cut short.
      expect(visits.length).toBeGreaterThan(KILLS);
      expect(retries).toBeGreaterThan(0);
      expect(drawsInterrupted).toBeGreaterThan(0);
      console.log(`${visits.length} visits, ${retries} retries, ${drawsInterrupted} draws cut short`);
    },
  );
});
