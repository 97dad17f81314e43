import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FEED_PROBLEMS } from '#domain/api/feed';
import type { Store } from '#domain/api/stores';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { startDemo, type Demo } from '../../test/demo/index.ts';

describe("the demo's machines", { timeout: 240_000 }, () => {
  let demo: Demo;
  let toyosu: Store;
  let stores: Store[];
  beforeAll(async () => {
    demo = await startDemo({ empty: false });
    ({ stores } = await demo.call('GET', '/stores'));
    toyosu = stores.find(({ code }) => code === 'TK23')!;
  }, 240_000);
  afterAll(() => demo.stop());

  const line = () => demo.call('GET', `/demo/line?storeId=${toyosu.id}`);
  const issue = async () =>
    (await demo.call('POST', '/demo/machine', { body: { storeId: toyosu.id, type: 'issued' } })).barcode;
  const setFault = (fault: string | null, { id } = toyosu) =>
    demo.request('PUT', '/demo/fault', { body: { storeId: id, fault } });
  const problemsLogged = () => demo.output().match(/A ticket machine has a problem/g)?.length ?? 0;

  it('raise no problem, however the clock is set', async () => {
    // Just after opening, all that a day's jump brings is last night's, and each time just as late.
    await demo.setClock('2031-03-10T10:00:10+09:00');
    for (const ms of [DAY_MS, DAY_MS, 3 * HOUR_MS, 11 * HOUR_MS, HOUR_MS, -5 * HOUR_MS, -3 * DAY_MS, 20 * MINUTE_MS])
      await demo.advanceClock(ms);
    expect(problemsLogged()).toBe(0);
  });

  it('serve tickets that were issued by hand in their turn', async () => {
    await demo.setClock('2031-03-13T15:00:00+09:00');
    const tickets = [await issue(), await issue(), await issue(), await issue()];
    const left: number[] = [];
    while (left.at(-1) !== 0 && left.length < 30) {
      const own = (await line()).waiting.filter((barcode: string) => tickets.includes(barcode));
      expect(own).toEqual(tickets.slice(tickets.length - own.length));
      left.push(own.length);
      await demo.advanceClock(2 * MINUTE_MS);
    }
    expect([...new Set(left)]).toEqual([4, 3, 2, 1, 0]);
  });

  it.each(FEED_PROBLEMS)('show the problem %s until they are mended', async (fault) => {
    const before = problemsLogged();
    expect((await setFault(fault)).status).toBe(204);
    expect((await line()).problem).toBe(fault);
    await demo.advanceClock(10 * MINUTE_MS);
    expect((await line()).problem).toBe(fault);
    await setFault(null);
    await demo.advanceClock(MINUTE_MS);
    expect([(await line()).problem, problemsLogged()]).toEqual([null, before + 1]);
    expect((await demo.call('GET', `/stores/${toyosu.id}/live`)).minutes).not.toBeNull();
  });

  it('issue no tickets while entry is stopped', async () => {
    await demo.asAdmin('PUT', `/operator/stores/${toyosu.id}/entry`, { body: { state: 'paused', minutes: 120 } });
    await demo.advanceClock(115 * MINUTE_MS);
    expect(await line()).toEqual({ waiting: [], problem: null });
  });

  it('say why a fault cannot be shown at a closed or unconnected store', async () => {
    await demo.setClock('2031-03-13T23:00:00+09:00');
    const reasonAt = async (code: string) =>
      (
        await setFault(
          'clock',
          stores.find((store) => store.code === code),
        )
      ).body.error.message;
    expect([await reasonAt('TK20'), await reasonAt('TK01')]).toEqual([
      expect.stringContaining('closed'),
      expect.stringContaining('sample chain'),
    ]);
  });
});
