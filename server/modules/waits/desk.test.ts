import { expect, it } from 'vitest';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { HOUR_MS, MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import { connectableStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { START_TIME } from '../../testing/fixtures.ts';

describeApi('the Desk', (api) => {
  const put = (store: StoreRow, body: object) => api.admin.put(`/operator/stores/${store.id}/live`, body);
  const enter = async (store: StoreRow, body: object) => (await put(store, body)).body;
  const liveAt = async (store: StoreRow) => (await api.anonymous.get(`/stores/${store.id}/live`)).body;
  const openDaily = (range: HoursRange) =>
    api.addStore({ openHours: { weekly: sameHoursEveryDay([range]), closed: [] } });

  /** Two are being cut, and two wait. */
  async function connectedStore() {
    const machine = await connectableStore(api, { seats: 4 });
    await machine.after(0, () => [
      ...machine.events('issued', [1, 2, 3, 4], 5),
      ...machine.events('started', [1, 2], 4),
    ]);
    return machine;
  }

  it('changes the stylists alone, leaving the count, its age and its sample', async () => {
    const store = await api.addStore();
    const before = await enter(store, { waiting: 6 });
    api.clock.advance(10 * MINUTE_MS);
    const after = await enter(store, { cutting: 1 });
    expect(after).toMatchObject({ waiting: 6, updatedAt: START_TIME, cutting: 1 });
    expect(after.minutes.expected).toBeGreaterThan(before.minutes.expected);

    api.clock.advance(HOUR_MS);
    expect(await enter(store, { cutting: 2 })).toMatchObject({ updatedAt: START_TIME, cutting: 2, minutes: null });
    expect(await api.db.select().from(waitSamples)).toHaveLength(1);
    expect((await put(store, {})).status).toBe(422);
  });

  it('takes the stylists before the first count, without making one up', async () => {
    const store = await api.addStore();
    expect(await enter(store, { cutting: 2 })).toMatchObject({ waiting: null, updatedAt: null, cutting: 2 });
    expect((await api.anonymous.get('/live')).body.live).toEqual([]);
    expect(await enter(store, { waiting: 3 })).toMatchObject({ waiting: 3, cutting: 2 });
  });

  it("shows none of yesterday's stylists in the morning, and keeps those entered before opening", async () => {
    const [store, other] = [await api.addStore(), await api.addStore()];
    for (const each of [store, other]) await enter(each, { waiting: 6, cutting: 1 });
    api.clock.advance(21 * HOUR_MS);
    expect(await liveAt(store)).toMatchObject({ waiting: 6, cutting: null, minutes: null });
    await enter(other, { cutting: 3 });
    api.clock.advance(2 * HOUR_MS);
    expect([(await enter(store, { waiting: 1 })).cutting, (await enter(other, { waiting: 1 })).cutting]).toEqual([
      null,
      3,
    ]);
  });

  it("keeps a late store's stylists through midnight, but not for its next evening", async () => {
    const store = await openDaily(['18:00', '25:00']);
    api.clock.set(Date.parse('2027-01-15T23:55+09:00'));
    await enter(store, { waiting: 2, cutting: 1 });
    api.clock.advance(10 * MINUTE_MS);
    expect((await enter(store, { waiting: 3 })).cutting).toBe(1);
    api.clock.advance(18 * HOUR_MS);
    expect((await enter(store, { waiting: 3 })).cutting).toBeNull();
  });

  it("types nothing when the machine's own count is confirmed, until the machine has gone quiet", async () => {
    const { store } = await connectedStore();
    const fed = await liveAt(store);
    expect(await enter(store, { waiting: fed.waiting })).toMatchObject({ ...fed, feed: { isOverridden: false } });
    api.clock.advance(16 * MINUTE_MS);
    expect(await enter(store, { waiting: fed.waiting })).toMatchObject({ feed: { isOverridden: true } });
  });

  it("does not let a change of stylists pass yesterday's fed count off as new", async () => {
    const { store, after } = await connectedStore();
    api.clock.advance(23 * HOUR_MS);
    expect(await enter(store, { cutting: 3 })).toMatchObject({ updatedAt: START_TIME, minutes: null });
    await after(0);
    expect((await liveAt(store)).waiting).toBe(0);
  });

  it("makes no minutes from a wrong machine's count or stylists", async () => {
    const { store, send, events } = await connectedStore();
    await send(events('issued', [5, 6, 7], -60));
    expect(await liveAt(store)).toMatchObject({ waiting: 2, cutting: null, minutes: null });
    expect(await enter(store, { cutting: 1 })).toMatchObject({ cutting: 1, minutes: null, feed: { problem: 'clock' } });
    expect(await enter(store, { waiting: 2 })).toMatchObject({ cutting: 1, minutes: expect.any(Object) });

    const other = await connectedStore();
    await other.send(other.events('issued', [5, 6, 7], -60));
    expect(await enter(other.store, { waiting: 2 })).toMatchObject({ cutting: null, minutes: expect.any(Object) });
  });

  it("drops the machine's stylists and minutes when the store is disconnected", async () => {
    const [{ store }, typed] = [await connectedStore(), await api.addStore()];
    await api.admin.delete(`/operator/stores/${store.id}/feed`);
    const { minutes } = await enter(typed, { waiting: 2 });
    expect(await liveAt(store)).toMatchObject({ waiting: 2, cutting: null, minutes });
  });
});
