import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';
import type { FieldErrors, Resolver, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { StoreInput, type StoreChange } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '#domain/languages';
import { inEveryLanguage, inLanguage } from '#domain/localized';
import { isLastEntryTooEarly, monthlyDaysIn, overlappingDays, type HoursRange } from '#domain/openHours';
import { textsOf, translationsOf } from '#domain/storeNames';
import { placeProblem } from '#domain/storePlace';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { parseNumber } from '../../utils/format';
import { joinSets, type Joins } from '../../utils/mergeEdits';
import { t } from '../../utils/strings';
import { issueMessage } from '../../utils/validation';

/** A store as it is typed. Each key, or language in one, is one thing that two people can disagree about. */
export interface StoreValues extends Record<Weekday, HoursRange[]> {
  name: Record<Language, string>;
  address: Record<Language, string>;
  code: string;
  seats: string;
  lat: string;
  lon: string;
  timeZone: string;
  /** Null while the weekday's hours apply. */
  holiday: HoursRange[] | null;
  keepDaysOff: boolean;
  lastEntry: string;
  monthlyDaysOff: { day: Weekday; week: number }[];
  dates: { date: string; hours: HoursRange[] }[];
  closed: string[];
  /** It has no field, and is here so that someone else's change of it is shown with their others. */
  active: boolean;
  /** Closed dates that are typed but not yet added. */
  closing: { from: string; to: string };
}

export type StoreForm = UseFormReturn<StoreValues, unknown, StoreChange>;

export const NO_CLOSING: StoreValues['closing'] = { from: '', to: '' };

export const DATE_FIELD = { type: 'date', min: '2000-01-01', max: '2199-12-31' };

/** A date field gives the year 0027 for a typed 27. */
export const isLikelyDate = (date: string): boolean =>
  date.length === DATE_FIELD.min.length && date >= DATE_FIELD.min && date <= DATE_FIELD.max;

export function toStoreValues(store: StoreChange): StoreValues {
  const { code, seats, lat, lon, timeZone, openHours } = store;
  return {
    name: inEveryLanguage(textsOf(store, 'name')),
    address: inEveryLanguage(textsOf(store, 'address')),
    code,
    seats: String(seats),
    lat: String(lat),
    lon: String(lon),
    timeZone,
    ...openHours.weekly,
    holiday: openHours.holiday ?? null,
    keepDaysOff: openHours.keepDaysOff ?? false,
    lastEntry: String(openHours.lastEntryMinutes ?? ''),
    monthlyDaysOff: monthlyDaysIn(openHours.monthlyDaysOff ?? {}),
    dates: Object.entries(openHours.dates ?? {})
      .sort()
      .map(([date, hours]) => ({ date, hours })),
    closed: openHours.closed,
    active: store.active ?? true,
    closing: NO_CLOSING,
  };
}

/** "9", "930", "9:30" and their full-width forms are times. Anything else is left for the schema to refuse. */
export function tidyTime(typed: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)(?:[:.]?(\d\d))?$/.exec(typed.normalize('NFKC').trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : typed;
}

/** Both coordinates, as map sites put them on the clipboard. */
export function splitCoordinates(pasted: string): { lat: string; lon: string } | null {
  const [, lat, lon] = /^\s*\(?(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\)?\s*$/.exec(pasted.normalize('NFKC')) ?? [];
  return lat && lon ? { lat, lon } : null;
}

function parseStoreValues(values: StoreValues): ReturnType<typeof StoreInput.safeParse> {
  const tidied = (ranges: HoursRange[]): string[][] => ranges.map((range) => range.map(tidyTime));
  const [names, addresses] = [values.name, values.address].map((texts) => mapValues(texts, (text) => text.trim()));
  const dates = values.dates.filter(({ date }) => isLikelyDate(date));
  return StoreInput.safeParse({
    ...values,
    name: inLanguage(names, DEFAULT_LANGUAGE),
    address: inLanguage(addresses, DEFAULT_LANGUAGE),
    translations: translationsOf(names!, addresses!),
    code: values.code.normalize('NFKC'),
    seats: parseNumber(values.seats),
    lat: parseNumber(values.lat),
    lon: parseNumber(values.lon),
    openHours: {
      weekly: Object.fromEntries(WEEKDAYS.map((day) => [day, tidied(values[day])])),
      holiday: values.holiday && tidied(values.holiday),
      keepDaysOff: values.keepDaysOff,
      // Blank and 0 both mean up to closing.
      lastEntryMinutes: /^[\s0０]*$/.test(values.lastEntry) ? null : parseNumber(values.lastEntry),
      monthlyDaysOff: mapValues(groupBy(values.monthlyDaysOff, 'day'), (days) => [
        ...new Set(days.map(({ week }) => week)),
      ]),
      dates: Object.fromEntries(dates.map(({ date, hours }) => [date, tidied(hours)])),
      closed: values.closed,
    },
  });
}

/** A field is named by its path. */
type Problem = [field: string, message: string];

/** Of a weekday, "holiday" or a date. */
function hoursField(day: string, values: StoreValues): string {
  return day in values ? day : `dates.${values.dates.findLastIndex(({ date }) => date === day)}.hours`;
}

function problemOf(issue: z.core.$ZodIssue, values: StoreValues): Problem {
  const [top = '', part = '', inner = ''] = issue.path.map(String);
  if (top === 'translations') return [`${inner}.${part}`, issueMessage(issue)];
  if (top === 'name' || top === 'address') {
    const language = LANGUAGES.find((each) => values[top][each].trim());
    return [`${top}.${language ?? DEFAULT_LANGUAGE}`, language ? issueMessage(issue) : t('stores.editor.needsName')];
  }
  const isOfDay = part === 'weekly' || part === 'dates';
  const field = isOfDay ? hoursField(inner, values) : part === 'lastEntryMinutes' ? 'lastEntry' : part || top;
  if (issue.code !== 'invalid_format' || field === 'closed') return [field, issueMessage(issue)];
  return [field, t(field === 'code' ? 'invalid.storeCode' : 'invalid.clockTime')];
}

/** Slips that only show in the store as a whole. The importer refuses the same. */
function slipsIn(store: StoreChange, values: StoreValues): Problem[] {
  const hours = changedHours(store.openHours);
  const slips = overlappingDays(hours).map((day): Problem => [hoursField(day, values), t('stores.hours.overlap')]);
  if (isLastEntryTooEarly(hours)) slips.push(['lastEntry', t('invalid.reasons.last_entry_too_early')]);
  const place = placeProblem(store, store.timeZone);
  return place ? [['lon', t(`stores.place.${place}`)], ...slips] : slips;
}

function problemsOfDates({ dates, closed, closing }: StoreValues): Problem[] {
  const problems = dates.flatMap(({ date }, index): Problem[] => {
    const field = `dates.${index}.date`;
    if (!isLikelyDate(date)) return [[field, t('stores.closedDates.needsDate')]];
    if (closed.includes(date)) return [[field, t('stores.dates.isClosed')]];
    return dates.findIndex((other) => other.date === date) < index ? [[field, t('stores.dates.twice')]] : [];
  });
  return closing.from || closing.to ? [...problems, ['closing', t('stores.closedDates.notAdded')]] : problems;
}

/** It gives every name and address as a translation. `withTexts` chooses the plain ones, knowing the saved store. */
export const storeResolver: Resolver<StoreValues, unknown, StoreChange> = (values) => {
  const { data, error } = parseStoreValues(values);
  const problems = data ? slipsIn(data, values) : error.issues.map((issue) => problemOf(issue, values));
  problems.push(...problemsOfDates(values));
  if (data && problems.length === 0) return { values: data, errors: {} };
  const errors: FieldErrors<StoreValues> = {};
  for (const [field, message] of problems) if (!get(errors, field)) set(errors, field, { type: 'invalid', message });
  return { values: {}, errors };
};

export const STORE_JOINS: Joins<StoreValues> = { closed: joinSets };
