import { useMemo } from 'react';
import { createSearch } from '#domain/search';
import { storeSearchText } from '#domain/storeNames';
import { useAppSelector } from '../../store/hooks';
import { selectMap } from '../../store/map/slice';
import { selectStarredId } from '../../store/stores/starSlice';
import { starredFirst, type ListedStore } from '../../utils/places/storeOrder';

export type SortBySoonest = (nearest: ListedStore[]) => ListedStore[];

interface Listing {
  listed: ListedStore[];
  order: 'found' | 'soonest' | 'nearest';
  /** Nothing matched the search wholly, and these come closest. */
  areNearest: boolean;
}

/** The rows of the store list. A search looks through every store, and the plain list leaves the chosen one to its card. */
export function useListedStores(nearest: ListedStore[], sortBySoonest: SortBySoonest | undefined): Listing {
  const { query, isSoonestFirst, chosenStoreId } = useAppSelector(selectMap);
  const starredId = useAppSelector(selectStarredId);
  const search = useMemo(
    () =>
      createSearch(
        starredFirst(nearest, starredId),
        ({ store }) => storeSearchText(store),
        ({ store }) => store.code,
      ),
    [nearest, starredId],
  );
  const order = query.trim() ? 'found' : isSoonestFirst && sortBySoonest ? 'soonest' : 'nearest';
  const sort = order === 'soonest' ? sortBySoonest : undefined;
  const found = useMemo(() => search(query), [search, query]);
  const listed = useMemo(() => {
    if (sort) return starredFirst(sort(nearest), starredId);
    return found.items.filter(({ store }) => order === 'found' || store.id !== chosenStoreId);
  }, [sort, nearest, starredId, found, order, chosenStoreId]);
  return { listed, order, areNearest: found.areNearest };
}
