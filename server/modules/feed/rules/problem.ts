import type { FeedProblem } from '#domain/api/feed';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { isOpen, type QueueDay } from './queueDay.ts';
import { isStalled } from './stall.ts';
import { isCurrent, type Seen, type Watch } from './watch.ts';

interface Evidence {
  seen: Seen;
  before: FeedProblem | null;
  watch: Watch;
  /** The day on which the store was last heard. */
  queue: QueueDay;
  heardMs: number;
  cutMinutes: number;
}

/** Why a store's machine cannot be believed, if it cannot. */
export function problemOf({ before, watch, seen, queue, heardMs, cutMinutes }: Evidence): FeedProblem | null {
  const { taken, nowMs } = seen;
  if (watch.fault) return watch.fault;
  const isStuck = isStalled(queue, heardMs, cutMinutes, watch.soundFromMs);
  // A new day's empty line does not show that the machine has been mended.
  if (before === 'no_starts') return isStuck || queue.cuts.length === 0 ? before : null;
  // A machine that is catching up has more starts to send.
  const isCatchingUp =
    taken.some(({ type, effect, isOfLine }) => type === 'started' && effect === 'new' && isOfLine) &&
    !taken.some((event) => isCurrent(event, nowMs));
  const isOfNow = nowMs - heardMs <= LIVE_WAIT_FRESH_MS && isOpen(queue, heardMs);
  return isStuck && isOfNow && !isCatchingUp ? 'no_starts' : null;
}
