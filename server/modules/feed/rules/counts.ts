import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../../../db/schema/stores.ts';
import { midnightOf, SLOTS_PER_DAY, storeTimeAt } from '../../../storeTime.ts';
import type { Correction, Count, Sample, StandingCount } from '../../waits/counts.service.ts';
import { CLOCK_SLACK_MS } from './events.ts';
import { readQueue, type Pace } from './minutes.ts';
import type { QueueDay } from './chairs.ts';
import { eventTimes, timelineOf, waitingAt, type Tickets } from './queue.ts';

export type FedStore = Pick<StoreRow, 'id' | 'timeZone' | 'seats'>;

export function queueDayOf(store: { timeZone: string }, day: number, tickets: Tickets): QueueDay {
  const { stays, cuts } = timelineOf(tickets);
  return { stays, cuts, midnightMs: midnightOf(store, day) };
}

/** With no event, the minutes move on once a minute, however often a sign of life comes. */
export const minuteStartOf = (atMs: number): number => atMs - (atMs % MINUTE_MS);

/** One store's day, and what a batch did to it. */
export interface FedDay {
  day: number;
  tickets: Tickets;
  /** The earliest and latest times that the batch added. */
  changed?: [fromMs: number, toMs: number];
}

/** What a store's feed, and its desk, have said. */
export interface Heard {
  store: FedStore;
  atMs: number;
  pace: Pace;
  /** It includes the day of `atMs`. */
  days: (FedDay & { queue: QueueDay })[];
  standing?: StandingCount;
}

/** A typed count stands until the next event, but for no other day than its own. */
function stillStands({ store, standing }: Heard, { day, changed }: FedDay, nowMs: number): boolean {
  if (!standing || standing.minutes || standing.atMs > nowMs + CLOCK_SLACK_MS) return false;
  const typedOn = storeTimeAt(store, standing.typedMs).day;
  return typedOn > day || (typedOn === day && !(changed && changed[1] >= standing.typedMs - CLOCK_SLACK_MS));
}

export function countOf(heard: Heard, nowMs: number): Omit<Count, 'history' | 'today'> {
  const { store, atMs, standing } = heard;
  const { day } = storeTimeAt(store, atMs);
  const today = heard.days.find((each) => each.day === day)!;
  if (standing && stillStands(heard, today, nowMs)) return { ...standing, atMs: Math.max(standing.atMs, atMs) };

  // An event from a clock that runs ahead counts at once.
  const fromMs = minuteStartOf(atMs);
  const asOfMs = Math.max(
    fromMs,
    ...eventTimes(today.tickets, fromMs).filter((time) => time <= nowMs + CLOCK_SLACK_MS),
  );
  const { waiting, cutting, minutes } = readQueue(today.queue, asOfMs, heard.pace, store.seats);
  return { storeId: store.id, waiting, atMs, cutting, minutes: [minutes.expected, minutes.low, minutes.high] };
}

/**
 * The samples that a batch changes. A half hour with events has the count after its last. One without has a sample
 * only if a sign of life made it, so it is merely corrected.
 */
export function samplesOf(
  { store, days }: Heard,
  current: ReturnType<typeof countOf> | undefined,
  nowMs: number,
): { samples: Sample[]; corrections: Correction[] } {
  const [samples, corrections]: [Sample[], Correction[]] = [[], []];
  const now = storeTimeAt(store, nowMs);
  for (const { day, tickets, queue, changed } of days) {
    if (!changed) continue;
    const lastIn: number[] = [];
    for (const time of eventTimes(tickets, changed[0] - SLOT_MINUTES * MINUTE_MS)) {
      const at = storeTimeAt(store, time);
      if (at.day === day) lastIn[at.slot] = Math.max(time, lastIn[at.slot] ?? 0);
    }
    const first = storeTimeAt(store, changed[0]);
    if (first.day > day) continue;
    const lastSlot = Math.max(lastIn.length - 1, day < now.day ? SLOTS_PER_DAY - 1 : now.slot);
    for (let slot = first.day < day ? 0 : first.slot, asOfMs = changed[0]; slot <= lastSlot; slot++) {
      asOfMs = lastIn[slot] ?? asOfMs;
      const sample = { storeId: store.id, day, slot, waiting: waitingAt(queue, asOfMs).length };
      if (slot in lastIn) samples.push({ ...sample, atMs: Math.min(asOfMs, nowMs), isFed: true, renewals: 0 });
      else corrections.push(sample);
    }
  }
  if (!current) return { samples, corrections };

  const { storeId, waiting, atMs, minutes } = current;
  const { day, slot, minute } = storeTimeAt(store, atMs);
  const renewed = { storeId, day, slot, waiting, atMs, isFed: minutes !== null, renewals: 1 << minute };
  return { samples: [...samples.filter((other) => other.day !== day || other.slot !== slot), renewed], corrections };
}
