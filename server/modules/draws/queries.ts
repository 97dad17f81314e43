import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { OperatorRules, Prize } from '#domain/api/draws';
import { batchedRows } from '../../db/batchedRows.ts';
import { queryRows, type Database } from '../../db/database.ts';
import { drawResults, drawRules, draws, type DrawRow } from '../../db/schema/draws.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';

type StoredRules = OperatorRules & { updatedBy: string | null };
type ResultRow = typeof drawResults.$inferSelect;

export const allDraws = (db: Database): Promise<DrawRow[]> => db.select().from(draws);

export async function findDraw(db: Database, month: string): Promise<DrawRow | undefined> {
  return (await db.select().from(draws).where(eq(draws.month, month)))[0];
}

export async function saveDraw(tx: Database, draw: typeof draws.$inferInsert): Promise<DrawRow> {
  return (await tx.insert(draws).values(draw).onConflictDoUpdate({ target: draws.month, set: draw }).returning())[0]!;
}

export async function findRules(db: Database): Promise<StoredRules | undefined> {
  const [row] = await db.select().from(drawRules);
  return row && { ...row, texts: row.texts ?? undefined };
}

export async function saveRules(tx: Database, rules: typeof drawRules.$inferInsert): Promise<void> {
  await tx.insert(drawRules).values(rules).onConflictDoUpdate({ target: drawRules.onlyRow, set: rules });
}

/** Hops along the index from month to month, where DISTINCT would read every stamp ever earned. */
export async function monthsWithStamps(db: Database): Promise<string[]> {
  const rows = await queryRows<{ month: string }>(
    db,
    sql`with recursive found (month) as (
          select min(month) from stamps
          union all
          select (select min(month) from stamps where month > found.month) from found where month is not null
        )
        select month from found where month is not null`,
  );
  return rows.map(({ month }) => month);
}

type EntrantCounts = Pick<DrawRow, 'entrants' | 'unverifiedEntrants'>;

export async function countEntrants(db: Database, month: string): Promise<EntrantCounts> {
  const [counts] = await queryRows<EntrantCounts>(
    db,
    sql`select count(*)::int as entrants, count(*) filter (where not verified)::int as "unverifiedEntrants" from (
        select bool_or(verified) as verified
        from stamps join users on users.id = user_id join tickets on tickets.id = ticket_id
        where month = ${month} group by entrant_key collate "C"
      ) as mailboxes`,
  );
  return counts!;
}

/** Keeps the accounts with a stamp from being deleted until the draw is over. */
export async function holdEntrants(tx: Database, month: string): Promise<void> {
  await tx.execute(sql`select count(*) from (
    select from users where id in (select user_id from stamps where month = ${month}) for key share) as held`);
}

/**
 * In the order of a cryptographic shuffle, one account for each mailbox: the one stamped last, which is likeliest to be
 * in use.
 */
export async function pickEntrants(tx: Database, month: string, count: number): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    tx,
    sql`select id from (
        select distinct on (entrant_key collate "C") users.id from stamps join users on users.id = user_id
        where month = ${month} order by entrant_key collate "C", created_at desc
      ) as entrants order by gen_random_uuid() limit ${count}`,
  );
  return rows.map(({ id }) => id);
}

export async function award(tx: Database, month: string, prize: Prize, ids: string[], codes: string[]): Promise<void> {
  const names = sql.param(prize.names ?? null, drawResults.prizeNames);
  await tx.execute(sql`insert into draw_results (month, prize, prize_names, user_id, voucher_code)
    select ${month}, ${prize.name}, ${names}::jsonb, * from unnest(${sql.param(ids)}::uuid[], ${sql.param(codes)}::text[])`);
}

/** Every account with a stamp and no prize. */
export async function recordLosses(tx: Database, month: string): Promise<void> {
  await tx.execute(sql`insert into draw_results (user_id, month)
    select user_id, month from stamps where month = ${month} on conflict (user_id, month) do nothing`);
}

export async function findVoucher(db: Database, code: string, lock?: 'update'): Promise<ResultRow | undefined> {
  const query = db.select().from(drawResults).where(eq(drawResults.voucherCode, code));
  return (await (lock ? query.for(lock) : query))[0];
}

type Redemption = Pick<ResultRow, 'redeemedAt' | 'redeemedBy'>;

/** Redeems an unused voucher, or with nulls makes a redeemed one unused. Its draw's total follows. */
export async function setRedemption(tx: Database, code: string, month: string, redemption: Redemption): Promise<void> {
  await tx.update(drawResults).set(redemption).where(eq(drawResults.voucherCode, code));
  const redeemed: SQL = sql`${draws.redeemed} + ${redemption.redeemedAt ? 1 : -1}`;
  await tx.update(draws).set({ redeemed }).where(eq(draws.month, month));
}

/** A stamp, with what became of its month. */
export interface Entry extends Pick<ResultRow, 'prize' | 'prizeNames' | 'voucherCode' | 'redeemedAt'> {
  id: string;
  storeId: string;
  month: string;
  createdAt: Date;
  runAt: Date | null;
}

/** Reads an account's entries, oldest first. */
export function entryReader(db: Database): (userId: string) => Promise<Entry[]> {
  const { id, userId, month, createdAt } = stamps;
  const { prize, prizeNames, voucherCode, redeemedAt } = drawResults;
  return batchedRows(
    'userId',
    db
      .select({
        id,
        userId,
        month,
        createdAt,
        prize,
        prizeNames,
        voucherCode,
        redeemedAt,
        storeId: tickets.storeId,
        runAt: draws.runAt,
      })
      .from(stamps)
      .innerJoin(tickets, eq(tickets.id, stamps.ticketId))
      .leftJoin(draws, eq(draws.month, month))
      .leftJoin(drawResults, and(eq(drawResults.userId, userId), eq(drawResults.month, month)))
      .where(sql`${userId} = any(${sql.placeholder('keys')})`)
      .orderBy(createdAt, id)
      .prepare('draw_entries_by_user'),
  );
}
