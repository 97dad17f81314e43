import isMatch from 'lodash/isMatch';
import { useRef, useState } from 'react';
import type { ModelUpdate, OperatorModel } from '#domain/api/models';
import { useUpdateModelMutation } from '../../store/models';

interface ModelChanges {
  /** With the changes that are on their way, since a select box must show its new value at once. */
  shown: OperatorModel;
  error: unknown;
  change(changes: ModelUpdate): Promise<void>;
}

/** Sends a model's changes one at a time, each from the version that the last one made. */
export function useModelChanges(model: OperatorModel): ModelChanges {
  const [update] = useUpdateModelMutation();
  const [pending, setPending] = useState<ModelUpdate>({});
  const [failed, setFailed] = useState<{ changes: ModelUpdate; error: unknown }>();
  const last = useRef<Promise<OperatorModel | undefined>>(null);

  async function send(changes: ModelUpdate, version = model.version): Promise<OperatorModel | undefined> {
    const { data, error } = await update({ id: model.id, ...changes, version });
    if (error) setFailed({ changes, error });
    return data;
  }

  return {
    shown: { ...model, ...pending },
    // The list may since have shown that the change was made.
    error: failed && !isMatch(model, failed.changes) && failed.error,
    async change(changes) {
      setFailed(undefined);
      setPending((earlier) => ({ ...earlier, ...changes }));
      const sending = Promise.resolve(last.current).then((saved) => send(changes, saved?.version));
      last.current = sending;
      await sending;
      if (last.current !== sending) return;
      last.current = null;
      setPending({});
    },
  };
}
