import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useHasElapsed } from '../../utils/hooks/useHasElapsed';

const DISMISSAL_MS = 500;

const openSheets = new Set<() => void>();

/**
 * Closes a sheet when its screen is left or another sheet opens, as a notification or a link can make happen.
 * False while an earlier sheet fades away, since iOS drops a modal that is presented while another is on screen.
 */
export function useSheetTurn(onClose: () => void): boolean {
  const navigation = use(NavigationContext);
  const [waitMs] = useState(openSheets.size > 0 ? DISMISSAL_MS : 0);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const closeThis = (): void => close();
    openSheets.forEach((closeOther) => closeOther());
    openSheets.add(closeThis);
    return () => void openSheets.delete(closeThis);
  }, []);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);

  return useHasElapsed(waitMs);
}
