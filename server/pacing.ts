import sumBy from 'lodash/sumBy.js';
import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 1;

let sliceStart = 0;

/** Await this at each step of a long loop. Other requests then get their turn after every millisecond of work. */
export function shareTime(): Promise<void> | undefined {
  if (performance.now() - sliceStart < SLICE_MS) return undefined;
  return nextTurn().then(() => void (sliceStart = performance.now()));
}

const ITEMS_PER_STEP = 100;
const BYTES_AT_ONCE = 100_000;

/** `map`, for a list as long as the chain. */
export async function mapSharingTime<Item, Result>(items: Item[], map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) if (results.push(map(item)) % ITEMS_PER_STEP === 0) await shareTime();
  return results;
}

/** `Buffer.concat`, which holds the process for about two milliseconds a megabyte. */
async function joinSharingTime(parts: Buffer[]): Promise<Buffer> {
  const whole = Buffer.allocUnsafe(sumBy(parts, 'length'));
  let filled = 0;
  for (const part of parts) if ((filled += part.copy(whole, filled)) > BYTES_AT_ONCE) await shareTime();
  return whole;
}

/** The bytes of `JSON.stringify`, for an object whose fields may be such lists. */
export async function toJsonSharingTime(body: object): Promise<Buffer> {
  const parts = [Buffer.from('{')];
  const write = (text: string): void => void parts.push(Buffer.from(text));
  for (const [name, value] of Object.entries(body)) {
    if (value === undefined) continue;
    const field = `${parts.length > 1 ? ',' : ''}${JSON.stringify(name)}:`;
    if (!Array.isArray(value) || value.length <= ITEMS_PER_STEP) {
      write(field + JSON.stringify(value));
      continue;
    }
    for (let from = 0; from < value.length; from += ITEMS_PER_STEP) {
      write((from === 0 ? `${field}[` : ',') + JSON.stringify(value.slice(from, from + ITEMS_PER_STEP)).slice(1, -1));
      await shareTime();
    }
    write(']');
  }
  write('}');
  return joinSharingTime(parts);
}
