import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AMOUNT, toAmount } from '../../utils/chart/chart';
import { size, useTheme } from '../theme';
import { adjustableProps } from './adjustable';
import { THUMB_SIZE, type SliderProps } from './Slider.types';

export function Slider(props: SliderProps): ReactElement {
  const { value, onSettle } = props;
  const { colors } = useTheme();
  return (
    // The native control speaks a percentage, so this view speaks for it.
    <View {...adjustableProps(props)}>
      <View style={styles.untouched}>
        <NativeSlider
          importantForAccessibility="no-hide-descendants"
          style={styles.slider}
          minimumValue={0}
          maximumValue={MAX_AMOUNT}
          step={1}
          value={value}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.ink}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          // Only a hardware keyboard reaches it.
          onValueChange={(next) => onSettle(toAmount(next))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' }, slider: { height: size.target } });
