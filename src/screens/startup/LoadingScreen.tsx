import { useSyncExternalStore, type ReactElement } from 'react';
import { FullScreenMessage } from '../../components/startup/FullScreenMessage';
import { Button, Loading, useConfirm } from '../../components/ui';
import type { Vault } from '../../store/persistence/Vault';
import { strings } from '../../utils/strings';

const words = strings.common.storage;
const NAMES: Record<string, string> = words.names;

/** Shown until stored state has loaded, and offers the way on when it will not. */
export function LoadingScreen({ vault }: { vault: Vault }): ReactElement {
  const problem = useSyncExternalStore(vault.subscribe, vault.currentProblem);
  const confirm = useConfirm();
  if (!problem) return <Loading />;

  const what = NAMES[problem.slice] ?? words.names.other;
  const slow = problem.kind === 'slow';
  const askToStartFresh = async (): Promise<void> => {
    const question = { title: words.confirmTitle, message: words.confirm(what), confirmLabel: words.setAside };
    if (await confirm(question)) problem.startFresh();
  };

  return (
    <FullScreenMessage
      picture={slow ? 'timer-sand' : 'folder-alert-outline'}
      title={slow ? words.slowTitle : words.failedTitle}
      message={slow ? words.slow : words.failed(what)}
    >
      <Button kind="primary" label={strings.common.retry} onPress={vault.retryAll} />
      <Button label={words.startFresh} onPress={askToStartFresh} />
    </FullScreenMessage>
  );
}
