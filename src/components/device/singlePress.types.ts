import type { PressableProps } from 'react-native';

/** The props that make a double tap one press, wherever its second half lands. `repeats` counts every tap. */
export type UseSinglePress = (onPress: () => void, repeats?: boolean) => Pick<PressableProps, 'onPress' | 'onPressIn'>;
