import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { strings } from '../strings';

/** "just now", "12 min ago", "3 hours ago", "2 days ago". */
export function formatAge(ageMs: number): string {
  const { age } = strings.common;
  if (ageMs < MINUTE_MS) return age.justNow;
  if (ageMs < HOUR_MS) return age.minutes(Math.floor(ageMs / MINUTE_MS));
  if (ageMs < DAY_MS) return age.hours(Math.floor(ageMs / HOUR_MS));
  return age.days(Math.floor(ageMs / DAY_MS));
}
