import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';
import { PALETTES } from '#domain/palette';
import { radius } from '../theme';
import type { IconName } from '../ui';
import { keyframes, useEntrance } from './useEntrance';

interface Look {
  icon: IconName;
  color: string;
  /** Keyframes: degrees of turn, and the rise as a share of the face's size. */
  turn: number[];
  rise: number[];
}

// From red to green in either theme. A shake of the head, a droop, a shrug, a nod and a jump for joy.
const LOOKS: Look[] = [
  { icon: 'emoticon-angry', color: '#EE5A52', turn: [0, -18, 18, -18, 18, 0], rise: [0, 0] },
  { icon: 'emoticon-sad', color: '#F79A4A', turn: [0, -14, -14, 0], rise: [0, -0.12, -0.12, 0] },
  { icon: 'emoticon-neutral', color: '#F7D354', turn: [0, 12, -12, 0], rise: [0, 0] },
  { icon: 'emoticon-happy', color: '#A9D563', turn: [0, 0], rise: [0, 0.16, 0, 0.1, 0] },
  { icon: 'emoticon-excited', color: '#3DB478', turn: [0, 360], rise: [0, 0.3, 0.3, 0] },
];

export const SCORES = LOOKS.map((_, index) => index + 1);

interface ScoreFaceProps {
  score: number;
  size: number;
  /** Plays the face's own movement. */
  reacting?: boolean;
}

export function ScoreFace({ score, size, reacting = false }: ScoreFaceProps): ReactElement {
  const look = LOOKS[score - 1] as Look;
  const progress = useEntrance(reacting);
  const transform = [
    {
      translateY: keyframes(
        progress,
        look.rise.map((share) => -share * size),
      ),
    },
    { scale: keyframes(progress, [1, 1.2, 1.1, 1]) },
    {
      rotate: keyframes(
        progress,
        look.turn.map((degrees) => `${degrees}deg`),
      ),
    },
  ];
  return (
    <Animated.View aria-hidden style={{ transform }}>
      <View style={styles.ink} />
      <MaterialCommunityIcons name={look.icon} size={size} color={look.color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // It shows through the eyes and mouth, and as an outline, which yellow needs on paper.
  ink: { position: 'absolute', inset: '5%', borderRadius: radius.round, backgroundColor: PALETTES.light.ink },
});
