import type { ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import type { LiveCount } from '#domain/api/waits';
import { isStale } from '#domain/liveWait';
import { isOpenAt } from '#domain/openHours';
import { storeWallClock } from '#domain/time';
import { Notice } from '../../components/Notice';
import type { Entry } from '../../store/desk';
import { useServerNow } from '../../store/hooks';
import { formatAge } from '../../utils/format';
import { strings } from '../../utils/strings';

const words = strings.desk;

interface Props {
  store: Store;
  live: LiveCount;
  entry: Entry | undefined;
  refreshing: boolean;
}

function Delivery({ live: { waiting, updatedAt }, entry, refreshing, now }: Props & { now: number }): ReactElement {
  if (entry?.problem) {
    return (
      <Notice key="lost" tone="bad" title={words.lost(entry.waiting)}>
        {waiting !== null && `${words.shown(waiting)}.`} {entry.problem}
      </Notice>
    );
  }
  if (waiting === null || updatedAt === null) {
    return <Notice title={words.noCount}>{entry ? words.sending : words.noCountHint}</Notice>;
  }
  if (entry) return <Notice title={words.shown(waiting)}>{words.sending}</Notice>;

  const warning = refreshing ? isStale(updatedAt, now) && words.stale : words.notRefreshing;
  return (
    <Notice tone={warning ? 'warn' : 'good'} title={words.shown(waiting)}>
      {words.updated(formatAge(now - Date.parse(updatedAt)))} {warning}
    </Notice>
  );
}

/** What customers see, how old it is, and whether the last entry got there. */
export function CountStatus(props: Props): ReactElement {
  const { store } = props;
  const now = useServerNow();
  return (
    <>
      <Delivery {...props} now={now} />
      <p className="caption">
        {isOpenAt(store.openHours, storeWallClock(store, now)) ? words.open(store.seats) : words.closed}
      </p>
    </>
  );
}
