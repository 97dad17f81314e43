import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import type { ProfileFields } from '#domain/api/me';
import { DEFAULT_PROFILE } from '#domain/profile';

export type Settings = Omit<ProfileFields, 'pushToken'>;

export const DEFAULT_SETTINGS: Settings = omit(DEFAULT_PROFILE, 'pushToken');

export const chosenIn = (profile: Settings): Partial<Settings> =>
  pickBy(profile, (value, field) => value !== DEFAULT_SETTINGS[field as keyof Settings]);

/** A scan dates the last cut even on an account that never saved a profile, and the later date is the true one. */
export function takenByNewAccount(offered: Partial<Settings>, { lastCutAt }: Settings): Partial<Settings> {
  const scanIsLater = lastCutAt && offered.lastCutAt && Date.parse(lastCutAt) >= Date.parse(offered.lastCutAt);
  return scanIsLater ? omit(offered, 'lastCutAt') : offered;
}
