import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { currentWords, useWords } from '../../utils/strings';
import { space } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** A value that no option has shows the placeholder. */
  value: Value | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
  /** By default, when the list is long. */
  searchable?: boolean;
  disabled?: boolean;
}

export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { t } = useWords();
  const { options, value, onChange, placeholder = t('common.choose'), searchable, disabled, ...field } = props;
  const fieldStyles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${shown}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[fieldStyles.box, styles.box, !!field.error && fieldStyles.invalid]}
      >
        <Text color={chosen ? 'ink' : 'inkSoft'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="inkSoft" />
      </Touchable>
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value as Value}
          searchable={searchable}
          onClose={() => setOpen(false)}
          onChoose={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      )}
    </Field>
  );
}

export function optionsOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

/** Options for a filter: "All", whose value is empty, then the rest. */
export function filterOptionsOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value | ''>[] {
  return [{ value: '', label: currentWords().t('common.all') }, ...optionsOf(values, labelOf)];
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  value: { flex: 1 },
});
