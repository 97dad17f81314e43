import get from 'lodash/get';
import set from 'lodash/set';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Conflict } from '../utils/hooks/useSavedForm';
import { useWords } from '../utils/strings';
import styles from './ConflictDialog.module.css';
import { ConfirmDialog } from './Dialog';
import { Choice, FieldError } from './Field';

const LONGEST_IN_LINE = 80;

interface Props<Values> {
  title: string;
  conflict: Conflict<Values>;
  /** A field is named by its path. */
  labelOf: (field: string) => string;
  /** For values that are not shown as they were typed. */
  describe?: (values: Values, field: string) => string | undefined;
}

/** Puts a short value in its line, and a long one in a box below it. */
function Quoted({ text, children }: { text: string; children: (inLine: string) => ReactNode }): ReactNode {
  if (text.length <= LONGEST_IN_LINE && !text.includes('\n')) return children(text);
  return (
    <>
      {children('')}
      <p className={styles.passage} tabIndex={0}>
        {text}
      </p>
    </>
  );
}

/** Shows what someone else saved first, and asks which should stay where both changed the same thing. */
export function ConflictDialog<Values extends object>({
  title,
  conflict,
  labelOf,
  describe,
}: Props<Values>): ReactElement {
  const { t } = useWords();
  const { taken, clashes, by, settle } = conflict;
  const sides = { yours: conflict.values, theirs: conflict.theirs };
  const [chosen, setChosen] = useState<Partial<Record<string, keyof typeof sides>>>({});
  const [tried, setTried] = useState(false);
  const textOf = (values: Values, field: string): string =>
    (describe?.(values, field) ?? String(get(values, field) ?? '')) || t('conflict.blank');

  const confirm = (): void => {
    if (!clashes.every((field) => chosen[field])) return setTried(true);
    const values = structuredClone(sides.yours);
    for (const field of clashes) set(values, field, get(sides[chosen[field]!], field));
    settle(values);
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('conflict.confirm')}
      cancelLabel={t('common.leave.stay')}
      onConfirm={confirm}
      onCancel={() => settle(null)}
    >
      <p>{t('conflict.body', { by: by ?? t('conflict.someone') })}</p>
      {taken.length > 0 && (
        <div className={styles.part}>
          <h3>{t('conflict.taken')}</h3>
          {taken.map((field) => (
            <Quoted key={field} text={textOf(sides.theirs, field)}>
              {(value) => <p>{t('conflict.line', { field: labelOf(field), value })}</p>}
            </Quoted>
          ))}
        </div>
      )}
      {clashes.map((field) => (
        <div key={field} className={styles.part}>
          <fieldset>
            <legend>
              <strong>{t('conflict.clash', { field: labelOf(field) })}</strong>
            </legend>
            {(['yours', 'theirs'] as const).map((side) => (
              <Quoted key={side} text={textOf(sides[side], field)}>
                {(value) => (
                  <Choice
                    type="radio"
                    name={field}
                    label={t(`conflict.${side}`, { value })}
                    checked={chosen[field] === side}
                    onChange={() => setChosen({ ...chosen, [field]: side })}
                  />
                )}
              </Quoted>
            ))}
          </fieldset>
          <FieldError>{tried && !chosen[field] && t('conflict.unanswered')}</FieldError>
        </div>
      ))}
    </ConfirmDialog>
  );
}
