import { useCallback } from 'react';
import { openSystemSettings } from '../../utils/device/systemSettings';
import { strings } from '../../utils/strings';
import { useConfirm } from './ConfirmProvider';

/** The handler of a "Settings" link: opens the system's settings, or explains the way where it cannot. */
export function useOpenSettings(open = openSystemSettings): () => Promise<void> {
  const confirm = useConfirm();
  return useCallback(async () => {
    if (await open()) return;
    const { settings, ok } = strings.common;
    await confirm({ title: settings.link, message: settings.byHand, confirmLabel: ok, cancelLabel: null });
  }, [confirm, open]);
}
