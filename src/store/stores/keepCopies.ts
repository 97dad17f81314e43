import type { Store } from '#domain/api/stores';
import { WEEKDAYS } from '#domain/vocabulary';
import type { BackgroundTask } from '../types';
import { storesApi, type StoreCount } from './endpoints';
import { PagedCopy } from './PagedCopy';
import { copiesRestored, selectLiveCopy, selectStoreCopy } from './slice';

// The largest store that the API accepts is under 8 kB, and a count is about 100 bytes.
const STORES_PER_PAGE = 200;
const COUNTS_PER_PAGE = 10_000;

const isStore = ({ id, name, address, lat, lon, utcOffsetMinutes, openHours }: Partial<Store>): boolean =>
  [id, name, address].every((text) => typeof text === 'string') &&
  [lat, lon, utcOffsetMinutes].every(Number.isFinite) &&
  [openHours?.closed, ...WEEKDAYS.map((day) => openHours?.weekly[day])].every(Array.isArray);

const isCount = ({ waiting, updatedAt }: Partial<StoreCount>): boolean =>
  Number.isFinite(waiting) && Number.isFinite(Date.parse(updatedAt ?? ''));

/** Keeps stores and counts on the device for use offline. They load beside the first screen instead of holding it up. */
export const keepCopies: BackgroundTask = ({ dispatch, getState, listen }) => {
  const listCopy = new PagedCopy('stores', STORES_PER_PAGE, isStore);
  const liveCopy = new PagedCopy('live', COUNTS_PER_PAGE, isCount);
  void Promise.all([listCopy.read(), liveCopy.read()]).then(([list, live]) => dispatch(copiesRestored({ list, live })));

  listen({
    matcher: storesApi.endpoints.stores.matchFulfilled,
    effect: () => listCopy.write(selectStoreCopy(getState())!),
  });
  listen({
    matcher: storesApi.endpoints.live.matchFulfilled,
    effect: () => liveCopy.write(selectLiveCopy(getState())!),
  });
};
