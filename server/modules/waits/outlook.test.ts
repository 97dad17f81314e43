import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import type { EventType } from '#domain/api/feed';
import { sameHoursEveryDay } from '#domain/openHours';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { storeInput } from '../../testing/fixtures.ts';
import { untilBlocked } from '../../testing/postgresSessions.ts';
import { sampleOf } from '../../testing/samples.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { saveSamples } from './live.queries.ts';

function helpersFor(api: TestApi) {
  const outlookAt = async (store: StoreRow, from = api) =>
    (await from.anonymous.get(`/stores/${store.id}/outlook`)).body.slots;
  const enter = (store: StoreRow, waiting: number) => api.admin.put(`/operator/stores/${store.id}/live`, { waiting });
  /** Each day is busy or quiet throughout. */
  async function storeWithHistory(days: number, hours: [string, string] = ['10:00', '20:00']): Promise<StoreRow> {
    const store = await api.addStore({ openHours: { weekly: sameHoursEveryDay([hours]), closed: [] } });
    const midnight = Date.parse('2027-01-15T00:00+09:00');
    const samples = Array.from({ length: days * 48 }, (_, back) =>
      sampleOf(store, midnight - (back + 1) * 30 * MINUTE_MS, [2, 8, 5, 3, 6][Math.floor(back / 48) % 5]!),
    );
    await api.context.changes.commit(['samples'], (tx) => saveSamples(tx, samples));
    return store;
  }

  return { outlookAt, enter, storeWithHistory };
}

describeApi('outlook', (api) => {
  const { outlookAt, enter, storeWithHistory } = helpersFor(api);

  it("follows today's count through the open half hours ahead, and is empty when that is stale", async () => {
    const store = await storeWithHistory(56);
    expect(await outlookAt(store)).toEqual([]);
    api.clock.advance(20 * SECOND_MS);
    for (const waiting of [9, 1]) {
      await enter(store, waiting);
      expect(await outlookAt(store)).toMatchObject(
        ['12:30', '13:00', '13:30', '14:00'].map((time) => ({ time, waiting })),
      );
    }
    api.clock.advance(15 * MINUTE_MS);
    expect(await outlookAt(store)).toHaveLength(4);
    api.clock.advance(1);
    expect(await outlookAt(store)).toEqual([]);
    api.clock.set('2027-01-15T19:10:00+09:00');
    await enter(store, 4);
    expect(await outlookAt(store)).toMatchObject([{ time: '19:30' }]);
  });

  it('takes in late events of the same day that leave the count as it was', async () => {
    const store = await storeWithHistory(56);
    const machine = await machineFor(api, store);
    const send = (type: EventType, numbers: number[], minutesAgo: number) =>
      machine.post('/feed/events', {
        events: numbers.map((number) => feedEvent(store, number, type, api.clock.now() - minutesAgo * MINUTE_MS)),
      });
    api.clock.advance(15 * MINUTE_MS);
    await send('issued', [100, 101], 0);
    const before = await outlookAt(store);
    await send('issued', range(60), 25);
    await send('cancelled', range(60), 0);
    const afresh = await outlookAt(store, await api.secondProcess());
    expect(afresh).not.toEqual(before);
    expect(await outlookAt(store)).toEqual(afresh);
  });

  it('is empty from the minute that the store closes', async () => {
    const store = await storeWithHistory(56);
    const weekly = sameHoursEveryDay([
      ['10:00', '12:10'],
      ['13:00', '20:00'],
    ]);
    await api.admin.put(`/operator/stores/${store.id}`, storeInput({ openHours: { weekly, closed: [] } }));
    await enter(store, 4);
    api.clock.advance(10 * MINUTE_MS - 1);
    expect(await outlookAt(store)).toHaveLength(3);
    api.clock.advance(1);
    expect(await outlookAt(store)).toEqual([]);
  });

  it('answers 304 until the count changes, in either case of the id, and is gone with its store', async () => {
    const store = await storeWithHistory(56);
    await enter(store, 4);
    const known = { 'if-none-match': String((await api.anonymous.get(`/stores/${store.id}/outlook`)).headers.etag) };
    const statuses = () =>
      Promise.all(
        [store.id, store.id.toUpperCase()].map(
          async (id) => (await api.anonymous.get(`/stores/${id}/outlook`, known)).status,
        ),
      );
    expect(await statuses()).toEqual([304, 304]);
    await enter(store, 5);
    expect(await statuses()).toEqual([200, 200]);
    await api.admin.put(`/operator/stores/${store.id}`, storeInput({ active: false }));
    expect(await statuses()).toEqual([404, 404]);
  });

  it('gives what a new process does, whatever was asked, typed and reported before', async () => {
    const store = await storeWithHistory(56, ['00:00', '24:00']);
    const machine = await machineFor(api, store);
    let ticket = 0;
    const send = (events: object[]) => machine.post('/feed/events', { events, alive: [store.code] });
    const actions = {
      wait: () => {},
      type: (waiting: number) => enter(store, waiting),
      signOfLife: () => send([]),
      issue: (size: number) => send([feedEvent(store, ++ticket, 'issued', api.clock.now() - size * 5 * MINUTE_MS)]),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(3), fc.constantFrom(0, 1, 20, 14 * 60 + 50));
    for (const [action, size, seconds] of fc.sample(step, { seed: 12, numRuns: 40 })) {
      await actions[action](size);
      await outlookAt(store);
      api.clock.advance(seconds * SECOND_MS);
      expect(await outlookAt(store)).toEqual(await outlookAt(store, await api.secondProcess()));
    }
  });

  it('runs on past midnight, and is empty while history is short', async () => {
    const [allHours, young] = [
      await storeWithHistory(56, ['00:00', '24:00']),
      await storeWithHistory(20, ['00:00', '24:00']),
    ];
    api.clock.set('2027-01-15T23:10:00+09:00');
    await Promise.all([enter(allHours, 4), enter(young, 4)]);
    expect(await outlookAt(allHours)).toMatchObject(['23:30', '00:00', '00:30', '01:00'].map((time) => ({ time })));
    expect(await outlookAt(young)).toEqual([]);
  });
});

