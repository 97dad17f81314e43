import type { ReactElement } from 'react';
import { ConflictDialog } from '../../components/ConflictDialog';
import { formatDate, formatList } from '../../utils/format';
import type { Conflict } from '../../utils/hooks/useSavedForm';
import { t } from '../../utils/strings';
import { fieldLabel } from './fieldLabel';
import type { StoreField, StoreValues } from './storeForm';

function describe(values: StoreValues, field: StoreField): string {
  if (field === 'closed') return formatList(values.closed.map(formatDate)) || t('stores.closedDates.none');
  if (field === 'active') return t(values.active ? 'stores.statuses.active' : 'stores.statuses.inactive');
  const value = values[field];
  if (typeof value === 'string') return value;
  if (value === null) return t('stores.hours.asWeekday');
  return formatList(value.map((range) => range.join('–'))) || t('stores.hours.closed');
}

export function StoreConflict({ conflict }: { conflict: Conflict<StoreValues> }): ReactElement {
  return (
    <ConflictDialog
      title={t('stores.conflict')}
      conflict={conflict}
      labelOf={(field) => (field === 'active' ? t('stores.status') : fieldLabel(field as StoreField))}
      describe={(values, field) => describe(values, field as StoreField)}
    />
  );
}
