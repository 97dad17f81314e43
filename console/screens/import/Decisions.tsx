import type { ReactElement } from 'react';
import type { ImportOptions } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { Notice, type Tone } from '../../components/Notice';
import { formatList } from '../../utils/format';
import { useWords } from '../../utils/strings';
import type { SettingsProps } from './settings';
import { headerName } from './wording';

const ROWS_NAMED = 20;

/** What the operator chose in answer to a problem or a note, and the way back. */
export function Decisions({ options, onChange }: SettingsProps): ReactElement {
  const { t } = useWords();
  const { skipRows = [], skipUnknownStores, ignoreColumns = [], keepDaysOff } = options;
  const rows = [...skipRows.slice(0, ROWS_NAMED), ...(skipRows.length > ROWS_NAMED ? ['…'] : [])].join(', ');
  const decision = (text: string, back: string, undone: ImportOptions, tone: Tone = 'warn'): ReactElement => (
    <Notice tone={tone} action={<Button onClick={() => onChange(undone)}>{back}</Button>}>
      {text}
    </Notice>
  );
  const unskip = t('imports.problems.unskip');
  return (
    <>
      {skipRows.length > 0 &&
        decision(t('imports.problems.skipped', { count: skipRows.length, rows }), unskip, { skipRows: [] })}
      {skipUnknownStores && decision(t('imports.problems.skippedStores'), unskip, { skipUnknownStores: false })}
      {ignoreColumns.length > 0 &&
        decision(
          t('imports.problems.ignored', { headers: formatList(ignoreColumns.map(headerName)) }),
          t('imports.problems.unignore'),
          { ignoreColumns: [] },
        )}
      {keepDaysOff &&
        decision(
          t('imports.problems.keepingDaysOff'),
          t('imports.problems.openDaysOff'),
          { keepDaysOff: false },
          'plain',
        )}
    </>
  );
}
