import { changedTranslations } from '#domain/changedNames';
import { distanceMetres } from '#domain/geo';
import { LANGUAGES } from '#domain/languages';
import { NAMED_PARTS, textsOf, type NamedPart } from '#domain/storeNames';
import type { StoreRow } from '../../db/schema/stores.ts';
import { flatten, nest, type FlatStore, type StoreFacts } from './storeCells.ts';

const SAME_PLACE_METRES = 50;

const textsIn = (facts: StoreFacts, part: NamedPart): string[] =>
  [facts[part], ...LANGUAGES.map((language) => facts[`${part}_${language}`])].filter((text): text is string => !!text);

/** A list may give a new store's name and address only by language, and an old one's in any of its languages. */
export function settlePlainTexts(
  given: StoreFacts,
  hasColumn: (part: NamedPart) => boolean,
  existing?: StoreRow,
): void {
  for (const part of NAMED_PARTS) {
    const [text] = textsIn(given, part);
    if (!existing && text && !hasColumn(part)) given[part] = text;
    if (existing && Object.values(textsOf(existing, part)).includes(given[part]!)) delete given[part];
  }
}

/** The store with its new name and address in the languages that will show them. */
export function withTextsInPlace(store: FlatStore, existing: StoreRow): FlatStore {
  const values = nest(store);
  return flatten({ ...values, translations: changedTranslations(values, existing) });
}

/** For a preview: a store that has translations is shown with one text for each language, as its form shows it. */
export function asCustomersSee(store: FlatStore, other: FlatStore = store): FlatStore {
  const seen = { ...store };
  for (const part of NAMED_PARTS) {
    if (!LANGUAGES.some((language) => store[`${part}_${language}`] || other[`${part}_${language}`])) continue;
    const texts = textsOf(nest(store), part);
    seen[part] = '';
    for (const language of LANGUAGES) seen[`${part}_${language}`] = texts[language] ?? '';
  }
  return seen;
}

/** For an export, in which a text that is there twice could be edited in only one place. */
export function withoutRepeats(store: FlatStore): FlatStore {
  const once = { ...store };
  for (const part of NAMED_PARTS) {
    const [repeat, another] = LANGUAGES.filter((language) => store[`${part}_${language}`] === store[part]);
    const areAllGiven = LANGUAGES.every((language) => store[`${part}_${language}`]);
    if (repeat && !another && areAllGiven) once[`${part}_${repeat}`] = '';
  }
  return once;
}

/** Whether a row with a new code tells of a store that is known: by any of its names, its address or its place. */
export function describes(facts: StoreFacts, store: StoreRow): boolean {
  const loosely = (text: string): string =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s|店$/g, '');
  const stored = flatten(store);
  const sharesText = NAMED_PARTS.some((part) =>
    textsIn(facts, part).some((text) => textsIn(stored, part).map(loosely).includes(loosely(text))),
  );
  const { name, lat, lon } = facts;
  const isThere = lat !== undefined && lon !== undefined && distanceMetres({ lat, lon }, store) < SAME_PLACE_METRES;
  return name === undefined || sharesText || isThere;
}
