import mapValues from 'lodash/mapValues.js';
import type { Turn } from '#domain/api/tickets';
import type { LiveCount, Minutes } from '#domain/api/waits';
import { MINUTE_MS } from '#domain/time';
import type { Reading } from './minutes.ts';
import type { Ticket } from './queue.ts';

/** All that turns need of a reading. One is kept for each store, and a whole reading is twenty times as large. */
export interface Places extends Pick<Reading, 'atMs' | 'longestCutMs'> {
  /** By the number of people ahead. */
  waits: Minutes[];
  /** The tickets that are not done, by key. `place` is -1 for one that is not in the line. */
  undone: Map<string, { place: number; ticket: Ticket }>;
  /** The keys of the others, each between spaces. */
  done: string;
}

export const ticketKey = (day: number, number: string): string => `${day}-${number}`;

function stateOutOfLine({ started, finished, cancelled }: Ticket, nowMs: number, longestCutMs: number): Turn['state'] {
  if ((started ?? finished) === undefined) return 'passed';
  return (finished ?? cancelled) !== undefined || nowMs - (started ?? 0) > longestCutMs ? 'done' : 'cutting';
}

export function placesOf(tickets: [key: string, Ticket][], reading: Reading): Places {
  const { atMs, longestCutMs, waiting } = reading;
  const line = new Map(waiting.map(({ ticket }, place) => [ticket, place]));
  const [undone, done]: [Places['undone'], string[]] = [new Map(), []];
  for (const [key, ticket] of tickets) {
    const place = line.get(ticket) ?? -1;
    if (place < 0 && stateOutOfLine(ticket, atMs, longestCutMs) === 'done') done.push(key);
    else undone.set(key, { place, ticket });
  }
  const waits = waiting.map((_, ahead) => reading.minutesBehind(ahead));
  return { atMs, longestCutMs, waits, undone, done: ['', ...done, ''].join(' ') };
}

function lessElapsed({ expected, low, high }: Minutes, elapsedMs: number): Minutes {
  const less = (minutes: number): number => Math.max(0, minutes - Math.floor(elapsedMs / MINUTE_MS));
  // Once it is overdue, the end of the range still says that it may be a while.
  return { expected: less(expected), low: less(low), high: less(expected) + high - expected };
}

/**
 * Null for a ticket that the machine has not reported. `typed` is what customers see where staff have overruled the
 * machine, and no turn may lie behind that line.
 */
export function turnOf(key: string, places: Places, nowMs: number, typed?: LiveCount): Turn | null {
  const found = places.undone.get(key);
  if (!found) return places.done.includes(` ${key} `) ? { state: 'done', ahead: null, minutes: null } : null;
  if (found.place < 0 || typed?.waiting === 0)
    return { state: stateOutOfLine(found.ticket, nowMs, places.longestCutMs), ahead: null, minutes: null };

  const ahead = Math.min(found.place, (typed?.waiting ?? Infinity) - 1);
  const own = lessElapsed(places.waits[ahead]!, Math.max(0, nowMs - places.atMs));
  const minutes = mapValues(own, (value, end) => Math.min(value, typed?.minutes?.[end as keyof Minutes] ?? Infinity));
  return { state: 'waiting', ahead, minutes };
}
