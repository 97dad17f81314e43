import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Store } from '#domain/api/stores';
import { isStale } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { DAY_MS, HOUR_MS, MINUTE_MS, storeWallClock } from '#domain/time';
import { AGE_BANDS, FACES, GENDERS, HAIR_LENGTHS, STYLES } from '#domain/vocabulary';
import { setLiveCount, startDemo, type Demo } from '../../../test/demo/index.ts';

describe('the sample chain', () => {
  let demo: Demo;
  let stores: Store[];
  beforeAll(async () => {
    demo = await startDemo({ empty: false });
    ({ stores } = await demo.call('GET', '/stores'));
  });
  afterAll(() => demo.stop());

  const verdicts = async (query = ''): Promise<{ face: string; goodForYou: boolean }[]> =>
    (await demo.call('GET', `/satisfaction?${query}`)).stores;
  const counts = async (): Promise<{ storeId: string; waiting: number; updatedAt: string }[]> =>
    (await demo.call('GET', '/live')).live;

  it.each([0, 45, -400])('has history, every face and prizes %i days from now', async (days) => {
    await demo.setClock(Date.now() + days * DAY_MS);
    const slotCounts = [];
    for (const { id } of stores)
      slotCounts.push((await demo.call('GET', `/stores/${id}/forecast?weekday=3`)).slots.length);
    expect(slotCounts.filter((count) => count > 0)).toHaveLength(29);
    expect(slotCounts).toContain(0);

    for (const query of ['', 'gender=female', 'gender=male&style=short']) {
      expect(new Set((await verdicts(query)).map(({ face }) => face))).toEqual(new Set(FACES));
    }
    expect(await verdicts('gender=female&ageBand=30s')).not.toEqual(await verdicts());
    expect(await demo.call('GET', '/draws/current')).toMatchObject({
      winners: 26,
      rules: { sponsor: expect.stringContaining('made-up') },
    });
  });

  it('has a store that is good for anybody', async () => {
    for (const query of GENDERS.flatMap((gender) =>
      AGE_BANDS.flatMap((ageBand) => STYLES.map((style) => new URLSearchParams({ gender, ageBand, style }).toString())),
    )) {
      expect(
        (await verdicts(query)).some(({ goodForYou }) => goodForYou),
        query,
      ).toBe(true);
    }
  });

  it('shows fresh, stale, closed and uncounted stores at every hour', async () => {
    for (let hour = 0; hour < 24; hour++) {
      await demo.advanceClock(HOUR_MS);
      const [now, live] = [(await demo.now()).getTime(), await counts()];
      const states = stores.map((store) => {
        const count = live.find(({ storeId }) => storeId === store.id);
        if (!isOpenAt(store.openHours, storeWallClock(store, now))) return 'closed';
        return !count ? 'uncounted' : isStale(count.updatedAt, now) ? 'stale' : 'fresh';
      });
      expect(new Set(states)).toEqual(new Set(['closed', 'uncounted', 'stale', 'fresh']));
    }
  });

  it("moves its counts, but never an operator's", async () => {
    const shibuya = stores.find(({ code }) => code === 'TK01')!;
    await setLiveCount(demo, shibuya, 42);
    const before = await counts();
    await demo.advanceClock(DAY_MS + 20 * MINUTE_MS);
    const after = await counts();
    expect(after).toContainEqual(before.find(({ storeId, waiting }) => storeId === shibuya.id && waiting === 42));
    const waitingIn = (live: typeof after) => Object.fromEntries(live.map((count) => [count.storeId, count.waiting]));
    expect(waitingIn(after)).not.toEqual(waitingIn(before));
  });

  it('has a pictured model for each gender and length', async () => {
    for (const gender of GENDERS) {
      for (const length of HAIR_LENGTHS) {
        const [model] = (await demo.call('GET', `/models?gender=${gender}&length=${length}`)).models;
        const picture = await demo.request('GET', `/v0/b/demo/o/${encodeURIComponent(model.imageKey)}?alt=media`);
        expect(picture).toMatchObject({ status: 200, headers: { 'content-type': 'image/jpeg' } });
      }
    }
  });
});
