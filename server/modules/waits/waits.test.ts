import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sameHoursEveryDay } from '#domain/openHours';
import { addDays, DAY_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { START_TIME, storeInput } from '../../testing/fixtures.ts';
import { sampleOf } from '../../testing/samples.ts';
import { saveSamples } from './live.queries.ts';
import { WaitSummaries } from './summary.service.ts';

describeApi('live counts', (api) => {
  const enter = (store: StoreRow, waiting: number, entry?: object) =>
    api.admin.put(`/operator/stores/${store.id}/live`, { waiting, entry });
  const liveAt = async (store: StoreRow, from = api) => (await from.anonymous.get(`/stores/${store.id}/live`)).body;

  it('is null before the first count, and shows each count at once', async () => {
    const [store, closed] = [await api.addStore(), await api.addStore({ active: false })];
    expect(await liveAt(store)).toEqual({
      waiting: null,
      updatedAt: null,
      cutting: null,
      minutes: null,
      stopped: null,
    });
    await enter(closed, 1);
    for (const waiting of [3, 0]) {
      const count = { waiting, updatedAt: START_TIME, cutting: null, minutes: expect.any(Object), stopped: null };
      expect((await enter(store, waiting)).body).toEqual({ ...count, feed: null, version: 0 });
      expect(await liveAt(store)).toEqual(count);
      expect((await api.anonymous.get('/live')).body).toEqual({ live: [{ storeId: store.id, ...count }], stopped: [] });
    }
  });

  it('shows within a second through another process, and through a busy one', async () => {
    const store = await api.addStore();
    const other = await api.secondProcess();
    await liveAt(store, other);
    await Promise.all(Array.from({ length: 500 }, () => liveAt(store)));
    await enter(store, 4);
    api.clock.advance(SECOND_MS);
    expect([(await liveAt(store)).waiting, (await liveAt(store, other)).waiting]).toEqual([4, 4]);
  });

  it('ignores an entry that a later one from the same desk has overtaken', async () => {
    const store = await api.addStore();
    const desk = randomUUID();
    await Promise.all([5, 9, 2, 7, 1].map((sequence) => enter(store, sequence, { desk, sequence })));
    expect((await liveAt(store)).waiting).toBe(9);
    await enter(store, 3, { desk: randomUUID(), sequence: 0 });
    expect((await enter(store, 8, { desk, sequence: 8 })).body.waiting).toBe(3);
    expect(await api.db.select().from(waitSamples)).toMatchObject([{ waiting: 3 }]);
  });

  it("keeps the last count of each of the store's half hours, and leaves gaps", async () => {
    const store = await api.addStore({ timeZone: 'Asia/Kathmandu' });
    api.clock.set('2027-01-15T23:30:00+05:45');
    for (const [minutesLater, waiting] of [
      [0, 1],
      [29, 2],
      [1, 3],
      [60, 4],
    ] as const) {
      api.clock.advance(minutesLater * MINUTE_MS);
      await enter(store, waiting);
    }
    expect(await api.db.select().from(waitSamples).orderBy(waitSamples.at)).toMatchObject([
      { day: '2027-01-15', slot: 47, waiting: 2 },
      { day: '2027-01-16', slot: 0, waiting: 3 },
      { day: '2027-01-16', slot: 2, waiting: 4 },
    ]);
  });

  it("gives minutes from the stylists at work, who are the seats until entered that day, and the chain's pace", async () => {
    const store = await api.addStore({ seats: 4 });
    const put = async (body: object) => (await api.admin.put(`/operator/stores/${store.id}/live`, body)).body;
    expect(await put({ waiting: 7 })).toMatchObject({ cutting: null, minutes: { expected: 24, low: 16, high: 42 } });
    expect(await put({ waiting: 7, cutting: 2 })).toMatchObject({ cutting: 2, minutes: { expected: 48 } });
    expect(await put({ waiting: 0 })).toMatchObject({ cutting: 2, minutes: { low: 0 } });
    expect(await put({ waiting: 3, cutting: 0 })).toMatchObject({ cutting: 0, minutes: null });
    api.clock.advance(DAY_MS);
    await put({ waiting: 7 });
    await api.admin.put('/operator/chain', { minutesPerCut: 20 });
    expect(await liveAt(store)).toMatchObject({ cutting: null, minutes: { expected: 40 } });
  });

  it('has no minutes past the last entry, or on a holiday that closes the store', async () => {
    const openHours = { ...storeInput().openHours, holiday: [], lastEntryMinutes: 30 };
    const store = await api.addStore({ openHours });
    api.clock.set('2027-01-15T19:29:59+09:00');
    expect((await enter(store, 2)).body.minutes).not.toBeNull();
    api.clock.advance(SECOND_MS);
    expect((await api.anonymous.get('/live')).body.live).toMatchObject([{ waiting: 2, minutes: null }]);
    await api.admin.post('/operator/holidays', { holidays: [{ date: '2027-01-16', name: 'Holiday' }] });
    api.clock.set('2027-01-16T12:00:00+09:00');
    expect((await enter(store, 2)).body.minutes).toBeNull();
  });

  it('has no minutes from the moment that a count turns stale, and is gone with its store', async () => {
    const store = await api.addStore();
    api.clock.advance(20 * SECOND_MS);
    await enter(store, 2);
    api.clock.advance(15 * MINUTE_MS);
    expect((await liveAt(store)).minutes).not.toBeNull();
    api.clock.advance(1);
    expect((await liveAt(store)).minutes).toBeNull();
    api.clock.advance(MINUTE_MS);
    expect((await liveAt(store)).waiting).toBe(2);
    await api.admin.put(`/operator/stores/${store.id}`, storeInput({ active: false }));
    expect((await liveAt(store)).error.code).toBe('not_found');
  });

  it('gives what the database holds, whatever was asked and entered before', async () => {
    const other = await api.secondProcess();
    const step = fc.record({
      waiting: fc.option(fc.nat(9), { freq: 2 }),
      isElsewhere: fc.boolean(),
      seconds: fc.constantFrom(1, 1, 20, 59, 14 * 60),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
      const { id } = await api.addStore();
      api.clock.set('2027-01-15T19:20:00+09:00');
      for (const { waiting, isElsewhere, seconds } of steps) {
        if (waiting !== null) await (isElsewhere ? other : api).admin.put(`/operator/stores/${id}/live`, { waiting });
        api.clock.advance(seconds * SECOND_MS);
        const { body: stored } = await api.admin.get(`/operator/stores/${id}/live`);
        for (const asked of [id, id.toUpperCase()])
          expect({ ...(await api.anonymous.get(`/stores/${asked}/live`)).body, feed: null, version: 0 }).toEqual(
            stored,
          );
      }
    });
    await fc.assert(property, { seed: 12, numRuns: 10, endOnFailure: true });
  });

  it('sums up last week: the peak, and the share of open time with a fresh count', async () => {
    const [store, unused] = [await api.addStore(), await api.addStore()];
    // Fresh from 10:00 to 10:10, and from 12:20 to 12:45, of the 4,200 minutes that it is open.
    for (const [time, waiting] of [
      ['07T12:00', 50],
      ['08T09:55', 1],
      ['14T12:20', 2],
      ['14T12:30', 9],
      ['15T11:00', 60],
    ] as const) {
      api.clock.set(`2027-01-${time}:00+09:00`);
      await enter(store, waiting);
    }
    const summaries = await api.context.use(WaitSummaries).of([store, unused]);
    expect(summaries.get(store.id)).toMatchObject({
      live: { waiting: 60 },
      feed: null,
      lastWeek: { peak: 9, freshShare: 35 / 4200 },
    });
    expect(summaries.get(unused.id)!.lastWeek).toEqual({ peak: null, freshShare: 0 });
  });

  it('refuses impossible counts and unknown stores', async () => {
    const store = await api.addStore();
    for (const waiting of [-1, 1.5, 1e9]) expect((await enter(store, waiting)).status).toBe(422);
    expect((await enter({ ...store, id: randomUUID() }, 1)).status).toBe(404);
    expect((await api.anonymous.get(`/stores/${randomUUID()}/live`)).status).toBe(404);
  });
});

describeApi('forecast', (api) => {
  const TODAY = '2027-01-15';
  const FRIDAY = 5;
  const slotsOf = async (store: StoreRow, weekday = FRIDAY, from = api) =>
    (await from.anonymous.get(`/stores/${store.id}/forecast?weekday=${weekday}`)).body.slots;
  /** `counts[n]` is from n weeks before `date`. */
  const addWeeks = (store: StoreRow, time: string, counts: (number | null)[], date = TODAY) =>
    api.context.changes.commit(['samples'], (tx) =>
      saveSamples(
        tx,
        counts.flatMap((count, weeks) =>
          count === null ? [] : sampleOf(store, Date.parse(`${addDays(date, -7 * weeks)}T${time}+09:00`), count),
        ),
      ),
    );

  it('gives the median of the 56 days before today, with .5 rounded up', async () => {
    const store = await api.addStore();
    await addWeeks(store, '10:00', [99, 1, 2, null, null, null, null, 3, 8, 99]);
    await addWeeks(store, '10:59', [null, 5, 0, 6]);
    await addWeeks(store, '11:00', [1, 1, 1, null, null, null, null, null, null, 1]);
    expect(await slotsOf(store)).toEqual([
      { time: '10:00', waiting: 3, low: 1, high: 8 },
      { time: '10:30', waiting: 5, low: 0, high: 6 },
    ]);
    expect(await slotsOf(store, FRIDAY - 1)).toEqual([]);
  });

  it('leaves out closed hours, and follows a change of hours past midnight', async () => {
    const store = await api.addStore();
    await addWeeks(store, '00:30', [null, 2, 2, 2]);
    await addWeeks(store, '20:00', [null, 4, 4, 4]);
    expect(await slotsOf(store)).toEqual([]);
    const weekly = { ...sameHoursEveryDay([]), thu: [['10:00', '25:00'] as [string, string]] };
    await api.admin.put(`/operator/stores/${store.id}`, storeInput({ openHours: { weekly, closed: [] } }));
    expect(await slotsOf(store)).toMatchObject([{ time: '00:30', waiting: 2 }]);
  });

  it("takes in today's live counts at the store's midnight", async () => {
    const store = await api.addStore();
    await addWeeks(store, '12:00', [null, 2, 8]);
    await api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 6 });
    api.clock.set(`${TODAY}T23:59:59.999+09:00`);
    expect(await slotsOf(store)).toEqual([]);
    api.clock.advance(1);
    expect(await slotsOf(store)).toMatchObject([{ time: '12:00', waiting: 6 }]);
  });

  it('sees a count entered while the clock was set back', async () => {
    const store = await api.addStore();
    await addWeeks(store, '12:00', [null, null, 2, 8]);
    expect(await slotsOf(store)).toEqual([]);
    api.clock.set(Date.parse(START_TIME) - 7 * DAY_MS);
    await api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 6 });
    api.clock.set(START_TIME);
    expect(await slotsOf(store)).toHaveLength(1);
  });

  it('sees history that another process imported', async () => {
    const store = await api.addStore();
    const other = await api.secondProcess();
    expect(await slotsOf(store, FRIDAY, other)).toEqual([]);
    await addWeeks(store, '12:00', [null, 1, 1, 1]);
    api.clock.advance(SECOND_MS);
    expect(await slotsOf(store, FRIDAY, other)).toHaveLength(1);
  });

  it('takes in late events at once, and is gone with its store', async () => {
    const store = await api.addStore();
    const machine = await machineFor(api, store);
    await addWeeks(store, '12:00', [null, null, 1, 1]);
    await machine.post('/feed/events', { events: [feedEvent(store, 1, 'issued', api.clock.now())] });
    expect(await slotsOf(store)).toEqual([]);
    await machine.post('/feed/events', { events: [feedEvent(store, 1, 'issued', api.clock.now() - 7 * DAY_MS)] });
    expect(await slotsOf(store)).toMatchObject([{ time: '12:00', waiting: 1 }]);
    await api.admin.put(`/operator/stores/${store.id}`, storeInput({ active: false }));
    expect((await api.anonymous.get(`/stores/${store.id}/forecast?weekday=${FRIDAY}`)).status).toBe(404);
  });

  it('says how many past such weekdays it rests on', async () => {
    const store = await api.addStore();
    await addWeeks(store, '12:00', [9, 1, null, 1, 1]);
    await addWeeks(store, '12:30', [null, null, 1]);
    expect((await api.anonymous.get(`/stores/${store.id}/forecast?weekday=${FRIDAY}`)).body.weeks).toBe(3);
  });

  it('refuses a missing or impossible weekday', async () => {
    const { id } = await api.addStore();
    for (const query of ['', '?weekday=7', '?weekday=', '?weekday=1&weekday=2']) {
      expect((await api.anonymous.get(`/stores/${id}/forecast${query}`)).status).toBe(422);
    }
  });
});
