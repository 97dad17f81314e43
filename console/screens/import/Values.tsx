import { Fragment, type ReactElement } from 'react';
import type { ImportValue } from '#domain/api/imports';
import { formatMonthlyDay, type ImportKind } from '#domain/importFields';
import { WEEKS_OF_MONTH } from '#domain/openHours';
import { DAYS_FROM_MONDAY } from '#domain/vocabulary';
import { Badge } from '../../components/Notice';
import { formatList } from '../../utils/format';
import { monthlyDayName } from '../../utils/monthlyDays';
import { currentWords, useWords, type T } from '../../utils/strings';
import { zoneName } from '../../utils/timeZones';
import styles from './Import.module.css';
import { fieldName } from './wording';

/** In the file's order, which starts the week on Monday. */
const WEEK: readonly string[] = DAYS_FROM_MONDAY;
const MONTHLY_DAYS = DAYS_FROM_MONDAY.flatMap((day) => WEEKS_OF_MONTH.map((week) => ({ day, week })));

type Run = ImportValue & { lastField?: string };

/** Days in a row that say the same become one line. */
function inRuns(values: ImportValue[]): Run[] {
  const runs: Run[] = [];
  for (const value of values) {
    const run = runs.at(-1);
    const day = WEEK.indexOf(value.field);
    const follows = run && day > 0 && WEEK[day - 1] === (run.lastField ?? run.field);
    const isSame = run?.before === value.before && run?.after === value.after && run.isDefault === value.isDefault;
    if (follows && isSame) run.lastField = value.field;
    else runs.push({ ...value });
  }
  return runs;
}

function shown(t: T, field: string, cell: string): string {
  if (cell === '') return t('imports.preview.none');
  if (field === 'timeZone') return zoneName(cell, currentWords());
  if (field === 'monthlyDaysOff') {
    return formatList(MONTHLY_DAYS.filter((day) => cell.includes(formatMonthlyDay(day))).map(monthlyDayName));
  }
  if (field === 'active' || field === 'keepDaysOff') return t(`imports.preview.${cell === 'true' ? 'yes' : 'no'}`);
  if (field === 'lastEntry') return t('imports.preview.lastEntry', { minutes: cell });
  return cell === 'closed' && [...WEEK, 'holiday'].includes(field) ? t('imports.preview.closed') : cell;
}

/** Every value that one row would save. */
export function Values({ kind, values }: { kind: ImportKind; values: ImportValue[] }): ReactElement {
  const { t } = useWords();
  return (
    <dl className={styles.values}>
      {inRuns(values).map(({ field, lastField, before, after, isDefault }) => (
        <Fragment key={field}>
          <dt>
            {lastField
              ? t('imports.preview.days', { first: fieldName(kind, field), last: fieldName(kind, lastField) })
              : fieldName(kind, field)}
          </dt>
          <dd>
            {before !== undefined && `${shown(t, field, before)} → `}
            {shown(t, field, after)} {isDefault && <Badge tone="warn">{t('imports.preview.isDefault')}</Badge>}
          </dd>
        </Fragment>
      ))}
    </dl>
  );
}
