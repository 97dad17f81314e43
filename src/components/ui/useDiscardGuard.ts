import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './ConfirmProvider';

/** Asks before a pushed screen with unsaved edits is left, by its button, a swipe or Android's back button. */
export function useDiscardGuard(hasEdits: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasEdits, async ({ data }) => {
    const discards = await confirm((t) => ({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
    }));
    if (!discards) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
