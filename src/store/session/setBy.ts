import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import type { Departure } from './slice';

/** Unsent work of accounts that were forced out, by uid. Nothing shows it until the same account is back. */
export type SetBy<Work> = Partial<Record<string, Work>>;

/** What a slice keeps once an account has left it with this work, each part of which is a collection. */
export function setBy<Work extends object>(kept: SetBy<Work>, { uid, reason }: Departure, work: Work): SetBy<Work> {
  return reason === 'forced' && !Object.values(work).every(isEmpty) ? { ...kept, [uid]: work } : omit(kept, [uid]);
}
