import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import { SLOTS_PER_DAY, storeTimeAt } from '../../../storeTime.ts';
import type { Correction, Sample } from '../../waits/counts.service.ts';
import { lineAt } from './line.ts';
import { eventTimes } from './queue.ts';
import type { QueueDay } from './queueDay.ts';

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export interface ChangedSamples {
  samples: Sample[];
  corrections: Correction[];
}

interface Change {
  store: { id: string; timeZone: string };
  day: number;
  queue: QueueDay;
  /** The earliest time that was added. */
  fromMs: number;
  nowMs: number;
  isBelieved(atMs: number): boolean;
}

/** Each half hour's highest count from `firstSlot` on. A line is at its longest just after a ticket is issued. */
function peaksOf({ store, day, queue, fromMs }: Change, firstSlot: number): number[] {
  const peaks: number[] = [];
  for (const { issued } of queue.stays) {
    if (issued < fromMs - SLOT_MS) continue;
    const at = storeTimeAt(store, issued);
    if (at.day !== day || at.slot < firstSlot) continue;
    peaks[at.slot] = Math.max(peaks[at.slot] ?? 0, lineAt(queue, issued).waiting.length);
  }
  return peaks;
}

/**
 * The samples of a day that new events change. A half hour with events has the count after its last. One without has a
 * sample only if a sign of life made it, so it is merely corrected.
 */
export function samplesOf(change: Change): ChangedSamples {
  const { store, day, queue, fromMs, nowMs, isBelieved } = change;
  const changed: ChangedSamples = { samples: [], corrections: [] };
  const [first, now] = [storeTimeAt(store, fromMs), storeTimeAt(store, nowMs)];
  if (first.day > day) return changed;
  const lastIn: number[] = [];
  for (const time of eventTimes(queue.tickets, fromMs - SLOT_MS)) {
    const at = storeTimeAt(store, time);
    if (at.day === day) lastIn[at.slot] = Math.max(time, lastIn[at.slot] ?? 0);
  }
  const lastSlot = Math.max(lastIn.length - 1, day < now.day ? SLOTS_PER_DAY - 1 : now.slot);
  let asOfMs = Math.max(fromMs, first.day < day ? queue.midnightMs - 1 : 0);
  const firstSlot = first.day < day ? 0 : first.slot;
  const peaks = peaksOf(change, firstSlot);
  for (let slot = firstSlot; slot <= lastSlot; slot++) {
    const endedMs = queue.lineEnds.findLast((endMs) => endMs <= queue.midnightMs + slot * SLOT_MS) ?? 0;
    asOfMs = lastIn[slot] ?? Math.max(asOfMs, endedMs);
    if (!isBelieved(asOfMs)) continue;
    const sample = { storeId: store.id, day, slot, waiting: lineAt(queue, asOfMs).waiting.length };
    if (slot in lastIn)
      changed.samples.push({
        ...sample,
        atMs: Math.min(asOfMs, nowMs),
        isFed: true,
        renewals: 0,
        peak: peaks[slot] ?? 0,
      });
    else changed.corrections.push(sample);
  }
  return changed;
}
