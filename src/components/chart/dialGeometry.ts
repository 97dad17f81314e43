import { MAX_AMOUNT, toAmount } from '../../utils/chart/chart';

/** The dial is drawn in a square of this side, and scaled to fit. */
export const DIAL_BOX = 200;
export const DIAL_CENTRE = DIAL_BOX / 2;
export const KNOB_RADIUS = 66;
export const HANDLE_RADIUS = 56;
const SWEEP_DEGREES = 270;
/** So near the centre, the least movement would swing the angle wildly. */
const DEAD_RADIUS = 14;

export interface Point {
  x: number;
  y: number;
}

/** Degrees clockwise from straight up. */
export function angleOf(amount: number): number {
  return (amount / MAX_AMOUNT - 0.5) * SWEEP_DEGREES;
}

export function pointAt(degrees: number, radius: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: DIAL_CENTRE + radius * Math.sin(radians), y: DIAL_CENTRE - radius * Math.cos(radians) };
}

/** A path of strokes that point at the centre. */
export function spokes(angles: number[], inner: number, outer: number): string {
  const place = ({ x, y }: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;
  return angles.map((angle) => `M${place(pointAt(angle, inner))}L${place(pointAt(angle, outer))}`).join('');
}

/** A finger on the dial. `amount` is not rounded, so that slow turns add up. */
export interface Grip {
  amount: number;
  angle: number | null;
}

function polar({ x, y }: Point): { angle: number; radius: number } {
  const [across, up] = [x - DIAL_CENTRE, DIAL_CENTRE - y];
  return { angle: (Math.atan2(across, up) * 180) / Math.PI, radius: Math.hypot(across, up) };
}

/** Null for a point that is not on the scale around the knob. */
export function amountOnScale(at: Point): number | null {
  const { angle, radius } = polar(at);
  const isOnScale = radius > KNOB_RADIUS && radius <= DIAL_CENTRE && Math.abs(angle) <= SWEEP_DEGREES / 2;
  return isOnScale ? toAmount((angle / SWEEP_DEGREES + 0.5) * MAX_AMOUNT) : null;
}

/** Taking hold of the knob leaves it where it is. Taking hold of the scale sends the pointer there. */
export function takeHold(amount: number, at: Point): Grip {
  return turn({ amount: amountOnScale(at) ?? amount, angle: null }, at);
}

export const handleOf = (amount: number): Point => pointAt(angleOf(amount), HANDLE_RADIUS);

/** Near the top of its circle the handle moves sideways, and so a drag up or down from there can only be a scroll. */
export const turnsUpOrDown = (amount: number): boolean => Math.abs(angleOf(amount)) > 30;

/** A finger that ran straight up or down, and off the dial, was not turning it. */
export function isSwipeOff(start: Point, end: Point): boolean {
  return polar(end).radius > DIAL_CENTRE && Math.abs(end.y - start.y) > 3 * Math.abs(end.x - start.x);
}

/** The knob follows the finger round, and stops at either end as a real one does. */
export function turn(grip: Grip, to: Point): Grip {
  const { angle, radius } = polar(to);
  if (radius < DEAD_RADIUS) return { amount: grip.amount, angle: null };
  const degrees = grip.angle === null ? 0 : ((angle - grip.angle + 540) % 360) - 180;
  return { amount: Math.min(MAX_AMOUNT, Math.max(0, grip.amount + (degrees / SWEEP_DEGREES) * MAX_AMOUNT)), angle };
}
