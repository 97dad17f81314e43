import range from 'lodash/range.js';
import { expect, it, vi } from 'vitest';
import type { FeedProblem } from '#domain/api/feed';
import { MINUTES_PER_DAY, SECOND_MS } from '#domain/time';
import { connectableStore, type ConnectableStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { machineFor } from '../../testing/feed.ts';
import { outcomeOf, scan } from '../../testing/visits.ts';

/** What a wrong machine sends for its nth customer. */
const FAULTS: [string, FeedProblem, (salon: ConnectableStore, nth: number) => unknown[]][] = [
  ['is 20 minutes fast', 'clock', ({ events }, nth) => events('issued', [100 + nth], -20)],
  ['is a day fast', 'clock', ({ events }, nth) => events('issued', [100 + nth], -MINUTES_PER_DAY)],
  ['is a day slow', 'clock', ({ events }, nth) => events('issued', [100 + nth], MINUTES_PER_DAY)],
  ['is a year slow', 'clock', ({ events }, nth) => events('issued', [100 + nth], 365 * MINUTES_PER_DAY)],
  [
    "prints yesterday's date",
    'clock',
    ({ events, store }, nth) => [{ ...events('issued', [0])[0], barcode: `${store.code}-20270114-${nth}` }],
  ],
  ['sends no starts', 'no_starts', ({ events }, nth) => events('issued', [100 + nth])],
  ['sends no issues', 'no_issues', ({ events }, nth) => events('started', [100 + nth])],
  ['issues its numbers again', 'numbers_reused', ({ events }, nth) => events('issued', [1 + (nth % 5)])],
  ['misnames its events', 'rejected', ({ events }, nth) => [{ ...events('issued', [100 + nth])[0], type: 'new' }]],
  ['sends no events at all', 'rejected', (_salon, nth) => [`ticket ${nth}`]],
];

describeApi('a machine that is wrong', (api) => {
  /** Five have been cut, and a sixth is waiting. */
  async function working(): Promise<ConnectableStore> {
    const salon = await connectableStore(api);
    const served = range(1, 6);
    const { events } = salon;
    await salon.send([
      ...events('issued', [...served, 6], 30),
      ...events('started', served, 20),
      ...events('finished', served),
    ]);
    return salon;
  }
  const problemAt = async (salon: ConnectableStore, from = api) => (await salon.desk(from)).feed!.problem;

  it.each(FAULTS)('that %s has the problem %s, until good events come', async (_name, problem, wrongly) => {
    const [salon, other, warn] = [await working(), await api.secondProcess(), vi.spyOn(api.context.log, 'warn')];
    const { store, after, events, desk, samples } = salon;
    const customer = api.as('ann@example.com');
    await scan(customer, events('issued', [6])[0]!.barcode);
    let nth = 0;
    const goOn = () => after(10, () => wrongly(salon, nth++));
    while (!(await problemAt(salon)) && nth < 12) await goOn();
    api.clock.advance(SECOND_MS);
    expect([await problemAt(salon), await problemAt(salon, other)]).toEqual([problem, problem]);
    const live = (await other.anonymous.get(`/stores/${store.id}/live`)).body;
    expect([live.minutes, (await customer.get('/tickets')).body.tickets[0].turn]).toEqual([null, null]);

    const sampled = await samples();
    for (let again = 0; again < 4; again++) await goOn();
    expect([(await desk()).updatedAt, await samples()]).toEqual([live.updatedAt, sampled]);
    const typed = (await api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 4 })).body;
    await goOn();
    expect(await desk()).toMatchObject({ waiting: 4, updatedAt: typed.updatedAt, minutes: { expected: 20 } });
    expect(warn.mock.calls).toEqual([[{ store: store.code, problem, was: null }, expect.any(String)]]);

    await after(1, () => [...events('issued', [900]), ...events('started', [900])]);
    expect(await desk()).toMatchObject({ minutes: expect.any(Object), feed: { problem: null, isOverridden: false } });
    expect((await desk()).waiting).toBeLessThanOrEqual(1);
  });

  it('leaves no count behind when it is disconnected', async () => {
    const salon = await working();
    await salon.send(salon.events('issued', [1, 2, 3]));
    await api.admin.delete(`/operator/stores/${salon.store.id}/feed`);
    expect(await salon.desk()).toMatchObject({ waiting: null, minutes: null, feed: null });
  });

  it('is not wrong again when it resends the numbers that it once reused', async () => {
    const salon = await working();
    const reused = salon.events('issued', [1, 2, 3]);
    await salon.send(reused);
    expect(await problemAt(salon)).toBe('numbers_reused');
    await salon.after(1, () => salon.events('issued', [7]));
    await salon.after(1, () => reused);
    expect(await problemAt(salon)).toBeNull();
  });

  it.each([
    ['has never sent a start', 65, false],
    ['finishes cuts that it never started', 15, true],
  ])('that %s is noticed within %i minutes', async (_name, minutes, hasWorked) => {
    const salon = hasWorked ? await working() : await connectableStore(api);
    const { send, events, after } = salon;
    await send(events('issued', range(7, 15)));
    if (hasWorked) await send(events('finished', [7, 8, 9]));
    await after(minutes - 10);
    expect(await problemAt(salon)).toBeNull();
    await after(10);
    expect(await problemAt(salon)).toBe('no_starts');
    await after(1, () => [...events('finished', hasWorked ? [6, 10, 11, 12] : []), ...events('started', [13])]);
    expect(await salon.desk()).toMatchObject({ waiting: 1, feed: { problem: null } });
  });

  it.each([
    ['clock', { at: '2030-01-01T00:00Z' }],
    ['rejected', { type: 'new' }],
  ])('that resends its whole day has the problem %s once, and not after it is mended', async (problem, flaw) => {
    const salon = await connectableStore(api);
    const day: unknown[] = salon.events('issued', [1], 50);
    const resend = async (...added: unknown[]) => {
      day.push(...added);
      await salon.after(1, () => day);
      return problemAt(salon);
    };
    expect(await resend()).toBeNull();
    expect(await resend(...salon.events('issued', [2, 3, 4]).map((event) => ({ ...event, ...flaw })))).toBe(problem);
    expect([await resend(), await resend(...salon.events('issued', [5])), await resend()]).toEqual([
      problem,
      null,
      null,
    ]);
  });

  it('is not mended when time catches up with its fast events, and gets no other name once it is', async () => {
    const salon = await working();
    const { send, events, after } = salon;
    const fast = events('issued', [7, 8, 9], -60);
    await send(fast);
    expect(await after(50, () => fast.slice(0, 1))).toMatchObject({ accepted: 1 });
    expect(await problemAt(salon)).toBe('clock');
    await after(1, () => events('issued', [20]));
    await after(1, () => events('started', [8, 9, 10]));
    await after(15);
    expect(await problemAt(salon)).toBeNull();
  });

  const pause = ({ store }: ConnectableStore) =>
    api.admin.put(`/operator/stores/${store.id}/entry`, { state: 'paused', minutes: 120, reason: 'weather' });

  it('is not one whose line went home while entry was stopped, though a stop mends nothing', async () => {
    const salon = await working();
    await salon.send(salon.events('issued', range(7, 15)));
    await pause(salon);
    for (const minutes of [100, 30, 90]) {
      await salon.after(minutes);
      expect(await problemAt(salon)).toBeNull();
    }
    await salon.send(salon.events('issued', [20, 21, 22]));
    await salon.after(95);
    await pause(salon);
    await salon.after(1);
    expect(await problemAt(salon)).toBe('no_starts');
  });

  it('is not one whose last few customers walked away before a quiet spell', async () => {
    const salon = await working();
    await salon.send(salon.events('issued', [7, 8], 25));
    await salon.after(150, () => salon.events('issued', [9]));
    expect(await problemAt(salon)).toBeNull();
    await salon.after(1, () => salon.events('started', [9]));
    expect((await salon.desk()).waiting).toBe(0);
  });

  it('is known through a key of the whole chain, by its own events alone', async () => {
    const [wrong, right, machine] = [await working(), await working(), await machineFor(api)];
    const events = [...wrong.events('issued', [7, 8, 9], -60), ...right.events('issued', [7]), 'a', 'b', 'c'];
    await machine.post('/feed/events', { events });
    expect([await problemAt(wrong), await problemAt(right)]).toEqual(['clock', null]);
  });

  it('does not make its tickets unknown, though made-up ones still are', async () => {
    const { send, events, after, store } = await working();
    await send(events('issued', [7, 8, 9], -60));
    const outcome = async (number: number) =>
      outcomeOf(await scan(api.as('ann@example.com'), `${store.code}-20270115-${number}`));
    expect([await outcome(7), await outcome(10)]).toEqual(['201', '422 unknown_ticket']);
    await after(1, () => events('issued', [11]));
    expect(await outcome(8)).toBe('201');
  });

  it('is still wrong the next morning if it sends no starts, and is forgotten when disconnected', async () => {
    const salon = await working();
    await salon.send(salon.events('issued', [7, 8, 9]));
    await salon.after(120);
    await salon.after(21 * 60, () => salon.events('issued', [1]));
    expect(await problemAt(salon)).toBe('no_starts');
    await api.admin.delete(`/operator/stores/${salon.store.id}/feed`);
    await salon.after(1, () => salon.events('issued', [2]));
    expect(await salon.desk()).toMatchObject({ waiting: 2, feed: { problem: null } });
  });

  it('leaves no samples of a morning on which it was still wrong, once it is mended', async () => {
    const salon = await working();
    await salon.send(salon.events('issued', [7, 8, 9]));
    await salon.after(120);
    await salon.after(20 * 60, () => salon.events('issued', [1, 2]));
    await salon.after(45, () => salon.events('started', [2]));
    const today = (await salon.samples()).filter((sample) => sample.startsWith('2027-01-16'));
    expect([await problemAt(salon), today]).toEqual([null, ['2027-01-16 21: 1']]);
  });

  const dayOf = ({ events }: ConnectableStore, minutesAgo: number) =>
    range(20).flatMap((nth) => [
      ...events('issued', [50 + nth], minutesAgo - nth),
      ...events('started', [50 + nth], minutesAgo - 2 * nth),
    ]);

  it.each<[string, (salon: ConnectableStore, nth: number) => unknown[]]>([
    ['history, from before it is kept', (salon, nth) => dayOf(salon, (60 - nth) * MINUTES_PER_DAY)],
    ['history with bad rows', (salon, nth) => [...dayOf(salon, (1 + nth) * MINUTES_PER_DAY), 'a', 'b', 'c']],
    ['the same day again and again', (salon, nth) => dayOf(salon, MINUTES_PER_DAY + 10 * nth)],
    ['the same bad event again and again', () => ['a']],
    ['a reprinted ticket', ({ events }) => events('issued', [1])],
    ['nothing for hours', () => []],
  ])('is not one that sends %s', async (_name, sent) => {
    const salon = await working();
    for (const nth of range(15)) {
      await salon.after(10, () => sent(salon, nth));
      expect(await problemAt(salon)).toBeNull();
    }
  });

  it("is not one whose lone stylist's break keeps a line waiting, or whose clock is wrong while the store is closed", async () => {
    const salon = await working();
    await salon.send(salon.events('issued', range(7, 15)));
    await salon.after(85);
    expect(await salon.desk()).toMatchObject({ waiting: 9, feed: { problem: null } });
    await salon.after(8 * 60, () => salon.events('issued', [20, 21, 22], -60));
    expect(await problemAt(salon)).toBeNull();
  });

  it('is not one that is up to 15 minutes fast, even when it sends its day again', async () => {
    const { send, events, after, desk } = await connectableStore(api);
    const day = [...events('issued', [1, 2, 3, 4], -14), ...events('started', [1, 2, 3], -15)];
    expect(await send(day)).toMatchObject({ accepted: 7 });
    for (let again = 0; again < 4; again++) expect(await after(5, () => day)).toMatchObject({ repeated: 7 });
    expect(await desk()).toMatchObject({ waiting: 1, feed: { problem: null } });
  });
});
