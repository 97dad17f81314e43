import { CircleCheck, SearchX } from 'lucide-react';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import type { Overview, OverviewRow } from '#domain/api/overview';
import { CONCERNS } from '#domain/attention';
import { createSearch } from '#domain/search';
import { storeSearchText } from '#domain/storeNames';
import { SearchField, SelectField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/Page';
import { Table } from '../../components/Table';
import { classes } from '../../utils/classes';
import { formatDecimal } from '../../utils/format';
import { useAddressState } from '../../utils/hooks/useAddressState';
import { useWords } from '../../utils/strings';
import { overviewColumns } from './columns';
import styles from './Overview.module.css';

const FILTERS = ['all', 'attention', ...CONCERNS] as const;
type Filter = (typeof FILTERS)[number];

const keptTo = (filter: Filter, stores: readonly OverviewRow[]): readonly OverviewRow[] =>
  stores.filter(
    ({ concerns }) => filter === 'all' || concerns.some((concern) => filter === 'attention' || filter === concern),
  );

export function OverviewTable({ stores, chainMean }: Overview): ReactElement {
  const { t, language } = useWords();
  const [{ q: typed = '', show, sort, order, page }, change] = useAddressState<
    'q' | 'show' | 'sort' | 'order' | 'page'
  >();
  const filter = FILTERS.find((each) => each === show) ?? 'all';
  const query = useDeferredValue(typed);
  const search = useMemo(
    () =>
      createSearch(
        stores,
        (row) => storeSearchText({ ...row, address: '' }),
        ({ code }) => code,
      ),
    [stores],
  );
  const { items: found, areNearest } = useMemo(() => search(query), [search, query]);
  const rows = useMemo(() => keptTo(filter, found), [filter, found]);
  const columns = useMemo(() => overviewColumns(t, language), [t, language]);

  return (
    <div className={classes('stack', styles.overview)}>
      <div className={styles.bar}>
        <SearchField
          label={t('stores.search')}
          hideLabel
          placeholder={t('common.store.placeholder')}
          value={typed}
          onChange={(event) => change({ q: event.target.value, page: '' })}
        />
        <SelectField
          label={t('overview.show')}
          hideLabel
          options={FILTERS.map((value) => ({
            value,
            label: t('overview.counted', { name: t(`overview.filters.${value}`), stores: keptTo(value, found).length }),
          }))}
          value={filter}
          onChange={(event) => change({ show: event.target.value, page: '' })}
        />
        {chainMean !== null && <p>{t('overview.chainMean', { score: formatDecimal(chainMean) })}</p>}
      </div>
      {areNearest && <Notice>{t('common.select.nearest')}</Notice>}
      {rows.length > 0 ? (
        <Table
          label={t('common.nav.overview')}
          columns={columns}
          rows={rows}
          rowKey={({ id }) => id}
          view={{ sort, descending: order === 'descending', page: Math.trunc(Number(page)) || 0 }}
          onViewChange={(view) =>
            change({ sort: view.sort, order: view.descending ? 'descending' : '', page: String(view.page || '') })
          }
        />
      ) : found.length > 0 ? (
        <EmptyState icon={CircleCheck} title={t('overview.noConcern')} />
      ) : (
        <EmptyState icon={SearchX} title={t('stores.noMatch.title')} description={t('stores.noMatch.description')} />
      )}
    </div>
  );
}
