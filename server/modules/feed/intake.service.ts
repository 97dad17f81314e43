import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { LiveService } from '../waits/live.service.ts';
import { logProblems, recordReports } from './record.service.ts';
import type { Rejected, StoreEvent } from './rules/events.ts';
import type { Outcome } from './rules/update.ts';

const STORES_PER_TRANSACTION = 500;

type Outcomes = Map<StoreEvent, Outcome>;

/** What has come for a store since its last write began. */
interface Arrival {
  store: StoreRow;
  events: StoreEvent[];
  rejected: Rejected[];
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

  private readonly directory: StoreDirectory;
  private readonly live: LiveService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
  }

  /** Resolves once all is committed, with what became of each event. */
  async take(given: {
    events: StoreEvent[];
    /** Those that name a store show whether its machine is wrong. */
    rejected: Rejected[];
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
    for (const event of given.rejected) if (event.store) arrivalAt(event.store).rejected.push(event);
    for (const store of given.alive) arrivalAt(store).aliveMs = given.nowMs;
    const outcomes = await Promise.all([...groups].map(({ stored }) => stored));
    return (event) => outcomes.find((some) => some.has(event))!.get(event)!;
  }

  private newArrival(store: StoreRow): Arrival {
    if (!this.filling || this.filling.arrivals.length === STORES_PER_TRANSACTION) {
      const arrivals: Arrival[] = [];
      this.filling = { arrivals, stored: this.inTurn(() => this.write(arrivals)) };
    }
    const arrival = { store, events: [], rejected: [], aliveMs: 0, group: this.filling };
    arrival.group.arrivals.push(arrival);
    this.waiting.set(store.id, arrival);
    return arrival;
  }

  private async write(arrivals: Arrival[]): Promise<Outcomes> {
    const { db, clock, log } = this.context;
    if (this.filling?.arrivals === arrivals) this.filling = undefined;
    for (const { store } of arrivals) this.waiting.delete(store.id);
    const known = await this.directory.get();
    const arrived = arrivals.map(({ store, events, rejected, aliveMs }) => ({
      store: { ...store, holidays: known.holidays },
      rejected,
      events: events.map(({ event }) => event),
      aliveMs,
      currentFromMs: this.live.currentFromMs(known, store),
    }));
    const { minutesPerCut } = known.chain;
    const { outcomes, news } = await db.transaction((tx) =>
      recordReports(tx, { arrived, minutesPerCut, nowMs: clock.now() }),
    );
    logProblems(log, news);
    await this.live.reread(arrivals.map(({ store }) => store.id));
    return new Map(arrivals.flatMap(({ events }, at) => events.map((event, index) => [event, outcomes[at]![index]!])));
  }
}
