import difference from 'lodash/difference';
import union from 'lodash/union';
import { useMemo, useState, type ReactElement } from 'react';
import type { OperatorStore } from '#domain/api/stores';
import type { Stopped } from '#domain/entry';
import { createSearch } from '#domain/search';
import { storeAddress, storeName, storeSearchText } from '#domain/storeNames';
import { Button } from '../../components/Button';
import { Choice, SearchField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { describeStop } from '../../utils/entryWords';
import { useWords } from '../../utils/strings';
import styles from './StoreChecklist.module.css';

/** Choosing all that were found takes in the others too. */
const MOST_LISTED = 200;

interface Props {
  stores: OperatorStore[];
  stopOf: (storeId: string) => Stopped | null | undefined;
  chosen: string[];
  onChange: (storeIds: string[]) => void;
}

/** Picks active stores one by one, or all that a search finds, such as a prefecture's. Stopped ones lead. */
export function StoreChecklist({ stores, stopOf, chosen, onChange }: Props): ReactElement {
  const { t, language } = useWords();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      createSearch(
        stores.filter(({ active }) => active),
        storeSearchText,
        ({ code }) => code,
      ),
    [stores],
  );
  const { items: found, areNearest } = useMemo(() => search(query), [search, query]);
  const stopped = found.filter(({ id }) => stopOf(id));
  const listed = union(stopped, found).slice(0, MOST_LISTED);
  const add = (some: OperatorStore[]): void =>
    onChange(
      union(
        chosen,
        some.map(({ id }) => id),
      ),
    );

  return (
    <div className={styles.checklist}>
      <SearchField
        label={t('stores.search')}
        placeholder={t('entry.chain.searchHint')}
        value={query}
        onChange={(event) => setQuery(event.target.value)}
        // Enter would confirm the dialog around it.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      {areNearest && <Notice>{t('common.select.nearest')}</Notice>}
      <div className="row">
        <Button disabled={found.length === 0} onClick={() => add(found)}>
          {t('entry.chain.chooseFound', { number: found.length })}
        </Button>
        {stopped.length > 0 && (
          <Button onClick={() => add(stopped)}>{t('entry.chain.chooseStopped', { number: stopped.length })}</Button>
        )}
        <Button variant="quiet" disabled={chosen.length === 0} onClick={() => onChange([])}>
          {t('entry.chain.clear')}
        </Button>
      </div>
      <strong role="status">
        {t('entry.chain.chosen', { stores: t('activity.stores', { count: chosen.length }) })}
      </strong>
      <div role="group" aria-label={t('common.nav.stores')} className={styles.list}>
        {listed.map((store) => {
          const stop = stopOf(store.id);
          return (
            <Choice
              key={store.id}
              label={`${storeName(store, language)} · ${store.code}`}
              hint={stop ? describeStop(stop, store) : storeAddress(store, language)}
              checked={chosen.includes(store.id)}
              onChange={(event) => (event.target.checked ? add([store]) : onChange(difference(chosen, [store.id])))}
            />
          );
        })}
        {found.length === 0 && <p className="caption">{t('stores.noMatch.title')}</p>}
        {found.length > listed.length && (
          <p className="caption">{t('entry.chain.more', { number: found.length - listed.length })}</p>
        )}
      </div>
    </div>
  );
}
