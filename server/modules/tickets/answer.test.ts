import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '#domain/time';
import { answers } from '../../db/schema/answers.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { answer, newBarcode, outcomeOf, scan, SCORES, visit } from '../../testing/visits.ts';

describeApi('answering a survey', (api) => {
  let store: StoreRow;
  let kim: TestClient;
  const newTicket = async (): Promise<string> => (await scan(kim, newBarcode(api, store))).body.id;
  const stored = () => api.db.select().from(answers).orderBy(answers.createdAt);

  beforeEach(async () => {
    store = await api.addStore();
    kim = api.as('kim@example.com');
  });

  it('earns one stamp, and leaves the ticket answered for good', async () => {
    const id = await newTicket();
    api.clock.advance(HOUR_MS);
    const { status, body } = await answer(kim, id.toUpperCase(), { comment: ' <b>良い</b> 💈 ' });
    expect([status, body]).toEqual([201, { stamp: { id: expect.any(String), month: '2027-01' } }]);
    expect((await kim.get('/stamps')).body).toEqual({
      stamps: [{ ...body.stamp, createdAt: '2027-01-15T04:00:00.000Z' }],
      currentMonth: '2027-01',
    });

    for (const time of ['2027-01-15T05:00:00Z', '2027-03-01', '2026-01-01']) {
      api.clock.set(time);
      expect(outcomeOf(await answer(kim, id, { scores: [1, 1, 1, 1, 1] }))).toBe('409 already_answered');
      expect((await kim.get('/tickets')).body.tickets).toMatchObject([{ state: 'answered' }]);
    }
    expect(await stored()).toMatchObject([{ scores: SCORES, comment: '<b>良い</b> 💈', storeId: store.id }]);
  });

  it('tells a repeat whether it is what was stored', async () => {
    const [ticket] = await visit(api, store, [kim], { comment: 'Good' });
    const [{ id: stampId }] = (await kim.get('/stamps')).body.stamps;
    for (const [input, sameAnswers] of [
      [{ comment: ' Good ' }, true],
      [{ comment: null }, false],
      [{ comment: 'Good', scores: SCORES.toReversed() }, false],
    ] satisfies [object, boolean][]) {
      const { error } = (await answer(kim, ticket!.id, input)).body;
      expect([error.code, error.values]).toEqual(['already_answered', { stampId, month: '2027-01', sameAnswers }]);
    }
  });

  it('is possible from exactly 60 minutes until just before 7 days', async () => {
    const [first, second, third] = [await newTicket(), await newTicket(), await newTicket()];
    api.clock.advance(HOUR_MS - 1);
    expect(outcomeOf(await answer(kim, first))).toBe('409 not_open_yet');
    api.clock.advance(1);
    expect(outcomeOf(await answer(kim, first))).toBe('201');
    api.clock.advance(7 * DAY_MS - HOUR_MS - 1);
    expect(outcomeOf(await answer(kim, second))).toBe('201');
    api.clock.advance(1);
    expect(outcomeOf(await answer(kim, third))).toBe('409 ticket_expired');
  });

  it("treats another customer's ticket as one that does not exist", async () => {
    const id = await newTicket();
    api.clock.advance(HOUR_MS);
    const lee = api.as('lee@example.com');
    const [theirs, nobodys] = [await answer(lee, id), await answer(lee, randomUUID())];
    expect([theirs.status, theirs.body]).toEqual([404, nobodys.body]);
    expect(await stored()).toEqual([]);
  });

  it('keeps the ticket open after invalid input', async () => {
    const id = await newTicket();
    api.clock.advance(HOUR_MS);
    const scores = [
      [5, 5, 5, 5],
      [5, 5, 5, 5, 5, 5],
      [0, 5, 5, 5, 5],
      [6, 5, 5, 5, 5],
      [4.5, 5, 5, 5, 5],
    ];
    for (const input of [...scores.map((wrong) => ({ scores: wrong })), { comment: 'x'.repeat(501) }]) {
      expect(outcomeOf(await answer(kim, id, input))).toBe('422 invalid_input');
    }
    expect(outcomeOf(await answer(kim, id, { comment: 'あ'.repeat(500) }))).toBe('201');
  });

  it("stamps the store's month at the time of the answer", async () => {
    api.clock.set('2027-01-31T13:30:00Z');
    await visit(api, store, [kim]);
    await visit(api, store, [kim]);
    expect((await kim.get('/stamps')).body).toMatchObject({
      stamps: [{ month: '2027-01' }, { month: '2027-02', createdAt: '2027-01-31T15:30:00.000Z' }],
      currentMonth: '2027-02',
    });
  });

  it("shows the month of the customer's own store, or else that of most stores", async () => {
    await api.addStore();
    const losAngeles = await api.addStore({ timeZone: 'America/Los_Angeles' });
    api.clock.set('2027-01-31T20:00:00Z');
    expect((await kim.get('/stamps')).body.currentMonth).toBe('2027-02');
    await visit(api, losAngeles, [kim]);
    expect((await kim.get('/stamps')).body).toMatchObject({ stamps: [{ month: '2027-01' }], currentMonth: '2027-01' });
  });

  it("copies the customer's demographics as they are then, but never onto a child's answer", async () => {
    await kim.put('/me', { gender: 'female', ageBand: '30s', preferredStyle: 'long' });
    await visit(api, store, [kim], { comment: '  ' });
    await visit(api, store, [kim], { forChild: true, childAgeBand: 'child' });
    await kim.put('/me', { preferredStyle: 'buzz' });
    expect(await stored()).toMatchObject([
      { gender: 'female', ageBand: '30s', style: 'long', comment: null },
      { gender: 'unstated', ageBand: 'child', style: 'other' },
    ]);
  });

  it('gives one person key to each mailbox and store', async () => {
    await visit(api, store, [kim]);
    await visit(api, store, [api.as('kim+2@example.com')], { forChild: true, childAgeBand: '10s' });
    await visit(api, await api.addStore(), [kim]);
    await visit(api, store, [api.as('lee@example.com')]);
    const keys = (await stored()).map(({ personKey }) => personKey);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
  });
});
