import type { OperatorStore } from '#domain/api/stores';
import type { DeskView } from '#domain/api/waits';
import { stopInForce, type StopState } from '#domain/entry';
import { standingOf, type CountStanding } from '#domain/liveWait';
import { isPastLastEntry, type Holidays } from '#domain/openHours';
import { storeWallClock } from '#domain/time';

/** What the app shows for a store, by the rule that the app itself follows. */
export type Seen = CountStanding | StopState | 'entryClosed' | 'inactive';

export function seenBy(store: OperatorStore, { updatedAt, stopped }: DeskView, now: number, holidays: Holidays): Seen {
  if (!store.active) return 'inactive';
  const stop = stopInForce(store, stopped, now, holidays);
  if (stop) return stop.state;
  if (isPastLastEntry(store.openHours, storeWallClock(store, now), holidays)) return 'entryClosed';
  return standingOf(store, updatedAt, now, holidays);
}
