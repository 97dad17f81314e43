import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { entrySpans, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import type { StoreRow } from '../../../db/schema/stores.ts';
import { dateOfDay, storeTimeAt } from '../../../storeTime.ts';

export const WEEK_DAYS = 7;

export interface Renewals {
  /** Half hours since the week began, and the minutes of each in which the count was renewed. */
  slots: number[] | null;
  renewals: number[] | null;
  /** When entry was stopped. */
  stops: [fromMs: number, toMs: number][] | null;
}

/** Of the minutes in which the store took customers, in the week from day `from`: the share that had a fresh count. */
export function freshShare(store: StoreRow, from: number, holidays: Holidays, week: Renewals): number | null {
  const minuteOf = (atMs: number): number => {
    const { day, slot, minute } = storeTimeAt(store, atMs);
    return Math.max(0, (day - from) * MINUTES_PER_DAY + slot * SLOT_MINUTES + minute);
  };
  const isFresh = new Uint8Array(WEEK_DAYS * MINUTES_PER_DAY);
  week.slots?.forEach((slot, index) => {
    for (let minute = 0, bits = week.renewals![index]!; bits > 0; minute++, bits >>= 1) {
      const at = slot * SLOT_MINUTES + minute;
      if (bits & 1) isFresh.fill(1, at, at + LIVE_WAIT_FRESH_MS / MINUTE_MS);
    }
  });

  const isDue = new Uint8Array(isFresh.length);
  for (let day = 0; day < WEEK_DAYS; day++) {
    const ofDay = isDue.subarray(day * MINUTES_PER_DAY, (day + 1) * MINUTES_PER_DAY);
    for (const [opens, closes] of entrySpans(store.openHours, dateOfDay(from + day), holidays)) {
      ofDay.fill(1, Math.max(0, opens), Math.max(0, closes));
    }
  }
  for (const [fromMs, toMs] of week.stops ?? []) isDue.fill(0, minuteOf(fromMs), minuteOf(toMs));
  // No count was due before the store existed. One that came proves that it did, whatever the clock said.
  const firstCount = isFresh.includes(1) ? isFresh.indexOf(1) : Infinity;
  if (store.createdAt) isDue.fill(0, 0, Math.min(minuteOf(store.createdAt.getTime()), firstCount));

  let [due, fresh] = [0, 0];
  for (let minute = 0; minute < isDue.length; minute++) {
    due += isDue[minute]!;
    fresh += isDue[minute]! & isFresh[minute]!;
  }
  return due === 0 ? null : fresh / due;
}
