import type { Store } from '#domain/api/stores';
import type { LiveList, Minutes } from '#domain/api/waits';
import { crowdOf, standingOf, type Crowd } from '#domain/liveWait';
import type { Holidays } from '#domain/openHours';

type LiveEntry = LiveList['live'][number];

/** A copy that 1.0.0 kept on the device has neither stylists nor minutes. */
export type StoreCount = Omit<LiveEntry, 'cutting' | 'minutes'> & Partial<LiveEntry>;
export type CountsByStore = Partial<Record<string, StoreCount>>;

/** What is known of the chain's queues at one moment of the server's clock. */
export interface Queues {
  counts: CountsByStore | undefined;
  /** False when the counts are only the last known. */
  areCurrent: boolean;
  holidays: Holidays;
  now: number;
}

export interface LiveWait {
  standing: 'live';
  count: StoreCount;
  crowd: Crowd;
  minutes: Minutes | null;
}

export type Wait =
  | LiveWait
  | { standing: 'stale' | 'beforeOpening'; count: StoreCount }
  | { standing: 'closed' | 'uncounted'; count: StoreCount | undefined };

/** An old count is still a fact about its time, but old minutes would be a promise about now, so they go. */
export function waitAt(store: Store, { counts, areCurrent, holidays, now }: Queues): Wait {
  const count = counts?.[store.id];
  const standing = standingOf(store, count?.updatedAt, now, holidays);
  if (standing === 'closed') return { standing, count };
  if (!count || standing === 'uncounted') return { standing: 'uncounted', count };
  if (standing !== 'live') return { standing, count };
  const crowd = crowdOf(count.waiting, count.cutting ?? store.seats);
  return { standing, count, crowd, minutes: areCurrent ? (count.minutes ?? null) : null };
}
