import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { LiveService } from '../waits/live.service.ts';
import { inWorker } from '../worker/pool.ts';
import * as queries from './queries.ts';
import type { StoreEvent } from './rules/events.ts';
import { daysNeeded, type Outcome, type Report } from './rules/update.ts';

const STORES_PER_TRANSACTION = 500;

type Outcomes = Map<StoreEvent, Outcome>;

interface Recorded {
  /** For each arrival's events. */
  outcomes: Outcome[][];
  show(): void;
}

/** What has come for a store since its last write began. */
interface Arrival {
  store: StoreRow;
  events: StoreEvent[];
  aliveMs: number;
  group: Group;
}

/** The stores of one transaction, and the way to hear that they are stored. */
interface Group {
  arrivals: Arrival[];
  stored: Promise<Outcomes>;
}

/**
 * Writes the feed, one transaction at a time. Whatever arrives during one goes into the next, so thousands of requests
 * a second cost a few statements each hundredth of a second, and never more than one connection.
 */
export class FeedIntake {
  private readonly waiting = new Map<string, Arrival>();
  private readonly inTurn = oneAtATime();
  /** The last in line, until its write begins. */
  private filling?: Group;

  constructor(private readonly context: Context) {}

  /** Resolves once all is committed, with what became of each event. */
  async take(given: {
    events: StoreEvent[];
    alive: StoreRow[];
    nowMs: number;
  }): Promise<(event: StoreEvent) => Outcome> {
    const groups = new Set<Group>();
    const arrivalAt = (store: StoreRow): Arrival => {
      const arrival = this.waiting.get(store.id) ?? this.newArrival(store);
      groups.add(arrival.group);
      return arrival;
    };
    for (const event of given.events) arrivalAt(event.store).events.push(event);
    for (const store of given.alive) arrivalAt(store).aliveMs = given.nowMs;
    const outcomes = await Promise.all([...groups].map(({ stored }) => stored));
    return (event) => outcomes.find((some) => some.has(event))!.get(event)!;
  }

  private newArrival(store: StoreRow): Arrival {
    if (!this.filling || this.filling.arrivals.length === STORES_PER_TRANSACTION) {
      const arrivals: Arrival[] = [];
      this.filling = { arrivals, stored: this.inTurn(() => this.write(arrivals)) };
    }
    const arrival = { store, events: [], aliveMs: 0, group: this.filling };
    arrival.group.arrivals.push(arrival);
    this.waiting.set(store.id, arrival);
    return arrival;
  }

  private async write(arrivals: Arrival[]): Promise<Outcomes> {
    const { use, db, clock } = this.context;
    if (this.filling?.arrivals === arrivals) this.filling = undefined;
    for (const { store } of arrivals) this.waiting.delete(store.id);
    const known = await use(StoreDirectory).get();
    const { outcomes, show } = await db.transaction((tx) => this.record(tx, arrivals, known, clock.now()));
    show();
    return new Map(arrivals.flatMap(({ events }, at) => events.map((event, index) => [event, outcomes[at]![index]!])));
  }

  private async record(tx: Database, arrivals: Arrival[], known: KnownStores, nowMs: number): Promise<Recorded> {
    const live = this.context.use(LiveService);
    const storeIds = arrivals.map(({ store }) => store.id);
    const states = new Map((await queries.lockStores(tx, storeIds)).map((state) => [state.storeId, state]));
    const standing = await live.lock(tx, storeIds);
    const reports = arrivals.map(({ store, events, aliveMs }): Report => ({
      store: { id: store.id, timeZone: store.timeZone, seats: store.seats },
      events: events.map(({ event }) => event),
      aliveMs,
      state: states.get(store.id)!,
      standing: standing.get(store.id),
      currentFromMs: live.currentFromMs(known, store),
    }));
    const wanted = reports.map((report) => ({ storeId: report.store.id, days: daysNeeded(report, nowMs) }));
    const days = await queries.readDays(tx, wanted);
    const effects = await inWorker('applyReports', { reports, days, minutesPerCut: known.chain.minutesPerCut, nowMs });

    for (const [index, { store }] of arrivals.entries()) {
      if (effects.states[index]!.isConnected && !states.get(store.id)!.isConnected)
        await recordAudit(tx, { by: 'feed', at: new Date(nowMs) }, 'feed_connected', { store: store.code });
    }
    await queries.saveStates(tx, effects.states);
    if (effects.days.length > 0) await queries.saveDays(tx, effects.days);
    return {
      outcomes: effects.outcomes,
      show: await live.save(tx, effects.counts, effects.samples, effects.corrections),
    };
  }
}
