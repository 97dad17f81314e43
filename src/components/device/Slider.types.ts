/** From 0 to 100, in whole numbers. */
export interface SliderProps {
  label: string;
  value: number;
  spokenValue: string;
  /** Each value that a drag passes through. */
  onChange(value: number): void;
  /** The value that it is left at. */
  onSettle(value: number): void;
}
