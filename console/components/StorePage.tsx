import { Store as StoreIcon } from 'lucide-react';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import type { OperatorStore } from '#domain/api/stores';
import { useChosenStore } from '../utils/hooks/useChosenStore';
import { useWords } from '../utils/strings';
import { EmptyState, Page } from './Page';
import styles from './Page.module.css';
import { Remote, type RemoteQuery } from './Remote';
import { StoreSelect } from './StoreSelect';

interface Props {
  title: string;
  query: RemoteQuery<OperatorStore[]>;
  activeOnly?: boolean;
  children: (store: OperatorStore) => ReactNode;
}

/** A page about one store at a time, with a chooser for those who have several. */
export function StorePage({ title, query, activeOnly, children }: Props): ReactElement {
  const { t } = useWords();
  const all = query.currentData;
  const stores = useMemo(() => (all ?? []).filter(({ active }) => active || !activeOnly), [all, activeOnly]);
  const [store, choose] = useChosenStore(stores);
  const lack = stores.length > 0 ? 'choose' : 'none';

  return (
    <Page
      title={title}
      description={store && `${store.name} · ${store.code}`}
      actions={
        stores.length > 1 && (
          <StoreSelect
            label={t('common.store.label')}
            hideLabel
            className={styles.storeSelect}
            stores={stores}
            value={store?.id ?? null}
            onChange={choose}
          />
        )
      }
    >
      {store ? (
        <Fragment key={store.id}>{children(store)}</Fragment>
      ) : (
        <Remote query={query}>
          {() => (
            <EmptyState
              icon={StoreIcon}
              title={t(`common.store.${lack}.title`)}
              description={t(`common.store.${lack}.description`)}
            />
          )}
        </Remote>
      )}
    </Page>
  );
}
