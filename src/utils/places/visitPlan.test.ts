import fc from 'fast-check';
import { crowdOf } from '#domain/liveWait';
import { sameHoursEveryDay, type HoursRange, type OpenHours } from '#domain/openHours';
import { toClockTime, toMinutes } from '#domain/time';
import { isStillPossible, plannableDates, planVisit, quietestTimes, type Wish } from './visitPlan';

const daily = (ranges: HoursRange[], closed: string[] = []): OpenHours => ({
  weekly: sameHoursEveryDay(ranges),
  closed,
});
const plan = (hours: OpenHours, time: string, wish: Wish = {}) =>
  planVisit({ hours, holidays: new Set(['2027-01-11']), now: { date: '2027-01-05', minutes: toMinutes(time) } }, wish);
const day = (counts: number[]) =>
  counts.map((waiting, index) => ({ time: toClockTime(600 + index * 30), waiting, low: 0, high: waiting + 2 }));
const TEN_TO_EIGHT = daily([['10:00', '20:00']]);

describe('planning a visit', () => {
  it('offers today and 13 more days', () => {
    const dates = plannableDates('2026-12-25');
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2026-12-25', '2027-01-07']);
  });

  it.each([
    ['before opening', '07:00', '2027-01-05', '10:00', 'ahead'],
    ['during a slot', '14:59', '2027-01-05', '14:30', 'running'],
    ['at closing', '20:00', '2027-01-06', '10:00', 'ahead'],
  ])('starts at the soonest slot %s', (_, now, date, time, state) => {
    expect(plan(TEN_TO_EIGHT, now)).toMatchObject({ date, chosen: { time, state } });
  });

  it('skips a closed date unless it was asked for', () => {
    const hours = daily([['10:00', '20:00']], ['2027-01-05']);
    expect(plan(hours, '09:00').date).toBe('2027-01-06');
    expect(plan(hours, '09:00', { date: '2027-01-05' })).toEqual({ date: '2027-01-05', slots: [], chosen: undefined });
  });

  it('moves a wish that no longer fits, and never to a time that has passed', () => {
    const late = plan(TEN_TO_EIGHT, '12:00', { date: '2027-01-04', time: '21:30' });
    expect(late).toMatchObject({ date: '2027-01-05', chosen: { time: '19:30' } });
    expect(plan(TEN_TO_EIGHT, '12:10', { date: '2027-01-05', time: '10:30' }).chosen?.time).toBe('12:00');
    expect(plan(TEN_TO_EIGHT, '20:30', { date: '2027-01-05' }).chosen).toBeUndefined();
  });

  it('offers no time before opening or after the last entry', () => {
    const hours = { ...daily([['10:15', '20:00']]), lastEntryMinutes: 40 };
    expect(plan(hours, '10:05').chosen).toEqual({ time: '10:00', from: '10:15', state: 'ahead' });
    expect(plan(hours, '19:19').slots.filter(isStillPossible)).toMatchObject([{ time: '19:00' }]);
    expect(plan(hours, '19:20').date).toBe('2027-01-06');
  });

  it('keeps a holiday’s hours', () => {
    const { slots } = plan({ ...TEN_TO_EIGHT, holiday: [['12:00', '13:00']] }, '09:00', { date: '2027-01-11' });
    expect(slots.map(({ time }) => time)).toEqual(['12:00', '12:30']);
  });
});

describe('quietest times', () => {
  it('names separate lulls in time order, and nothing busy to make up the number', () => {
    const times = quietestTimes(day([1, 1, 5, 9, 8, 0, 2, 7, 9, 6]), 4).map(({ time }) => time);
    expect(times).toEqual(['10:00', '12:30']);
  });

  it('gives an all-night store’s night one place, and the others to the day', () => {
    const counts = Array.from({ length: 48 }, (_, slot) => (slot < 12 ? 0 : [21, 30].includes(slot) ? 3 : 6));
    const slots = counts.map((waiting, slot) => ({ time: toClockTime(slot * 30), waiting, low: 0, high: waiting }));
    expect(quietestTimes(slots, 4).map(({ time }) => time)).toEqual(['00:00', '10:30', '15:00']);
  });

  it('holds the lowest count of the day unless even that is Busy, and never a Busy one', () => {
    const property = fc.property(
      fc.array(fc.nat(30), { maxLength: 28 }),
      fc.integer({ min: 1, max: 12 }),
      (counts, seats) => {
        const quietest = quietestTimes(day(counts), seats).map(({ waiting }) => waiting);
        const bearable = counts.filter((waiting) => crowdOf(waiting, seats) !== 'busy');
        expect(quietest.length).toBeLessThanOrEqual(3);
        expect(Math.min(...quietest)).toBe(Math.min(...bearable));
        expect(bearable).toEqual(expect.arrayContaining(quietest));
      },
    );
    fc.assert(property, { seed: 2 });
  });
});
