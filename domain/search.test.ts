import { expect, it } from 'vitest';
import { createSearch } from './search.ts';
import { storeName, storeSearchText, withoutBlanks } from './storeNames.ts';

const finds = (query: string, text: string) => createSearch([text], String)(query).length === 1;

it.each([
  ['市ケ谷', '市ヶ谷店'],
  ['市ヶ谷', '市ケ谷店'],
  ['自由ヶ丘', '自由が丘店'],
  ['自由が', '自由ヶ丘店'],
  ['あとれ', 'アトレ恵比寿'],
  ['ｱﾄﾚ', 'アトレ恵比寿'],
  ['がーでん', '恵比寿ガーデン'],
  ['葛西', '葛\u{e0100}西店'],
  ["queen's", 'Queen’s Road'],
  ['queens', 'Queen’s Road'],
  ['１ー２ー３', '道玄坂1-2-3'],
  ['1-2-3', '道玄坂１−２−３'],
  ['zurich', 'Zürich HB'],
  ['strasse', 'Bahnhofstraße'],
  ['shibuya dogenzaka', '1-1 Dōgenzaka, Shibuya'],
  ['渋谷　道玄坂', '道玄坂 渋谷区'],
])('finds %s in %s', (query, text) => expect(finds(query, text)).toBe(true));

it.each([
  ['shibuya ueno', 'Shibuya'],
  ['はん', 'パン'],
  ['(', 'Shibuya'],
])('does not find %s in %s', (query, text) => expect(finds(query, text)).toBe(false));

it('puts the exact code first, and keeps the order otherwise', () => {
  const search = createSearch(['114', '140', '14', '9'], String, String);
  expect(search('１４')).toEqual(['14', '114', '140']);
  expect(search(' ')).toEqual(['114', '140', '14', '9']);
});

it('names a store in a language that it has, and finds it by either name', () => {
  const translations = withoutBlanks({ ja: { name: '渋谷店', address: '' }, en: { name: '' } });
  const store = { code: 'TK01', name: 'Shibuya', address: '', translations };
  expect(translations).toStrictEqual({ ja: { name: '渋谷店' } });
  expect([storeName(store, 'ja'), storeName(store, 'en')]).toEqual(['渋谷店', 'Shibuya']);
  expect(['渋谷', 'shibuya', 'tk01'].every((query) => finds(query, storeSearchText(store)))).toBe(true);
});
