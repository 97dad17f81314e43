import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { classes } from '../utils/classes';
import type { SavedForm } from '../utils/hooks/useSavedForm';
import { useWords } from '../utils/strings';
import { Button } from './Button';
import { FailureNotice, Notice } from './Notice';
import styles from './Page.module.css';

interface Props<Saved, Values extends FieldValues, Output> {
  label: string;
  editor: SavedForm<Saved, Values, Output>;
}

/** The foot of a long form. It stays in view, and says whether everything is saved. */
export function SaveBar<Saved, Values extends FieldValues, Output>({
  label,
  editor,
}: Props<Saved, Values, Output>): ReactElement {
  const { t } = useWords();
  const { form, dirty, busy, error, discard } = editor;
  return (
    <div className={classes('stack', styles.saveBar)}>
      {Object.keys(form.formState.errors).length > 0 ? (
        <Notice tone="bad">{t('common.fixErrors')}</Notice>
      ) : (
        <FailureNotice title={t('common.notSaved')} error={error} />
      )}
      <div className="row">
        <p role="status">{dirty && t('common.unsaved')}</p>
        {dirty && <Button onClick={discard}>{t('common.leave.discard')}</Button>}
        <Button type="submit" variant="primary" busy={busy}>
          {label}
        </Button>
      </div>
    </div>
  );
}
