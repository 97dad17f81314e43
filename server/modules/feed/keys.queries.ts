import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { batchedRows } from '../../db/batchedRows.ts';
import type { Database } from '../../db/database.ts';
import { feedKeys } from '../../db/schema/feed.ts';

export type KeyRow = typeof feedKeys.$inferSelect;

const inForce = isNull(feedKeys.revokedAt);

export function keysByHash(db: Database): (hash: string) => Promise<KeyRow[]> {
  const isAskedFor = sql`${feedKeys.hash} = any(${sql.placeholder('keys')})`;
  return batchedRows('hash', db.select().from(feedKeys).where(and(isAskedFor, inForce)).prepare('feed_keys'));
}

export function keysInForce(db: Database): Promise<KeyRow[]> {
  return db.select().from(feedKeys).where(inForce).orderBy(desc(feedKeys.createdAt), feedKeys.name);
}

export async function insertKey(tx: Database, key: typeof feedKeys.$inferInsert): Promise<KeyRow> {
  return (await tx.insert(feedKeys).values(key).returning())[0]!;
}

export async function lockKey(tx: Database, id: string): Promise<KeyRow | undefined> {
  return (await tx.select().from(feedKeys).where(eq(feedKeys.id, id)).for('update'))[0];
}

export async function updateKey(db: Database, id: string, change: Partial<KeyRow>): Promise<void> {
  await db.update(feedKeys).set(change).where(eq(feedKeys.id, id));
}
