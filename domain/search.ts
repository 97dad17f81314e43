import { plainForm, spokenForm, writtenForm } from './searchForms.ts';

/** What people add to the name of a place, and a store's own name may lack. */
const KIND_OF_PLACE = /駅前?|支?店舗?|(?:えき|てん)$|^(?:station|sta|stn|store|shop|branch|eki|ten)$/;
const HAS_A_SOUND = /^[a-zぁ-ゖ-]+$/;
/** Fewer letters are found all over, once the gaps between words are gone. */
const SHORTEST_SOUND = 3;

/** A near match holds at least this much of one word, and is not far behind the nearest. */
const LEAST_SHARE = 0.5;
const SHARE_OF_NEAREST = 0.8;
const MOST_NEAREST = 5;

interface Forms {
  written: string;
  plain: string;
  spoken: string;
}

function formsOf(text: string): Forms {
  const written = writtenForm(text);
  return { written, plain: plainForm(written), spoken: spokenForm(written) };
}

// A list is sorted and fetched again far more often than its texts change.
const knownForms = new Map<string, Forms>();
const MOST_KNOWN = 20_000;

function formsOfText(text: string): Forms {
  if (knownForms.size > MOST_KNOWN) knownForms.clear();
  const forms = knownForms.get(text) ?? formsOf(text);
  knownForms.set(text, forms);
  return forms;
}

/** The words of a query that name a place, in every form. */
function placeWords(words: string[]): Forms[] {
  return words
    .flatMap((word) => word.split(KIND_OF_PLACE))
    .map(formsOf)
    .filter(({ plain }) => plain !== '');
}

function finderOf({ written, plain, spoken }: Forms): (text: Forms) => boolean {
  const isHeard = HAS_A_SOUND.test(written) && spoken.length >= SHORTEST_SOUND;
  return (text) => text.plain.includes(plain) || (isHeard && text.spoken.includes(spoken));
}

/** Japanese has no spaces, so a change of script stands in for one. */
const RUNS = /[一-鿿]+|[a-z\d]{3,}/g;

/** Each kanji, or each three letters in a row: a slip of the finger spoils only some of them. */
function piecesOf(run: string): string[] {
  return /^[a-z\d]/.test(run) ? Array.from(run.slice(2), (_, at) => run.slice(at, at + 3)) : [...run];
}

function nearnessTo(words: Forms[]): (text: Forms) => number {
  const pieceLists = words.flatMap(({ plain }) => spokenForm(plain).match(RUNS) ?? []).map(piecesOf);
  return ({ plain, spoken }) => {
    const isHeld = (piece: string): boolean => (piece.length === 1 ? plain : spoken).includes(piece);
    const shares = pieceLists.map((pieces) => pieces.filter(isHeld).length / pieces.length);
    return shares.reduce((sum, share) => (share >= LEAST_SHARE ? sum + share : sum), 0);
  };
}

interface Entry<Item> extends Forms {
  item: Item;
}

function wholeMatches<Item>(entries: Entry<Item>[], words: string[]): Item[] {
  const finders = placeWords(words).map(finderOf);
  const asTyped: Item[] = [];
  const spelledOtherwise: Item[] = [];
  for (const entry of entries) {
    if (words.every((word) => entry.written.includes(word))) asTyped.push(entry.item);
    else if (finders.length > 0 && finders.every((finds) => finds(entry))) spelledOtherwise.push(entry.item);
  }
  return [...asTyped, ...spelledOtherwise];
}

function nearestMatches<Item>(entries: Entry<Item>[], words: string[]): Item[] {
  const nearnessOf = nearnessTo(placeWords(words));
  const near = entries.map((entry) => ({ item: entry.item, nearness: nearnessOf(entry) }));
  const best = near.reduce((most, { nearness }) => Math.max(most, nearness), LEAST_SHARE);
  return near
    .filter(({ nearness }) => nearness >= best * SHARE_OF_NEAREST)
    .sort((a, b) => b.nearness - a.nearness)
    .slice(0, MOST_NEAREST)
    .map(({ item }) => item);
}

export interface Found<Item> {
  items: Item[];
  /** Nothing matched wholly, and these come closest. Whatever shows them says so. */
  areNearest: boolean;
}

/**
 * Finds the items whose text holds every word of a query, in any order. An item whose code is the whole query leads,
 * then those that hold the words as typed, then those that spell them otherwise, each in their own order.
 */
export function createSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  codeOf?: (item: Item) => string | undefined,
): (query: string) => Found<Item> {
  let entries: Entry<Item>[] | undefined;
  return (query) => {
    const words = writtenForm(query)
      .split(/[\s,、]+/)
      .filter(Boolean);
    if (words.length === 0) return { items: [...items], areNearest: false };
    entries ??= items.map((item) => ({ item, ...formsOfText(textOf(item)) }));
    const found = wholeMatches(entries, words);
    if (found.length === 0) {
      const nearest = nearestMatches(entries, words);
      return { items: nearest, areNearest: nearest.length > 0 };
    }
    const whole = words.join(' ');
    const exact = found.findIndex((item) => codeOf?.(item)?.toLowerCase() === whole);
    if (exact > 0) found.unshift(...found.splice(exact, 1));
    return { items: found, areNearest: false };
  };
}
