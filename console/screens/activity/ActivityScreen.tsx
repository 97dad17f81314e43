import { History, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AuditEntry } from '#domain/api/audit';
import { Button } from '../../components/Button';
import { Badge, FailureNotice } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useActivityInfiniteQuery } from '../../store/activity';
import { formatMoment } from '../../utils/format';
import { useAddressState } from '../../utils/hooks/useAddressState';
import { useWords, type T } from '../../utils/strings';
import { describePerson } from './describeEvent';
import { Entry } from './Entry';
import { filterOf, Filters, type FilterKey } from './Filters';

const columnsOf = (t: T): Column<AuditEntry>[] => [
  { header: t('activity.when'), cell: ({ at }) => <time dateTime={at}>{formatMoment(at)}</time>, nowrap: true },
  {
    header: t('activity.area'),
    cell: ({ subject }) => <Badge>{t(`activity.subjects.${subject}`)}</Badge>,
    wideOnly: true,
  },
  { header: t('activity.what'), cell: (entry) => <Entry {...entry} /> },
  {
    header: t('activity.who'),
    cell: ({ by }) => <p className="cellText soft">{describePerson(by)}</p>,
  },
];

export function ActivityScreen(): ReactElement {
  const { t } = useWords();
  const [chosen, choose] = useAddressState<FilterKey>();
  const isFiltered = Boolean(chosen.by ?? chosen.store ?? chosen.from ?? chosen.to);
  const query = useActivityInfiniteQuery(filterOf(chosen));
  const olderFailed = query.isFetchNextPageError;
  return (
    <Page
      title={t('common.nav.activity')}
      description={t('activity.description')}
      actions={
        isFiltered && (
          <Button onClick={() => choose({ by: '', store: '', from: '', to: '' })}>{t('activity.filters.clear')}</Button>
        )
      }
    >
      <Filters chosen={chosen} onChange={choose} />
      <Remote
        query={olderFailed ? { ...query, error: undefined } : query}
        empty={({ pages }) =>
          pages[0]?.entries.length === 0 && (
            <EmptyState
              icon={isFiltered ? SearchX : History}
              title={t(`activity.${isFiltered ? 'noMatch' : 'empty'}.title`)}
              description={t(`activity.${isFiltered ? 'noMatch' : 'empty'}.description`)}
            />
          )
        }
      >
        {({ pages }) => {
          const entries = pages.flatMap((page) => page.entries);
          return (
            <div className="stack">
              <Table
                label={t('common.nav.activity')}
                columns={columnsOf(t)}
                rows={entries}
                rowKey={({ id }) => id}
                pageSize={entries.length}
              />
              <FailureNotice error={olderFailed && query.error} />
              {query.hasNextPage && (
                <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                  {t('activity.older')}
                </Button>
              )}
            </div>
          );
        }}
      </Remote>
    </Page>
  );
}
