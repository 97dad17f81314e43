import { charts } from './charts';
import { common } from './common';
import { forecast } from './forecast';
import { map } from './map';
import { me } from './me';
import { survey } from './survey';

/** All of the app's wording. */
export const strings = { common, charts, forecast, map, survey, me };

export type { T, WordKey } from './catalogues';
export { currentWords, setLanguage, useWords, wordsIn, type Words } from './words';
