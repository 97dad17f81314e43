import { Ban, Store as StoreIcon } from 'lucide-react';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import type { OperatorStore } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { useChosenStore } from '../utils/hooks/useChosenStore';
import { useWords } from '../utils/strings';
import { EmptyState, Page } from './Page';
import styles from './Page.module.css';
import { Remote, type RemoteQuery } from './Remote';
import { StoreSelect } from './StoreSelect';

interface Props {
  title: string;
  query: RemoteQuery<OperatorStore[]>;
  /** Leaves deactivated stores out of the chooser. One that is open already stays open. */
  activeOnly?: boolean;
  children: (store: OperatorStore) => ReactNode;
}

/** A page about one store at a time, with a chooser for those who have several. */
export function StorePage({ title, query, activeOnly, children }: Props): ReactElement {
  const { t, language } = useWords();
  const all = query.currentData;
  const { store, isGone, choose } = useChosenStore(all ?? []);
  const offered = useMemo(
    () => (all ?? []).filter(({ id, active }) => active || !activeOnly || id === store?.id),
    [all, activeOnly, store?.id],
  );
  const lack = offered.length === 0 ? 'none' : isGone ? 'gone' : 'choose';

  return (
    <Page
      title={title}
      description={store && `${storeName(store, language)} · ${store.code}`}
      actions={
        offered.length > (store ? 1 : 0) && (
          <StoreSelect
            label={t('common.store.label')}
            hideLabel
            className={styles.storeSelect}
            stores={offered}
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
            <div role={isGone ? 'alert' : undefined}>
              <EmptyState
                icon={isGone ? Ban : StoreIcon}
                title={t(`common.store.${lack}.title`)}
                description={t(`common.store.${lack}.description`)}
              />
            </div>
          )}
        </Remote>
      )}
    </Page>
  );
}
