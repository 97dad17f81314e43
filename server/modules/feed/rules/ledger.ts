import memoize from 'lodash/memoize.js';
import { storeTimeAt } from '../../../storeTime.ts';
import { keyOf, type DatedEvent, type Rejected } from './events.ts';
import { applyEvent, eventTimes, type Effect, type Tickets } from './queue.ts';
import { daysAround, isOpen, queueDayOf, type QueueDay, type StoreHours } from './queueDay.ts';
import { unpack, type StoredDay } from './storedDay.ts';
import type { Seen } from './watch.ts';

/** Far more than any salon cuts. It bounds what one event can cost. */
export const MAX_TICKETS_A_DAY = 3000;

export type Outcome = 'new' | 'repeated' | 'day_full';

/** A store's tickets of some dates, and what events do to them. */
export class Ledger {
  /** For each date whose tickets have changed, the earliest time that they now tell differently. */
  readonly changedFrom = new Map<number, number>();

  constructor(
    private readonly store: StoreHours,
    private readonly stored: StoredDay[],
  ) {}

  readonly ticketsOn = memoize((day: number): Tickets =>
    unpack(this.stored.find((one) => one.day === day) ?? { day, json: null }),
  );

  /** Ask only once the events have been taken. */
  readonly queueOn = memoize((day: number): QueueDay => queueDayOf(this.store, day, this.ticketsOn));

  /** Gives what became of each event, and all that they show of the machine. */
  take(
    { events, rejected }: { events: DatedEvent[]; rejected: Rejected[] },
    nowMs: number,
  ): { outcomes: Outcome[]; seen: Seen } {
    const today = storeTimeAt(this.store, nowMs).day;
    const [dates, effects] = [daysAround(this.store, today), events.map((event) => this.add(event))];
    const queue = this.queueOn(today);
    const issuedMs = queue.stays.at(-1)?.issued ?? 0;
    const seen: Seen = { nowMs, issuedMs, isOpen: isOpen(queue, nowMs), taken: [], rejected: [...rejected] };
    const outcomes = effects.map((effect, index): Outcome => {
      const event = events[index]!;
      const isOfLine = dates.includes(event.day) && this.ticketsOn(event.day).get(event.number)?.issued !== undefined;
      if (effect === 'day_full') seen.rejected.push({ code: effect, key: keyOf(event) });
      else seen.taken.push({ ...event, effect, isOfLine });
      return effect === 'new' || effect === 'day_full' ? effect : 'repeated';
    });
    return { outcomes, seen };
  }

  private add(event: DatedEvent): Effect | 'day_full' {
    const { day, number, type, atMs } = event;
    const tickets = this.ticketsOn(day);
    if (tickets.size >= MAX_TICKETS_A_DAY && !tickets.has(number)) return 'day_full';
    const effect = applyEvent(tickets, event);
    if (effect === 'new' || effect === 'earlier') {
      // Without its issue a ticket's other events meant something else, even those that are stamped before it.
      const times = type === 'issued' ? eventTimes([tickets.get(number)!], 0) : [atMs];
      this.changedFrom.set(day, Math.min(...times, this.changedFrom.get(day) ?? Infinity));
    }
    return effect;
  }
}
