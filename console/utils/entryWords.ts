import type { Stopped, StopReason } from '#domain/entry';
import { storeWallClock, toClockTime, type ZoneOffsets } from '#domain/time';
import { t } from './strings';

export const withReason = (text: string, reason: StopReason | null): string =>
  reason ? t('entry.withReason', { text, reason: t(`entry.reasons.${reason}`) }) : text;

/** "Paused until 14:30: Long queue", by the store's own clock. */
export function describeStop({ state, reason, until }: Stopped, store: ZoneOffsets): string {
  const time = toClockTime(storeWallClock(store, Date.parse(until)).minutes);
  return withReason(state === 'paused' ? t('entry.pausedUntil', { time }) : t('entry.ended'), reason);
}
