import fc from 'fast-check';
import moment from 'moment-timezone';
import { DAY_MS } from '#domain/time';
import { planReminder } from './reminder';

declare const setPhoneZone: (zone: string) => void;

function firesAt(zone: string, lastCutAt: string, cutIntervalDays: number, now: string): string {
  setPhoneZone(zone);
  return moment.tz(planReminder({ lastCutAt, cutIntervalDays }, Date.parse(now), []).firesAt, zone).format();
}

describe('planReminder', () => {
  it("counts from the day of the cut in the device's zone", () => {
    expect(firesAt('Asia/Tokyo', '2027-01-31T15:30:00Z', 30, '2027-02-02T00:00:00Z')).toBe('2027-03-03T10:00:00+09:00');
  });

  it('stays at 10:00 across a daylight-saving change', () => {
    expect(firesAt('Europe/Zurich', '2027-03-10T22:30:00Z', 30, '2027-03-11T00:00:00Z')).toBe(
      '2027-04-09T10:00:00+02:00',
    );
  });

  it('moves an overdue reminder to the next 10:00', () => {
    expect(firesAt('UTC', '2026-10-01T12:00:00Z', 30, '2027-01-05T09:59:59Z')).toBe('2027-01-05T10:00:00Z');
    expect(firesAt('UTC', '2026-10-01T12:00:00Z', 30, '2027-01-05T10:00:00Z')).toBe('2027-01-06T10:00:00Z');
  });

  it('fires once for a cut, and again after the next one', () => {
    const habit = { lastCutAt: '2026-10-01T12:00:00Z', cutIntervalDays: 30 };
    const first = planReminder(habit, Date.parse('2027-01-05T00:00:00Z'), []);
    const later = first.firesAt + 3 * DAY_MS;
    expect(planReminder({ ...habit, lastCutAt: '2026-10-01T12:00:00.000Z' }, later, [first])).toBe(first);
    expect(
      planReminder({ ...habit, lastCutAt: new Date(later).toISOString() }, later, [first]).firesAt,
    ).toBeGreaterThan(later + 29 * DAY_MS);
  });

  it('gives the first local 10:00 that is both due and still ahead', () => {
    const instant = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
    const zones = fc.constantFrom('Asia/Tokyo', 'America/New_York', 'Europe/Zurich', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(zones, instant, instant, fc.integer({ min: 14, max: 120 }), (zone, cut, now, days) => {
        const expected = moment.tz(cut, zone).add(days, 'days').hour(10).startOf('hour');
        while (expected.valueOf() <= now) expected.add(1, 'day');
        expect(firesAt(zone, new Date(cut).toISOString(), days, new Date(now).toISOString())).toBe(expected.format());
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});
