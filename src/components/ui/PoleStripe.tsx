import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const BAND = 12;
const PERIOD = BAND * 4;

function bands(offset: number, width: number, height: number): string {
  const count = Math.ceil(width / PERIOD) + 1;
  return Array.from(
    { length: count },
    (_, index) => `M${offset + index * PERIOD} 0h${BAND}l${-height} ${height}h${-BAND}z`,
  ).join('');
}

/** The barber's pole, laid flat. Once on a screen at most. */
export function PoleStripe({ height = 6, style }: { height?: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.clip, { height, backgroundColor: colors.card }, style]}>
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={bands(0, width, height)} fill={colors.accent} />
        <Path d={bands(PERIOD / 2, width, height)} fill={colors.pole} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' }, drawing: { position: 'absolute' } });
