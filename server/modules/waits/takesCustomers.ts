import { entrySpans, isWithin, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import type { StoreRow } from '../../db/schema/stores.ts';
import { dateOfDay, storeTimeAt } from '../../storeTime.ts';

/** Stale on another day or calendar. A store that has changed is another object. */
const hoursToday = new WeakMap<StoreRow, { day: number; holidays: Holidays; spans: ReturnType<typeof entrySpans> }>();

/** `isOpenAt`, with each store's hours worked out once a day: they would be most of the cost of reading a count. */
export function takesCustomers(store: StoreRow, holidays: Holidays, atMs: number): boolean {
  const { day, slot, minute } = storeTimeAt(store, atMs);
  let hours = hoursToday.get(store);
  if (hours?.day !== day || hours.holidays !== holidays) {
    hours = { day, holidays, spans: entrySpans(store.openHours, dateOfDay(day), holidays) };
    hoursToday.set(store, hours);
  }
  return isWithin(hours.spans, slot * SLOT_MINUTES + minute);
}
