import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { classes } from '../utils/classes';
import { useWords } from '../utils/strings';
import { Button } from './Button';
import styles from './Dialog.module.css';
import { FailureNotice } from './Notice';

interface Props {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A modal question or short form. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useWords();
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing before removal hands the focus back to the control that opened it.
    return () => element?.close();
  }, []);

  return (
    <dialog
      ref={dialog}
      className={styles.dialog}
      aria-labelledby={titleId}
      aria-busy={busy}
      onCancel={(event) => {
        event.preventDefault();
        if (!busy) onCancel();
      }}
      // A browser closes a dialog on the second Escape, whatever the page says.
      onClose={(event) => event.currentTarget.isConnected && !event.currentTarget.open && onCancel()}
    >
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          event.stopPropagation();
          if (!busy) onConfirm();
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <FailureNotice error={error} />
        <div className={classes('row', styles.actions)}>
          <Button disabled={busy} onClick={onCancel}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button type="submit" variant="primary" busy={busy}>
            {confirmLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
