import { useDeviceNow } from '../../utils/hooks/useDeviceNow';
import { useAppSelector } from '../hooks';
import type { RootState } from '../types';
import { selectClockOffset } from './slice';

export function serverNow(state: RootState): number {
  return Date.now() + selectClockOffset(state);
}

/** The server's clock in milliseconds. The component renders again at every interval. */
export function useServerNow(intervalMs: number): number {
  return useDeviceNow(intervalMs) + useAppSelector(selectClockOffset);
}
