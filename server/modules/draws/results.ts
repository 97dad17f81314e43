import { and, eq, sql } from 'drizzle-orm';
import type { DrawResult, DrawResultList } from '#domain/api/draws';
import { revealTime } from '#domain/draw';
import type { Context } from '../../context.ts';
import { batchedRows } from '../../db/batchedRows.ts';
import { drawResults, draws } from '../../db/schema/draws.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { customerMonth } from './months.ts';

/** A stamp, with what became of its month. */
interface Entry {
  month: string;
  createdAt: Date;
  runAt: Date | null;
  prize: string | null;
  voucherCode: string | null;
  redeemedAt: Date | null;
}

const PENDING = { outcome: 'pending', prize: null, voucherCode: null, revealedAt: null, redeemedAt: null } as const;

function resultsOf(entries: Entry[], currentMonth: string): DrawResult[] {
  const earned = entries.map(({ month, createdAt }) => ({ month, createdAtMs: createdAt.getTime() }));
  const results: DrawResult[] = [];
  for (const [month, entry] of new Map(entries.map((entry) => [entry.month, entry]))) {
    const revealedAtMs = revealTime({ month, runAtMs: entry.runAt?.getTime() ?? null }, earned);
    if (revealedAtMs !== null) {
      results.push({
        month,
        outcome: entry.prize === null ? 'lost' : 'won',
        prize: entry.prize,
        voucherCode: entry.voucherCode,
        revealedAt: new Date(revealedAtMs).toISOString(),
        redeemedAt: entry.redeemedAt?.toISOString() ?? null,
      });
    } else if (month < currentMonth || entry.runAt) {
      results.push({ month, ...PENDING });
    }
  }
  return results.sort((a, b) => (a.month < b.month ? 1 : -1));
}

/** Reads a customer's results. Revealing writes nothing, so a stamp and a draw at the same instant cannot miss it. */
export function customerResults({ db, clock, use }: Context): (userId: string) => Promise<DrawResultList> {
  const entriesOf = batchedRows(
    'userId',
    db
      .select({
        userId: stamps.userId,
        month: stamps.month,
        createdAt: stamps.createdAt,
        storeId: tickets.storeId,
        runAt: draws.runAt,
        prize: drawResults.prize,
        voucherCode: drawResults.voucherCode,
        redeemedAt: drawResults.redeemedAt,
      })
      .from(stamps)
      .innerJoin(tickets, eq(tickets.id, stamps.ticketId))
      .leftJoin(draws, eq(draws.month, stamps.month))
      .leftJoin(drawResults, and(eq(drawResults.userId, stamps.userId), eq(drawResults.month, stamps.month)))
      .where(sql`${stamps.userId} = any(${sql.placeholder('keys')})`)
      .orderBy(stamps.createdAt, stamps.id)
      .prepare('draw_entries_by_user'),
  );

  return async (userId) => {
    const entries = await entriesOf(userId);
    return { draws: resultsOf(entries, customerMonth(await use(StoreDirectory).get(), entries, clock.now())) };
  };
}
