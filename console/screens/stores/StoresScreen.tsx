import { FileUp, Plus, SearchX, Store as StoreIcon } from 'lucide-react';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import type { OperatorStore } from '#domain/api/stores';
import type { LiveCount } from '#domain/api/waits';
import type { Language } from '#domain/languages';
import { waitShownAt } from '#domain/liveWait';
import type { Holidays } from '#domain/openHours';
import { createSearch } from '#domain/search';
import { storeAddress, storeName, storeSearchText } from '#domain/storeNames';
import { MINUTE_MS } from '#domain/time';
import { Button, LinkButton } from '../../components/Button';
import { ExportButton } from '../../components/ExportButton';
import { SearchField, SelectField } from '../../components/Field';
import { Badge, Notice } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { WaitNow } from '../../components/WaitNow';
import { useHolidays } from '../../store/chain';
import { useAllCountsQuery } from '../../store/desk';
import { useAppDispatch, useAppSelector, useServerNow } from '../../store/hooks';
import { storeList, useExportTableMutation, useStoresQuery, type StoreListView } from '../../store/stores';
import { formatMoment } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import styles from './Stores.module.css';

type Row = OperatorStore & { live?: LiveCount };

const STATUSES = ['all', 'active', 'inactive'] as const;
const statusOf = (store: OperatorStore): 'active' | 'inactive' => (store.active ? 'active' : 'inactive');

function Waiting({ store, holidays }: { store: Row; holidays: Holidays }): ReactElement {
  const now = useServerNow();
  return <WaitNow {...waitShownAt(store, store.live, now, holidays)} now={now} />;
}

const columnsOf = (t: T, language: Language, minute: number, holidays: Holidays): Column<Row>[] => [
  { header: t('stores.fields.code'), cell: ({ code }) => code, sortBy: ({ code }) => code, nowrap: true },
  {
    header: t('stores.fields.name'),
    sortBy: (store) => storeName(store, language),
    cell: (store) => (
      <div className={styles.name}>
        <Link to={`/stores/${store.id}`}>{storeName(store, language)}</Link>
        <p className="caption">{storeAddress(store, language)}</p>
      </div>
    ),
  },
  { header: t('stores.fields.seats'), cell: ({ seats }) => seats, sortBy: ({ seats }) => seats, wideOnly: true },
  {
    header: t('overview.now'),
    cell: (store) => store.active && <Waiting store={store} holidays={holidays} />,
    sortBy: (store) => waitShownAt(store, store.live, minute, holidays).live?.waiting,
    descendingFirst: true,
    nowrap: true,
  },
  {
    header: t('stores.status'),
    cell: (store) => <Badge tone={store.active ? 'good' : 'plain'}>{t(`stores.statuses.${statusOf(store)}`)}</Badge>,
    sortBy: statusOf,
  },
  {
    header: t('stores.changed'),
    cell: ({ updatedAt }) => <span className="caption">{formatMoment(updatedAt)}</span>,
    sortBy: ({ updatedAt }) => Date.parse(updatedAt),
    nowrap: true,
    wideOnly: true,
  },
];

function StoreTable({ stores }: { stores: OperatorStore[] }): ReactElement {
  const { t, language } = useWords();
  const holidays = useHolidays();
  // Stores open and close on the minute, so the rows need sorting no more often.
  const minute = Math.floor(useServerNow() / MINUTE_MS) * MINUTE_MS;
  const columns = useMemo(() => columnsOf(t, language, minute, holidays), [t, language, minute, holidays]);
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const view = useAppSelector((state) => state.storeList);
  const change = (changes: Partial<StoreListView>): void => void dispatch(storeList.actions.changed(changes));
  const { data: counts } = useAllCountsQuery(undefined, { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true });

  const search = useMemo(() => {
    const live = new Map(counts?.live.map((count) => [count.storeId, count]));
    const rows = stores.map((store): Row => ({ ...store, live: live.get(store.id) }));
    return createSearch(rows, storeSearchText, ({ code }) => code);
  }, [stores, counts]);
  const query = useDeferredValue(view.query);
  const { items, areNearest } = useMemo(() => search(query), [search, query]);
  const rows = useMemo(
    () => items.filter((store) => view.status === 'all' || view.status === statusOf(store)),
    [items, view.status],
  );

  return (
    <div className="stack">
      <div className={styles.filters}>
        <SearchField
          label={t('stores.search')}
          hideLabel
          placeholder={t('stores.searchHint')}
          value={view.query}
          onChange={(event) => change({ query: event.target.value })}
        />
        <SelectField
          label={t('stores.status')}
          hideLabel
          options={STATUSES.map((value) => ({ value, label: t(`stores.statuses.${value}`) }))}
          value={view.status}
          onChange={(event) => change({ status: event.target.value as StoreListView['status'] })}
        />
        <p className="caption" role="status">
          {!areNearest && rows.length < stores.length && t('stores.found', { count: rows.length })}
        </p>
      </div>
      {areNearest && rows.length > 0 && <Notice>{t('common.select.nearest')}</Notice>}
      {rows.length > 0 ? (
        <Table
          label={t('common.nav.stores')}
          columns={columns}
          rows={rows}
          rowKey={({ id }) => id}
          view={view}
          onViewChange={change}
          onOpen={({ id }) => navigate(`/stores/${id}`)}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('stores.noMatch.title')}
          description={t('stores.noMatch.description')}
          actions={<Button onClick={() => change({ query: '', status: 'all' })}>{t('stores.clearSearch')}</Button>}
        />
      )}
    </div>
  );
}

export function StoresScreen(): ReactElement {
  const { t } = useWords();
  const query = useStoresQuery();
  const [exportTable] = useExportTableMutation();
  const stores = query.currentData ?? [];
  const active = stores.filter((store) => store.active).length;
  const addActions = (
    <>
      <LinkButton to="/import" icon={FileUp}>
        {t('common.nav.import')}
      </LinkButton>
      <LinkButton to="/stores/new" variant="primary" icon={Plus}>
        {t('stores.add')}
      </LinkButton>
    </>
  );

  return (
    <Page
      title={t('common.nav.stores')}
      description={
        stores.length > 0 &&
        t(active < stores.length ? 'stores.withInactive' : 'stores.active', {
          count: active,
          inactive: stores.length - active,
        })
      }
      actions={
        stores.length > 0 && (
          <>
            <ExportButton
              name="stores"
              title={t('stores.export.title')}
              body={t('stores.export.body')}
              onExport={exportTable}
            />
            {addActions}
          </>
        )
      }
    >
      <Remote
        query={query}
        empty={({ length }) =>
          length === 0 && (
            <EmptyState
              icon={StoreIcon}
              title={t('stores.empty.title')}
              description={t('stores.empty.description')}
              actions={addActions}
            />
          )
        }
      >
        {(loaded) => <StoreTable stores={loaded} />}
      </Remote>
    </Page>
  );
}
