import type { ImportNote, ImportProblem } from '#domain/api/importProblems';
import type { DayTimeField, ImportField, ImportKind } from '#domain/importFields';
import type { Language } from '#domain/languages';
import { DAYS_FROM_MONDAY, type Weekday } from '#domain/vocabulary';
import { formatList } from '../../utils/format';
import { t } from '../../utils/strings';
import { imports } from '../../utils/strings/en';

/** The server checks a code's values against the same sentences. */
const say = t as (key: string, values: object) => string;

/** A newer server may know problems that this page does not. */
export function problemText({ code, values }: ImportProblem): string {
  if (!(code in imports.problem)) return t('errors.refused');
  const days = DAYS_FROM_MONDAY.filter((day) => String(values.days).toLowerCase().includes(day));
  return say(`imports.problem.${code}`, { ...values, days: formatList(days.map((day) => t(`imports.fields.${day}`))) });
}

export const noteText = ({ code, values }: ImportNote): string => say(`imports.note.${code}`, values);

export function fieldName(kind: ImportKind, field: string): string {
  if (kind === 'holidays') return t(`imports.holidayFields.${field === 'date' ? 'date' : 'name'}`);
  const [, day, time] = /^(\w+)(Opens|Closes)$/.exec(field) ?? [];
  if (day)
    return t(`imports.dayTimes.${time as 'Opens' | 'Closes'}`, {
      day: t(`stores.fields.${day as Weekday | 'holiday'}`),
    });
  const [name, language] = field.split('_') as [Exclude<ImportField, `${string}_${string}` | DayTimeField>, Language?];
  const plain = t(`imports.fields.${name}`);
  return language ? t('imports.translated', { field: plain, language: t(`imports.languages.${language}`) }) : plain;
}

/** The server names a column that has no header of its own by its letters, in English. */
export function headerName(header: string): string {
  const [, unnamed, repeated, letters] = /^Column ([A-Z]+)$|^(.*) \(column ([A-Z]+)\)$/.exec(header) ?? [];
  if (unnamed) return t('imports.file.unnamed', { letters: unnamed });
  return repeated && letters ? t('imports.file.repeated', { header: repeated, letters }) : header;
}
