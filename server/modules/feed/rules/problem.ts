import type { FeedProblem } from '#domain/api/feed';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { STALL } from './line.ts';
import { isOpen, type QueueDay } from './queueDay.ts';
import { isStalled, lacksIssues } from './stall.ts';
import { isCurrent, type Seen, type Watch } from './watch.ts';

interface Evidence {
  seen: Seen;
  before: FeedProblem | null;
  watch: Watch;
  /** The day on which the store was last heard. */
  queue: QueueDay;
  heardMs: number;
  cutMinutes: number;
  stoppedUntilMs: number;
}

/** A problem that began on this day rests on its tickets, which may only have come out of order. */
export const isDoubtedOn = ({ midnightMs }: QueueDay, { doubtedMs = 0 }: Watch): boolean => doubtedMs >= midnightMs;

/** Why a store's machine cannot be believed, if it cannot. */
export function problemOf(evidence: Evidence): FeedProblem | null {
  const { before, watch, seen, queue, heardMs, cutMinutes, stoppedUntilMs } = evidence;
  const { taken, nowMs } = seen;
  if (watch.fault) return watch.fault;
  const isStuckFrom = (fromMs: number): boolean =>
    isStalled(queue, heardMs, cutMinutes, Math.max(fromMs, watch.soundFromMs ?? 0));
  // A new day's empty line does not show that the machine has been mended.
  const hasYetToStart = queue.cuts.length === 0 && !isDoubtedOn(queue, watch);
  if (before === 'no_starts') return isStuckFrom(0) || hasYetToStart ? before : null;
  if (before === 'no_issues') return lacksIssues(queue, heardMs) || queue.stays.length === 0 ? before : null;
  // A machine that is catching up has more starts to send.
  const isCatchingUp =
    taken.some(({ type, effect, isOfLine }) => type === 'started' && effect === 'new' && isOfLine) &&
    !taken.some((event) => isCurrent(event, nowMs));
  const isOfNow = nowMs - heardMs <= LIVE_WAIT_FRESH_MS && isOpen(queue, heardMs);
  if (!isOfNow) return null;
  // For a while after a fault, those whose tickets it lost are still being served.
  if (lacksIssues(queue, heardMs) && heardMs - (watch.soundFromMs ?? 0) > STALL.ms) return 'no_issues';
  // Those who were in line when entry was stopped may have been sent home.
  return isStuckFrom(stoppedUntilMs) && !isCatchingUp ? 'no_starts' : null;
}
