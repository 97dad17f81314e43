import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSearch } from './search.ts';
import { storeName, storeSearchText, withoutBlanks } from './storeNames.ts';

function finds(query: string, text: string) {
  const { items, areNearest } = createSearch([text], String)(query);
  return items.length === 1 && !areNearest;
}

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
  ['渋谷店', '渋谷東口店'],
  ['渋谷駅', '渋谷東口店'],
  ['渋谷駅東口', '渋谷東口店'],
  ['熊本支店', '熊本下通店'],
  ['しぶや', 'Shibuya East Exit'],
  ['シブヤえき', 'Shibuya East Exit'],
  ['Shibuya Station', 'Shibuya East Exit'],
  ['shibuya sta.', 'Shibuya East Exit'],
  ['kitasenju', 'Kita-Senju'],
  ['kita-senju', 'Kitasenju'],
  ['きたせんじゅ', 'Kita Senju'],
  ['とうきょう', 'Tōkyō'],
  ['しんばし', 'Shimbashi'],
  ['はっちょうぼり', 'Hatchobori'],
  ['sinzyuku', 'Shinjuku'],
  ['ohsaki', 'Osaki'],
  ['hutako', 'Futako-Tamagawa'],
  ['tsukuba', 'つくば店'],
  ['1丁目', '道玄坂1-2-3'],
  ['道玄坂1丁目2番3号', '道玄坂1-2-3'],
  ['1の2の3', '道玄坂1-2-3'],
  ['1-2-3', '道玄坂一丁目2番地3'],
  ['西21-2', '北一条西二十一丁目2'],
  ['1-2-3', '1 Chome-2-3 Dogenzaka'],
])('finds %s in %s', (query, text) => expect(finds(query, text)).toBe(true));

it.each([
  ['髙島屋', '高島屋'],
  ['川﨑', '川崎'],
  ['𠮷祥寺', '吉祥寺'],
  ['四ツ谷', '四谷'],
  ['虎ノ門', '虎の門'],
  ['御茶ノ水', 'お茶の水'],
  ['三ノ宮', '三宮'],
  ['1丁目2-3', '1-2-3'],
])('finds %s and %s by each other', (one, other) =>
  expect([finds(one, other), finds(other, one)]).toEqual([true, true]),
);

it.each([
  ['駅', '渋谷店'],
  ['の', '渋谷店'],
  ['123', '1-2-3'],
  ['1-2-3', '12丁目3'],
  ['shibuya ueno', 'Shibuya'],
  ['はん', 'パン'],
  ['(', 'Shibuya'],
])('does not find %s in %s', (query, text) => expect(finds(query, text)).toBe(false));

it('puts the exact code first, and keeps the order otherwise', () => {
  const search = createSearch(['114', '140', '14', '9'], String, String);
  expect(search('１４').items).toEqual(['14', '114', '140']);
  expect(search(' ').items).toEqual(['114', '140', '14', '9']);
});

it('puts what is written as typed before what is spelled otherwise', () => {
  const search = createSearch(['渋谷東口店', '新宿店', '渋谷店'], String);
  expect(search('渋谷店')).toEqual({ items: ['渋谷店', '渋谷東口店'], areNearest: false });
});

const CHAIN = ['Shinjuku West Exit 新宿西口店', 'Shibuya East Exit 渋谷東口店', 'Ikebukuro East Exit 池袋東口店'];

it.each([
  ['shibya', [1]],
  ['いけぶくる', [2]],
  ['渋屋駅', [1]],
  ['渋谷ヒカリエ', [1]],
  ['shibuya hikarie', [1]],
  ['shibuya west exit', [0, 1]],
  ['sapporo', []],
  ['札幌駅', []],
])('offers the nearest to %s, marked as such', (query, nearest) => {
  const items = nearest.map((index) => CHAIN[index]);
  expect(createSearch(CHAIN, String)(query)).toEqual({ items, areNearest: items.length > 0 });
});

it('finds any text by any part of it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'渋谷髙四ツのヶ駅店丁目番一十12-ー shiouんっ'), maxLength: 8 });
  fc.assert(
    fc.property(text, text, text, (before, part, after) => finds(part, before + part + after)),
    { seed: 25 },
  );
});

it('names a store in a language that it has, and finds it by either name', () => {
  const translations = withoutBlanks({ ja: { name: '渋谷店', address: '' }, en: { name: '' } });
  const store = { code: 'TK01', name: 'Shibuya', address: '', translations };
  expect(translations).toStrictEqual({ ja: { name: '渋谷店' } });
  expect([storeName(store, 'ja'), storeName(store, 'en')]).toEqual(['渋谷店', 'Shibuya']);
  expect(['渋谷', 'shibuya', 'tk01'].every((query) => finds(query, storeSearchText(store)))).toBe(true);
});
