import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { OverviewRow } from '#domain/api/overview';
import type { Language } from '#domain/languages';
import { isStale } from '#domain/liveWait';
import { storeName } from '#domain/storeNames';
import { Badge } from '../../components/Notice';
import type { Column } from '../../components/Table';
import { WaitNow } from '../../components/WaitNow';
import { useServerNow } from '../../store/hooks';
import { formatAge, formatDecimal, formatNumber, formatPercent } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';

const note = (text: string): ReactElement => <span className="caption">{text}</span>;

function Waiting({ row: { isOpen, live } }: { row: OverviewRow }): ReactElement {
  return <WaitNow isOpen={isOpen} live={live} now={useServerNow()} />;
}

/** A closed store's machines may be switched off, so only an open one's silence is marked. */
function Feed({ row: { feedHeardAt, isOpen } }: { row: OverviewRow }): ReactElement {
  const { t } = useWords();
  const now = useServerNow();
  if (!feedHeardAt) return note(t('overview.unconnected'));
  if (!isOpen || !isStale(feedHeardAt, now)) return <Badge tone="good">{t('overview.connected')}</Badge>;
  return (
    <>
      <Badge tone="warn">{t('overview.silent')}</Badge>
      <p className="caption">{t('overview.lastHeard', { age: formatAge(now - Date.parse(feedHeardAt)) })}</p>
    </>
  );
}

export const overviewColumns = (t: T, language: Language): Column<OverviewRow>[] => [
  {
    id: 'code',
    header: t('stores.fields.code'),
    cell: ({ code }) => code,
    sortBy: ({ code }) => code,
    nowrap: true,
    wideOnly: true,
  },
  {
    id: 'name',
    header: t('overview.store'),
    cell: (row) => <Link to={`/desk?store=${row.id}`}>{storeName(row, language)}</Link>,
    sortBy: (row) => storeName(row, language),
  },
  {
    id: 'now',
    header: t('overview.now'),
    cell: (row) => <Waiting row={row} />,
    sortBy: ({ live }) => live?.waiting,
    descendingFirst: true,
    nowrap: true,
  },
  {
    id: 'feed',
    header: t('overview.feed'),
    cell: (row) => <Feed row={row} />,
    sortBy: ({ feedHeardAt }) => feedHeardAt && Date.parse(feedHeardAt),
  },
  {
    id: 'peak',
    header: t('overview.peak'),
    cell: ({ peak }) => (peak === null ? note(t('overview.none')) : formatNumber(peak)),
    sortBy: ({ peak }) => peak,
    descendingFirst: true,
    align: 'end',
  },
  {
    id: 'fresh',
    header: t('overview.fresh'),
    cell: ({ freshShare }) => (freshShare === null ? note(t('overview.none')) : formatPercent(freshShare)),
    sortBy: ({ freshShare }) => freshShare,
    align: 'end',
  },
  {
    id: 'score',
    header: t('overview.score'),
    cell: ({ id, score }) =>
      score === null ? note(t('overview.hidden')) : <Link to={`/feedback?store=${id}`}>{formatDecimal(score)}</Link>,
    sortBy: ({ score }) => score,
    align: 'end',
  },
  {
    id: 'change',
    header: t('overview.change'),
    cell: ({ change }) => (change === 0 ? note(t('overview.same')) : change && formatDecimal(change, 1, true)),
    sortBy: ({ change }) => change,
    align: 'end',
  },
];
