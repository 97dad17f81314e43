import { expect, it } from 'vitest';
import { keepingLatest } from './versions.ts';

it('makes each version once, however many ask', async () => {
  const latest = keepingLatest<number>(10);
  let made = 0;
  const ask = (key: string, version: number) => latest(key, [version], async () => ++made);
  expect(await Promise.all([ask('a', 1), ask('a', 1), ask('b', 1), ask('a', 2), ask('b', 1)])).toEqual([1, 1, 2, 3, 2]);
});

it('tries again after a failure, which takes no later version with it', async () => {
  const latest = keepingLatest<string>(10);
  const failing = () => Promise.reject(new Error('down'));
  await expect(latest('a', [1], failing)).rejects.toThrow('down');
  expect(await latest('a', [1], async () => 'mended')).toBe('mended');

  await Promise.allSettled([latest('a', [2], failing), latest('a', [3], async () => 'third')]);
  expect(await latest('a', [3], failing)).toBe('third');
});
