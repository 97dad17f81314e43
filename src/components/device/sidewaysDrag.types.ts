import type { PanGestureConfig } from 'react-native-gesture-handler';

interface Spot {
  x: number;
  y: number;
}

/** How a drag across a control is told from a scroll that starts on it. */
export interface SidewaysDrag {
  criteria: Pick<PanGestureConfig, 'activeOffsetX' | 'failOffsetY' | 'minDistance'>;
  /** Asked as the finger moves, once the criteria are met. */
  hasBegun(start: Spot, now: Spot & { pointerType: number }): boolean;
}
