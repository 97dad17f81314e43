import { and, eq, lt } from 'drizzle-orm';
import type { LiveCount, LiveInput } from '#domain/api/waits';
import { DAY_MS } from '#domain/time';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { deskEntries, liveWaits } from '../../db/schema/waits.ts';
import { sampleOf, saveSamples } from './samples.ts';

/** Whether this is the latest entry from its desk. A repeated or overtaken one is not. */
async function acceptEntry(
  tx: Database,
  storeId: string,
  { desk, sequence }: NonNullable<LiveInput['entry']>,
  at: Date,
): Promise<boolean> {
  const accepted = await tx
    .insert(deskEntries)
    .values({ storeId, desk, sequence, at })
    .onConflictDoUpdate({
      target: [deskEntries.storeId, deskEntries.desk],
      set: { sequence, at },
      setWhere: lt(deskEntries.sequence, sequence),
    })
    .returning({ desk: deskEntries.desk });
  await tx
    .delete(deskEntries)
    .where(and(eq(deskEntries.storeId, storeId), lt(deskEntries.at, new Date(at.getTime() - DAY_MS))));
  return accepted.length > 0;
}

/** Stores a count, which also becomes the sample of its half hour, and gives the count that now stands. */
export function recordLiveCount(
  db: Database,
  store: { id: string; timeZone: string },
  { waiting, entry }: LiveInput,
  atMs: number,
): Promise<LiveCount> {
  const updatedAt = new Date(atMs);
  return db.transaction(async (tx) => {
    if (entry) {
      // Two desks of one store would otherwise clear each other's old rows in opposite orders.
      await lockUntilCommit(tx, `desk ${store.id}`);
      if (!(await acceptEntry(tx, store.id, entry, updatedAt))) {
        const [standing] = await tx.select().from(liveWaits).where(eq(liveWaits.storeId, store.id));
        return { waiting: standing?.waiting ?? null, updatedAt: standing?.updatedAt.toISOString() ?? null };
      }
    }
    await tx
      .insert(liveWaits)
      .values({ storeId: store.id, waiting, updatedAt })
      .onConflictDoUpdate({ target: liveWaits.storeId, set: { waiting, updatedAt } });
    await saveSamples(tx, [sampleOf(store, atMs, waiting)]);
    return { waiting, updatedAt: updatedAt.toISOString() };
  });
}
