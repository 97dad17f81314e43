import { charts } from './charts';
import { common } from './common';

/** All of the app's wording. */
export const strings = { common, charts };

export type { T, WordKey } from './catalogues';
export { currentWords, setLanguage, useWords, wordsIn, type Words } from './words';
