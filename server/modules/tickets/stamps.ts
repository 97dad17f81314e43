import { eq, sql } from 'drizzle-orm';
import type { StampList } from '#domain/api/tickets';
import type { Context } from '../../context.ts';
import { batchedRows } from '../../db/batchedRows.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { customerMonth } from '../draws/months.ts';
import { StoreDirectory } from '../stores/directory.ts';

/** Reads a customer's stamps, oldest first. */
export function stampSheets({ db, clock, use }: Context): (userId: string) => Promise<StampList> {
  const stampsOf = batchedRows(
    'userId',
    db
      .select({
        id: stamps.id,
        userId: stamps.userId,
        month: stamps.month,
        createdAt: stamps.createdAt,
        storeId: tickets.storeId,
      })
      .from(stamps)
      .innerJoin(tickets, eq(tickets.id, stamps.ticketId))
      .where(sql`${stamps.userId} = any(${sql.placeholder('keys')})`)
      .orderBy(stamps.createdAt, stamps.id)
      .prepare('stamps_by_user'),
  );

  return async (userId) => {
    const earned = await stampsOf(userId);
    return {
      stamps: earned.map(({ id, month, createdAt }) => ({ id, month, createdAt: createdAt.toISOString() })),
      currentMonth: customerMonth(await use(StoreDirectory).get(), earned, clock.now()),
    };
  };
}
