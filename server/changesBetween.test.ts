import { expect, it } from 'vitest';
import { changesBetween } from './changesBetween.ts';

it('names each value that differs, however deep, and takes a list as one value', () => {
  const before = { version: 1, seats: 3, hours: { mon: [['10:00', '20:00']], tue: [] }, names: { en: 'Ebisu' } };
  const after = { version: 2, seats: 3, hours: { mon: [], tue: [] }, names: { ja: '恵比寿' } };
  expect(changesBetween(before, after)).toEqual([
    { field: 'hours.mon', from: [['10:00', '20:00']], to: [] },
    { field: 'names.ja', from: null, to: '恵比寿' },
    { field: 'names.en', from: 'Ebisu', to: null },
  ]);
});

it('lists all of a new or removed record but its blanks, and keeps false and 0', () => {
  const record = { name: '', active: false, count: 0 };
  expect(changesBetween(undefined, record, { item: 'A' })).toEqual([
    { item: 'A', field: 'active', from: null, to: false },
    { item: 'A', field: 'count', from: null, to: 0 },
  ]);
  expect(changesBetween(record, undefined).map(({ from }) => from)).toEqual([false, 0]);
});
