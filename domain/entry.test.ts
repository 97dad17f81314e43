import { expect, test } from 'vitest';
import { endOfDaysHours, startsAfterClosing, stopInForce, type Stopped } from './entry.ts';
import { sameHoursEveryDay, type HoursRange, type OpenHours } from './openHours.ts';
import { toClockTime, toMinutes } from './time.ts';

const NO_HOLIDAYS = new Set<string>();
const daily = (text: string, more?: Partial<OpenHours>): OpenHours => ({
  weekly: sameHoursEveryDay(text.split(' ').map((range) => range.split('-') as HoursRange)),
  closed: [],
  ...more,
});
const at = (time: string) => ({ date: '2027-01-05', minutes: toMinutes(time) });

test.each<[string, string, string, Partial<OpenHours>?]>([
  ['10:00-20:00', '14:00', '20:00'],
  ['10:00-20:00', '07:00', '20:00'],
  ['10:00-20:00', '19:50', '20:00', { lastEntryMinutes: 20 }],
  ['10:00-20:00', '21:00', '24:00'],
  ['10:00-20:00', '14:00', '24:00', { closed: ['2027-01-05'] }],
  ['10:00-13:00 14:00-20:00', '11:00', '20:00'],
  ['18:00-25:00', '23:00', '25:00'],
  ['18:00-25:00', '00:30', '01:00'],
  ['18:00-25:00', '03:00', '25:00'],
  ['00:00-24:00', '03:00', '24:00'],
  ['00:00-24:00', '23:00', '24:00', { lastEntryMinutes: 20 }],
  ['05:00-29:00', '03:00', '24:00'],
  ['05:00-29:00', '12:00', '24:00'],
])('with hours %s, entry ended at %s lasts until %s', (...[hours, now, end, more]) => {
  expect(toClockTime(endOfDaysHours(daily(hours, more), at(now), NO_HOLIDAYS))).toBe(end);
});

test.each([
  ['14:00', '14:30', true],
  ['14:30', '14:30', false],
  ['07:00', '20:00', true],
  ['09:00', '10:00', false],
  ['09:50', '10:20', true],
  ['20:10', '20:50', false],
])('at %s, a stop until %s is told to customers: %s', (now, until, isTold) => {
  const store = { openHours: daily('10:00-20:00'), utcOffsetMinutes: 0, nextOffset: null };
  const stopped: Stopped = { state: 'paused', reason: null, until: `2027-01-05T${until}:00Z` };
  expect(stopInForce(store, stopped, Date.parse(`2027-01-05T${now}Z`), NO_HOLIDAYS)).toBe(isTold ? stopped : null);
});

test.each([
  ['10:00-20:00', '19:40', 19, false],
  ['10:00-20:00', '19:40', 20, true],
  ['18:00-25:00', '23:50', 60, false],
  ['18:00-25:00', '23:50', 75, true],
  ['00:00-24:00', '23:50', 60, false],
])('with hours %s, a cut that at %s is %i minutes off starts after closing: %s', (hours, now, minutes, isLate) => {
  expect(startsAfterClosing(daily(hours), at(now), minutes, NO_HOLIDAYS)).toBe(isLate);
});
