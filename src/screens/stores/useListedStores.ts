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
}

/** The rows of the store list. A search looks through every store, also those that Soonest leaves out. */
export function useListedStores(nearest: ListedStore[], sortBySoonest: SortBySoonest | undefined): Listing {
  const { query, isSoonestFirst } = useAppSelector(selectMap);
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
  const sort = isSoonestFirst && !query.trim() ? sortBySoonest : undefined;
  const listed = useMemo(
    () => (sort ? starredFirst(sort(nearest), starredId) : search(query)),
    [sort, nearest, starredId, search, query],
  );
  return { listed, order: query.trim() ? 'found' : sort ? 'soonest' : 'nearest' };
}
