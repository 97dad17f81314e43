import { Trash2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { SampleRange, type SampleSummary } from '#domain/api/imports';
import { storeName } from '#domain/storeNames';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { StoreSelect } from '../../components/StoreSelect';
import { useToast } from '../../store/hooks';
import { useRemoveSamplesMutation, useSamplesQuery, type StoreDays } from '../../store/imports';
import { useStoresQuery } from '../../store/stores';
import { formatDate } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Import.module.css';

function Found({ days, store }: { days: StoreDays; store: string }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const query = useSamplesQuery(days, { refetchOnMountOrArgChange: true });
  const [remove, { isLoading, error, reset }] = useRemoveSamplesMutation();
  const [isAsking, setAsking] = useState(false);

  const show = ({ samples: count, firstDay, lastDay }: SampleSummary): ReactElement => {
    if (!firstDay || !lastDay) return <Notice>{t('imports.removal.none')}</Notice>;
    const found = t('imports.removal.found', { count, first: formatDate(firstDay), last: formatDate(lastDay) });
    const label = t('imports.removal.remove', { count });
    const ask = (): void => {
      reset();
      setAsking(true);
    };
    const confirm = async (): Promise<void> => {
      if ((await remove({ ...days, previewed: count })).error) return;
      toast(t('imports.removal.done'));
      setAsking(false);
    };
    return (
      <>
        <Notice
          action={
            <Button icon={Trash2} onClick={ask}>
              {label}
            </Button>
          }
        >
          {found}
        </Notice>
        {isAsking && (
          <ConfirmDialog
            title={t('imports.removal.question', { store })}
            confirmLabel={label}
            busy={isLoading}
            error={error}
            onConfirm={confirm}
            onCancel={() => setAsking(false)}
          >
            <strong>{found}</strong>
            <p>{t('imports.removal.warning')}</p>
          </ConfirmDialog>
        )}
      </>
    );
  };
  return <Remote query={query}>{show}</Remote>;
}

export function RemoveSamples(): ReactElement {
  const { t, language } = useWords();
  const { data: stores = [] } = useStoresQuery();
  const [days, setDays] = useState<StoreDays>({ storeId: '', from: '', to: '' });
  const store = stores.find(({ id }) => id === days.storeId);
  const isComplete = SampleRange.safeParse(days).success;
  const isBackwards = isComplete && days.to < days.from;

  return (
    <Card title={t('imports.removal.title')} description={t('imports.removal.description')}>
      <div className={styles.fields}>
        <StoreSelect
          label={t('common.store.label')}
          stores={stores}
          value={store?.id ?? null}
          onChange={(storeId) => setDays({ ...days, storeId })}
        />
        {(['from', 'to'] as const).map((end) => (
          <TextField
            key={end}
            type="date"
            max="9999-12-31"
            label={t(`imports.removal.${end}`)}
            error={end === 'to' && isBackwards ? t('imports.removal.backwards') : undefined}
            value={days[end]}
            onChange={({ target }) => setDays({ ...days, [end]: target.value })}
          />
        ))}
      </div>
      {store && isComplete && !isBackwards && (
        <Found key={JSON.stringify(days)} days={days} store={storeName(store, language)} />
      )}
    </Card>
  );
}
