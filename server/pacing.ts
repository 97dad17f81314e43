import clamp from 'lodash/clamp.js';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** On a busy process a millisecond in each turn would starve the work, so it gets a share of what the others took. */
const SLICE = { leastMs: 1, mostMs: 10, share: 0.5 };

let sliceEnd = 0;

/** Await this at each step of a long loop. Other requests then get their turn after every few milliseconds of work. */
export function shareTime(): Promise<void> | undefined {
  const pausedMs = performance.now();
  if (pausedMs < sliceEnd) return undefined;
  return nextTurn().then(() => {
    const nowMs = performance.now();
    sliceEnd = nowMs + clamp(SLICE.share * (nowMs - pausedMs), SLICE.leastMs, SLICE.mostMs);
  });
}

const ITEMS_PER_STEP = 100;

/** `map`, for a list as long as the chain. */
export async function mapSharingTime<Item, Result>(items: Item[], map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) if (results.push(map(item)) % ITEMS_PER_STEP === 0) await shareTime();
  return results;
}
