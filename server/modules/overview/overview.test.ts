import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { Overview } from '#domain/api/overview';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { insertAnswers, scoresAddingUpTo } from '../../testing/answers.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';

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
