import { LANGUAGES, type Language } from './languages.ts';

export type Translations = Partial<Record<Language, { name?: string; address?: string }>>;

interface Named {
  name: string;
  address: string;
  translations?: Translations;
}

export const storeName = (store: Pick<Named, 'name' | 'translations'>, language: Language): string =>
  store.translations?.[language]?.name || store.name;

export const storeAddress = (store: Pick<Named, 'address' | 'translations'>, language: Language): string =>
  store.translations?.[language]?.address || store.address;

/** Everything that finds a store, in every language. */
export function storeSearchText({ code, name, address, translations }: Named & { code: string }): string {
  const translated = Object.values(translations ?? {}).flatMap((words) => [words.name, words.address]);
  return [code, name, address, ...translated].join(' ');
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
