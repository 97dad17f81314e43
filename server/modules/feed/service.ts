import type { Barcode } from '#domain/barcode';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { dayNumberOf } from '../../storeTime.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { dropFedEstimates, lockCounts } from '../waits/counts.service.ts';
import { LiveService } from '../waits/live.service.ts';
import * as queries from './queries.ts';
import { logProblems, recordReports, type Recorded } from './record.service.ts';
import { keyOf } from './rules/events.ts';

export class FeedService {
  private readonly directory: StoreDirectory;
  private readonly live: LiveService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
  }

  /** At a connected store, a ticket is genuine if it was issued and not cancelled, or its issue was lost to a fault. */
  async checkTicket(
    storeId: string,
    { date, number }: Barcode,
    db: Database = this.context.db,
  ): Promise<'unconnected' | 'genuine' | 'unknown'> {
    const tickets = await queries.connectedTickets(db, storeId, date);
    if (!tickets) return 'unconnected';
    const ticket = tickets.get(number);
    if (ticket?.issued !== undefined) return ticket.cancelled === undefined ? 'genuine' : 'unknown';
    const { printed } = (await queries.watchOf(db, storeId)) ?? {};
    return printed?.includes(keyOf({ type: 'issued', day: dayNumberOf(date), number })) ? 'genuine' : 'unknown';
  }

  async disconnect(actor: Actor, storeId: string): Promise<void> {
    await this.context.writes.commit(actor, [], async (tx) => {
      const { id, code } = await findStore(tx, storeId);
      if (!(await queries.disconnect(tx, id))) return;
      await dropFedEstimates(tx, id);
      await recordAudit(tx, actor, 'feed_disconnected', { store: code }, { storeIds: [id] });
    });
    await this.live.reread([storeId]);
  }

  /**
   * Runs the removal of a store's samples of some dates, and removes those dates' tickets with them, or a late event
   * would bring the samples back. The count follows.
   */
  async removingDays<Result>(
    actor: Actor,
    store: StoreRow,
    { from, to }: { from: string; to: string },
    removeSamples: (tx: Database, hadTickets: boolean) => Promise<Result>,
  ): Promise<Result> {
    const { holidays, chain } = await this.directory.get();
    const report = { store: { ...store, holidays }, events: [], rejected: [], aliveMs: 0, currentFromMs: Infinity };
    let news: Recorded['news'] = [];
    const result = await this.context.writes.commit(actor, ['samples'], async (tx) => {
      // The feed and the Desk take these before any sample, so none of the three can deadlock with another.
      await queries.lockStores(tx, [store.id]);
      await lockCounts(tx, [store.id]);
      const days = await queries.deleteDays(tx, store.id, from, to);
      const removed = await removeSamples(tx, days.length > 0);
      const arrived = [{ ...report, removedDays: days }];
      if (days.length > 0)
        ({ news } = await recordReports(tx, {
          arrived,
          minutesPerCut: chain.minutesPerCut,
          nowMs: actor.at.getTime(),
        }));
      return removed;
    });
    logProblems(this.context.log, news);
    await this.live.reread([store.id]);
    return result;
  }
}
