import type { Store } from '#domain/api/stores';
import { distanceMetres, type Point } from '#domain/geo';
import type { Language } from '#domain/languages';
import { entrySpans } from '#domain/openHours';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS, storeWallClock } from '#domain/time';
import { isAfterClosingIn, waitAt, type Queues } from './wait';

const WALK_METRES_PER_MINUTE = 80;
/** Streets are this much longer than the straight line. */
const DETOUR = 1.3;
export const LONGEST_WALK_HOURS = 2;
/** Long enough to put a store with no estimate behind those nearby that have one. */
const UNKNOWN_WAIT_MINUTES = 60;
/** Arriving this long before a store opens is still worth it. */
const WAIT_AT_THE_DOOR_MINUTES = 15;

export interface ListedStore {
  store: Store;
  /** Null when there is nowhere to measure from. */
  metres: number | null;
  /** Given in the Soonest order, with the minutes from now to the cut. Either is null when it is not known. */
  trip?: { walkMinutes: number | null; startMinutes: number | null };
}

/** Nearest first, or by name when there is nowhere to measure from. */
export function nearestFirst(stores: readonly Store[], origin: Point | null, language: Language): ListedStore[] {
  return (
    stores
      .map((store) => ({
        store,
        metres: origin && distanceMetres(origin, store),
        name: storeName(store, language).toLowerCase(),
      }))
      // Not localeCompare, which on Hermes calls into the platform for every comparison.
      .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0) || Number(a.name > b.name) - Number(a.name < b.name))
      .map(({ store, metres }) => ({ store, metres }))
  );
}

/** How long a store has been open on arrival: negative when it is about to open, and undefined when it is shut. */
function minutesOpenAfter(walk: number, store: Store, { now, holidays }: Queues): number | undefined {
  const { date, minutes } = storeWallClock(store, now + walk * MINUTE_MS);
  const span = entrySpans(store.openHours, date, holidays).find(
    ([from, to]) => from - WAIT_AT_THE_DOOR_MINUTES <= minutes && minutes < to,
  );
  return span && minutes - span[0];
}

/**
 * By the walk plus the wait, without the stores that are too far to walk to, have stopped their entry or would be shut
 * on arrival. Those where the cut may not happen come last.
 */
export function soonestFirst(nearest: readonly ListedStore[], queues: Queues): ListedStore[] {
  const reachable = nearest.flatMap(({ store, metres }) => {
    const walkMinutes = metres === null ? null : Math.max(1, Math.round((metres * DETOUR) / WALK_METRES_PER_MINUTE));
    const walk = walkMinutes ?? 0;
    if (walk > LONGEST_WALK_HOURS * 60) return [];
    const wait = waitAt(store, queues);
    const openFor = minutesOpenAfter(walk, store, queues);
    if (wait.standing === 'stopped' || openFor === undefined) return [];
    const live = wait.standing === 'live' ? wait : undefined;
    // A store that has only just opened has had no time to build up a queue.
    const total = walk + (live?.minutes?.expected ?? Math.min(UNKNOWN_WAIT_MINUTES, Math.abs(openFor)));
    const isDoubtful = live?.minutes ? isAfterClosingIn(total, store, queues) : live?.crowd === null;
    const startMinutes = live?.minutes && !isDoubtful ? total : null;
    return { listed: { store, metres, trip: { walkMinutes, startMinutes } }, total, isDoubtful };
  });
  return reachable
    .sort((a, b) => Number(a.isDoubtful) - Number(b.isDoubtful) || a.total - b.total)
    .map(({ listed }) => listed);
}

export function starredFirst(listed: ListedStore[], starredId: string | null): ListedStore[] {
  const starred = starredId === null ? undefined : listed.find(({ store }) => store.id === starredId);
  return starred ? [starred, ...listed.filter((each) => each !== starred)] : listed;
}
