import type { Store } from '#domain/api/stores';
import { distanceMetres, type Point } from '#domain/geo';
import type { Language } from '#domain/languages';
import { isOpenAt } from '#domain/openHours';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS, storeWallClock } from '#domain/time';
import { waitAt, type Queues } from './wait';

const WALK_METRES_PER_MINUTE = 80;
/** Streets are this much longer than the straight line. */
const DETOUR = 1.3;
export const LONGEST_WALK_HOURS = 2;
/** Long enough to put a store with no estimate behind those nearby that have one. */
const UNKNOWN_WAIT_MINUTES = 60;

export interface ListedStore {
  store: Store;
  /** Null when there is nowhere to measure from. */
  metres: number | null;
  /** Given in the Soonest order. Either is null when it is not known. */
  trip?: { walkMinutes: number | null; waitMinutes: number | null };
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

/** By the walk plus the wait, without the stores that are too far to walk to or would be shut on arrival. */
export function soonestFirst(nearest: readonly ListedStore[], queues: Queues): ListedStore[] {
  const reachable = nearest.flatMap(({ store, metres }) => {
    const walkMinutes = metres === null ? null : Math.max(1, Math.round((metres * DETOUR) / WALK_METRES_PER_MINUTE));
    const walk = walkMinutes ?? 0;
    if (walk > LONGEST_WALK_HOURS * 60) return [];
    if (!isOpenAt(store.openHours, storeWallClock(store, queues.now + walk * MINUTE_MS), queues.holidays)) return [];
    const wait = waitAt(store, queues);
    const waitMinutes = wait.standing === 'live' ? (wait.minutes?.expected ?? null) : null;
    const listed = { store, metres, trip: { walkMinutes, waitMinutes } };
    return { listed, total: walk + (waitMinutes ?? UNKNOWN_WAIT_MINUTES) };
  });
  return reachable.sort((a, b) => a.total - b.total).map(({ listed }) => listed);
}

export function starredFirst(listed: ListedStore[], starredId: string | null): ListedStore[] {
  const starred = starredId === null ? undefined : listed.find(({ store }) => store.id === starredId);
  return starred ? [starred, ...listed.filter((each) => each !== starred)] : listed;
}
