import { entrySpans, type Holidays, type OpenHours } from './openHours.ts';
import { MINUTE_MS, MINUTES_PER_DAY, minutesSinceMidnightOf, storeWallClock, type ZoneOffsets } from './time.ts';

export const LIVE_WAIT_FRESH_MS = 15 * MINUTE_MS;

/** Whether a count "may be out of date". `nowMs` is the server's clock. */
export function isStale(updatedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(updatedAt) > LIVE_WAIT_FRESH_MS;
}

/** What customers are told of a store's count. Only a `stale` or `live` one is on its pin and row. */
export type CountStanding = 'closed' | 'uncounted' | 'beforeOpening' | 'stale' | 'live';

export function standingOf(
  store: ZoneOffsets & { openHours: OpenHours },
  updatedAt: string | null | undefined,
  nowMs: number,
  holidays: Holidays,
): CountStanding {
  const now = storeWallClock(store, nowMs);
  const period = entrySpans(store.openHours, now.date, holidays).find(
    ([from, to]) => from <= now.minutes && now.minutes < to,
  );
  if (!period) return 'closed';
  if (!updatedAt) return 'uncounted';
  const countedMinutes = minutesSinceMidnightOf(now.date, storeWallClock(store, Date.parse(updatedAt)));
  // A store that never closes has no opening, so its count lasts a day.
  if (countedMinutes < Math.max(period[0], now.minutes - MINUTES_PER_DAY)) return 'beforeOpening';
  return isStale(updatedAt, nowMs) ? 'stale' : 'live';
}

/** For an operator's table, which shows a count only where customers see it. */
export function waitShownAt<Count extends { updatedAt: string | null }>(
  store: Parameters<typeof standingOf>[0],
  count: Count | undefined,
  nowMs: number,
  holidays: Holidays,
): { isOpen: boolean; live: Count | null } {
  const standing = standingOf(store, count?.updatedAt, nowMs, holidays);
  return { isOpen: standing !== 'closed', live: count && (standing === 'live' || standing === 'stale') ? count : null };
}

export type Crowd = 'quiet' | 'moderate' | 'busy';

/** Six people are a short wait for six stylists and a long one for two, so a queue is judged per stylist. */
export function crowdOf(waiting: number, stylists: number): Crowd {
  if (waiting <= stylists / 2) return 'quiet';
  return waiting <= stylists * 1.5 ? 'moderate' : 'busy';
}
