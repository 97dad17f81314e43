import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useWords } from '../../utils/strings';
import { space, TYPE_SCALE, typeStyle, useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { value: string; ref?: Ref<TextInput> };

/** A multiline field with a `maxLength` counts its characters. */
export function TextField({ label, hideLabel, hint, error, style, ...input }: TextFieldProps): ReactElement {
  const { colors, dark, typeScale } = useTheme();
  const fieldStyles = useFieldStyles();
  const { t } = useWords();
  const count =
    input.multiline && input.maxLength
      ? t('common.characters', { used: input.value.length, limit: input.maxLength })
      : '';
  const { fontSize } = typeStyle('body', typeScale);
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={[hint, count].filter(Boolean).join(' · ')}
      error={error}
      style={style}
    >
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={TYPE_SCALE.body.maxScale}
        placeholderTextColor={colors.inkSoft}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          fieldStyles.box,
          { fontSize, color: colors.ink },
          input.multiline && [styles.multiline, { minHeight: fontSize * 6 }],
          !!error && fieldStyles.invalid,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { paddingTop: space.md, textAlignVertical: 'top' } });
