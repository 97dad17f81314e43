import { MINUTE_MS } from './time.ts';

export const LIVE_WAIT_FRESH_MS = 15 * MINUTE_MS;

/** Whether a count "may be out of date". `nowMs` is the server's clock. */
export function isStale(updatedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(updatedAt) > LIVE_WAIT_FRESH_MS;
}

export type Crowd = 'quiet' | 'moderate' | 'busy';

/** Six people are a short wait for six seats and a long one for two, so a queue is judged per seat. */
export function crowdOf(waiting: number, seats: number): Crowd {
  if (waiting <= seats / 2) return 'quiet';
  return waiting <= seats * 1.5 ? 'moderate' : 'busy';
}
