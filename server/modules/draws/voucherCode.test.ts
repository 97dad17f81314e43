import fc from 'fast-check';
import { expect, it } from 'vitest';
import { newVoucherCode, normalizeVoucherCode } from './voucherCode.ts';

it('finds an issued code however it is typed', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), fc.constantFrom('', ' ', '-', 'ー'), (random, separator) => {
      const code = newVoucherCode((bound) => random.next().value % bound);
      expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
      const typed = code.toLowerCase().replaceAll('-', separator).replaceAll('0', 'o').replaceAll('1', 'l');
      expect(normalizeVoucherCode(typed.replaceAll('a', 'Ａ'))).toBe(code);
    }),
    { seed: 32, numRuns: 200 },
  );
});
