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
