import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dot } from '../../../statistics.ts';
import { inputsAhead, linesAfter } from './outlook.ts';

const listOf = (item, length) => fc.array(item, { minLength: length, maxLength: length });
const orGap = (item) => fc.option(item, { nil: undefined, freq: 3 });
const decimal = fc.integer({ min: -300, max: 300 }).map((hundredths) => hundredths / 100);

const models = fc.record({
  usual: listOf(orGap(fc.record({ median: fc.nat(12), mean: decimal, recent: decimal })), 6),
  yesterday: decimal,
  fits: listOf(fc.record({ horizon: fc.constant(1), weights: listOf(decimal, 10), reach: fc.constant([0, 0]) }), 1),
});

it('has a line that gives what the fitted weights do, at any count, and sees nothing later in the day', () => {
  const property = fc.property(
    models,
    listOf(orGap(fc.nat(12)), 6),
    fc.nat(4),
    fc.nat(99),
    (model, day, now, count) => {
      const ahead = model.usual[now + 1];
      const inputsFor = inputsAhead(model, [...day.slice(0, now), count]);
      expect(linesAfter(model, day, now).map(({ base, slope }) => base + slope * count)).toEqual(
        ahead ? [expect.closeTo(ahead.median + dot(inputsFor(ahead), model.fits[0].weights), 6)] : [],
      );
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
