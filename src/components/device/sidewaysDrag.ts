import type { SidewaysDrag } from './sidewaysDrag.types';

/** The gesture must give way before a scroll view's own threshold, or it would keep the touch from it. */
export const sidewaysDrag: SidewaysDrag = {
  criteria: { activeOffsetX: [-8, 8], failOffsetY: [-8, 8] },
  hasBegun: () => true,
};
