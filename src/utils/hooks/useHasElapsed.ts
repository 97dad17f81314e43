import { useEffect, useState } from 'react';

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
