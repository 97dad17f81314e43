import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { ExportFormat } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice } from '../../components/Field';
import { useExportStoresMutation } from '../../store/stores';
import { download } from '../../utils/download';
import { useWords } from '../../utils/strings';

const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [exportStores, { isLoading, error }] = useExportStoresMutation();

  const confirm = async (): Promise<void> => {
    const { data } = await exportStores(format);
    if (!data) return;
    download(data, `stores.${format}`);
    onClose();
  };

  return (
    <ConfirmDialog
      title={t('imports.export.title')}
      confirmLabel={t('imports.export.confirm')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('imports.export.body')}</p>
      <fieldset>
        <legend className="visuallyHidden">{t('imports.export.format')}</legend>
        {FORMATS.map((option) => (
          <Choice
            key={option}
            type="radio"
            name="format"
            label={t(`imports.export.formats.${option}`)}
            hint={t(`imports.export.hints.${option}`)}
            checked={option === format}
            onChange={() => setFormat(option)}
          />
        ))}
      </fieldset>
    </ConfirmDialog>
  );
}

export function ExportButton(): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Download} onClick={() => setOpen(true)}>
        {t('imports.export.action')}
      </Button>
      {open && <ExportDialog onClose={() => setOpen(false)} />}
    </>
  );
}
