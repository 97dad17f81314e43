import { useEffect, useReducer } from 'react';
import { useOnForeground } from './useOnForeground';

/** The phone's own clock, read again at every interval. Tickets and counts use `useServerNow` instead. */
export function useDeviceNow(intervalMs: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  useOnForeground(tick);
  return Date.now();
}
