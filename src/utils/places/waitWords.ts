import type { ForecastSlot, Minutes } from '#domain/api/waits';
import type { Stopped } from '#domain/entry';
import type { Words } from '../strings';

/** "About 15–25 min", or "15–25 min" where there is little room. */
export function describeMinutes({ low, high }: Minutes, { t }: Words, { isShort = false } = {}): string {
  if (high === 0) return t('map.wait.noWait');
  if (low === high) return t(isShort ? 'map.wait.short' : 'map.wait.about', { minutes: high });
  return t(isShort ? 'map.wait.shortRange' : 'map.wait.range', { low, high });
}

/** "Entry paused, Bad weather". */
export function describeStop({ state, reason }: Stopped, { t, format }: Words): string {
  const said = t(`map.hours.state.${state}`);
  return reason ? format.list([said, t(`map.stop.reason.${reason}`)]) : said;
}

/** "3 to 6". */
export function describeRange({ low, high }: ForecastSlot, { t }: Words): string {
  return low === high ? t('forecast.exactly', { count: low }) : t('forecast.span', { low, high });
}

/** "14:30, about 4 waiting, likely 3 to 6". */
export function describeSlot(slot: ForecastSlot, words: Words): string {
  return words.t('forecast.bar', { time: slot.time, count: slot.waiting, range: describeRange(slot, words) });
}
