import { useEffect, useRef, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import { HOUR_MS, SECOND_MS } from '#domain/time';
import { Remote } from '../../components/Remote';
import { StorePage } from '../../components/StorePage';
import { enterCount, useCountQuery } from '../../store/desk';
import { useAppDispatch, useAppSelector, useToast } from '../../store/hooks';
import { useStoresQuery } from '../../store/stores';
import { strings } from '../../utils/strings';
import { Counter } from './Counter';
import { CountStatus } from './CountStatus';
import styles from './Desk.module.css';

const POLLING = { pollingInterval: 10 * SECOND_MS, refetchOnFocus: true };

function Desk({ store }: { store: Store }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const count = useCountQuery(store.id, POLLING);
  const entry = useAppSelector((state) => state.desk.entries[store.id]);
  const left = useRef(false);
  useEffect(() => () => void (left.current = true), []);

  const enter = async (waiting: number): Promise<void> => {
    const lost = await dispatch(enterCount(store.id, waiting));
    if (lost && left.current) toast(strings.desk.lostElsewhere(lost.waiting, store.name), 'bad');
  };

  const live = count.currentData;
  // Once loaded, trouble shows beside the controls, so that nothing moves under a finger.
  if (!live) return <Remote query={count}>{() => null}</Remote>;
  return (
    <div className={styles.desk}>
      <Counter value={entry?.waiting ?? live.waiting} lost={Boolean(entry?.problem)} onEnter={enter}>
        <CountStatus store={store} live={live} entry={entry} refreshing={!count.error} />
      </Counter>
    </div>
  );
}

export function DeskScreen(): ReactElement {
  // A desk stays open for weeks, and its store's hours change meanwhile.
  const stores = useStoresQuery(undefined, { pollingInterval: HOUR_MS });
  return (
    <StorePage title={strings.common.nav.desk} query={stores} activeOnly>
      {(store) => <Desk store={store} />}
    </StorePage>
  );
}
