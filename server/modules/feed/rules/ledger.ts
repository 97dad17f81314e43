import memoize from 'lodash/memoize.js';
import type { DatedEvent } from './events.ts';
import { applyEvent, type Effect, type Tickets } from './queue.ts';
import { queueDayOf, type QueueDay, type StoreHours } from './queueDay.ts';
import { unpack, type StoredDay } from './storedDay.ts';

/** Far more than any salon cuts. It bounds what one event can cost. */
export const MAX_TICKETS_A_DAY = 3000;

/** A store's tickets of some dates, and what events do to them. */
export class Ledger {
  /** For each date whose tickets have changed, the earliest time that was added. */
  readonly changedFrom = new Map<number, number>();

  constructor(
    private readonly store: StoreHours,
    private readonly stored: StoredDay[],
  ) {}

  readonly ticketsOn = memoize((day: number): Tickets =>
    unpack(this.stored.find((one) => one.day === day) ?? { day, json: null }),
  );

  /** Ask only once the events have been added. */
  readonly queueOn = memoize((day: number): QueueDay => queueDayOf(this.store, day, this.ticketsOn));

  add(event: DatedEvent): Effect | 'day_full' {
    const { day, number, atMs } = event;
    const tickets = this.ticketsOn(day);
    if (tickets.size >= MAX_TICKETS_A_DAY && !tickets.has(number)) return 'day_full';
    const effect = applyEvent(tickets, event);
    if (effect === 'new' || effect === 'earlier')
      this.changedFrom.set(day, Math.min(atMs, this.changedFrom.get(day) ?? Infinity));
    return effect;
  }
}
