import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import { MAX_AMOUNT } from '#domain/chart';
import { useTheme } from '../theme';
import './Slider.web.css';
import type { SliderProps } from './Slider.types';

/** The library's own browser version has no value for screen readers, and no keyboard support. */
export function Slider({ label, value, spokenValue, onChange, onSettle }: SliderProps): ReactElement {
  const { colors } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  const settle = useEffectEvent(onSettle);

  // React's onChange is the DOM's "input" event. The DOM's "change" marks the end of a drag.
  useEffect(() => {
    const element = input.current as HTMLInputElement;
    const listener = (): void => settle(element.valueAsNumber);
    element.addEventListener('change', listener);
    return () => element.removeEventListener('change', listener);
  }, []);

  const look = {
    '--share': value / MAX_AMOUNT,
    '--fill': colors.accent,
    '--track': colors.sunken,
    '--edge': colors.outline,
    '--thumb': colors.ink,
    '--ring': colors.card,
  };
  return (
    <input
      ref={input}
      type="range"
      className="amount-slider"
      style={look as CSSProperties}
      aria-label={label}
      aria-valuetext={spokenValue}
      min={0}
      max={MAX_AMOUNT}
      value={value}
      onChange={({ currentTarget }) => onChange(currentTarget.valueAsNumber)}
    />
  );
}
