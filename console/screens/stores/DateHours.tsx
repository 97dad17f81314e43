import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { formatDate } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { Periods } from './Periods';
import { DATE_FIELD, isLikelyDate, type StoreForm } from './storeForm';
import styles from './Stores.module.css';

/** Hours for single dates, such as a short 31 December. */
export function DateHours({ form }: { form: StoreForm }): ReactElement {
  const { t } = useWords();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'dates' });
  const dates = form.watch('dates');
  const isFull = fields.length >= LIMITS.datesWithHours;
  const hint = isFull ? t('stores.dates.full', { most: LIMITS.datesWithHours }) : t('stores.dates.hint');

  return (
    <Card title={t('stores.fields.dates')} description={hint}>
      {fields.length > 0 && (
        <div className={styles.dates}>
          {fields.map(({ id }, index) => {
            const label = t('stores.dates.date', { number: index + 1 });
            const date = dates[index]?.date ?? '';
            return (
              <Periods
                key={id}
                form={form}
                name={`dates.${index}.hours`}
                day={isLikelyDate(date) ? formatDate(date) : t('stores.dates.unchosen')}
                onEmptied={() => remove(index)}
              >
                <TextField
                  {...DATE_FIELD}
                  label={label}
                  hideLabel
                  error={form.formState.errors.dates?.[index]?.date?.message}
                  {...form.register(`dates.${index}.date`)}
                />
              </Periods>
            );
          })}
        </div>
      )}
      <div>
        <Button icon={Plus} disabled={isFull} onClick={() => append({ date: '', hours: [['', '']] })}>
          {t('stores.dates.add')}
        </Button>
      </div>
    </Card>
  );
}
