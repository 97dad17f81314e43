import { CircleAlert, WifiOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { isUnreachable } from '#domain/api/failure';
import { failureMessage } from '../utils/failure';
import { formatMoment } from '../utils/format';
import { useWords } from '../utils/strings';
import { Button, Spinner } from './Button';
import { Notice } from './Notice';
import { EmptyState } from './Page';
import styles from './Page.module.css';

export interface RemoteQuery<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface Props<Data> {
  query: RemoteQuery<Data>;
  /** What to show instead of the children when the data holds nothing. */
  empty?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function Loading(): ReactElement {
  const { t } = useWords();
  return (
    <p className={styles.loading} role="status">
      <Spinner />
      {t('common.loading')}
    </p>
  );
}

/** Every state of a request: loading, offline, failed, empty, ready, and ready but no longer refreshing. */
export function Remote<Data>({ query, empty, children }: Props<Data>): ReactElement {
  const { t } = useWords();
  const { currentData, error, isFetching, fulfilledTimeStamp = 0 } = query;
  const retry = (
    <Button busy={isFetching} onClick={() => query.refetch()}>
      {t('common.retry')}
    </Button>
  );

  if (currentData === undefined) {
    if (!error) return <Loading />;
    const offline = isUnreachable(error);
    return (
      <div role="alert">
        <EmptyState
          icon={offline ? WifiOff : CircleAlert}
          title={offline ? t('common.unreachable') : t('common.loadFailed')}
          description={failureMessage(error)}
          actions={retry}
        />
      </div>
    );
  }
  return (
    <>
      {Boolean(error) && (
        <Notice tone="warn" action={retry}>
          {t('common.staleSince', { moment: formatMoment(fulfilledTimeStamp) })}
        </Notice>
      )}
      {empty?.(currentData) || children(currentData)}
    </>
  );
}
