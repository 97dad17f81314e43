import { useEffect, useRef } from 'react';
import type { Store } from '#domain/api/stores';
import type { TabScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMap } from '../../store/map/slice';
import { selectStarredId, storeStarred } from '../../store/stores/starSlice';
import type { ListedStore } from '../../utils/places/storeOrder';

interface ForecastStore {
  /** Undefined also when the chosen or starred store is no longer listed. No other takes its place unasked. */
  store: Store | undefined;
  choose(storeId: string): void;
  /** Makes the store that is showing the chosen one, so that a change of order no longer replaces it. */
  keep(): void;
}

/** The chosen store, or until there is one, the starred or else the first listed. A fresh start or a new star forgets the choice. */
export function useForecastStore(
  { route, navigation }: TabScreenProps<'Forecast'>,
  listed: ListedStore[] | undefined,
): ForecastStore {
  const dispatch = useAppDispatch();
  const chosenId = route.params?.storeId;
  const starredId = useAppSelector(selectStarredId);
  const find = (id: string): Store | undefined => listed?.find((each) => each.store.id === id)?.store;
  const wantedId = chosenId ?? starredId;
  const store = wantedId ? find(wantedId) : listed?.[0]?.store;
  const choose = (storeId: string): void => {
    // Otherwise every launch would open on the store that is gone.
    if (!store && wantedId === starredId) dispatch(storeStarred(null));
    navigation.setParams({ storeId });
  };

  const starts = useAppSelector((state) => selectMap(state).starts);
  const seen = useRef({ starts, starredId });
  useEffect(() => {
    const isFresh = starts !== seen.current.starts || (starredId !== null && starredId !== seen.current.starredId);
    seen.current = { starts, starredId };
    if (isFresh) navigation.setParams({ storeId: undefined });
  }, [starts, starredId, navigation]);

  return { store, choose, keep: () => void (store && store.id !== chosenId && choose(store.id)) };
}
