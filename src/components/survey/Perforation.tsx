import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { makeStyles, space, useTheme } from '../theme';

const NOTCH = 8;

/** The tear line across a `Card` that lies on the paper, with a notch out of each edge. */
export function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.half}>
        <View style={[styles.notch, styles.leftNotch]} />
      </View>
      <View style={styles.tear}>
        <Svg width="100%" height={2}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.line} strokeWidth={2} strokeDasharray="6 5" />
        </Svg>
      </View>
      <View style={styles.half}>
        <View style={styles.notch} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // One more than the card's padding, to cover its border.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.lg - 1, marginVertical: -space.xs },
  half: { width: NOTCH, overflow: 'hidden' },
  notch: {
    width: NOTCH * 2,
    height: NOTCH * 2,
    borderRadius: NOTCH,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  leftNotch: { marginLeft: -NOTCH },
  tear: { flex: 1, height: 2, marginHorizontal: space.sm, overflow: 'hidden' },
}));
