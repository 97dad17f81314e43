import type { ProfileFields } from './api/me.ts';

/** What a customer has before changing anything, on the phone and on the server. */
export const DEFAULT_PROFILE: Readonly<ProfileFields> = {
  nickname: '',
  gender: 'unstated',
  ageBand: null,
  preferredStyle: 'other',
  stationName: null,
  stationLat: null,
  stationLon: null,
  cutIntervalDays: 30,
  reminderOn: false,
  lastCutAt: null,
  pushToken: null,
};
