import { useState, type ReactElement, type ReactNode } from 'react';
import type { ImportTable } from '#domain/api/imports';
import { STORE_FIELDS, WAIT_FIELDS, type ImportKind, type StoreField, type WaitField } from '#domain/importFields';
import { WEEKDAYS } from '#domain/vocabulary';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Card } from '../../components/Page';
import { strings } from '../../utils/strings';
import styles from './Import.module.css';
import type { SettingsProps } from './settings';

const words = strings.imports.columns;
const EXAMPLE_LENGTH = 26;

type ImportField = StoreField | WaitField;

/** The fields that show while unmatched, unless one of those listed with them has a column instead. */
const USUAL: Partial<Record<ImportField, readonly ImportField[]>> = {
  code: [],
  name: [],
  address: [],
  lat: ['coordinates'],
  lon: ['coordinates'],
  timeZone: [],
  seats: [],
  hours: ['opens', ...WEEKDAYS],
  time: [],
  date: [],
  waiting: [],
};

interface Props extends SettingsProps {
  kind: ImportKind;
  table: ImportTable;
  children?: ReactNode;
}

function exampleOf({ headers, sample }: ImportTable, header: string): string | undefined {
  const cell = sample.map(({ cells }) => cells[headers.indexOf(header)]).find(Boolean);
  return cell && words.example(cell.length > EXAMPLE_LENGTH ? `${cell.slice(0, EXAMPLE_LENGTH)}…` : cell);
}

export function ColumnsCard({ kind, table, options, onChange, children }: Props): ReactElement {
  const [showAll, setShowAll] = useState(false);
  const columns: Record<string, string | null> = { ...table.columns, ...options.columns };
  const fields: readonly ImportField[] = kind === 'stores' ? STORE_FIELDS : WAIT_FIELDS;
  const usual = fields.filter((field) => field in columns || USUAL[field]?.every((other) => !columns[other]));

  return (
    <Card
      title={words.title}
      description={words.description}
      actions={
        usual.length < fields.length && (
          <Button variant="quiet" onClick={() => setShowAll(!showAll)}>
            {showAll ? words.showFewer : words.showAll}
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
              label={strings.imports.fields[field]}
              hint={exampleOf(table, header)}
              options={headers.map((value) => ({ value, label: value || words.none }))}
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
