import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { learnPace } from './learning.ts';
import { timelineOf } from './line.ts';
import { firstPace, paceFrom, readQueue } from './minutes.ts';
import type { QueueDay } from './queueDay.ts';

/** In minutes since midnight. */
type Times = Partial<Record<'issued' | 'started' | 'finished', number>>;

function dayOf(all: Times[]): QueueDay {
  const tickets = all.map((times, at) => ({ number: `${at}`, ...mapValues(times, (minute) => minute! * MINUTE_MS) }));
  return { ...timelineOf(tickets), midnightMs: 0, open: [] };
}

// A machine's faults: events that are missing, out of order, at one instant, or hours apart.
const anyTimes = fc.constantFrom(0, 3, 90, MINUTES_PER_DAY - 1).chain((max) => {
  const time = fc.integer({ min: 0, max });
  const ticket = fc.record({ issued: time, started: time, finished: time }, { requiredKeys: [] });
  return fc.array(ticket, { maxLength: 120, size: 'max' });
});
const anyMinute = fc.integer({ min: 0, max: MINUTES_PER_DAY });

it('gives ranges that can be stored, and no turn after a new ticket, whatever a machine has reported', async () => {
  const [past, seats] = [fc.array(anyTimes, { maxLength: 5 }), fc.integer({ min: 1, max: 12 })];
  const property = fc.asyncProperty(past, anyTimes, seats, anyMinute, async (past, today, seats, minute) => {
    const pace = paceFrom(JSON.stringify(await learnPace(past.map(dayOf), seats, 12)), seats, 12);
    const { minutes, waiting, minutesBehind } = readQueue(dayOf(today), minute * MINUTE_MS, pace, seats);
    for (const { low, expected, high } of [minutes, ...waiting.map((_, ahead) => minutesBehind(ahead))]) {
      const ascending = [0, low, expected, high, 2 ** 31 - 1];
      expect(ascending.every(Number.isInteger) && expected <= minutes.expected).toBe(true);
      expect(ascending).toEqual(ascending.toSorted((a, b) => a - b));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

// Learning relies on this, since it reads past days whole.
it('says the same of a moment whether or not later events are known', () => {
  const stays = fc.array(fc.tuple(fc.nat(400), fc.nat(130), fc.nat(30), fc.nat(9)), { maxLength: 80, size: 'max' });
  const property = fc.property(stays, fc.nat(500), (stays, now) => {
    const all = stays.map(([issued, wait, cut, luck]) =>
      luck === 0 ? { issued } : { issued, started: issued + wait, finished: issued + wait + cut },
    );
    const read = (times: Times[]) => {
      const { waiting, cutting, minutes } = readQueue(dayOf(times), now * MINUTE_MS, firstPace(8, 20), 8);
      return [waiting.map(({ ticket }) => ticket.number), cutting, minutes];
    };
    expect(read(all.map((times) => pickBy(times, (minute) => minute! <= now)))).toEqual(read(all));
  });
  fc.assert(property, { seed: 2 });
});

it('expects no wait at a free chair, though someone who was just skipped still counts', () => {
  const day = dayOf([{ issued: 600 }, { issued: 601, started: 601.5 }]);
  const { waiting, minutes } = readQueue(day, 605 * MINUTE_MS, firstPace(4, 12), 4);
  expect([waiting.length, minutes.expected]).toEqual([1, 0]);
});

it('learns from a bounded number of examples, however full the days are', async () => {
  let reads = 0;
  const full = dayOf(range(3000).map((nth) => ({ issued: nth / 3, started: nth / 3 + 5, finished: nth / 3 + 15 })));
  const counted = new Proxy(full, {
    get: (day, field) => ((reads += Number(field === 'calls')), Reflect.get(day, field)),
  });
  expect((await learnPace(Array(28).fill(counted), 30, 12))!.cutMinutes).toBeCloseTo(10);
  // Each example reads the line once.
  expect(reads).toBeLessThan(600);
});
