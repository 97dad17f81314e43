import fc from 'fast-check';
import { barOf, BLANK_CHART, isChart, lookOf, stepOf, storedPhotoSize } from './chart';
import { CUTS } from './specifics';

test('each of the five words covers twenty amounts, and the last takes 100 too', () => {
  expect([0, 19, 20, 39, 40, 59, 60, 79, 80, 100].map(stepOf)).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 4, 4]);
});

test('a stored photo fits 1,600 px, keeps its shape and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const stored = storedPhotoSize({ width, height });
      const longest = Math.max(width, height);
      expect(Math.max(stored.width, stored.height)).toBe(Math.min(1600, longest));
      expect(Math.min(stored.width, stored.height)).toBeGreaterThan(0);
      expect(Math.abs(stored.width * height - stored.height * width)).toBeLessThanOrEqual(longest);
    }),
    { seed: 1600 },
  );
});

test('the diagram follows an exact cut, whatever the slider says', () => {
  const cuts = [null, 'keep', 'off:0.5', 'off:1', 'off:3', 'off:5', 'off:15', 'clipper:6'] as const;
  expect(cuts.map((cut) => lookOf(90, cut))).toEqual([4, 'kept', 0, 1, 2, 3, 4, 'clipped']);
});

test('the bar of an exact cut ends in the step that the diagram draws, whatever the slider says', () => {
  for (const cut of CUTS.filter((each) => each !== 'stylist')) {
    const look = lookOf(0, cut);
    expect(barOf(0, cut)).toBe(barOf(100, cut));
    expect(stepOf(barOf(0, cut)!)).toBe({ kept: 0, clipped: 4 }[look as string] ?? look);
  }
});

describe('a stored chart', () => {
  const chart = { ...BLANK_CHART, id: 'a', createdAt: '2027-01-05T00:00:00Z', updatedAt: '2027-01-05T00:00:00Z' };

  test('is accepted whole', () => expect(isChart(chart)).toBe(true));

  test.each(Object.keys(chart))('is refused without its %s', (key) => {
    expect(isChart({ ...chart, [key]: undefined })).toBe(false);
  });

  test('is refused with a request that it does not know', () => {
    expect(isChart({ ...chart, requests: ['perm'] })).toBe(false);
  });

  test.each([101, -1, 2.5, '50', null])('is refused with a dial of %j', (dial) => {
    expect(isChart({ ...chart, dial })).toBe(false);
  });
});
