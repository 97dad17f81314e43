import fc from 'fast-check';
import partition from 'lodash/partition.js';
import { expect, it } from 'vitest';
import type { EventType } from '#domain/api/feed';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { connectableStore, samplesOfStore } from '../../testing/connectedStore.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, newFeedKey } from '../../testing/feed.ts';
import { START_TIME } from '../../testing/fixtures.ts';

const START_MS = Date.parse(START_TIME);

type Batch = [type: EventType, numbers: number[], minutesAgo: number][];

/** The first batch of each says something that the second takes back. */
const HALF_TOLD: [string, Batch, Batch, string[]][] = [
  [
    'a past half hour turns out to have been a stall',
    [['issued', [9], MINUTES_PER_DAY + 5]],
    [['issued', [1, 2, 3], MINUTES_PER_DAY + 100]],
    ['2027-01-14 20: 3'],
  ],
  [
    'starts overtake an issue, and look like a problem meanwhile',
    [
      ['started', [1], 80],
      ['started', [2, 3], 5],
    ],
    [['issued', [4], 20]],
    ['2027-01-15 21: 0', '2027-01-15 23: 1'],
  ],
  [
    'a line that looked stalled turns out to have been cancelled',
    [
      ['issued', [1, 2, 3], 100],
      ['issued', [4], 5],
    ],
    [['cancelled', [1, 2, 3], 50]],
    ['2027-01-15 20: 3', '2027-01-15 22: 0', '2027-01-15 23: 1'],
  ],
  [
    'an issue is stamped long after its own start',
    [
      ['started', [1, 2, 3], MINUTES_PER_DAY + 100],
      ['finished', [1], MINUTES_PER_DAY + 70],
    ],
    [['issued', [3], MINUTES_PER_DAY + 5]],
    ['2027-01-14 20: 0', '2027-01-14 21: 0', '2027-01-14 23: 0'],
  ],
];

describeApi("the order of the feed's events", (api) => {
  const liveAt = async (store: StoreRow, from = api) => (await from.anonymous.get(`/stores/${store.id}/live`)).body;
  async function stateAt(store: StoreRow) {
    const [today, past] = partition(await samplesOfStore(api, store), (sample) => sample.startsWith('2027-01-15'));
    const { problem } = (await api.admin.get(`/operator/stores/${store.id}/live`)).body.feed;
    return { live: await liveAt(store), problem, past, today };
  }

  it.each(HALF_TOLD)('does not matter when %s', async (_name, first, second, samples) => {
    const states = [];
    for (const batches of [[[...first, ...second]], [first, second], [second, first]]) {
      const { store, send, events } = await connectableStore(api);
      for (const batch of batches) await send(batch.flatMap((some) => events(...some)));
      states.push(await stateAt(store));
    }
    const whole = states[0]!;
    expect([whole.problem, [...whole.past, ...whole.today]]).toEqual([null, samples]);
    expect(states).toEqual([whole, whole, whole]);
  });

  it('takes back no sample of a half hour in which staff typed a count', async () => {
    const { store, send, events, after, samples } = await connectableStore(api);
    await api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 2 });
    await after(5, () => events('issued', [9]));
    await send(events('issued', [1, 2, 3], 100));
    expect(await samples()).toContain('2027-01-15 24: 1');
  });

  it('leaves the same state, with any repeats and batches, through either of two processes', async () => {
    const { key } = await newFeedKey(api);
    const other = await api.secondProcess();
    const machines = [api.withToken(key), other.withToken(key)];
    const happening = fc.record({
      number: fc.nat(11),
      type: fc.constantFrom<EventType>('issued', 'issued', 'issued', 'started', 'started', 'finished', 'cancelled'),
      agoMs: fc.tuple(fc.constantFrom(0, 0, 0, DAY_MS), fc.nat(100)).map(([day, minutes]) => day + minutes * MINUTE_MS),
    });
    const runs = fc
      .uniqueArray(happening, { minLength: 5, maxLength: 40, size: 'max', selector: (it) => `${it.number} ${it.type}` })
      .chain((all) => {
        const twice = fc.subarray(all).map((again) => [...all, ...again]);
        const mixed = twice.chain((sent) => fc.shuffledSubarray(sent, { minLength: sent.length }));
        return fc.tuple(fc.constant(all), mixed, fc.integer({ min: 1, max: 9 }), fc.boolean());
      });
    const property = fc.asyncProperty(runs, async ([all, mixed, size, atOnce]) => {
      const [plain, shuffled] = [await api.addStore(), await api.addStore()];
      api.clock.set(START_TIME);
      const post = async (store: StoreRow, batch: typeof all, nth: number): Promise<number> => {
        const events = batch.map(({ number, type, agoMs }) => feedEvent(store, number, type, START_MS - agoMs));
        return (await machines[nth % 2]!.post('/feed/events', { events })).body.accepted;
      };
      await post(plain, all, 0);
      const sent: Promise<number>[] = [];
      for (let from = 0; from < mixed.length; from += size) {
        sent.push(post(shuffled, mixed.slice(from, from + size), sent.length));
        if (!atOnce) await sent.at(-1);
      }
      expect((await Promise.all(sent)).reduce((sum, accepted) => sum + accepted)).toBe(all.length);
      api.clock.advance(SECOND_MS);
      expect(await liveAt(shuffled, other)).toEqual(await liveAt(shuffled));
      const [expected, got] = [await stateAt(plain), await stateAt(shuffled)];
      // A problem stops the count and today's samples where they stood, and that does depend on the order.
      if (expected.problem || got.problem) expect(got.past).toEqual(expected.past);
      else expect(got).toEqual(expected);
    });
    await fc.assert(property, { seed: 12, numRuns: 40, endOnFailure: true });
  });
});
