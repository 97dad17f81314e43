import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 1;

let sliceStart = 0;

/** Await this at each step of a long loop. Other requests then get their turn after every millisecond of work. */
export function shareTime(): Promise<void> | undefined {
  if (performance.now() - sliceStart < SLICE_MS) return undefined;
  return nextTurn().then(() => void (sliceStart = performance.now()));
}

const ITEMS_PER_STEP = 100;

/** `map`, for a list as long as the chain. */
export async function mapSharingTime<Item, Result>(items: Item[], map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) if (results.push(map(item)) % ITEMS_PER_STEP === 0) await shareTime();
  return results;
}
