import { useWindowDimensions } from 'react-native';
import type { TextScale } from './textScale.types';

export function useTextScale(): TextScale {
  return { wanted: useWindowDimensions().fontScale, unapplied: 1 };
}
