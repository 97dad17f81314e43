import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sameHoursEveryDay } from '#domain/openHours';
import { mergeEdits } from '../../utils/mergeEdits';
import { splitCoordinates, STORE_JOINS, tidyTime, toStoreValues, type StoreValues } from './storeForm';

const mergeStoreEdits = (base: StoreValues, mine: StoreValues, theirs: StoreValues) =>
  mergeEdits(base, mine, theirs, STORE_JOINS);

const BASE = toStoreValues({
  code: 'A1',
  name: 'a',
  address: 'a',
  lat: 35,
  lon: 139,
  timeZone: 'Asia/Tokyo',
  seats: 4,
  openHours: { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: ['2027-01-01', '2027-01-02'] },
});

const DATES = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];

const edited = fc
  .record({
    code: fc.constantFrom('A1', 'b', 'c'),
    seats: fc.constantFrom('4', '5', '6'),
    mon: fc.constantFrom<StoreValues['mon']>([['10:00', '20:00']], [['09:00', '20:00']], []),
    closed: fc.subarray(DATES),
  })
  .map((edits): StoreValues => ({ ...BASE, ...edits }));

describe('mergeStoreEdits', () => {
  it('keeps each edit of either person, unless it reports a clash', () => {
    const keepsEdits = fc.property(edited, edited, (mine, theirs) => {
      const { values, clashes } = mergeStoreEdits(BASE, mine, theirs);
      for (const field of ['code', 'seats', 'mon'] as const) {
        const edits = new Set([mine, theirs].map((side) => String(side[field])));
        edits.delete(String(BASE[field]));
        expect(clashes.includes(field)).toBe(edits.size === 2);
        expect(String(values[field])).toBe([...edits][0] ?? String(BASE[field]));
      }
      for (const date of DATES) {
        const before = BASE.closed.includes(date);
        const toggled = [mine, theirs].some((side) => side.closed.includes(date) !== before);
        expect(values.closed.includes(date)).toBe(toggled ? !before : before);
      }
    });
    fc.assert(keepsEdits, { seed: 5, numRuns: 500 });
  });
});

describe('tidyTime', () => {
  it.each([
    ['9', '09:00'],
    ['25', '25:00'],
    ['930', '09:30'],
    ['1000', '10:00'],
    [' 9.30 ', '09:30'],
    ['１０：３０', '10:30'],
  ])('reads %j as %s', (typed, time) => expect(tidyTime(typed)).toBe(time));

  it.each(['', '9:3', '9pm', '12345'])('makes no guess at %j', (typed) => expect(tidyTime(typed)).toBe(typed));
});

describe('splitCoordinates', () => {
  it.each(['35.6, -139.7', '(35.6,-139.7)', '35.6\t-139.7\n'])('splits %j', (pasted) => {
    expect(splitCoordinates(pasted)).toEqual({ lat: '35.6', lon: '-139.7' });
  });

  it.each(['35.6', '35,6', '35.6, 139.7, 12.0'])('leaves %j alone', (pasted) => {
    expect(splitCoordinates(pasted)).toBeNull();
  });
});
