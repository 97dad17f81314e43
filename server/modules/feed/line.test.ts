import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import type { Turn } from '#domain/api/tickets';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import { connectableStore, type ConnectableStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { newBarcode, scan } from '../../testing/visits.ts';

describeApi('the line', (api) => {
  const openFor = (...ranges: HoursRange[]) =>
    connectableStore(api, { openHours: { weekly: sameHoursEveryDay(ranges), closed: [] } });

  /** Scans a ticket of today, and gives the way to ask for its turn. */
  async function holding({ events }: ConnectableStore, number: number): Promise<(from?: typeof api) => Promise<Turn>> {
    const email = `holder${number}@example.com`;
    const scanned = await scan(api.as(email), events('issued', [number])[0]!.barcode);
    async function turn(from = api): Promise<Turn> {
      const [{ id, turn }] = (await from.as(email).get('/tickets')).body.tickets;
      expect((await from.as(email).get('/turns')).body.turns).toEqual(turn ? [{ ticketId: id, turn }] : []);
      return turn;
    }
    expect(scanned.body.turn).toEqual(await turn());
    return turn;
  }

  /** Three are being cut, and tickets 4 to 15 are waiting. */
  async function busy(): Promise<ConnectableStore> {
    const salon = await connectableStore(api);
    await salon.send([...salon.events('issued', range(1, 16), 15), ...salon.events('started', [1, 2, 3], 12)]);
    await salon.after(0);
    return salon;
  }

  it('stays counted and timed through two starts from the back', async () => {
    const salon = await busy();
    const [before, turn] = [await salon.desk(), await holding(salon, 10)];
    await salon.send([...salon.events('finished', [1, 2]), ...salon.events('started', [15, 14])]);
    const { waiting, minutes } = await salon.desk();
    expect([waiting, (await turn()).ahead]).toEqual([10, 6]);
    expect(minutes!.expected / before.minutes!.expected).toBeGreaterThan(0.75);
  });

  it('gives a ticket its turn from waiting to done, in every process', async () => {
    const [salon, other] = [await busy(), await api.secondProcess()];
    const { send, events } = salon;
    const [skipped, turn, last] = [await holding(salon, 4), await holding(salon, 7), await holding(salon, 15)];
    expect(await turn(other)).toMatchObject({ state: 'waiting', ahead: 3 });
    const waits = [await skipped(), await turn(), await last(), await salon.desk()].map((it) => it.minutes!.expected);
    expect(waits).toEqual([...new Set(waits)].sort((a, b) => a - b));

    await send(events('started', [5, 6]));
    expect([await skipped(), (await turn()).ahead]).toEqual([{ state: 'passed', ahead: null, minutes: null }, 0]);
    for (const [type, state] of [
      ['started', 'cutting'],
      ['finished', 'done'],
    ] as const) {
      await send(events(type, [7]));
      api.clock.advance(SECOND_MS);
      expect([await turn(), await turn(other)]).toEqual(Array(2).fill({ state, ahead: null, minutes: null }));
    }
  });

  it('counts a turn down between reports, keeps it within a typed count, and has none when stale or unconnected', async () => {
    const salon = await busy();
    const turn = await holding(salon, 15);
    const { expected } = (await turn()).minutes!;
    api.clock.advance(10 * MINUTE_MS);
    expect((await turn()).minutes!.expected).toBe(expected - 10);
    api.clock.advance(6 * MINUTE_MS);
    expect(await turn()).toBeNull();
    await api.admin.put(`/operator/stores/${salon.store.id}/live`, { waiting: 5, cutting: 12 });
    // The machine is still silent, so nobody knows how far its tickets have come.
    expect(await turn()).toBeNull();
    await salon.after(0);
    expect(await turn()).toMatchObject({ ahead: 4, minutes: { expected: (await salon.desk()).minutes!.expected } });
    await api.admin.put(`/operator/stores/${salon.store.id}/live`, { waiting: 0 });
    expect(await turn()).toEqual({ state: 'passed', ahead: null, minutes: null });
    await api.admin.delete(`/operator/stores/${salon.store.id}/feed`);
    expect(await turn()).toBeNull();
    expect((await scan(api.as('ann@example.com'), newBarcode(api, await api.addStore()))).body.turn).toBeNull();
  });

  it('keeps its turns, and its tickets scan, while entry is stopped', async () => {
    const salon = await busy();
    await api.admin.put(`/operator/stores/${salon.store.id}/entry`, { state: 'ended' });
    const turn = await holding(salon, 9);
    expect(await salon.desk()).toMatchObject({ stopped: { state: 'ended' }, minutes: null });
    expect(await turn()).toMatchObject({ state: 'waiting', ahead: 5, minutes: expect.any(Object) });
  });

  it('takes a cut with no finish to be done in time', async () => {
    const salon = await busy();
    const turn = await holding(salon, 1);
    await salon.after(10);
    expect((await turn()).state).toBe('cutting');
    await salon.after(45);
    expect((await turn()).state).toBe('done');
  });

  it.each<HoursRange>([
    ['00:00', '24:00'],
    ['16:00', '26:00'],
  ])('lasts past midnight at a store that is open from %s to %s', async (...hours) => {
    const salon = await openFor(hours);
    const { send, events, after, desk, samples } = salon;
    api.clock.set('2027-01-15T23:59:00+09:00');
    await send([...events('issued', range(1, 7), 5), ...events('started', [1], 4)]);
    const [turn, [second]] = [await holding(salon, 6), events('started', [2])];
    await after(2);
    expect([(await desk()).waiting, (await turn()).ahead]).toEqual([5, 4]);
    await after(1, () => [...events('issued', [1, 2]), { ...second, at: new Date(api.clock.now()).toISOString() }]);
    expect([(await desk()).waiting, (await turn()).ahead]).toEqual([6, 3]);
    expect(await samples()).toEqual(['2027-01-15 47: 5', '2027-01-16 0: 6']);
  });

  it.each<[string, string, HoursRange[]]>([
    ['15T19:55', '16T10:00', [['10:00', '20:00']]],
    ['16T01:55', '16T16:00', [['16:00', '26:00']]],
    [
      '15T12:55',
      '15T14:00',
      [
        ['10:00', '13:00'],
        ['14:00', '20:00'],
      ],
    ],
  ])(
    'is still served after closing at %s, but the opening at %s has only its own early tickets',
    async (closing, opening, hours) => {
      const salon = await openFor(...hours);
      const { send, events, after, desk } = salon;
      api.clock.set(`2027-01-${closing}:00+09:00`);
      await send(events('issued', range(1, 6)));
      const turn = await holding(salon, 5);
      await after(20);
      expect((await turn()).ahead).toBe(4);
      await api.admin.put(`/operator/stores/${salon.store.id}/live`, { waiting: 9 });
      api.clock.set(`2027-01-${opening}:00+09:00`);
      await after(0);
      expect((await desk()).waiting).toBe(0);
      await send(events('issued', [11, 12], 15));
      expect([(await desk()).waiting, (await turn())?.state ?? 'passed']).toEqual([2, 'passed']);
    },
  );

  it('takes offsets without a colon, and times without seconds', async () => {
    const { send, events, samples } = await connectableStore(api);
    const times = ['2027-01-15T11:40:00+0900', '2027-01-15T11:41+09:00', '2027-01-15T02:42Z', '2027-01-14T21:43-0500'];
    await send(times.map((at, nth) => ({ ...events('issued', [nth])[0], at })));
    expect(await samples()).toEqual(['2027-01-15 23: 4']);
  });

  it('goes with the samples of its day, which a late event then does not bring back', async () => {
    const [{ store, send, events, after, desk, samples }, other] = [
      await connectableStore(api),
      await api.secondProcess(),
    ];
    await send([1, 2].flatMap((days) => events('issued', [1, 2], days * 24 * 60)));
    await after(0, () => [...events('issued', range(1, 9), 80), ...events('issued', [9], 40)]);
    await other.admin.delete(`/operator/stores/${store.id}/samples?from=2027-01-14&to=2027-01-15`);
    expect([(await desk(other)).waiting, await samples()]).toEqual([0, ['2027-01-13 24: 2']]);
    await send(events('issued', [3], 24 * 60 + 60));
    expect(await samples()).toEqual(['2027-01-13 24: 2', '2027-01-14 22: 1', '2027-01-15 24: 0']);
  });

  it('records the removal of days that had tickets but no samples', async () => {
    const { store, send, events, samples } = await connectableStore(api);
    await api.admin.put(`/operator/stores/${store.id}/entry`, { state: 'ended' });
    await send(events('issued', [1]));
    expect(await samples()).toEqual([]);
    await api.admin.delete(`/operator/stores/${store.id}/samples?from=2027-01-15&to=2027-01-15`);
    expect((await api.admin.get('/operator/audit')).body.entries[0]).toMatchObject({
      event: { code: 'samples_removed' },
    });
  });
});
