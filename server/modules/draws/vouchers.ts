import { eq, sql } from 'drizzle-orm';
import type { Voucher } from '#domain/api/draws';
import { normalizeVoucherCode } from '#domain/voucher';
import { recordAudit } from '../../audit.ts';
import type { Database } from '../../db/database.ts';
import { drawResults, draws } from '../../db/schema/draws.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';

export async function findVoucher(db: Database, typedCode: string, { lock = false } = {}): Promise<Voucher> {
  const code = normalizeVoucherCode(typedCode);
  const query = db.select().from(drawResults).where(eq(drawResults.voucherCode, code));
  const [result] = await (lock ? query.for('update') : query);
  if (!result?.prize) throw new Refusal('not_found', { what: 'voucher' });
  const { month, prize, redeemedAt, redeemedBy } = result;
  return { code, month, prize, redeemed: redeemedAt && { at: redeemedAt.toISOString(), by: redeemedBy ?? '' } };
}

export async function redeemVoucher(tx: Database, actor: Actor, typedCode: string): Promise<Voucher> {
  const { code, month, prize, redeemed } = await findVoucher(tx, typedCode, { lock: true });
  if (redeemed) throw new Refusal('voucher_redeemed');

  await tx
    .update(drawResults)
    .set({ redeemedAt: actor.at, redeemedBy: actor.by })
    .where(eq(drawResults.voucherCode, code));
  await tx
    .update(draws)
    .set({ redeemed: sql`${draws.redeemed} + 1` })
    .where(eq(draws.month, month));
  await recordAudit(tx, actor, 'voucher_redeemed', { code, month, prize });
  return { code, month, prize, redeemed: { at: actor.at.toISOString(), by: actor.by } };
}
