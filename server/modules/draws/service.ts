import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import { randomInt } from 'node:crypto';
import { DrawRules, type CurrentDraw, type DrawRun, type Prize, type PrizesInput } from '#domain/api/draws';
import type { OperatorDraw, OperatorDrawList, OperatorRules, RulesInput } from '#domain/api/draws';
import { addMonths, countPrizes } from '#domain/draw';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import type { DrawRow } from '../../db/schema/draws.ts';
import { Refusal } from '../../refusals.ts';
import { requireVersion } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import { monthIn } from '../../zones.ts';
import { ChainService } from '../chain/service.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { chainZone, hasEndedEverywhere } from './months.ts';
import * as queries from './queries.ts';
import { newVoucherCode } from './voucherCode.ts';
import { nextPrizes, nextRules, rulesByLanguage } from './wording.ts';

const DISCLAIMER = 'Apple and Google are not sponsors of this draw and are not involved in it.';
/** Few enough that making their codes keeps no request waiting. */
const WINNERS_AT_A_TIME = 500;

async function lockDraw(tx: Database, month: string, { shared = false } = {}): Promise<DrawRow | undefined> {
  await lockUntilCommit(tx, `draw ${month}`, { shared });
  return queries.findDraw(tx, month);
}

/** The month for a new stamp: the first from this one whose draw has not run. That draw waits for the transaction. */
export async function enterDraw(tx: Database, month: string): Promise<string> {
  return (await lockDraw(tx, month, { shared: true }))?.runAt ? enterDraw(tx, addMonths(month, 1)) : month;
}

/** When entrants run out, the prizes listed last are left over. */
async function awardPrizes(tx: Database, month: string, prizes: Prize[]): Promise<number> {
  const picked = await queries.pickEntrants(tx, month, countPrizes(prizes));
  const winners = picked.length;
  for (const prize of prizes) {
    for (const ids of chunk(picked.splice(0, prize.count), WINNERS_AT_A_TIME)) {
      const codes = ids.map(() => newVoucherCode(randomInt));
      await queries.award(tx, month, prize, ids, codes);
    }
  }
  await queries.recordLosses(tx, month);
  return winners;
}

const requirePrizes = (version: number | undefined, draw?: DrawRow): void =>
  requireVersion(version, draw?.version ?? 0, new Refusal('prizes_changed', { by: draw?.updatedBy ?? null }));

async function describeDraw(db: Database, month: string, ended: boolean, draw?: DrawRow): Promise<OperatorDraw> {
  const planned = { month, prizes: [], version: 0, ...draw, ended };
  if (!draw?.runAt) return { ...planned, ...(await queries.countEntrants(db, month)), run: null };
  return { ...planned, ...draw, run: { ...draw, at: draw.runAt.toISOString(), by: draw.runBy ?? '' } };
}

export class DrawService {
  private readonly chain: ChainService;
  private readonly directory: StoreDirectory;

  constructor(private readonly context: Context) {
    this.chain = context.use(ChainService);
    this.directory = context.use(StoreDirectory);
  }

  async current(): Promise<CurrentDraw> {
    const { db } = this.context;
    const month = await this.thisMonth();
    const [draw, saved] = await Promise.all([queries.findDraw(db, month), queries.findRules(db)]);
    const prizes = draw?.prizes ?? [];
    const rules = saved ? DrawRules.parse(saved) : null;
    return { month, prizes, winners: countPrizes(prizes), rules, disclaimer: DISCLAIMER };
  }

  async list(): Promise<OperatorDrawList> {
    const { db } = this.context;
    const current = await this.thisMonth();
    const byMonth = new Map((await queries.allDraws(db)).map((draw) => [draw.month, draw]));
    const nearby = [-1, 0, 1].map((months) => addMonths(current, months));
    const months = new Set([...nearby, ...(await queries.monthsWithStamps(db)), ...byMonth.keys()]);
    const draws = [];
    for (const month of [...months].sort().reverse())
      draws.push(await describeDraw(db, month, await this.hasEnded(month), byMonth.get(month)));
    return { draws, rules: (await queries.findRules(db)) ?? null };
  }

  // In both saves, what is already stored is no conflict.

  async savePrizes(actor: Actor, month: string, { prizes: given, version }: PrizesInput): Promise<OperatorDraw> {
    const ended = await this.hasEnded(month);
    return this.context.writes.commit(actor, ['draws'], async (tx) => {
      await lockUntilCommit(tx, `prizes ${month}`);
      const draw = await lockDraw(tx, month, { shared: true });
      if (draw?.runAt) throw new Refusal('draw_already_run', { month });
      const prizes = nextPrizes(draw?.prizes ?? [], given, await this.chain.language(tx));
      if (isEqual(draw?.prizes, prizes)) return describeDraw(tx, month, ended, draw);
      requirePrizes(version, draw);
      const changes = changesBetween({ prizes: draw?.prizes }, { prizes });
      await recordAudit(tx, actor, 'prizes_set', { month, prizes }, { changes });
      const saved = await queries.saveDraw(tx, {
        month,
        prizes,
        version: (draw?.version ?? 0) + 1,
        updatedBy: actor.by,
      });
      return describeDraw(tx, month, ended, saved);
    });
  }

  saveRules(actor: Actor, { version, ...given }: RulesInput): Promise<OperatorRules> {
    return this.context.writes.commit(actor, ['draws'], async (tx) => {
      await lockUntilCommit(tx, 'draw rules');
      const saved = await queries.findRules(tx);
      const wording = nextRules(saved, given, await this.chain.language(tx));
      const changes = changesBetween(rulesByLanguage(saved), rulesByLanguage(wording));
      if (saved && changes.length === 0) return saved;
      const { version: latest = 0, updatedBy: by = null } = saved ?? {};
      requireVersion(version, latest, new Refusal('rules_changed', { by }));
      const rules = { ...wording, version: latest + 1, updatedBy: actor.by };
      await queries.saveRules(tx, rules);
      await recordAudit(tx, actor, 'rules_changed', {}, { changes });
      return rules;
    });
  }

  /** One transaction, so a process that dies midway leaves the draw as if it had never been started. */
  async run(actor: Actor, month: string, version?: number): Promise<DrawRun> {
    const ended = await this.hasEnded(month);
    return this.context.writes.commit(actor, [], async (tx) => {
      // A month that is still taking stamps is not locked against them.
      const draw = await lockDraw(tx, month, { shared: !ended });
      if (draw?.runAt) throw new Refusal('draw_already_run', { month });
      if (!ended) throw new Refusal('month_not_over', { month });
      requirePrizes(version, draw);
      if (!draw?.prizes.length) throw new Refusal('no_prizes', { month });

      await queries.holdEntrants(tx, month);
      const counts = await queries.countEntrants(tx, month);
      const totals = { entrants: counts.entrants, winners: await awardPrizes(tx, month, draw.prizes) };
      await queries.saveDraw(tx, { ...draw, ...counts, ...totals, runAt: actor.at, runBy: actor.by });
      await recordAudit(tx, actor, 'draw_run', { month, ...totals });
      return totals;
    });
  }

  private async thisMonth(): Promise<string> {
    return monthIn(chainZone(await this.directory.get()), this.context.clock.now());
  }

  private async hasEnded(month: string): Promise<boolean> {
    return hasEndedEverywhere(month, await this.directory.get(), this.context.clock.now());
  }
}
