import type { StoreChange } from '#domain/api/stores';
import { TRANSLATED_FIELDS, type TranslatedField } from '#domain/importFields';
import { LANGUAGES } from '#domain/languages';
import type { HoursRange, MonthlyDaysOff } from '#domain/openHours';
import { withoutBlanks } from '#domain/storeNames';
import type { Weekday } from '#domain/vocabulary';
import { formatHoursByDate, type HoursByDate } from './hours/dates.ts';
import { formatMonthlyDaysOff } from './hours/days.ts';
import { formatDayHours } from './hours/times.ts';

export type StoreValues = Required<StoreChange>;

/** A store with one value to a column. Null is a value that it does not have. */
export interface FlatStore
  extends
    Omit<StoreValues, 'openHours' | 'translations'>,
    Record<Weekday, HoursRange[]>,
    Record<TranslatedField, string> {
  holiday: HoursRange[] | null;
  keepDaysOff: boolean | null;
  monthlyDaysOff: MonthlyDaysOff | null;
  dates: HoursByDate | null;
  lastEntry: number | null;
  closed: string[];
}

/** What is known about a store, or what a row says about it. */
export type StoreFacts = Partial<FlatStore>;

// prettier-ignore
export const STORE_COLUMNS = [
  'code', 'name', 'address', 'lat', 'lon', 'timeZone', 'seats', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun',
  'closed', 'active', 'holiday', 'lastEntry', ...TRANSLATED_FIELDS, 'monthlyDaysOff', 'dates', 'keepDaysOff',
] as const;
export type StoreColumn = (typeof STORE_COLUMNS)[number];

/** Typed so that it and `nest` stop compiling when a store has a value that the list above lacks. */
export function flatten({ openHours, translations, ...rest }: StoreValues): Pick<FlatStore, StoreColumn> {
  const { weekly, closed, holiday = null, keepDaysOff = null, monthlyDaysOff = null, dates = null } = openHours;
  const translated = LANGUAGES.flatMap((language) => [
    [`name_${language}`, translations[language]?.name ?? ''],
    [`address_${language}`, translations[language]?.address ?? ''],
  ]);
  const texts: Record<TranslatedField, string> = Object.fromEntries(translated);
  const lastEntry = openHours.lastEntryMinutes ?? null;
  return Object.assign(rest, weekly, texts, { closed, holiday, keepDaysOff, monthlyDaysOff, dates, lastEntry });
}

export function nest(flat: Pick<FlatStore, StoreColumn>): StoreValues {
  const { mon, tue, wed, thu, fri, sat, sun, closed, holiday, keepDaysOff, monthlyDaysOff, dates, lastEntry, ...rest } =
    flat;
  const weekly = { mon, tue, wed, thu, fri, sat, sun };
  const translated = LANGUAGES.map((language) => [
    language,
    { name: flat[`name_${language}`], address: flat[`address_${language}`] },
  ]);
  return {
    ...rest,
    translations: withoutBlanks(Object.fromEntries(translated)),
    openHours: { weekly, closed, holiday, keepDaysOff, monthlyDaysOff, dates, lastEntryMinutes: lastEntry },
  };
}

/** The cell that imports back to this value. */
export function cellOf(store: FlatStore, column: StoreColumn): string | number {
  if (column === 'closed') return [...new Set(store.closed)].sort().join('; ');
  if (column === 'dates') return formatHoursByDate(store.dates ?? {});
  if (column === 'monthlyDaysOff') return formatMonthlyDaysOff(store.monthlyDaysOff ?? {});
  if (column === 'keepDaysOff') return store.keepDaysOff ? 'true' : '';
  const value = store[column] ?? '';
  return Array.isArray(value) ? formatDayHours(value) : typeof value === 'boolean' ? String(value) : value;
}
