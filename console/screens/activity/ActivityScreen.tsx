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
import { strings } from '../../utils/strings';

const words = strings.activity;

const COLUMNS: Column<AuditEntry>[] = [
  { header: words.when, cell: ({ at }) => <time dateTime={at}>{formatMoment(at)}</time>, nowrap: true },
  { header: words.area, cell: ({ subject }) => <Badge>{words.subjects[subject]}</Badge>, wideOnly: true },
  { header: words.what, cell: ({ summary }) => <p className="cellText">{summary}</p> },
  { header: words.who, cell: ({ by }) => <p className="cellText soft">{by}</p> },
];

export function ActivityScreen(): ReactElement {
  const query = useActivityInfiniteQuery();
  const olderFailed = query.isFetchNextPageError;
  return (
    <Page title={strings.common.nav.activity} description={words.description}>
      <Remote
        query={olderFailed ? { ...query, error: undefined } : query}
        empty={({ pages }) => pages[0]?.entries.length === 0 && <EmptyState icon={History} {...words.empty} />}
      >
        {({ pages }) => {
          const entries = pages.flatMap((page) => page.entries);
          return (
            <div className="stack">
              <Table
                label={strings.common.nav.activity}
                columns={COLUMNS}
                rows={entries}
                rowKey={({ id }) => id}
                pageSize={entries.length}
              />
              <FailureNotice error={olderFailed && query.error} />
              {query.hasNextPage && (
                <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                  {words.older}
                </Button>
              )}
            </div>
          );
        }}
      </Remote>
    </Page>
  );
}
