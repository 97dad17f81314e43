import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  isOpenAt,
  isPastLastEntry,
  nextOpenChange,
  openSlotsOnDate,
  overlappingDays,
  sameHoursEveryDay,
  type HoursRange,
  type OpenHours,
} from './openHours.ts';
import { addDays, toClockTime, toMinutes } from './time.ts';

const HOLIDAY = '2027-01-11';
const holidays = new Set([HOLIDAY]);
const daily = (ranges: HoursRange[], rest: Partial<OpenHours> = {}) => ({
  weekly: sameHoursEveryDay(ranges),
  closed: [],
  ...rest,
});
const at = (date: string, time: string) => ({ date, minutes: toMinutes(time) });

it('keeps holiday hours on the calendar’s dates only, and the weekday’s where there are none', () => {
  const usual = daily([['10:00', '20:00']]);
  const early = { ...usual, holiday: [['09:00', '10:00']] as HoursRange[] };
  expect(openSlotsOnDate(early, HOLIDAY, holidays)).toEqual(['09:00', '09:30']);
  expect(openSlotsOnDate(early, '2027-01-18', holidays)).toHaveLength(20);
  expect(openSlotsOnDate(usual, HOLIDAY, holidays)).toHaveLength(20);
  expect(openSlotsOnDate({ ...usual, holiday: [] }, HOLIDAY, holidays)).toEqual([]);
  expect(openSlotsOnDate({ ...early, closed: [HOLIDAY] }, HOLIDAY, holidays)).toEqual([]);
});

it('takes customers up to the last entry before each closing', () => {
  const hours = daily([['18:00', '24:15']], { lastEntryMinutes: 30 });
  const state = (time: string) => [isOpenAt, isPastLastEntry].map((rule) => rule(hours, at(HOLIDAY, time), holidays));
  expect(['23:44', '23:45', '00:14', '00:15'].map(state)).toEqual([
    [true, false],
    [false, true],
    [false, true],
    [false, false],
  ]);
});

it('has no last entry while the store stays open', () => {
  const hours = daily([['00:00', '24:00']], { lastEntryMinutes: 30, holiday: [] });
  expect(nextOpenChange(hours, at('2027-01-08', '23:50'), holidays)).toEqual(at('2027-01-10', '23:30'));
});

it('names the days whose periods overlap', () => {
  const touching = daily([
    ['14:00', '34:00'],
    ['10:00', '14:00'],
  ]);
  const twice: HoursRange[] = [
    ['10:00', '15:00'],
    ['14:00', '20:00'],
  ];
  expect(overlappingDays(touching)).toEqual([]);
  expect(overlappingDays({ ...touching, weekly: { ...touching.weekly, sat: [['10:00', '34:01']] } })).toEqual(['sun']);
  expect(overlappingDays(daily([], { holiday: twice }))).toEqual(['holiday']);
});

it('finds the first quarter of an hour at which the open state changes', () => {
  const range = fc
    .tuple(fc.nat(95), fc.integer({ min: 1, max: 96 }))
    .map(([from, length]): HoursRange => [toClockTime(from * 15), toClockTime((from + length) * 15)]);
  const ranges = fc.array(range, { maxLength: 2 });
  const anyHours = fc.tuple(ranges, ranges, fc.nat(8), fc.nat(95));
  fc.assert(
    fc.property(anyHours, ([usual, holiday, lastEntry, start]) => {
      const hours = daily(usual, { holiday, lastEntryMinutes: lastEntry * 15 });
      const clocks = Array.from({ length: 8 * 96 }, (_, quarter) => ({
        date: addDays('2027-01-10', Math.floor(quarter / 96)),
        minutes: (quarter % 96) * 15,
      })).slice(start);
      const isOpen = isOpenAt(hours, clocks[0]!, holidays);
      const change = clocks.find((clock) => isOpenAt(hours, clock, holidays) !== isOpen);
      expect(nextOpenChange(hours, clocks[0]!, holidays)).toEqual(change ?? null);
    }),
    { seed: 1, numRuns: 100 },
  );
});
