import { PointerType } from 'react-native-gesture-handler';
import type { SidewaysDrag } from './sidewaysDrag.types';

const SLOP = 8;

/** Under `touch-action: pan-y` the browser itself cancels a touch that scrolls. A mouse never scrolls by dragging. */
export const sidewaysDrag: SidewaysDrag = {
  criteria: { minDistance: 3 },
  hasBegun: (start, { x, y, pointerType }) =>
    pointerType === PointerType.MOUSE || Math.abs(x - start.x) > Math.max(SLOP, Math.abs(y - start.y)),
};
