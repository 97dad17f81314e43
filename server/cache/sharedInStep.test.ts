import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { sharedInStep } from './sharedInStep.ts';

it('shares a read among those who ask in one step, but not with one who comes while it is under way', async () => {
  let reads = 0;
  const gate = nextTurn().then(() => nextTurn());
  const read = sharedInStep(async () => {
    const nth = ++reads;
    await gate;
    return nth;
  });
  const step = Promise.resolve();
  expect(await Promise.all([step.then(read), step.then(read), nextTurn().then(read)])).toEqual([1, 1, 2]);
});

it('keeps no failure', async () => {
  const outcomes = [() => Promise.reject(new Error('Down')), async () => 'up'];
  const read = sharedInStep(() => outcomes.shift()!());
  await expect(read()).rejects.toThrow('Down');
  expect(await read()).toBe('up');
});
