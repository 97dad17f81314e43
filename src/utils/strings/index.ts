import { charts } from './charts';
import { common } from './common';
import { me } from './me';
import { survey } from './survey';

/** All of the app's wording. */
export const strings = { common, charts, survey, me };

export type { T, WordKey } from './catalogues';
export { currentWords, setLanguage, useWords, wordsIn, type Words } from './words';
