import { useState } from 'react';
import { useNavigate } from 'react-router';
import { refusalOf } from '#domain/api/failure';
import type { OperatorStore, StoreChange } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { sameHoursEveryDay } from '#domain/openHours';
import { useAppDispatch, useToast } from '../../store/hooks';
import { storesApi, useCreateStoreMutation, useUpdateStoreMutation } from '../../store/stores';
import { useEditor, type Editor } from '../../utils/hooks/useEditor';
import { failureMessage } from '../../utils/failure';
import { t } from '../../utils/strings';
import {
  mergeStoreEdits,
  storeResolver,
  toStoreValues,
  type StoreMerge,
  type StoreField,
  type StoreValues,
} from './storeForm';

const FIELD_OF_REFUSAL: Partial<Record<string, StoreField>> = {
  code_taken: 'code',
  code_fixed: 'code',
};

export interface Conflict extends StoreMerge {
  theirs: OperatorStore;
  /** They also deactivated or reactivated it. */
  activeChanged: boolean;
}

export interface StoreEditor extends Editor<OperatorStore | null, StoreValues, StoreChange> {
  error: unknown;
  conflict: Conflict | null;
  save: () => Promise<void>;
  discard: () => void;
  settleConflict: (values: StoreValues | null) => void;
  /** Changes nothing else, and leaves unsaved edits as they are. Rejects with the failure. */
  setActive: (active: boolean) => Promise<void>;
}

function blankStore(timeZone: string): StoreValues {
  const openHours = { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] };
  const unnamed = toStoreValues({ name: '', code: '', address: '', seats: 0, lat: 0, lon: 0, timeZone, openHours });
  return { ...unnamed, seats: '', lat: '', lon: '' };
}

export function useStoreEditor(saved: OperatorStore | null, usualTimeZone: string): StoreEditor {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const toast = useToast();
  const [create] = useCreateStoreMutation();
  const [update] = useUpdateStoreMutation();
  const [error, setError] = useState<unknown>();
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const [blank] = useState(() => blankStore(usualTimeZone));
  const editor = useEditor({
    draftKey: `store.${saved?.id ?? 'new'}`,
    saved,
    toValues: (store) => (store ? toStoreValues(store) : blank),
    resolver: storeResolver,
  });
  const { form, base, rebase } = editor;

  const loadLatest = (id: string): Promise<OperatorStore> =>
    dispatch(storesApi.endpoints.store.initiate(id, { subscribe: false, forceRefetch: true })).unwrap();

  async function saveOver(over: OperatorStore, input: StoreChange): Promise<void> {
    const sent = form.getValues();
    const { data, error: failure } = await update({
      ...input,
      id: over.id,
      version: over.version,
      active: over.active,
    });
    if (data) {
      // Whatever was typed while the request travelled stays, as an unsaved edit.
      rebase(data, mergeStoreEdits(sent, form.getValues(), toStoreValues(data)).values);
      return toast(t('stores.editor.saved', { name: data.name }));
    }
    if (refusalOf(failure)?.code !== 'store_changed') throw failure;

    const theirs = await loadLatest(over.id);
    const merge = mergeStoreEdits(toStoreValues(over), toStoreValues(input), toStoreValues(theirs));
    const activeChanged = theirs.active !== over.active;
    // Nothing to ask about, as when the "other" save was this one, and its reply was lost.
    if (!activeChanged && merge.taken.length + merge.clashes.length === 0) return saveOver(theirs, input);
    setConflict({ ...merge, theirs, activeChanged });
  }

  async function saveNew(input: StoreChange): Promise<void> {
    const created = await create({ ...input, openHours: changedHours(input.openHours) }).unwrap();
    rebase(null);
    toast(t('stores.editor.saved', { name: created.name }));
    await navigate(`/stores/${created.id}`, { replace: true });
  }

  const submitOver = (over: OperatorStore | null): Promise<void> =>
    form.handleSubmit(async (input) => {
      setError(undefined);
      try {
        await (over ? saveOver(over, input) : saveNew(input));
      } catch (failure) {
        const refusal = refusalOf(failure);
        const field = refusal && FIELD_OF_REFUSAL[refusal.code];
        if (field) form.setError(field, { message: failureMessage(refusal) }, { shouldFocus: true });
        else setError(failure);
      }
    })();

  return {
    ...editor,
    error,
    conflict,
    save: () => submitOver(base),
    discard() {
      setError(undefined);
      rebase(saved && base && saved.version > base.version ? saved : base);
    },
    settleConflict(values) {
      setConflict(null);
      if (!values || !conflict) return;
      rebase(conflict.theirs, values);
      void submitOver(conflict.theirs);
    },
    async setActive(active) {
      if (!base) return;
      const latest = await loadLatest(base.id);
      const changed = await update({ ...latest, active }).unwrap();
      // Edits that started from an older version keep it, so that saving them still meets the other person's.
      if (!editor.dirty) rebase(changed);
      else rebase(latest.version === base.version ? changed : { ...base, active }, form.getValues());
      toast(t(`stores.activation.${active ? 'reactivate' : 'deactivate'}.done`, { name: changed.name }));
    },
  };
}
