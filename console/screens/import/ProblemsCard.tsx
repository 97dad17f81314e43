import type { ReactElement } from 'react';
import type { RowProblem } from '#domain/api/errors';
import type { ImportFailure } from '#domain/api/imports';
import { IMPORT_LIMITS } from '#domain/importFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import { strings } from '../../utils/strings';
import type { SettingsProps } from './settings';

const words = strings.imports.problems;
const FIELD_NAMES: Record<string, string> = strings.imports.fields;

export function ProblemsCard({ failure, options, onChange }: SettingsProps & { failure: ImportFailure }): ReactElement {
  const { error, table, problemCount = 0 } = failure;
  const problems = error.rows ?? [];
  const rows = new Set(problems.map(({ row }) => row));
  const skipRows = [...new Set([...(options.skipRows ?? []), ...rows])].sort((a, b) => a - b);
  // A problem on the header's row is one with the columns, which no skipping mends.
  const canSkip = !rows.has(table?.headerRow ?? 0) && skipRows.length <= IMPORT_LIMITS.skippedRows;

  const columns: Column<RowProblem>[] = [
    { header: strings.imports.file.row, cell: ({ row }) => <strong>{row}</strong> },
    {
      header: words.column,
      cell: ({ column }) => column && (table?.headers.includes(column) ? column : FIELD_NAMES[column]),
      nowrap: true,
    },
    { header: words.problem, cell: ({ message }) => message },
  ];

  return (
    <Card
      title={words.title(problemCount)}
      description={words.description}
      actions={canSkip && <Button onClick={() => onChange({ skipRows })}>{words.skip(rows.size)}</Button>}
    >
      <Table label={words.label} columns={columns} rows={problems} rowKey={(_, at) => at} pageSize={10} />
      {problemCount > problems.length && <p className="caption">{words.partial(problems.length)}</p>}
    </Card>
  );
}
