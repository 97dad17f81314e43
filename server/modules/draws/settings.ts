import { eq, getTableColumns, isNull } from 'drizzle-orm';
import type { CurrentDraw, DrawRules, Prize } from '#domain/api/draws';
import { countPrizes, DRAW_DISCLAIMER } from '#domain/draw';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { drawRules, draws, type DrawRow } from '../../db/schema/draws.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { chainZone, monthIn } from './months.ts';

export async function readRules(db: Database): Promise<DrawRules | null> {
  const { onlyRow, ...wording } = getTableColumns(drawRules);
  return (await db.select(wording).from(drawRules))[0] ?? null;
}

export async function saveRules(tx: Database, actor: Actor, rules: DrawRules): Promise<DrawRules> {
  await tx.insert(drawRules).values(rules).onConflictDoUpdate({ target: drawRules.onlyRow, set: rules });
  await recordAudit(tx, actor, 'rules_changed', {});
  return rules;
}

export async function savePrizes(tx: Database, actor: Actor, month: string, prizes: Prize[]): Promise<DrawRow> {
  const [draw] = await tx
    .insert(draws)
    .values({ month, prizes })
    .onConflictDoUpdate({ target: draws.month, set: { prizes }, setWhere: isNull(draws.runAt) })
    .returning();
  if (!draw) throw new Refusal('draw_already_run', { month });
  await recordAudit(tx, actor, 'prizes_set', { month, prizes });
  return draw;
}

export async function currentDraw({ db, clock, use }: Context): Promise<CurrentDraw> {
  const month = monthIn(chainZone(await use(StoreDirectory).get()), clock.now());
  const [[draw], rules] = await Promise.all([db.select().from(draws).where(eq(draws.month, month)), readRules(db)]);
  const prizes = draw?.prizes ?? [];
  return { month, prizes, winners: countPrizes(prizes), rules, disclaimer: DRAW_DISCLAIMER };
}
