import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { addDays, DAY_MS } from '#domain/time';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { FieldError, TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { formatDate } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { DATE_FIELD, isLikelyDate, NO_CLOSING, type StoreForm } from './storeForm';
import styles from './Stores.module.css';

export function ClosedDates({ form: { control } }: { form: StoreForm }): ReactElement {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: 'closed' });
  const closing = useController({ control, name: 'closing' });
  const { from, to } = closing.field.value;
  const [problem, setProblem] = useState<string>();

  const add = (): void => {
    if (!isLikelyDate(from)) return setProblem(t('stores.closedDates.needsDate'));
    const days = (Date.parse(to || from) - Date.parse(from)) / DAY_MS + 1;
    if (days < 1) return setProblem(t('stores.closedDates.backwards'));
    const added = Array.from({ length: Math.min(days, LIMITS.closedDates + 1) }, (_, day) => addDays(from, day));
    const dates = [...new Set([...field.value, ...added])].sort();
    if (dates.length > LIMITS.closedDates)
      return setProblem(t('stores.closedDates.tooMany', { most: LIMITS.closedDates }));
    field.onChange(dates);
    closing.field.onChange(NO_CLOSING);
    setProblem(undefined);
  };
  const addOnEnter = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    add();
  };

  return (
    <Card title={t('stores.fields.closed')} description={t('stores.closedDates.hint')}>
      <div className={styles.addDates}>
        <TextField
          {...DATE_FIELD}
          ref={closing.field.ref}
          label={t('stores.closedDates.from')}
          value={from}
          onChange={(event) => closing.field.onChange({ from: event.target.value, to })}
          onKeyDown={addOnEnter}
        />
        <TextField
          {...DATE_FIELD}
          label={t('stores.closedDates.to')}
          value={to}
          onChange={(event) => closing.field.onChange({ from, to: event.target.value })}
          onKeyDown={addOnEnter}
        />
        <Button onClick={add}>{t('stores.closedDates.add')}</Button>
      </div>
      <FieldError>{problem ?? (closing.fieldState.error ?? fieldState.error)?.message}</FieldError>
      <Chips
        label={t('stores.fields.closed')}
        items={field.value.map((date) => ({ value: date, label: formatDate(date) }))}
        onRemove={(removed) => field.onChange(field.value.filter((date) => date !== removed))}
      />
    </Card>
  );
}
