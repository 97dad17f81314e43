import { sql } from 'drizzle-orm';
import countBy from 'lodash/countBy.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '#domain/time';
import { drawResults } from '../../db/schema/draws.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL, START_TIME } from '../../testing/fixtures.ts';
import { customers, outcomeOf, runDraw, setPrizes, visit, winVoucher } from '../../testing/visits.ts';
import { pickEntrants } from './queries.ts';

const FREE_CUT = { name: 'Free cut', count: 1 };
const RULES = { sponsor: 'The chain', selectionMethod: 'At random', entryDeadline: 'Month end', awardDate: 'The 5th' };
const FEBRUARY = '2027-02-10T03:00:00.000Z';
const PENDING = { outcome: 'pending', prize: null, voucherCode: null, revealedAt: null, redeemedAt: null };

const resultsOf = async (customer: TestClient) => (await customer.get('/draws')).body.draws;

describeApi(
  'the draw',
  (api) => {
    let store: StoreRow;
    let kim: TestClient;
    const record = async (month: string) =>
      (await api.admin.get('/operator/draws')).body.draws.find((draw: any) => draw.month === month);

    beforeEach(async () => {
      store = await api.addStore();
      kim = api.as('kim@example.com');
    });

    describe('settings', () => {
      it("shows anyone this month's prizes and the rules, and turns over at the stores' midnight", async () => {
        const current = async () => (await api.anonymous.get('/draws/current')).body;
        const disclaimer = expect.stringMatching(/Apple and Google are not sponsors/);
        expect(await current()).toEqual({ month: '2027-01', prizes: [], winners: 0, rules: null, disclaimer });

        const prizes = [FREE_CUT, { name: '¥500 ギフト券', count: 20 }];
        await setPrizes(api, '2027-01', prizes);
        await api.admin.put('/operator/draw-rules', { ...RULES, sponsor: 'Someone else' });
        await api.admin.put('/operator/draw-rules', RULES);
        api.clock.set('2027-01-31T14:59:59.999Z');
        expect(await current()).toEqual({ month: '2027-01', prizes, winners: 21, rules: RULES, disclaimer });
        api.clock.advance(1);
        expect(await current()).toMatchObject({ month: '2027-02', prizes: [], rules: RULES });
      });

      it.each([
        ['draws/2027-01', 'prizes_changed', (name: string) => ({ prizes: [{ name, count: 1 }] })],
        ['draw-rules', 'rules_changed', (sponsor: string) => ({ ...RULES, sponsor })],
      ])('refuses an edit of %s that started before another was saved', async (path, code, bodyOf) => {
        const save = (text: string, version?: number) =>
          api.admin.put(`/operator/${path}`, { ...bodyOf(text), version });
        const both = await Promise.all([save('Mine', 0), save('Yours', 0)]);
        expect(both.map(outcomeOf).sort()).toEqual(['200', `409 ${code}`]);
        expect(both.find(({ status }) => status === 409)!.body.error.values).toEqual({ by: ADMIN_EMAIL });

        const saved = await save('Second', 1);
        expect(saved.body).toMatchObject({ ...bodyOf('Second'), version: 2 });
        expect((await save('Second', 1)).body, 'a retry').toEqual(saved.body);
        expect(outcomeOf(await save('Stale', 1))).toBe(`409 ${code}`);
        expect((await save('From a program')).body).toMatchObject({ ...bodyOf('From a program'), version: 3 });
        expect((await api.admin.get('/operator/audit')).body.entries).toHaveLength(3);
      });

      it('lists the months around now, and any other with stamps or prizes', async () => {
        await visit(api, store, [kim, kim, api.as('lee@example.com')]);
        await setPrizes(api, '2027-12', [FREE_CUT]);
        api.clock.set('2027-06-10');
        const { draws } = (await api.admin.get('/operator/draws')).body;
        expect(draws.map(({ month, entrants, ended }: any) => [month, entrants, ended])).toEqual([
          ['2027-12', 0, false],
          ['2027-07', 0, false],
          ['2027-06', 0, false],
          ['2027-05', 0, true],
          ['2027-01', 2, true],
        ]);
      });
    });

    describe('running', () => {
      it("waits for the month to end in every store's zone, and for a prize", async () => {
        await api.addStore({ timeZone: 'Pacific/Honolulu', active: false });
        await visit(api, store, [kim]);
        await setPrizes(api, '2027-01', [FREE_CUT]);
        api.clock.set('2027-02-01T09:59:59.999Z');
        expect(outcomeOf(await runDraw(api, '2027-01'))).toBe('422 month_not_over');
        api.clock.advance(1);
        expect(outcomeOf(await runDraw(api, '2026-12'))).toBe('422 no_prizes');
        await setPrizes(api, '2027-01', []);
        expect(outcomeOf(await runDraw(api, '2027-01'))).toBe('422 no_prizes');
        await setPrizes(api, '2027-01', [{ name: 'Comb', count: 5 }]);
        expect((await runDraw(api, '2027-01')).body).toEqual({ entrants: 1, winners: 1 });
      });

      it('happens once, fixes the prizes and is recorded', async () => {
        await visit(api, store, customers(api, 6));
        await setPrizes(api, '2027-01', [FREE_CUT, { name: 'Comb "deluxe", {wide}', count: 2 }]);
        api.clock.set(FEBRUARY);
        expect((await runDraw(api, '2027-01')).body).toEqual({ entrants: 6, winners: 3 });
        const stored = await api.db.select().from(drawResults);
        expect(countBy(stored, 'prize')).toEqual({ 'Free cut': 1, 'Comb "deluxe", {wide}': 2, null: 3 });

        for (const time of [FEBRUARY, START_TIME]) {
          api.clock.set(time);
          expect(outcomeOf(await runDraw(api, '2027-01'))).toBe('409 draw_already_run');
          expect((await api.admin.put('/operator/draws/2027-01', { prizes: [FREE_CUT] })).status).toBe(409);
        }
        expect(await api.db.select().from(drawResults)).toEqual(stored);
        expect(await record('2027-01')).toMatchObject({
          entrants: 6,
          run: { at: FEBRUARY, by: ADMIN_EMAIL, winners: 3, redeemed: 0 },
        });
      });

      it('gives each entrant a like chance of each prize, however many stamps they hold', async () => {
        const people = customers(api, 3);
        await visit(api, store, [...people, people[0]!, people[0]!]);
        const orders = [];
        for (let run = 0; run < 600; run++) orders.push((await pickEntrants(api.db, '2027-01', 2)).join());
        // Each of the six orders is expected 100 times. Chance passes these bounds less than once in a million.
        const tallies = Object.values(countBy(orders));
        expect(tallies).toHaveLength(6);
        for (const tally of tallies) expect(Math.abs(tally - 100)).toBeLessThan(55);
      });

      it('leaves over the prizes listed last', async () => {
        await visit(api, store, customers(api, 3));
        await setPrizes(api, '2027-01', [FREE_CUT, { name: 'Comb', count: 5 }, { name: 'Wax', count: 5 }]);
        api.clock.set(FEBRUARY);
        await runDraw(api, '2027-01');
        expect(countBy(await api.db.select().from(drawResults), 'prize')).toEqual({ 'Free cut': 1, Comb: 2 });
      });

      it('can close a month in which nobody entered', async () => {
        await setPrizes(api, '2026-12', [FREE_CUT]);
        expect((await runDraw(api, '2026-12')).body).toEqual({ entrants: 0, winners: 0 });
      });

      it('counts many stamps and aliases of an address as one entrant, who wins once', async () => {
        const [tagged, shouted] = [api.as('kim+2@example.com'), api.as('KIM+3@Example.com')];
        await visit(api, store, [kim, kim, shouted]);
        api.clock.advance(DAY_MS);
        await visit(api, store, [tagged]);
        await setPrizes(api, '2027-01', [{ name: 'Comb', count: 10 }]);
        expect((await record('2027-01')).entrants).toBe(1);
        api.clock.set(FEBRUARY);
        expect((await runDraw(api, '2027-01')).body).toEqual({ entrants: 1, winners: 1 });

        await visit(api, store, [kim, shouted, tagged]);
        const results = await Promise.all([kim, shouted, tagged].map(resultsOf));
        expect(results.map(([{ outcome }]) => outcome)).toEqual(['lost', 'lost', 'won']);
      });

      it('leaves no trace when its last step fails', async () => {
        await visit(api, store, [kim]);
        await setPrizes(api, '2027-01', [FREE_CUT]);
        api.clock.set(FEBRUARY);
        await api.db.execute(sql`alter table audit_log add constraint no_draws check (subject <> 'draw')`);
        const failed = await runDraw(api, '2027-01');
        await api.db.execute(sql`alter table audit_log drop constraint no_draws`);
        expect([failed.status, await api.db.$count(drawResults)]).toEqual([500, 0]);
        expect((await runDraw(api, '2027-01')).body).toEqual({ entrants: 1, winners: 1 });
      });
    });

    describe('results', () => {
      it('read alike for winner and loser, before and after the run, until a later stamp', async () => {
        const both = customers(api, 2);
        const everything = () =>
          Promise.all(both.flatMap((c) => ['/draws', '/stamps', '/me'].map(async (path) => (await c.get(path)).body)));
        await visit(api, store, both);
        expect(await resultsOf(both[0]!)).toEqual([]);
        await setPrizes(api, '2027-01', [FREE_CUT]);
        api.clock.set(FEBRUARY);
        const beforeRun = await everything();
        await runDraw(api, '2027-01');
        expect(await everything()).toEqual(beforeRun);
        for (const customer of both) expect(await resultsOf(customer)).toEqual([{ month: '2027-01', ...PENDING }]);

        await visit(api, store, both);
        const revealed = { month: '2027-01', revealedAt: '2027-02-10T04:00:00.000Z', redeemedAt: null };
        expect(await Promise.all(both.map(resultsOf))).toEqual(
          expect.arrayContaining([
            [
              {
                ...revealed,
                outcome: 'won',
                prize: 'Free cut',
                voucherCode: expect.stringMatching(/^\w{4}(-\w{4}){2}$/),
              },
            ],
            [{ ...revealed, outcome: 'lost', prize: null, voucherCode: null }],
          ]),
        );
      });

      it('are revealed by the run when a later stamp is already there, skipped months or not', async () => {
        await visit(api, store, [kim]);
        api.clock.set(FEBRUARY);
        await visit(api, store, [kim]);
        api.clock.set('2027-06-10');
        await visit(api, store, [kim]);
        expect(await resultsOf(kim)).toEqual(['2027-02', '2027-01'].map((month) => ({ month, ...PENDING })));

        api.clock.set('2027-06-20');
        await setPrizes(api, '2027-01', [FREE_CUT]);
        await runDraw(api, '2027-01');
        expect(await resultsOf(kim)).toMatchObject([
          { month: '2027-02', outcome: 'pending' },
          { month: '2027-01', outcome: 'won', revealedAt: '2027-06-20T00:00:00.000Z' },
        ]);
      });

      it('stay revealed when the clock is set back, and a stamp earned too late enters the next draw', async () => {
        const voucherCode = await winVoucher(api, store, kim);
        api.clock.set(START_TIME);
        expect(await resultsOf(kim)).toMatchObject([{ outcome: 'won', voucherCode }]);

        const late = api.as('late@example.com');
        await visit(api, store, [late]);
        expect((await late.get('/stamps')).body.stamps).toMatchObject([{ month: '2027-02' }]);
        expect(await resultsOf(late)).toEqual([]);
        expect((await record('2027-02')).entrants).toBe(2);
      });
    });

    describe('vouchers', () => {
      it('are redeemed once, by staff of any store, however the code is typed', async () => {
        const code = await winVoucher(api, store, kim);
        const staff = await api.staffOf([(await api.addStore()).id]);
        const typed = { code: code.toLowerCase().replaceAll('-', ' ') };
        const voucher = { code, month: '2027-01', prize: 'Free cut', version: expect.any(Number) };
        expect((await staff.post('/operator/vouchers/check', typed)).body).toEqual({ ...voucher, redeemed: null });

        const redeemed = { at: '2027-02-10T04:00:00.000Z', by: 'staff@example.com' };
        expect((await staff.post('/operator/vouchers/redeem', typed)).body).toEqual({ ...voucher, redeemed });
        expect(outcomeOf(await api.admin.post('/operator/vouchers/redeem', { code }))).toBe('409 voucher_redeemed');
        expect((await api.admin.post('/operator/vouchers/check', { code })).body).toEqual({ ...voucher, redeemed });
        expect(await resultsOf(kim)).toMatchObject([{ redeemedAt: redeemed.at }]);
        expect((await record('2027-01')).run.redeemed).toBe(1);

        const { entries } = (await api.admin.get('/operator/audit')).body;
        expect(entries.map(({ subject, by }: any) => `${subject} ${by}`)).toEqual([
          'voucher staff@example.com',
          `draw ${ADMIN_EMAIL}`,
          `prizes ${ADMIN_EMAIL}`,
        ]);
      });

      it('give the first result to a retry after a lost reply, and to nobody else', async () => {
        const code = await winVoucher(api, store, kim);
        const redeem = (operator: TestClient, key: string) =>
          operator.post('/operator/vouchers/redeem', { code }, { 'idempotency-key': key });
        const first = await redeem(api.admin, 'key');
        api.clock.advance(1000);
        expect(await redeem(api.admin, 'key')).toMatchObject({ status: 200, body: first.body });
        expect(outcomeOf(await redeem(api.admin, 'another'))).toBe('409 voucher_redeemed');
        expect(outcomeOf(await redeem(await api.staffOf([store.id]), 'key'))).toBe('409 voucher_redeemed');
        expect((await record('2027-01')).run.redeemed).toBe(1);
      });

      it('that were never issued are not found', async () => {
        const reply = await api.admin.post('/operator/vouchers/redeem', { code: 'AAAA-AAAA-AAAA' });
        expect(outcomeOf(reply)).toBe('404 not_found');
      });
    });
  },
  { reportCrash: () => {} },
);
