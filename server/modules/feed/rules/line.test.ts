import fc from 'fast-check';
import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '#domain/time';
import { lineAt, timelineOf } from './line.ts';

/** Tickets 1 to `issued` are taken, and then some are started, a minute apart and `afterMinutes` later. */
function waitingAfter(issued: number, starts: number[], afterMinutes = 1): number[] {
  const tickets = range(1, issued + 1).map((number) => {
    const nth = starts.indexOf(number);
    return { number: `${number}`, issued: number, started: nth < 0 ? undefined : (afterMinutes + nth) * MINUTE_MS };
  });
  return lineAt(timelineOf(tickets), 1000 * MINUTE_MS).waiting.map(({ ticket }) => Number(ticket.number));
}

it.each([
  ['the newest is started', [8], [1, 2, 3, 4, 5, 6, 7]],
  ['the two newest are started', [8, 7], [1, 2, 3, 4, 5, 6]],
  ['the first is skipped once', [2], [1, 3, 4, 5, 6, 7, 8]],
  ['the next two are started', [2, 3], [4, 5, 6, 7, 8]],
  ['two are skipped twice', [3, 4], [1, 2, 5, 6, 7, 8]],
  ['two are skipped three times', [3, 4, 5], [6, 7, 8]],
  ['three from the back are followed by the first', [8, 7, 6, 1], [2, 3, 4, 5]],
  ['every other start is from the back', [8, 1, 7, 2, 6], [3, 4, 5]],
])('reads a line of eight when %s', (_name, starts, waiting) => expect(waitingAfter(8, starts)).toEqual(waiting));

it('brings nobody back with someone who returns long after their turn', () => {
  expect(waitingAfter(12, [...range(3, 10), 1])).toEqual([10, 11, 12]);
});

it('goes on from the first start after a stall', () => {
  expect([waitingAfter(8, [7], 120), waitingAfter(8, [1], 120)]).toEqual([[8], range(2, 9)]);
});

it('keeps everyone else through one or two starts from further back, at any point of the day', () => {
  const days = fc.tuple(fc.nat(20), fc.uniqueArray(fc.integer({ min: 3, max: 12 }), { minLength: 1, maxLength: 2 }));
  const property = fc.property(days, fc.nat(2), ([served, back], then) => {
    const starts = [
      ...range(1, served + 1),
      ...back.map((place) => served + place),
      ...range(served + 1, served + 1 + then),
    ];
    expect(waitingAfter(served + 12, starts)).toEqual(
      range(1, served + 13).filter((number) => !starts.includes(number)),
    );
  });
  fc.assert(property, { seed: 3 });
});
