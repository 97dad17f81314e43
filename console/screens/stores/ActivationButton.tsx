import { useState, type ReactElement } from 'react';
import type { OperatorStore } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { useWords } from '../../utils/strings';

const verbOf = (active: boolean): 'reactivate' | 'deactivate' => (active ? 'reactivate' : 'deactivate');

interface Props {
  store: OperatorStore;
  onChange: (active: boolean) => Promise<void>;
}

export function ActivationButton({ store, onChange }: Props): ReactElement {
  const { t, language } = useWords();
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
        {t(`stores.activation.${verbOf(!store.active)}.action`)}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t(`stores.activation.${verbOf(asking.active)}.title`, { name: storeName(store, language) })}
          confirmLabel={t(`stores.activation.${verbOf(asking.active)}.action`)}
          busy={asking.busy}
          error={asking.error}
          onConfirm={() => confirm(asking.active)}
          onCancel={() => setAsking(null)}
        >
          <p>{t(`stores.activation.${verbOf(asking.active)}.body`)}</p>
        </ConfirmDialog>
      )}
    </>
  );
}
