import type { Store } from '#domain/api/stores';
import type { LiveCount, LiveList, Minutes } from '#domain/api/waits';
import { startsAfterClosing, stopInForce, type Stopped } from '#domain/entry';
import { crowdOf, standingOf, type Crowd } from '#domain/liveWait';
import type { Holidays } from '#domain/openHours';
import { storeWallClock } from '#domain/time';

type LiveEntry = LiveList['live'][number];

/** A copy that 1.0.0 kept on the device has only the count and its time. */
export type StoreCount = Omit<LiveEntry, 'cutting' | 'minutes' | 'stopped'> & Partial<LiveEntry>;
export type CountsByStore = Partial<Record<string, StoreCount>>;
export type StoreStop = LiveList['stopped'][number];

/** What decides whether a store takes customers, at one moment of the server's clock. */
export interface Moment {
  holidays: Holidays;
  stops: Partial<Record<string, Stopped>>;
  now: number;
}

/** What is known of the chain's queues. */
export interface Queues extends Moment {
  counts: CountsByStore | undefined;
  /** False when the counts are only the last known. */
  areCurrent: boolean;
}

export interface LiveWait {
  standing: 'live';
  count: StoreCount;
  /** Null while nobody is cutting, when even an empty shop is not Quiet. */
  crowd: Crowd | null;
  minutes: Minutes | null;
  /** A cut would start after closing. */
  mayEndEarly: boolean;
}

export type Wait =
  | LiveWait
  | { standing: 'stale' | 'beforeOpening'; count: StoreCount }
  | { standing: 'closed' | 'uncounted'; count: StoreCount | undefined }
  | { standing: 'stopped'; count: StoreCount | undefined; stop: Stopped };

export const stopAt = (store: Store, { stops, now, holidays }: Moment): Stopped | null =>
  stopInForce(store, stops[store.id], now, holidays);

export const isAfterClosingIn = (minutes: number, store: Store, { now, holidays }: Moment): boolean =>
  startsAfterClosing(store.openHours, storeWallClock(store, now), minutes, holidays);

/** An old count is still a fact about its time, but old minutes would be a promise about now, so they go. */
export function waitAt(store: Store, queues: Queues): Wait {
  const count = queues.counts?.[store.id];
  const stop = stopAt(store, queues);
  if (stop) return { standing: 'stopped', count, stop };
  const standing = standingOf(store, count?.updatedAt, queues.now, queues.holidays);
  if (standing === 'closed') return { standing, count };
  if (!count || standing === 'uncounted') return { standing: 'uncounted', count };
  if (standing !== 'live') return { standing, count };
  const crowd = count.cutting === 0 ? null : crowdOf(count.waiting, count.cutting ?? store.seats);
  const minutes = queues.areCurrent ? (count.minutes ?? null) : null;
  const mayEndEarly = minutes !== null && isAfterClosingIn(minutes.expected, store, queues);
  return { standing, count, crowd, minutes, mayEndEarly };
}

/** The queues as a current reading of one store has them. They say nothing of the others. */
export function queuesOfReading(storeId: string, { stopped, ...live }: LiveCount, queues: Queues): Queues {
  const { waiting, updatedAt } = live;
  const count = waiting === null || updatedAt === null ? undefined : { ...live, storeId, waiting, updatedAt };
  return { ...queues, counts: { [storeId]: count }, stops: { [storeId]: stopped ?? undefined }, areCurrent: true };
}
