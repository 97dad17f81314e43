import uniqBy from 'lodash/uniqBy.js';
import type { DrawResult, DrawResultList, Voucher } from '#domain/api/draws';
import type { StampList } from '#domain/api/tickets';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { customerMonth } from './months.ts';
import * as queries from './queries.ts';
import type { Entry } from './queries.ts';
import { normalizeVoucherCode } from './voucherCode.ts';

/** It shows once the draw has run and the customer holds a stamp of a later month, whichever comes last. */
function resultOf({ month, runAt, prize, voucherCode, redeemedAt }: Entry, entries: Entry[]): DrawResult {
  const later = entries.find((entry) => entry.month > month)?.createdAt;
  if (!runAt || !later) {
    return { month, outcome: 'pending', prize: null, voucherCode: null, revealedAt: null, redeemedAt: null };
  }
  const times = {
    revealedAt: (runAt > later ? runAt : later).toISOString(),
    redeemedAt: redeemedAt?.toISOString() ?? null,
  };
  return { month, outcome: prize === null ? 'lost' : 'won', prize, voucherCode, ...times };
}

/** Revealing writes nothing, so a stamp and a draw at the same instant cannot miss it. */
export class ResultService {
  private readonly entriesOf: (userId: string) => Promise<Entry[]>;

  constructor(private readonly context: Context) {
    this.entriesOf = queries.entryReader(context.db);
  }

  async stampsOf(userId: string): Promise<StampList> {
    const entries = await this.entriesOf(userId);
    const stamps = entries.map(({ id, month, createdAt }) => ({ id, month, createdAt: createdAt.toISOString() }));
    return { stamps, currentMonth: await this.monthFor(entries) };
  }

  async resultsOf(userId: string): Promise<DrawResultList> {
    const entries = await this.entriesOf(userId);
    const currentMonth = await this.monthFor(entries);
    const past = uniqBy(entries, 'month').filter(({ month, runAt }) => month < currentMonth || runAt);
    return { draws: past.map((entry) => resultOf(entry, entries)).sort((a, b) => (a.month < b.month ? 1 : -1)) };
  }

  async findVoucher(typedCode: string): Promise<Voucher> {
    const code = normalizeVoucherCode(typedCode);
    const result = await queries.findVoucher(this.context.db, code);
    if (!result?.prize) throw new Refusal('not_found', { what: 'voucher' });
    const { month, prize, redeemedAt, redeemedBy } = result;
    return { code, month, prize, redeemed: redeemedAt && { at: redeemedAt.toISOString(), by: redeemedBy ?? '' } };
  }

  async redeem(actor: Actor, typedCode: string): Promise<Voucher> {
    const { code, month, prize } = await this.findVoucher(typedCode);
    return this.context.writes.once(actor, [], code, async (tx) => {
      if (!(await queries.redeemVoucher(tx, code, actor.by, actor.at))) throw new Refusal('voucher_redeemed');
      await recordAudit(tx, actor, 'voucher_redeemed', { code, month, prize });
      return { code, month, prize, redeemed: { at: actor.at.toISOString(), by: actor.by } };
    });
  }

  private async monthFor(entries: Entry[]): Promise<string> {
    return customerMonth(await this.context.use(StoreDirectory).get(), entries, this.context.clock.now());
  }
}
