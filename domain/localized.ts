import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from './languages.ts';

/** What an operator wrote for customers, in each language in which they wrote it. */
export type Localized = Partial<Record<Language, string>>;

/** The text for a reader. A language that is missing shows another. */
export const inLanguage = (texts: Localized | null | undefined, language: Language): string =>
  [language, ...LANGUAGES].map((each) => texts?.[each]).find(Boolean) ?? '';

/** The form in which texts are stored and compared. */
export const withoutBlankTexts = (texts: Localized): Localized =>
  Object.fromEntries(LANGUAGES.flatMap((language) => (texts[language] ? [[language, texts[language]]] : [])));

/** For a form, which has a field for each. */
export const inEveryLanguage = (texts: Localized = {}): Record<Language, string> =>
  Object.fromEntries(LANGUAGES.map((language) => [language, texts[language] ?? ''])) as Record<Language, string>;

const KANA_OR_KANJI = /[\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/;

/** The language of a text that came without one, as from a file or from before texts had languages. */
export const languageOfText = (text: string): Language => (KANA_OR_KANJI.test(text) ? 'ja' : DEFAULT_LANGUAGE);

/** A plain text that is none of these takes the place of the one in its own language, so that it is never hidden. */
export function withPlainText(texts: Localized | null | undefined, plain?: string): Localized {
  const written = withoutBlankTexts(texts ?? {});
  return !plain || Object.values(written).includes(plain) ? written : { ...written, [languageOfText(plain)]: plain };
}

/** `name` is for programs that know nothing of languages. There are no `names` while only it has been given. */
export interface Named {
  name: string;
  names?: Localized;
}

export const namesOf = (named: Named | undefined): Localized => withPlainText(named?.names, named?.name);

export const nameIn = (named: Named, language: Language): string => inLanguage(namesOf(named), language);

/** For comparing two of them, which may differ in one language only. */
export const everyName = (named: Named): string => Object.values(namesOf(named)).join(' / ');

/**
 * What is stored when a name is given plain, in each language or both. A blank `name` changes nothing. The plain name
 * stays in the language that it was in, and a new one is in the chain's.
 */
export function renamed(was: Named | undefined, given: Partial<Named>, chainLanguage: Language): Named {
  // A program may send back the plain name that it read, beside the names that it changed.
  const plain = given.names && given.name === was?.name ? undefined : given.name;
  if (!given.names && !was?.names) return { name: plain || was?.name || '' };
  const names = withPlainText(given.names ?? was?.names, plain);
  return { name: plain || inLanguage(names, was?.name ? languageOfText(was.name) : chainLanguage), names };
}
