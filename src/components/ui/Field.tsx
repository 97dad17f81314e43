import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { makeStyles, radius, size, space } from '../theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its hint or error below. The control speaks the label itself. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[useFieldStyles().field, style]}>
      {!hideLabel && (
        <Text variant="label" color="inkSoft" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" color="accent" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="inkSoft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs },
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.accent, borderWidth: 2 },
}));
