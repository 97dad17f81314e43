import { useMemo, type ComponentProps, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import { useWords } from '../utils/strings';
import { SearchSelect } from './SearchSelect';

type Props = Omit<ComponentProps<typeof SearchSelect>, 'options'> & { stores: readonly Store[] };

export function StoreSelect({ stores, ...select }: Props): ReactElement {
  const { t } = useWords();
  const options = useMemo(
    () => stores.map(({ id, name, code }) => ({ value: id, label: name, detail: code })),
    [stores],
  );
  return <SearchSelect options={options} placeholder={t('common.store.placeholder')} {...select} />;
}
