import type { FeedProblem } from '#domain/api/feed';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import type { DatedEvent } from '../../server/modules/feed/rules/events.ts';

/** An event as a machine states it, and when it reaches the server. */
export interface Sent extends DatedEvent {
  sentMs: number;
}

export interface Fault {
  /** What the server should make of it. */
  problem: FeedProblem | null;
  /** What the machine sends in place of a true event, once the fault has set in. `earlier` is what it sent before. */
  alter(event: Sent, faultMs: number, earlier: Sent[]): Sent[];
  /** For how long it is not heard at all. */
  silentMs?: number;
}

const clockOff =
  (byMs: number): Fault['alter'] =>
  (event) => [{ ...event, atMs: event.atMs + byMs, day: event.day + Math.trunc(byMs / DAY_MS) }];
const without =
  (...types: DatedEvent['type'][]): Fault['alter'] =>
  (event) =>
    types.includes(event.type) ? [] : [event];
const OUTAGE_MS = 2 * HOUR_MS;

/** The ticket of the same place among those that were served before the fault. */
function renumbered(event: Sent, _faultMs: number, earlier: Sent[]): Sent[] {
  const issued = earlier.filter(({ type }) => type === 'issued');
  if (issued.some(({ number }) => number === event.number)) return [event];
  const first = issued[Number(event.number.slice(0, -6)) % issued.length];
  return [{ ...event, number: first?.number ?? event.number }];
}

export const FAULTS = {
  none: { problem: null, alter: (event) => [event] },
  'a clock 12 minutes fast': { problem: null, alter: clockOff(12 * MINUTE_MS) },
  'a clock 5 minutes slow': { problem: null, alter: clockOff(-5 * MINUTE_MS) },
  'times without seconds': {
    problem: null,
    alter: (event) => [{ ...event, atMs: event.atMs - (event.atMs % MINUTE_MS) }],
  },
  'no finishes': { problem: null, alter: without('finished') },
  'two hours without a network': {
    problem: null,
    alter: (event, faultMs) => [{ ...event, sentMs: Math.max(event.sentMs, faultMs + OUTAGE_MS) }],
    silentMs: OUTAGE_MS,
  },
  'a clock an hour fast': { problem: 'clock', alter: clockOff(HOUR_MS) },
  'a clock a day fast': { problem: 'clock', alter: clockOff(DAY_MS) },
  'a clock a day slow': { problem: 'clock', alter: clockOff(-DAY_MS) },
  'a clock a year slow': { problem: 'clock', alter: clockOff(-365 * DAY_MS) },
  'no starts': { problem: 'no_starts', alter: without('started') },
  'nothing but issues': { problem: 'no_starts', alter: without('started', 'finished', 'cancelled') },
  'no issues': { problem: 'no_issues', alter: without('issued') },
  'numbers that begin again': { problem: 'numbers_reused', alter: renumbered },
  'letters in its numbers': { problem: 'rejected', alter: (event) => [{ ...event, number: `N${event.number}` }] },
} satisfies Record<string, Fault>;

/** All that a machine sends of some true events, when a fault sets in at `faultMs`. */
export function sentWith(fault: Fault, faultMs: number, events: DatedEvent[]): Sent[] {
  const all = events.map((event) => ({ ...event, sentMs: event.atMs }));
  const earlier = all.filter(({ atMs }) => atMs < faultMs);
  return [
    ...earlier,
    ...all.filter(({ atMs }) => atMs >= faultMs).flatMap((event) => fault.alter(event, faultMs, earlier)),
  ];
}
