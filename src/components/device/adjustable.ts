import { MAX_AMOUNT, toAmount } from '../../utils/chart/chart';
import { NUDGE, type AdjustableProps } from './adjustable.types';

export const adjustableProps: AdjustableProps = ({ label, value, spokenValue, onSettle }) => ({
  accessible: true,
  // The "slider" role of ARIA is not the trait that gives VoiceOver its swipes.
  accessibilityRole: 'adjustable',
  accessibilityLabel: label,
  accessibilityValue: { min: 0, max: MAX_AMOUNT, now: value, text: spokenValue },
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) =>
    onSettle(toAmount(value + (nativeEvent.actionName === 'increment' ? NUDGE : -NUDGE))),
});
