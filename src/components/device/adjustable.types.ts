import type { ViewProps } from 'react-native';
import type { SliderProps } from './Slider.types';

/** The props that let a screen reader or a keyboard set an amount. */
export type AdjustableProps = (control: SliderProps) => ViewProps;

/** How far one swipe of a screen reader, or one press of a button, moves an amount. */
export const NUDGE = 5;
