import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { OverviewRow } from '#domain/api/overview';
import type { Language } from '#domain/languages';
import { storeName } from '#domain/storeNames';
import { Badge } from '../../components/Notice';
import type { Column } from '../../components/Table';
import { WaitNow } from '../../components/WaitNow';
import { useServerNow } from '../../store/hooks';
import { describeStop } from '../../utils/entryWords';
import { formatAge, formatDecimal, formatNumber, formatPercent } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import styles from './Overview.module.css';

const note = (text: string): ReactElement => <span className="caption">{text}</span>;

function Waiting({ row }: { row: OverviewRow }): ReactElement {
  const { t } = useWords();
  const now = useServerNow();
  const { isOpen, live, stopped, concerns } = row;
  if (stopped) {
    return (
      <>
        <Badge tone="warn">{t('overview.stopped')}</Badge>
        <p className="caption">{describeStop(stopped, row)}</p>
      </>
    );
  }
  if (!live && concerns.includes('staleCount')) return <Badge tone="warn">{t('overview.noCount')}</Badge>;
  return (
    <span className={styles.wait}>
      <WaitNow isOpen={isOpen} live={live} now={now} />
    </span>
  );
}

function Feed({ row: { feedHeardAt, feedProblem, concerns } }: { row: OverviewRow }): ReactElement {
  const { t } = useWords();
  const now = useServerNow();
  if (!feedHeardAt) return note(t('overview.unconnected'));
  if (feedProblem) {
    return (
      <>
        <Badge tone="bad">{t('overview.wrong')}</Badge>
        <p className="caption">{t(`desk.feed.problems.${feedProblem}.what`)}</p>
      </>
    );
  }
  if (!concerns.includes('silentMachine')) return <Badge tone="good">{t('overview.connected')}</Badge>;
  return (
    <>
      <Badge tone="warn">{t('overview.silent')}</Badge>
      <p className="caption">{t('overview.lastHeard', { age: formatAge(now - Date.parse(feedHeardAt)) })}</p>
    </>
  );
}

function Score({ row: { id, score, concerns } }: { row: OverviewRow }): ReactElement {
  const { t } = useWords();
  if (score === null) return note(t('overview.hidden'));
  return (
    <>
      {concerns.includes('lowScore') && <Badge tone="warn">{t('overview.low')}</Badge>}{' '}
      <Link to={`/feedback?store=${id}`}>{formatDecimal(score)}</Link>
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
  },
  {
    id: 'feed',
    header: t('overview.feed'),
    cell: (row) => <Feed row={row} />,
    sortBy: ({ feedHeardAt, feedProblem }) => (feedProblem ? 0 : feedHeardAt && Date.parse(feedHeardAt)),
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
    cell: (row) => <Score row={row} />,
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
