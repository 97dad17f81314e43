import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { ExportFormat } from '#domain/api/imports';
import { Button } from './Button';
import { ConfirmDialog } from './Dialog';
import { Choice } from './Field';
import { download } from '../utils/download';
import { useWords } from '../utils/strings';

const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

interface Props {
  /** Of the export, and of its file. */
  name: string;
  title: string;
  body: string;
  /** Gives an object URL. */
  onExport: (asked: { name: string; format: ExportFormat }) => Promise<{ data?: string; error?: unknown }>;
}

function ExportDialog({ name, title, body, onExport, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  const confirm = async (): Promise<void> => {
    setAttempt({ busy: true });
    const { data, error } = await onExport({ name, format });
    if (!data) return setAttempt({ error });
    download(data, `${name}.${format}`);
    onClose();
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('stores.export.confirm')}
      busy={busy}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{body}</p>
      <fieldset>
        <legend className="visuallyHidden">{t('stores.export.format')}</legend>
        {FORMATS.map((option) => (
          <Choice
            key={option}
            type="radio"
            name="format"
            label={t(`stores.export.formats.${option}`)}
            hint={t(`stores.export.hints.${option}`)}
            checked={option === format}
            onChange={() => setFormat(option)}
          />
        ))}
      </fieldset>
    </ConfirmDialog>
  );
}

export function ExportButton(props: Props): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Download} onClick={() => setOpen(true)}>
        {t('stores.export.action')}
      </Button>
      {open && <ExportDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
