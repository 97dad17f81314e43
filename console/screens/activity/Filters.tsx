import type { ReactElement } from 'react';
import type { AuditFilter } from '#domain/api/audit';
import { addDays } from '#domain/time';
import { TextField } from '../../components/Field';
import { SearchSelect } from '../../components/SearchSelect';
import { StoreSelect } from '../../components/StoreSelect';
import { useActivityPeopleQuery } from '../../store/activity';
import { useStoresQuery } from '../../store/stores';
import { useWords } from '../../utils/strings';
import styles from './Activity.module.css';
import { describePerson } from './describeEvent';

export type FilterKey = 'by' | 'store' | 'from' | 'to';
type Chosen = Partial<Record<FilterKey, string>>;

/** A year that is still being typed passes through 0002, 0020 and 0202. */
const WHOLE_DATE = /^2\d{3}-\d\d-\d\d$/;

/** The dates are days on this device, as the list's times are. */
export function filterOf({ by, store, from = '', to = '' }: Chosen): AuditFilter {
  const startOf = (date: string, daysLater: number): string | undefined =>
    WHOLE_DATE.test(date) && Date.parse(date) ? new Date(`${addDays(date, daysLater)}T00:00`).toISOString() : undefined;
  return { by, storeId: store, since: startOf(from, 0), until: startOf(to, 1) };
}

export function Filters({ chosen, onChange }: { chosen: Chosen; onChange: (changes: Chosen) => void }): ReactElement {
  const { t } = useWords();
  const people = useActivityPeopleQuery().data?.people ?? [];
  const stores = useStoresQuery().data ?? [];
  const { since, until } = filterOf(chosen);
  return (
    <div className={styles.filters} role="search">
      <SearchSelect
        label={t('activity.filters.person')}
        placeholder={t('activity.filters.everyone')}
        options={people.map((value) => ({ value, label: describePerson(value) }))}
        value={chosen.by ?? null}
        onChange={(by) => onChange({ by })}
      />
      <StoreSelect
        label={t('common.store.label')}
        placeholder={t('activity.filters.everyStore')}
        stores={stores}
        value={chosen.store ?? null}
        onChange={(store) => onChange({ store })}
      />
      {(['from', 'to'] as const).map((end) => (
        <TextField
          key={end}
          type="date"
          label={t(`activity.filters.${end}`)}
          error={end === 'to' && since && until && until <= since ? t('activity.filters.backwards') : undefined}
          value={chosen[end] ?? ''}
          onChange={(event) => onChange({ [end]: event.target.value })}
        />
      ))}
    </div>
  );
}
