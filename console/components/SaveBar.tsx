import type { ReactElement } from 'react';
import { classes } from '../utils/classes';
import { useWords } from '../utils/strings';
import { Button } from './Button';
import { FailureNotice, Notice } from './Notice';
import styles from './Page.module.css';

interface Props {
  label: string;
  dirty: boolean;
  busy: boolean;
  /** Some fields hold errors. */
  invalid: boolean;
  error: unknown;
  onDiscard: () => void;
}

/** The foot of a long form. It stays in view, and says whether everything is saved. */
export function SaveBar({ label, dirty, busy, invalid, error, onDiscard }: Props): ReactElement {
  const { t } = useWords();
  return (
    <div className={classes('stack', styles.saveBar)}>
      {invalid ? (
        <Notice tone="bad">{t('common.fixErrors')}</Notice>
      ) : (
        <FailureNotice title={t('common.notSaved')} error={error} />
      )}
      <div className="row">
        <p role="status">{dirty && t('common.unsaved')}</p>
        {dirty && <Button onClick={onDiscard}>{t('common.leave.discard')}</Button>}
        <Button type="submit" variant="primary" busy={busy}>
          {label}
        </Button>
      </div>
    </div>
  );
}
