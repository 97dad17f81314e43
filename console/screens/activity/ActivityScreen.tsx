import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AuditEntry } from '#domain/api/audit';
import { Button } from '../../components/Button';
import { Badge, FailureNotice } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useActivityInfiniteQuery } from '../../store/activity';
import { formatMoment } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import { describeEvent } from './describeEvent';

/** An entry that was stored without an event has only its English summary. */
function Change({ event, summary }: AuditEntry): ReactElement {
  const sentence = event && describeEvent(event);
  return (
    <p className="cellText" lang={sentence ? undefined : 'en'}>
      {sentence ?? summary}
    </p>
  );
}

const columnsOf = (t: T): Column<AuditEntry>[] => [
  { header: t('activity.when'), cell: ({ at }) => <time dateTime={at}>{formatMoment(at)}</time>, nowrap: true },
  {
    header: t('activity.area'),
    cell: ({ subject }) => <Badge>{t(`activity.subjects.${subject}`)}</Badge>,
    wideOnly: true,
  },
  { header: t('activity.what'), cell: (entry) => <Change {...entry} /> },
  {
    header: t('activity.who'),
    cell: ({ by }) => <p className="cellText soft">{by === 'feed' ? t('desk.feed.title') : by}</p>,
  },
];

export function ActivityScreen(): ReactElement {
  const { t } = useWords();
  const query = useActivityInfiniteQuery();
  const olderFailed = query.isFetchNextPageError;
  return (
    <Page title={t('common.nav.activity')} description={t('activity.description')}>
      <Remote
        query={olderFailed ? { ...query, error: undefined } : query}
        empty={({ pages }) =>
          pages[0]?.entries.length === 0 && (
            <EmptyState
              icon={History}
              title={t('activity.empty.title')}
              description={t('activity.empty.description')}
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
