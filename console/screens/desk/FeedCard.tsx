import { Unplug } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import type { DeskView } from '#domain/api/waits';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS } from '#domain/time';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useDisconnectStoreMutation } from '../../store/desk';
import { useToast } from '../../store/hooks';
import { formatAge } from '../../utils/format';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords } from '../../utils/strings';
import styles from './Desk.module.css';

/** Machines report every minute. */
const SILENT_MS = 3 * MINUTE_MS;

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
  feed: NonNullable<DeskView['feed']>;
  /** A machine is switched off outside the store's hours. */
  isOpen: boolean;
  now: number;
}

export function FeedCard({ store, feed, isOpen, now }: Props): ReactElement {
  const { t } = useWords();
  const isAdmin = useOperator().role === 'admin';
  const [isAsking, setAsking] = useState(false);
  const silentMs = now - Date.parse(feed.lastHeardAt);
  const isSilent = isOpen && silentMs > SILENT_MS;

  return (
    <Card
      title={t('desk.feed.title')}
      className={styles.feed}
      actions={
        isAdmin && (
          <Button icon={Unplug} onClick={() => setAsking(true)}>
            {t('desk.feed.disconnect')}
          </Button>
        )
      }
    >
      <Notice tone={isSilent ? 'warn' : 'plain'} title={t('desk.feed.heard', { age: formatAge(silentMs) })}>
        {t(`desk.feed.${isSilent ? 'silent' : feed.isOverridden ? 'overridden' : 'counts'}`)}
      </Notice>
      {isAsking && <DisconnectDialog store={store} onClose={() => setAsking(false)} />}
    </Card>
  );
}
