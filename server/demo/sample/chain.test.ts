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
    const holidays = new Set<string>((await demo.call('GET', '/stores')).holidays.map(({ date }) => date));
    for (let hour = 0; hour < 24; hour++) {
      await demo.advanceClock(HOUR_MS);
      const [now, live] = [(await demo.now()).getTime(), await counts()];
      const states = stores.map((store) => {
        const count = live.find(({ storeId }) => storeId === store.id);
        if (!isOpenAt(store.openHours, storeWallClock(store, now), holidays)) return 'closed';
        return !count ? 'uncounted' : isStale(count.updatedAt, now) ? 'stale' : 'fresh';
      });
      expect(new Set(states)).toEqual(new Set(['closed', 'uncounted', 'stale', 'fresh']));
    }
  });

  it('has machines at TK16 to TK30, which the demo page can work', async () => {
    const { storeIds } = await demo.call('GET', '/demo/machine');
    const codes = stores.filter(({ id }) => storeIds.includes(id)).map(({ code }) => code);
    expect(codes).toEqual(Array.from({ length: 15 }, (_, index) => `TK${16 + index}`));

    await demo.setClock('2031-03-12T18:10:00+09:00');
    const { id } = stores.find(({ code }) => code === 'TK20')!;
    const press = (type: string, barcode?: string, storeId = id) =>
      demo.request('POST', '/demo/machine', { body: { storeId, type, barcode } });
    const before = await demo.call('GET', `/stores/${id}/live`);
    const { barcode } = (await press('issued')).body;
    expect(barcode).toMatch(/^TK20-20310312-\d{7,}$/);
    expect(await demo.call('GET', `/stores/${id}/live`)).toMatchObject({ waiting: before.waiting + 1, minutes: {} });
    await press('started', barcode);
    expect((await demo.call('GET', `/stores/${id}/live`)).waiting).toBe(before.waiting);
    expect((await demo.call('GET', `/stores/${id}/outlook`)).slots).toHaveLength(3);
    expect((await press('issued', undefined, stores[0]!.id)).status).toBe(422);
  });

  it('speaks Japanese to the stylist, and has names in both languages and holidays', async () => {
    expect(await demo.call('GET', '/chain')).toMatchObject({ name: 'Sample Cuts', stylistLanguage: 'ja' });
    expect(stores.filter(({ translations }) => translations?.en?.address && translations.ja?.address)).toHaveLength(30);
    expect((await demo.call('GET', '/stores')).holidays).toContainEqual(
      expect.objectContaining({ date: '2032-01-12', name: '成人の日' }),
    );
  });

  it("moves its counts, but never an operator's", async () => {
    const shibuya = stores.find(({ code }) => code === 'TK01')!;
    await setLiveCount(demo, shibuya, 42);
    const before = await counts();
    await demo.advanceClock(DAY_MS + 20 * MINUTE_MS);
    const after = await counts();
    const typed = before.find(({ storeId, waiting }) => storeId === shibuya.id && waiting === 42);
    expect(after).toContainEqual({ ...typed, minutes: null });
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
