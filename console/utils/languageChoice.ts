import { languageAmong, type Language } from '#domain/languages';
import { i18n } from './strings/words';

const CHOICE_KEY = 'console.language';

function applyLanguage(): void {
  const language = languageAmong([localStorage.getItem(CHOICE_KEY) ?? '', ...navigator.languages]);
  document.documentElement.lang = language;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Speaks the language chosen on this device, in whichever tab, and the browser's until one is. */
export function followLanguageChoice(): void {
  applyLanguage();
  addEventListener('storage', applyLanguage);
  addEventListener('languagechange', applyLanguage);
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(CHOICE_KEY, language);
  applyLanguage();
}
