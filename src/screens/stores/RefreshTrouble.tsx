import type { ReactElement } from 'react';
import { Freshness, Notice } from '../../components/ui';
import type { Remote } from '../../utils/remote';
import { useWords } from '../../utils/strings';

interface RefreshTroubleProps {
  remote: Remote<unknown>;
  missing: string;
  /** The stores under `remote`. One notice and one retry serve both. */
  fallback: Remote<unknown>;
}

export function RefreshTrouble({ remote, missing, fallback }: RefreshTroubleProps): ReactElement | null {
  const { t } = useWords();
  const failed = [remote, fallback].filter(({ failure }) => failure);
  const [first] = failed;
  if (!first) return null;
  const retry = (): void => failed.forEach((each) => each.retry());
  if (first.data !== undefined) return <Freshness remote={{ ...first, retry }} />;
  return <Notice tone="warn" message={missing} action={{ label: t('common.retry'), onPress: retry }} />;
}
