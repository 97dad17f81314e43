import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, FieldError } from '../../components/Field';
import { formatDate, formatMoment } from '../../utils/format';
import { strings } from '../../utils/strings';
import { toStoreValues, type StoreField, type StoreValues } from './storeForm';
import styles from './Stores.module.css';
import type { Conflict } from './useStoreEditor';

const { conflict: words, fields, hours, closedDates, status, statuses } = strings.stores;

function describe(values: StoreValues, field: StoreField): string {
  if (field === 'closed') return values.closed.map(formatDate).join(', ') || closedDates.none;
  const value = values[field];
  if (typeof value === 'string') return value || words.blank;
  return value.map((range) => range.join('–')).join(', ') || hours.closed;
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
      title={words.title}
      confirmLabel={words.confirm}
      cancelLabel={strings.common.leave.stay}
      onConfirm={confirm}
      onCancel={() => onSettle(null)}
    >
      <p>{words.body(theirs.updatedBy, formatMoment(theirs.updatedAt))}</p>
      {(taken.length > 0 || activeChanged) && (
        <div className={styles.conflict}>
          <h3>{words.taken}</h3>
          {activeChanged && <p>{`${status}: ${statuses[theirs.active ? 'active' : 'inactive']}`}</p>}
          {taken.map((field) => (
            <p key={field}>{`${fields[field]}: ${describe(values, field)}`}</p>
          ))}
        </div>
      )}
      {clashes.map((field) => (
        <div key={field} className={styles.conflict}>
          <fieldset>
            <legend>
              <strong>{words.clash(fields[field])}</strong>
            </legend>
            {(['yours', 'theirs'] as const).map((side) => (
              <Choice
                key={side}
                type="radio"
                name={field}
                label={`${words[side]}: ${describe(sides[side], field)}`}
                checked={chosen[field] === side}
                onChange={() => setChosen({ ...chosen, [field]: side })}
              />
            ))}
          </fieldset>
          <FieldError>{tried && !chosen[field] && words.unanswered}</FieldError>
        </div>
      ))}
    </ConfirmDialog>
  );
}
