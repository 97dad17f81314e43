import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { Overview } from '#domain/api/overview';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { insertAnswers, scoresAddingUpTo } from '../../testing/answers.ts';
import { connectableStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { storeInput } from '../../testing/fixtures.ts';
import { upload } from '../../testing/uploads.ts';

describeApi('the overview', (api) => {
  const overview = async (client = api.admin) => Overview.parse((await client.get('/operator/overview')).body);
  const count = (store, waiting: number) => api.admin.put(`/operator/stores/${store.id}/live`, { waiting });
  const answer = (store, month: string, people: number, total: number) =>
    insertAnswers(
      api.db,
      range(people).map(() => ({
        storeId: store.id,
        scores: scoresAddingUpTo(total),
        createdAt: new Date(`${month}-10`),
      })),
    );

  it('gives the wait now, the feed and last week, and no count from before opening', async () => {
    const [desk, fed] = [await api.addStore({ code: '1' }), await api.addStore({ code: '2' })];
    await count(desk, 9);
    api.clock.advance(DAY_MS);
    await (await machineFor(api, fed)).post('/feed/events', { events: [feedEvent(fed, 1, 'issued', api.clock.now())] });
    const [first, second] = (await overview()).stores;
    expect(first).toMatchObject({ isOpen: true, live: null, feedHeardAt: null, peak: 9, freshShare: 15 / (7 * 600) });
    expect(second).toMatchObject({
      live: { waiting: 1 },
      feedHeardAt: new Date(api.clock.now()).toISOString(),
      peak: null,
    });
    api.clock.advance(8 * 60 * MINUTE_MS);
    expect((await overview()).stores[1]).toMatchObject({ isOpen: false, live: null });
  });

  it('takes the highest typed count for the peak, until an import corrects its half hour', async () => {
    const { store, samples } = await connectableStore(api);
    api.clock.advance(10 * MINUTE_MS);
    await count(store, 11);
    api.clock.advance(18 * MINUTE_MS);
    await count(store, 5);
    api.clock.advance(DAY_MS);
    expect(await samples()).toEqual(['2027-01-15 24: 5']);
    expect((await overview()).stores).toMatchObject([{ peak: 11 }]);

    await api.admin.post('/operator/imports/waits', upload('code,time,waiting\n001,2027-01-15 12:29,4'));
    expect((await overview()).stores).toMatchObject([{ peak: 4 }]);
  });

  it('takes the longest line for the peak, whether its events come as they happen, at once or out of order', async () => {
    const stores = [await connectableStore(api), await connectableStore(api), await connectableStore(api)] as const;
    const [live, atOnce, outOfOrder] = stores;
    const [first, served, last] = [range(1, 12), range(1, 9), [12, 13]];
    await live.after(10, () => live.events('issued', first));
    await live.after(10, () => live.events('started', served));
    await live.after(8, () => live.events('issued', last));
    await live.after(1);
    const issues = ({ events }: typeof live) => [...events('issued', first, 19), ...events('issued', last, 1)];
    await atOnce.send([...issues(atOnce), ...atOnce.events('started', served, 9)]);
    await outOfOrder.send(issues(outOfOrder));
    await outOfOrder.send(outOfOrder.events('started', served, 9));

    api.clock.advance(DAY_MS);
    for (const { samples } of stores) expect(await samples()).toEqual(['2027-01-15 24: 5']);
    expect((await overview()).stores.map(({ peak }) => peak)).toEqual([11, 11, 11]);
  });

  it('counts as stale neither the time before a store existed nor its stopped entry', async () => {
    const { body: store } = await api.admin.post('/operator/stores', storeInput());
    expect((await overview()).stores).toMatchObject([{ freshShare: null }]);
    await count(store, 2);
    api.clock.advance(60 * MINUTE_MS);
    await api.admin.put(`/operator/stores/${store.id}/entry`, { state: 'ended' });
    api.clock.advance(DAY_MS);
    expect((await overview()).stores).toMatchObject([{ freshShare: 15 / 60 }]);
  });

  it('says why a store needs attention', async () => {
    const [silent, wrong] = [await connectableStore(api), await connectableStore(api)];
    const [fine, stopped, stale, low] = [
      await api.addStore(),
      await api.addStore(),
      await api.addStore(),
      await api.addStore(),
    ];
    await api.addStore();
    for (const { send, events } of [silent, wrong]) await send(events('issued', [1]));
    await count(stale, 1);
    await answer(fine, '2026-12', 5, 17);
    await answer(low, '2026-12', 5, 16);
    await wrong.after(16, () => wrong.events('issued', [2, 3, 4], -60));
    for (const store of [wrong.store, fine, low]) await count(store, 1);
    await api.admin.put(`/operator/stores/${stopped.id}/entry`, { state: 'paused', minutes: 30, reason: 'staff' });

    expect((await overview()).stores).toMatchObject([
      { concerns: ['silentMachine', 'staleCount'], feedProblem: null },
      { concerns: ['wrongMachine'], feedProblem: 'clock' },
      { concerns: [] },
      { concerns: ['stopped'], stopped: { state: 'paused', reason: 'staff' } },
      { concerns: ['staleCount'] },
      { concerns: ['lowScore'] },
      { concerns: ['staleCount'], live: null },
    ]);
  });

  it('expects a first count within a quarter of an hour of opening, and none while closed', async () => {
    await api.addStore();
    const concernsAt = async (time: string) => {
      api.clock.set(`2027-01-16T${time}+09:00`);
      return (await overview()).stores[0]!.concerns;
    };
    expect(await concernsAt('09:00')).toEqual([]);
    expect(await concernsAt('10:14')).toEqual([]);
    expect(await concernsAt('10:15')).toEqual(['staleCount']);
  });

  it("exports in a language and the store's time when asked, and otherwise codes and UTC", async () => {
    await count(await api.addStore({ name: 'Shibuya', translations: { ja: { name: '渋谷店' } } }), 3);
    const lines = async (query: string) =>
      (await api.admin.get(`/operator/exports/overview${query}`)).body.trim().split('\r\n');
    const japanese = await lines('?lang=ja');
    expect(japanese[1]).toMatch(/^001,渋谷店,はい,3,\d+,2027-01-15 12:00,/);
    expect(japanese.join()).not.toMatch(/[a-z]/i);
    expect((await lines(''))[1]).toMatch(/^001,Shibuya,yes,3,\d+,2027-01-15T03:00:00.000Z,/);
  });

  it('shows staff their own stores beside the chain’s mean, and no score that Feedback hides', async () => {
    const [good, quiet, other] = [await api.addStore(), await api.addStore(), await api.addStore()];
    await answer(good, '2026-11', 5, 20);
    await answer(good, '2026-12', 5, 22);
    await answer(quiet, '2026-12', 4, 5);
    await answer(other, '2026-12', 5, 15);
    const { stores, chainMean } = await overview(await api.staffOf([good.id, quiet.id]));
    expect(stores).toHaveLength(2);
    expect(stores.find(({ id }) => id === good.id)).toMatchObject({ month: '2026-12', score: 4.4, change: 0.4 });
    expect(stores.find(({ id }) => id === quiet.id)).toMatchObject({ score: null, change: null });
    expect(chainMean).toBe(3.7);
  });

  it('exports the same rows, in which a name stays text', async () => {
    const mine = await api.addStore({ code: 'A1', name: '=1+1' });
    await api.addStore();
    await count(mine, 3);
    const { body } = await (await api.staffOf([mine.id])).get('/operator/exports/overview?format=csv');
    expect(body.trim().split('\r\n')).toEqual([
      expect.stringMatching(/^code,name,open,waiting,/),
      expect.stringMatching(/^A1,'=1\+1,yes,3,/),
    ]);
  });
});
