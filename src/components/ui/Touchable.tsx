import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useSinglePress } from '../device/singlePress';
import { size } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn'> {
  onPress(): void;
  /** For a control that is meant to be tapped quickly again, such as a stepper. Otherwise a double tap is one press. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that is tapped: a thumb-sized target that shows the press. */
export function Touchable({
  role = 'button',
  onPress,
  repeats,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...useSinglePress(onPress, repeats)}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
