// The forms in which a query and a text are compared, from the strictest to the loosest.
import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import { toRomaji } from 'wanakana';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
/** Variation selectors, characters of no width, and what people put in or leave out at will. */
const UNSPOKEN = /[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|[\u00ad\u200b-\u200f\u2060'‘’ʼ`.・]/gu;
/** A Japanese keyboard types the long vowel mark for a hyphen. */
const DASHES = /[‐-―−ー]/g;

/** As written, apart from case, width, accents, the kind of kana and punctuation. */
export function writtenForm(text: string): string {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  return deburr(unaccented)
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(DASHES, '-')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

/** Old and variant characters that live on in names, each followed by the usual one. */
const VARIANT_PAIRS =
  '髙高 﨑崎 嵜崎 濱浜 濵浜 邊辺 邉辺 澤沢 齋斉 齊斉 斎斉 廣広 國国 櫻桜 龍竜 瀧滝 嶋島 嶌島 舘館 惠恵 壽寿 藏蔵 瀨瀬 德徳 ' +
  '𠮷吉 眞真 條条 萬万 驛駅 學学 澁渋 橫横 黑黒 曾曽 會会 檜桧 冨富 渕淵 槇槙 鷗鴎 籠篭 麴麹 諫諌 龜亀 榮栄 豐豊 關関 ' +
  '區区 縣県 鹽塩 莊荘 藝芸 鐵鉄 峯峰 埜野 御お';
const USUAL_KANJI = new Map(VARIANT_PAIRS.split(' ').map((pair) => [...pair] as [string, string]));
const VARIANT_KANJI = new RegExp([...USUAL_KANJI.keys()].join('|'), 'g');

/** The "ga", "tsu" and "no" of place names, which are written in several ways or not at all: 自由が丘, 四ツ谷, 虎ノ門. */
const LINKING_KANA = /(^|[一-鿿])[けゖがゕつっの之乃](?=[一-鿿]|$)/g;

const KANJI_DIGITS = '一二三四五六七八九';
const KANJI_BLOCK_NUMBER = /(?:([二三四]?)(十))?([一二三四五六七八九]?)(?=丁目)/g;

function inDigits(whole: string, tens = '', ten = '', ones = ''): string {
  const valueOf = (kanji: string): number => (kanji ? KANJI_DIGITS.indexOf(kanji) + 1 : 0);
  return whole && String((ten ? (valueOf(tens) || 1) * 10 : 0) + valueOf(ones));
}

/** One spelling for each way of writing a Japanese name or address. It takes a written form. */
export function plainForm(written: string): string {
  return written
    .replace(VARIANT_KANJI, (kanji) => USUAL_KANJI.get(kanji) ?? kanji)
    .replace(KANJI_BLOCK_NUMBER, inDigits)
    .replace(/(\d)(?:丁目|[- ]?chome|(?:番地?|の)(?=\d))(?:[- ](?=\d))?/g, '$1-')
    .replace(/(\d)(?:番地?|号)/g, '$1')
    .replace(LINKING_KANA, '$1');
}

// The same few runs of kana come up all through a chain's names.
const romaji = memoize((kana: string) => toRomaji(kana));

/** Where the ways of writing Japanese in Latin letters differ, and long vowels, which signs leave out. */
const ONE_ROMANISATION: readonly [RegExp, string][] = [
  [/s(?=i)|sy/g, 'sh'],
  [/t(?=i)|ty|tch/g, 'ch'],
  [/tu/g, 'tsu'],
  [/fu/g, 'hu'],
  [/jy|zy|z(?=i)/g, 'j'],
  [/m(?=[bmp])/g, 'n'],
  [/oh(?![aeiouy])/g, 'o'],
  [/ou/g, 'o'],
  [/([a-z])\1+/g, '$1'],
];

/** How kana and Latin letters sound, with no gaps: きたせんじゅ and "kita-senju" come out alike. It takes a written form. */
export function spokenForm(written: string): string {
  const latin = written.replace(/[ぁ-ゖ]+/g, (kana) => romaji(kana)).replace(/[\s'-]/g, '');
  return ONE_ROMANISATION.reduce((text, [from, to]) => text.replace(from, to), latin);
}
