import type { Store } from '#domain/api/stores';
import { crowdOf, isStale } from '#domain/liveWait';
import { isOpenAt, nextOpenChange } from '#domain/openHours';
import { addDays, storeWallClock, toClockTime } from '#domain/time';
import type { Pin, WaitLook } from '../../components/device/map/pins';
import type { StoreCount } from '../../store/stores/endpoints';
import { formatStoreTime } from '../../utils/format/storeTime';
import { strings } from '../../utils/strings';

const words = strings.map;

export function waitLookOf(store: Store, count: StoreCount | undefined, now: number): WaitLook {
  if (!isOpenAt(store.openHours, storeWallClock(store, now))) return 'closed';
  if (!count) return 'unknown';
  return isStale(count.updatedAt, now) ? 'stale' : crowdOf(count.waiting, store.seats);
}

export function waitPinOf(store: Store, count: StoreCount | undefined, now: number): Pin {
  const look = waitLookOf(store, count, now);
  if (look === 'closed') return { look, text: words.wait.closed, says: words.wait.closed };
  if (!count) return { look, text: '–', says: words.wait.unknown };
  const says = words.wait.count(count.waiting);
  return { look, text: String(count.waiting), says: look === 'stale' ? `${says}, ${words.wait.stale}` : says };
}

/** "Open" and "until 20:00", or "Closed" and "opens 10:00". */
export function openingOf(store: Store, now: number): { isOpen: boolean; state: string; next: string | null } {
  const clock = storeWallClock(store, now);
  const isOpen = isOpenAt(store.openHours, clock);
  const change = nextOpenChange(store.openHours, clock);
  const state = isOpen ? words.hours.open : words.wait.closed;
  if (!change) return { isOpen, state, next: isOpen ? words.hours.always : null };

  const isTomorrow = change.date === addDays(clock.date, 1);
  const time = isTomorrow ? toClockTime(change.minutes) : formatStoreTime(change, clock.date);
  // "Until 01:00" is clear enough in the evening.
  const when = isTomorrow && !(isOpen && change.minutes < clock.minutes) ? words.hours.tomorrow(time) : time;
  return { isOpen, state, next: isOpen ? words.hours.until(when) : words.hours.opens(when) };
}
