import { useEffect, useRef, type ReactElement } from 'react';
import { refusalOf } from '#domain/api/failure';
import type { OperatorStore } from '#domain/api/stores';
import { isStale } from '#domain/liveWait';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import { Remote } from '../../components/Remote';
import { StorePage } from '../../components/StorePage';
import { useHolidays } from '../../store/chain';
import { deskSubject, enterCount, useDeskViewQuery, type Count } from '../../store/desk';
import { useAppDispatch, useAppSelector, useServerNow, useToast } from '../../store/hooks';
import { useStoresQuery } from '../../store/stores';
import { useOperator } from '../../utils/hooks/useOperator';
import { useScreenAwake } from '../../utils/hooks/useScreenAwake';
import { useWords } from '../../utils/strings';
import { Counter } from './Counter';
import { CountStatus } from './CountStatus';
import { seenBy } from './customerView';
import styles from './Desk.module.css';
import { FeedCard } from './FeedCard';
import { Stylists } from './Stylists';

const POLLING = { pollingInterval: 10 * SECOND_MS, refetchOnFocus: true };
/** A desk stays open for weeks, while its stores and their hours change. An admin's list is the whole chain. */
const STORE_POLLING_MS = { staff: 10 * SECOND_MS, admin: MINUTE_MS };

function Desk({ store }: { store: OperatorStore }): ReactElement {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast(deskSubject(store.id));
  const query = useDeskViewQuery(store.id, POLLING);
  const entry = useAppSelector((state) => state.desk.entries[store.id]);
  const holidays = useHolidays();
  const now = useServerNow();
  useScreenAwake();
  const left = useRef(false);
  useEffect(() => () => void (left.current = true), []);

  const enter = async (count: Count): Promise<void> => {
    const lost = await dispatch(enterCount(store.id, count));
    // A store that was taken away has no desk to go back to.
    if (!lost || !left.current || refusalOf(lost.problem, 'forbidden')) return;
    toast(t('desk.lostElsewhere', { count: lost.waiting, store: storeName(store, language) }), 'bad');
  };

  const view = query.currentData;
  // Once loaded, trouble shows beside the controls, so that nothing moves under a finger.
  if (!view) return <Remote query={query}>{() => null}</Remote>;
  const seen = seenBy(store, view.updatedAt, now, holidays);
  const waiting = entry?.waiting ?? view.waiting;
  const isCurrent =
    Boolean(entry) || (view.updatedAt !== null && !isStale(view.updatedAt, now) && seen !== 'beforeOpening');

  return (
    <div className={styles.desk} data-stale={!entry && (seen === 'stale' || seen === 'beforeOpening')}>
      <Counter value={waiting} lost={Boolean(entry?.problem)} onEnter={(typed) => enter({ waiting: typed })}>
        <CountStatus view={view} seen={seen} entry={entry} refreshing={!query.error} now={now} />
      </Counter>
      <Stylists
        cutting={entry?.cutting ?? view.cutting}
        seats={store.seats}
        locked={view.feed && !view.feed.isOverridden ? 'fed' : isCurrent ? undefined : 'countFirst'}
        onChange={(cutting) => enter({ waiting: waiting ?? 0, cutting })}
      />
      {view.feed && <FeedCard store={store} feed={view.feed} isOpen={seen !== 'closed'} now={now} />}
    </div>
  );
}

export function DeskScreen(): ReactElement {
  const { t } = useWords();
  const stores = useStoresQuery(undefined, { ...POLLING, pollingInterval: STORE_POLLING_MS[useOperator().role] });
  return (
    <StorePage title={t('common.nav.desk')} query={stores} activeOnly>
      {(store) => <Desk store={store} />}
    </StorePage>
  );
}
