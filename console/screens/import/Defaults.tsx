import type { ReactElement } from 'react';
import type { ImportFailure } from '#domain/api/imports';
import { TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { StoreSelect } from '../../components/StoreSelect';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { useStoresQuery } from '../../store/stores';
import { useWords } from '../../utils/strings';
import styles from './Import.module.css';
import type { SettingsProps } from './settings';
import { problemText } from './wording';

export function DefaultsCard({
  options,
  onChange,
  badDefault,
}: SettingsProps & Pick<ImportFailure, 'badDefault'>): ReactElement {
  const { t } = useWords();
  const { data: stores } = useStoresQuery();
  const set = (field: string, value: string): void => onChange({ defaults: { ...options.defaults, [field]: value } });
  const bind = (field: 'timeZone' | 'seats' | 'hours'): { label: string; value: string; error?: string } => ({
    label: t(`imports.defaults.${field}`),
    value: String(options.defaults?.[field] ?? ''),
    error: badDefault?.field === field ? problemText(badDefault.problem) : undefined,
  });

  return (
    <Card title={t('imports.defaults.title')} description={t('imports.defaults.description')}>
      <div className={styles.fields}>
        <TimeZoneSelect {...bind('timeZone')} stores={stores} onChange={(zone) => set('timeZone', zone)} />
        <TextField {...bind('seats')} inputMode="numeric" onChange={({ target }) => set('seats', target.value)} />
        <TextField
          {...bind('hours')}
          hint={t('imports.defaults.hoursHint')}
          onChange={({ target }) => set('hours', target.value)}
        />
      </div>
    </Card>
  );
}

export function WholeFileStore({ options, onChange }: SettingsProps): ReactElement {
  const { t } = useWords();
  const { data: stores = [] } = useStoresQuery();
  return (
    <StoreSelect
      label={t('imports.defaults.store')}
      hint={t('imports.defaults.storeHint')}
      stores={stores}
      value={stores.find(({ code }) => code === options.defaults?.code)?.id ?? null}
      onChange={(chosen) => onChange({ defaults: { code: stores.find(({ id }) => id === chosen)?.code ?? '' } })}
    />
  );
}
