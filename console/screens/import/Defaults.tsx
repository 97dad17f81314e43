import type { ReactElement } from 'react';
import { TextField } from '../../components/Field';
import { Card } from '../../components/Page';
import { SearchSelect } from '../../components/SearchSelect';
import { StoreSelect } from '../../components/StoreSelect';
import { useStoresQuery } from '../../store/stores';
import { strings } from '../../utils/strings';
import { TIME_ZONE_OPTIONS } from '../../utils/timeZones';
import styles from './Import.module.css';
import type { SettingsProps } from './settings';

const words = strings.imports.defaults;

/** `message` is the server's latest refusal, which names the default that it could not read. */
export function DefaultsCard({ options, onChange, message }: SettingsProps & { message?: string }): ReactElement {
  const set = (field: string, value: string): void => onChange({ defaults: { ...options.defaults, [field]: value } });
  const bind = (field: 'timeZone' | 'seats' | 'hours'): { label: string; value: string; error?: string } => ({
    label: words[field],
    value: String(options.defaults?.[field] ?? ''),
    error: message?.split(`options.defaults.${field}: `)[1],
  });

  return (
    <Card title={words.title} description={words.description}>
      <div className={styles.fields}>
        <SearchSelect {...bind('timeZone')} options={TIME_ZONE_OPTIONS} onChange={(zone) => set('timeZone', zone)} />
        <TextField {...bind('seats')} inputMode="numeric" onChange={({ target }) => set('seats', target.value)} />
        <TextField {...bind('hours')} hint={words.hoursHint} onChange={({ target }) => set('hours', target.value)} />
      </div>
    </Card>
  );
}

export function WholeFileStore({ options, onChange }: SettingsProps): ReactElement {
  const { data: stores = [] } = useStoresQuery();
  return (
    <StoreSelect
      label={words.store}
      hint={words.storeHint}
      stores={stores}
      value={stores.find(({ code }) => code === options.defaults?.code)?.id ?? null}
      onChange={(chosen) => onChange({ defaults: { code: stores.find(({ id }) => id === chosen)?.code ?? '' } })}
    />
  );
}
