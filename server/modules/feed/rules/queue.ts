import type { EventType } from '#domain/api/feed';

/** When each thing happened to a ticket, in milliseconds since 1970. */
export type Ticket = { number: string } & { [Type in EventType]?: number };

export interface TicketEvent {
  number: string;
  type: EventType;
  atMs: number;
}

/** One store's tickets of one date, by number. */
export type Tickets = Map<string, Ticket>;

/** Of two times for one event the earlier stands, so that the order of arrival never matters. */
export function applyEvent(tickets: Tickets, { number, type, atMs }: TicketEvent): 'new' | 'earlier' | 'repeated' {
  const ticket = tickets.get(number) ?? { number };
  const known = ticket[type];
  if (known !== undefined && known <= atMs) return 'repeated';
  ticket[type] = atMs;
  tickets.set(number, ticket);
  return known === undefined ? 'new' : 'earlier';
}

export function eventTimes(tickets: Tickets, fromMs: number): number[] {
  const times: number[] = [];
  const keep = (time = NaN): unknown => time >= fromMs && times.push(time);
  for (const { issued, started, finished, cancelled } of tickets.values()) {
    keep(issued);
    keep(started);
    keep(finished);
    keep(cancelled);
  }
  return times;
}

/** A customer's time in the line. `left` and `started` are Infinity until they happen. */
export interface Stay {
  issued: number;
  left: number;
  /** When it left, or sooner if a later ticket was served, since its holder has then most likely gone. */
  passed: number;
  started: number;
}

export interface Cut {
  started: number;
  /** Infinity while under way, and when the machine did not say. */
  finished: number;
}

/** A day's line in order of issue, and its cuts in order of start. What it says of a time rests on nothing later. */
export interface Timeline {
  stays: Stay[];
  cuts: Cut[];
}

const byNumber = (a: Ticket, b: Ticket): number => a.number.length - b.number.length || (a.number < b.number ? -1 : 1);

/**
 * People who walk away are seldom cancelled, so a ticket stops counting once two later ones have started. One is not
 * enough, since a single ticket served out of turn would empty the line ahead of it.
 */
export function timelineOf(tickets: Tickets): Timeline {
  const all = [...tickets.values()];
  const line = all.filter(({ issued }) => issued !== undefined).sort((a, b) => b.issued! - a.issued! || byNumber(b, a));
  let [firstPassed, secondPassed] = [Infinity, Infinity];
  const stays = line.map(({ issued, started = Infinity, finished = Infinity, cancelled = Infinity }): Stay => {
    // Two machines' clocks may put a start before its issue.
    const served = Math.max(issued!, Math.min(started, finished));
    const left = Math.min(served, cancelled, secondPassed);
    const passed = Math.min(left, firstPassed);
    secondPassed = Math.min(secondPassed, Math.max(firstPassed, served));
    firstPassed = Math.min(firstPassed, served);
    return { issued: issued!, left, passed, started };
  });
  const cuts = all
    .filter(({ started }) => started !== undefined)
    .map(({ started, finished = Infinity, cancelled = Infinity }) => ({
      started: started!,
      finished: Math.max(started!, Math.min(finished, cancelled)),
    }))
    .sort((a, b) => a.started - b.started || (a.finished < b.finished ? -1 : 1));
  return { stays: stays.reverse(), cuts };
}

export function waitingAt({ stays }: Timeline, atMs: number): Stay[] {
  return stays.filter(({ issued, left }) => issued <= atMs && atMs < left);
}
