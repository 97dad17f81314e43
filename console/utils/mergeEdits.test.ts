import { expect, it } from 'vitest';
import { mergeEdits } from './mergeEdits';

it('merges nested fields one by one, and changes none of the forms', () => {
  const form = (en: string, ja: string, name: string): object => ({ name, terms: { en, ja } });
  const mine = form('mine', '', 'mine');
  expect(mergeEdits(form('', '', ''), mine, form('', 'theirs', 'theirs'))).toEqual({
    values: form('mine', 'theirs', 'mine'),
    taken: ['terms.ja'],
    clashes: ['name'],
  });
  expect(mine).toEqual(form('mine', '', 'mine'));
});
