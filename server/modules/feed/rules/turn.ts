import mapValues from 'lodash/mapValues.js';
import type { Turn } from '#domain/api/tickets';
import type { LiveCount, Minutes } from '#domain/api/waits';
import { MINUTE_MS } from '#domain/time';
import type { Reading } from './minutes.ts';
import type { Ticket } from './queue.ts';

function lessElapsed({ expected, low, high }: Minutes, elapsedMs: number): Minutes {
  const less = (minutes: number): number => Math.max(0, minutes - Math.floor(elapsedMs / MINUTE_MS));
  // Once it is overdue, the end of the range still says that it may be a while.
  return { expected: less(expected), low: less(low), high: less(expected) + high - expected };
}

/** `typed` is what customers see where staff have overruled the machine. No turn may lie behind that line. */
export function turnOf(ticket: Ticket, reading: Reading, nowMs: number, typed?: LiveCount): Turn {
  const place = reading.waiting.findIndex((stay) => stay.ticket === ticket);
  if (place >= 0 && typed?.waiting !== 0) {
    const ahead = Math.min(place, (typed?.waiting ?? Infinity) - 1);
    const own = lessElapsed(reading.minutesBehind(ahead), Math.max(0, nowMs - reading.atMs));
    const minutes = mapValues(own, (value, end) => Math.min(value, typed?.minutes?.[end as keyof Minutes] ?? Infinity));
    return { state: 'waiting', ahead, minutes };
  }
  const { started, finished, cancelled } = ticket;
  const isOver = (finished ?? cancelled) !== undefined || nowMs - (started ?? 0) > reading.longestCutMs;
  const state = (started ?? finished) === undefined ? 'passed' : isOver ? 'done' : 'cutting';
  return { state, ahead: null, minutes: null };
}
