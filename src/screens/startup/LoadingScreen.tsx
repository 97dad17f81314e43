import { useSyncExternalStore, type ReactElement } from 'react';
import { FullScreenMessage } from '../../components/startup/FullScreenMessage';
import { Button, Loading, useConfirm } from '../../components/ui';
import type { Vault } from '../../store/persistence/Vault';
import { useWords } from '../../utils/strings';

/** Shown until stored state has loaded, and offers the way on when it will not. */
export function LoadingScreen({ vault }: { vault: Vault }): ReactElement {
  const problem = useSyncExternalStore(vault.subscribe, vault.currentProblem);
  const confirm = useConfirm();
  const { t } = useWords();
  if (!problem) return <Loading />;

  const what = problem.slice === 'charts' || problem.slice === 'settings' ? problem.slice : 'other';
  const slow = problem.kind === 'slow';
  const askToStartFresh = async (): Promise<void> => {
    const agrees = await confirm((t) => ({
      title: t('common.storage.confirmTitle'),
      message: t(`common.storage.confirm.${what}`),
      confirmLabel: t('common.storage.setAside'),
    }));
    if (agrees) problem.startFresh();
  };

  return (
    <FullScreenMessage
      picture={slow ? 'timer-sand' : 'folder-alert-outline'}
      title={slow ? t('common.storage.slowTitle') : t('common.storage.failedTitle')}
      message={slow ? t('common.storage.slow') : t(`common.storage.failed.${what}`)}
    >
      <Button kind="primary" label={t('common.retry')} onPress={vault.retryAll} />
      <Button label={t('common.storage.startFresh')} onPress={askToStartFresh} />
    </FullScreenMessage>
  );
}
