import { useState, type ReactElement } from 'react';
import type { OperatorStore } from '#domain/api/stores';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { strings } from '../../utils/strings';

const words = strings.stores.activation;

interface Props {
  store: OperatorStore;
  onChange: (active: boolean) => Promise<void>;
}

export function ActivationButton({ store, onChange }: Props): ReactElement {
  // The question is fixed when it is asked, whatever happens to the store meanwhile.
  const [asking, setAsking] = useState<{ active: boolean; busy?: boolean; error?: unknown } | null>(null);

  const confirm = (active: boolean): void => {
    setAsking({ active, busy: true });
    onChange(active).then(
      () => setAsking(null),
      (error: unknown) => setAsking({ active, error }),
    );
  };

  return (
    <>
      <Button variant={store.active ? 'danger' : 'secondary'} onClick={() => setAsking({ active: !store.active })}>
        {store.active ? words.deactivate : words.reactivate}
      </Button>
      {asking && (
        <ConfirmDialog
          title={(asking.active ? words.reactivateTitle : words.deactivateTitle)(store.name)}
          confirmLabel={asking.active ? words.reactivate : words.deactivate}
          busy={asking.busy}
          error={asking.error}
          onConfirm={() => confirm(asking.active)}
          onCancel={() => setAsking(null)}
        >
          <p>{asking.active ? words.reactivateBody : words.deactivateBody}</p>
        </ConfirmDialog>
      )}
    </>
  );
}
