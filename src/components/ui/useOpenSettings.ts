import { useCallback } from 'react';
import { openSystemSettings } from '../../utils/device/systemSettings';
import { useConfirm } from './ConfirmProvider';

/** The handler of a "Settings" link: opens the system's settings, or explains the way where it cannot. */
export function useOpenSettings(open = openSystemSettings): () => Promise<void> {
  const confirm = useConfirm();
  return useCallback(async () => {
    if (await open()) return;
    await confirm((t) => ({
      title: t('common.settings.link'),
      message: t('common.settings.byHand'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    }));
  }, [confirm, open]);
}
