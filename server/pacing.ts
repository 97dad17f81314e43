import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 1;

let sliceStart = 0;

/** Await this at each step of a long loop. Other requests then get their turn after every millisecond of work. */
export function shareTime(): Promise<void> | undefined {
  if (performance.now() - sliceStart < SLICE_MS) return undefined;
  return nextTurn().then(() => void (sliceStart = performance.now()));
}
