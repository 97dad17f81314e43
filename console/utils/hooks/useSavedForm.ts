import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState, type BaseSyntheticEvent } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { refusalOf, type RefusalCode } from '#domain/api/failure';
import { failureMessage, isOutdated } from '../failure';
import { mergeEdits, type Joins, type Merge } from '../mergeEdits';
import { useEditor, type Editor, type EditorOptions } from './useEditor';

export interface Edit<Saved, Output> {
  /** The record that the edit was made from, and its version. */
  base: Saved;
  version: number;
  /** The fields that differ from it. */
  changes: Partial<Output>;
  /** Every field, for a new record. */
  whole: Output;
}

interface Options<Saved, Values extends FieldValues, Output> extends EditorOptions<Saved, Values, Output> {
  joins?: Joins<Values>;
  /** Refusals that are shown beside a field. */
  fieldOfRefusal?: Partial<Record<RefusalCode, Path<Values>>>;
  /** Rejects with the failure. */
  send: (edit: Edit<Saved, Output>) => Promise<Saved>;
  /** Gives undefined if the record has been removed. */
  loadLatest: () => Promise<Saved | undefined>;
  onSaved: (saved: Saved) => void;
}

export interface Conflict<Values> extends Merge<Values> {
  theirs: Values;
  /** Null when the server does not know who. */
  by: string | null;
  /** Saves these values over theirs. Null goes back to editing, with nothing changed. */
  settle: (values: Values | null) => void;
}

export interface SavedForm<Saved, Values extends FieldValues, Output> extends Editor<Saved, Values, Output> {
  busy: boolean;
  /** Why the last save failed. */
  error: unknown;
  /** Someone else has removed the record, so there is nothing to save over. */
  isGone: boolean;
  conflict: Conflict<Values> | null;
  save: (event?: BaseSyntheticEvent) => Promise<void>;
  discard: () => void;
}

type Versioned = { version: number } | null;

const versionOf = (record: Versioned): number => record?.version ?? 0;

/**
 * A form that saves what was changed, from the version that it was opened on. If someone else saved first, it gives a
 * `conflict` for `ConflictDialog`, and writes nothing until that is settled.
 */
export function useSavedForm<Saved extends Versioned, Values extends FieldValues, Output extends object>(
  options: Options<Saved, Values, Output>,
): SavedForm<Saved, Values, Output> {
  const { saved, toValues, resolver, joins, fieldOfRefusal, send, loadLatest, onSaved } = options;
  const editor = useEditor(options);
  const { form, rebase } = editor;
  const [setback, setSetback] = useState<{ base: Saved; failure: unknown }>();
  const [isGone, setGone] = useState(false);
  const [conflict, setConflict] = useState<Conflict<Values> | null>(null);

  async function editOf(base: Saved, whole: Output): Promise<Edit<Saved, Output>> {
    const before = (await resolver(toValues(base), undefined, { fields: {}, shouldUseNativeValidation: false })).values;
    const changes = pickBy(whole, (value, field) => !isEqual(value, (before as FieldValues)[field]));
    return { base, version: versionOf(base), changes, whole };
  }

  async function saveOver(base: Saved, whole: Output): Promise<void> {
    const sent = structuredClone(form.getValues());
    try {
      const stored = await send(await editOf(base, whole));
      // Whatever was typed while the request travelled stays, as an unsaved edit.
      rebase(stored, mergeEdits(sent, form.getValues(), toValues(stored), joins).values);
      onSaved(stored);
    } catch (failure) {
      if (!isOutdated(failure)) throw failure;
      const latest = await loadLatest();
      if (latest === undefined) return setGone(true);
      if (versionOf(latest) === versionOf(base)) throw failure;
      const theirs = toValues(latest);
      const merge = mergeEdits(toValues(base), form.getValues(), theirs, joins);
      // They changed nothing that this form shows, or made the same change.
      if (merge.taken.length + merge.clashes.length === 0) return saveOver(latest, whole);
      const { by = null } = refusalOf(failure)?.values as { by?: string | null };
      setConflict({ ...merge, theirs, by, settle: (values) => settle(latest, values) });
    }
  }

  const submitOver = (base: Saved): SavedForm<Saved, Values, Output>['save'] =>
    form.handleSubmit(async (whole) => {
      setSetback(undefined);
      await saveOver(base, whole).catch((failure: unknown) => {
        const refusal = refusalOf(failure);
        const field = refusal && fieldOfRefusal?.[refusal.code];
        if (field) form.setError(field, { message: failureMessage(refusal) }, { shouldFocus: true });
        else setSetback({ base, failure });
      });
    });

  function settle(latest: Saved, values: Values | null): void {
    setConflict(null);
    if (!values) return;
    rebase(latest, values);
    void submitOver(latest)();
  }

  return {
    ...editor,
    busy: form.formState.isSubmitting,
    // A newer record makes it old news.
    error: setback?.base === editor.base ? setback.failure : undefined,
    isGone,
    conflict,
    save: submitOver(editor.base),
    discard() {
      setSetback(undefined);
      rebase(saved);
    },
  };
}
