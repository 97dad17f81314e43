import { useState } from 'react';
import { useNavigate } from 'react-router';
import type { OperatorStore, StoreChange } from '#domain/api/stores';
import { withTexts } from '#domain/changedNames';
import { sameHoursEveryDay } from '#domain/openHours';
import { storeName } from '#domain/storeNames';
import { useAppDispatch, useToast } from '../../store/hooks';
import { storesApi, useCreateStoreMutation, useUpdateStoreMutation } from '../../store/stores';
import { useSavedForm, type SavedForm } from '../../utils/hooks/useSavedForm';
import { useWords } from '../../utils/strings';
import { STORE_JOINS, storeResolver, toStoreValues, type StoreValues } from './storeForm';

export interface StoreEditor extends SavedForm<OperatorStore | null, StoreValues, StoreChange> {
  /** Changes nothing else, and leaves unsaved edits as they are. Rejects with the failure. */
  setActive: (active: boolean) => Promise<void>;
}

function blankStore(timeZone: string): StoreValues {
  const openHours = { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] };
  const unnamed = toStoreValues({ name: '', code: '', address: '', seats: 0, lat: 0, lon: 0, timeZone, openHours });
  return { ...unnamed, seats: '', lat: '', lon: '' };
}

export function useStoreEditor(saved: OperatorStore | null, usualTimeZone: string): StoreEditor {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const toast = useToast();
  const [create] = useCreateStoreMutation();
  const [update] = useUpdateStoreMutation();
  const [blank] = useState(() => blankStore(usualTimeZone));
  const load = (id: string): Promise<OperatorStore> =>
    dispatch(storesApi.endpoints.store.initiate(id, { subscribe: false, forceRefetch: true })).unwrap();

  const editor = useSavedForm({
    draftKey: `storeForm.${saved?.id ?? 'new'}`,
    saved,
    toValues: (store) => (store ? toStoreValues(store) : blank),
    resolver: storeResolver,
    joins: STORE_JOINS,
    fieldOfRefusal: { code_taken: 'code', code_fixed: 'code' },
    send({ base, version, changes, whole }) {
      const texts = withTexts(whole.translations, base ?? undefined);
      if (!base) return create({ ...whole, ...texts }).unwrap();
      return update({ ...changes, ...(changes.translations && texts), id: base.id, version }).unwrap();
    },
    loadLatest: async () => saved && load(saved.id),
    onSaved(store) {
      if (!store) return;
      toast(t('stores.editor.saved', { name: storeName(store, language) }));
      if (saved) return;
      editor.rebase(null);
      void navigate(`/stores/${store.id}`, { replace: true });
    },
  });
  const { form, base, rebase } = editor;

  return {
    ...editor,
    async setActive(active) {
      if (!base) return;
      const { id, version } = await load(base.id);
      const changed = await update({ id, version, active }).unwrap();
      // Edits that started from an older version keep it, so that saving them still meets the other person's.
      if (!editor.dirty) rebase(changed);
      else rebase(version === base.version ? changed : { ...base, active }, { ...form.getValues(), active });
      toast(
        t(`stores.activation.${active ? 'reactivate' : 'deactivate'}.done`, { name: storeName(changed, language) }),
      );
    },
  };
}
