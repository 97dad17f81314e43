import { randomInt } from 'node:crypto';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { LiveService, type Correction, type Count, type Sample } from '../waits/live.service.ts';
import { midnightOf, storeTimeAt } from '../waits/rules/slots.ts';
import * as queries from './queries.ts';
import { countOf, samplesOf, type FedDay } from './rules/counts.ts';
import type { StoreEvent } from './rules/events.ts';
import { firstPace } from './rules/minutes.ts';
import { applyEvent } from './rules/queue.ts';

/** Far more than any salon cuts. It bounds what one event can cost. */
export const MAX_TICKETS_A_DAY = 3000;
const STORES_PER_TRANSACTION = 250;

type Outcomes = Map<StoreEvent, 'new' | 'repeated' | 'day_full'>;

/** What has come for a store since its last write began, and who is waiting to hear that it is stored. */
interface Arrival {
  store: StoreRow;
  events: StoreEvent[];
  aliveMs: number;
  stored: Promise<void>;
  settle(outcome: Promise<void>): void;
  outcomes: Outcomes;
}

function apply({ events, outcomes }: Arrival, days: FedDay[]): void {
  for (const event of events) {
    const fed = days.find(({ day }) => day === event.day)!;
    if (fed.tickets.size >= MAX_TICKETS_A_DAY && !fed.tickets.has(event.number)) {
      outcomes.set(event, 'day_full');
      continue;
    }
    const effect = applyEvent(fed.tickets, event);
    outcomes.set(event, effect === 'new' ? 'new' : 'repeated');
    if (effect === 'repeated') continue;
    const [fromMs, toMs] = fed.changed ?? [Infinity, 0];
    fed.changed = [Math.min(fromMs, event.atMs), effect === 'new' ? Math.max(toMs, event.atMs) : toMs];
  }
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
    const work = group.map((arrival) => {
      const { store, events, aliveMs } = arrival;
      const state = states.get(store.id)!;
      const latestMs = events.reduce((latest, event) => Math.max(latest, event.atMs), aliveMs);
      const atMs = Math.min(nowMs, Math.max(state.heardMs ?? 0, latestMs));
      const days = new Set([storeTimeAt(store, atMs).day, ...events.map(({ day }) => day)]);
      return { arrival, state, atMs, days: [...days].map((day) => ({ storeId: store.id, day })) };
    });
    const ticketsOf = await queries.readDays(
      tx,
      work.flatMap(({ days }) => days),
    );

    const [counts, samples, corrections]: [Count[], Sample[], Correction[]] = [[], [], []];
    const [changedDays, newStates]: [queries.StoredDay[], queries.NewState[]] = [[], []];
    for (const { arrival, state, atMs, days: wanted } of work) {
      await shareTime();
      const { store } = arrival;
      const days = wanted.map((day): FedDay & queries.StoredDay => ({ ...day, tickets: ticketsOf(store.id, day.day) }));
      apply(arrival, days);
      const changed = days.filter((day) => day.changed);
      const isConnected = state.isConnected || changed.length > 0;
      const today = storeTimeAt(store, nowMs).day;
      const isLate = changed.some((fed) => fed.day < today && storeTimeAt(store, fed.changed![0]).day < today);
      const upkeepMs = isLate ? nowMs : midnightOf(store, today + 1);
      newStates.push({ storeId: store.id, isConnected, heardMs: atMs, upkeepMs });
      if (!isConnected) continue;
      if (!state.isConnected) {
        await recordAudit(tx, { by: 'feed', at: new Date(nowMs) }, 'feed_connected', { store: store.code });
      }

      const pace = state.pace ?? firstPace(store.seats, known.chain.minutesPerCut);
      const heard = { store, atMs, pace, days, standing: standing.get(store.id) };
      const history = isLate ? randomInt(2 ** 31) : (heard.standing?.history ?? 0);
      const count = { ...countOf(heard, nowMs), history };
      // A machine that is left on all night says nothing about waits.
      const made = samplesOf(heard, live.isCurrent(known, store, count) ? count : undefined, nowMs);
      counts.push(count);
      samples.push(...made.samples);
      corrections.push(...made.corrections);
      changedDays.push(...changed);
    }
    await queries.saveStates(tx, newStates);
    if (changedDays.length > 0) await queries.saveDays(tx, changedDays);
    await live.save(tx, counts, samples, corrections);
    return counts;
  }
}
