import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone that most of the stores keep. */
export const usualTimeZone = (stores: readonly { timeZone: string }[] = []): string | undefined =>
  maxBy(Object.entries(countBy(stores, 'timeZone')), ([, count]) => count)?.[0];
