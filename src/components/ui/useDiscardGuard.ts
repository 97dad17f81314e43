import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { strings } from '../../utils/strings';
import { useConfirm } from './ConfirmProvider';

/** Asks before a pushed screen with unsaved edits is left, by its button, a swipe or Android's back button. */
export function useDiscardGuard(hasEdits: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasEdits, async ({ data }) => {
    const { title, message, discard, keep } = strings.common.unsaved;
    if (!(await confirm({ title, message, confirmLabel: discard, cancelLabel: keep }))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
