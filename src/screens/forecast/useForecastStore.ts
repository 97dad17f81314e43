import { useEffect, useRef } from 'react';
import type { Store } from '#domain/api/stores';
import type { TabScreenProps } from '../../navigators/routes';
import type { ListedStore } from '../../utils/places/storeOrder';

interface ForecastStore {
  store: Store | undefined;
  choose(storeId: string): void;
  /** Makes the store that is showing the chosen one, so that a change of order no longer replaces it. */
  keep(): void;
}

/** The chosen store, or until there is one, the first listed. A change of `freshStart` forgets the choice. */
export function useForecastStore(
  { route, navigation }: TabScreenProps<'Forecast'>,
  listed: ListedStore[] | undefined,
  freshStart: string,
): ForecastStore {
  const chosenId = route.params?.storeId;
  const store = (listed?.find((each) => each.store.id === chosenId) ?? listed?.[0])?.store;
  const choose = (storeId: string): void => navigation.setParams({ storeId });

  const seenStart = useRef(freshStart);
  useEffect(() => {
    if (seenStart.current === freshStart) return;
    seenStart.current = freshStart;
    navigation.setParams({ storeId: undefined });
  }, [freshStart, navigation]);

  return { store, choose, keep: () => void (store && store.id !== chosenId && choose(store.id)) };
}
