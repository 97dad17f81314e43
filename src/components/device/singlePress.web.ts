import { isSecondTap, noteAction, type Touch } from '../../utils/doubleTap';
import type { UseSinglePress } from './singlePress.types';

const touchOf = ({ pageX, pageY, timeStamp }: MouseEvent): Touch => ({ pageX, pageY, timestamp: timeStamp });

let repeatingPointer: string | null = null;

function swallowSecondTap(event: MouseEvent): void {
  // `detail` is 0 for a key. For a mouse it is the system's own count of clicks.
  if (!repeatingPointer || event.detail < (repeatingPointer === 'mouse' ? 2 : 1)) return;
  event.preventDefault();
  event.stopPropagation();
}

// Caught at the window, so that it reaches no text field or map either.
addEventListener(
  'pointerdown',
  (event) => (repeatingPointer = isSecondTap(touchOf(event)) ? event.pointerType : null),
  true,
);
for (const type of ['mousedown', 'click', 'dblclick'] as const) addEventListener(type, swallowSecondTap, true);

export const useSinglePress: UseSinglePress = (onPress, repeats) => ({
  onPress({ nativeEvent }) {
    if (!repeats && nativeEvent instanceof MouseEvent) noteAction(touchOf(nativeEvent));
    onPress();
  },
});
