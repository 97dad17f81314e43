import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AMOUNT, toAmount } from '#domain/chart';
import { size, useTheme } from '../theme';
import { adjustableProps } from './adjustable';
import type { SliderProps } from './Slider.types';

export function Slider(props: SliderProps): ReactElement {
  const { value, onChange, onSettle } = props;
  const { colors } = useTheme();
  const isSliding = useRef(false);
  return (
    // The native control speaks a percentage, so this view speaks for it.
    <View {...adjustableProps(props)}>
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        style={styles.slider}
        minimumValue={0}
        maximumValue={MAX_AMOUNT}
        step={1}
        value={value}
        tapToSeek
        thumbSize={28}
        thumbTintColor={colors.ink}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        onSlidingStart={() => (isSliding.current = true)}
        // A hardware keyboard changes the value with no slide around it.
        onValueChange={(next) => (isSliding.current ? onChange : onSettle)(toAmount(next))}
        onSlidingComplete={(next) => {
          isSliding.current = false;
          onSettle(toAmount(next));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
