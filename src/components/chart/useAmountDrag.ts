import { useRef } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { sidewaysDrag } from '../device/sidewaysDrag';
import type { Point } from './dialGeometry';
import type { LiveAmount } from './useLiveAmount';

interface DragRules {
  testID: string;
  /** Takes a drag in any direction, at once. Otherwise one that sets off up or down is left to scroll the page. */
  takesEveryDrag?: boolean;
  /** Begins a drag. What it gives turns each point of the finger's way into an amount. */
  follow(start: Point): (point: Point) => number;
  /** Whether a drag that ends here was a scroll after all. */
  wasScroll?(start: Point, end: Point): boolean;
  /** The amount that a tap here chooses, if any. */
  tapped?(point: Point): number | null;
}

interface Touch {
  start: Point;
  drag?: { amountAt(point: Point): number; amount: number; end: Point };
}

/** Lets a finger set an amount on a page that scrolls. A finger coming down changes nothing. */
export function useAmountDrag(live: LiveAmount, rules: DragRules): { gesture: PanGesture; onTap(): void } {
  const touch = useRef<Touch | null>(null);

  const move = (point: Point & { pointerType: number }): void => {
    const held = touch.current;
    if (!held) return;
    if (!held.drag && !rules.takesEveryDrag && !sidewaysDrag.hasBegun(held.start, point)) return;
    const amountAt = held.drag?.amountAt ?? rules.follow(held.start);
    held.drag = { amountAt, amount: amountAt(point), end: point };
    live.onChange(held.drag.amount);
  };

  const gesture = usePanGesture({
    testID: rules.testID,
    ...(rules.takesEveryDrag ? { minDistance: 0 } : sidewaysDrag.criteria),
    maxPointers: 1,
    disableReanimated: true,
    onBegin: ({ x, y }) => void (touch.current = { start: { x, y } }),
    onActivate: move,
    onUpdate: move,
    onDeactivate({ canceled }) {
      if (!touch.current?.drag) return;
      const { start, drag } = touch.current;
      if (canceled || rules.wasScroll?.(start, drag.end)) live.onCancel();
      else live.onSettle(drag.amount);
    },
  });

  // A tap is taken as a press, which a scroll, the stopping of one and the second half of a double tap never are.
  const onTap = (): void => {
    const amount = touch.current && !touch.current.drag ? rules.tapped?.(touch.current.start) : null;
    touch.current = null;
    if (typeof amount === 'number') live.onSettle(amount);
  };

  return { gesture, onTap };
}
