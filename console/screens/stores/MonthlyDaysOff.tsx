import { Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { WEEKS_OF_MONTH } from '#domain/openHours';
import { DAYS_FROM_MONDAY, type Weekday } from '#domain/vocabulary';
import { Button, IconButton } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Card } from '../../components/Page';
import { monthlyDayName, weekName } from '../../utils/monthlyDays';
import { useWords } from '../../utils/strings';
import type { StoreForm } from './storeForm';
import styles from './Stores.module.css';

export function MonthlyDaysOff({ form }: { form: StoreForm }): ReactElement {
  const { t } = useWords();
  const { value: daysOff, onChange } = useController({ control: form.control, name: 'monthlyDaysOff' }).field;
  const add = (): void => {
    // They usually share a weekday, as the second and third Tuesday do.
    const { day = 'mon', week = 0 } = daysOff.at(-1) ?? {};
    const later = WEEKS_OF_MONTH.find((other) => other > week) ?? 1;
    onChange([...daysOff, { day, week: later }]);
  };

  return (
    <Card title={t('stores.fields.monthlyDaysOff')} description={t('stores.monthly.hint')}>
      {daysOff.map((dayOff, index) => (
        <div key={index} className={styles.monthly}>
          <SelectField
            label={t('stores.monthly.week', { number: index + 1 })}
            hideLabel
            options={WEEKS_OF_MONTH.map((week) => ({ value: String(week), label: weekName(week) }))}
            value={dayOff.week}
            onChange={({ target }) => onChange(daysOff.with(index, { ...dayOff, week: Number(target.value) }))}
          />
          <SelectField
            label={t('stores.monthly.weekday', { number: index + 1 })}
            hideLabel
            options={DAYS_FROM_MONDAY.map((day) => ({ value: day, label: t(`stores.fields.${day}`) }))}
            value={dayOff.day}
            onChange={({ target }) => onChange(daysOff.with(index, { ...dayOff, day: target.value as Weekday }))}
          />
          <IconButton
            icon={X}
            label={t('common.remove', { item: monthlyDayName(dayOff) })}
            onClick={() => onChange(daysOff.toSpliced(index, 1))}
          />
        </div>
      ))}
      <div>
        <Button icon={Plus} onClick={add}>
          {t('stores.monthly.add')}
        </Button>
      </div>
    </Card>
  );
}
