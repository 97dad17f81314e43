import isEqual from 'lodash/isEqual';
import type { FieldErrors, Resolver } from 'react-hook-form';
import { StoreInput } from '#domain/api/stores';
import type { HoursRange, OpenHours } from '#domain/openHours';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { parseNumber } from '../../utils/format';
import { strings } from '../../utils/strings';

export const DAYS_FROM_MONDAY: Weekday[] = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

/** A store as it is typed. It is flat, so that each key is one thing that two people can disagree about. */
export interface StoreValues extends Record<Weekday, HoursRange[]> {
  name: string;
  code: string;
  seats: string;
  address: string;
  lat: string;
  lon: string;
  timeZone: string;
  closed: string[];
  /** Closed dates that are typed but not yet added. */
  closing: { from: string; to: string };
}

export const NO_CLOSING: StoreValues['closing'] = { from: '', to: '' };

export type StoreField = Exclude<keyof StoreValues, 'closing'>;

export function toStoreValues({ name, code, seats, address, lat, lon, timeZone, openHours }: StoreInput): StoreValues {
  return {
    name,
    code,
    seats: String(seats),
    address,
    lat: String(lat),
    lon: String(lon),
    timeZone,
    ...openHours.weekly,
    closed: openHours.closed,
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
  const weekly = Object.fromEntries(WEEKDAYS.map((day) => [day, values[day].map((range) => range.map(tidyTime))]));
  return StoreInput.safeParse({
    ...values,
    code: values.code.normalize('NFKC'),
    seats: parseNumber(values.seats),
    lat: parseNumber(values.lat),
    lon: parseNumber(values.lon),
    openHours: { weekly: weekly as OpenHours['weekly'], closed: values.closed },
  });
}

export const storeResolver: Resolver<StoreValues, unknown, StoreInput> = (values) => {
  const { data, error } = parseStoreValues(values);
  const errors: Record<string, { type: string; message: string }> = {};
  for (const { path, code, message } of error?.issues ?? []) {
    const field = path.find((key) => key in values) as StoreField;
    errors[field] ??= { type: code, message };
  }
  if (values.closing.from || values.closing.to) {
    errors.closing = { type: 'custom', message: strings.stores.closedDates.notAdded };
  }
  if (data && !errors.closing) return { values: data, errors: {} };
  return { values: {}, errors: errors as FieldErrors<StoreValues> };
};

export interface Merge {
  /** Both sets of edits, with mine where they clash. */
  values: StoreValues;
  /** Fields that take in their edit. */
  taken: StoreField[];
  /** Fields that we changed in different ways. */
  clashes: StoreField[];
}

function mergeDates(base: string[], mine: string[], theirs: string[]): string[] {
  const removed = (date: string): boolean => base.includes(date) && !(mine.includes(date) && theirs.includes(date));
  return [...new Set([...mine, ...theirs])].filter((date) => !removed(date)).sort();
}

/** Joins two people's edits of one store, field by field. */
export function mergeEdits(base: StoreValues, mine: StoreValues, theirs: StoreValues): Merge {
  const merge: Merge = { values: { ...mine }, taken: [], clashes: [] };
  for (const field of Object.keys(base) as StoreField[]) {
    if (isEqual(theirs[field], base[field]) || isEqual(theirs[field], mine[field])) continue;
    if (field === 'closed') merge.values.closed = mergeDates(base.closed, mine.closed, theirs.closed);
    else if (isEqual(mine[field], base[field])) Object.assign(merge.values, { [field]: theirs[field] });
    else {
      merge.clashes.push(field);
      continue;
    }
    merge.taken.push(field);
  }
  return merge;
}
