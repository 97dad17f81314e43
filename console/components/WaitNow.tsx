import type { ReactElement } from 'react';
import type { LiveCount } from '#domain/api/waits';
import { isStale } from '#domain/liveWait';
import { formatAge, formatMinutes, formatNumber } from '../utils/format';
import { useWords } from '../utils/strings';
import { Badge } from './Notice';
import styles from './WaitNow.module.css';

interface Props {
  isOpen: boolean;
  live: Omit<LiveCount, 'cutting'> | null | undefined;
  now: number;
}

/** A store's queue in a table cell. It marks an open store whose count has fallen behind. */
export function WaitNow({ isOpen, live, now }: Props): ReactElement {
  const { t } = useWords();
  if (!isOpen) return <span className="caption">{t('overview.closed')}</span>;
  if (!live?.updatedAt || live.waiting === null) return <span className="caption">{t('overview.noCount')}</span>;
  const { waiting, updatedAt, minutes } = live;
  const age = formatAge(now - Date.parse(updatedAt));
  const wait = minutes && formatMinutes(minutes);
  return (
    <>
      <strong className={styles.count}>{formatNumber(waiting)}</strong>{' '}
      {isStale(updatedAt, now) ? <Badge tone="warn">{age}</Badge> : <span className="caption">{wait ?? age}</span>}
    </>
  );
}
