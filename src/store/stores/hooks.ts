import type { Store } from '#domain/api/stores';
import { SECOND_MS } from '#domain/time';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useAppSelector } from '../hooks';
import { storesApi, type StoreCount } from './endpoints';
import { selectCountsByStore, selectLiveCopy, selectStoreCopy } from './slice';

export const LIVE_POLL_MS = 30 * SECOND_MS;
const STORES_FRESH_SECONDS = 120;
const LIVE_FRESH_SECONDS = 5;

export type CountsByStore = Partial<Record<string, StoreCount>>;

/** Every active store. Nothing is fetched for a screen that is not in front. */
export function useStores(inFront: boolean): Remote<readonly Store[]> {
  const copy = useAppSelector(selectStoreCopy);
  const query = storesApi.useStoresQuery(undefined, {
    skip: !inFront,
    refetchOnMountOrArgChange: STORES_FRESH_SECONDS,
  });
  return { ...useRemote(query), data: copy?.data, loadedAt: copy?.loadedAt };
}

/** All live counts, polled in one request while both the screen and the app are in front. */
export function useLiveCounts(inFront: boolean): Remote<CountsByStore> {
  const data = useAppSelector(selectCountsByStore);
  const loadedAt = useAppSelector(selectLiveCopy)?.loadedAt;
  // `skipPollingIfUnfocused` would still fetch in the background each time the signal came back.
  const isAppInFront = useAppSelector((state) => state.api.config.focused);
  const query = storesApi.useLiveQuery(undefined, {
    skip: !inFront || !isAppInFront,
    pollingInterval: LIVE_POLL_MS,
    refetchOnMountOrArgChange: LIVE_FRESH_SECONDS,
  });
  return { ...useRemote(query), data, loadedAt };
}
