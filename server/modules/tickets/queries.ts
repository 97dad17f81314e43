import { eq, sql } from 'drizzle-orm';
import type { Translations } from '#domain/storeNames';
import { REFUSED_SCAN_LIMIT, TICKETS_PER_DAY } from '#domain/ticketState';
import { batchedRows } from '../../db/batchedRows.ts';
import { prepareRows, queryRows, type Database } from '../../db/database.ts';
import { violates } from '../../db/errors.ts';
import { answers } from '../../db/schema/answers.ts';
import { markOf, personKeyOf } from '../../db/schema/mailboxes.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';

export type NewTicket = Omit<typeof tickets.$inferSelect, 'id'>;
export type TicketRecord = Omit<typeof tickets.$inferSelect, 'scannedAt'> & {
  scannedMs: number;
  storeName: string;
  storeTranslations: Translations;
  timeZone: string;
  answered: boolean;
};

const SCANNED_MS = sql`(extract(epoch from scanned_at) * 1000)::float8 as "scannedMs"`;

/** Reads an account's tickets, newest first. The builder's mapping of rows would be most of the cost. */
export function ticketReader(db: Database): (userId: string) => Promise<TicketRecord[]> {
  const execute = prepareRows<TicketRecord>(
    db,
    'tickets_by_user',
    sql`select tickets.id, tickets.user_id as "userId", store_id as "storeId", barcode, day, verified,
        child_age_band as "childAgeBand", idempotency_key as "idempotencyKey",
        ${SCANNED_MS}, stamps.id is not null as answered,
        name as "storeName", translations as "storeTranslations", time_zone as "timeZone"
      from tickets join stores on stores.id = store_id left join stamps on ticket_id = tickets.id
      where tickets.user_id = any(${sql.placeholder('keys')}::uuid[])
      order by scanned_at desc, barcode desc`,
  );
  return batchedRows('userId', { execute });
}

export type ScannedTicket = Pick<TicketRecord, 'id' | 'userId' | 'storeId' | 'barcode' | 'day' | 'scannedMs'>;

/** Reads the tickets that an account has scanned since `sinceMs()`. Everyone in a line asks every few seconds. */
export function recentTicketReader(db: Database, sinceMs: () => number): (userId: string) => Promise<ScannedTicket[]> {
  const execute = prepareRows<ScannedTicket>(
    db,
    'recent_tickets_by_user',
    sql`select id, user_id as "userId", store_id as "storeId", barcode, day, ${SCANNED_MS} from tickets
      where user_id = any(${sql.placeholder('keys')}::uuid[]) and scanned_at >= ${sql.placeholder('since')}
      order by scanned_at desc, barcode desc`,
  );
  return batchedRows('userId', { execute: ({ keys }) => execute({ keys, since: new Date(sinceMs()).toISOString() }) });
}

export const isUsed = async (db: Database, barcode: string): Promise<boolean> =>
  (await db.$count(tickets, eq(tickets.barcode, barcode))) > 0;

/**
 * The ticket's id, unless its barcode or key is used, its mailbox has had the day's tickets or its account is deleted.
 * One statement, so all or nothing. Locking the account orders it against deletion.
 */
export async function insertTicket(db: Database, ticket: NewTicket): Promise<string | undefined> {
  const { userId, storeId, barcode, day, verified, scannedAt, childAgeBand, idempotencyKey } = ticket;
  const rows = await queryRows<{ id: string }>(
    db,
    sql`with account as (
        select id, ${markOf(sql`entrant_key`)} as mark from users where id = ${userId} and deleted_at is null for no key update
      ), ticket as (
        insert into tickets (user_id, store_id, barcode, day, verified, scanned_at, child_age_band, idempotency_key)
        select id, ${storeId}, ${barcode}, ${day}, ${verified}, ${scannedAt}, ${childAgeBand}, ${idempotencyKey} from account
        where not exists (select from daily_scans where day = ${day} and mark = account.mark and scans = ${TICKETS_PER_DAY})
        on conflict do nothing returning *
      ), counted as (
        insert into daily_scans (day, mark, scans) select day, mark, 1 from ticket, account
        on conflict (day, mark) do update set scans = daily_scans.scans + 1
      ), own_cut as (
        update users set last_cut_at = scanned_at from ticket where users.id = user_id and child_age_band is null
      )
      select id from ticket`,
  ).catch((error) => (violates(error, 'daily_limit') ? [] : Promise.reject(error)));
  return rows[0]?.id;
}

/** Undefined when the account is deleted, and false when it had already reached its limit. */
export async function countRefusal(db: Database, userId: string, at: Date): Promise<boolean | undefined> {
  const rows = await queryRows<{ counted: boolean }>(
    db,
    sql`with account as (
        select id, array(
          select refused from unnest(refused_scans) as refused
          where abs(extract(epoch from refused - ${at})) * 1000 < ${REFUSED_SCAN_LIMIT.windowMs}
        ) as recent
        from users where id = ${userId} and deleted_at is null for no key update
      ), counted as (
        update users set refused_scans = array_append(recent, ${at})
        from account where users.id = account.id and cardinality(recent) < ${REFUSED_SCAN_LIMIT.count}
        returning 1
      )
      select exists (select from counted) as counted from account`,
  );
  return rows[0]?.counted;
}

type NewAnswer = Omit<typeof answers.$inferSelect, 'id' | 'personKey' | 'counted' | 'commentHidden'> & {
  userId: string;
  month: string;
};

/** The stamp's id, unless the ticket already has one or the account is deleted. */
export async function insertAnswer(tx: Database, answer: NewAnswer): Promise<string | undefined> {
  const { userId, ticketId, storeId, month, createdAt, scores, comment, gender, ageBand, style } = answer;
  const rows = await queryRows<{ id: string }>(
    tx,
    sql`with account as (
        select id, entrant_key, ${storeId}::uuid as store_id from users where id = ${userId} and deleted_at is null for share
      ), stamp as (
        insert into stamps (user_id, ticket_id, month, created_at) select id, ${ticketId}, ${month}, ${createdAt} from account
        on conflict (ticket_id) do nothing returning *
      ), answer as (
        insert into answers (ticket_id, created_at, store_id, person_key, scores, comment, gender, age_band, style)
        select ticket_id, created_at, store_id, ${personKeyOf(sql`entrant_key`, sql`store_id`, createdAt)},
          ${sql.param(scores)}, ${comment}, ${gender}, ${ageBand}, ${style}
        from stamp, account
      )
      select id from stamp`,
  );
  return rows[0]?.id;
}

type GivenAnswer = { stampId: string; month: string; scores: number[]; comment: string | null };

export async function answerTo(db: Database, ticketId: string): Promise<GivenAnswer | undefined> {
  const [given] = await db
    .select({ stampId: stamps.id, month: stamps.month, scores: answers.scores, comment: answers.comment })
    .from(stamps)
    .innerJoin(answers, eq(answers.ticketId, stamps.ticketId))
    .where(eq(stamps.ticketId, ticketId));
  return given;
}
