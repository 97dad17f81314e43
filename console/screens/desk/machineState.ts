import type { FeedProblem } from '#domain/api/feed';
import type { DeskView } from '#domain/api/waits';
import { MINUTE_MS } from '#domain/time';
import type { Seen } from './customerView';

/** Machines report every minute. Staff are told well before the count goes stale, which is when Overview names it. */
const SILENT_MS = 3 * MINUTE_MS;

/** Only while it `counts` do the count and the stylists come from the machine. */
export type MachineState = 'counts' | 'overridden' | 'silent' | 'resting' | FeedProblem;

export function machineStateOf(feed: NonNullable<DeskView['feed']>, seen: Seen, now: number): MachineState {
  if (feed.problem) return feed.problem;
  const isHeard = now - Date.parse(feed.lastHeardAt) <= SILENT_MS;
  if (isHeard) return feed.isOverridden ? 'overridden' : 'counts';
  // It is switched off when the day is over.
  return seen === 'closed' || seen === 'ended' ? 'resting' : 'silent';
}
