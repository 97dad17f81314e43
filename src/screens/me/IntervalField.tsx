import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { Select, TextField, type Option } from '../../components/ui';
import { useWords } from '../../utils/strings';
import { parseInterval, type MeValues } from './formValues';

const WEEK = 7;
const { min, max } = LIMITS.cutIntervalDays;
const WHOLE_WEEKS = range(Math.ceil(min / WEEK) * WEEK, max + 1, WEEK);
const TYPED = 'typed';

/** Weeks from a select box, whose last choice opens a field for any number of days. */
export function IntervalField({ control }: { control: Control<MeValues> }): ReactElement {
  const { t } = useWords();
  const { field, fieldState } = useController({
    control,
    name: 'interval',
    rules: { validate: (text) => parseInterval(text) !== null },
  });
  const [wantsToType, setWantsToType] = useState(false);
  const days = parseInterval(field.value);
  const isTyped = wantsToType || days === null;
  const limits = t('me.reminder.intervalRange', { min, max });

  const optionOf = (value: number): Option<number> =>
    value % WEEK === 0
      ? { value, label: t('me.reminder.weeks', { count: value / WEEK }) }
      : { value, label: t('formats.days', { count: value }) };
  const listed = sortBy(union(WHOLE_WEEKS, isTyped ? [] : [days]));

  return (
    <>
      <Select<number | typeof TYPED>
        label={t('me.reminder.interval')}
        options={[...listed.map(optionOf), { value: TYPED, label: t('me.reminder.otherInterval') }]}
        searchable={false}
        value={isTyped ? TYPED : days}
        onChange={(choice) => {
          setWantsToType(choice === TYPED);
          if (choice !== TYPED) field.onChange(String(choice));
        }}
      />
      {isTyped && (
        <TextField
          ref={field.ref}
          label={t('me.reminder.intervalInDays')}
          hint={limits}
          error={fieldState.error && limits}
          inputMode="numeric"
          value={field.value}
          onChangeText={(text) => {
            setWantsToType(true);
            field.onChange(text);
          }}
        />
      )}
    </>
  );
}