describeOnPostgres('a count that is stored only after its time', (api) => {
  const { outlookAt, enter, storeWithHistory } = helpersFor(api);

  /** Reads as the next minute begins, while a count of 60 from the last one is held up. Then someone counts 1 again. */
  async function readTooSoon<Read>(store: StoreRow, minute: string, read: () => Promise<Read>): Promise<Read> {
    api.clock.set(`2027-01-15T${minute}:59.999+09:00`);
    await enter(store, 1);
    const { heldUp, early } = await api.db.transaction(async (tx) => {
      await tx.execute(sql`select from live_waits for update`);
      const heldUp = enter(store, 60);
      await untilBlocked(api.db);
      api.clock.advance(1);
      return { heldUp, early: await read() };
    });
    await heldUp;
    await enter(store, 1);
    return early;
  }

  it("is in the next half hour's outlook", async () => {
    const store = await storeWithHistory(56);
    expect(await readTooSoon(store, '12:29', () => outlookAt(store))).toHaveLength(4);
    expect(await outlookAt(store)).toEqual(await outlookAt(store, await api.secondProcess()));
  });

  it('is in the outlook of a process that only sees the same count again', async () => {
    const [store, other] = [await storeWithHistory(56), await api.secondProcess()];
    const early = await readTooSoon(store, '12:29', () => outlookAt(store, other));
    // Until then, the count now takes the place of that half hour's.
    api.clock.advance(15 * MINUTE_MS);
    const afresh = await outlookAt(store, await api.secondProcess());
    expect(afresh).not.toEqual(early);
    expect(await outlookAt(store, other)).toEqual(afresh);
  });

  it("is in the next day's history", async () => {
    const store = await storeWithHistory(7, ['00:00', '24:00']);
    const peak = async () => (await api.admin.get('/operator/overview')).body.stores[0].peak;
    expect([await readTooSoon(store, '23:59', peak), await peak()]).toEqual([8, 60]);
  });
});
