import type { ReactElement } from 'react';
import type { ImportOptions, ImportTable } from '#domain/api/imports';
import type { DateOrder, TextEncoding } from '#domain/importFields';
import { optionsOf, SelectField } from '../../components/Field';
import { FileButton } from '../../components/FileDrop';
import { Card } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import { strings } from '../../utils/strings';
import styles from './Import.module.css';
import type { ImportDraft } from './useImport';

export const ACCEPTED_FILES = '.csv,.tsv,.txt,.xlsx';

const words = strings.imports.file;
const HEADER_ROWS_OFFERED = 30;
const SAMPLE_ROWS_SHOWN = 3;

type SampleRow = ImportTable['sample'][number];

interface Props {
  draft: ImportDraft;
  table?: ImportTable;
  onChange: (changes: ImportOptions) => void;
  onFiles: (files: File[]) => void;
}

function sampleColumns({ headers }: ImportTable): Column<SampleRow>[] {
  return [
    // The space keeps it apart from a column of the file's that has the same header.
    { header: `${words.row} `, cell: ({ row }) => <span className="caption">{row}</span> },
    ...headers.map((header, at) => ({
      header,
      cell: ({ cells }: SampleRow) => <div className={styles.sampleCell}>{cells[at]}</div>,
    })),
  ];
}

/** The file as it was read, and the ways to read it otherwise. */
export function FileCard({ draft: { kind, file, options }, table, onChange, onFiles }: Props): ReactElement {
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
      description={strings.imports.kinds[kind].label}
      actions={<FileButton label={words.replace} accept={ACCEPTED_FILES} onFiles={onFiles} />}
    >
      <div className={styles.fields}>
        {!isWorkbook && (
          <SelectField
            label={words.encoding}
            options={optionsOf(words.encodings)}
            value={options.encoding ?? 'utf-8'}
            onChange={({ target }) => onChange({ encoding: target.value as TextEncoding })}
          />
        )}
        {table && table.sheets.length > 0 && (
          <SelectField
            label={words.sheet}
            // The server wants a choice when several sheets fit, and the one it read must be choosable too.
            options={[
              ...(table.sheets.length > 1 ? [{ value: '', label: words.anySheet }] : []),
              ...asOptions(table.sheets),
            ]}
            value={options.sheet ?? (table.sheets.length > 1 ? '' : table.sheets[0])}
            hint={!options.sheet && table.sheets.length > 1 ? words.reading(table.sheet ?? '') : undefined}
            onChange={({ target }) =>
              onChange({ sheet: target.value || undefined, headerRow: undefined, skipRows: [] })
            }
          />
        )}
        {table && (
          <>
            <SelectField
              label={words.headerRow}
              options={asOptions(headerRows)}
              value={options.headerRow ?? table.headerRow}
              onChange={({ target }) => onChange({ headerRow: Number(target.value), columns: {} })}
            />
            {(kind === 'waits' || table.columns.closed) && (
              <SelectField
                label={words.dateOrder}
                options={optionsOf(words.dateOrders)}
                value={options.dateOrder ?? ''}
                onChange={({ target }) => onChange({ dateOrder: (target.value as DateOrder) || undefined })}
              />
            )}
          </>
        )}
      </div>
      {table && (
        <Table
          label={words.sample}
          columns={sampleColumns(table)}
          rows={table.sample.slice(0, SAMPLE_ROWS_SHOWN)}
          rowKey={({ row }) => row}
        />
      )}
    </Card>
  );
}
