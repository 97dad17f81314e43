import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { fitOutlook } from '../waits/rules/outlook.ts';
import { inWorker } from './pool.ts';

const today = 112;
const history = new Map(range(today).map((day) => [day, range(48).map((slot) => (day * 7 + slot * slot) % 11)]));
const nothing = { store: { id: 'a', timeZone: 'UTC', seats: 3 }, days: [], minutesPerCut: 12 };

it('gives what the job gives on this thread', async () => {
  const model = await inWorker('fitOutlook', { history, today });
  expect(model.fits).toHaveLength(4);
  expect(model).toEqual(await fitOutlook({ history, today }));
});

it('lets a short job pass the long ones ahead of it', async () => {
  const done: string[] = [];
  await Promise.all([
    ...range(10).map(() => inWorker('fitOutlook', { history, today }).then(() => done.push('fit'))),
    inWorker('learnFromStored', nothing).then(() => done.push('short')),
  ]);
  expect(done.indexOf('short')).toBeLessThan(10);
});

it('fails only the job that throws', async () => {
  const store = { id: 'a', timeZone: 'Nowhere', seats: 3 };
  const failing = inWorker('learnFromStored', { store, days: [{ day: 1, json: null }], minutesPerCut: 12 });
  const other = inWorker('fitOutlook', { history, today });
  await expect(failing).rejects.toThrow('Unknown time zone Nowhere');
  expect((await other).fits).toHaveLength(4);
  expect(await inWorker('learnFromStored', nothing)).toBeNull();
});
