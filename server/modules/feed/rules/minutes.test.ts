import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { queueDayOf } from './counts.ts';
import { learnPace } from './learning.ts';
import { firstPace, readQueue } from './minutes.ts';

// A machine's faults: events that are missing, out of order, at one instant, or hours apart.
const dayOfTickets = fc.constantFrom(0, 3, 90, MINUTES_PER_DAY - 1).chain((max) => {
  const time = fc.integer({ min: 0, max }).map((minute) => minute * MINUTE_MS);
  const ticket = fc.record({ issued: time, started: time, finished: time }, { requiredKeys: [] });
  return fc
    .array(ticket, { maxLength: 120, size: 'max' })
    .map((tickets) => new Map(tickets.map((times, at) => [`${at}`, { number: `${at}`, ...times }])))
    .map((tickets) => queueDayOf({ timeZone: 'UTC' }, 0, tickets));
});

it('gives a range that can be stored, whatever a machine has reported', async () => {
  const [seats, minute] = [fc.integer({ min: 1, max: 12 }), fc.integer({ min: 0, max: MINUTES_PER_DAY })];
  const past = fc.array(dayOfTickets, { maxLength: 5 });
  const property = fc.asyncProperty(past, dayOfTickets, seats, minute, async (past, today, seats, minute) => {
    const stored = JSON.parse(JSON.stringify((await learnPace(past, seats, 12)) ?? firstPace(seats, 12)));
    const { low, expected, high } = readQueue(today, minute * MINUTE_MS, stored, seats).minutes;
    const ascending = [0, low, expected, high, 2 ** 31 - 1];
    expect(ascending.every(Number.isInteger)).toBe(true);
    expect(ascending).toEqual(ascending.toSorted((a, b) => a - b));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
