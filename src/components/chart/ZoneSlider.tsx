import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_AMOUNT, toAmount } from '../../utils/chart/chart';
import type { Zone } from '../../utils/chart/specifics';
import { spokenAmount } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { Slider } from '../device/Slider';
import { THUMB_SIZE } from '../device/Slider.types';
import { size, space } from '../theme';
import { TapArea } from '../ui';
import { Reading } from './Reading';
import { ScaleEnds } from './ScaleEnds';
import { useAmountDrag } from './useAmountDrag';
import { useLiveAmount, type AmountProps } from './useLiveAmount';

export function ZoneSlider({ zone, ...props }: AmountProps & { zone: Zone }): ReactElement {
  const words = useWords();
  const live = useLiveAmount(props);
  const travel = useRef(1);
  const amountAt = (x: number): number => ((x - THUMB_SIZE / 2) / travel.current) * MAX_AMOUNT;
  const { gesture, onTap } = useAmountDrag(live, {
    testID: `slider-${zone}`,
    tapped: ({ x }) => toAmount(amountAt(x)),
    follow(start) {
      // A thumb that is taken off its centre does not jump under the finger.
      const offset = live.value - amountAt(start.x);
      const isOnThumb = (Math.abs(offset) / MAX_AMOUNT) * travel.current <= size.target / 2;
      return ({ x }) => toAmount(amountAt(x) + (isOnThumb ? offset : 0));
    },
  });

  return (
    <View>
      <Reading zone={zone} amount={live.value} cut={null} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <TapArea
          onPress={onTap}
          onLayout={({ nativeEvent }) => (travel.current = Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
          style={styles.slider}
        >
          <Slider
            label={words.t(`charts.measure.${zone}`)}
            value={live.value}
            spokenValue={spokenAmount(words, zone, live.value)}
            onSettle={live.onSettle}
          />
        </TapArea>
      </GestureDetector>
      <ScaleEnds measure={zone} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -space.xs, marginBottom: -space.sm },
});
