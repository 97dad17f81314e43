import { useMemo, type ComponentProps, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import { storeName, storeSearchText } from '#domain/storeNames';
import { textOrder } from '../utils/format';
import { useWords } from '../utils/strings';
import { SearchSelect } from './SearchSelect';

type Props = Omit<ComponentProps<typeof SearchSelect>, 'options'> & { stores: readonly Store[] };

/** Lists stores in the order of their codes. */
export function StoreSelect({ stores, ...select }: Props): ReactElement {
  const { t, language } = useWords();
  const options = useMemo(() => {
    const compare = textOrder();
    return stores
      .map((store) => ({
        value: store.id,
        label: storeName(store, language),
        code: store.code,
        detail: store.code,
        keywords: storeSearchText(store),
      }))
      .sort((a, b) => compare(a.code, b.code));
  }, [stores, language]);
  return <SearchSelect options={options} placeholder={t('common.store.placeholder')} {...select} />;
}
