import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toJsonSharingTime } from './pacing.ts';

it('writes the same bytes as JSON.stringify, however long a list is', async () => {
  const item = fc.option(fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }), { nil: undefined });
  const list = fc
    .tuple(item, fc.constantFrom(0, 99, 100, 101, 200, 350))
    .map(([first, length]) => Array.from({ length }, (_, at) => (at % 50 === 0 ? first : at)));
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fc.string(), fc.oneof(item, list), { maxKeys: 4 }), async (body) => {
      expect(String(await toJsonSharingTime(body))).toBe(JSON.stringify(body));
    }),
    { seed: 1 },
  );
});

it('writes a list of megabytes whole', async () => {
  const body = { stores: Array.from({ length: 20_000 }, (_, at) => `店舗 ${at}`.repeat(10)) };
  expect(String(await toJsonSharingTime(body)) === JSON.stringify(body)).toBe(true);
});
