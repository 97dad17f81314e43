import { desc, eq, sql } from 'drizzle-orm';
import type { AgeBand, ChildAgeBand, Gender, Style } from '#domain/vocabulary';
import { REFUSED_SCAN_LIMIT, TICKETS_PER_DAY } from '#domain/ticketState';
import { batchedRows } from '../../db/batchedRows.ts';
import { prepareRows, type Database } from '../../db/database.ts';
import { stores } from '../../db/schema/stores.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';

const { placeholder } = sql;

export interface TicketRecord {
  id: string;
  storeId: string;
  storeName: string;
  barcode: string;
  childAgeBand: ChildAgeBand | null;
  scannedAt: Date;
  answered: boolean;
}

export interface StoredTicket extends TicketRecord {
  userId: string | null;
  timeZone: string;
  idempotencyKey: string | null;
}

type NewTicket = Pick<StoredTicket, 'storeId' | 'barcode' | 'childAgeBand' | 'idempotencyKey'> & {
  day: string;
  userId: string;
  at: Date;
};

type NewAnswer = {
  userId: string;
  ticketId: string;
  storeId: string;
  personKey: string;
  scores: number[];
  comment: string | null;
  gender: Gender;
  ageBand: AgeBand | null;
  style: Style;
  month: string;
  at: Date;
};

export interface TicketQueries {
  /** Newest first. */
  ofUser(userId: string): Promise<StoredTicket[]>;
  byId(id: string): Promise<StoredTicket | undefined>;
  byBarcode(barcode: string): Promise<StoredTicket | undefined>;
  /**
   * No row when the account is deleted. Otherwise `held` counts its earlier tickets of the day, and `id` is null
   * when these are too many, the barcode is used, or a simultaneous scan took the same place in the day.
   */
  insertTicket(ticket: NewTicket): Promise<{ id: string | null; held: number }[]>;
  /** No row when the account is deleted. The stamp's `id` is null when the ticket already has one. */
  insertAnswer(answer: NewAnswer): Promise<{ id: string | null }[]>;
  /** No row when the account is deleted. `counted` is false when it had already reached its limit. */
  countRefusal(refusal: { userId: string; at: Date }): Promise<{ counted: boolean }[]>;
}

// Each write is one statement, so one round trip and all or nothing. Locking the account orders it against deletion.

const INSERT_TICKET = sql`
  with account as (
    select id, (select count(*)::int from tickets where user_id = users.id and day = ${placeholder('day')}) as held
    from users where id = ${placeholder('userId')} and deleted_at is null for no key update
  ), ticket as (
    insert into tickets (user_id, store_id, barcode, day, nth_of_day, scanned_at, child_age_band, idempotency_key)
    select id, ${placeholder('storeId')}, ${placeholder('barcode')}, ${placeholder('day')}, held + 1,
      ${placeholder('at')}, ${placeholder('childAgeBand')}, ${placeholder('idempotencyKey')}
    from account where held < ${TICKETS_PER_DAY}
    on conflict do nothing
    returning id, user_id, scanned_at, child_age_band
  ), own_cut as (
    update users set last_cut_at = ticket.scanned_at
    from ticket where users.id = ticket.user_id and ticket.child_age_band is null
  )
  select (select id from ticket), held from account`;

const INSERT_ANSWER = sql`
  with account as (
    select id from users where id = ${placeholder('userId')} and deleted_at is null for share
  ), stamp as (
    insert into stamps (user_id, ticket_id, month, created_at)
    select id, ${placeholder('ticketId')}, ${placeholder('month')}, ${placeholder('at')} from account
    on conflict (ticket_id) do nothing
    returning id, ticket_id, created_at
  ), answer as (
    insert into answers (ticket_id, created_at, store_id, person_key, scores, comment, gender, age_band, style)
    select ticket_id, created_at, ${placeholder('storeId')}, ${placeholder('personKey')}, ${placeholder('scores')},
      ${placeholder('comment')}, ${placeholder('gender')}, ${placeholder('ageBand')}, ${placeholder('style')}
    from stamp
  )
  select (select id from stamp) from account`;

const COUNT_REFUSAL = sql`
  with account as (
    select id, array(
      select refused from unnest(refused_scans) as refused
      where abs(extract(epoch from refused - ${placeholder('at')})) * 1000 < ${REFUSED_SCAN_LIMIT.windowMs}
    ) as recent
    from users where id = ${placeholder('userId')} and deleted_at is null for no key update
  ), counted as (
    update users set refused_scans = array_append(recent, ${placeholder('at')})
    from account where users.id = account.id and cardinality(recent) < ${REFUSED_SCAN_LIMIT.count}
    returning 1
  )
  select exists (select from counted) as counted from account`;

export function ticketQueries(db: Database): TicketQueries {
  const lookUpBy = (column: 'id' | 'userId' | 'barcode'): ((key: string) => Promise<StoredTicket[]>) =>
    batchedRows(
      column,
      db
        .select({
          id: tickets.id,
          userId: tickets.userId,
          storeId: tickets.storeId,
          storeName: stores.name,
          timeZone: stores.timeZone,
          barcode: tickets.barcode,
          childAgeBand: tickets.childAgeBand,
          scannedAt: tickets.scannedAt,
          idempotencyKey: tickets.idempotencyKey,
          answered: sql<boolean>`${stamps.id} is not null`,
        })
        .from(tickets)
        .innerJoin(stores, eq(stores.id, tickets.storeId))
        .leftJoin(stamps, eq(stamps.ticketId, tickets.id))
        .where(sql`${tickets[column]} = any(${placeholder('keys')})`)
        .orderBy(desc(tickets.scannedAt), desc(tickets.nthOfDay))
        .prepare(`tickets_by_${column}`),
    );
  const byId = lookUpBy('id');
  const byBarcode = lookUpBy('barcode');

  return {
    ofUser: lookUpBy('userId'),
    byId: async (id) => (await byId(id.toLowerCase()))[0],
    byBarcode: async (barcode) => (await byBarcode(barcode))[0],
    insertTicket: prepareRows(db, 'insert_ticket', INSERT_TICKET),
    insertAnswer: prepareRows(db, 'insert_answer', INSERT_ANSWER),
    countRefusal: prepareRows(db, 'count_refusal', COUNT_REFUSAL),
  };
}
