import type { ReactElement } from 'react';
import type { DeskView } from '#domain/api/waits';
import { Notice, type Tone } from '../../components/Notice';
import type { Entry } from '../../store/desk';
import { failureMessage } from '../../utils/failure';
import { formatAge, formatMinutes } from '../../utils/format';
import { useWords } from '../../utils/strings';
import type { Seen } from './customerView';
import styles from './Desk.module.css';

const TONES: Record<Seen, Tone> = {
  live: 'good',
  stale: 'warn',
  beforeOpening: 'warn',
  inactive: 'warn',
  uncounted: 'plain',
  closed: 'plain',
  entryClosed: 'plain',
};

interface Props {
  view: DeskView;
  seen: Seen;
  entry: Entry | undefined;
  refreshing: boolean;
  now: number;
}

/** What customers see, how old it is, and whether the last entry got there. */
export function CountStatus({ view, seen, entry, refreshing, now }: Props): ReactElement {
  const { t } = useWords();
  const { waiting, updatedAt, minutes } = view;
  const title =
    seen === 'live' || seen === 'stale' ? t('desk.seen.count', { count: waiting ?? 0 }) : t(`desk.seen.${seen}`);

  if (entry?.problem) {
    const onlyStylists = entry.cutting !== undefined && entry.waiting === waiting;
    return (
      <Notice
        key="lost"
        tone="bad"
        title={onlyStylists ? t('desk.lostCutting') : t('desk.lost', { count: entry.waiting })}
      >
        {t('desk.lostWhy', { seen: title, reason: failureMessage(entry.problem) })}
      </Notice>
    );
  }
  if (entry) return <Notice title={title}>{t('desk.sending')}</Notice>;

  const why = refreshing ? seen : 'notRefreshing';
  return (
    <Notice tone={refreshing ? TONES[seen] : 'warn'} title={title}>
      {seen === 'live' && minutes && <p className={styles.minutes}>{formatMinutes(minutes)}</p>}
      {updatedAt && <p>{t('desk.updated', { age: formatAge(now - Date.parse(updatedAt)) })} </p>}
      {why !== 'live' && <p>{t(`desk.why.${why}`)}</p>}
    </Notice>
  );
}
