import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import { DoorClosed } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import { ENTRY_STATES, type EntryState } from '#domain/entry';
import { Button } from '../../components/Button';
import { EntryDialog, type EntryChange } from '../../components/EntryDialog';
import { FieldError, SelectField } from '../../components/Field';
import { Remote } from '../../components/Remote';
import { useChainEntryQuery, useSetChainEntryMutation } from '../../store/entry';
import { useToast } from '../../store/hooks';
import { useStoresQuery } from '../../store/stores';
import { isUnconfirmed } from '../../utils/failure';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords } from '../../utils/strings';
import { StoreChecklist } from './StoreChecklist';

function ChainEntryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [stores, entries] = [useStoresQuery(), useChainEntryQuery()];
  const [setEntry, { isLoading, error, originalArgs }] = useSetChainEntryMutation();
  const [state, setState] = useState<EntryState>('ended');
  const [storeIds, setStoreIds] = useState<string[]>([]);
  const [wasTried, setTried] = useState(false);
  const entryOf = useMemo(() => keyBy(entries.currentData?.stores, 'storeId'), [entries.currentData]);

  const send = async (change: EntryChange): Promise<void> => {
    setTried(true);
    if (storeIds.length === 0) return;
    // A try that may have arrived is repeated as it was, though the list already shows what it did.
    const isRepeat =
      originalArgs && isUnconfirmed(error) && isMatch(originalArgs, change) && originalArgs.storeIds === storeIds;
    const version = isRepeat ? originalArgs.version : Math.max(...storeIds.map((id) => entryOf[id]?.version ?? 0));
    if ((await setEntry({ ...change, storeIds, version })).error) return;
    toast(t(`entry.chain.done.${state}`, { stores: t('activity.stores', { count: storeIds.length }) }));
    onClose();
  };

  return (
    <EntryDialog
      title={t('entry.title')}
      confirmLabel={t(`entry.actions.${state}`)}
      state={state}
      busy={isLoading}
      error={error}
      before={
        <SelectField
          label={t('entry.chain.change')}
          options={ENTRY_STATES.map((value) => ({ value, label: t(`entry.actions.${value}`) }))}
          value={state}
          onChange={(event) => setState(event.target.value as EntryState)}
        />
      }
      onConfirm={send}
      onCancel={onClose}
    >
      <Remote query={entries}>
        {() => (
          <Remote query={stores}>
            {(all) => (
              <StoreChecklist
                stores={all}
                stopOf={(id) => entryOf[id]?.stopped}
                chosen={storeIds}
                onChange={setStoreIds}
              />
            )}
          </Remote>
        )}
      </Remote>
      <FieldError>{wasTried && storeIds.length === 0 && t('entry.chain.chooseSome')}</FieldError>
    </EntryDialog>
  );
}

/** Lets an admin stop or reopen the entry of many stores at once, as a storm calls for. */
export function ChainEntry(): ReactElement | null {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  if (useOperator().role !== 'admin') return null;
  return (
    <>
      <Button icon={DoorClosed} onClick={() => setOpen(true)}>
        {t('entry.chain.action')}
      </Button>
      {isOpen && <ChainEntryDialog onClose={() => setOpen(false)} />}
    </>
  );
}
