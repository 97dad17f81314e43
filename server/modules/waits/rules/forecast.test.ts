import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, weekdayOf } from '#domain/time';
import { dayNumberOf } from '../../../storeTime.ts';
import { forecastWeek, weekdayOfDay, type WaitHistory } from './forecast.ts';

const TODAY = dayNumberOf('2027-01-15');
const openEveryDay = (slots: number[]) => Array.from({ length: 7 }, () => slots);

/** From 119 days ago until a week from now, in three slots, with gaps. */
const histories = fc
  .array(fc.array(fc.option(fc.nat(12), { nil: undefined, freq: 3 }), { minLength: 3, maxLength: 3 }), {
    minLength: 126,
    maxLength: 126,
  })
  .map((days): WaitHistory => new Map(days.map((counts, index) => [TODAY - 119 + index, counts])));

it('numbers weekdays as the calendar does', () => {
  for (const date of ['1969-12-28', ...[0, 1, 2, 3, 4, 5, 6].map((days) => addDays('2027-01-10', days))]) {
    expect(weekdayOfDay(dayNumberOf(date))).toBe(weekdayOf(date));
  }
});

it('gives each open slot with three samples its exact median, inside its range', () => {
  const property = fc.property(histories, (history) => {
    forecastWeek(history, TODAY, openEveryDay([0, 2])).forEach(({ bars }, weekday) => {
      const expected = [0, 2].flatMap((slot) => {
        const samples = [...history]
          .filter(([day]) => day < TODAY && day >= TODAY - 56 && weekdayOfDay(day) === weekday)
          .flatMap(([, counts]) => counts[slot] ?? [])
          .sort((a, b) => a - b);
        const half = samples.length >> 1;
        const median = samples.length % 2 ? samples[half]! : (samples[half - 1]! + samples[half]!) / 2;
        return samples.length < 3 ? [] : { slot, waiting: Math.floor(median + 0.5) };
      });
      expect(bars).toMatchObject(expected);
      for (const { low, waiting, high } of bars) {
        expect([low, high].every(Number.isInteger) && 0 <= low && low <= waiting && waiting <= high).toBe(true);
      }
    });
  });
  fc.assert(property, { seed: 56, numRuns: 60 });
});

it('takes nothing from today, later days, closed hours or more than 112 days ago', () => {
  const property = fc.property(histories, (history) => {
    const trimmed: WaitHistory = new Map(
      [...history]
        .filter(([day]) => day < TODAY && day >= TODAY - 112)
        .map(([day, counts]) => [day, counts.slice(0, 2)]),
    );
    const open = openEveryDay([0, 1]);
    expect(forecastWeek(history, TODAY, open)).toEqual(forecastWeek(trimmed, TODAY, open));
  });
  fc.assert(property, { seed: 112, numRuns: 40 });
});

it('has a range of no width for a queue that never varies', () => {
  const history: WaitHistory = new Map(Array.from({ length: 112 }, (_, back) => [TODAY - 1 - back, [3]]));
  expect(forecastWeek(history, TODAY, openEveryDay([0]))[0]!.bars).toEqual([{ slot: 0, waiting: 3, low: 3, high: 3 }]);
});

it.each([2, 5, 40])('holds about 80%% of random arrivals that peak at %i people', (peak) => {
  const slots = Array.from({ length: 20 }, (_, slot) => slot);
  let state = 7;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const arrivals = (slot: number) =>
    Array.from({ length: 200 }).filter(() => random() < (peak * (slot + 5)) / 4800).length;
  const history: WaitHistory = new Map(Array.from({ length: 180 }, (_, day) => [day, slots.map(arrivals)]));

  const held = [...history]
    .slice(112)
    .flatMap(([day, counts]) =>
      forecastWeek(history, day, openEveryDay(slots))[weekdayOfDay(day)]!.bars.map(
        ({ slot, low, high }) => low <= counts[slot]! && counts[slot]! <= high,
      ),
    );
  expect(held.filter(Boolean).length / held.length).toBeCloseTo(0.8, 1);
});
