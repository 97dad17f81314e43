import { useEffect } from 'react';
import { useSearchParams } from 'react-router';

const REMEMBERED_KEY = 'console.store';

/** The store in the address, or else the one last used on this device, or else the operator's only store. */
export function useChosenStore<Store extends { id: string }>(
  stores: readonly Store[],
): [chosen: Store | undefined, choose: (id: string) => void] {
  const [params, setParams] = useSearchParams();
  const named = params.get('store');
  const wanted = named ?? localStorage.getItem(REMEMBERED_KEY);
  const chosen = stores.find(({ id }) => id === wanted) ?? (stores.length === 1 ? stores[0] : undefined);
  const chosenId = chosen?.id;

  useEffect(() => {
    if (!chosenId) return;
    localStorage.setItem(REMEMBERED_KEY, chosenId);
    // Pinned in the address, so that a choice in another tab cannot move this desk to another store.
    if (chosenId !== named) setParams({ store: chosenId }, { replace: true });
  }, [chosenId, named, setParams]);

  return [chosen, (id) => setParams({ store: id }, { replace: true })];
}
