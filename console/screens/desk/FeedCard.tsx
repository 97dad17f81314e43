import { Unplug } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useDisconnectStoreMutation } from '../../store/desk';
import { useToast } from '../../store/hooks';
import { classes } from '../../utils/classes';
import { formatAge } from '../../utils/format';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords } from '../../utils/strings';
import styles from './Desk.module.css';
import type { MachineState } from './machineState';

function DisconnectDialog({ store, onClose }: { store: Store; onClose: () => void }): ReactElement {
  const { t, language } = useWords();
  const toast = useToast();
  const [disconnect, { isLoading, error }] = useDisconnectStoreMutation();
  const named = { store: storeName(store, language) };
  const confirm = async (): Promise<void> => {
    if ((await disconnect(store.id)).error) return;
    toast(t('desk.feed.disconnected', named));
    onClose();
  };
  return (
    <ConfirmDialog
      title={t('desk.feed.confirmTitle', named)}
      confirmLabel={t('desk.feed.disconnect')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('desk.feed.confirmBody')}</p>
      <Notice>{t('desk.feed.reconnects')}</Notice>
    </ConfirmDialog>
  );
}

interface Props {
  store: Store;
  state: MachineState;
  /** Since it was last heard. */
  silentMs: number;
}

export function FeedCard({ store, state, silentMs }: Props): ReactElement {
  const { t } = useWords();
  const isAdmin = useOperator().role === 'admin';
  const [isAsking, setAsking] = useState(false);

  return (
    <Card
      title={t('desk.feed.title')}
      className={classes(styles.card, styles.feed)}
      actions={
        isAdmin && (
          <Button icon={Unplug} onClick={() => setAsking(true)}>
            {t('desk.feed.disconnect')}
          </Button>
        )
      }
    >
      {state === 'counts' || state === 'overridden' || state === 'silent' || state === 'resting' ? (
        <Notice tone={state === 'silent' ? 'warn' : 'plain'} title={t('desk.feed.heard', { age: formatAge(silentMs) })}>
          {t(`desk.feed.${state === 'resting' ? 'counts' : state}`)}
        </Notice>
      ) : (
        <Notice tone="bad" title={t(`desk.feed.problems.${state}.what`)}>
          <p>{t(`desk.feed.problems.${state}.remedy`)} </p>
          <p>{t('desk.feed.meanwhile')}</p>
        </Notice>
      )}
      {isAsking && <DisconnectDialog store={store} onClose={() => setAsking(false)} />}
    </Card>
  );
}
