import type { EventType } from '#domain/api/feed';
import { MINUTE_MS } from '#domain/time';

/** How far ahead of the server's clock a machine's may be. Such an event is taken as now. */
export const AHEAD_MS = 15 * MINUTE_MS;

/** When each thing happened to a ticket, in milliseconds since 1970. */
export type Ticket = {
  number: string;
  /** When the machine said that it was issued, if that was ahead of the server. */
  stamped?: number;
} & { [Type in EventType]?: number };

export interface TicketEvent {
  number: string;
  type: EventType;
  atMs: number;
  /** By how much the machine's own time for it was later. */
  aheadMs?: number;
}

/** One store's tickets of one date, by number. */
export type Tickets = Map<string, Ticket>;

/** `later` is a known event with another time, and `reused` the issue of a ticket that had been served by then. */
export type Effect = 'new' | 'earlier' | 'repeated' | 'later' | 'reused';

/** Of two times for one event the earlier stands, so that the order of arrival never matters. */
export function applyEvent(tickets: Tickets, { number, type, atMs, aheadMs = 0 }: TicketEvent): Effect {
  const ticket = tickets.get(number) ?? { number };
  const known = ticket[type];
  if (known !== undefined && known <= atMs) {
    const servedMs = ticket.started ?? ticket.finished ?? Infinity;
    if (type === 'issued' && atMs >= servedMs && atMs + aheadMs > (ticket.stamped ?? known)) return 'reused';
    return atMs > known + AHEAD_MS ? 'later' : 'repeated';
  }
  ticket[type] = atMs;
  if (type === 'issued' && aheadMs > 0) ticket.stamped = atMs + aheadMs;
  tickets.set(number, ticket);
  return known === undefined ? 'new' : 'earlier';
}

export function eventTimes(tickets: Ticket[], fromMs: number): number[] {
  const times: number[] = [];
  const keep = (time = NaN): unknown => time >= fromMs && times.push(time);
  for (const { issued, started, finished, cancelled } of tickets) {
    keep(issued);
    keep(started);
    keep(finished);
    keep(cancelled);
  }
  return times;
}
