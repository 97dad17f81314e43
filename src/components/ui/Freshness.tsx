import type { ReactElement } from 'react';
import { MINUTE_MS } from '#domain/time';
import { isUnreachable } from '#domain/api/failure';
import { useDeviceNow } from '../../utils/hooks/useDeviceNow';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';
import { Notice } from './Notice';
import { Text } from './Text';

/** The age of what is on screen: a quiet line, or a warning with a retry when it could not be refreshed. */
export function Freshness({ remote }: { remote: Remote<unknown> }): ReactElement | null {
  const { t, format } = useWords();
  const now = useDeviceNow(MINUTE_MS / 2);
  const { failure, loadedAt, retry } = remote;
  if (loadedAt === undefined) return null;
  const age = format.age(now - loadedAt);
  if (!failure) {
    return (
      <Text variant="caption" color="inkSoft" center>
        {t('common.remote.updated', { age })}
      </Text>
    );
  }
  const action = { label: t('common.retry'), onPress: retry };
  return isUnreachable(failure) ? (
    <Notice tone="warn" icon="wifi-off" message={t('common.remote.offlineSince', { age })} action={action} />
  ) : (
    <Notice tone="warn" message={t('common.remote.failedSince', { age })} action={action} />
  );
}
