import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { toAmount } from '#domain/chart';
import { strings } from '../../utils/strings';
import { adjustableProps } from '../device/adjustable';
import { NUDGE } from '../device/adjustable.types';
import { makeStyles, radius, space } from '../theme';
import { IconButton, Text } from '../ui';
import { DialFace } from './DialFace';
import { DIAL_BOX, takeHold, turn, type Grip, type Point } from './dialGeometry';
import { ScaleEnds } from './ScaleEnds';
import { useLiveAmount, type AmountProps } from './useLiveAmount';

export const DIAL_SIZE = 212;

function onDial({ x, y }: Point): Point {
  return { x: (x * DIAL_BOX) / DIAL_SIZE, y: (y * DIAL_BOX) / DIAL_SIZE };
}

export function Dial(props: AmountProps): ReactElement {
  const styles = useStyles();
  const { value, isHeld, onChange, onSettle } = useLiveAmount(props);
  const grip = useRef<Grip | null>(null);
  const words = strings.charts;

  const hold = (next: Grip): void => {
    grip.current = next;
    onChange(toAmount(next.amount));
  };
  const drag = usePanGesture({
    testID: 'dial',
    // It takes the touch at once, or the page would scroll when the turn runs up or down.
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: (touch) => hold(takeHold(value, onDial(touch))),
    onUpdate: (touch) => {
      if (grip.current) hold(turn(grip.current, onDial(touch)));
    },
    onFinalize: () => {
      if (grip.current) onSettle(toAmount(grip.current.amount));
      grip.current = null;
    },
  });

  const spokenValue = words.spokenAmount('dial', value);
  return (
    <View style={styles.control}>
      <GestureDetector gesture={drag}>
        <View style={styles.dial} {...adjustableProps({ label: words.measure.dial, value, spokenValue, onSettle })}>
          <DialFace amount={value} size={DIAL_SIZE} isHeld={isHeld} />
        </View>
      </GestureDetector>
      <View style={styles.ends}>
        <ScaleEnds measure="dial" />
      </View>
      <View style={styles.reading}>
        <IconButton
          icon="minus"
          label={words.less}
          style={styles.nudge}
          onPress={() => onSettle(toAmount(value - NUDGE))}
        />
        <Text variant="title" center numberOfLines={1} adjustsFontSizeToFit aria-hidden style={styles.word}>
          {words.word('dial', value)}
        </Text>
        <IconButton
          icon="plus"
          label={words.more}
          style={styles.nudge}
          onPress={() => onSettle(toAmount(value + NUDGE))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  control: { width: '100%', maxWidth: 340, alignSelf: 'center', alignItems: 'center' },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, borderRadius: radius.card, cursor: 'pointer' },
  ends: { width: largeText ? '100%' : DIAL_SIZE + space.lg, marginTop: -space.xl, pointerEvents: 'none' },
  reading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', marginTop: space.md },
  word: { flex: 1, ...(largeText && { fontSize: 28 }) },
  nudge: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.round },
}));
