import fc from 'fast-check';
import { expect, it } from 'vitest';
import { tableAfter } from './gradeTable.ts';

const FILTERS = [0, 1, 2];
const STORES = ['a', 'b'];
const grades = fc.dictionary(fc.constantFrom(...STORES), fc.stringMatching(/^[01]{3}$/));
const rowsOf = (given) => new Map(Object.entries(given).map(([id, grades]) => [id, { grades }]));

it('gives a filter a new revision exactly when a grade under it changes, a missing store being grey', () => {
  const property = fc.property(grades, grades, (before, after) => {
    const earlier = tableAfter(undefined, rowsOf(before));
    const { revisions } = tableAfter(earlier, rowsOf(after));
    expect(FILTERS.map((filter) => revisions[filter] === earlier.revisions[filter])).toEqual(
      FILTERS.map((filter) => STORES.every((id) => (before[id] ?? '000')[filter] === (after[id] ?? '000')[filter])),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
