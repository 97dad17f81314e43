import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { zonePlace } from '#domain/zoneNames';
import type { Words } from './strings';

export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone that most of the stores keep. */
export const usualTimeZone = (stores: readonly { timeZone: string }[] = []): string | undefined =>
  maxBy(Object.entries(countBy(stores, 'timeZone')), ([, count]) => count)?.[0];

/** "Tokyo, Japan", or 東京（日本）. */
export function zoneName(zone: string, { t, language }: Words): string {
  const { city, country } = zonePlace(zone, language);
  return country && country !== city ? t('stores.zone', { city, country }) : city;
}
