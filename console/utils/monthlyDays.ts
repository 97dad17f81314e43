import { LAST_WEEK } from '#domain/openHours';
import type { Weekday } from '#domain/vocabulary';
import { t } from './strings';

export const weekName = (week: number): string =>
  t(`stores.monthly.weeks.${week === LAST_WEEK ? 'last' : (week as 1 | 2 | 3 | 4 | 5)}`);

/** "2nd Tuesday", or 第2火曜日. */
export const monthlyDayName = ({ day, week }: { day: Weekday; week: number }): string =>
  t('stores.monthly.day', { week: weekName(week), day: t(`stores.fields.${day}`) });
