/** The second half of a double tap lands within this time, on whatever the first half has put under the finger. */
export const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 40;

/** The time is the event's own, since drawing the next screen can hold an event up for longer than a double tap lasts. */
export interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

let lastAction: Touch | undefined;

/** Notes where and when a finger lifted from a control that then acted. */
export function noteAction({ pageX, pageY, timestamp }: Touch): void {
  lastAction = { pageX, pageY, timestamp };
}

/** Whether a finger that comes down here and now is only repeating the tap before. Keys have no place, and never are. */
export function isSecondTap({ pageX, pageY, timestamp }: Touch): boolean {
  if (!lastAction) return false;
  const sinceMs = timestamp - lastAction.timestamp;
  const distance = Math.hypot(pageX - lastAction.pageX, pageY - lastAction.pageY);
  return sinceMs >= 0 && sinceMs < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}
