import type { ReactElement } from 'react';
import type { ImportOptions, ImportTable } from '#domain/api/imports';
import { DATE_ORDERS, TEXT_ENCODINGS, type DateOrder, type TextEncoding } from '#domain/importFields';
import { SelectField } from '../../components/Field';
import { FileButton } from '../../components/FileDrop';
import { Card } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import { useWords, type T } from '../../utils/strings';
import styles from './Import.module.css';
import type { ImportDraft } from './useImport';
import { headerName } from './wording';

export const ACCEPTED_FILES = '.csv,.tsv,.txt,.xlsx';

const HEADER_ROWS_OFFERED = 30;
const SAMPLE_ROWS_SHOWN = 3;

type SampleRow = ImportTable['sample'][number];

interface Props {
  draft: ImportDraft;
  table?: ImportTable;
  onChange: (changes: ImportOptions) => void;
  onFiles: (files: File[]) => void;
}

function sampleColumns(t: T, { headers }: ImportTable): Column<SampleRow>[] {
  return [
    { header: t('imports.file.row'), cell: ({ row }) => <span className="caption">{row}</span> },
    ...headers.map((header, at) => ({
      header: headerName(header),
      cell: ({ cells }: SampleRow) => <div className={styles.sampleCell}>{cells[at]}</div>,
    })),
  ];
}

/** The file as it was read, and the ways to read it otherwise. */
export function FileCard({ draft: { kind, file, options }, table, onChange, onFiles }: Props): ReactElement {
  const { t } = useWords();
  const isWorkbook = table ? table.sheet !== null : /\.xlsx$/i.test(file.name);
  const headerRows = Array.from(
    { length: Math.max(HEADER_ROWS_OFFERED, table?.headerRow ?? 0) },
    (_, at) => `${at + 1}`,
  );
  const asOptions = (values: string[]): { value: string; label: string }[] =>
    values.map((value) => ({ value, label: value }));

  return (
    <Card
      title={file.name}
      description={t(`imports.kinds.${kind}.label`)}
      actions={<FileButton label={t('imports.file.replace')} accept={ACCEPTED_FILES} onFiles={onFiles} />}
    >
      <div className={styles.fields}>
        {!isWorkbook && (
          <SelectField
            label={t('imports.file.encoding')}
            options={TEXT_ENCODINGS.map((value) => ({ value, label: t(`imports.file.encodings.${value}`) }))}
            value={options.encoding ?? 'utf-8'}
            onChange={({ target }) => onChange({ encoding: target.value as TextEncoding })}
          />
        )}
        {table && table.sheets.length > 0 && (
          <SelectField
            label={t('imports.file.sheet')}
            // The server wants a choice when several sheets fit, and the one it read must be choosable too.
            options={[
              ...(table.sheets.length > 1 ? [{ value: '', label: t('imports.file.anySheet') }] : []),
              ...asOptions(table.sheets),
            ]}
            value={options.sheet ?? (table.sheets.length > 1 ? '' : table.sheets[0])}
            hint={
              !options.sheet && table.sheets.length > 1
                ? t('imports.file.reading', { sheet: table.sheet ?? '' })
                : undefined
            }
            onChange={({ target }) =>
              onChange({ sheet: target.value || undefined, headerRow: undefined, skipRows: [] })
            }
          />
        )}
        {table && (
          <>
            <SelectField
              label={t('imports.file.headerRow')}
              options={[
                ...(table.headerRow === 0 ? [{ value: '0', label: t('imports.file.noHeader') }] : []),
                ...asOptions(headerRows),
              ]}
              value={options.headerRow ?? table.headerRow}
              onChange={({ target }) => onChange({ headerRow: Number(target.value) || undefined, columns: {} })}
            />
            {(kind !== 'stores' || table.columns.closed || table.columns.dates) && (
              <SelectField
                label={t('imports.file.dateOrder')}
                options={(['', ...DATE_ORDERS] as const).map((value) => ({
                  value,
                  label: t(`imports.file.dateOrders.${value || 'shown'}`),
                }))}
                value={options.dateOrder ?? ''}
                onChange={({ target }) => onChange({ dateOrder: (target.value as DateOrder) || undefined })}
              />
            )}
          </>
        )}
      </div>
      {table && (
        <Table
          label={t('imports.file.sample')}
          columns={sampleColumns(t, table)}
          rows={table.sample.slice(0, SAMPLE_ROWS_SHOWN)}
          rowKey={({ row }) => row}
        />
      )}
    </Card>
  );
}
