import { Ban, KeyRound, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { FeedKey } from '#domain/api/feed';
import type { Store } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { SECOND_MS } from '#domain/time';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useFeedKeysQuery } from '../../store/feedKeys';
import { useStoresQuery } from '../../store/stores';
import { formatMoment } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { NewKeyDialog, RevokeKeyDialog } from './KeyDialogs';
import { KeyShownOnce, type MadeKey } from './KeyShownOnce';

/** So that whoever is setting a machine up sees its first request arrive. */
const POLLING = { pollingInterval: 30 * SECOND_MS, refetchOnFocus: true };

interface TableProps {
  keys: FeedKey[];
  stores: Store[];
  onRevoke: (key: FeedKey) => void;
}

function KeyTable({ keys, stores, onRevoke }: TableProps): ReactElement {
  const { t, language } = useWords();
  const byId = new Map(stores.map((store) => [store.id, store]));
  const scopeOf = ({ storeId }: FeedKey): string => {
    const store = storeId && byId.get(storeId);
    if (store) return `${store.code} · ${storeName(store, language)}`;
    return t(storeId ? 'feedKeys.oneStore' : 'feedKeys.wholeChain');
  };
  const columns: Column<FeedKey>[] = [
    {
      header: t('feedKeys.name'),
      sortBy: ({ name }) => name,
      cell: ({ name }) => (
        <p className="cellText">
          <strong>{name}</strong>
        </p>
      ),
    },
    { header: t('feedKeys.scope'), sortBy: scopeOf, cell: (key) => <p className="cellText">{scopeOf(key)}</p> },
    {
      header: t('feedKeys.created'),
      sortBy: ({ createdAt }) => createdAt,
      wideOnly: true,
      cell: ({ createdAt, createdBy }) => (
        <>
          {formatMoment(createdAt)} <p className="cellText caption">{createdBy}</p>
        </>
      ),
    },
    {
      header: t('feedKeys.lastUsed'),
      sortBy: ({ lastUsedAt }) => lastUsedAt,
      nowrap: true,
      cell: ({ lastUsedAt }) =>
        lastUsedAt ? formatMoment(lastUsedAt) : <span className="soft">{t('feedKeys.neverUsed')}</span>,
    },
    {
      header: t('feedKeys.actions'),
      hideHeader: true,
      align: 'end',
      cell: (key) => <IconButton icon={Ban} label={t('feedKeys.revoke.action', key)} onClick={() => onRevoke(key)} />,
    },
  ];
  return <Table label={t('common.nav.feedKeys')} columns={columns} rows={keys} rowKey={({ id }) => id} />;
}

export function FeedKeysScreen(): ReactElement {
  const { t } = useWords();
  const keys = useFeedKeysQuery(undefined, POLLING);
  const storesQuery = useStoresQuery();
  const stores = storesQuery.currentData;
  const [isAdding, setAdding] = useState(false);
  const [made, setMade] = useState<MadeKey>();
  const [revoking, setRevoking] = useState<FeedKey>();

  return (
    <Page
      title={t('common.nav.feedKeys')}
      description={t('feedKeys.description')}
      actions={
        // A second key would take the place of one that has not been saved yet.
        <Button variant="primary" icon={Plus} disabled={Boolean(made) || !stores} onClick={() => setAdding(true)}>
          {t('feedKeys.add')}
        </Button>
      }
    >
      {made && <KeyShownOnce made={made} onDone={() => setMade(undefined)} />}
      <Remote
        query={stores ? keys : { ...storesQuery, currentData: undefined }}
        empty={({ length }) =>
          length === 0 && (
            <EmptyState
              icon={KeyRound}
              title={t('feedKeys.empty.title')}
              description={t('feedKeys.empty.description')}
            />
          )
        }
      >
        {(loaded) => <KeyTable keys={loaded} stores={stores ?? []} onRevoke={setRevoking} />}
      </Remote>
      {isAdding && <NewKeyDialog stores={stores ?? []} onMade={setMade} onClose={() => setAdding(false)} />}
      {revoking && <RevokeKeyDialog feedKey={revoking} onClose={() => setRevoking(undefined)} />}
    </Page>
  );
}
