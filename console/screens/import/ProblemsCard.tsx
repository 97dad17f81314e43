import type { ReactElement } from 'react';
import type { RowProblem } from '#domain/api/errors';
import { IMPORT_LIMITS, type ImportKind } from '#domain/importFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import type { Rejection } from '../../store/imports';
import { useWords } from '../../utils/strings';
import type { SettingsProps } from './settings';
import { fieldName, headerName, problemText } from './wording';

interface Props extends SettingsProps {
  kind: ImportKind;
  rejection: Rejection;
}

export function ProblemsCard({ kind, rejection, options, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { rows: problems = [], table, problemCount = 0 } = rejection;
  const rows = new Set(problems.map(({ row }) => row));
  const skipRows = [...new Set([...(options.skipRows ?? []), ...rows])].sort((a, b) => a - b);
  // A problem on the header's row is one with the columns, which no skipping mends.
  const canSkip = !rows.has(table?.headerRow ?? 0) && skipRows.length <= IMPORT_LIMITS.skippedRows;
  const remedy = problems.some(({ code }) => code === 'unknown_store') ? (
    <Button onClick={() => onChange({ skipUnknownStores: true })}>{t('imports.problems.skipStores')}</Button>
  ) : (
    canSkip && (
      <Button onClick={() => onChange({ skipRows })}>{t('imports.problems.skip', { count: rows.size })}</Button>
    )
  );

  const columns: Column<RowProblem>[] = [
    { header: t('imports.file.row'), cell: ({ row }) => <strong>{row}</strong> },
    {
      header: t('imports.problems.column'),
      cell: ({ column }) => column && (table?.headers.includes(column) ? headerName(column) : fieldName(kind, column)),
      nowrap: true,
    },
    {
      header: t('imports.problems.problem'),
      cell: ({ column, ...problem }) => (
        <>
          <p>{problemText(problem)}</p>
          {problem.code === 'unread_hours' && column && (
            <Button onClick={() => onChange({ ignoreColumns: [...new Set(options.ignoreColumns).add(column)] })}>
              {t('imports.problems.ignore')}
            </Button>
          )}
        </>
      ),
    },
  ];

  return (
    <Card
      title={t('imports.problems.title', { count: problemCount })}
      description={t('imports.problems.description')}
      actions={remedy}
    >
      <Table
        label={t('imports.problems.label')}
        columns={columns}
        rows={problems}
        rowKey={(_, at) => at}
        pageSize={10}
      />
      {problemCount > problems.length && (
        <p className="caption">{t('imports.problems.partial', { listed: problems.length })}</p>
      )}
    </Card>
  );
}
