import { isNotNull, sql } from 'drizzle-orm';
import countBy from 'lodash/countBy.js';
import { beforeEach, expect, it } from 'vitest';
import { HOUR_MS } from '#domain/time';
import { answers } from '../../db/schema/answers.ts';
import { drawResults } from '../../db/schema/draws.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { users } from '../../db/schema/users.ts';
import type { TestReply } from '../../testing/client.ts';
import { describeOnPostgres } from '../../testing/describeApi.ts';
import type { TestApi } from '../../testing/testApi.ts';
import {
  answer,
  customers,
  newBarcode,
  outcomeOf,
  runDraw,
  scan,
  setPrizes,
  visit,
  winVoucher,
} from '../../testing/visits.ts';

const KIM = 'kim@example.com';

describeOnPostgres('simultaneous requests to two processes', (api) => {
  let store: StoreRow;
  let other: TestApi;

  beforeEach(async () => {
    store = await api.addStore();
    other = await api.secondProcess();
    // Requests that each had to open a connection first would hardly overlap.
    await Promise.all(Array.from({ length: 10 }, () => api.db.execute(sql`select pg_sleep(0.05)`)));
  });

  const atOnce = (count: number, send: (process: TestApi, index: number) => Promise<TestReply>) =>
    Promise.all(Array.from({ length: count }, (_, index) => send(index % 2 ? other : api, index)));
  const tally = (replies: TestReply[]) => countBy(replies, outcomeOf);

  it('50 scans of one barcode by 50 accounts make one ticket', async () => {
    const barcode = newBarcode(api, store);
    const replies = await atOnce(50, (process, index) => scan(process.as(`c${index}@example.com`), barcode));
    expect(tally(replies)).toEqual({ 201: 1, '409 ticket_used': 49 });
    expect(await api.db.$count(tickets)).toBe(1);
    expect(await api.db.$count(users, isNotNull(users.lastCutAt))).toBe(1);
  });

  it('50 scans of one barcode by one account make one ticket, and exactly 30 refusals are counted', async () => {
    const barcode = newBarcode(api, store);
    const replies = await atOnce(50, (process) => scan(process.as(KIM), barcode));
    expect(tally(replies)).toEqual({ 201: 1, '409 ticket_used': 30, '429 too_many_refusals': 19 });
    expect([await api.db.$count(tickets), await api.db.$count(users)]).toEqual([1, 1]);
  });

  it('50 retries of one scan all get the one ticket', async () => {
    const barcode = newBarcode(api, store);
    const replies = await atOnce(50, (process) => scan(process.as(KIM), barcode, 'key'));
    expect(tally(replies)).toEqual({ 201: 50 });
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  });

  it('50 different barcodes from one account make three', async () => {
    await api.as(KIM).get('/me');
    // The account is held until more scans than the limit are in the database, each having counted no ticket yet.
    const { replies } = await api.db.transaction(async (tx) => {
      await tx.select().from(users).for('update');
      const replies = atOnce(50, (process) => scan(process.as(KIM), newBarcode(api, store)));
      const blocked = sql`not granted and pid in (select pid from pg_locks where relation = 'users'::regclass
        and database = (select oid from pg_database where datname = current_database()))`;
      await expect.poll(() => tx.$count(sql`pg_locks`, blocked), { timeout: 30_000 }).toBeGreaterThan(3);
      return { replies };
    });
    expect(countBy(await replies, 'status')).toEqual({ 201: 3, 429: 47 });
    expect(await api.db.$count(tickets)).toBe(3);
  });

  it("a family's three scans are all accepted", async () => {
    const family = (index: number) => `family${Math.floor(index / 3)}@example.com`;
    const replies = await atOnce(60, (process, index) => scan(process.as(family(index)), newBarcode(api, store)));
    expect(tally(replies)).toEqual({ 201: 60 });
  });

  it('20 answers make one stamp', async () => {
    const { body: ticket } = await scan(api.as(KIM), newBarcode(api, store));
    api.clock.advance(HOUR_MS);
    const replies = await atOnce(20, (process) => answer(process.as(KIM), ticket.id));
    expect(tally(replies)).toEqual({ 201: 1, '409 already_answered': 19 });
    expect([await api.db.$count(stamps), await api.db.$count(answers)]).toEqual([1, 1]);
  });

  it('10 runs make one draw', async () => {
    await visit(api, store, customers(api, 12));
    await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 2 }]);
    api.clock.set('2027-02-02');
    const replies = await atOnce(10, (process) => runDraw(process, '2027-01'));
    expect(tally(replies)).toEqual({ 200: 1, '409 draw_already_run': 9 });
    expect(await api.db.$count(drawResults)).toBe(12);
    expect(await api.db.$count(drawResults, isNotNull(drawResults.prize))).toBe(2);
  });

  it('10 redemptions use a voucher once', async () => {
    const code = await winVoucher(api, store, api.as(KIM));
    const replies = await atOnce(10, (process) => process.admin.post('/operator/vouchers/redeem', { code }));
    expect(tally(replies)).toEqual({ 200: 1, '409 voucher_redeemed': 9 });
  });

  it('a deletion leaves nothing behind of the scans, answers, edits and draw that race it', async () => {
    const leaving = customers(api, 15);
    await visit(api, store, leaving);
    await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 15 }]);
    api.clock.set('2027-02-02');
    const open = await Promise.all(leaving.map((customer) => scan(customer, newBarcode(api, store))));
    api.clock.advance(HOUR_MS);

    const replies: TestReply[] = [];
    for (const [index, customer] of leaving.entries()) {
      const racing = [
        customer.delete('/me'),
        scan(customer, newBarcode(api, store)),
        answer(customer, open[index]!.body.id, { comment: 'Mine' }),
        customer.put('/me', { nickname: 'Still here' }),
        ...(index === 7 ? [runDraw(api, '2027-01')] : []),
      ];
      replies.push(...(await Promise.all(racing)));
    }
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await api.db.$count(tickets, isNotNull(tickets.userId))).toBe(0);
    expect(await api.db.$count(answers, isNotNull(answers.ticketId))).toBe(0);
    expect([await api.db.$count(stamps), await api.db.$count(drawResults)]).toEqual([0, 0]);
    const left = await api.db.selectDistinct({ nickname: users.nickname, lastCutAt: users.lastCutAt }).from(users);
    expect(left).toEqual([{ nickname: '', lastCutAt: null }]);
  });

  it('admins who all step down leave one', async () => {
    const admins = ['admin', 'a', 'b', 'c', 'd', 'e'].map((name) => `${name}@example.com`);
    for (const email of admins) await api.admin.put(`/operator/roles/${email}`, { role: 'admin' });
    const replies = await atOnce(6, (process, index) =>
      process.as(admins[index]!).delete(`/operator/roles/${admins[index]}`),
    );
    expect(tally(replies)).toEqual({ 204: 5, '409 last_admin': 1 });
  });
});
