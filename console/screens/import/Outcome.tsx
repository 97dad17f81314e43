import type { ReactElement } from 'react';
import type { ImportChange, ImportResult } from '#domain/api/imports';
import type { ImportKind } from '#domain/importFields';
import { Badge, Notice } from '../../components/Notice';
import { Figures } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import { strings } from '../../utils/strings';
import styles from './Import.module.css';

const words = strings.imports.preview;

const COLUMNS: Column<ImportChange>[] = [
  { header: strings.imports.fields.code, cell: ({ code }) => code, nowrap: true },
  { header: words.store, cell: ({ name }) => <strong>{name}</strong> },
  {
    header: words.change,
    cell: ({ action }) => <Badge tone={action === 'create' ? 'good' : 'warn'}>{words.actions[action]}</Badge>,
  },
  {
    header: words.details,
    cell: ({ details }) => <div className={styles.details}>{details.join('\n')}</div>,
  },
];

/** What an import would do, or did. */
export function Outcome({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const [created, updated, unchanged] = words.figures[kind];
  const { changes = [], changedStores = 0 } = result.preview ?? {};
  return (
    <>
      <Figures
        figures={[
          [created, result.created],
          [updated, result.updated],
          [unchanged, result.unchanged],
        ]}
      />
      {result.notes.map((note) => (
        <Notice key={note}>{note}</Notice>
      ))}
      {changes.length > 0 && (
        <Table label={words.label} columns={COLUMNS} rows={changes} rowKey={({ code }) => code} pageSize={10} />
      )}
      {changedStores > changes.length && <p className="caption">{words.more(changedStores - changes.length)}</p>}
    </>
  );
}
