import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '#domain/languages';
import '../device/pluralRules';
import { deviceLanguage, showLanguage } from '../device/language';
import { createFormat, type Format } from '../format/createFormat';
import { CATALOGUES, type T } from './catalogues';

/** All that it takes to say something in one language. There is one such object for each, so it can key a memo. */
export interface Words {
  language: Language;
  t: T;
  format: Format;
}

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: CATALOGUES[language] }])),
  lng: deviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Text is never read as markup here, and escaping would garble a name with an ampersand.
  interpolation: { escapeValue: false },
});

const WORDS = Object.fromEntries(
  LANGUAGES.map((language) => {
    const translate = i18n.getFixedT(language);
    // `replace` keeps a value such as `context` or `lng` from being taken for an option.
    const t = ((key: string, values?: { count?: number }) =>
      translate(key, { replace: values, count: values?.count })) as T;
    return [language, { language, t, format: createFormat(language, t) }];
  }),
) as Record<Language, Words>;

export const wordsIn = (language: Language): Words => WORDS[language];

/** The app's language at this moment, for code outside a component. Never keep what it gives. */
export const currentWords = (): Words => wordsIn(i18n.language as Language);

/** The app's language. The component renders again when it changes. */
export function useWords(): Words {
  useTranslation(undefined, { i18n });
  return currentWords();
}

export function setLanguage(language: Language): void {
  showLanguage(language, wordsIn(language).t('common.appName'));
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
