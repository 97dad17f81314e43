import { Pencil, SearchX, UserMinus, UserPlus } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import type { Operator } from '#domain/api/operators';
import type { Store } from '#domain/api/stores';
import { Button, IconButton } from '../../components/Button';
import { SearchField } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useMeQuery } from '../../store/account';
import { useOperatorsQuery } from '../../store/people';
import { useStoresQuery } from '../../store/stores';
import { createSearch } from '../../utils/search';
import { strings } from '../../utils/strings';
import styles from './People.module.css';
import { RevokeDialog, RoleDialog } from './RoleDialogs';

const words = strings.people;
const STORES_NAMED = 3;

type Person = Operator & { stores: Store[] };
type Task = { kind: 'add' } | { kind: 'edit' | 'revoke'; operator: Operator };

function storesOf({ role, stores }: Person): string {
  if (role === 'admin') return words.allStores;
  const named = stores
    .slice(0, STORES_NAMED)
    .map(({ name }) => name)
    .join(', ');
  return stores.length > STORES_NAMED ? `${named} ${words.andMore(stores.length - STORES_NAMED)}` : named;
}

interface TableProps {
  operators: Operator[];
  stores: Store[];
  onStart: (task: Task) => void;
}

function PeopleTable({ operators, stores, onStart }: TableProps): ReactElement {
  const ownEmail = useMeQuery().data?.email;
  const [query, setQuery] = useState('');
  const search = useMemo(() => {
    const byId = new Map(stores.map((store) => [store.id, store]));
    return createSearch(
      operators.map((operator): Person => ({
        ...operator,
        stores: operator.storeIds.flatMap((id) => byId.get(id) ?? []),
      })),
      (person) => [person.email, person.role, ...person.stores.flatMap(({ name, code }) => [name, code])].join(' '),
    );
  }, [operators, stores]);
  const people = search(query);

  const columns: Column<Person>[] = [
    {
      header: words.email,
      sortBy: ({ email }) => email,
      cell: ({ email }) => (
        <p className="cellText">
          <strong>{email}</strong> {email === ownEmail && <Badge>{words.you}</Badge>}
        </p>
      ),
    },
    { header: words.role, cell: ({ role }) => strings.common.roles[role], sortBy: ({ role }) => role },
    { header: words.stores, cell: (person) => <p className="cellText">{storesOf(person)}</p> },
    {
      header: words.actions,
      hideHeader: true,
      align: 'end',
      nowrap: true,
      cell: (operator) => (
        <>
          <IconButton
            icon={Pencil}
            label={words.edit(operator.email)}
            onClick={() => onStart({ kind: 'edit', operator })}
          />
          <IconButton
            icon={UserMinus}
            label={words.revoke(operator.email)}
            onClick={() => onStart({ kind: 'revoke', operator })}
          />
        </>
      ),
    },
  ];

  return (
    <div className="stack">
      <SearchField
        label={words.search}
        hideLabel
        className={styles.search}
        placeholder={words.searchHint}
        value={query}
        onChange={(event) => setQuery(event.target.value)}
      />
      {people.length > 0 ? (
        <Table
          key={query}
          label={strings.common.nav.people}
          columns={columns}
          rows={people}
          rowKey={({ email }) => email}
        />
      ) : (
        <EmptyState icon={SearchX} {...words.noMatch} />
      )}
    </div>
  );
}

export function PeopleScreen(): ReactElement {
  const operators = useOperatorsQuery();
  const stores = useStoresQuery();
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);

  return (
    <Page
      title={strings.common.nav.people}
      description={words.description}
      actions={
        <Button variant="primary" icon={UserPlus} onClick={() => setTask({ kind: 'add' })}>
          {words.add}
        </Button>
      }
    >
      <Remote query={stores.currentData ? operators : { ...stores, currentData: undefined }}>
        {(loaded) => (
          <>
            <PeopleTable operators={loaded} stores={stores.currentData ?? []} onStart={setTask} />
            {task?.kind === 'revoke' ? (
              <RevokeDialog email={task.operator.email} onClose={close} />
            ) : (
              task && (
                <RoleDialog
                  operator={task.kind === 'edit' ? task.operator : undefined}
                  operators={loaded}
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
