import { Copy, Plus, X } from 'lucide-react';
import { useId, type ReactElement } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import type { StoreInput } from '#domain/api/stores';
import { LIMITS } from '#domain/limits';
import type { HoursRange } from '#domain/openHours';
import type { Weekday } from '#domain/vocabulary';
import { Button, IconButton } from '../../components/Button';
import { FieldError, TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { strings } from '../../utils/strings';
import { DAYS_FROM_MONDAY, tidyTime, type StoreValues } from './storeForm';
import styles from './Stores.module.css';

const words = strings.stores.hours;

function Day({ day, control }: { day: Weekday; control: Control<StoreValues, unknown, StoreInput> }): ReactElement {
  const { field, fieldState } = useController({ control, name: day });
  const ranges = field.value;
  const name = strings.stores.fields[day];
  const nameId = useId();

  const time = (index: number, end: 0 | 1): ReactElement => {
    const range = ranges[index] as HoursRange;
    const set = (value: string): void => field.onChange(ranges.with(index, range.with(end, value) as HoursRange));
    return (
      <TextField
        ref={index + end === 0 ? field.ref : undefined}
        label={(end ? words.closes : words.opens)(name, index + 1)}
        hideLabel
        inputMode="numeric"
        placeholder="HH:MM"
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
        {ranges.length === 0 && <p className="soft">{words.closed}</p>}
        {ranges.map((_, index) => (
          <div key={index} className={styles.range}>
            {time(index, 0)}
            <span aria-hidden>–</span>
            {time(index, 1)}
            <IconButton
              icon={X}
              label={words.remove(name, index + 1)}
              onClick={() => field.onChange(ranges.toSpliced(index, 1))}
            />
          </div>
        ))}
        <FieldError>{fieldState.error?.message}</FieldError>
      </div>
      <IconButton
        icon={Plus}
        label={words.add(name)}
        disabled={ranges.length >= LIMITS.rangesPerDay}
        onClick={() => field.onChange([...ranges, ['', '']])}
      />
    </div>
  );
}

export function OpeningHours({ form }: { form: UseFormReturn<StoreValues, unknown, StoreInput> }): ReactElement {
  const copyMonday = (): void => {
    const monday = form.getValues('mon');
    for (const day of DAYS_FROM_MONDAY) form.setValue(day, monday, { shouldValidate: form.formState.isSubmitted });
  };
  return (
    <Card title={words.title} description={words.hint}>
      <div>
        {DAYS_FROM_MONDAY.map((day) => (
          <Day key={day} day={day} control={form.control} />
        ))}
      </div>
      <div>
        <Button icon={Copy} onClick={copyMonday}>
          {words.copy}
        </Button>
      </div>
    </Card>
  );
}
