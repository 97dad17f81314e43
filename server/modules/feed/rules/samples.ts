import partition from 'lodash/partition.js';
import reject from 'lodash/reject.js';
import type { FeedProblem } from '#domain/api/feed';
import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import { SLOTS_PER_DAY, storeTimeAt } from '../../../storeTime.ts';
import type { Correction, Count, Sample } from '../../waits/counts.service.ts';
import type { Ledger } from './ledger.ts';
import { lineAt } from './line.ts';
import { peaksOf } from './peaks.ts';
import { eventTimes } from './queue.ts';
import { daysAround, daysTouched, type QueueDay, type StoreHours } from './queueDay.ts';
import { isStalled, lacksIssues } from './stall.ts';

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

type Store = StoreHours & { id: string };

export interface ChangedSamples {
  samples: Sample[];
  corrections: Correction[];
}

interface Change {
  store: Store;
  day: number;
  queue: QueueDay;
  /** The earliest time that was added. */
  fromMs: number;
  nowMs: number;
  /** No sample is written of a time after this. */
  untilMs: number;
  cutMinutes: number;
}

/**
 * The samples of a day that new events change. A half hour with events has the count after its last. One without has a
 * sample only if a sign of life made it, so it is merely corrected. One in which the machine turns out to have been
 * leaving events out loses its sample, since it would have got none had all of them come together.
 */
function samplesOf({ store, day, queue, fromMs, nowMs, untilMs, cutMinutes }: Change): ChangedSamples {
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
  const peaks = peaksOf(queue, fromMs - SLOT_MS, (atMs) => {
    const at = storeTimeAt(store, atMs);
    return (at.day - day) * SLOTS_PER_DAY + at.slot;
  });
  for (let slot = first.day < day ? 0 : first.slot; slot <= lastSlot; slot++) {
    const endedMs = queue.lineEnds.findLast((endMs) => endMs <= queue.midnightMs + slot * SLOT_MS) ?? 0;
    asOfMs = lastIn[slot] ?? Math.max(asOfMs, endedMs);
    const halfHour = { storeId: store.id, day, slot };
    const lacksEvents = isStalled(queue, asOfMs, cutMinutes) || lacksIssues(queue, asOfMs);
    if (lacksEvents) changed.corrections.push({ ...halfHour, waiting: null });
    if (lacksEvents || asOfMs > untilMs) continue;
    const sample = { ...halfHour, waiting: lineAt(queue, asOfMs).waiting.length };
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

interface Belief {
  problem: FeedProblem | null;
  /** The time of the last count before the problem. */
  countedMs: number;
  /** Samples from this time on were held back by a problem that has just ended. */
  heldFromMs?: number;
  cutMinutes: number;
}

/** A wrong machine's counts are no samples. Where it lacks some events, late ones still make good the time before that. */
export function changedSamples(store: Store, ledger: Ledger, belief: Belief, nowMs: number): ChangedSamples {
  const [{ problem, countedMs, heldFromMs, cutMinutes }, today] = [belief, storeTimeAt(store, nowMs).day];
  const changedFrom = new Map(ledger.changedFrom);
  if (heldFromMs) {
    const { day } = storeTimeAt(store, heldFromMs);
    changedFrom.set(day, Math.min(heldFromMs, changedFrom.get(day) ?? Infinity));
  }
  const days = problem === 'clock' ? [] : daysTouched(store, changedFrom.keys(), today);
  const byDay = days.map((day) => {
    const queue = ledger.queueOn(day);
    const fromMs = Math.min(...daysAround(store, day).map((date) => changedFrom.get(date) ?? nowMs));
    const lastMs = { no_starts: queue.cuts.at(-1)?.started, no_issues: queue.stays.at(-1)?.issued };
    const workedMs = problem === 'no_starts' || problem === 'no_issues' ? Math.max(lastMs[problem] ?? 0, countedMs) : 0;
    const untilMs = problem && day === today ? workedMs : Infinity;
    return samplesOf({ store, day, queue, fromMs, nowMs, untilMs, cutMinutes });
  });
  return { samples: byDay.flatMap((one) => one.samples), corrections: byDay.flatMap((one) => one.corrections) };
}

/** With a count as the sample of its half hour. */
export function withCount(
  { samples, corrections }: ChangedSamples,
  store: Store,
  count: Pick<Count, 'waiting' | 'atMs' | 'minutes'>,
): ChangedSamples {
  const { waiting, atMs, minutes } = count;
  const { day, slot, minute } = storeTimeAt(store, atMs);
  const [[own], others] = partition(samples, { day, slot });
  const sample = {
    ...own,
    storeId: store.id,
    day,
    slot,
    waiting,
    atMs,
    isFed: minutes !== null,
    renewals: 1 << minute,
  };
  return { samples: [...others, sample], corrections: reject(corrections, { day, slot }) };
}
