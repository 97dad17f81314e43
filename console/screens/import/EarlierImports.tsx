import { Undo2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { WaitImport } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Badge } from '../../components/Notice';
import { Card } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useToast } from '../../store/hooks';
import { useUndoImportMutation, useWaitImportsQuery } from '../../store/imports';
import { formatMoment } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Import.module.css';
import { Samples } from './Outcome';

interface DialogProps {
  target: Pick<WaitImport, 'id' | 'fileName' | 'added' | 'replaced'>;
  onClose: (isUndone: boolean) => void;
}

export function UndoDialog({ target: { id, fileName: name, added, replaced }, onClose }: DialogProps): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [undo, { isLoading, error }] = useUndoImportMutation();
  const confirm = async (): Promise<void> => {
    if ((await undo(id)).error) return;
    toast(t('imports.history.done', { name }));
    onClose(true);
  };
  return (
    <ConfirmDialog
      title={t('imports.history.question')}
      confirmLabel={t('imports.history.confirm')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={() => onClose(false)}
    >
      <p className={styles.fileName}>{t('imports.history.effect', { name, added, replaced })}</p>
    </ConfirmDialog>
  );
}

export function EarlierImports(): ReactElement {
  const { t } = useWords();
  const query = useWaitImportsQuery();
  const [target, setTarget] = useState<WaitImport>();
  const columns: Column<WaitImport>[] = [
    {
      header: t('imports.history.file'),
      cell: ({ fileName, stores }) => (
        <>
          <strong className={styles.fileName}>{fileName}</strong>
          <p className="caption">{t('imports.history.stores', { count: stores })}</p>
        </>
      ),
    },
    { header: t('imports.preview.details'), cell: (row) => <Samples {...row} /> },
    {
      header: t('imports.history.when'),
      cell: ({ at, by }) => (
        <>
          {formatMoment(at)}
          <p className="caption">{by}</p>
        </>
      ),
    },
    {
      header: t('common.undo'),
      hideHeader: true,
      align: 'end',
      nowrap: true,
      cell: (row) =>
        row.undoneAt ? (
          <Badge>{t('imports.history.undone')}</Badge>
        ) : (
          <Button
            icon={Undo2}
            aria-label={t('imports.history.undoOf', { name: row.fileName })}
            onClick={() => setTarget(row)}
          >
            {t('common.undo')}
          </Button>
        ),
    },
  ];

  return (
    <Card title={t('imports.history.title')} description={t('imports.history.description')}>
      <Remote query={query} empty={(rows) => rows.length === 0 && <p className="soft">{t('imports.history.none')}</p>}>
        {(rows) => (
          <Table
            label={t('imports.history.title')}
            columns={columns}
            rows={rows}
            rowKey={({ id }) => id}
            pageSize={5}
          />
        )}
      </Remote>
      {target && <UndoDialog target={target} onClose={() => setTarget(undefined)} />}
    </Card>
  );
}
