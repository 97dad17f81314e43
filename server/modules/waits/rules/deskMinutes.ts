import type { Minutes } from '#domain/api/waits';
import { estimateOf, rangeOf, type Reach } from '../../../statistics.ts';

/** Lopsided, because breaks and sweeping up only ever add to a wait. */
const DESK_REACH: Reach = [-1.1, 2.6];

/** The wait that a typed count implies. With nobody in line, a chair is free about half of the time. */
export function deskMinutes(waiting: number, stylists: number, minutesPerCut: number): Minutes | null {
  if (stylists === 0) return null;
  const minutes = rangeOf(estimateOf(((waiting === 0 ? 0.5 : waiting + 1) * minutesPerCut) / stylists), DESK_REACH);
  return waiting === 0 ? { ...minutes, low: 0 } : minutes;
}
