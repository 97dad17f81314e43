import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { crowdOf, isStale } from './liveWait.ts';
import { nextOpenChange, sameHoursEveryDay, type HoursRange, type OpenHours } from './openHours.ts';
import { toClockTime, toMinutes } from './time.ts';
import { plannableDates, planVisit, quietestTimes } from './visitPlan.ts';

const daily = (ranges: HoursRange[], closed: string[] = []): OpenHours => ({
  weekly: sameHoursEveryDay(ranges),
  closed,
});
const at = (time: string, date = '2027-01-05') => ({ date, minutes: toMinutes(time) });
const day = (counts: number[]) =>
  counts.map((waiting, index) => ({ time: toClockTime(600 + index * 30), waiting, low: 0, high: waiting + 2 }));
const TEN_TO_EIGHT = daily([['10:00', '20:00']]);

describe('planning a visit', () => {
  it('offers today and 13 more days', () => {
    const dates = plannableDates('2026-12-25');
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2026-12-25', '2027-01-07']);
  });

  it.each([
    ['before opening', '07:00', '2027-01-05', '10:00'],
    ['during a slot', '14:59', '2027-01-05', '14:30'],
    ['at closing', '20:00', '2027-01-06', '10:00'],
  ])('starts at the soonest slot %s', (_, now, date, time) => {
    expect(planVisit(TEN_TO_EIGHT, at(now), {})).toMatchObject({ date, time });
  });

  it('skips a closed date unless it was asked for', () => {
    const hours = daily([['10:00', '20:00']], ['2027-01-05']);
    expect(planVisit(hours, at('09:00'), {}).date).toBe('2027-01-06');
    expect(planVisit(hours, at('09:00'), { date: '2027-01-05' })).toEqual({
      date: '2027-01-05',
      times: [],
      time: null,
    });
  });

  it('moves a wish that no longer fits', () => {
    const plan = planVisit(TEN_TO_EIGHT, at('12:00'), { date: '2027-01-04', time: '21:30' });
    expect(plan).toMatchObject({ date: '2027-01-05', time: '19:30' });
  });
});

describe('quietest times', () => {
  it('names separate lulls, quietest first, and nothing busy to make up the number', () => {
    const times = quietestTimes(day([1, 1, 5, 9, 8, 0, 2, 7, 9, 6])).map(({ time }) => time);
    expect(times).toEqual(['12:30', '10:00']);
  });

  it('always leads with the lowest count of the day', () => {
    const property = fc.property(fc.array(fc.nat(30), { maxLength: 28 }), (counts) => {
      const quietest = quietestTimes(day(counts));
      expect(quietest.length).toBeLessThanOrEqual(3);
      expect(quietest[0]?.waiting ?? Infinity).toBe(Math.min(...counts));
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('the next opening or closing', () => {
  it.each<[string, OpenHours, string, ReturnType<typeof at> | null]>([
    ['while open', TEN_TO_EIGHT, '10:00', at('20:00')],
    ['after closing', TEN_TO_EIGHT, '20:00', at('10:00', '2027-01-06')],
    ['past midnight', daily([['18:00', '25:00']]), '23:00', at('01:00', '2027-01-06')],
    ['at midnight', daily([['18:00', '24:00']]), '23:00', at('00:00', '2027-01-06')],
    ['over a holiday', daily([['10:00', '20:00']], ['2027-01-06']), '21:00', at('10:00', '2027-01-07')],
    ['round the clock', daily([['00:00', '24:00']]), '12:00', null],
    ['with no hours', daily([]), '12:00', null],
  ])('%s', (_, hours, now, expected) => {
    expect(nextOpenChange(hours, at(now))).toEqual(expected);
  });
});

describe('a live count', () => {
  it('is stale only after 15 minutes', () => {
    const limit = Date.parse('2027-01-05T03:15:00Z');
    expect([limit, limit + 1].map((now) => isStale('2027-01-05T03:00:00Z', now))).toEqual([false, true]);
  });

  it('is judged against the seats', () => {
    expect([2, 3, 6, 7].map((waiting) => crowdOf(waiting, 4))).toEqual(['quiet', 'moderate', 'moderate', 'busy']);
  });
});
