import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { Loading } from '../../components/Remote';
import { useWords } from '../../utils/strings';

interface Props {
  title: string;
  confirmLabel: string;
  by: string | null;
  /** What the other admin saved, once it has loaded. */
  children: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConflictDialog({ by, children, ...dialog }: Props): ReactElement {
  const { t } = useWords();
  return (
    <ConfirmDialog {...dialog} cancelLabel={t('common.leave.stay')}>
      <p>{t('draw.conflict.body', { by: by ?? t('draw.conflict.someone') })}</p>
      {children || <Loading />}
    </ConfirmDialog>
  );
}
