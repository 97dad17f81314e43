import { and, eq, isNull } from 'drizzle-orm';
import type { Profile, ProfileUpdate } from '#domain/api/me';
import type { Database } from '../../db/database.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../refusals.ts';

export function profileOf(user: UserRow): Profile {
  return {
    id: user.id,
    isNew: user.isNew,
    nickname: user.nickname,
    gender: user.gender,
    ageBand: user.ageBand,
    preferredStyle: user.preferredStyle,
    stationName: user.stationName,
    stationLat: user.stationLat,
    stationLon: user.stationLon,
    cutIntervalDays: user.cutIntervalDays,
    reminderOn: user.reminderOn,
    lastCutAt: user.lastCutAt?.toISOString() ?? null,
    pushToken: user.pushToken,
  };
}

export async function updateProfile(db: Database, user: UserRow, update: ProfileUpdate): Promise<Profile> {
  const fields = Object.keys(update);
  if (fields.length === 0) return profileOf(user);

  const { lastCutAt } = update;
  const [saved] = await db
    .update(users)
    .set({
      ...update,
      lastCutAt: typeof lastCutAt === 'string' ? new Date(lastCutAt) : lastCutAt,
      // The app registers its push token unasked, which must not stop a new account taking the device's settings.
      isNew: fields.some((field) => field !== 'pushToken') ? false : undefined,
    })
    .where(and(eq(users.id, user.id), isNull(users.deletedAt)))
    .returning();
  if (!saved) throw new Refusal('unauthenticated');
  return profileOf(saved);
}
