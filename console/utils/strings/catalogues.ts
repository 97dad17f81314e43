/// <reference types="vite/types/importMeta.d.ts" />
import { LANGUAGES, type Language } from '#domain/languages';

const folders = import.meta.glob<object>('./*/index.ts', { eager: true });

/** Each language's wording, from the folder of its name. The build refuses one that has gaps. */
export const CATALOGUES = Object.fromEntries(
  LANGUAGES.map((language) => [language, { ...folders[`./${language}/index.ts`] }]),
) as Record<Language, object>;
