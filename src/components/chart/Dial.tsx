import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { toAmount } from '../../utils/chart/chart';
import { amountWords, spokenAmount } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { adjustableProps } from '../device/adjustable';
import { NUDGE } from '../device/adjustable.types';
import { makeStyles, radius, space } from '../theme';
import { IconButton, TapArea, Text } from '../ui';
import { DialFace } from './DialFace';
import {
  amountOnScale,
  DIAL_BOX,
  handleOf,
  isSwipeOff,
  takeHold,
  turn,
  turnsUpOrDown,
  type Point,
} from './dialGeometry';
import { ScaleEnds } from './ScaleEnds';
import { useAmountDrag } from './useAmountDrag';
import { useLiveAmount, type AmountProps } from './useLiveAmount';

export const DIAL_SIZE = 212;
export const HANDLE_SIZE = 52;
const SCALE = DIAL_SIZE / DIAL_BOX;

/** From a point in the view whose corner is at `corner`, to the drawing's units. */
function onDial({ x, y }: Point, corner: Point = { x: 0, y: 0 }): Point {
  return { x: (corner.x + x) / SCALE, y: (corner.y + y) / SCALE };
}

/** It turns by its handle in any direction, and by a drag that sets off sideways from anywhere else. */
export function Dial(props: AmountProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const live = useLiveAmount(props);
  const { value, onSettle } = live;

  const followFrom = (corner?: Point) => (start: Point) => {
    // The handle reaches over the scale, and must not jump there.
    let grip = corner ? turn({ amount: value, angle: null }, onDial(start, corner)) : takeHold(value, onDial(start));
    return (point: Point) => toAmount((grip = turn(grip, onDial(point, corner))).amount);
  };
  const face = useAmountDrag(live, {
    testID: 'dial',
    follow: followFrom(),
    tapped: (point) => amountOnScale(onDial(point)),
  });
  // It stays where the drag began until that ends, since the finger's place is measured from it.
  const { x, y } = handleOf(props.amount);
  const corner = { x: x * SCALE - HANDLE_SIZE / 2, y: y * SCALE - HANDLE_SIZE / 2 };
  const handle = useAmountDrag(live, {
    testID: 'dial-handle',
    takesEveryDrag: true,
    follow: followFrom(corner),
    wasScroll: (start, end) => isSwipeOff(onDial(start, corner), onDial(end, corner)),
  });

  const nudge = (by: number) => () => onSettle(toAmount(value + by));
  const label = words.t('charts.measure.dial');
  const spokenValue = spokenAmount(words, 'dial', value);
  return (
    <View style={styles.control}>
      <View style={styles.dial} {...adjustableProps({ label, value, spokenValue, onSettle })}>
        <GestureDetector gesture={face.gesture} touchAction="pan-y">
          <TapArea onPress={face.onTap}>
            <DialFace amount={value} size={DIAL_SIZE} isHeld={live.isHeld} />
          </TapArea>
        </GestureDetector>
        {turnsUpOrDown(props.amount) && (
          <View style={[styles.handlePlace, { left: corner.x, top: corner.y }]}>
            <GestureDetector gesture={handle.gesture}>
              <View collapsable={false} style={styles.handle} />
            </GestureDetector>
          </View>
        )}
      </View>
      <View style={styles.ends}>
        <ScaleEnds measure="dial" />
      </View>
      <View style={styles.reading}>
        <IconButton icon="minus" label={words.t('charts.less')} repeats style={styles.nudge} onPress={nudge(-NUDGE)} />
        <Text variant="title" center aria-hidden style={styles.word}>
          {amountWords(words, 'dial', value)}
        </Text>
        <IconButton icon="plus" label={words.t('charts.more')} repeats style={styles.nudge} onPress={nudge(NUDGE)} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  control: { width: '100%', maxWidth: 340, alignSelf: 'center', alignItems: 'center' },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, borderRadius: radius.card },
  handlePlace: { position: 'absolute' },
  handle: { width: HANDLE_SIZE, height: HANDLE_SIZE, borderRadius: radius.round, cursor: 'pointer' },
  ends: {
    width: largeText ? '100%' : DIAL_SIZE + space.lg,
    marginTop: largeText ? -space.md : -space.xl,
    pointerEvents: 'none',
  },
  reading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', marginTop: space.md },
  word: { flex: 1, ...(largeText && { fontSize: 27 }) },
  nudge: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.round },
}));
