import { useNavigation } from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import pick from 'lodash/pick';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTypedSettings, typed } from '../../store/session/typingSlice';
import type { Settings } from '../../store/settings/profile';
import { selectSettings } from '../../store/settings/slice';
import { saveSettings } from '../../store/settings/thunks';
import { changesIn, toFormValues, type MeValues } from './formValues';
import { useOwnerConfirm } from './useOwnerConfirm';

export interface MeForm {
  control: Control<MeValues>;
  hasEdits: boolean;
  /** The last save did not reach the device's storage. */
  notStored: boolean;
  save(): Promise<void>;
  /** For a switch, which takes effect without the Save button. */
  saveNow(changes: Partial<Settings>): Promise<boolean>;
  discard(): void;
}

export function useMeForm(showFault: () => void): MeForm {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const confirm = useOwnerConfirm();
  const settings = useAppSelector(selectSettings);
  const saved = useMemo(() => toFormValues(settings), [settings]);
  // A profile that arrives from the server, or a scan, updates only the fields that are not being edited.
  const { control, formState, handleSubmit, reset, setValue, subscribe } = useForm({
    values: saved,
    resetOptions: { keepDirtyValues: true },
  });
  const hasEdits = Object.keys(formState.dirtyFields).length > 0;
  const [notStored, setNotStored] = useState(false);

  useEffect(() => {
    const unsaved = dispatch((_dispatch, getState) => selectTypedSettings(getState())) as Partial<MeValues>;
    for (const field of Object.keys(unsaved) as (keyof MeValues)[]) {
      setValue(field, unsaved[field] ?? null, { shouldDirty: true });
    }
    return subscribe({
      formState: { values: true, dirtyFields: true },
      // The store freezes what it is given, and the form changes its values in place.
      callback: ({ values, dirtyFields = {} }) =>
        dispatch(typed({ settings: cloneDeep(pick(values, Object.keys(dirtyFields))) })),
    });
  }, [dispatch, setValue, subscribe]);

  async function saveNow(changes: Partial<Settings>): Promise<boolean> {
    const stored = await dispatch(saveSettings(changes)).then(
      () => true,
      () => false,
    );
    setNotStored(!stored);
    return stored;
  }

  const save = handleSubmit(async (values) => {
    const changes = changesIn(values, settings);
    reset(toFormValues({ ...settings, ...changes }), { keepDirtyValues: false });
    if (await saveNow(changes)) toast((t) => t('me.saved'));
  }, showFault);

  const onLeave = useRef<() => Promise<void>>(undefined);
  onLeave.current = async () => {
    if (!hasEdits) return;
    const wantsToSave = await confirm((t) => ({
      title: t('me.leaving.title'),
      message: t('me.leaving.message'),
      confirmLabel: t('common.save'),
      cancelLabel: t('me.leaving.later'),
    }));
    if (wantsToSave) await save();
  };
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => void onLeave.current?.()), [navigation]);

  return {
    control,
    hasEdits,
    notStored,
    save: () => save(),
    saveNow,
    discard: () => reset(undefined, { keepDirtyValues: false }),
  };
}
