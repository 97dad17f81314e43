import deburr from 'lodash/deburr.js';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
/** Variation selectors, characters of no width, and what people put in or leave out at will. */
const UNSPOKEN = /[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|[\u00ad\u200b-\u200f\u2060'‘’ʼ`.・]/gu;
/** A Japanese keyboard types the long vowel mark for a hyphen. */
const DASHES = /[‐-―−ー]/g;
/** The "ga" of place names, which is written ヶ, ケ or が, as in 自由が丘. */
const PLACE_NAME_GA = /([一-鿿])[けが](?=[一-鿿])/g;

/** Folds case, width, accents, kana and punctuation. */
function fold(text: string): string {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  return deburr(unaccented)
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(DASHES, '-')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/ゖ/g, 'け');
}

function spellingsOf(text: string): string {
  const folded = fold(text);
  return [...new Set([folded, folded.replace(PLACE_NAME_GA, '$1け'), folded.replace(PLACE_NAME_GA, '$1が')])].join(' ');
}

/**
 * Finds the items whose text holds every word of a query, in any order. They keep their own order, except that an item
 * whose code is the whole query leads. Each text is folded once, at the first query.
 */
export function createSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  codeOf?: (item: Item) => string | undefined,
): (query: string) => Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = fold(query)
      .split(/[\s,、]+/)
      .filter(Boolean);
    if (words.length === 0) return [...items];
    const known = (texts ??= items.map((item) => spellingsOf(textOf(item))));
    const found = items.filter((_, index) => words.every((word) => known[index]?.includes(word)));
    const whole = words.join(' ');
    const exact = found.findIndex((item) => codeOf?.(item)?.toLowerCase() === whole);
    if (exact > 0) found.unshift(...found.splice(exact, 1));
    return found;
  };
}
