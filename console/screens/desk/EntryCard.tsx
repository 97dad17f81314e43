import { DoorClosed, DoorOpen, Pause } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import type { Store } from '#domain/api/stores';
import type { DeskView } from '#domain/api/waits';
import type { StopState } from '#domain/entry';
import { storeName } from '#domain/storeNames';
import { MINUTE_MS } from '#domain/time';
import { Button } from '../../components/Button';
import { EntryDialog, type EntryChange } from '../../components/EntryDialog';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useSetEntryMutation } from '../../store/entry';
import { describeStop } from '../../utils/entryWords';
import { isOutdated } from '../../utils/failure';
import { useWords } from '../../utils/strings';
import styles from './Desk.module.css';

/** Pausing, ending and reopening today's entry. */
export function EntryCard({ store, view: { stopped, version } }: { store: Store; view: DeskView }): ReactElement {
  const { t, language } = useWords();
  const [setEntry, { isLoading, error, reset, originalArgs }] = useSetEntryMutation();
  // The version is the one on screen when the question was opened, whatever arrives behind it.
  const [asking, setAsking] = useState<{ state: StopState; version: number } | null>(null);
  // Once the entry is seen to have changed, an earlier try's failure is old news.
  const isSettled = originalArgs?.version !== version && !isOutdated(error);
  // A desk is left on for days, and being overtaken is news only to whoever has just tapped.
  useEffect(() => {
    if (!isOutdated(error)) return;
    const timer = setTimeout(reset, MINUTE_MS);
    return () => clearTimeout(timer);
  }, [error, reset]);

  const ask = (state: StopState): void => {
    reset();
    setAsking({ state, version });
  };
  const send = async (change: EntryChange): Promise<void> => {
    const sent = await setEntry({ ...change, storeId: store.id, version: asking?.version ?? version });
    if (!sent.error || isOutdated(sent.error)) setAsking(null);
  };

  return (
    <Card title={t('entry.title')} className={styles.card}>
      <div className={styles.entryButtons}>
        {stopped ? (
          <Button variant="primary" icon={DoorOpen} busy={isLoading} onClick={() => send({ state: 'open' })}>
            {t('entry.actions.open')}
          </Button>
        ) : (
          <Button icon={Pause} onClick={() => ask('paused')}>
            {t('entry.actions.paused')}
          </Button>
        )}
        <Button icon={DoorClosed} disabled={stopped?.state === 'ended'} onClick={() => ask('ended')}>
          {t('entry.actions.ended')}
        </Button>
      </div>
      {stopped ? <strong>{describeStop(stopped, store)}</strong> : <p className="caption">{t('entry.notStopped')}</p>}
      {!asking && !isSettled && <FailureNotice error={error} />}
      {asking && (
        <EntryDialog
          title={t(`entry.questions.${asking.state}`, { store: storeName(store, language) })}
          confirmLabel={t(`entry.actions.${asking.state}`)}
          state={asking.state}
          busy={isLoading}
          error={error}
          onConfirm={send}
          onCancel={() => setAsking(null)}
        />
      )}
    </Card>
  );
}
