import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, Resolver, UseFormReturn } from 'react-hook-form';
import { drafts } from '../drafts';
import { useCheckedForm } from './useCheckedForm';

export interface EditorOptions<Saved, Values extends FieldValues, Output> {
  /** A dialog has none, since it does not come back after a reload. */
  draftKey?: string;
  saved: Saved;
  toValues: (saved: Saved) => Values;
  resolver: Resolver<Values, unknown, Output>;
}

export interface Draft<Saved, Values> {
  base: Saved;
  values: Values;
}

export interface Editor<Saved, Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The saved record from which the edits started. */
  base: Saved;
  dirty: boolean;
  /** Starts again from another saved record, with its own values unless others are given. */
  rebase: (saved: Saved, values?: Values) => void;
}

/** A form over a saved record. Its edits are kept as a draft, and a newer record never replaces them. */
export function useEditor<Saved, Values extends FieldValues, Output>({
  draftKey,
  saved,
  toValues,
  resolver,
}: EditorOptions<Saved, Values, Output>): Editor<Saved, Values, Output> {
  const [start] = useState(
    () => (draftKey && drafts.read<Draft<Saved, Values>>(draftKey)) || { base: saved, values: toValues(saved) },
  );
  const [base, setBase] = useState(start.base);
  const form = useCheckedForm({ defaultValues: start.values as DefaultValues<Values>, resolver });
  const values = form.watch();
  const dirty = !isEqual(values, toValues(base));

  const rebase = (next: Saved, nextValues = toValues(next)): void => {
    // At once, since the caller may leave the page before the next render.
    if (draftKey && isEqual(nextValues, toValues(next))) drafts.remove(draftKey);
    setBase(next);
    form.reset(nextValues);
  };

  const follow = useEffectEvent((latest: Saved) => {
    // Edits that the newer record holds too are edits no longer, as when a save's reply was lost.
    const isTakenIn = !dirty || isEqual(values, toValues(latest));
    if (isTakenIn && !isEqual(latest, base)) rebase(latest);
  });
  useEffect(() => follow(saved), [saved]);

  const draft = dirty ? JSON.stringify({ base, values }) : null;
  useEffect(() => {
    if (!draftKey) return undefined;
    if (draft) drafts.write(draftKey, draft);
    else drafts.remove(draftKey);
    return () => drafts.setAside(draftKey);
  }, [draftKey, draft]);

  return { form, base, dirty, rebase };
}
