import { useWindowDimensions } from 'react-native';
import type { TextScale } from './textScale.types';

const DEFAULT_ROOT_SIZE = 16;

// react-native-web writes pixel sizes, which ignore the browser's text size setting.
export function useTextScale(): TextScale {
  // No event tells of a new text size, so it is read again whenever the window changes.
  useWindowDimensions();
  const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;
  return { wanted: scale, unapplied: scale };
}
