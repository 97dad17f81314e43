import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import { MINUTE_MS } from '#domain/time';
import { Button, Select } from '../../components/ui';
import { useServerNow } from '../../store/clock/serverNow';
import { useWords } from '../../utils/strings';
import type { MeValues } from './formValues';
import { FieldRow } from './Section';

const MONTHS_OFFERED = 13;

export function LastCutFields({ control }: { control: Control<MeValues> }): ReactElement {
  const { t, format } = useWords();
  const today = moment(useServerNow(MINUTE_MS));
  const thisMonth = today.format('YYYY-MM');
  const month = useController({ control, name: 'lastCutMonth' }).field;
  const { field: day, fieldState } = useController({
    control,
    name: 'lastCutDay',
    rules: { validate: (value, { lastCutMonth }) => !lastCutMonth || value !== null },
  });

  const daysIn = (of: string): number => (of === thisMonth ? today.date() : moment(of, 'YYYY-MM').daysInMonth());
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, ago) =>
    today.clone().subtract(ago, 'months').format('YYYY-MM'),
  );
  const months = [...new Set([...recent, month.value ?? thisMonth])].map((value) => ({
    value,
    label: format.month(value),
  }));
  const days = Array.from({ length: month.value ? Math.max(daysIn(month.value), day.value ?? 0) : 0 }, (_, index) => ({
    value: index + 1,
    label: format.dayOfMonth(`${month.value}-${String(index + 1).padStart(2, '0')}`),
  }));

  function chooseMonth(next: string | null): void {
    month.onChange(next);
    if (!next || (day.value ?? 0) > daysIn(next)) day.onChange(null);
  }

  function chooseToday(): void {
    month.onChange(thisMonth);
    day.onChange(today.date());
  }

  return (
    <>
      <FieldRow shares={[3, 2]}>
        <Select
          label={t('me.reminder.lastCutMonth')}
          options={[{ value: null, label: t('me.notSet') }, ...months]}
          value={month.value}
          onChange={chooseMonth}
        />
        <Select<number>
          label={t('me.reminder.lastCutDay')}
          options={days}
          searchable={false}
          disabled={!month.value}
          error={fieldState.error && t('me.reminder.chooseDay')}
          value={day.value}
          onChange={day.onChange}
        />
      </FieldRow>
      <Button
        icon="content-cut"
        label={t('me.reminder.today')}
        spokenLabel={t('me.reminder.todaySpoken')}
        onPress={chooseToday}
        style={styles.today}
      />
    </>
  );
}

const styles = StyleSheet.create({ today: { alignSelf: 'flex-start' } });
