import { refusalOf } from '#domain/api/failure';
import { parseBarcode } from '#domain/barcode';
import { storeWallClock, wallClockAt } from '#domain/time';
import type { Setback } from '../api/deliver';
import { selectStoreCopy } from '../stores/slice';
import type { RootState } from '../types';
import { selectPendingScans, type PendingScan } from './draftsSlice';
import { selectTicketsCopy } from './slice';

/** A store's machine may report a ticket late, so that is the one refusal that time can mend. */
export const isWorthRetrying = ({ fate, failure }: Setback): boolean =>
  fate !== 'refused' || !!refusalOf(failure, 'unknown_ticket');

/** The scans that still need a word: those of today, at their store, that have not turned up among the tickets. */
export function scansToSettle(state: RootState, now: number): PendingScan[] {
  return Object.values(selectPendingScans(state)).filter(({ scan: { barcode }, at, setback }) => {
    const storeCode = parseBarcode(barcode)?.storeCode;
    const store = selectStoreCopy(state)?.data.find(({ code }) => code.toUpperCase() === storeCode);
    const dayOf = (time: number): string =>
      (store ? storeWallClock(store, time) : wallClockAt(time, -new Date(time).getTimezoneOffset())).date;
    const wasAdded = selectTicketsCopy(state)?.data.some((ticket) => ticket.barcode === barcode);
    return dayOf(at) >= dayOf(now) && !(wasAdded && setback.fate !== 'refused');
  });
}
