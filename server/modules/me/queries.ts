import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { DEFAULT_PROFILE } from '#domain/profile';
import { batchedRows } from '../../db/batchedRows.ts';
import type { Database } from '../../db/database.ts';
import { answers, NO_PERSON } from '../../db/schema/answers.ts';
import { drawResults } from '../../db/schema/draws.ts';
import { dailyScans, departures, markOf, personKeyOf } from '../../db/schema/mailboxes.ts';
import { stores } from '../../db/schema/stores.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { users, type UserRow } from '../../db/schema/users.ts';

export function usersByAuthId(db: Database): (authId: string) => Promise<UserRow[]> {
  const isWanted = sql`${users.authId} = any(${sql.placeholder('keys')})`;
  return batchedRows('authId', db.select().from(users).where(isWanted).prepare('users_by_auth_id'));
}

export async function insertUser(db: Database, authId: string, mailbox: string): Promise<void> {
  await db.insert(users).values({ authId, mailbox }).onConflictDoNothing();
}

/** Undefined when the account is deleted. */
export async function updateUser(db: Database, id: string, fields: Partial<UserRow>): Promise<UserRow | undefined> {
  const isLive = and(eq(users.id, id), isNull(users.deletedAt));
  return (await db.update(users).set(fields).where(isLive).returning())[0];
}

export async function rekeyAnswers(tx: Database, userId: string, mailbox: string, at: Date): Promise<void> {
  await tx.execute(sql`
    update answers set person_key = ${personKeyOf(mailbox, answers.storeId, at)}, counted = false
    from tickets where tickets.id = ticket_id and user_id = ${userId} and person_key <> ${NO_PERSON}`);
}

/** Waits for the account's scans, and for a draw that it is in, and shuts out later ones. */
export async function lockUser(tx: Database, id: string): Promise<UserRow> {
  return (await tx.select().from(users).where(eq(users.id, id)).for('update'))[0]!;
}

interface GivenAnswer extends Pick<typeof answers.$inferSelect, 'id' | 'personKey' | 'createdAt'> {
  timeZone: string;
  /** False when it counts as no person, or as one that another account of the mailbox goes on being. */
  isPerson: boolean;
}

export function answersOf(tx: Database, { id: userId, mailbox }: UserRow): Promise<GivenAnswer[]> {
  const { id, personKey, createdAt } = answers;
  const isPerson = sql<boolean>`${personKey} <> ${NO_PERSON} and ${personKey} not in (
    select other.person_key from users join tickets on user_id = users.id join answers as other on ticket_id = tickets.id
    where entrant_key = ${mailbox} and users.id <> ${userId})`;
  return tx
    .select({ id, personKey, createdAt, timeZone: stores.timeZone, isPerson })
    .from(tickets)
    .innerJoin(answers, eq(answers.ticketId, tickets.id))
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(eq(tickets.userId, userId));
}

export async function anonymiseAnswer(tx: Database, id: string, key: string | null, createdAt: Date): Promise<void> {
  const anonymous = { personKey: key ?? NO_PERSON, createdAt, ticketId: null, comment: null, counted: false };
  await tx.update(answers).set(anonymous).where(eq(answers.id, id));
}

export async function eraseUser(tx: Database, id: string, deletedAt: Date): Promise<void> {
  const blank = { ...DEFAULT_PROFILE, lastCutAt: null, isNew: true, mailbox: null, refusedScans: [] };
  const scannedAt = sql`${tickets.day}::timestamp at time zone 'UTC'`;
  const ownerless = { userId: null, scannedAt, childAgeBand: null, idempotencyKey: null };
  await updateUser(tx, id, { ...blank, deletedAt });
  await tx.delete(stamps).where(eq(stamps.userId, id));
  await tx.delete(drawResults).where(eq(drawResults.userId, id));
  await tx.update(tickets).set(ownerless).where(eq(tickets.userId, id));
}

export async function noteDeparture(tx: Database, mailbox: string, until: Date): Promise<void> {
  const row = { mark: markOf(mailbox), until };
  await tx.insert(departures).values(row).onConflictDoUpdate({ target: departures.mark, set: { until } });
}

export async function forgetMarks(db: Database, departuresUntil: Date, lastDay: string): Promise<void> {
  await db.delete(departures).where(lte(departures.until, departuresUntil));
  await db.delete(dailyScans).where(lte(dailyScans.day, lastDay));
}
