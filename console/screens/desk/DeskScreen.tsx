import { useEffect, useRef, type ReactElement } from 'react';
import { refusalOf } from '#domain/api/failure';
import type { OperatorStore } from '#domain/api/stores';
import { startsAfterClosing } from '#domain/entry';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS, SECOND_MS, storeWallClock } from '#domain/time';
import { Remote } from '../../components/Remote';
import { StorePage } from '../../components/StorePage';
import { useHolidays } from '../../store/chain';
import { useDeskViewQuery } from '../../store/desk';
import { deskSubject, enterAtDesk, FIELDS, selectEntries, type DeskField } from '../../store/deskEntries';
import { useAppDispatch, useAppSelector, useServerNow, useToast } from '../../store/hooks';
import { useStoresQuery } from '../../store/stores';
import { useOperator } from '../../utils/hooks/useOperator';
import { useScreenAwake } from '../../utils/hooks/useScreenAwake';
import { useWords } from '../../utils/strings';
import { Counter } from './Counter';
import { CountStatus } from './CountStatus';
import { seenBy } from './customerView';
import styles from './Desk.module.css';
import { EntryCard } from './EntryCard';
import { FeedCard } from './FeedCard';
import { machineStateOf } from './machineState';
import { Stylists } from './Stylists';

const POLLING = { pollingInterval: 10 * SECOND_MS, refetchOnFocus: true };
/** A desk stays open for weeks, while its stores and their hours change. An admin's list is the whole chain. */
const STORE_POLLING_MS = { staff: 10 * SECOND_MS, admin: MINUTE_MS };

function Desk({ store }: { store: OperatorStore }): ReactElement {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast(deskSubject(store.id));
  const query = useDeskViewQuery(store.id, POLLING);
  const entries = useAppSelector((state) => selectEntries(state, store.id));
  const holidays = useHolidays();
  const now = useServerNow();
  useScreenAwake();
  const left = useRef(false);
  useEffect(() => () => void (left.current = true), []);

  const view = query.currentData;
  // Once loaded, trouble shows beside the controls, so that nothing moves under a finger.
  if (!view) return <Remote query={query}>{() => null}</Remote>;
  const seen = seenBy(store, view, now, holidays);
  const machine = view.feed && machineStateOf(view.feed, seen, now);
  const mayEndEarly =
    seen === 'live' &&
    view.minutes !== null &&
    startsAfterClosing(store.openHours, storeWallClock(store, now), view.minutes.expected, holidays);

  const enter = async (field: DeskField, value: number): Promise<void> => {
    const troubled = await dispatch(enterAtDesk({ storeId: store.id, field, value, countedAt: view.updatedAt }));
    const trouble = FIELDS.map((each) => troubled[each]?.trouble).find(Boolean);
    // A store that was taken away has no desk to go back to.
    if (!trouble || !left.current || refusalOf(trouble.failure, 'forbidden')) return;
    const named = { count: troubled.waiting?.value ?? 0, store: storeName(store, language) };
    const news = trouble.fate !== 'lost' ? 'unknown' : troubled.waiting ? 'waiting' : 'cutting';
    toast(t(`desk.elsewhere.${news}`, named), 'bad');
  };
  const enterCount = (waiting: number): void => {
    if (machine !== 'counts' || entries.waiting || waiting !== view.waiting) return void enter('waiting', waiting);
    // The machine may have moved on since the last look, and the number on screen would then overrule it.
    void query.refetch();
    toast(t('desk.feed.confirmed'));
  };

  return (
    <div className={styles.desk} data-stale={!entries.waiting && (seen === 'stale' || seen === 'beforeOpening')}>
      <Counter
        value={entries.waiting?.value ?? view.waiting}
        lost={Boolean(entries.waiting?.trouble)}
        onEnter={enterCount}
      >
        <CountStatus {...{ view, seen, mayEndEarly, entries, now }} refreshing={!query.error} />
      </Counter>
      <div className={styles.cards}>
        <Stylists
          cutting={entries.cutting?.value ?? view.cutting}
          seats={store.seats}
          isFed={machine === 'counts' && !entries.cutting}
          lost={Boolean(entries.cutting?.trouble)}
          onChange={(cutting) => enter('cutting', cutting)}
        />
        <EntryCard store={store} view={view} />
        {view.feed && machine && (
          <FeedCard store={store} state={machine} silentMs={now - Date.parse(view.feed.lastHeardAt)} />
        )}
      </div>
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
