import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { daysOffWithHolidayHours } from '#domain/openHours';
import { DAYS_FROM_MONDAY } from '#domain/vocabulary';
import { Button } from '../../components/Button';
import { Choice, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { formatList } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { Periods } from './Periods';
import type { StoreForm } from './storeForm';

/** Holiday hours come before the weekday's, which a store with a weekly day off may not expect. */
function DaysOffOnHolidays({ form }: { form: StoreForm }): ReactElement | null {
  const { t } = useWords();
  const { holiday, keepDaysOff, ...weekly } = form.watch();
  const daysOff = daysOffWithHolidayHours({ weekly, holiday: holiday ?? undefined });
  if (daysOff.length === 0) return null;
  const days = formatList(daysOff.map((day) => t(`stores.fields.${day}`)));
  return (
    <div className="stack">
      <Notice tone={keepDaysOff ? 'plain' : 'warn'}>
        {t(keepDaysOff ? 'stores.hours.daysOffKept' : 'stores.hours.daysOffOpened', { days })}
      </Notice>
      <Choice label={t('stores.fields.keepDaysOff')} {...form.register('keepDaysOff')} />
    </div>
  );
}

export function OpeningHours({ form }: { form: StoreForm }): ReactElement {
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
          <Periods key={day} form={form} name={day} day={t(`stores.fields.${day}`)} />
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
        {hasHolidayHours && <Periods form={form} name="holiday" day={t('stores.fields.holiday')} />}
        <DaysOffOnHolidays form={form} />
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
