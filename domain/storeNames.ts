import { LANGUAGES, type Language } from './languages.ts';
import { inLanguage, languageOfText, withoutBlankTexts, type Localized } from './localized.ts';

export type Translations = Partial<Record<Language, { name?: string; address?: string }>>;

export const NAMED_PARTS = ['name', 'address'] as const;
export type NamedPart = (typeof NAMED_PARTS)[number];

/** The plain name and address are shown in each language that has no translation. */
export interface Named {
  name: string;
  address: string;
  translations?: Translations;
}

export const translated = (translations: Translations | undefined, part: NamedPart): Localized =>
  withoutBlankTexts(Object.fromEntries(LANGUAGES.map((language) => [language, translations?.[language]?.[part]])));

export const storeName = (store: Pick<Named, 'name' | 'translations'>, language: Language): string =>
  store.translations?.[language]?.name || store.name;

export const storeAddress = ({ address, translations }: Omit<Named, 'name'>, language: Language): string =>
  translations?.[language]?.address || address || inLanguage(translated(translations, 'address'), language);

/** Everything that finds a store, in every language. */
export function storeSearchText({ code, name, address, translations }: Named & { code: string }): string {
  const others = Object.values(translations ?? {}).flatMap((words) => [words.name, words.address]);
  return [code, name, address, ...others].join(' ');
}

/** The form in which translations are stored and compared: a blank one is no translation. */
export function withoutBlanks(translations: Translations): Translations {
  const kept: Translations = {};
  for (const language of LANGUAGES) {
    const { name, address } = translations[language] ?? {};
    if (name || address) kept[language] = { ...(name && { name }), ...(address && { address }) };
  }
  return kept;
}

export const translationsOf = (names: Localized, addresses: Localized): Translations =>
  withoutBlanks(
    Object.fromEntries(
      LANGUAGES.map((language) => [language, { name: names[language], address: addresses[language] }]),
    ),
  );

/** The name or the address as customers see it, once for each language that does not merely show another's. */
export function textsOf(store: Named, part: NamedPart): Localized {
  const [own, plain] = [translated(store.translations, part), store[part]];
  const language = [languageOfText(plain), ...LANGUAGES].find((each) => !own[each]);
  return plain && language && !Object.values(own).includes(plain) ? { ...own, [language]: plain } : own;
}
