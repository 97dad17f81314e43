import type { FeedBatch, FeedReceipt, RejectionCode } from '#domain/api/feed';
import type { Barcode } from '#domain/barcode';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import { dropFedEstimates } from '../waits/counts.service.ts';
import { LiveService } from '../waits/live.service.ts';
import { FeedIntake } from './intake.service.ts';
import type { FeedCaller } from './keys.service.ts';
import * as queries from './queries.ts';
import { checkEvent, type StoreFinder } from './rules/events.ts';

const isTaken = <Item extends object>(item: Item | RejectionCode): item is Item => typeof item !== 'string';

const rejectionsIn = (outcomes: (object | string)[]): FeedReceipt['rejected'] =>
  outcomes.flatMap((code, index) => (typeof code === 'string' ? { index, code: code as RejectionCode } : []));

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
    const events = checked.filter(isTaken);
    const outcomeOf = await this.intake.take({ events, alive: alive.filter(isTaken), nowMs });

    const rejectedAlive = rejectionsIn(alive);
    return {
      accepted: events.filter((event) => outcomeOf(event) === 'new').length,
      repeated: events.filter((event) => outcomeOf(event) === 'repeated').length,
      rejected: rejectionsIn(checked.map((it) => (isTaken(it) && outcomeOf(it) === 'day_full' ? 'day_full' : it))),
      ...(rejectedAlive.length > 0 && { rejectedAlive }),
    };
  }

  /** At a connected store, a ticket is genuine if it was issued and not cancelled. */
  async checkTicket(
    storeId: string,
    { date, number }: Barcode,
    db: Database = this.context.db,
  ): Promise<'unconnected' | 'genuine' | 'unknown'> {
    const tickets = await queries.connectedTickets(db, storeId, date);
    if (!tickets) return 'unconnected';
    const ticket = tickets.get(number);
    return ticket?.issued !== undefined && ticket.cancelled === undefined ? 'genuine' : 'unknown';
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
}
