import type { UndoInput, Voucher } from '#domain/api/draws';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { Refusal } from '../../refusals.ts';
import { requireVersion, versionOf } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import * as queries from './queries.ts';
import { normalizeVoucherCode } from './voucherCode.ts';

async function voucherOf(db: Database, typedCode: string, lock?: 'update'): Promise<Voucher> {
  const code = normalizeVoucherCode(typedCode);
  const result = await queries.findVoucher(db, code, lock);
  if (!result?.prize) throw new Refusal('not_found', { what: 'voucher' });
  const { month, prize, prizeNames, redeemedAt, redeemedBy } = result;
  const redeemed = redeemedAt && { at: redeemedAt.toISOString(), by: redeemedBy ?? '' };
  return { code, month, prize, prizeNames: prizeNames ?? undefined, redeemed, version: versionOf(redeemed) };
}

export class VoucherService {
  constructor(private readonly context: Context) {}

  find(typedCode: string): Promise<Voucher> {
    return voucherOf(this.context.db, typedCode);
  }

  redeem(actor: Actor, typedCode: string): Promise<Voucher> {
    return this.context.writes.once(actor, [], normalizeVoucherCode(typedCode), async (tx) => {
      const { code, month, prize, prizeNames, redeemed } = await voucherOf(tx, typedCode, 'update');
      if (redeemed) throw new Refusal('voucher_redeemed');
      await queries.setRedemption(tx, code, month, { redeemedAt: actor.at, redeemedBy: actor.by });
      await recordAudit(tx, actor, 'voucher_redeemed', { code, month, prize, prizeNames });
      return voucherOf(tx, code);
    });
  }

  undo(actor: Actor, { code: typedCode, reason, version }: UndoInput): Promise<Voucher> {
    return this.context.writes.commit(actor, [], async (tx) => {
      const { code, month, prize, prizeNames, redeemed, version: current } = await voucherOf(tx, typedCode, 'update');
      if (!redeemed) throw new Refusal('voucher_not_redeemed');
      requireVersion(version, current);
      await queries.setRedemption(tx, code, month, { redeemedAt: null, redeemedBy: null });
      const changes = changesBetween({ redeemedBy: redeemed.by, redeemedAt: redeemed.at }, undefined);
      await recordAudit(tx, actor, 'redemption_undone', { code, month, prize, prizeNames, reason }, { changes });
      return voucherOf(tx, code);
    });
  }
}
