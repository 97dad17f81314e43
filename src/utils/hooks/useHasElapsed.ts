import { useEffect, useState } from 'react';

/** The second half of a double tap lands within this time, on whatever the first half has put under the finger. */
export const DOUBLE_TAP_MS = 350;

/** Turns true this long after the component has mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setElapsed] = useState(delayMs === 0);
  useEffect(() => {
    if (hasElapsed) return;
    const timer = setTimeout(() => setElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [hasElapsed, delayMs]);
  return hasElapsed;
}
