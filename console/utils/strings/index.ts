import { common } from './common';
import { stores } from './stores';

/** All of the console's wording. */
export const strings = {
  common,
  stores,
};

export { currentWords, t, useWords, type PlainKey, type T, type WordKey, type Words } from './words';
