import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { MINUTE_MS } from '#domain/time';
import { useQueues } from '../../store/stores/hooks';
import { soonestFirst, type ListedStore } from '../../utils/places/storeOrder';
import { waitAt } from '../../utils/places/wait';
import { useWords } from '../../utils/strings';
import { StoreFinder } from './StoreFinder';
import { waitPinOf } from './waitPin';
import { WaitReading } from './WaitReading';

export function StoresMapScreen(): ReactElement {
  const words = useWords();
  const { remote, queues } = useQueues(useIsFocused());
  const { counts, areCurrent, holidays, stops } = queues;
  // To the minute, so that the list is not sorted again at every render.
  const now = queues.now - (queues.now % MINUTE_MS);
  const sortBySoonest = useCallback(
    (nearest: ListedStore[]) => soonestFirst(nearest, { counts, areCurrent, holidays, stops, now }),
    [counts, areCurrent, holidays, stops, now],
  );
  return (
    <StoreFinder
      remote={remote}
      missing={words.t('map.countsFailed')}
      moment={queues}
      pinOf={(store, isChosen) => waitPinOf(store, isChosen, queues, words)}
      readingOf={(store) => <WaitReading wait={waitAt(store, queues)} now={queues.now} />}
      sortBySoonest={sortBySoonest}
    />
  );
}
