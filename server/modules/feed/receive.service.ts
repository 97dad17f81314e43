import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import type { FeedBatch, FeedReceipt, RejectionCode } from '#domain/api/feed';
import type { Context } from '../../context.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { FeedIntake, type Delivery } from './intake.service.ts';
import type { FeedCaller } from './keys.service.ts';
import { FeedQueue, type Overload, type Step } from './queue.service.ts';
import { checkEvent, type Rejected, type StoreEvent, type StoreFinder } from './rules/events.ts';
import type { Outcome } from './rules/update.ts';

const DATES_PER_WRITE = 2;
const BYTES_AN_EVENT = 100;

/** What this process's feed has waiting now, and what it has turned away since it started. */
export interface FeedLoad {
  /** In the entries of `QUEUE_LIMITS`. */
  queued: number;
  refusedRequests: Record<Overload, number>;
  rejectedEvents: Partial<Record<RejectionCode, number>>;
}

const isTaken = (checked: StoreEvent | Rejected): checked is StoreEvent => 'event' in checked;

const rejectionsIn = (codes: (RejectionCode | false)[]): FeedReceipt['rejected'] =>
  codes.flatMap((code, index) => (code ? { index, code } : []));

/**
 * A write costs as much as the dates that it touches hold, and other stores wait for it. So older dates go first, a few
 * at a time. Today's and yesterday's stay together, with whatever else came.
 */
function inWrites(delivery: Delivery): Delivery[] {
  const latest = Math.max(...delivery.events.map(({ event }) => event.day));
  const byAge = groupBy(delivery.events, ({ event }) => Math.floor((latest - event.day) / DATES_PER_WRITE));
  const [newest = [], ...older] = Object.values(byAge);
  return [
    ...older.reverse().map((events) => ({ ...delivery, events, rejected: [], alive: [] })),
    { ...delivery, events: newest },
  ];
}

/** Takes a ticket machine's batch. */
export class FeedReceiver {
  private readonly directory: StoreDirectory;
  private readonly queue: FeedQueue;
  private readonly intake: FeedIntake;
  private readonly rejectedEvents: FeedLoad['rejectedEvents'] = {};

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.queue = context.use(FeedQueue);
    this.intake = context.use(FeedIntake);
  }

  /** Resolves once the events are committed. */
  async receive(caller: FeedCaller, { events, alive }: FeedBatch): Promise<FeedReceipt> {
    const size = (events?.length ?? 0) + (alive?.length ?? 0);
    const receipt = await this.queue.run(caller, size, (step) => this.store(caller, events ?? [], alive ?? [], step));
    for (const { code } of receipt.rejected) this.rejectedEvents[code] = (this.rejectedEvents[code] ?? 0) + 1;
    return receipt;
  }

  load(): FeedLoad {
    return { queued: this.queue.entries, refusedRequests: this.queue.refused, rejectedEvents: this.rejectedEvents };
  }

  private async store(caller: FeedCaller, given: unknown[], codes: unknown[], step: Step): Promise<FeedReceipt> {
    const { byCode } = await this.directory.get();
    const { storeId } = caller;
    const own = storeId === null ? undefined : await this.directory.store(storeId);
    const find: StoreFinder = (code) => {
      const plain = code.trim().toUpperCase();
      if (own) return own.code.toUpperCase() === plain ? own : 'wrong_store';
      return byCode.get(plain) ?? 'unknown_store';
    };
    const nowMs = this.context.clock.now();
    const checked = given.map((event) => checkEvent(event, find, nowMs));
    const alive = codes.map((code) => (typeof code === 'string' ? find(code) : 'invalid_event'));
    const [events, bad] = partition(checked, isTaken);
    const working = alive.filter((store) => typeof store !== 'string');
    // An event that names no store is still a sign against the only one that can have sent it.
    const sender = own ?? (alive.length === 1 ? working[0] : undefined);
    const rejected = bad.map((event) => ({ store: sender, ...event }));

    const outcomes = new Map<StoreEvent, Outcome>();
    for (const part of inWrites({ events, rejected, alive: working, nowMs })) {
      await step(async () => {
        const stored = await this.intake.take(part);
        for (const [event, outcome] of stored.flatMap((one) => one.outcomes)) outcomes.set(event, outcome);
        return sumBy(stored, 'bytesRead') + (part.events.length + part.rejected.length + codes.length) * BYTES_AN_EVENT;
      });
    }

    const rejectedAlive = rejectionsIn(alive.map((store) => typeof store === 'string' && store));
    return {
      accepted: events.filter((event) => outcomes.get(event) === 'new').length,
      repeated: events.filter((event) => outcomes.get(event) === 'repeated').length,
      rejected: rejectionsIn(
        checked.map((it) => (isTaken(it) ? outcomes.get(it) === 'day_full' && 'day_full' : it.code)),
      ),
      ...(rejectedAlive.length > 0 && { rejectedAlive }),
    };
  }
}
