import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap, noteAction } from '../../utils/doubleTap';
import type { UseSinglePress } from './singlePress.types';

export const useSinglePress: UseSinglePress = (onPress, repeats) => {
  const isIgnored = useRef(false);
  return {
    onPressIn: ({ nativeEvent }) => void (isIgnored.current = isSecondTap(nativeEvent)),
    onPress(event?: GestureResponderEvent) {
      const wasIgnored = isIgnored.current;
      isIgnored.current = false;
      if (wasIgnored) return;
      if (event && !repeats) noteAction(event.nativeEvent);
      onPress();
    },
  };
};
