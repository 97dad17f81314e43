export const THUMB_SIZE = 30;

/**
 * From 0 to 100, in whole numbers. It draws the amount, and serves keyboards and screen readers. Touches pass through
 * to what holds it, since the platforms' sliders take the start of a scroll for a new value.
 */
export interface SliderProps {
  label: string;
  value: number;
  spokenValue: string;
  onSettle(value: number): void;
}
