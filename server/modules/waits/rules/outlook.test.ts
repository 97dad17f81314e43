import fc from 'fast-check';
import { expect, it } from 'vitest';
import { foresee, type OutlookModel } from './outlook.ts';

const listOf = <Item>(item: fc.Arbitrary<Item>, length: number) =>
  fc.array(item, { minLength: length, maxLength: length });
const orGap = <Item>(item: fc.Arbitrary<Item>) => fc.option(item, { nil: undefined, freq: 4 });
const decimal = fc.integer({ min: -100, max: 100 }).map((hundredths) => hundredths / 100);

const models: fc.Arbitrary<OutlookModel> = fc.record({
  usual: listOf(orGap(fc.record({ median: fc.nat(12), mean: fc.nat(12), recent: fc.nat(12) })), 10),
  yesterday: decimal,
  fits: listOf(listOf(decimal, 10), 4).map((all) =>
    all.map((weights, index) => ({ horizon: index + 1, weights, reach: [-1, 1] })),
  ),
});
const days = listOf(orGap(fc.nat(12)), 10);
const counts = fc.record({ minute: fc.nat(179), waiting: fc.nat(30), minutes: fc.record({ expected: fc.nat(200) }) });

it('falls no faster than the line is taken, and sees nothing later in the day, whatever history says', () => {
  const property = fc.property(models, days, counts, (model, today, now) => {
    const rows = foresee(model, today, now);
    for (const { slot, waiting } of rows) {
      const taken = ((now.waiting + 1) * (slot * 30 - now.minute)) / now.minutes.expected;
      expect(waiting).toBeGreaterThanOrEqual(now.waiting - taken - 0.5);
    }
    expect(foresee(model, today.slice(0, Math.floor(now.minute / 30)), now)).toEqual(rows);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

it('is the count itself as a half hour is about to begin', () => {
  const property = fc.property(models, days, counts, (model, today, now) => {
    const row = foresee(model, today, { ...now, minute: 59.9999 }).find(({ slot }) => slot === 2);
    fc.pre(row !== undefined);
    expect(row).toEqual({ slot: 2, waiting: now.waiting, low: now.waiting, high: now.waiting });
  });
  fc.assert(property, { seed: 4 });
});
