import { eq } from 'drizzle-orm';
import type { ChainNotice } from '#domain/api/appStatus';
import type { Platform } from '#domain/appVersion';
import type { Database } from '../../db/database.ts';
import { leastVersions, notice } from '../../db/schema/appStatus.ts';

export type StoredLeast = typeof leastVersions.$inferSelect;
export type StoredNotice = Omit<ChainNotice, 'version'>;

export const allLeast = (db: Database): Promise<StoredLeast[]> =>
  db.select().from(leastVersions).orderBy(leastVersions.platform);

export async function replaceLeast(tx: Database, platform: Platform, next?: StoredLeast): Promise<void> {
  await tx.delete(leastVersions).where(eq(leastVersions.platform, platform));
  if (next) await tx.insert(leastVersions).values(next);
}

export async function readNotice(db: Database): Promise<StoredNotice | undefined> {
  const [row] = await db.select().from(notice);
  return row && { text: row.text, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

export async function replaceNotice(tx: Database, next?: StoredNotice): Promise<void> {
  await tx.delete(notice);
  if (next)
    await tx.insert(notice).values({ ...next, startsAt: new Date(next.startsAt), endsAt: new Date(next.endsAt) });
}
