import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, FieldError } from '../../components/Field';
import { formatDate, formatList, formatMoment } from '../../utils/format';
import { t } from '../../utils/strings';
import { fieldLabel } from './fieldLabel';
import { toStoreValues, type StoreField, type StoreValues } from './storeForm';
import styles from './Stores.module.css';
import type { Conflict } from './useStoreEditor';

function describe(values: StoreValues, field: StoreField): string {
  if (field === 'closed') return formatList(values.closed.map(formatDate)) || t('stores.closedDates.none');
  const value = values[field];
  if (typeof value === 'string') return value || t('stores.conflict.blank');
  if (value === null) return t('stores.hours.asWeekday');
  return formatList(value.map((range) => range.join('–'))) || t('stores.hours.closed');
}

interface Props {
  conflict: Conflict;
  /** Null goes back to editing, with nothing changed. */
  onSettle: (values: StoreValues | null) => void;
}

export function ConflictDialog({ conflict, onSettle }: Props): ReactElement {
  const { values, taken, clashes, theirs, activeChanged } = conflict;
  const sides = { yours: values, theirs: toStoreValues(theirs) };
  const [chosen, setChosen] = useState<Partial<Record<StoreField, keyof typeof sides>>>({});
  const [tried, setTried] = useState(false);

  const confirm = (): void => {
    if (!clashes.every((field) => chosen[field])) return setTried(true);
    const conceded = clashes.filter((field) => chosen[field] === 'theirs');
    onSettle({ ...values, ...pick(sides.theirs, conceded) });
  };

  return (
    <ConfirmDialog
      title={t('stores.conflict.title')}
      confirmLabel={t('stores.conflict.confirm')}
      cancelLabel={t('common.leave.stay')}
      onConfirm={confirm}
      onCancel={() => onSettle(null)}
    >
      <p>
        {t('stores.conflict.body', {
          by: theirs.updatedBy ?? t('stores.conflict.someone'),
          moment: formatMoment(theirs.updatedAt),
        })}
      </p>
      {(taken.length > 0 || activeChanged) && (
        <div className={styles.conflict}>
          <h3>{t('stores.conflict.taken')}</h3>
          {activeChanged && (
            <p>
              {t('stores.conflict.line', {
                field: t('stores.status'),
                value: t(theirs.active ? 'stores.statuses.active' : 'stores.statuses.inactive'),
              })}
            </p>
          )}
          {taken.map((field) => (
            <p key={field}>{t('stores.conflict.line', { field: fieldLabel(field), value: describe(values, field) })}</p>
          ))}
        </div>
      )}
      {clashes.map((field) => (
        <div key={field} className={styles.conflict}>
          <fieldset>
            <legend>
              <strong>{t('stores.conflict.clash', { field: fieldLabel(field) })}</strong>
            </legend>
            {(['yours', 'theirs'] as const).map((side) => (
              <Choice
                key={side}
                type="radio"
                name={field}
                label={t(`stores.conflict.${side}`, { value: describe(sides[side], field) })}
                checked={chosen[field] === side}
                onChange={() => setChosen({ ...chosen, [field]: side })}
              />
            ))}
          </fieldset>
          <FieldError>{tried && !chosen[field] && t('stores.conflict.unanswered')}</FieldError>
        </div>
      ))}
    </ConfirmDialog>
  );
}
