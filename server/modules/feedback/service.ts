import chunk from 'lodash/chunk.js';
import round from 'lodash/round.js';
import moment from 'moment-timezone';
import type { Operator } from '#domain/api/operators';
import type { CommentHiding, CommentPage, Feedback } from '#domain/api/satisfaction';
import { addMonths } from '#domain/draw';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Span } from '../../db/schema/answers.ts';
import type { MonthScore } from '../../db/schema/satisfaction.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { monthIn } from '../../zones.ts';
import { StoreDirectory } from '../stores/directory.ts';
import * as queries from './queries.ts';

const MONTHS_SHOWN = 24;
const PAGE_SIZE = 50;

export function monthAt({ id, timeZone }: StoreRow, month: string): Span {
  const startOf = (month: string): Date => moment.tz(`${month}-01`, timeZone).toDate();
  return { storeId: id, since: startOf(month), until: startOf(addMonths(month, 1)) };
}

/** Newest first. */
const finishedMonths = ({ timeZone }: StoreRow, nowMs: number, length: number): string[] =>
  Array.from({ length }, (_, index) => addMonths(monthIn(timeZone, nowMs), -1 - index));

/** Rounding alone can turn a hundredth into a tenth, which is no news. */
const changeOf = (mean: number, before: number): number =>
  round(Math.abs(mean - before), 9) < 0.1 ? 0 : round(round(mean, 1) - round(before, 1), 1);

export class FeedbackService {
  private readonly directory: StoreDirectory;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
  }

  async ofStore(id: string, { role }: Operator): Promise<Feedback> {
    const { db, clock } = this.context;
    const store = await this.directory.store(id);
    const finished = finishedMonths(store, clock.now(), MONTHS_SHOWN);
    const totals = await this.shownTotals(finished.map((month) => monthAt(store, month)));
    const months = [];
    for (const [index, month] of finished.entries()) {
      const [shown, before] = totals.slice(index);
      if (!shown) continue;
      months.push({
        month,
        means: shown.means.map((mean) => round(mean, 1)),
        changes: before?.means.map((mean, question) => changeOf(shown.means[question]!, mean)) ?? null,
        commentCount: shown.commentCount,
        comments: await queries.commentsOf(db, monthAt(store, month), 0, PAGE_SIZE),
        hiddenComments: role === 'admin' ? await queries.hiddenCommentsOf(db, monthAt(store, month)) : undefined,
      });
    }
    const earliest = months.at(-1)?.month ?? finished[0]!;
    return { months, hiddenMonths: finished.filter((month, index) => !totals[index] && month >= earliest) };
  }

  async comments(id: string, month: string, page: number): Promise<CommentPage> {
    const store = await this.directory.store(id);
    const shown = await this.shownMonth(store, month);
    if (!shown) return { comments: [], nextPage: null };
    const comments = await queries.commentsOf(
      this.context.db,
      monthAt(store, month),
      (page - 1) * PAGE_SIZE,
      PAGE_SIZE,
    );
    return { comments, nextPage: page * PAGE_SIZE < shown.commentCount ? page + 1 : null };
  }

  /** Only in a month that is shown, or the answer would tell what has been written in one that is not. */
  async setHidden(actor: Actor, id: string, month: string, { comment, hidden }: CommentHiding): Promise<void> {
    const store = await this.directory.store(id);
    const isShown = Boolean(await this.shownMonth(store, month));
    await this.context.writes.commit(actor, [], async (tx) => {
      const before = isShown ? await queries.markComments(tx, monthAt(store, month), comment, hidden) : [];
      if (before.length === 0) throw new Refusal('not_found', { what: 'comment' });
      if (before.every((wasHidden) => wasHidden === hidden)) return;
      const event = hidden ? 'comment_hidden' : 'comment_restored';
      await recordAudit(tx, actor, event, { store: store.code, month }, { storeIds: [store.id] });
    });
  }

  /** In the order of the stores. */
  async lastMonthOf(stores: StoreRow[], nowMs: number): Promise<MonthScore[]> {
    const spans = stores.flatMap((store) => finishedMonths(store, nowMs, 2).map((month) => monthAt(store, month)));
    return chunk(await this.shownTotals(spans), 2).map(([shown, before], index) => ({
      month: finishedMonths(stores[index]!, nowMs, 1)[0]!,
      score: shown ? round(shown.overall, 1) : null,
      change: shown && before ? changeOf(shown.overall, before.overall) : null,
    }));
  }

  private async shownMonth(store: StoreRow, month: string): Promise<queries.Totals | null | undefined> {
    const isFinished = finishedMonths(store, this.context.clock.now(), MONTHS_SHOWN).includes(month);
    return isFinished ? (await this.shownTotals([monthAt(store, month)]))[0] : null;
  }

  private async shownTotals(spans: Span[]): Promise<(queries.Totals | null)[]> {
    const totals = await queries.totalsOf(this.context.db, spans);
    return totals.map((month) => (month.people >= MIN_PEOPLE ? month : null));
  }
}
