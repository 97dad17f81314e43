import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOlder } from './appVersion.ts';

test('versions are ordered by number, part by part', () => {
  const parts = fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12));
  const rank = ([major, minor, patch]: [number, number, number]) => major * 10_000 + minor * 100 + patch;
  fc.assert(
    fc.property(parts, parts, (a, b) => isOlder(a.join('.'), b.join('.')) === rank(a) < rank(b)),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(['', '1', '1.0', 'v1.0.0', '1.0.0.0'])('"%s" is never older', (version) => {
  expect(isOlder(version, '9.0.0')).toBe(false);
});
