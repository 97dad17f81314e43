import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '#domain/time';
import { Outage } from '../../adapters/outage.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { EntryService } from '../waits/entry.service.ts';
import { LiveService } from '../waits/live.service.ts';
import { lockFreeStores } from './queries.ts';
import { logProblems, recordReports } from './record.service.ts';
import type { Rejected, StoreEvent } from './rules/events.ts';
import type { Outcome, Report } from './rules/update.ts';

const STORES_PER_TRANSACTION = 200;
/** A transaction costs as much as dozens of events, so while requests overlap, each waits this long for company. */
const GATHER_MS = 40;
/** For a store that another transaction holds. It is tried for as long as the database waits for any other lock. */
const HELD = { retryMs: 20, giveUpMs: 5 * SECOND_MS };

/** What a request brings, or a part of it. */
export interface Delivery {
  events: StoreEvent[];
  /** Those that name a store show whether its machine is wrong. */
  rejected: Rejected[];
  alive: StoreRow[];
  nowMs: number;
}

export interface Stored {
  outcomes: [StoreEvent, Outcome][];
  /** Of the stored days that had to be read. */
  bytesRead: number;
}

/** What a delivery brings for one store. */
interface Arrival extends Pick<Delivery, 'events' | 'rejected'> {
  store: StoreRow;
  aliveMs: number;
}

interface Waiter extends Arrival {
  giveUpMs: number;
  resolve(stored: Stored): void;
  reject(error: unknown): void;
}

function arrivalsOf({ events, rejected, alive, nowMs }: Delivery): Arrival[] {
  const byStore = new Map<string, Arrival>();
  function at(store: StoreRow): Arrival {
    if (!byStore.has(store.id)) byStore.set(store.id, { store, events: [], rejected: [], aliveMs: 0 });
    return byStore.get(store.id)!;
  }
  for (const event of events) at(event.store).events.push(event);
  for (const event of rejected) if (event.store) at(event.store).rejected.push(event);
  for (const store of alive) at(store).aliveMs = nowMs;
  return [...byStore.values()];
}

/**
 * Writes the feed, one transaction at a time. Whatever arrives during one goes into the next, so thousands of requests
 * a second cost a few dozen transactions, and never more than one connection.
 */
export class FeedIntake {
  private readonly directory: StoreDirectory;
  private readonly live: LiveService;
  private readonly entry: EntryService;
  /** By store, longest waiting first. */
  private readonly waiting = new Map<string, Waiter[]>();
  private isWriting = false;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
    this.entry = context.use(EntryService);
  }

  /** Resolves once all is committed, with what became of each store's events. */
  async take(delivery: Delivery): Promise<Stored[]> {
    const giveUpMs = performance.now() + HELD.giveUpMs;
    const stored = arrivalsOf(delivery).map(
      (arrival) => new Promise<Stored>((resolve, reject) => this.add({ ...arrival, giveUpMs, resolve, reject })),
    );
    // Until its last store has left this line, a request must count against the queue's limits.
    await Promise.allSettled(stored);
    return Promise.all(stored);
  }

  private add(waiter: Waiter): void {
    const { id } = waiter.store;
    if (!this.waiting.has(id)) this.waiting.set(id, []);
    this.waiting.get(id)!.push(waiter);
    if (!this.isWriting) setImmediate(() => this.writeAll());
    this.isWriting = true;
  }

  private async writeAll(): Promise<void> {
    while (this.waiting.size > 0) {
      const group = new Map([...this.waiting].slice(0, STORES_PER_TRANSACTION));
      for (const id of group.keys()) this.waiting.delete(id);
      await this.write(group).catch((error) => [...group.values()].flat().forEach(({ reject }) => reject(error)));
      if (this.waiting.size > 0 && this.waiting.size < STORES_PER_TRANSACTION) await sleep(GATHER_MS);
    }
    this.isWriting = false;
  }

  /** A store that is held elsewhere is left for a later transaction, so that the others do not wait for it. */
  private async write(group: Map<string, Waiter[]>): Promise<void> {
    const { db, clock, log } = this.context;
    const known = await this.directory.get();
    const { minutesPerCut } = known.chain;
    const { free, outcomes, bytesRead, news } = await db.transaction(async (tx) => {
      const free = await lockFreeStores(tx, [...group.keys()]);
      const arrived = free.map((id) => this.reportOf(known, group.get(id)!));
      return { free, ...(await recordReports(tx, { arrived, minutesPerCut, nowMs: clock.now() })) };
    });
    logProblems(log, news);
    await this.live.reread(free);

    for (const [at, id] of free.entries()) {
      let next = 0;
      for (const { events, resolve } of group.get(id)!)
        resolve({ outcomes: events.map((event) => [event, outcomes[at]![next++]!]), bytesRead: bytesRead[at]! });
      group.delete(id);
    }
    for (const held of [...group.values()].flat()) this.retry(held);
  }

  private reportOf(known: KnownStores, arrivals: Arrival[]): Report {
    const { store } = arrivals.at(-1)!;
    return {
      store: { ...store, holidays: known.holidays },
      events: arrivals.flatMap(({ events }) => events.map(({ event }) => event)),
      rejected: arrivals.flatMap(({ rejected }) => rejected),
      aliveMs: Math.max(...arrivals.map(({ aliveMs }) => aliveMs)),
      currentFromMs: this.live.currentFromMs(known, store),
      stoppedUntilMs: this.entry.stoppedUntilMs(store.id),
    };
  }

  private retry(waiter: Waiter): void {
    if (performance.now() < waiter.giveUpMs) setTimeout(() => this.add(waiter), HELD.retryMs);
    else waiter.reject(new Outage('database', new Error('Another transaction holds the store')));
  }
}
