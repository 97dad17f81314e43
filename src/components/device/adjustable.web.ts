import type { KeyboardEvent } from 'react';
import { MAX_AMOUNT, toAmount } from '../../utils/chart/chart';
import type { AdjustableProps } from './adjustable.types';

/** The keys of a range input. */
const MOVES: Record<string, number> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: MAX_AMOUNT,
  Home: -MAX_AMOUNT,
};

export const adjustableProps: AdjustableProps = ({ label, value, spokenValue, onSettle }) => ({
  role: 'slider',
  tabIndex: 0,
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': MAX_AMOUNT,
  'aria-valuenow': value,
  'aria-valuetext': spokenValue,
  onKeyDown(event: KeyboardEvent) {
    const move = MOVES[event.key];
    if (!move) return;
    event.preventDefault();
    onSettle(toAmount(value + move));
  },
});
