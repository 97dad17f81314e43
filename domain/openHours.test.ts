import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  daysOffWithHolidayHours,
  isLastEntryTooEarly,
  isOpenAt,
  isPastLastEntry,
  nextOpenChange,
  openSlotsOnDate,
  overlappingDays,
  rangesOnDate,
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

it('closes on monthly days off, by the weekday’s place in its month', () => {
  const hours = daily([['10:00', '20:00']], { monthlyDaysOff: { tue: [2, 3], sun: [-1], mon: [5] } });
  const quarter = Array.from({ length: 90 }, (_, day) => addDays('2027-01-01', day));
  const closed = quarter.filter((date) => rangesOnDate(hours, date, holidays).length === 0);
  expect(closed.map((date) => date.slice(5)).join(' ')).toBe(
    '01-12 01-19 01-31 02-09 02-16 02-28 03-09 03-16 03-28 03-29',
  );
});

it('puts a date’s closing or hours first, then monthly days off, then holiday hours, then the weekday’s', () => {
  const rules: [Partial<OpenHours>, HoursRange[]][] = [
    [{ holiday: [['09:00', '18:00']] }, [['09:00', '18:00']]],
    [{ monthlyDaysOff: { mon: [2] } }, []],
    [{ dates: { [HOLIDAY]: [['11:00', '15:00']] } }, [['11:00', '15:00']]],
    [{ closed: [HOLIDAY] }, []],
  ];
  const hours = daily([['10:00', '20:00']]);
  for (const [rule, ranges] of rules)
    expect(rangesOnDate(Object.assign(hours, rule), HOLIDAY, holidays)).toEqual(ranges);
});

it('opens a weekly day off on a holiday, unless the store keeps its days off', () => {
  const open = daily([['10:00', '20:00']], { holiday: [['09:00', '18:00']] });
  const hours = { ...open, weekly: { ...open.weekly, mon: [] } };
  expect([open, hours, { ...hours, holiday: [] }].map(daysOffWithHolidayHours)).toEqual([[], ['mon'], []]);
  expect(rangesOnDate(hours, HOLIDAY, holidays)).toEqual(hours.holiday);
  expect(rangesOnDate({ ...hours, keepDaysOff: true }, HOLIDAY, holidays)).toEqual([]);
  expect(rangesOnDate({ ...open, keepDaysOff: true }, HOLIDAY, holidays)).toEqual(hours.holiday);
});

it('finds a last entry that leaves a period no time, but not where the period runs on', () => {
  const hour: HoursRange[] = [['10:00', '11:00']];
  const tooEarly = (ranges: HoursRange[], rest: Partial<OpenHours> = {}) =>
    isLastEntryTooEarly(daily(ranges, { lastEntryMinutes: 60, ...rest }));
  expect(tooEarly(hour)).toBe(true);
  expect(tooEarly(hour, { lastEntryMinutes: 59 })).toBe(false);
  expect(tooEarly([...hour, ['11:00', '12:00']])).toBe(false);
  expect(tooEarly([], { holiday: hour })).toBe(true);
  expect(tooEarly([], { dates: { [HOLIDAY]: hour } })).toBe(true);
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
