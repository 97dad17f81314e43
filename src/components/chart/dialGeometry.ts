import { MAX_AMOUNT } from '#domain/chart';

/** The dial is drawn in a square of this side, and scaled to fit. */
export const DIAL_BOX = 200;
export const DIAL_CENTRE = DIAL_BOX / 2;
export const KNOB_RADIUS = 66;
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

/** Taking hold of the knob leaves it where it is. Touching the scale around it sends the pointer there. */
export function takeHold(amount: number, at: Point): Grip {
  const { angle, radius } = polar(at);
  const isOnScale = radius > KNOB_RADIUS && radius <= DIAL_CENTRE && Math.abs(angle) <= SWEEP_DEGREES / 2;
  return turn({ amount: isOnScale ? (angle / SWEEP_DEGREES + 0.5) * MAX_AMOUNT : amount, angle: null }, at);
}

/** The knob follows the finger round, and stops at either end as a real one does. */
export function turn(grip: Grip, to: Point): Grip {
  const { angle, radius } = polar(to);
  if (radius < DEAD_RADIUS) return { amount: grip.amount, angle: null };
  const degrees = grip.angle === null ? 0 : ((angle - grip.angle + 540) % 360) - 180;
  return { amount: Math.min(MAX_AMOUNT, Math.max(0, grip.amount + (degrees / SWEEP_DEGREES) * MAX_AMOUNT)), angle };
}
