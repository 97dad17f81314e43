import { MINUTE_MS } from '#domain/time';
import { STALL } from './line.ts';
import type { QueueDay } from './queueDay.ts';

/** How many usual cuts one is allowed to take when no finish is reported. */
const LONG_CUT = 1.5;

/**
 * Whether people have waited far longer than a cut and a break, with nobody started. Only opening hours count, and
 * none before `fromMs`.
 */
export function isStalled(day: QueueDay, atMs: number, cutMinutes: number, fromMs = 0): boolean {
  const hours = day.open.findLast(([opensMs]) => opensMs <= atMs);
  if (!hours) return false;
  const untilMs = Math.min(atMs, hours[1]);
  const { started = 0, finished = 0 } = day.cuts.findLast((cut) => cut.started <= atMs) ?? {};
  const workedMs = Math.min(finished, started + LONG_CUT * cutMinutes * MINUTE_MS);
  if (untilMs - Math.max(fromMs, hours[0], workedMs) <= STALL.ms) return false;
  // A ticket that was finished without a start is among them, since that is what such a machine sends.
  const kept = day.stays
    .slice(day.calls.findLast((call) => call.atMs <= atMs)?.place)
    .filter((stay) => untilMs - stay.issued > STALL.ms && Math.min(stay.started, stay.dropped) > untilMs);
  return kept.length >= STALL.people;
}
