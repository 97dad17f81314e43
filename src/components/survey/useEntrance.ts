import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../theme';

export const MOTION_MS = 380;

/** Runs from 0 to 1 once `plays` is true. It stays at 1 otherwise, and when the phone asks for less motion. */
export function useEntrance(plays: boolean, delay = 0): Animated.Value {
  const moves = !useTheme().reducedMotion && plays;
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));
  useEffect(() => {
    if (!moves) return;
    progress.setValue(0);
    const timing = { toValue: 1, duration: MOTION_MS, delay, easing: Easing.linear, useNativeDriver: true };
    Animated.timing(progress, timing).start();
    return () => progress.setValue(1);
  }, [moves, delay, progress]);
  return progress;
}

/** Passes through the values at even steps. */
export function keyframes<Value extends number | string>(
  progress: Animated.Value,
  values: Value[],
): Animated.AnimatedInterpolation<Value> {
  const inputRange = values.map((_, index) => index / (values.length - 1));
  return progress.interpolate({ inputRange, outputRange: values as number[] | string[] });
}
