import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/Dialog';
import { useToast } from '../../../store/hooks';
import { isOutdated } from '../../../utils/failure';
import { useWords } from '../../../utils/strings';

interface Props {
  title: string;
  body: string;
  done: string;
  remove: () => Promise<{ error?: unknown }>;
  onClose: () => void;
}

export function RemoveDialog({ title, body, done, remove, onClose }: Props): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  const confirm = async (): Promise<void> => {
    setAttempt({ busy: true });
    const { error } = await remove();
    if (error && !isOutdated(error)) return setAttempt({ error });
    // What someone else has just saved is behind the dialog, and must be seen before it is removed.
    toast(error ? t('errors.codes.record_changed') : done, error ? 'bad' : 'good');
    onClose();
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('appStatus.remove')}
      busy={busy}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{body}</p>
    </ConfirmDialog>
  );
}
