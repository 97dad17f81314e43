import type { OperatorStore } from '#domain/api/stores';
import type { Minutes } from '#domain/api/waits';
import { standingOf, type CountStanding } from '#domain/liveWait';
import { isPastLastEntry, type Holidays } from '#domain/openHours';
import { storeWallClock } from '#domain/time';
import type { T } from '../../utils/strings';

/** What the app shows for a store, by the rule that the app itself follows. */
export type Seen = CountStanding | 'entryClosed' | 'inactive';

export function seenBy(store: OperatorStore, updatedAt: string | null, now: number, holidays: Holidays): Seen {
  if (!store.active) return 'inactive';
  if (isPastLastEntry(store.openHours, storeWallClock(store, now), holidays)) return 'entryClosed';
  return standingOf(store, updatedAt, now, holidays);
}

export function minutesText({ low, high }: Minutes, t: T): string {
  if (high === 0) return t('desk.minutes.none');
  return low === high ? t('desk.minutes.about', { minutes: high }) : t('desk.minutes.range', { low, high });
}
