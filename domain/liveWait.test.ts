import { describe, expect, it } from 'vitest';
import { crowdOf, isStale, standingOf, type CountStanding } from './liveWait.ts';
import { sameHoursEveryDay, type HoursRange, type OpenHours } from './openHours.ts';

const daily = (...ranges: HoursRange[]): OpenHours => ({ weekly: sameHoursEveryDay(ranges), closed: [] });
const inTokyo = (dayAndTime: string) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+09:00`;
const TEN_TO_EIGHT = daily(['10:00', '20:00']);
const ALWAYS = daily(['00:00', '24:00']);

describe('a live count', () => {
  it('is stale only after 15 minutes', () => {
    const limit = Date.parse('2027-01-05T03:15:00Z');
    expect([limit, limit + 1].map((now) => isStale('2027-01-05T03:00:00Z', now))).toEqual([false, true]);
  });

  it('is judged against the stylists', () => {
    expect([2, 3, 6, 7].map((waiting) => crowdOf(waiting, 4))).toEqual(['quiet', 'moderate', 'moderate', 'busy']);
  });

  it.each<[string, OpenHours, string | null, string, CountStanding]>([
    ['from opening time', TEN_TO_EIGHT, '05 10:00', '05 10:05', 'live'],
    ['from this morning', TEN_TO_EIGHT, '05 10:00', '05 15:00', 'stale'],
    ['from last night', TEN_TO_EIGHT, '04 19:55', '05 10:05', 'beforeOpening'],
    ['from just before opening', TEN_TO_EIGHT, '05 09:58', '05 10:05', 'beforeOpening'],
    ['from before a break', daily(['10:00', '13:00'], ['14:00', '20:00']), '05 12:55', '05 14:05', 'beforeOpening'],
    ['from before midnight, in late hours', daily(['18:00', '25:00']), '04 23:58', '05 00:05', 'live'],
    ['from before midnight, round the clock', ALWAYS, '04 23:58', '05 00:05', 'live'],
    ['from over a day ago, round the clock', ALWAYS, '04 09:00', '05 12:00', 'beforeOpening'],
    ['that was never taken', TEN_TO_EIGHT, null, '05 12:00', 'uncounted'],
    ['after closing', TEN_TO_EIGHT, '05 19:58', '05 20:00', 'closed'],
    ['after the last entry', { ...TEN_TO_EIGHT, lastEntryMinutes: 20 }, '05 19:39', '05 19:40', 'closed'],
    [
      'before a holiday’s later opening',
      { ...TEN_TO_EIGHT, holiday: [['12:00', '18:00']] },
      null,
      '11 11:00',
      'closed',
    ],
  ])('%s', (_, openHours, counted, now, standing) => {
    const store = { openHours, utcOffsetMinutes: 540, nextOffset: null };
    const holidays = new Set(['2027-01-11']);
    expect(standingOf(store, counted && inTokyo(counted), Date.parse(inTokyo(now)), holidays)).toBe(standing);
  });
});
