import type { ReactElement } from 'react';
import type { CommentHiding } from '#domain/api/satisfaction';
import { ConfirmDialog } from '../../components/Dialog';
import { useHideCommentMutation } from '../../store/feedback';
import { useToast } from '../../store/hooks';
import { useWords } from '../../utils/strings';
import styles from './Feedback.module.css';

type Props = CommentHiding & { storeId: string; month: string; onClose: () => void };

/** Asks before a comment is hidden or restored, since the list may have moved under the finger. */
export function HidingDialog({ onClose, ...asked }: Props): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [send, { isLoading, error }] = useHideCommentMutation();
  const way = asked.hidden ? 'hide' : 'restore';

  const confirm = async (): Promise<void> => {
    if ((await send(asked)).error) return;
    toast(t(`feedback.${way}.done`));
    onClose();
  };

  return (
    <ConfirmDialog
      title={t(`feedback.${way}.title`)}
      confirmLabel={t(`feedback.${way}.action`)}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <blockquote className={styles.quote} dir="auto">
        {asked.comment}
      </blockquote>
      <p>{t(`feedback.${way}.body`)}</p>
    </ConfirmDialog>
  );
}
