import moment from 'moment';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { addMonths } from '#domain/draw';
import { MINUTE_MS } from '#domain/time';
import { Select } from '../../components/ui';
import { useServerNow } from '../../store/clock/serverNow';
import { formatMonth } from '../../utils/format/visitTimes';
import { strings } from '../../utils/strings';
import type { MeValues } from './formValues';
import { FieldRow } from './Section';

const MONTHS_OFFERED = 13;

const words = strings.me.reminder;

export function LastCutFields({ control }: { control: Control<MeValues> }): ReactElement {
  const today = moment(useServerNow(MINUTE_MS));
  const thisMonth = today.format('YYYY-MM');
  const month = useController({ control, name: 'lastCutMonth' }).field;
  const { field: day, fieldState } = useController({
    control,
    name: 'lastCutDay',
    rules: { validate: (value, { lastCutMonth }) => !lastCutMonth || value !== null || words.chooseDay },
  });

  const daysIn = (of: string): number => (of === thisMonth ? today.date() : moment(of, 'YYYY-MM').daysInMonth());
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, ago) => addMonths(thisMonth, -ago));
  const months = [...new Set([...recent, month.value ?? thisMonth])].map((value) => ({
    value,
    label: formatMonth(value),
  }));
  const days = Array.from({ length: month.value ? Math.max(daysIn(month.value), day.value ?? 0) : 0 }, (_, index) => ({
    value: index + 1,
    label: moment(month.value, 'YYYY-MM')
      .date(index + 1)
      .format('ddd D'),
  }));

  function chooseMonth(next: string | null): void {
    month.onChange(next);
    if (!next || (day.value ?? 0) > daysIn(next)) day.onChange(null);
  }

  return (
    <FieldRow shares={[3, 2]}>
      <Select
        label={words.lastCutMonth}
        options={[{ value: null, label: strings.me.notSet }, ...months]}
        value={month.value}
        onChange={chooseMonth}
      />
      <Select<number>
        label={words.lastCutDay}
        options={days}
        searchable={false}
        disabled={!month.value}
        error={fieldState.error?.message}
        value={day.value}
        onChange={day.onChange}
      />
    </FieldRow>
  );
}
