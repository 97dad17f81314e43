import type { OperatorStore } from '#domain/api/stores';
import { standingOf, type CountStanding } from '#domain/liveWait';
import { isPastLastEntry, type Holidays } from '#domain/openHours';
import { storeWallClock } from '#domain/time';

/** What the app shows for a store, by the rule that the app itself follows. */
export type Seen = CountStanding | 'entryClosed' | 'inactive';

export function seenBy(store: OperatorStore, updatedAt: string | null, now: number, holidays: Holidays): Seen {
  if (!store.active) return 'inactive';
  if (isPastLastEntry(store.openHours, storeWallClock(store, now), holidays)) return 'entryClosed';
  return standingOf(store, updatedAt, now, holidays);
}
