import { eq, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { DrawRun } from '#domain/api/draws';
import { selectWinners } from '#domain/draw';
import { newVoucherCode } from '#domain/voucher';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, queryRows, type Database } from '../../db/database.ts';
import { draws, type DrawRow } from '../../db/schema/draws.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { hasEndedEverywhere } from './months.ts';

/** Held by a draw and by a deletion, so that no prize goes to an account that is being deleted. */
export const ENTRANTS_LOCK = 'entrants';

/** One account for each entrant: of those that share a key, the one stamped last, which is likeliest to be in use. */
async function entrantsOf(tx: Database, month: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    tx,
    sql`select distinct on (users.entrant_key collate "C") users.id
        from stamps join users on users.id = stamps.user_id
        where stamps.month = ${month}
        order by users.entrant_key collate "C", stamps.created_at desc`,
  );
  return rows.map(({ id }) => id);
}

async function storeResults(tx: Database, { month, prizes }: DrawRow): Promise<DrawRun> {
  const entrants = await entrantsOf(tx, month);
  const winners = selectWinners(entrants, prizes, randomInt);
  await tx.execute(sql`
    insert into draw_results (user_id, month, prize, voucher_code)
    select user_id, ${month}, prize, voucher_code
    from (select distinct user_id from stamps where month = ${month}) as entered
    left join unnest(
      ${sql.param(winners.map(({ entrant }) => entrant))}::uuid[],
      ${sql.param(winners.map(({ prize }) => prize))}::text[],
      ${sql.param(winners.map(() => newVoucherCode(randomInt)))}::text[]
    ) as won (user_id, prize, voucher_code) using (user_id)`);
  return { entrants: entrants.length, winners: winners.length };
}

/** One transaction, so a process that dies midway leaves the draw as if it had never been started. */
export async function runDraw({ writes, use }: Context, actor: Actor, month: string): Promise<DrawRun> {
  const ended = hasEndedEverywhere(month, await use(StoreDirectory).get(), actor.at.getTime());
  return writes.commit(actor, [], async (tx) => {
    await lockUntilCommit(tx, ENTRANTS_LOCK);
    const [draw] = await tx.select().from(draws).where(eq(draws.month, month)).for('update');
    if (draw?.runAt) throw new Refusal('draw_already_run', { month });
    if (!ended) throw new Refusal('month_not_over', { month });
    if (!draw?.prizes.length) throw new Refusal('no_prizes', { month });

    const totals = await storeResults(tx, draw);
    await tx
      .update(draws)
      .set({ ...totals, runAt: actor.at, runBy: actor.by })
      .where(eq(draws.month, month));
    await recordAudit(tx, actor, 'draw_run', { month, ...totals });
    return totals;
  });
}
