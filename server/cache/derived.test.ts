import { expect, it } from 'vitest';
import { Derived } from './derived.ts';

it('works a value out once for each basis, and keeps only the latest of an id', async () => {
  const derived = new Derived<{ day: number }, string>();
  const made: string[] = [];
  const ask = (id: string, day: number) => derived.get(id, { day }, async () => (made.push(id + day), id + day));
  const values = await Promise.all([ask('a', 1), ask('a', 1), ask('b', 1), ask('a', 2), ask('b', 1), ask('a', 1)]);
  expect(values).toEqual(['a1', 'a1', 'b1', 'a2', 'b1', 'a1']);
  expect(made).toEqual(['a1', 'b1', 'a2', 'a1']);
});

it('tries again after a failure', async () => {
  const derived = new Derived<{ day: number }, string>();
  await expect(derived.get('a', { day: 1 }, () => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await derived.get('a', { day: 1 }, async () => 'mended')).toBe('mended');
});
