/** The languages of the app, the console and the public pages, each under its own name. */
export const LANGUAGE_NAMES = { en: 'English', ja: '日本語' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

/** The first language of ours among tags such as "ja-JP", which come in order of preference. */
export function languageAmong(tags: readonly string[]): Language {
  const spoken = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0] as Language);
  return spoken.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}
