import type { FeedProblem } from './api/feed.ts';
import { isStale } from './liveWait.ts';
import { LOWEST_SMILE_TENTHS } from './satisfaction.ts';

/** Why head office should look at a store, the most pressing first. */
export const CONCERNS = ['wrongMachine', 'silentMachine', 'stopped', 'staleCount', 'lowScore'] as const;
export type Concern = (typeof CONCERNS)[number];

interface Machine {
  isOpen: boolean;
  /** Null at an unconnected store. */
  feedHeardAt: string | null;
  feedProblem: FeedProblem | null;
}

/** A closed store's machine may be switched off, so only an open one's can be silent. */
export function machineConcern(
  { isOpen, feedHeardAt, feedProblem }: Machine,
  nowMs: number,
): 'wrongMachine' | 'silentMachine' | null {
  if (feedProblem) return 'wrongMachine';
  return isOpen && feedHeardAt && isStale(feedHeardAt, nowMs) ? 'silentMachine' : null;
}

interface StoreState extends Machine {
  /** A store that has only just opened is not yet late with its first count. */
  hasJustOpened: boolean;
  isStopped: boolean;
  /** Of the latest count since opening. */
  countedAt: string | null;
  score: number | null;
}

export function concernsOf(store: StoreState, nowMs: number): Concern[] {
  const { isOpen, hasJustOpened, isStopped, countedAt, score } = store;
  const machine = machineConcern(store, nowMs);
  const holds: Record<Concern, boolean> = {
    wrongMachine: machine === 'wrongMachine',
    silentMachine: machine === 'silentMachine',
    stopped: isStopped,
    staleCount: isOpen && !isStopped && (countedAt ? isStale(countedAt, nowMs) : !hasJustOpened),
    lowScore: score !== null && score < LOWEST_SMILE_TENTHS / 10,
  };
  return CONCERNS.filter((concern) => holds[concern]);
}
