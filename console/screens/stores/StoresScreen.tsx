import { FileUp, Plus, SearchX, Store as StoreIcon } from 'lucide-react';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import type { OperatorStore } from '#domain/api/stores';
import type { LiveList } from '#domain/api/waits';
import { isStale } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { MINUTE_MS, storeWallClock } from '#domain/time';
import { Button, LinkButton } from '../../components/Button';
import { optionsOf, SearchField, SelectField } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useAllCountsQuery } from '../../store/desk';
import { useAppDispatch, useAppSelector, useServerNow } from '../../store/hooks';
import { storeList, useStoresQuery, type StoreListView } from '../../store/stores';
import { formatAge, formatMoment } from '../../utils/format';
import { createSearch } from '../../utils/search';
import { strings } from '../../utils/strings';
import { ExportButton } from './ExportButton';
import styles from './Stores.module.css';

const words = strings.stores;
const STATUS_OPTIONS = optionsOf(words.statuses);

type Row = OperatorStore & { live?: LiveList['live'][number] };

const statusOf = (store: OperatorStore): 'active' | 'inactive' => (store.active ? 'active' : 'inactive');

/** Marks the open stores whose desks have fallen behind. */
function Waiting({ store }: { store: Row }): ReactElement {
  const now = useServerNow();
  if (!isOpenAt(store.openHours, storeWallClock(store, now))) return <span className="caption">{words.closedNow}</span>;
  if (!store.live) return <span className="caption">{words.noCount}</span>;
  const { waiting, updatedAt } = store.live;
  const age = formatAge(now - Date.parse(updatedAt));
  return (
    <span className={styles.waiting}>
      <strong>{waiting}</strong>{' '}
      {isStale(updatedAt, now) ? <Badge tone="warn">{age}</Badge> : <span className="caption">{age}</span>}
    </span>
  );
}

const COLUMNS: Column<Row>[] = [
  { header: words.fields.code, cell: ({ code }) => code, sortBy: ({ code }) => code, nowrap: true },
  {
    header: words.fields.name,
    sortBy: ({ name }) => name,
    cell: ({ id, name, address }) => (
      <div className={styles.name}>
        <Link to={`/stores/${id}`}>{name}</Link>
        <p className="caption">{address}</p>
      </div>
    ),
  },
  { header: words.fields.seats, cell: ({ seats }) => seats, sortBy: ({ seats }) => seats, wideOnly: true },
  {
    header: words.waiting,
    cell: (store) => store.active && <Waiting store={store} />,
    sortBy: ({ live }) => live?.waiting ?? '',
    nowrap: true,
  },
  {
    header: words.status,
    cell: (store) => <Badge tone={store.active ? 'good' : 'plain'}>{words.statuses[statusOf(store)]}</Badge>,
    sortBy: statusOf,
  },
  {
    header: words.changed,
    cell: ({ updatedAt }) => <span className="caption">{formatMoment(updatedAt)}</span>,
    sortBy: ({ updatedAt }) => Date.parse(updatedAt),
    nowrap: true,
    wideOnly: true,
  },
];

function StoreTable({ stores }: { stores: OperatorStore[] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const view = useAppSelector((state) => state.storeList);
  const change = (changes: Partial<StoreListView>): void => void dispatch(storeList.actions.changed(changes));
  const { data: counts } = useAllCountsQuery(undefined, { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true });

  const search = useMemo(() => {
    const live = new Map(counts?.live.map((count) => [count.storeId, count]));
    const rows = stores.map((store): Row => ({ ...store, live: live.get(store.id) }));
    return createSearch(rows, ({ code, name, address }) => `${code} ${name} ${address}`);
  }, [stores, counts]);
  const query = useDeferredValue(view.query);
  const rows = useMemo(
    () => search(query).filter((store) => view.status === 'all' || view.status === statusOf(store)),
    [search, query, view.status],
  );

  return (
    <div className="stack">
      <div className={styles.filters}>
        <SearchField
          label={words.search}
          hideLabel
          placeholder={words.searchHint}
          value={view.query}
          onChange={(event) => change({ query: event.target.value })}
        />
        <SelectField
          label={words.status}
          hideLabel
          options={STATUS_OPTIONS}
          value={view.status}
          onChange={(event) => change({ status: event.target.value as StoreListView['status'] })}
        />
        <p className="caption" role="status">
          {rows.length < stores.length && words.found(rows.length)}
        </p>
      </div>
      {rows.length > 0 ? (
        <Table
          label={strings.common.nav.stores}
          columns={COLUMNS}
          rows={rows}
          rowKey={({ id }) => id}
          view={view}
          onViewChange={change}
          onOpen={({ id }) => navigate(`/stores/${id}`)}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          {...words.noMatch}
          actions={<Button onClick={() => change({ query: '', status: 'all' })}>{words.clearSearch}</Button>}
        />
      )}
    </div>
  );
}

export function StoresScreen(): ReactElement {
  const query = useStoresQuery();
  const stores = query.currentData ?? [];
  const active = stores.filter((store) => store.active).length;
  const addActions = (
    <>
      <LinkButton to="/import" icon={FileUp}>
        {strings.common.nav.import}
      </LinkButton>
      <LinkButton to="/stores/new" variant="primary" icon={Plus}>
        {words.add}
      </LinkButton>
    </>
  );

  return (
    <Page
      title={strings.common.nav.stores}
      description={stores.length > 0 && words.summary(active, stores.length - active)}
      actions={
        stores.length > 0 && (
          <>
            <ExportButton />
            {addActions}
          </>
        )
      }
    >
      <Remote
        query={query}
        empty={({ length }) => length === 0 && <EmptyState icon={StoreIcon} {...words.empty} actions={addActions} />}
      >
        {(loaded) => <StoreTable stores={loaded} />}
      </Remote>
    </Page>
  );
}
