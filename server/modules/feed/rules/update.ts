import { randomInt } from 'node:crypto';
import type { StoreRow } from '../../../db/schema/stores.ts';
import type { Correction, Count, Sample, StandingCount } from '../../waits/live.service.ts';
import { midnightOf, storeTimeAt } from '../../waits/rules/slots.ts';
import type { FeedState, NewState, StoredDay } from '../queries.ts';
import { countOf, minuteStartOf, queueDayOf, samplesOf, type FedDay } from './counts.ts';
import type { StoreEvent } from './events.ts';
import { firstPace } from './minutes.ts';
import { applyEvent, type Tickets } from './queue.ts';

/** Far more than any salon cuts. It bounds what one event can cost. */
export const MAX_TICKETS_A_DAY = 3000;

export type Outcomes = Map<StoreEvent, 'new' | 'repeated' | 'day_full'>;

export interface Reported {
  store: StoreRow;
  events: StoreEvent[];
  /** The latest sign of life, or 0. */
  aliveMs: number;
  /** Filled in as the events are applied. */
  outcomes: Outcomes;
}

/** All that must be written for one store. */
export interface Effects {
  connects: boolean;
  state: NewState;
  days: StoredDay[];
  counts: Count[];
  samples: Sample[];
  corrections: Correction[];
}

/** What a store's reports do to it. It names the days that it needs, and is then given their tickets. */
export class StoreUpdate {
  readonly store: StoreRow;
  readonly daysNeeded: Omit<StoredDay, 'tickets'>[];
  private readonly heardMs: number;

  constructor(
    private readonly reported: Reported,
    private readonly state: FeedState,
    private readonly standing: StandingCount | undefined,
    private readonly nowMs: number,
  ) {
    const { store, events, aliveMs } = reported;
    const latestMs = events.reduce((latest, { atMs }) => Math.max(latest, atMs), Math.max(aliveMs, state.heardMs ?? 0));
    this.store = store;
    this.heardMs = Math.min(nowMs, latestMs);
    const onlyRenews = events.length === 0 && standing && minuteStartOf(standing.atMs) === minuteStartOf(this.heardMs);
    const days = onlyRenews ? [] : new Set([storeTimeAt(store, this.heardMs).day, ...events.map(({ day }) => day)]);
    this.daysNeeded = [...days].map((day) => ({ storeId: store.id, day }));
  }

  apply(
    ticketsOf: (storeId: string, day: number) => Tickets,
    minutesPerCut: number,
    isCurrent: (count: Count) => boolean,
  ): Effects {
    const { store, state, standing, heardMs, nowMs } = this;
    const storeId = store.id;
    const days = this.daysNeeded.map(({ day }) => {
      const tickets = ticketsOf(storeId, day);
      const changed = this.addEvents(day, tickets);
      return { storeId, day, tickets, changed, queue: queueDayOf(store, day, tickets) };
    });
    const changedDays = days.filter(({ changed }) => changed);
    const isConnected = state.isConnected || changedDays.length > 0;
    const today = storeTimeAt(store, nowMs).day;
    const isLate = days.some(
      ({ day, changed }) => changed && day < today && storeTimeAt(store, changed[0]).day < today,
    );
    const effects: Effects = {
      connects: isConnected && !state.isConnected,
      state: { storeId, isConnected, heardMs, upkeepMs: isLate ? nowMs : midnightOf(store, today + 1) },
      days: changedDays,
      counts: [],
      samples: [],
      corrections: [],
    };
    if (!isConnected) return effects;
    if (standing && days.length === 0)
      return { ...effects, counts: [{ ...standing, atMs: Math.max(standing.atMs, heardMs) }] };

    // A pace that was stored in an older form waits for the night's learning.
    const pace = state.pace?.shape ? state.pace : firstPace(store.seats, minutesPerCut);
    const heard = { store, atMs: heardMs, pace, days, standing };
    const count = { ...countOf(heard, nowMs), history: isLate ? randomInt(2 ** 31) : (standing?.history ?? 0) };
    // A machine that is left on all night says nothing about waits.
    return { ...effects, counts: [count], ...samplesOf(heard, isCurrent(count) ? count : undefined, nowMs) };
  }

  private addEvents(day: number, tickets: Tickets): FedDay['changed'] {
    const { events, outcomes } = this.reported;
    let [fromMs, toMs] = [Infinity, 0];
    for (const event of events) {
      if (event.day !== day) continue;
      const isFull = tickets.size >= MAX_TICKETS_A_DAY && !tickets.has(event.number);
      const effect = isFull ? 'day_full' : applyEvent(tickets, event);
      outcomes.set(event, effect === 'earlier' ? 'repeated' : effect);
      if (effect === 'new' || effect === 'earlier') fromMs = Math.min(fromMs, event.atMs);
      if (effect === 'new') toMs = Math.max(toMs, event.atMs);
    }
    return fromMs < Infinity ? [fromMs, toMs] : undefined;
  }
}
