import { Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { MINUTE_MS } from '#domain/time';
import { ExportButton } from '../../components/ExportButton';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { useOverviewQuery } from '../../store/overview';
import { useExportTableMutation } from '../../store/stores';
import { useWords } from '../../utils/strings';
import { ChainEntry } from './ChainEntry';
import { OverviewTable } from './OverviewTable';

export function OverviewScreen(): ReactElement {
  const { t, language } = useWords();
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
            onExport={(asked) => exportTable({ ...asked, lang: language })}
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
