import type { ReactElement } from 'react';
import type { HoursRange } from '#domain/openHours';
import { ConflictDialog } from '../../components/ConflictDialog';
import { formatDate, formatLanguage, formatList } from '../../utils/format';
import type { Conflict } from '../../utils/hooks/useSavedForm';
import { monthlyDayName } from '../../utils/monthlyDays';
import { t } from '../../utils/strings';
import type { StoreValues } from './storeForm';

type StoreField = Exclude<keyof StoreValues, 'closing'>;

const listOrNone = (items: string[]): string => formatList(items) || t('stores.closedDates.none');
const periods = (ranges: HoursRange[]): string =>
  formatList(ranges.map((range) => range.join('–'))) || t('stores.hours.closed');

/** Undefined for text, which is shown as it is. */
function describe(values: StoreValues, field: StoreField): string | undefined {
  if (field === 'closed') return listOrNone(values.closed.map(formatDate));
  if (field === 'monthlyDaysOff') return listOrNone(values.monthlyDaysOff.map(monthlyDayName));
  if (field === 'dates')
    return listOrNone(values.dates.map(({ date, hours }) => `${formatDate(date)} ${periods(hours)}`));
  if (field === 'active') return t(values.active ? 'stores.statuses.active' : 'stores.statuses.inactive');
  if (field === 'keepDaysOff') return t(values.keepDaysOff ? 'imports.preview.yes' : 'imports.preview.no');
  const value = values[field];
  if (value === null) return t('stores.hours.asWeekday');
  return Array.isArray(value) ? periods(value) : undefined;
}

function labelOf(path: string): string {
  const [field, language] = path.split('.') as [StoreField, string?];
  if (field === 'active') return t('stores.status');
  const label = t(`stores.fields.${field}`);
  return language ? t('common.inLanguage', { label, language: formatLanguage(language) }) : label;
}

export function StoreConflict({ conflict }: { conflict: Conflict<StoreValues> }): ReactElement {
  return (
    <ConflictDialog
      title={t('stores.conflict')}
      conflict={conflict}
      labelOf={labelOf}
      describe={(values, field) => describe(values, field as StoreField)}
    />
  );
}
