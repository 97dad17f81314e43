import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import type { FeedEvent } from '#domain/api/feed';
import { parseBarcode } from '#domain/barcode';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import { feedDays, feedKeys, feedStores } from '../../db/schema/feed.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { seeded } from '../../demo/sample/chance.ts';
import { connectableStore, samplesOfStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, machineFor, newFeedKey } from '../../testing/feed.ts';
import { START_TIME, storeInput } from '../../testing/fixtures.ts';
import { MAX_TICKETS_A_DAY } from './rules/ledger.ts';
import { FeedService } from './service.ts';
import { FeedUpkeep } from './upkeep.service.ts';

const START_MS = Date.parse(START_TIME);

describeApi('the feed', (api) => {
  const liveAt = async (store: StoreRow, from = api) => (await from.anonymous.get(`/stores/${store.id}/live`)).body;
  const deskAt = async (store: StoreRow) => (await api.admin.get(`/operator/stores/${store.id}/live`)).body;
  const samplesAt = (store: StoreRow) => samplesOfStore(api, store);
  const audited = async () => (await api.admin.get('/operator/audit')).body.entries.map(({ event }: any) => event.code);

  const connectable = () => connectableStore(api);

  it('gives each request its own receipt when together they take several transactions', async () => {
    const rows = Array.from({ length: 700 }, (_, at) => ({ ...storeInput({ code: `S${at}` }), updatedAt: new Date() }));
    const chain = await api.context.changes.commit(['stores'], (tx) => tx.insert(stores).values(rows).returning());
    const machine = await machineFor(api);
    const issue = async (some: StoreRow[], number: number) => {
      const events = some.map((store) => feedEvent(store, number, 'issued', api.clock.now()));
      return (await machine.post('/feed/events', { events })).body;
    };
    await issue(chain.slice(0, 100), 1);
    expect(await Promise.all([issue(chain.slice(0, 400), 1), issue(chain.slice(300), 2)])).toEqual([
      { accepted: 300, repeated: 100, rejected: [] },
      { accepted: 400, repeated: 0, rejected: [] },
    ]);
    const { live } = (await api.anonymous.get('/live')).body;
    expect(countBy(live, 'waiting')).toEqual({ 1: 600, 2: 100 });
  });

  it('counts tickets issued less those started or cancelled, at once, and takes a batch again', async () => {
    const { store, send, events } = await connectable();
    const batch = [
      ...events('issued', [1, 2, 3, 4, 5, 6], 9),
      ...events('started', [1, 2], 4),
      ...events('cancelled', [4]),
    ];
    expect(await send(batch)).toEqual({ accepted: 9, repeated: 0, rejected: [] });
    const live = await liveAt(store);
    expect(live).toMatchObject({ waiting: 3, cutting: 2, updatedAt: START_TIME });
    expect(live.minutes.low).toBeLessThan(live.minutes.expected);
    expect(live.minutes.expected).toBeLessThan(live.minutes.high);
    expect((await api.anonymous.get('/live')).body.live).toEqual([{ storeId: store.id, ...live }]);
    expect(await send(batch)).toEqual({ accepted: 0, repeated: 9, rejected: [] });
    expect(await liveAt(store)).toEqual(live);
  });

  it('stops counting someone who left, but not a line that one ticket jumped, and starts each day empty', async () => {
    const { store, send, events } = await connectable();
    await send([...events('issued', [1, 2, 3, 4, 10], 9), ...events('started', [3], 5)]);
    expect((await liveAt(store)).waiting).toBe(4);
    await send(events('started', [2]));
    expect((await liveAt(store)).waiting).toBe(2);
    api.clock.advance(DAY_MS);
    await send([], [store.code]);
    expect(await liveAt(store)).toMatchObject({ waiting: 0, cutting: null, minutes: { expected: 0 } });
  });

  it('lists each bad event, and takes the rest', async () => {
    const { store, send, events } = await connectable();
    const other = await api.addStore();
    const [good] = events('issued', [1]) as [FeedEvent];
    const bad: [unknown, string][] = [
      [null, 'invalid_event'],
      [{ ...good, type: 'paid' }, 'invalid_event'],
      [{ ...good, at: '2027-01-15T12:00:00' }, 'invalid_event'],
      [{ ...good, barcode: 'a\0b' }, 'bad_barcode'],
      [feedEvent(other, 1, 'issued', START_MS), 'wrong_store'],
      [feedEvent(store, 2, 'issued', START_MS - 56 * DAY_MS - 1), 'too_old'],
      [feedEvent(store, 2, 'issued', START_MS + 15 * MINUTE_MS + 1), 'too_early'],
      [{ ...feedEvent(store, 2, 'issued', START_MS + DAY_MS), at: START_TIME }, 'wrong_day'],
    ];
    const edges = [START_MS - 56 * DAY_MS, START_MS + 15 * MINUTE_MS].map((atMs) =>
      feedEvent(store, 3, 'issued', atMs),
    );
    expect(await send([...bad.map(([event]) => event), good, ...edges], [other.code])).toEqual({
      accepted: 3,
      repeated: 0,
      rejected: bad.map(([, code], index) => ({ index, code })),
      rejectedAlive: [{ index: 0, code: 'wrong_store' }],
    });
    expect(await liveAt(store)).toMatchObject({ waiting: 2, updatedAt: START_TIME });
    expect((await liveAt(other)).waiting).toBeNull();
    const chain = await machineFor(api);
    const unknown = await chain.post('/feed/events', { events: [{ ...good, barcode: 'NOPE-20270115-1' }] });
    expect(unknown.body.rejected).toEqual([{ index: 0, code: 'unknown_store' }]);
    expect((await chain.post('/feed/events', { events: Array(501).fill(good) })).status).toBe(422);
  });

  it('refuses a body that is no batch, and takes a batch whatever is in alive', async () => {
    const { store, events } = await connectable();
    const machine = await machineFor(api, store);
    const [first, second] = events('issued', [1, 2]);
    for (const body of [{ event: [first] }, { ...first }, {}]) {
      expect((await machine.post('/feed/events', body)).status).toBe(422);
    }
    const receiptFor = async (body: object) => (await machine.post('/feed/events', body)).body;
    expect(await receiptFor({ events: [first], alive: null })).toMatchObject({ accepted: 1 });
    expect(await receiptFor({ events: null, alive: [store.code] })).toEqual({ accepted: 0, repeated: 0, rejected: [] });
    expect(await receiptFor({ events: [second], alive: [7, store.code] })).toMatchObject({
      accepted: 1,
      rejectedAlive: [{ index: 0, code: 'invalid_event' }],
    });
  });

  it('bounds the tickets of a day', async () => {
    const { send, events } = await connectable();
    const from = (first: number) => Array.from({ length: 500 }, (_, index) => first + index);
    for (let first = 0; first < MAX_TICKETS_A_DAY; first += 500) await send(events('issued', from(first)));
    expect(await send([...events('issued', [1e6]), ...events('started', [0])])).toMatchObject({
      accepted: 1,
      rejected: [{ index: 0, code: 'day_full' }],
    });
  });

  it('is as new as the latest event or sign of life, and has no minutes when stale or closed', async () => {
    const { store, send, events } = await connectable();
    await send([], [store.code]);
    expect([(await liveAt(store)).waiting, (await deskAt(store)).feed]).toEqual([null, null]);
    await send(events('issued', [1], 1));
    api.clock.advance(15 * MINUTE_MS);
    expect((await api.anonymous.get('/live')).body.live[0].minutes).not.toBeNull();
    api.clock.advance(1);
    expect((await api.anonymous.get('/live')).body.live).toMatchObject([{ updatedAt: START_TIME, minutes: null }]);
    await send([], [store.code.toLowerCase()]);
    api.clock.advance(SECOND_MS);
    await send([], [store.code]);
    const updatedAt = new Date(api.clock.now()).toISOString();
    expect(await deskAt(store)).toMatchObject({ updatedAt, minutes: {}, feed: { lastHeardAt: updatedAt } });
    api.clock.set('2027-01-15T20:00:00+09:00');
    await send([], [store.code]);
    expect(await liveAt(store)).toMatchObject({ waiting: 1, minutes: null });
  });

  it('lets a typed count stand until the next event', async () => {
    const { store, send, events } = await connectable();
    const first = events('issued', [1, 2]);
    await send(first);
    api.clock.advance(10 * MINUTE_MS);
    await api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 7 });
    await send([...first, ...events('issued', [1], 3 * 24 * 60)], [store.code]);
    expect(await deskAt(store)).toMatchObject({ waiting: 7, feed: { isOverridden: true } });
    expect((await samplesAt(store)).at(-1)).toBe('2027-01-15 24: 7');
    await send(events('issued', [3], 5));
    expect((await deskAt(store)).waiting).toBe(7);
    // A machine that uploads its events less often than it gives signs of life.
    api.clock.advance(10 * MINUTE_MS);
    await send([], [store.code]);
    await send(events('issued', [4], 5));
    expect(await deskAt(store)).toMatchObject({ waiting: 4, feed: { isOverridden: false } });
  });

  it('makes samples, leaves gaps, and corrects them by late events', async () => {
    const { store, send, events } = await connectable();
    await send([...events('issued', [2], 110), ...events('issued', [3], 100)]);
    await send([], [store.code]);
    expect(await samplesAt(store)).toEqual(['2027-01-15 20: 2', '2027-01-15 24: 2']);
    await send(events('issued', [1], 115));
    api.clock.advance(HOUR_MS);
    await send(events('started', [1], 130));
    expect(await samplesAt(store)).toEqual(['2027-01-15 20: 3', '2027-01-15 21: 2', '2027-01-15 24: 2']);

    const forecast = async () => (await api.anonymous.get(`/stores/${store.id}/forecast?weekday=5`)).body;
    expect(await forecast()).toEqual({ slots: [], weeks: 0 });
    await send([1, 2, 3].flatMap((weeks) => events('issued', [1, 2], weeks * 7 * 24 * 60)));
    expect(await forecast()).toMatchObject({ slots: [{ time: '13:00', waiting: 2 }], weeks: 3 });
  });

  it('connects a store by its first ticket, and knows its genuine ones until it is disconnected', async () => {
    const { store, send, events } = await connectable();
    const check = (number: number) =>
      api.context.use(FeedService).checkTicket(store.id, parseBarcode(`${store.code}-20270115-00${number}`)!);
    expect(await check(1)).toBe('unconnected');
    await send([...events('issued', [1, 2]), ...events('cancelled', [2]), ...events('started', [3])]);
    expect(await Promise.all([1, 2, 3, 4].map(check))).toEqual(['genuine', 'unknown', 'unknown', 'unknown']);
    for (let twice = 0; twice < 2; twice++) {
      expect((await api.admin.delete(`/operator/stores/${store.id}/feed`)).status).toBe(204);
    }
    await send([], [store.code]);
    expect([await check(4), (await deskAt(store)).feed]).toEqual(['unconnected', null]);
    await send(events('issued', [5]));
    expect([await check(1), await check(4)]).toEqual(['genuine', 'unknown']);
    expect(await audited()).toEqual(['feed_connected', 'feed_disconnected', 'feed_connected', 'feed_key_created']);
  });

  it('stores only the hash of a key, and refuses it in every process once it is revoked', async () => {
    const { id, key } = await newFeedKey(api);
    const other = await api.secondProcess();
    const report = async () => (await other.withToken(key).post('/feed/events', { events: [] })).status;
    expect(await report()).toBe(200);
    const { keys } = (await api.admin.get('/operator/feed-keys')).body;
    expect(keys).toMatchObject([{ id, name: 'Machine', storeId: null, lastUsedAt: START_TIME }]);
    expect(JSON.stringify([keys, await api.db.select().from(feedKeys)])).not.toContain(key.slice(5));
    for (let twice = 0; twice < 2; twice++)
      expect((await api.admin.delete(`/operator/feed-keys/${id}`)).status).toBe(204);
    expect([await report(), (await api.admin.get('/operator/feed-keys')).body.keys]).toEqual([401, []]);
    expect(await audited()).toEqual(['feed_key_revoked', 'feed_key_created']);
    expect((await api.admin.post('/operator/feed-keys', { name: 'Machine', storeId: id })).status).toBe(422);
  });

  it("learns a store's pace from late events, and drops events after eight weeks but keeps their samples", async () => {
    const { store, send, events } = await connectable();
    // One stylist, who takes half an hour over a cut.
    const dayAgo = (days: number) =>
      Array.from({ length: 12 }, (_, place) =>
        (['issued', 'started', 'finished'] as const).flatMap((type, step) =>
          events(type, [place], days * 24 * 60 - [place * 20, place * 31, place * 31 + 30][step]!),
        ),
      ).flat();
    await send([1, 2, 3, 56].flatMap(dayAgo));
    await send([...events('issued', [1, 2, 3], 5), ...events('started', [1], 4)]);
    expect((await liveAt(store)).minutes.expected).toBeLessThan(45);
    await api.context.use(FeedUpkeep).run();
    api.clock.advance(MINUTE_MS);
    await send([], [store.code]);
    expect((await liveAt(store)).minutes.expected).toBeGreaterThan(70);

    const samples = await samplesAt(store);
    expect(await api.db.$count(feedDays)).toBe(5);
    api.clock.advance(DAY_MS);
    await api.context.use(FeedUpkeep).run();
    expect([await api.db.$count(feedDays), await samplesAt(store)]).toEqual([4, samples]);
    expect(await api.db.select().from(feedStores)).toMatchObject([{ upkeepAt: new Date('2027-01-17T00:00+09:00') }]);
  });

  it('gives minutes while the stored pace is of an older form', async () => {
    const { store, send, events } = await connectable();
    await send(events('issued', [1, 2], 5), [store.code]);
    const { minutes } = await liveAt(store);
    await api.db
      .update(feedStores)
      .set({ pace: { cutMinutes: 12, rate: 0.2, rhythm: [], weights: {}, reach: [-1, 1] } });
    await send([...events('issued', [3], 4), ...events('cancelled', [3], 3)]);
    expect((await liveAt(store)).minutes).toEqual(minutes);
  });

  it('lists 600 connected stores in under 25 kB on the wire', async () => {
    const updatedAt = new Date(START_MS);
    const rows = Array.from({ length: 600 }, (_, nth) => ({ ...storeInput({ code: `S${nth}`, seats: 6 }), updatedAt }));
    const chain = await api.context.changes.commit(['stores'], (tx) => tx.insert(stores).values(rows).returning());
    const random = seeded('sizes');
    const events = chain.flatMap((store) => {
      const ago = (from: number, within: number) => START_MS - Math.floor((from + random() * within) * MINUTE_MS);
      const issued = Array.from({ length: 3 + random() * 12 }, (_, n) => feedEvent(store, n, 'issued', ago(30 - n, 1)));
      const started = Array.from({ length: 1 + random() * 4 }, (_, n) => feedEvent(store, n, 'started', ago(0, 10)));
      return [...issued, ...started];
    });
    const machine = await machineFor(api);
    await Promise.all(chunk(events, 500).map((batch) => machine.post('/feed/events', { events: batch })));
    const { bytes } = await api.anonymous.get('/live', { 'accept-encoding': 'gzip' });
    expect(JSON.parse(gunzipSync(bytes).toString()).live.filter(({ minutes }: any) => minutes)).toHaveLength(600);
    expect(bytes.length).toBeLessThan(25_000);
  });
});
