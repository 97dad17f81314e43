import type { CSSProperties, ReactElement } from 'react';
import { MAX_AMOUNT } from '../../utils/chart/chart';
import { useTheme } from '../theme';
import './Slider.web.css';
import { THUMB_SIZE, type SliderProps } from './Slider.types';

/** The library's own browser version has no value for screen readers, and no keyboard support. */
export function Slider({ label, value, spokenValue, onSettle }: SliderProps): ReactElement {
  const { colors } = useTheme();
  const look = {
    '--thumb-size': `${THUMB_SIZE}px`,
    '--share': value / MAX_AMOUNT,
    '--fill': colors.accent,
    '--track': colors.sunken,
    '--edge': colors.outline,
    '--thumb': colors.ink,
    '--ring': colors.card,
  };
  return (
    <input
      type="range"
      className="amount-slider"
      style={look as CSSProperties}
      aria-label={label}
      aria-valuetext={spokenValue}
      min={0}
      max={MAX_AMOUNT}
      value={value}
      onChange={({ currentTarget }) => onSettle(currentTarget.valueAsNumber)}
    />
  );
}
