import { useState, type ReactElement, type ReactNode } from 'react';
import type { ImportTable } from '#domain/api/imports';
import { HOLIDAY_FIELDS, STORE_FIELDS, WAIT_FIELDS, type ImportField, type ImportKind } from '#domain/importFields';
import { WEEKDAYS } from '#domain/vocabulary';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Card } from '../../components/Page';
import { useWords, type T } from '../../utils/strings';
import styles from './Import.module.css';
import type { SettingsProps } from './settings';
import { fieldName, headerName } from './wording';

const EXAMPLE_LENGTH = 26;

const FIELDS = { stores: STORE_FIELDS, waits: WAIT_FIELDS, holidays: HOLIDAY_FIELDS };

/** The fields that show while unmatched, unless one of those listed with them has a column instead. */
const USUAL: Partial<Record<ImportField, readonly ImportField[]>> = {
  code: [],
  name: [],
  address: [],
  lat: ['coordinates'],
  lon: ['coordinates'],
  timeZone: [],
  seats: [],
  hours: ['opens', 'monOpens', ...WEEKDAYS],
  time: [],
  date: [],
  waiting: [],
};

interface Props extends SettingsProps {
  kind: ImportKind;
  table: ImportTable;
  children?: ReactNode;
}

function exampleOf(t: T, { headers, sample }: ImportTable, header: string): string | undefined {
  const cell = sample.map(({ cells }) => cells[headers.indexOf(header)]).find(Boolean);
  return (
    cell &&
    t('imports.columns.example', { cell: cell.length > EXAMPLE_LENGTH ? `${cell.slice(0, EXAMPLE_LENGTH)}…` : cell })
  );
}

export function ColumnsCard({ kind, table, options, onChange, children }: Props): ReactElement {
  const { t } = useWords();
  const [showAll, setShowAll] = useState(false);
  const columns: Record<string, string | null> = { ...table.columns, ...options.columns };
  const fields: readonly ImportField[] = FIELDS[kind];
  const usual = fields.filter((field) => field in columns || USUAL[field]?.every((other) => !columns[other]));

  return (
    <Card
      title={t('imports.columns.title')}
      description={t('imports.columns.description')}
      actions={
        usual.length < fields.length && (
          <Button variant="quiet" onClick={() => setShowAll(!showAll)}>
            {showAll ? t('imports.columns.showFewer') : t('imports.columns.showAll')}
          </Button>
        )
      }
    >
      <div className={styles.fields}>
        {(showAll ? fields : usual).map((field) => {
          const header = columns[field] ?? '';
          // A header chosen for the previous file stays listed until it is changed.
          const headers = [...new Set(['', ...table.headers, header])];
          return (
            <SelectField
              key={field}
              label={fieldName(kind, field)}
              hint={exampleOf(t, table, header)}
              options={headers.map((value) => ({ value, label: headerName(value) || t('imports.columns.none') }))}
              value={header}
              onChange={({ target }) => onChange({ columns: { ...options.columns, [field]: target.value || null } })}
            />
          );
        })}
        {children}
      </div>
    </Card>
  );
}
