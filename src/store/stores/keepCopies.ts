import type { Holiday } from '#domain/api/chain';
import type { Store } from '#domain/api/stores';
import { STOP_STATES } from '#domain/entry';
import { WEEKDAYS } from '#domain/vocabulary';
import type { StoreCount, StoreStop } from '../../utils/places/wait';
import type { BackgroundTask } from '../types';
import { storesApi } from './endpoints';
import { PagedCopy } from './PagedCopy';
import { copiesRestored, selectHolidayCopy, selectLiveCopy, selectStoppedCopy, selectStoreCopy } from './slice';

// The largest store that the API accepts is under 26 kB, a holiday is under 500 bytes, and a count under 300.
const STORES_PER_PAGE = 70;
const HOLIDAYS_PER_PAGE = 2000;
const COUNTS_PER_PAGE = 5000;

const isStore = ({ id, name, address, lat, lon, utcOffsetMinutes, openHours }: Partial<Store>): boolean =>
  [id, name, address].every((text) => typeof text === 'string') &&
  [lat, lon, utcOffsetMinutes].every(Number.isFinite) &&
  [openHours?.closed, ...WEEKDAYS.map((day) => openHours?.weekly[day])].every(Array.isArray);

const isHoliday = ({ date, name }: Partial<Holiday>): boolean => [date, name].every((text) => typeof text === 'string');

const isCount = ({ waiting, updatedAt }: Partial<StoreCount>): boolean =>
  Number.isFinite(waiting) && Number.isFinite(Date.parse(updatedAt ?? ''));

const isStop = ({ state, until }: Partial<StoreStop>): boolean =>
  STOP_STATES.some((each) => each === state) && Number.isFinite(Date.parse(until ?? ''));

/** Keeps stores, holidays, counts and stops on the device for use offline. They do not hold up the first screen. */
export const keepCopies: BackgroundTask = ({ dispatch, getState, listen }) => {
  const listCopy = new PagedCopy('stores', STORES_PER_PAGE, isStore);
  const holidayCopy = new PagedCopy('holidays', HOLIDAYS_PER_PAGE, isHoliday);
  const liveCopy = new PagedCopy('live', COUNTS_PER_PAGE, isCount);
  const stoppedCopy = new PagedCopy('stopped', COUNTS_PER_PAGE, isStop);
  void Promise.all([listCopy.read(), holidayCopy.read(), liveCopy.read(), stoppedCopy.read()]).then(
    ([list, holidays, live, stopped]) => dispatch(copiesRestored({ list, holidays, live, stopped })),
  );

  listen({
    matcher: storesApi.endpoints.stores.matchFulfilled,
    effect: async () => {
      await Promise.all([
        listCopy.write(selectStoreCopy(getState())!),
        holidayCopy.write(selectHolidayCopy(getState())!),
      ]);
    },
  });
  listen({
    matcher: storesApi.endpoints.live.matchFulfilled,
    effect: async () => {
      await Promise.all([
        liveCopy.write(selectLiveCopy(getState())!),
        stoppedCopy.write(selectStoppedCopy(getState())!),
      ]);
    },
  });
};
