import type { StoreInput } from '#domain/api/stores';
import { escapeFormula } from '../../tables/cells.ts';
import { formatDayHours } from './hours.ts';

export type StoreValues = Required<Omit<StoreInput, 'translations'>>;

const hoursOn =
  (day: keyof StoreValues['openHours']['weekly']) =>
  (store: StoreValues): string =>
    formatDayHours(store.openHours.weekly[day]);

/** A store as the cells that import back to it, in the export's order. */
export const STORE_COLUMNS = {
  code: (store) => store.code,
  name: (store) => escapeFormula(store.name),
  address: (store) => escapeFormula(store.address),
  lat: (store) => store.lat,
  lon: (store) => store.lon,
  timeZone: (store) => store.timeZone,
  seats: (store) => store.seats,
  mon: hoursOn('mon'),
  tue: hoursOn('tue'),
  wed: hoursOn('wed'),
  thu: hoursOn('thu'),
  fri: hoursOn('fri'),
  sat: hoursOn('sat'),
  sun: hoursOn('sun'),
  closed: (store) => [...new Set(store.openHours.closed)].sort().join('; '),
  active: (store) => String(store.active),
} satisfies Record<string, (store: StoreValues) => string | number>;

/** One line for each column that differs, such as "seats: 4 → 6". */
export function differences(before: StoreValues, after: StoreValues): string[] {
  const shown = (cell: string | number): string | number => (cell === '' ? 'none' : cell);
  return Object.entries(STORE_COLUMNS).flatMap(([column, cellOf]) => {
    const [was, now] = [cellOf(before), cellOf(after)];
    return was === now ? [] : `${column}: ${shown(was)} → ${shown(now)}`;
  });
}
