import type { ReactElement } from 'react';
import type { DeskView } from '#domain/api/waits';
import { Notice, type Tone } from '../../components/Notice';
import { FIELDS, type Entries } from '../../store/deskEntries';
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
  paused: 'warn',
  ended: 'warn',
  uncounted: 'plain',
  closed: 'plain',
  entryClosed: 'plain',
};

interface Props {
  view: DeskView;
  seen: Seen;
  /** A cut would start after closing. */
  mayEndEarly: boolean;
  entries: Entries;
  refreshing: boolean;
  now: number;
}

/** What customers see, how old it is, and whether the last entry got there. */
export function CountStatus({ view, seen, mayEndEarly, entries, refreshing, now }: Props): ReactElement {
  const { t } = useWords();
  const { waiting, updatedAt, minutes } = view;
  const isCountSeen = seen === 'live' || seen === 'stale';
  const title = isCountSeen ? t('desk.seen.count', { count: waiting ?? 0 }) : t(`desk.seen.${seen}`);

  const field = FIELDS.find((each) => entries[each]?.trouble);
  const { value: count = 0, trouble } = (field && entries[field]) ?? {};
  if (field && trouble?.fate === 'unknown') {
    return (
      <Notice key="unknown" tone="warn" title={t(`desk.unknown.${field}`, { count })}>
        {t('desk.unknownWhy')}
      </Notice>
    );
  }
  if (trouble?.fate === 'overtaken') {
    return (
      <Notice key="overtaken" tone="warn" title={t('desk.overtaken', { count })}>
        {t('desk.overtakenWhy', { seen: title })}
      </Notice>
    );
  }
  if (field && trouble) {
    return (
      <Notice key="lost" tone="bad" title={t(`desk.lost.${field}`, { count })}>
        {t('desk.lostWhy', { seen: title, reason: failureMessage(trouble.failure) })}
      </Notice>
    );
  }
  if (entries.waiting ?? entries.cutting) return <Notice title={title}>{t('desk.sending')}</Notice>;

  const isDisbelieved = seen === 'live' && Boolean(view.feed?.problem) && !view.feed?.isOverridden;
  const doubt = isDisbelieved ? 'wrongMachine' : mayEndEarly ? 'mayEndEarly' : undefined;
  const why = refreshing ? (doubt ?? seen) : 'notRefreshing';
  return (
    <Notice tone={why === seen ? TONES[seen] : 'warn'} title={title}>
      {seen === 'live' && minutes && <p className={styles.minutes}>{formatMinutes(minutes)}</p>}
      {updatedAt && (
        <p>{t(isCountSeen ? 'desk.updated' : 'desk.counted', { age: formatAge(now - Date.parse(updatedAt)) })} </p>
      )}
      {why !== 'live' && <p>{t(`desk.why.${why}`)}</p>}
    </Notice>
  );
}
