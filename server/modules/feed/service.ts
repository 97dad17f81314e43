import partition from 'lodash/partition.js';
import type { FeedBatch, FeedReceipt, RejectionCode } from '#domain/api/feed';
import type { Barcode } from '#domain/barcode';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { dayNumberOf } from '../../storeTime.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { dropFedEstimates } from '../waits/counts.service.ts';
import { LiveService } from '../waits/live.service.ts';
import { FeedIntake } from './intake.service.ts';
import type { FeedCaller } from './keys.service.ts';
import * as queries from './queries.ts';
import { logProblems, recordReports, type Recorded } from './record.service.ts';
import { checkEvent, keyOf, type Rejected, type StoreEvent, type StoreFinder } from './rules/events.ts';

const isTaken = (checked: StoreEvent | Rejected): checked is StoreEvent => 'event' in checked;

const rejectionsIn = (codes: (RejectionCode | false)[]): FeedReceipt['rejected'] =>
  codes.flatMap((code, index) => (code ? { index, code } : []));

export class FeedService {
  private readonly directory: StoreDirectory;
  private readonly intake: FeedIntake;
  private readonly live: LiveService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.intake = context.use(FeedIntake);
    this.live = context.use(LiveService);
  }

  /** Resolves once the events are committed. */
  async receive({ storeId }: FeedCaller, batch: FeedBatch): Promise<FeedReceipt> {
    const { byCode, byId } = await this.directory.get();
    // A store that another process has only just added is not in the directory yet.
    const own = storeId === null ? undefined : (byId.get(storeId) ?? (await findStore(this.context.db, storeId)));
    const find: StoreFinder = (code) => {
      const plain = code.trim().toUpperCase();
      if (own) return own.code.toUpperCase() === plain ? own : 'wrong_store';
      return byCode.get(plain) ?? 'unknown_store';
    };
    const nowMs = this.context.clock.now();
    const checked = batch.events?.map((event) => checkEvent(event, find, nowMs)) ?? [];
    const alive = batch.alive?.map((code) => (typeof code === 'string' ? find(code) : 'invalid_event')) ?? [];
    const [events, bad] = partition(checked, isTaken);
    const working = alive.filter((store) => typeof store !== 'string');
    // An event that names no store is still a sign against the only one that can have sent it.
    const sender = own ?? (alive.length === 1 ? working[0] : undefined);
    const rejected = bad.map((event) => ({ store: sender, ...event }));
    const outcomeOf = await this.intake.take({ events, rejected, alive: working, nowMs });

    const rejectedAlive = rejectionsIn(alive.map((store) => typeof store === 'string' && store));
    return {
      accepted: events.filter((event) => outcomeOf(event) === 'new').length,
      repeated: events.filter((event) => outcomeOf(event) === 'repeated').length,
      rejected: rejectionsIn(checked.map((it) => (isTaken(it) ? outcomeOf(it) === 'day_full' && 'day_full' : it.code))),
      ...(rejectedAlive.length > 0 && { rejectedAlive }),
    };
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
    removeSamples: (tx: Database) => Promise<Result>,
  ): Promise<Result> {
    const { holidays, chain } = await this.directory.get();
    const report = { store: { ...store, holidays }, events: [], rejected: [], aliveMs: 0, currentFromMs: Infinity };
    let news: Recorded['news'] = [];
    const result = await this.context.writes.commit(actor, ['samples'], async (tx) => {
      // The feed takes this lock before any other, so neither can wait for the other.
      await queries.lockStores(tx, [store.id]);
      const removed = await removeSamples(tx);
      const days = await queries.deleteDays(tx, store.id, from, to);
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
