export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Every reply carries the server's clock in this header, as an ISO 8601 time. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** "10:30" gives 630. Hours may pass 24. */
export function toMinutes(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

/** 630 gives "10:30". */
export function toClockTime(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** Calendar dates are "YYYY-MM-DD" and belong to no zone. */
export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export interface WallClock {
  date: string;
  /** Since midnight. */
  minutes: number;
}

/** Negative before that date, and past 24 hours after it. */
export function minutesSinceMidnightOf(date: string, time: WallClock): number {
  return (Date.parse(time.date) - Date.parse(date)) / MINUTE_MS + time.minutes;
}

export function wallClockAt(atMs: number, utcOffsetMinutes: number): WallClock {
  const shifted = new Date(atMs + utcOffsetMinutes * MINUTE_MS);
  return {
    date: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/** What the server tells a phone about a zone, since phones cannot be trusted to know zones. */
export interface ZoneOffsets {
  utcOffsetMinutes: number;
  nextOffset: { from: string; utcOffsetMinutes: number } | null;
}

export function storeWallClock(zone: ZoneOffsets, atMs: number): WallClock {
  const next = zone.nextOffset;
  return wallClockAt(atMs, (next && atMs >= Date.parse(next.from) ? next : zone).utcOffsetMinutes);
}
