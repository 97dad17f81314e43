import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { size, useTheme } from '../theme';

const BAND = 12;
const PERIOD = BAND * 4;

function bands(offset: number, height: number): string {
  const count = Math.ceil(size.contentWidth / PERIOD) + 1;
  return Array.from(
    { length: count },
    (_, index) => `M${offset + index * PERIOD} 0h${BAND}l${-height} ${height}h${-BAND}z`,
  ).join('');
}

/** The barber's pole, laid flat. Once on a screen at most. */
export function PoleStripe({ height = 6, style }: { height?: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.clip, { height, backgroundColor: colors.card }, style]}>
      <Svg width={size.contentWidth} height={height} style={styles.drawing}>
        <Path d={bands(0, height)} fill={colors.accent} />
        <Path d={bands(PERIOD / 2, height)} fill={colors.pole} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' }, drawing: { position: 'absolute' } });
