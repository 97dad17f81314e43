import union from 'lodash/union';
import { useEffect } from 'react';
import { useSearchParams } from 'react-router';
import { useOperator } from './useOperator';

const LAST_USED_KEY = 'console.store';
const STORES_REMEMBERED = 20;

interface Choice<Store> {
  store: Store | undefined;
  /** The chosen store is no longer among the operator's. No other takes its place until they choose one. */
  isGone: boolean;
  choose: (id: string) => void;
}

/** The stores that an operator has opened on this device, the latest first. */
const usedUnder = (key: string): string[] => localStorage.getItem(key)?.split(',') ?? [];

/** The store in the address, or else the one last used on this device, or else the operator's only store. */
export function useChosenStore<Store extends { id: string }>(stores: readonly Store[]): Choice<Store> {
  const [params, setParams] = useSearchParams();
  const { email, role, storeIds } = useOperator();
  const ownKey = `${LAST_USED_KEY}.${email}`;
  const used = usedUnder(ownKey);
  const named = params.get('store');
  const find = (wantedId: string | null): Store | undefined => stores.find(({ id }) => id === wantedId);
  // On a shared tablet, the address may still name the store of whoever signed out.
  const isOwn = named !== null && (role === 'admin' || find(named) || [...storeIds, ...used].includes(named));
  const wanted = isOwn ? named : used[0];
  const store = wanted ? find(wanted) : stores.length === 1 ? stores[0] : find(localStorage.getItem(LAST_USED_KEY));
  const chosenId = store?.id;

  useEffect(() => {
    if (!chosenId) return;
    localStorage.setItem(LAST_USED_KEY, chosenId);
    localStorage.setItem(ownKey, union([chosenId], usedUnder(ownKey)).slice(0, STORES_REMEMBERED).join());
    // Pinned in the address, so that a choice in another tab cannot move this desk to another store.
    if (chosenId !== named) setParams({ store: chosenId }, { replace: true });
  }, [chosenId, named, ownKey, setParams]);

  // Drawn at once, so that the next tap cannot reach the last store's desk.
  const choose = (id: string): void => setParams({ store: id }, { replace: true, flushSync: true });
  return { store, isGone: Boolean(wanted) && !store, choose };
}
