import { and, eq, isNull, sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { DEFAULT_PROFILE } from '#domain/profile';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { answers } from '../../db/schema/answers.ts';
import { drawResults } from '../../db/schema/draws.ts';
import { stores } from '../../db/schema/stores.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { ENTRANTS_LOCK } from '../draws/run.ts';

async function anonymiseAnswers(tx: Database, userId: string): Promise<void> {
  const given = await tx
    .select({ id: answers.id, createdAt: answers.createdAt, timeZone: stores.timeZone })
    .from(tickets)
    .innerJoin(answers, eq(answers.ticketId, tickets.id))
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(eq(tickets.userId, userId));
  for (const { id, createdAt, timeZone } of given) {
    const day = moment.tz(createdAt, timeZone).startOf('day').toDate();
    await tx
      .update(answers)
      .set({ ticketId: null, comment: null, createdAt: day, counted: false })
      .where(eq(answers.id, id));
  }
}

async function erase(tx: Database, userId: string, at: Date): Promise<void> {
  await lockUntilCommit(tx, ENTRANTS_LOCK);
  // This comes first: it waits for the account's scans and answers under way, and shuts out later ones.
  await tx
    .update(users)
    .set({
      ...DEFAULT_PROFILE,
      lastCutAt: null,
      isNew: true,
      entrantKey: null,
      personSecret: null,
      refusedScans: [],
      deletedAt: at,
    })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  await anonymiseAnswers(tx, userId);
  await tx.delete(stamps).where(eq(stamps.userId, userId));
  await tx.delete(drawResults).where(eq(drawResults.userId, userId));
  await tx
    .update(tickets)
    .set({
      userId: null,
      nthOfDay: 1,
      scannedAt: sql`${tickets.day}::timestamp at time zone 'UTC'`,
      childAgeBand: null,
      idempotencyKey: null,
    })
    .where(eq(tickets.userId, userId));
}

/** Our data goes first, so that the customer still has a sign-in to retry with if Firebase then fails. */
export async function deleteAccount({ db, clock, identity }: Context, user: UserRow): Promise<void> {
  if (!user.deletedAt) await db.transaction((tx) => erase(tx, user.id, new Date(clock.now())));
  await identity.deleteUser(user.authId);
}
