import type { ReactElement } from 'react';
import type { NoteCode } from '#domain/api/importProblems';
import type { ImportChange, ImportResult, Readings, SampleCounts } from '#domain/api/imports';
import { IMPORT_LIMITS, type ImportKind } from '#domain/importFields';
import { Button } from '../../components/Button';
import { Badge, Notice } from '../../components/Notice';
import { Figures } from '../../components/Page';
import { Table, type Column } from '../../components/Table';
import { formatDate } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import type { SettingsProps } from './settings';
import { Values } from './Values';
import { noteText } from './wording';

/** The notes that may mean that the file is not what the operator thinks it is. */
export const WARNINGS: NoteCode[] = [
  'hidden_rows',
  'hidden_columns',
  'future',
  'too_old',
  'holiday_hours_kept',
  'holiday_opens_day_off',
  'other_zeros',
  'year_first',
  'overtaken',
];

export function Samples({ added, replaced, firstDay, lastDay }: SampleCounts): ReactElement {
  const { t } = useWords();
  return (
    <>
      {t('imports.preview.samples', { added, replaced })}
      <p className="caption">{t('imports.preview.days', { first: formatDate(firstDay), last: formatDate(lastDay) })}</p>
    </>
  );
}

function AsRead({ first, lowest, highest }: Readings): ReactElement {
  const { t } = useWords();
  return (
    <>
      {first.map(({ date, time, waiting }, at) => (
        <p key={at}>{t('imports.preview.reading', { date: formatDate(date), time, waiting })}</p>
      ))}
      <p className="caption">{t('imports.preview.spread', { lowest, highest })}</p>
    </>
  );
}

function columnsOf(t: T, kind: ImportKind): Column<ImportChange>[] {
  const columns: Column<ImportChange>[] = [
    {
      header: t(kind === 'holidays' ? 'imports.holidayFields.date' : 'imports.preview.store'),
      cell: ({ action, code, name }) => (
        <>
          <strong>{kind === 'holidays' ? formatDate(code) : name}</strong>
          <p className="caption">
            <Badge tone={action === 'create' ? 'good' : 'warn'}>{t(`imports.preview.actions.${action}`)}</Badge>{' '}
            {kind !== 'holidays' && code}
          </p>
        </>
      ),
    },
    {
      header: t('imports.preview.details'),
      cell: ({ samples, values = [] }) => (samples ? <Samples {...samples} /> : <Values kind={kind} values={values} />),
    },
  ];
  if (kind === 'waits')
    columns.push({
      header: t('imports.preview.readings'),
      cell: ({ readings }) => readings && <AsRead {...readings} />,
    });
  return columns;
}

interface Props {
  kind: ImportKind;
  result: ImportResult;
  /** How many changes the preview passed over. */
  from?: number;
  /** Only while it is a preview. */
  onChange?: SettingsProps['onChange'];
}

/** What an import would do, or did. */
export function Outcome({ kind, result, from = 0, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { changes = [], changedStores: total = 0 } = result.preview ?? {};
  const last = from + changes.length;
  const figures = (['created', 'updated', 'unchanged'] as const).map((figure): [string, number] => [
    t(`imports.preview.figures.${kind}.${figure}`),
    result[figure],
  ]);
  return (
    <>
      <Figures figures={figures} />
      {result.codedNotes.map((note) => (
        <Notice
          key={note.code}
          tone={WARNINGS.includes(note.code) ? 'warn' : 'plain'}
          action={
            onChange &&
            note.code === 'holiday_opens_day_off' && (
              <Button onClick={() => onChange({ keepDaysOff: true })}>{t('imports.problems.keepDaysOff')}</Button>
            )
          }
        >
          {noteText(note)}
        </Notice>
      ))}
      {changes.length > 0 && (
        <Table
          key={from}
          label={t('imports.preview.label')}
          columns={columnsOf(t, kind)}
          rows={changes}
          rowKey={({ code }) => code}
          pageSize={10}
        />
      )}
      {onChange && total > changes.length && (
        <div className="row">
          <p className="caption">{t('imports.preview.listed', { first: from + 1, last, total })}</p>
          {from > 0 && (
            <Button onClick={() => onChange({ previewFrom: from - IMPORT_LIMITS.listedChanges })}>
              {t('imports.preview.earlier')}
            </Button>
          )}
          {last < total && (
            <Button onClick={() => onChange({ previewFrom: last })}>{t('imports.preview.later')}</Button>
          )}
        </div>
      )}
    </>
  );
}
