import { Pencil, SearchX, UserMinus, UserPlus } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import type { RoleHolder } from '#domain/api/operators';
import type { Store } from '#domain/api/stores';
import { createSearch } from '#domain/search';
import { storeName, storeSearchText } from '#domain/storeNames';
import { Button, IconButton } from '../../components/Button';
import { SearchField } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useOperatorsQuery } from '../../store/people';
import { useStoresQuery } from '../../store/stores';
import { formatList, textOrder } from '../../utils/format';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords, type Words } from '../../utils/strings';
import styles from './People.module.css';
import { RevokeDialog, RoleDialog } from './RoleDialogs';

const STORES_NAMED = 3;

type Person = RoleHolder & { stores: Store[] };
type Task = { kind: 'add' } | { kind: 'edit' | 'revoke'; operator: RoleHolder };

function storesOf({ role, stores }: Person, { t, language }: Words): string {
  if (role === 'admin') return t('people.allStores');
  const named = formatList(stores.slice(0, STORES_NAMED).map((store) => storeName(store, language)));
  const more = stores.length - STORES_NAMED;
  return more > 0 ? t('people.someStores', { named, more }) : named;
}

interface TableProps {
  operators: RoleHolder[];
  stores: Store[];
  onStart: (task: Task) => void;
}

function PeopleTable({ operators, stores, onStart }: TableProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const ownEmail = useOperator().email;
  const [query, setQuery] = useState('');
  const search = useMemo(() => {
    const byId = new Map(stores.map((store) => [store.id, store]));
    const compare = textOrder();
    return createSearch(
      operators.map((operator): Person => ({
        ...operator,
        stores: operator.storeIds.flatMap((id) => byId.get(id) ?? []).sort((a, b) => compare(a.code, b.code)),
      })),
      (person) => [person.email, t(`common.roles.${person.role}`), ...person.stores.map(storeSearchText)].join(' '),
    );
  }, [operators, stores, t]);
  const found = search(query);
  // Addresses at one firm are all alike, so the nearest would be anybody's.
  const people = found.areNearest ? [] : found.items;

  const columns: Column<Person>[] = [
    {
      header: t('people.email'),
      sortBy: ({ email }) => email,
      cell: ({ email }) => (
        <p className="cellText">
          <strong>{email}</strong> {email === ownEmail && <Badge>{t('people.you')}</Badge>}
        </p>
      ),
    },
    { header: t('people.role'), cell: ({ role }) => t(`common.roles.${role}`), sortBy: ({ role }) => role },
    { header: t('people.stores'), cell: (person) => <p className="cellText">{storesOf(person, words)}</p> },
    {
      header: t('people.actions'),
      hideHeader: true,
      align: 'end',
      nowrap: true,
      cell: (operator) => (
        <>
          <IconButton
            icon={Pencil}
            label={t('people.edit', operator)}
            onClick={() => onStart({ kind: 'edit', operator })}
          />
          <IconButton
            icon={UserMinus}
            label={t('people.revoke', operator)}
            onClick={() => onStart({ kind: 'revoke', operator })}
          />
        </>
      ),
    },
  ];

  return (
    <div className="stack">
      <SearchField
        label={t('people.search')}
        hideLabel
        className={styles.search}
        placeholder={t('people.searchHint')}
        value={query}
        onChange={(event) => setQuery(event.target.value)}
      />
      {people.length > 0 ? (
        <Table
          key={query}
          label={t('common.nav.people')}
          columns={columns}
          rows={people}
          rowKey={({ email }) => email}
        />
      ) : (
        <EmptyState icon={SearchX} title={t('people.noMatch.title')} description={t('people.noMatch.description')} />
      )}
    </div>
  );
}

/** A dialog may be opened before the list has caught up with the last save. */
const asListed = (operator: RoleHolder, list: RoleHolder[]): RoleHolder =>
  list.find(({ email }) => email === operator.email) ?? operator;

export function PeopleScreen(): ReactElement {
  const { t } = useWords();
  const operators = useOperatorsQuery();
  const stores = useStoresQuery();
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);

  return (
    <Page
      title={t('common.nav.people')}
      description={t('people.description')}
      actions={
        <Button variant="primary" icon={UserPlus} onClick={() => setTask({ kind: 'add' })}>
          {t('people.add')}
        </Button>
      }
    >
      <Remote query={stores.currentData ? operators : { ...stores, currentData: undefined }}>
        {(loaded) => (
          <>
            <PeopleTable operators={loaded} stores={stores.currentData ?? []} onStart={setTask} />
            {task?.kind === 'revoke' ? (
              <RevokeDialog operator={asListed(task.operator, loaded)} onClose={close} />
            ) : (
              task && (
                <RoleDialog
                  operator={task.kind === 'edit' ? asListed(task.operator, loaded) : undefined}
                  stores={stores.currentData ?? []}
                  onClose={close}
                />
              )
            )}
          </>
        )}
      </Remote>
    </Page>
  );
}
