import type { Store } from '#domain/api/stores';
import type { Outlook } from '#domain/api/waits';
import { nameIn } from '#domain/localized';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { CountsByStore, Queues } from '../../utils/places/wait';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';
import { useRemote } from '../api/useRemote';
import { useServerNow } from '../clock/serverNow';
import { useAppSelector } from '../hooks';
import { storesApi } from './endpoints';
import {
  selectCountsByStore,
  selectHolidayCopy,
  selectHolidays,
  selectLiveCopy,
  selectStopsByStore,
  selectStoreCopy,
} from './slice';
import { usePolling } from './usePolling';

const STORES_POLL_MS = 2 * MINUTE_MS;
const LIVE_POLL_MS = 30 * SECOND_MS;
const LIVE_FRESH_MS = 5 * SECOND_MS;
/** Time for a poll and a slow reply. What is older was kept from an earlier look. */
const CURRENT_MS = 2 * LIVE_POLL_MS;

const isCurrent = ({ failure, loadedAt }: Remote<unknown>): boolean =>
  !failure && loadedAt !== undefined && Math.abs(Date.now() - loadedAt) <= CURRENT_MS;

/** Every active store. */
export function useStores(inFront: boolean): Remote<readonly Store[]> {
  const copy = useAppSelector(selectStoreCopy);
  const query = storesApi.useStoresQuery(undefined, usePolling(inFront, STORES_POLL_MS));
  return { ...useRemote(query), data: copy?.data, loadedAt: copy?.loadedAt };
}

/** All live counts and stops of entry, polled in one request. */
export function useQueues(inFront: boolean): { remote: Remote<CountsByStore>; queues: Queues } {
  const counts = useAppSelector(selectCountsByStore);
  const loadedAt = useAppSelector(selectLiveCopy)?.loadedAt;
  const holidays = useAppSelector(selectHolidays);
  const stops = useAppSelector(selectStopsByStore);
  const now = useServerNow(LIVE_POLL_MS);
  const query = storesApi.useLiveQuery(undefined, usePolling(inFront, LIVE_POLL_MS, LIVE_FRESH_MS));
  const remote = { ...useRemote(query), data: counts, loadedAt };
  return { remote, queues: { counts, areCurrent: isCurrent(remote), holidays, stops, now } };
}

/** A store's count now, and the two hours that follow from it. There is no last known. */
export function useOutlook(storeId: string, inFront: boolean): Remote<Outlook> {
  const { outlook } = storesApi.endpoints;
  const { refetch } = outlook.useQuerySubscription(storeId, usePolling(inFront, LIVE_POLL_MS, LIVE_FRESH_MS));
  const remote = useRemote({ ...outlook.useQueryState(storeId), refetch });
  return isCurrent(remote) ? remote : { ...remote, data: undefined };
}

/** In the customer's language. Empty for a holiday that has no name, and undefined on any other day. */
export function useHolidayName(date: string): string | undefined {
  const { language } = useWords();
  const holiday = useAppSelector(selectHolidayCopy)?.data.find((each) => each.date === date);
  return holiday && nameIn(holiday, language);
}
