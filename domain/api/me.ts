import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { AGE_BANDS, GENDERS, STYLES } from '../vocabulary.ts';
import { Id, Instant, Latitude, Longitude, requiredText, text } from './common.ts';

export const ProfileFields = z.object({
  nickname: text(LIMITS.nicknameLength),
  gender: z.enum(GENDERS),
  /** Null until the customer gives one. */
  ageBand: z.enum(AGE_BANDS).nullable(),
  preferredStyle: z.enum(STYLES),
  stationName: text(LIMITS.stationNameLength).nullable(),
  stationLat: Latitude.nullable(),
  stationLon: Longitude.nullable(),
  cutIntervalDays: z.int().min(LIMITS.cutIntervalDays.min).max(LIMITS.cutIntervalDays.max),
  reminderOn: z.boolean(),
  lastCutAt: Instant.regex(/^(19[7-9]|2\d\d)/, 'Give a time in the years 1970 to 2999').nullable(),
  pushToken: requiredText(4096).nullable(),
});
export type ProfileFields = z.infer<typeof ProfileFields>;

/** Body of `PUT /me`. Sending only `pushToken` does not count as saving a profile. */
export const ProfileUpdate = ProfileFields.partial();
export type ProfileUpdate = z.infer<typeof ProfileUpdate>;

export const Profile = ProfileFields.extend({ id: Id, isNew: z.boolean() });
export type Profile = z.infer<typeof Profile>;
