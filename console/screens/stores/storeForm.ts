import type { z } from 'zod';
import type { FieldErrors, Resolver } from 'react-hook-form';
import { StoreInput, type StoreChange } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { LANGUAGES, type Language } from '#domain/languages';
import { overlappingDays, type HoursRange } from '#domain/openHours';
import { placeProblem } from '#domain/storePlace';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { parseNumber } from '../../utils/format';
import { joinSets, type Joins } from '../../utils/mergeEdits';
import { t } from '../../utils/strings';
import { issueMessage } from '../../utils/validation';

export const TRANSLATED = LANGUAGES.flatMap((language) =>
  (['name', 'address'] as const).map((part) => ({ field: `${part}_${language}` as const, part, language })),
);
type TranslatedValues = Record<`${'name' | 'address'}_${Language}`, string>;

/** A store as it is typed. It is flat, so that each key is one thing that two people can disagree about. */
export interface StoreValues extends Record<Weekday, HoursRange[]>, TranslatedValues {
  name: string;
  code: string;
  seats: string;
  address: string;
  lat: string;
  lon: string;
  timeZone: string;
  /** Null while the weekday's hours apply. */
  holiday: HoursRange[] | null;
  lastEntry: string;
  closed: string[];
  /** It has no field, and is here so that someone else's change of it is shown with their others. */
  active: boolean;
  /** Closed dates that are typed but not yet added. */
  closing: { from: string; to: string };
}

export const NO_CLOSING: StoreValues['closing'] = { from: '', to: '' };

export type StoreField = Exclude<keyof StoreValues, 'closing'>;

export function toStoreValues(store: StoreChange): StoreValues {
  const { name, code, seats, address, translations, lat, lon, timeZone, openHours } = store;
  const translated = TRANSLATED.map(({ field, part, language }) => [field, translations?.[language]?.[part] ?? '']);
  return {
    ...(Object.fromEntries(translated) as TranslatedValues),
    name,
    code,
    seats: String(seats),
    address,
    lat: String(lat),
    lon: String(lon),
    timeZone,
    ...openHours.weekly,
    holiday: openHours.holiday ?? null,
    lastEntry: String(openHours.lastEntryMinutes ?? ''),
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
  const tidied = (ranges: HoursRange[] | null): string[][] | undefined => ranges?.map((range) => range.map(tidyTime));
  return StoreInput.safeParse({
    ...values,
    code: values.code.normalize('NFKC'),
    seats: parseNumber(values.seats),
    lat: parseNumber(values.lat),
    lon: parseNumber(values.lon),
    translations: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        { name: values[`name_${language}`], address: values[`address_${language}`] },
      ]),
    ),
    openHours: {
      weekly: Object.fromEntries(WEEKDAYS.map((day) => [day, tidied(values[day])])),
      holiday: tidied(values.holiday) ?? null,
      // Blank and 0 both mean up to closing.
      lastEntryMinutes: /^[\s0０]*$/.test(values.lastEntry) ? null : parseNumber(values.lastEntry),
      closed: values.closed,
    },
  });
}

type Problem = [field: keyof StoreValues, message: string];

function problemOf(issue: z.core.$ZodIssue, values: StoreValues): Problem {
  const { path, code } = issue;
  if (path[0] === 'translations') return [`${String(path[2])}_${String(path[1])}` as StoreField, issueMessage(issue)];
  const field = (path.find((key) => key in values) ?? 'lastEntry') as StoreField;
  if (code !== 'invalid_format' || field === 'closed') return [field, issueMessage(issue)];
  return [field, t(field === 'code' ? 'invalid.storeCode' : 'invalid.clockTime')];
}

/** Slips that only show in the store as a whole. The importer refuses the same. */
function slipsIn(store: StoreChange): Problem[] {
  const place = placeProblem(store, store.timeZone);
  const overlaps = overlappingDays(changedHours(store.openHours)).map((day): Problem => [
    day as StoreField,
    t('stores.hours.overlap'),
  ]);
  return place ? [['lon', t(`stores.place.${place}`)], ...overlaps] : overlaps;
}

export const storeResolver: Resolver<StoreValues, unknown, StoreChange> = (values) => {
  const { data, error } = parseStoreValues(values);
  const problems = data ? slipsIn(data) : error.issues.map((issue) => problemOf(issue, values));
  if (values.closing.from || values.closing.to) problems.push(['closing', t('stores.closedDates.notAdded')]);
  if (data && problems.length === 0) return { values: data, errors: {} };
  const errors: Record<string, { type: string; message: string }> = {};
  for (const [field, message] of problems) errors[field] ??= { type: 'invalid', message };
  return { values: {}, errors: errors as FieldErrors<StoreValues> };
};

export const STORE_JOINS: Joins<StoreValues> = { closed: joinSets };
