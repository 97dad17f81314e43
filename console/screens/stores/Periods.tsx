import { Plus, X } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import type { HoursRange } from '#domain/openHours';
import type { Weekday } from '#domain/vocabulary';
import { IconButton } from '../../components/Button';
import { FieldError, TextField } from '../../components/Field';
import { useWords } from '../../utils/strings';
import { tidyTime, type StoreForm } from './storeForm';
import styles from './Stores.module.css';

interface Props {
  form: StoreForm;
  name: Weekday | 'holiday' | `dates.${number}.hours`;
  /** The day's name. */
  day: string;
  /** Stands where the name would. */
  children?: ReactNode;
  /** Called instead of removing the last period. */
  onEmptied?: () => void;
}

/** One day's opening hours. */
export function Periods({ form, name, day, children, onEmptied }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { t } = useWords();
  const ranges = field.value ?? [];
  const label = (part: 'opens' | 'closes' | 'remove', index: number): string =>
    index === 0 ? t(`stores.hours.${part}`, { day }) : t(`stores.hours.later.${part}`, { day, period: index + 1 });
  const nameId = useId();
  const remove = (index: number): void =>
    onEmptied && ranges.length === 1 ? onEmptied() : field.onChange(ranges.toSpliced(index, 1));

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
      <strong id={nameId} hidden={Boolean(children)}>
        {day}
      </strong>
      {children}
      <div className={styles.ranges}>
        {ranges.length === 0 && <p className="soft">{t('stores.hours.closed')}</p>}
        {ranges.map((_, index) => (
          <div key={index} className={styles.range}>
            {time(index, 0)}
            <span aria-hidden>–</span>
            {time(index, 1)}
            <IconButton icon={X} label={label('remove', index)} onClick={() => remove(index)} />
          </div>
        ))}
        <FieldError>{fieldState.error?.message}</FieldError>
      </div>
      <IconButton
        icon={Plus}
        label={t('stores.hours.add', { day })}
        disabled={ranges.length >= LIMITS.rangesPerDay}
        onClick={() => field.onChange([...ranges, ['', '']])}
      />
    </div>
  );
}
