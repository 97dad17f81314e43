import { DAY_MS, MINUTE_MS } from '#domain/time';
import type { Count, StandingCount } from '../../waits/counts.service.ts';
import { CLOCK_SLACK_MS } from './events.ts';
import { readQueue, type Pace, type Reading } from './minutes.ts';
import { eventTimes } from './queue.ts';
import type { QueueDay } from './queueDay.ts';
import type { Seen } from './watch.ts';

/** With no event, the minutes move on once a minute, however often a sign of life comes. */
export const minuteStartOf = (atMs: number): number => atMs - (atMs % MINUTE_MS);

/** The line when its store was last heard. The count and each turn are this one reading. */
export function readingAt(queue: QueueDay, heardMs: number, pace: Pace, seats: number): Reading {
  const fromMs = minuteStartOf(heardMs);
  // Another process's clock may be a little ahead of this one's.
  const since = eventTimes(queue.tickets, fromMs).filter((time) => time <= heardMs + CLOCK_SLACK_MS);
  return readQueue(queue, Math.max(fromMs, ...since), pace, seats);
}

export function countOf({ waiting, cutting, minutes }: Reading): Pick<Count, 'waiting' | 'cutting' | 'minutes'> {
  return { waiting: waiting.length, cutting, minutes: [minutes.expected, minutes.low, minutes.high] };
}

/** A typed count stands until the next event, or until the line that it counted has ended. */
export function stillStands(
  count: StandingCount,
  { lineEnds }: QueueDay,
  { taken, nowMs }: Seen,
  heardMs: number,
): boolean {
  const { minutes, atMs, typedMs } = count;
  if (minutes || atMs > nowMs + CLOCK_SLACK_MS) return false;
  if (taken.some((event) => event.effect === 'new' && event.atMs >= typedMs - CLOCK_SLACK_MS)) return false;
  return heardMs - typedMs < DAY_MS && !lineEnds.some((endMs) => typedMs < endMs && endMs <= heardMs);
}
