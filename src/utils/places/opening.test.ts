import type { Store } from '#domain/api/stores';
import type { StopState } from '#domain/entry';
import { sameHoursEveryDay, type HoursRange, type OpenHours } from '#domain/openHours';
import { wordsIn } from '../strings';
import { openingOf } from './opening';

const daily = (ranges: HoursRange[], closed: string[] = []): OpenHours => ({
  weekly: sameHoursEveryDay(ranges),
  closed,
});
const TEN_TO_EIGHT = daily([['10:00', '20:00']]);

test.each<[string, OpenHours, string]>([
  ['Open until 20:00', TEN_TO_EIGHT, '10:00'],
  ['Closed, opens 10:00 tomorrow', TEN_TO_EIGHT, '20:00'],
  ['Open until 01:00', daily([['18:00', '25:00']]), '23:00'],
  ['Open until 00:00', daily([['18:00', '24:00']]), '23:00'],
  ['Closed, opens Thu 7 Jan 10:00', daily([['10:00', '20:00']], ['2027-01-06']), '21:00'],
  ['Open 24 hours', daily([['00:00', '24:00']]), '12:00'],
  ['Closed', daily([]), '12:00'],
  ['Open, last entry 19:45', { ...TEN_TO_EIGHT, lastEntryMinutes: 15 }, '19:44'],
  ['Entry closed, opens 10:00 tomorrow', { ...TEN_TO_EIGHT, lastEntryMinutes: 15 }, '19:45'],
  ['Closed, opens 12:00 tomorrow', { ...TEN_TO_EIGHT, holiday: [['12:00', '17:00']] }, '21:00'],
])('%s', (line, openHours, time) => {
  const store = { openHours, utcOffsetMinutes: 0, nextOffset: null } as Store;
  const moment = { now: Date.parse(`2027-01-05T${time}Z`), holidays: new Set(['2027-01-06']), stops: {} };
  expect(openingOf(store, moment, wordsIn('en')).line).toBe(line);
});

test.each<[string, StopState, string, string]>([
  ['Entry paused, reopens 14:30', 'paused', '14:00', '14:30'],
  ['Entry paused, reopens 10:00 tomorrow', 'paused', '19:50', '20:20'],
  ['Entry ended for today, reopens 10:00 tomorrow', 'ended', '07:00', '20:00'],
  ['Closed, opens 10:00', 'paused', '09:00', '09:30'],
])('%s', (line, state, time, until) => {
  const store = { id: 'a', openHours: TEN_TO_EIGHT, utcOffsetMinutes: 0, nextOffset: null } as Store;
  const stops = { a: { state, reason: null, until: `2027-01-05T${until}:00Z` } };
  const moment = { now: Date.parse(`2027-01-05T${time}Z`), holidays: new Set<string>(), stops };
  expect(openingOf(store, moment, wordsIn('en')).line).toBe(line);
});
