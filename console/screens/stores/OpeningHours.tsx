import { Copy, Plus, X } from 'lucide-react';
import { useId, type ReactElement } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import type { StoreChange } from '#domain/api/stores';
import { LIMITS } from '#domain/limits';
import type { HoursRange } from '#domain/openHours';
import type { Weekday } from '#domain/vocabulary';
import { Button, IconButton } from '../../components/Button';
import { Choice, FieldError, TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { useWords } from '../../utils/strings';
import { DAYS_FROM_MONDAY } from '../../utils/week';
import { tidyTime, type StoreValues } from './storeForm';
import styles from './Stores.module.css';

function Day({
  day,
  control,
}: {
  day: Weekday | 'holiday';
  control: Control<StoreValues, unknown, StoreChange>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: day });
  const { t } = useWords();
  const ranges = field.value ?? [];
  const name = t(`stores.fields.${day}`);
  const label = (part: 'opens' | 'closes' | 'remove', index: number): string =>
    index === 0
      ? t(`stores.hours.${part}`, { day: name })
      : t(`stores.hours.later.${part}`, { day: name, period: index + 1 });
  const nameId = useId();

  const time = (index: number, end: 0 | 1): ReactElement => {
    const range = ranges[index] as HoursRange;
    const set = (value: string): void => field.onChange(ranges.with(index, range.with(end, value) as HoursRange));
    return (
      <TextField
        ref={index + end === 0 ? field.ref : undefined}
        label={label(end ? 'closes' : 'opens', index)}
        hideLabel
        inputMode="numeric"
        placeholder={end ? '20:00' : '10:00'}
        value={range[end]}
        onChange={(event) => set(event.target.value)}
        onBlur={(event) => set(tidyTime(event.target.value))}
      />
    );
  };

  return (
    <div className={styles.day} role="group" aria-labelledby={nameId} data-invalid={fieldState.invalid}>
      <strong id={nameId}>{name}</strong>
      <div className={styles.ranges}>
        {ranges.length === 0 && <p className="soft">{t('stores.hours.closed')}</p>}
        {ranges.map((_, index) => (
          <div key={index} className={styles.range}>
            {time(index, 0)}
            <span aria-hidden>–</span>
            {time(index, 1)}
            <IconButton
              icon={X}
              label={label('remove', index)}
              onClick={() => field.onChange(ranges.toSpliced(index, 1))}
            />
          </div>
        ))}
        <FieldError>{fieldState.error?.message}</FieldError>
      </div>
      <IconButton
        icon={Plus}
        label={t('stores.hours.add', { day: name })}
        disabled={ranges.length >= LIMITS.rangesPerDay}
        onClick={() => field.onChange([...ranges, ['', '']])}
      />
    </div>
  );
}

export function OpeningHours({ form }: { form: UseFormReturn<StoreValues, unknown, StoreChange> }): ReactElement {
  const { t } = useWords();
  const hasHolidayHours = form.watch('holiday') !== null;
  const copyMonday = (): void => {
    const monday = form.getValues('mon');
    for (const day of DAYS_FROM_MONDAY) form.setValue(day, monday, { shouldValidate: form.formState.isSubmitted });
  };
  return (
    <Card title={t('stores.hours.title')} description={t('stores.hours.hint')}>
      <div>
        {DAYS_FROM_MONDAY.map((day) => (
          <Day key={day} day={day} control={form.control} />
        ))}
      </div>
      <div>
        <Button icon={Copy} onClick={copyMonday}>
          {t('stores.hours.copy')}
        </Button>
      </div>
      <div>
        <Choice
          label={t('stores.hours.ownHoliday')}
          hint={t('stores.hours.ownHolidayHint')}
          checked={hasHolidayHours}
          onChange={() =>
            form.setValue('holiday', hasHolidayHours ? null : form.getValues('sun'), {
              shouldValidate: form.formState.isSubmitted,
            })
          }
        />
        {hasHolidayHours && <Day day="holiday" control={form.control} />}
      </div>
      <TextField
        label={t('stores.fields.lastEntry')}
        hint={t('stores.hours.lastEntryHint')}
        inputMode="numeric"
        error={form.formState.errors.lastEntry?.message}
        {...form.register('lastEntry')}
      />
    </Card>
  );
}
