import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { ExportFormat } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice } from '../../components/Field';
import { useExportStoresMutation } from '../../store/stores';
import { download } from '../../utils/download';
import { strings } from '../../utils/strings';

const words = strings.stores.export;
const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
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
      title={words.title}
      confirmLabel={words.confirm}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{words.body}</p>
      <fieldset>
        <legend className="visuallyHidden">{words.format}</legend>
        {FORMATS.map((option) => (
          <Choice
            key={option}
            type="radio"
            name="format"
            label={words.formats[option]}
            hint={words.hints[option]}
            checked={option === format}
            onChange={() => setFormat(option)}
          />
        ))}
      </fieldset>
    </ConfirmDialog>
  );
}

export function ExportButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Download} onClick={() => setOpen(true)}>
        {words.action}
      </Button>
      {open && <ExportDialog onClose={() => setOpen(false)} />}
    </>
  );
}
