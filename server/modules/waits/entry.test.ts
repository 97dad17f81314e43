import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { sampleOf } from '../../testing/samples.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { outcomeOf, scan } from '../../testing/visits.ts';
import { saveSamples } from './live.queries.ts';

const inTokyo = (time: string) => new Date(`2027-01-${time}+09:00`).toISOString();
const setEntry = (api: TestApi, store: StoreRow, body: object) =>
  api.admin.put(`/operator/stores/${store.id}/entry`, body);

describeApi("today's entry", (api) => {
  const set = (store: StoreRow, body: object) => setEntry(api, store, body);
  const count = (store: StoreRow, waiting: number) => api.admin.put(`/operator/stores/${store.id}/live`, { waiting });
  const get = async (path: string, from = api) => (await from.anonymous.get(path)).body;
  const liveAt = (store: StoreRow, from = api) => get(`/stores/${store.id}/live`, from);
  const sampledSlots = async () => (await api.db.select().from(waitSamples)).map(({ slot }) => slot).sort();

  it('pauses with no minutes or outlook, in every process, and reopens by itself', async () => {
    const [store, other] = [await api.addStore(), await api.secondProcess()];
    const halfHours = Array.from({ length: 56 * 48 }, (_, back) => api.clock.now() - DAY_MS - back * 30 * MINUTE_MS);
    await saveSamples(
      api.db,
      halfHours.map((atMs) => sampleOf(store, atMs, 3)),
    );
    await count(store, 5);
    expect((await get(`/stores/${store.id}/outlook`, other)).slots).toHaveLength(4);

    const staff = await api.staffOf([store.id]);
    const paused = await staff.put(`/operator/stores/${store.id}/entry`, {
      state: 'paused',
      minutes: 15,
      reason: 'queue',
    });
    const stopped = { state: 'paused', reason: 'queue', until: inTokyo('15T12:15') };
    const live = { waiting: 5, minutes: null, stopped };
    expect(paused.body).toMatchObject(live);
    expect(await get('/live')).toMatchObject({ live: [live], stopped: [{ storeId: store.id, ...stopped }] });
    api.clock.advance(SECOND_MS);
    expect(await get(`/stores/${store.id}/outlook`, other)).toMatchObject({ live, slots: [] });

    api.clock.set(Date.parse(stopped.until));
    expect(await liveAt(store)).toMatchObject({ minutes: expect.any(Object), stopped: null });
    expect((await get('/live')).stopped).toEqual([]);
  });

  it.each<[HoursRange, string, string]>([
    [['10:00', '20:00'], '15T12:00', '15T20:00'],
    [['10:00', '20:00'], '15T07:00', '15T20:00'],
    [['18:00', '25:00'], '15T23:00', '16T01:00'],
    [['00:00', '24:00'], '15T12:00', '16T00:00'],
  ])('with hours %j, ended at %s lasts until %s, with no count too', async (range, now, until) => {
    const store = await api.addStore({ openHours: { weekly: sameHoursEveryDay([range]), closed: [] } });
    api.clock.set(Date.parse(inTokyo(now)));
    await set(store, { state: 'ended' });
    const stopped = { storeId: store.id, state: 'ended', reason: null, until: inTokyo(until) };
    expect(await get('/live')).toEqual({ live: [], stopped: [stopped] });
    expect((await set(store, { state: 'open' })).body.stopped).toBeNull();
  });

  it('writes no samples meanwhile, typed or fed, nor when the events come days late', async () => {
    const [typed, fed, late] = [await api.addStore(), await api.addStore(), await api.addStore()];
    const machine = await machineFor(api);
    const storeIds = [typed.id, fed.id, late.id];
    await api.admin.put('/operator/entry', { state: 'ended', reason: 'weather', storeIds });
    api.clock.advance(10 * MINUTE_MS);
    const duringStop = api.clock.now();
    await count(typed, 0);
    await machine.post('/feed/events', { events: [feedEvent(fed, 1, 'issued', duringStop)], alive: [fed.code] });
    api.clock.advance(HOUR_MS);
    await api.admin.put('/operator/entry', { state: 'open', storeIds });
    await count(typed, 2);
    expect(await sampledSlots()).toEqual([26]);

    const events = [duringStop, duringStop + 2 * HOUR_MS].map((atMs, at) => feedEvent(late, at + 1, 'issued', atMs));
    api.clock.advance(2 * DAY_MS);
    await machine.post('/feed/events', { events });
    expect(await sampledSlots()).toEqual([26, 28]);
  });

  it('still takes the tickets of those in the line, and gives them their turn', async () => {
    const store = await api.addStore();
    const issued = feedEvent(store, 1, 'issued', api.clock.now());
    await (await machineFor(api, store)).post('/feed/events', { events: [issued] });
    await set(store, { state: 'ended' });
    const ann = api.as('ann@example.com');
    expect(outcomeOf(await scan(ann, issued.barcode))).toBe('201');
    expect((await ann.get('/tickets')).body.tickets).toMatchObject([{ turn: { state: 'waiting', ahead: 0 } }]);
  });

  it('changes many stores or none, and audits those that changed', async () => {
    const [first, second, spared] = [await api.addStore(), await api.addStore(), await api.addStore()];
    const setMany = async (body: object, ...storeIds: string[]) =>
      outcomeOf(await api.admin.put('/operator/entry', { ...body, storeIds }));
    expect(await setMany({ state: 'ended' }, first.id, randomUUID())).toBe('404 not_found');
    expect((await get('/live')).stopped).toEqual([]);
    expect(await setMany({ state: 'ended', reason: 'weather' }, first.id, second.id, first.id)).toBe('204');
    expect((await get('/live')).stopped).toMatchObject([{ storeId: first.id }, { storeId: second.id }]);
    await set(first, { state: 'paused', minutes: 30 });
    await setMany({ state: 'open' }, second.id, spared.id);
    await set(spared, { state: 'open' });

    const { entries } = (await api.admin.get('/operator/audit')).body;
    expect(entries.map(({ summary }: any) => summary)).toEqual([
      '1 store reopened entry (002)',
      '1 store paused entry for 30 minutes (001)',
      '2 stores ended entry for the day (001, 002): weather',
    ]);
  });

  it('refuses a change made from an old screen, and does not lengthen a pause that is sent again', async () => {
    const [store, other] = [await api.addStore(), await api.addStore()];
    const pause = () =>
      api.admin.put(
        `/operator/stores/${store.id}/entry`,
        { state: 'paused', minutes: 30, version: 0 },
        { 'idempotency-key': 'once' },
      );
    const first = (await pause()).body;
    api.clock.advance(MINUTE_MS);
    expect((await pause()).body).toEqual(first);
    expect(outcomeOf(await set(store, { state: 'open', version: 0 }))).toBe('409 record_changed');

    const reopenBoth = async (version: number) =>
      outcomeOf(await api.admin.put('/operator/entry', { state: 'open', storeIds: [store.id, other.id], version }));
    await set(other, { state: 'ended' });
    expect(await reopenBoth(first.version)).toBe('409 record_changed');
    const { stores } = (await api.admin.get('/operator/entry')).body;
    expect(await reopenBoth(Math.max(...stores.map(({ version }: any) => version)))).toBe('204');
  });

  it('refuses a pause with no length, or one that is too short or long', async () => {
    const store = await api.addStore();
    for (const minutes of [undefined, 14, 121]) {
      const { body } = await set(store, { state: 'paused', minutes });
      expect(body.error.values.problems).toMatchObject([{ field: 'minutes' }]);
    }
  });
});

describeOnPostgres("today's entry, raced", (api) => {
  it('lets one of several changes from the same version through', async () => {
    const store = await api.addStore();
    const tries = Array.from({ length: 8 }, () => setEntry(api, store, { state: 'ended', version: 0 }));
    expect((await Promise.all(tries)).filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
