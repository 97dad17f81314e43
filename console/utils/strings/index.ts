import { common } from './common';
import { desk } from './desk';
import { draw } from './draw';
import { feedback } from './feedback';
import { imports } from './imports';
import { stores } from './stores';
import { vouchers } from './vouchers';

/** All of the console's wording. */
export const strings = {
  common,
  desk,
  draw,
  feedback,
  imports,
  stores,
  vouchers,
};

export { currentWords, t, useWords, type PlainKey, type T, type WordKey, type Words } from './words';
