import { expect, test } from 'vitest';
import { catalogueProblems } from './catalogueProblems.ts';

const en = { desk: { title: 'Desk', seats_one: 'One seat', seats_other: '{{count}} seats' } };

test('a language needs only its own plural forms', () => {
  expect(catalogueProblems(en, en, 'en')).toEqual([]);
  expect(catalogueProblems(en, { desk: { title: '受付', seats_other: '{{count}}席' } }, 'ja')).toEqual([]);
  expect(catalogueProblems(en, en, 'pl')).toEqual(['pl: desk.seats_few is missing', 'pl: desk.seats_many is missing']);
});

test('a missing or empty sentence and a misspelt value are problems', () => {
  expect(catalogueProblems(en, { desk: { title: '', seats_other: '{{cuont}}席' } }, 'ja')).toEqual([
    'ja: desk.title is missing',
    'ja: desk.seats_other takes {count} but uses {cuont}',
  ]);
  expect(catalogueProblems(en, {}, 'ja')).toHaveLength(2);
});
