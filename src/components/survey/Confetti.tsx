import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { keyframes, useEntrance } from './useEntrance';

const PIECES = 14;
const COLORS = ['accent', 'pole', 'good', 'warn'] as const;

/** Scraps of paper that burst once from the middle of the parent. Nothing of it stays. */
export function Confetti({ reach, delay }: { reach: number; delay?: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useEntrance(true, delay);
  return (
    <View aria-hidden style={styles.middle}>
      {Array.from({ length: PIECES }, (_, index) => {
        const angle = (index / PIECES) * 2 * Math.PI;
        const distance = reach * (index % 2 ? 1 : 0.8);
        const flight = (end: number): Animated.AnimatedInterpolation<number> =>
          keyframes(progress, [end * 0.4, end * 0.85, end]);
        const style = {
          backgroundColor: colors[COLORS[index % COLORS.length] ?? 'accent'],
          opacity: keyframes(progress, [0, 1, 1, 1, 0]),
          transform: [
            { translateX: flight(Math.cos(angle) * distance) },
            { translateY: flight(Math.sin(angle) * distance) },
            { rotate: `${angle}rad` },
          ],
        };
        return <Animated.View key={index} style={[styles.piece, style]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 14, height: 5, marginLeft: -7 },
});
