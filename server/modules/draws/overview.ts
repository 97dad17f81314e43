import { countDistinct, eq, sql } from 'drizzle-orm';
import type { OperatorDraw, OperatorDrawList } from '#domain/api/draws';
import { addMonths } from '#domain/draw';
import type { Context } from '../../context.ts';
import { queryRows, type Database } from '../../db/database.ts';
import { draws, type DrawRow } from '../../db/schema/draws.ts';
import { stamps } from '../../db/schema/tickets.ts';
import { users } from '../../db/schema/users.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { chainZone, hasEndedEverywhere, monthIn } from './months.ts';
import { readRules } from './settings.ts';

/** Hops along the index from month to month, where DISTINCT would read every stamp ever earned. */
async function monthsWithStamps(db: Database): Promise<string[]> {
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

async function countEntrants(db: Database, month: string): Promise<number> {
  const [row] = await db
    .select({ entrants: countDistinct(sql`${users.entrantKey} collate "C"`) })
    .from(stamps)
    .innerJoin(users, eq(users.id, stamps.userId))
    .where(eq(stamps.month, month));
  return row?.entrants ?? 0;
}

export async function describeDraw(
  { db, clock, use }: Context,
  month: string,
  draw: DrawRow | undefined,
): Promise<OperatorDraw> {
  const ended = hasEndedEverywhere(month, await use(StoreDirectory).get(), clock.now());
  if (!draw?.runAt) {
    return { month, ended, prizes: draw?.prizes ?? [], entrants: await countEntrants(db, month), run: null };
  }
  const { prizes, entrants, winners, redeemed, runAt, runBy } = draw;
  return { month, ended, prizes, entrants, run: { at: runAt.toISOString(), by: runBy ?? '', winners, redeemed } };
}

export async function listDraws(context: Context): Promise<OperatorDrawList> {
  const { db, clock, use } = context;
  const current = monthIn(chainZone(await use(StoreDirectory).get()), clock.now());
  const [rows, stamped, rules] = await Promise.all([db.select().from(draws), monthsWithStamps(db), readRules(db)]);
  const byMonth = new Map(rows.map((draw) => [draw.month, draw]));
  const months = new Set([addMonths(current, -1), current, addMonths(current, 1), ...stamped, ...byMonth.keys()]);

  const described = [];
  for (const month of [...months].sort().reverse())
    described.push(await describeDraw(context, month, byMonth.get(month)));
  return { draws: described, rules };
}
