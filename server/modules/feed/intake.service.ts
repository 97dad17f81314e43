import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { LiveService, type Correction, type Count, type Sample } from '../waits/live.service.ts';
import * as queries from './queries.ts';
import type { StoreEvent } from './rules/events.ts';
import { StoreUpdate, type Outcomes, type Reported } from './rules/update.ts';

const STORES_PER_TRANSACTION = 250;

type Written = [queries.NewState[], string[], Count[], Sample[], Correction[]];

/** What has come for a store since its last write began, and who is waiting to hear that it is stored. */
interface Arrival extends Reported {
  stored: Promise<void>;
  settle(outcome: Promise<void>): void;
}

/**
 * Writes the feed, one transaction at a time. Whatever arrives during one goes into the next, so thousands of requests
 * a second cost a few statements each hundredth of a second, and never more than one connection.
 */
export class FeedIntake {
  private readonly waiting = new Map<string, Arrival>();
  private isWriting = false;

  constructor(private readonly context: Context) {}

  async take(given: { events: StoreEvent[]; alive: StoreRow[]; nowMs: number }): Promise<Outcomes> {
    const arrivals = new Set<Arrival>();
    const arrivalAt = (store: StoreRow): Arrival => {
      const arrival = this.waiting.get(store.id) ?? this.newArrival(store);
      arrivals.add(arrival);
      return arrival;
    };
    for (const event of given.events) arrivalAt(event.store).events.push(event);
    for (const store of given.alive) arrivalAt(store).aliveMs = given.nowMs;
    if (!this.isWriting) void this.drain();
    await Promise.all([...arrivals].map(({ stored }) => stored));
    return new Map([...arrivals].flatMap(({ outcomes }) => [...outcomes]));
  }

  private newArrival(store: StoreRow): Arrival {
    let settle!: Arrival['settle'];
    const stored = new Promise<void>((resolve) => (settle = resolve));
    const arrival = { store, events: [], aliveMs: 0, stored, settle, outcomes: new Map() };
    this.waiting.set(store.id, arrival);
    return arrival;
  }

  private async drain(): Promise<void> {
    this.isWriting = true;
    while (this.waiting.size > 0) {
      const group = [...this.waiting.values()].slice(0, STORES_PER_TRANSACTION);
      for (const { store } of group) this.waiting.delete(store.id);
      const written = this.write(group);
      for (const { settle } of group) settle(written);
      // Each request hears of a failure through its own promise.
      await written.catch(() => {});
    }
    this.isWriting = false;
  }

  private async write(group: Arrival[]): Promise<void> {
    const { use, db, clock } = this.context;
    const known = await use(StoreDirectory).get();
    const counts = await db.transaction((tx) => this.record(tx, group, known, clock.now()));
    use(LiveService).board.show(counts);
  }

  private async record(tx: Database, group: Arrival[], known: KnownStores, nowMs: number): Promise<Count[]> {
    const live = this.context.use(LiveService);
    const storeIds = group.map(({ store }) => store.id);
    const states = new Map((await queries.lockStores(tx, storeIds)).map((state) => [state.storeId, state]));
    const standing = await live.lock(tx, storeIds);
    const updates = group.map(
      (arrival) => new StoreUpdate(arrival, states.get(arrival.store.id)!, standing.get(arrival.store.id), nowMs),
    );
    const ticketsOf = await queries.readDays(
      tx,
      updates.flatMap((update) => update.daysNeeded),
    );

    const [newStates, days, counts, samples, corrections]: Written = [[], [], [], [], []];
    for (const update of updates) {
      await shareTime();
      const { store } = update;
      const made = update.apply(ticketsOf, known.chain.minutesPerCut, (count) => live.isCurrent(known, store, count));
      newStates.push(made.state);
      days.push(...made.days.map(queries.packDay));
      counts.push(...made.counts);
      samples.push(...made.samples);
      corrections.push(...made.corrections);
      if (made.connects)
        await recordAudit(tx, { by: 'feed', at: new Date(nowMs) }, 'feed_connected', { store: store.code });
    }
    await queries.saveStates(tx, newStates);
    if (days.length > 0) await queries.saveDays(tx, days);
    await live.save(tx, counts, samples, corrections);
    return counts;
  }
}
