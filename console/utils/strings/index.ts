import { common } from './common';
import { signIn } from './signIn';

/** All of the console's wording. */
export const strings = {
  common,
  signIn,
};
