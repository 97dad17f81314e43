import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { AGE_BANDS, GENDERS, STYLES } from '../vocabulary.ts';
import { GivenInstant, Id, Latitude, Longitude, requiredText, text } from './common.ts';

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
  lastCutAt: GivenInstant.nullable(),
  pushToken: requiredText(4096).nullable(),
});
export type ProfileFields = z.infer<typeof ProfileFields>;

/** Body of `PUT /me`. A push token and untouched defaults do not count as saving a profile. */
export const ProfileUpdate = ProfileFields.partial();
export type ProfileUpdate = z.infer<typeof ProfileUpdate>;

/** `GET /deleted-accounts`, for a device that still holds the unsent work of an account that it cannot sign in to. */
export const DeletionQuery = z.object({ uid: z.string().regex(/^[\w@.+-]{1,128}$/, 'Give a Firebase user ID') });
export const Deletion = z.object({ deleted: z.boolean() });
export type Deletion = z.infer<typeof Deletion>;

export const Profile = ProfileFields.extend({ id: Id, isNew: z.boolean() });
export type Profile = z.infer<typeof Profile>;
