import type { ReactElement, ReactNode } from 'react';
import { useOpenLink } from '../../components/account/useOpenLink';
import { Button, EmptyState, Screen } from '../../components/ui';
import { selectUpdateUrl } from '../../store/appStatus/slice';
import { useAppSelector } from '../../store/hooks';
import { useWords } from '../../utils/strings';

interface Props {
  /** Given for a pushed screen. */
  onBack?(): void;
  children: ReactElement;
}

/** Stands in for a screen that is of no use without the server, while the server turns this version away. */
export function NeedsCurrentApp({ onBack, children }: Props): ReactNode {
  const { t } = useWords();
  const open = useOpenLink();
  const url = useAppSelector(selectUpdateUrl);
  if (!url) return children;
  return (
    <Screen title={t('appStatus.update.screen')} onBack={onBack}>
      <EmptyState picture="update" title={t('appStatus.update.title')} message={t('appStatus.update.message')}>
        <Button kind="primary" label={t('appStatus.update.action')} onPress={() => open(url)} />
      </EmptyState>
    </Screen>
  );
}
