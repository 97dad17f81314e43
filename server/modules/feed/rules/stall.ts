import { MINUTE_MS } from '#domain/time';
import { STALL } from './line.ts';
import type { QueueDay } from './queueDay.ts';

/** How many usual cuts one is allowed to take when no finish is reported. */
const LONG_CUT = 1.5;
/** So many at the end of a line may all have walked away. */
const MAY_HAVE_LEFT = 4;
/** By then, an event that was only overtaken by its ticket's next one has come. */
const OVERTAKEN_MS = 10 * MINUTE_MS;

/** Whether enough of these events, each of which lacks the one before it, fell between the two times. */
function areOrphans(times: (number | undefined)[], afterMs: number, atMs: number): boolean {
  const run = times.filter((time): time is number => time !== undefined && afterMs < time && time <= atMs);
  return run.length >= STALL.people && atMs - Math.min(...run) > OVERTAKEN_MS;
}

/**
 * Whether nobody is started, though cuts go on finishing or people have waited far longer than a cut and a break. Only
 * opening hours count, and no ticket from before `fromMs`.
 */
export function isStalled(day: QueueDay, atMs: number, cutMinutes: number, fromMs = 0): boolean {
  const hours = day.open.findLast(([opensMs]) => opensMs <= atMs);
  if (!hours) return false;
  const untilMs = Math.min(atMs, hours[1]);
  const { started = 0, finished = 0 } = day.cuts.findLast((cut) => cut.started <= atMs) ?? {};
  const unstarted = day.stays
    .slice(day.calls.findLast((call) => call.atMs <= atMs)?.place)
    .filter((stay) => stay.issued >= fromMs && Math.min(stay.started, stay.dropped) > untilMs);
  const finishes = unstarted.map(({ ticket }) => ticket.finished);
  if (areOrphans(finishes, started, untilMs)) return true;

  const workedMs = Math.min(finished, started + LONG_CUT * cutMinutes * MINUTE_MS);
  const limitMs = started ? STALL.ms : STALL.beforeFirstCutMs;
  if (untilMs - Math.max(hours[0], workedMs) <= limitMs) return false;
  const kept = unstarted.filter(({ issued }) => untilMs - issued > limitMs);
  // Someone who comes to an idle stylist has no reason to leave.
  return kept.length > MAY_HAVE_LEFT || (kept.length >= STALL.people && kept.at(-1)!.issued >= workedMs);
}

/** Whether cuts go on starting, of tickets that were never issued, while no ticket is. */
export function lacksIssues({ tickets, stays }: QueueDay, atMs: number): boolean {
  const starts = tickets.filter(({ issued }) => issued === undefined).map(({ started }) => started);
  return areOrphans(starts, stays.findLast(({ issued }) => issued <= atMs)?.issued ?? 0, atMs);
}
