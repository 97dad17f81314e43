import { useIsFocused } from '@react-navigation/native';
import memoize from 'lodash/memoize';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { FullScreenMessage } from '../components/startup/FullScreenMessage';
import { Button } from '../components/ui';
import { Loading } from '../components/ui/Loading';
import { useWords } from '../utils/strings';
import type { Later, LaterScreens } from './later.types';

/** Null when the code could not be fetched. */
let loaded: LaterScreens | null | undefined;

export async function loadLaterScreens(): Promise<LaterScreens | null> {
  return (loaded = await import('./laterScreens').catch(() => null));
}

const reload = (): void => location.reload();

/** A browser remembers a failed import until the page is loaded again. */
function NotFetched(): ReactElement {
  const { t } = useWords();
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    addEventListener('online', reload);
    return () => removeEventListener('online', reload);
  }, [inFront]);
  return (
    <FullScreenMessage picture="wifi-off" title={t('common.failure.offline')}>
      <Button label={t('common.retry')} onPress={reload} />
    </FullScreenMessage>
  );
}

export const later = memoize(
  (name: keyof LaterScreens) =>
    function LaterScreen(props: object): ReactElement {
      const [screens, setScreens] = useState(loaded);
      useEffect(() => void loadLaterScreens().then(setScreens), []);
      if (!screens) return screens === null ? <NotFetched /> : <Loading />;
      const Screen = screens[name] as ComponentType<object>;
      return <Screen {...props} />;
    },
) as Later;
