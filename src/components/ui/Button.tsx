import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'ink', quiet: 'pole', danger: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** One `primary` a screen. `quiet` and `danger` have no border. */
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Where the visible label needs its context to make sense. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'secondary', icon, disabled, busy, spokenLabel, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? <ActivityIndicator color={colors[color]} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  quiet: { paddingHorizontal: space.sm },
  danger: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
}));
