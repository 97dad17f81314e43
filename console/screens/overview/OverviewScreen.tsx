import { SearchX, Store } from 'lucide-react';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { Overview } from '#domain/api/overview';
import { createSearch } from '#domain/search';
import { storeSearchText } from '#domain/storeNames';
import { MINUTE_MS } from '#domain/time';
import { ExportButton } from '../../components/ExportButton';
import { SearchField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table } from '../../components/Table';
import { useOverviewQuery } from '../../store/overview';
import { useExportTableMutation } from '../../store/stores';
import { classes } from '../../utils/classes';
import { formatDecimal } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { ChainEntry } from './ChainEntry';
import { overviewColumns } from './columns';
import styles from './Overview.module.css';

function OverviewTable({ stores, chainMean }: Overview): ReactElement {
  const { t, language } = useWords();
  const [typed, setTyped] = useState('');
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
  const { items: rows, areNearest } = useMemo(() => search(query), [search, query]);
  const columns = useMemo(() => overviewColumns(t, language), [t, language]);

  return (
    <div className={classes('stack', styles.overview)}>
      <div className={styles.bar}>
        <SearchField
          label={t('stores.search')}
          hideLabel
          placeholder={t('common.store.placeholder')}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        {chainMean !== null && <p>{t('overview.chainMean', { score: formatDecimal(chainMean) })}</p>}
      </div>
      {areNearest && <Notice>{t('common.select.nearest')}</Notice>}
      {rows.length > 0 ? (
        <Table label={t('common.nav.overview')} columns={columns} rows={rows} rowKey={({ id }) => id} />
      ) : (
        <EmptyState icon={SearchX} title={t('stores.noMatch.title')} description={t('stores.noMatch.description')} />
      )}
    </div>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useWords();
  const query = useOverviewQuery(undefined, { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true });
  const [exportTable] = useExportTableMutation();
  return (
    <Page
      title={t('common.nav.overview')}
      description={t('overview.description')}
      actions={
        <>
          <ChainEntry />
          <ExportButton
            name="overview"
            title={t('overview.export.title')}
            body={t('overview.export.body')}
            onExport={exportTable}
          />
        </>
      }
    >
      <Remote
        query={query}
        empty={({ stores }) =>
          stores.length === 0 && (
            <EmptyState
              icon={Store}
              title={t('common.store.none.title')}
              description={t('common.store.none.description')}
            />
          )
        }
      >
        {(overview) => <OverviewTable {...overview} />}
      </Remote>
    </Page>
  );
}
