import type { ReactElement, ReactNode } from 'react';
import { isUnreachable } from '#domain/api/failure';
import { describeFailure } from '../../utils/describeFailure';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Freshness } from './Freshness';
import { Loading } from './Loading';

interface RemoteViewProps<Data> {
  remote: Remote<Data>;
  children(data: Data): ReactNode;
  empty?: { when(data: Data): boolean; show: ReactElement };
  offlineTitle?: string;
  /** For a layout that places `Freshness` itself. */
  hideAge?: boolean;
}

/** The five states of anything fetched: loading, ready with its age, empty, offline, and failed with a retry. */
export function RemoteView<Data>({
  remote,
  children,
  empty,
  offlineTitle,
  hideAge,
}: RemoteViewProps<Data>): ReactElement {
  const { t } = useWords();
  const { data, failure, isFetching, retry } = remote;
  if (data !== undefined) {
    return (
      <>
        {!hideAge && failure && <Freshness remote={remote} />}
        {empty?.when(data) ? empty.show : children(data)}
        {!hideAge && !failure && <Freshness remote={remote} />}
      </>
    );
  }
  if (!failure) return <Loading />;
  const offline = isUnreachable(failure);
  return (
    <EmptyState
      picture={offline ? 'wifi-off' : 'cloud-alert'}
      title={offline ? (offlineTitle ?? t('common.remote.offlineTitle')) : t('common.remote.failedTitle')}
      message={describeFailure(failure, t)}
    >
      <Button label={t('common.retry')} onPress={retry} busy={isFetching} />
    </EmptyState>
  );
}
