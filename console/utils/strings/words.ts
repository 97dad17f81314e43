import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import type { KeyOf, Translate } from '#domain/catalogue';
import { DEFAULT_LANGUAGE, type Language } from '#domain/languages';
import { CATALOGUES } from './catalogues';
import type * as en from './en';

type WordKey = KeyOf<typeof en>;
export type T = Translate<typeof en>;
/** The key of a sentence that takes no values. */
export type PlainKey = { [Key in WordKey]: Parameters<typeof t<Key>> extends [Key] ? Key : never }[WordKey];

/** There is one for each language, so it, and its `t`, can key a memo. */
export interface Words {
  language: Language;
  /** How this language writes dates and numbers. */
  locale: string;
  t: T;
}

export const i18n = createInstance({
  lng: DEFAULT_LANGUAGE,
  resources: mapValues(CATALOGUES, (translation) => ({ translation })),
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
void i18n.init();

const wordsIn = memoize((language: Language): Words => {
  const translate = i18n.getFixedT(language);
  const locale = translate('common.locale');
  const numbers = new Intl.NumberFormat(locale);
  const written = (value: unknown): unknown => (typeof value === 'number' ? numbers.format(value) : value);
  const t = (key: string, values?: { count?: number }): string =>
    translate(key, { replace: mapValues(values, written), count: values?.count });
  return { language, locale, t: t as T };
});

export const currentWords = (): Words => wordsIn(i18n.language as Language);

/** The console's language. The component renders again when it changes. */
export function useWords(): Words {
  useTranslation(undefined, { i18n });
  return currentWords();
}

/** For code outside a component, in the language of this moment. Never call it while a module loads. */
export const t: T = (key, ...values) => currentWords().t(key, ...values);
